import { nightsOf, weeksFrom, type DateRange } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { Chip } from "@/components/ui";
import { stayPicker as text } from "@/lib/strings/stay-picker";

export const SHORTCUT_WEEKS = [1, 2];

/** Sets a stay's length and keeps its start. */
export function WeekChips({
  value,
  onChange,
}: {
  value: DateRange;
  onChange: (dates: DateRange) => void;
}): ReactElement {
  return (
    <>
      {SHORTCUT_WEEKS.map((count) => (
        <Chip
          key={count}
          label={text.weeks(count)}
          selected={nightsOf(value) === 7 * count}
          onPress={() => onChange(weeksFrom(value.startDate, count))}
        />
      ))}
    </>
  );
}
