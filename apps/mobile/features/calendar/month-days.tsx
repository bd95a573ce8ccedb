import {
  addDays,
  formatDate,
  monthRange,
  nightsOf,
  weekdayOf,
  type PlainDate,
  type PlainMonth,
} from "@yacht-charter/rules";
import { radius } from "@yacht-charter/theme";
import { memo } from "react";
import { Text, View } from "react-native";
import { fonts, themedStyles } from "@/components/ui";
import { weekdayName } from "@/lib/strings/labels";
import { useGrid } from "./grid-context";
import { xOf } from "./timeline";

interface MonthProps {
  month: PlainMonth;
  today: PlainDate;
}

function daysOf(month: PlainMonth): PlainDate[] {
  const range = monthRange(month);
  return Array.from({ length: nightsOf(range) }, (_, day) =>
    addDays(range.startDate, day),
  );
}

/** A month of the pinned dates. Bars speak their own dates, so a screen reader skips these. */
export const MonthDates = memo(function MonthDates({
  month,
  today,
}: MonthProps) {
  const styles = useStyles();
  const { timeline } = useGrid();
  return (
    <View
      aria-hidden
      style={[styles.month, { left: xOf(timeline, `${month}-01`) }]}
    >
      {daysOf(month).map((date, index) => (
        <View
          key={date}
          testID={`day-${date}`}
          style={[styles.date, { width: timeline.dayWidth }]}
        >
          <Text
            allowFontScaling={false}
            style={[styles.weekday, index === 0 && styles.monthName]}
          >
            {index === 0
              ? formatDate(date, "MMM")
              : weekdayName(weekdayOf(date))[0]}
          </Text>
          <Text
            maxFontSizeMultiplier={1.15}
            style={[styles.number, date === today && styles.today]}
          >
            {index + 1}
          </Text>
        </View>
      ))}
    </View>
  );
});

/** A month's day lines, weekends and today. They are drawn once, behind all rows. */
export const MonthBackdrop = memo(function MonthBackdrop({
  month,
  today,
}: MonthProps) {
  const styles = useStyles();
  const { timeline } = useGrid();
  return (
    <View style={[styles.month, { left: xOf(timeline, `${month}-01`) }]}>
      {daysOf(month).map((date, index) => (
        <View
          key={date}
          style={[
            styles.column,
            { width: timeline.dayWidth },
            weekdayOf(date) % 6 === 0 && styles.weekend,
            date === today && styles.todayColumn,
            index === 0 && styles.firstColumn,
          ]}
        />
      ))}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  month: { position: "absolute", top: 0, bottom: 0, flexDirection: "row" },
  date: { alignItems: "center", justifyContent: "center", gap: 1 },
  weekday: {
    fontFamily: fonts.regular,
    fontSize: 11,
    lineHeight: 14,
    color: colors.muted,
  },
  monthName: { fontFamily: fonts.bold, color: colors.accent },
  number: {
    minWidth: 24,
    textAlign: "center",
    fontFamily: fonts.semibold,
    fontSize: 13,
    lineHeight: 20,
    color: colors.text,
  },
  today: {
    overflow: "hidden",
    borderRadius: radius.pill,
    color: colors.onAccent,
    backgroundColor: colors.accent,
  },
  column: { borderLeftWidth: 1, borderColor: `${colors.border}99` },
  firstColumn: { borderColor: `${colors.muted}80` },
  weekend: { backgroundColor: colors.sunken },
  todayColumn: { backgroundColor: `${colors.accent}24` },
}));
