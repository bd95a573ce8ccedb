import { radius } from "@yacht-charter/theme";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "./styles";
import { inkColor, type Ink } from "./text";

export interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  color?: Ink;
}

export function ProgressBar({
  value,
  label,
  color = "accent",
}: ProgressBarProps): ReactElement {
  const backgroundColor = inkColor(usePalette(), color);
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.track, { backgroundColor }]}
      />
      <View style={[styles.bar, { backgroundColor, width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill, overflow: "hidden" },
  track: { opacity: 0.22 },
});
