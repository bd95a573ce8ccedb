import { radius, space, type Tone } from "@yacht-charter/theme";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "./styles";
import { Text } from "./text";

export interface PillProps {
  label: string;
  tone: Tone;
}

export function Pill({ label, tone }: PillProps): ReactElement {
  const { fill, text } = usePalette().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      <View style={[styles.dot, { backgroundColor: text }]} />
      <Text
        strong
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  label: { flexShrink: 1, fontSize: 12, lineHeight: 16 },
});
