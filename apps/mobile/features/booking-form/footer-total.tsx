import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, type Ink } from "@/components/ui";

/** Beyond this many characters a total takes smaller type, to stay on one line beside two buttons. */
const LONG_TOTAL = 10;

/** A form's running total, beside its buttons. */
export function FooterTotal({
  label,
  figure,
  color,
}: {
  label: string;
  figure: string;
  color?: Ink;
}): ReactElement {
  return (
    <View
      accessible
      role="status"
      aria-label={`${label}: ${figure}`}
      style={styles.total}
    >
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Text
        tabular
        strong
        variant={figure.length > LONG_TOTAL ? "body" : "figure"}
        color={color}
        maxFontSizeMultiplier={1.3}
      >
        {figure}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, flexShrink: 1 } });
