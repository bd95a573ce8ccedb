import {
  addMonths,
  formatDate,
  yearOf,
  type DateRange,
  type PlainMonth,
} from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import {
  Button,
  IconButton,
  Inline,
  Sheet,
  Split,
  Text,
} from "@/components/ui";
import { calendarText } from "@/lib/strings/calendar";
import { common } from "@/lib/strings/common";

const QUARTERS = [0, 3, 6, 9];

export interface MonthSheetProps {
  value: PlainMonth;
  /** Whole years. */
  within: DateRange;
  onSelect: (month: PlainMonth) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

export function MonthSheet({
  value,
  within,
  onSelect,
  onClose,
}: MonthSheetProps): ReactElement {
  const [year, setYear] = useState(yearOf(value));
  return (
    <Sheet title={calendarText.chooseMonth} onClose={onClose}>
      <Inline spread>
        <IconButton
          icon="chevron-back"
          label={common.previousYear}
          disabled={year <= yearOf(within.startDate)}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="heading" aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={common.nextYear}
          disabled={year + 1 >= yearOf(within.endDate)}
          onPress={() => setYear(year + 1)}
        />
      </Inline>
      {QUARTERS.map((quarter) => (
        <Split key={quarter}>
          {[0, 1, 2]
            .map((index) => addMonths(`${year}-01`, quarter + index))
            .map((month) => (
              <Button
                key={month}
                variant={month === value ? "primary" : "secondary"}
                label={formatDate(month, "MMM")}
                onPress={() => {
                  onClose();
                  onSelect(month);
                }}
              />
            ))}
        </Split>
      ))}
    </Sheet>
  );
}
