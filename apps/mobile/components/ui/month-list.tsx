import { FlashList } from "@shopify/flash-list";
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
import { View } from "react-native";
import { useToday } from "@/lib/use-today";
import { WeekdayNames } from "./month-grid";
import { themedStyles } from "./styles";
import { Text } from "./text";

const MONTHS_BEFORE = 24;
const MONTHS_AFTER = 36;

export interface MonthListProps {
  /** Its month is at the top at first. */
  opensOn: PlainDate;
  min?: PlainDate;
  /** Draws a month's `MonthDays`. */
  children: (month: PlainMonth) => ReactElement;
}

function monthsFrom(first: PlainMonth, last: PlainMonth): PlainMonth[] {
  const months: PlainMonth[] = [];
  for (let month = first; month <= last; month = addMonths(month, 1))
    months.push(month);
  return months;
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
    const months = monthsFrom(
      min
        ? monthOf(earlier(min, opensOn))
        : addMonths(monthOf(earlier(today, opensOn)), -MONTHS_BEFORE),
      addMonths(monthOf(later(today, opensOn)), MONTHS_AFTER),
    );
    return { months, opening: months.indexOf(monthOf(opensOn)) };
  });
  return (
    <>
      <View style={styles.weekdays}>
        <WeekdayNames />
      </View>
      <FlashList
        data={months}
        keyExtractor={(month) => month}
        initialScrollIndex={opening}
        renderItem={({ item: month }) => (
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
    height: 44,
    justifyContent: "flex-end",
    padding: space.xs,
  },
}));
