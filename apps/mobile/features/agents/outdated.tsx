import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column } from "@/components/ui";

/** Fades one period's figures while the next one's load, so that on a slow line they do not pass for those. */
export function Outdated({
  when,
  children,
}: {
  when: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View aria-busy={when} style={when && styles.faded}>
      <Column>{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({ faded: { opacity: 0.35 } });
