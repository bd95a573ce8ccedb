import {
  formatDate,
  nightsOf,
  yearOf,
  type DateRange,
  type PlainDate,
  type Yacht,
} from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import { Chip, ChipRow, Column, PressField, Split } from "@/components/ui";
import { stayPicker as text } from "@/lib/strings/stay-picker";
import { useToday } from "@/lib/use-today";
import { StaySheet, type StayEnd } from "./stay-sheet";
import { SHORTCUT_WEEKS, WeekChips } from "./week-chips";

export interface StayPickerProps {
  /** Whose taken nights and changeover days the calendar shows. */
  yacht: Yacht | undefined;
  value: DateRange;
  onChange: (dates: DateRange) => void;
  /** The booking that is being moved. Its own nights show as free. */
  bookingId?: string;
  min?: PlainDate;
  errors?: Partial<Record<StayEnd, string>>;
  /** In place of Embark and Disembark. */
  labels?: Record<StayEnd, string>;
  /** Of check-in and check-out. */
  times?: Record<StayEnd, string>;
}

/** The first and last day of a stay, with shortcuts for whole weeks. It never gives an end before the start. */
export function StayPicker({
  errors,
  times,
  labels = text.ends,
  ...stay
}: StayPickerProps): ReactElement {
  const thisYear = yearOf(useToday());
  const [picking, setPicking] = useState<StayEnd>();
  const { value, onChange } = stay;
  const wholeWeeks = SHORTCUT_WEEKS.includes(nightsOf(value) / 7);
  // A whole year does not fit half the width of a small phone.
  const written = (date: PlainDate): string =>
    formatDate(date, yearOf(date) === thisYear ? "EEE d MMM" : "EEE d MMM ’yy");
  return (
    <Column gap="xs">
      <Split>
        {(["startDate", "endDate"] as const).map((end) => (
          <PressField
            key={end}
            label={times ? `${labels[end]} · ${times[end]}` : labels[end]}
            icon="calendar-outline"
            value={written(value[end])}
            error={errors?.[end]}
            onPress={() => setPicking(end)}
          />
        ))}
      </Split>
      <ChipRow wrap>
        <WeekChips value={value} onChange={onChange} />
        <Chip
          label={wholeWeeks ? text.otherDates : text.nights(nightsOf(value))}
          selected={!wholeWeeks}
          onPress={() => setPicking("endDate")}
        />
      </ChipRow>
      {picking && (
        <StaySheet
          {...stay}
          labels={labels}
          picking={picking}
          onPickingChange={setPicking}
        />
      )}
    </Column>
  );
}
