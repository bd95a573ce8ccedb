import { radius, space, type Tone } from "@yacht-charter/theme";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { messageOf } from "@/lib/api/error-message";
import { Button } from "./button";
import { usePalette } from "./styles";
import { Text } from "./text";

export interface NoticeProps {
  tone?: Tone;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Notice({
  tone = "neutral",
  title,
  message,
  action,
  children,
}: NoticeProps): ReactElement {
  const colors = usePalette();
  const { fill, text } = colors.tones[tone];
  const urgent = tone === "danger";
  return (
    <View
      role={urgent ? "alert" : undefined}
      aria-live="polite"
      style={[
        styles.notice,
        { backgroundColor: fill, borderColor: urgent ? text : colors.border },
      ]}
    >
      {Boolean(title) && (
        <Text variant="small" strong color={tone}>
          {title}
        </Text>
      )}
      {Boolean(message) && (
        <Text variant="small" color={tone}>
          {message}
        </Text>
      )}
      {children}
      {action && (
        <View style={styles.action}>
          <Button variant="link" {...action} />
        </View>
      )}
    </View>
  );
}

/** Why a call failed. Draws nothing without an error. */
export function ErrorNotice({
  error,
}: {
  error: unknown;
}): ReactElement | null {
  return error ? <Notice tone="danger" message={messageOf(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    padding: space.md,
    gap: 2,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  action: { alignItems: "flex-start", marginVertical: -space.sm },
});
