import { monthOf, type PlainDate } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import { useToday } from "@/lib/use-today";
import { MonthDays, MonthGrid } from "../month-grid";
import { MonthList } from "../month-list";
import { Sheet } from "./sheet";

export interface DateSheetProps {
  title: string;
  value?: PlainDate | null;
  min?: PlainDate;
  max?: PlainDate;
  /** Lists the months, for a date that may be a season away. */
  scrolling?: boolean;
  onSelect: (date: PlainDate) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

export function DateSheet({
  title,
  value,
  min,
  max,
  scrolling,
  onSelect,
  onClose,
}: DateSheetProps): ReactElement {
  const today = useToday();
  const opensOn = value || min || today;
  const [month, setMonth] = useState(monthOf(opensOn));
  const days = {
    start: value,
    today,
    markOf: (date: PlainDate) => ({
      disabled: Boolean((min && date < min) || (max && date > max)),
    }),
    onSelect: (date: PlainDate) => {
      onClose();
      onSelect(date);
    },
  };
  return (
    <Sheet title={title} onClose={onClose} scroll={!scrolling}>
      {scrolling ? (
        <MonthList opensOn={opensOn} min={min}>
          {(listed) => <MonthDays {...days} month={listed} />}
        </MonthList>
      ) : (
        <MonthGrid {...days} month={month} onMonthChange={setMonth} />
      )}
    </Sheet>
  );
}
