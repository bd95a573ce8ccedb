import {
  addMonths,
  earlier,
  formatDate,
  later,
  monthOf,
  type PlainDate,
  type PlainMonth,
} from "@yacht-charter/rules";
import { space } from "@yacht-charter/theme";
import { useState, type ReactElement } from "react";
import { FlatList, InteractionManager, Platform, View } from "react-native";
import { useToday } from "@/lib/use-today";
import { WEEK_HEIGHT, WeekdayNames, weeksOf } from "./month-grid";
import { themedStyles } from "./styles";
import { Text } from "./text";

const TITLE_HEIGHT = 44;
const MONTHS_BEFORE = 24;
const MONTHS_AFTER = 36;
const FRAME_MS = 16;

// Without a deadline, the web's FlatList draws more only when the browser is idle, which a busy one never is.
if (Platform.OS === "web") InteractionManager.setDeadline(FRAME_MS);

export interface MonthListProps {
  /** Its month is at the top at first. */
  opensOn: PlainDate;
  min?: PlainDate;
  /** Draws a month's `MonthDays`. */
  children: (month: PlainMonth) => ReactElement;
}

interface Placed {
  month: PlainMonth;
  offset: number;
  length: number;
}

/** With every height known beforehand, the list can open on any month without drawing the others. */
function placeMonths(first: PlainMonth, last: PlainMonth): Placed[] {
  const placed: Placed[] = [];
  let offset = 0;
  for (let month = first; month <= last; month = addMonths(month, 1)) {
    const length = TITLE_HEIGHT + weeksOf(month).length * WEEK_HEIGHT;
    placed.push({ month, offset, length });
    offset += length;
  }
  return placed;
}

/** Months under one another, for dates that may be a season away. It fills a `Sheet` with `scroll={false}`. */
export function MonthList({
  opensOn,
  min,
  children,
}: MonthListProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const [{ months, opening }] = useState(() => {
    const placed = placeMonths(
      min
        ? monthOf(earlier(min, opensOn))
        : addMonths(monthOf(earlier(today, opensOn)), -MONTHS_BEFORE),
      addMonths(monthOf(later(today, opensOn)), MONTHS_AFTER),
    );
    return {
      months: placed,
      opening: placed.findIndex(({ month }) => month === monthOf(opensOn)),
    };
  });
  return (
    <>
      <View style={styles.weekdays}>
        <WeekdayNames />
      </View>
      <FlatList
        data={months}
        keyExtractor={({ month }) => month}
        getItemLayout={(_, index) => ({ ...months[index]!, index })}
        initialScrollIndex={opening}
        initialNumToRender={2}
        windowSize={5}
        renderItem={({ item: { month } }) => (
          <View style={styles.month}>
            <View style={styles.title}>
              <Text
                role="heading"
                aria-level={3}
                strong
                maxFontSizeMultiplier={1.4}
              >
                {formatDate(`${month}-01`, "MMMM yyyy")}
              </Text>
            </View>
            {children(month)}
          </View>
        )}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  weekdays: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  month: { paddingHorizontal: space.lg },
  title: {
    height: TITLE_HEIGHT,
    justifyContent: "flex-end",
    padding: space.xs,
  },
}));
