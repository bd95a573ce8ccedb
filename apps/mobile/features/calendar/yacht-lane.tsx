import type { CalendarRow } from "@yacht-charter/protocol";
import { monthRange, type PlainMonth, type Yacht } from "@yacht-charter/rules";
import { radius, space } from "@yacht-charter/theme";
import { memo } from "react";
import { View } from "react-native";
import { Text, themedStyles } from "@/components/ui";
import { calendarText } from "@/lib/strings/calendar";
import { useGrid } from "./grid-context";
import { MonthLane } from "./month-lane";
import { ScrolledOut } from "./scrolled-out";
import { MAX_TEXT_SCALE, ROW_HEIGHT, spanOf } from "./timeline";

type Unknown = "loading" | "notLoaded";

/** A yacht's stays in one month, or why they are unknown. */
export type MonthContent = readonly CalendarRow[] | Unknown;

interface YachtLaneProps {
  yacht: Yacht;
  row: number;
  months: readonly PlainMonth[];
  /** One for each of `months`. */
  contents: readonly MonthContent[];
}

const isUnknown = (content: MonthContent): content is Unknown =>
  typeof content === "string";

const drawsTheSame = (a: YachtLaneProps, b: YachtLaneProps): boolean =>
  a.yacht === b.yacht &&
  a.row === b.row &&
  a.months === b.months &&
  a.contents.every((content, place) => content === b.contents[place]);

/** One yacht's row across the drawn months. Another yacht's change does not redraw it. */
export const YachtLane = memo(function YachtLane({
  yacht,
  row,
  months,
  contents,
}: YachtLaneProps) {
  const styles = useStyles();
  return (
    <View
      testID={`lane-${yacht.name}`}
      style={[
        styles.lane,
        { top: row * ROW_HEIGHT },
        !yacht.active && styles.inactive,
      ]}
    >
      <View style={styles.rule} />
      {contents.map((content, place) => {
        const month = months[place]!;
        return isUnknown(content) ? (
          <UnknownMonth key={month} month={month} why={content} />
        ) : (
          <MonthLane
            key={month}
            yacht={yacht}
            month={month}
            stays={content}
            first={place === 0 || isUnknown(contents[place - 1]!)}
          />
        );
      })}
    </View>
  );
}, drawsTheSame);

/** Stands where a month's stays are unknown, so that it cannot pass for free. */
const UnknownMonth = memo(function UnknownMonth({
  month,
  why,
}: {
  month: PlainMonth;
  why: Unknown;
}) {
  const styles = useStyles();
  const span = spanOf(useGrid().timeline, monthRange(month));
  return (
    <View aria-hidden style={[styles.unknown, span]}>
      <ScrolledOut {...span} />
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {calendarText[why]}
      </Text>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  lane: { position: "absolute", left: 0, right: 0, height: ROW_HEIGHT },
  inactive: { backgroundColor: colors.sunken },
  rule: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  unknown: {
    position: "absolute",
    top: 4,
    bottom: 4,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.sm,
    borderRadius: radius.input,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.muted,
    backgroundColor: colors.sunken,
  },
}));
