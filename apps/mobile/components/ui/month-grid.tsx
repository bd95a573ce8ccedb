import {
  addDays,
  addMonths,
  formatDate,
  monthOf,
  monthRange,
  weekStartOf,
  type PlainDate,
  type PlainMonth,
} from "@yacht-charter/rules";
import {
  radius,
  space,
  TOUCH_TARGET,
  type Palette,
} from "@yacht-charter/theme";
import type { ReactElement } from "react";
import { View } from "react-native";
import { common } from "@/lib/strings/common";
import { shortWeekdayName } from "@/lib/strings/labels";
import { IconButton } from "./button";
import { selectedState } from "./chip";
import { themedStyles, usePalette } from "./styles";
import { Tappable } from "./tappable";
import { Text } from "./text";

const MONDAY = 1;
const DAYS = [0, 1, 2, 3, 4, 5, 6];
export const WEEK_HEIGHT = TOUCH_TARGET + 2;

type BarKind = keyof Palette["bars"];

export interface DayMark {
  /** Who holds the night before this day, and the night that starts on it. Each draws half a bar. */
  morning?: BarKind;
  night?: BarKind;
  /** Stands out, as a changeover day does. */
  emphasis?: boolean;
  disabled?: boolean;
  /** What the marks mean, for a screen reader. */
  note?: string;
}

export interface MonthDaysProps {
  month: PlainMonth;
  onSelect: (date: PlainDate) => void;
  /** The chosen day, or the first of a range. */
  start?: PlainDate | null;
  end?: PlainDate | null;
  today?: PlainDate;
  markOf?: (date: PlainDate) => DayMark | undefined;
}

export interface MonthGridProps extends MonthDaysProps {
  onMonthChange: (month: PlainMonth) => void;
}

/** The Monday of each week that a month touches. */
export function weeksOf(month: PlainMonth): PlainDate[] {
  const { startDate, endDate } = monthRange(month);
  return [0, 7, 14, 21, 28, 35]
    .map((days) => addDays(weekStartOf(startDate, MONDAY), days))
    .filter((monday) => monday < endDate);
}

/** One month at a time, with arrows. */
export function MonthGrid({
  onMonthChange,
  ...days
}: MonthGridProps): ReactElement {
  const styles = useStyles();
  const { month } = days;
  const step = (months: number) => () =>
    onMonthChange(addMonths(month, months));
  return (
    <View>
      <View style={styles.head}>
        <IconButton
          variant="link"
          icon="play-back-outline"
          label={common.previousYear}
          onPress={step(-12)}
        />
        <IconButton
          variant="link"
          icon="chevron-back"
          label={common.previousMonth}
          onPress={step(-1)}
        />
        <Text strong align="center" aria-live="polite" style={styles.share}>
          {formatDate(`${month}-01`, "MMMM yyyy")}
        </Text>
        <IconButton
          variant="link"
          icon="chevron-forward"
          label={common.nextMonth}
          onPress={step(1)}
        />
        <IconButton
          variant="link"
          icon="play-forward-outline"
          label={common.nextYear}
          onPress={step(12)}
        />
      </View>
      <WeekdayNames />
      <View style={styles.sixWeeks}>
        <MonthDays {...days} />
      </View>
    </View>
  );
}

export function WeekdayNames({
  firstDay = MONDAY,
}: {
  firstDay?: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.week}>
      {DAYS.map((day) => (
        <Text
          key={day}
          variant="label"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.share}
        >
          {shortWeekdayName((firstDay + day) % 7)}
        </Text>
      ))}
    </View>
  );
}

export function MonthDays({ month, ...days }: MonthDaysProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {weeksOf(month).map((monday) => (
        <View key={monday} style={styles.week}>
          {DAYS.map((day) => addDays(monday, day)).map((date) =>
            monthOf(date) === month ? (
              <Day key={date} date={date} {...days} />
            ) : (
              <View key={date} style={styles.day} />
            ),
          )}
        </View>
      ))}
    </>
  );
}

function Day({
  date,
  start,
  end,
  today,
  markOf,
  onSelect,
}: Omit<MonthDaysProps, "month"> & {
  date: PlainDate;
}): ReactElement {
  const styles = useStyles();
  const { bars } = usePalette();
  const mark = markOf?.(date) ?? {};
  const chosen = date === start || date === end;
  const between = Boolean(start && end && start < date && date < end);
  const name = formatDate(date, "EEEE d MMMM yyyy");
  return (
    <Tappable
      aria-label={mark.note ? `${name}, ${mark.note}` : name}
      {...selectedState(chosen)}
      disabled={mark.disabled}
      onPress={() => onSelect(date)}
      style={styles.day}
    >
      <View
        style={[
          styles.face,
          date === today && styles.today,
          between && styles.between,
          chosen && styles.chosen,
        ]}
      >
        <Text
          tabular
          strong={chosen || mark.emphasis}
          color={chosen ? "onAccent" : mark.emphasis ? "accent" : "text"}
          maxFontSizeMultiplier={1.4}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      <View style={styles.marks}>
        {[mark.morning, mark.night].map((kind, half) => (
          <View
            key={half}
            style={[styles.share, kind && { backgroundColor: bars[kind].fill }]}
          />
        ))}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  head: { flexDirection: "row", alignItems: "center", marginBottom: space.xs },
  // So that the arrows stay under the thumb from month to month.
  sixWeeks: { height: 6 * WEEK_HEIGHT },
  week: { flexDirection: "row" },
  share: { flex: 1 },
  day: { flex: 1, height: WEEK_HEIGHT, paddingTop: 2, gap: 2 },
  face: {
    flex: 1,
    marginHorizontal: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.input,
  },
  today: { borderWidth: 1, borderColor: colors.accent },
  between: { backgroundColor: colors.tones.confirmed.fill },
  chosen: { backgroundColor: colors.accent },
  marks: { height: 4, flexDirection: "row" },
}));
