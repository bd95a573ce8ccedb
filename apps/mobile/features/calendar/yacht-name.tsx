import type { Yacht } from "@yacht-charter/rules";
import { space } from "@yacht-charter/theme";
import { memo } from "react";
import { Tappable, Text, themedStyles } from "@/components/ui";
import { calendarText } from "@/lib/strings/calendar";
import { yachtTypeLabels } from "@/lib/strings/labels";
import { MAX_TEXT_SCALE, ROW_HEIGHT } from "./timeline";

interface YachtNameProps {
  yacht: Yacht;
  row: number;
  /** There is room for the base as well. */
  wide: boolean;
  onPress: (yacht: Yacht) => void;
}

export const YachtName = memo(function YachtName({
  yacht,
  row,
  wide,
  onPress,
}: YachtNameProps) {
  const styles = useStyles();
  const details = [yachtTypeLabels[yacht.type], yacht.berths];
  if (wide) details.push(yacht.base);
  return (
    <Tappable
      testID={`name-${yacht.name}`}
      accessibilityHint={calendarText.opensWeeks}
      onPress={() => onPress(yacht)}
      style={[styles.cell, { top: row * ROW_HEIGHT }, wide && styles.wide]}
    >
      <Text
        variant="small"
        strong
        color={yacht.active ? "text" : "muted"}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {yacht.name}
      </Text>
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.details}
      >
        {yacht.active ? details.join(" · ") : calendarText.inactive}
      </Text>
    </Tappable>
  );
});

const useStyles = themedStyles((colors) => ({
  cell: {
    position: "absolute",
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    justifyContent: "center",
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  wide: { paddingLeft: space.lg },
  details: { fontSize: 11, lineHeight: 15 },
}));
