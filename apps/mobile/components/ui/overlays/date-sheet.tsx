import { monthOf, type PlainDate } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import { useToday } from "@/lib/use-today";
import { MonthGrid } from "../month-grid";
import { Sheet } from "./sheet";

export interface DateSheetProps {
  title: string;
  value?: PlainDate | null;
  min?: PlainDate;
  max?: PlainDate;
  onSelect: (date: PlainDate) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

export function DateSheet({
  title,
  value,
  min,
  max,
  onSelect,
  onClose,
}: DateSheetProps): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(monthOf(value || min || today));
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthGrid
        month={month}
        onMonthChange={setMonth}
        start={value}
        today={today}
        markOf={(date) => ({
          disabled: Boolean((min && date < min) || (max && date > max)),
        })}
        onSelect={(date) => {
          onClose();
          onSelect(date);
        }}
      />
    </Sheet>
  );
}
