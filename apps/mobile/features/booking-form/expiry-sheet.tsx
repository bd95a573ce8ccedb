import { field } from "@yacht-charter/protocol";
import {
  addHours,
  dateIn,
  formatInstant,
  instantIn,
  invalidField,
  monthOf,
  type Instant,
} from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import {
  Chip,
  ChipRow,
  MonthGrid,
  SaveButton,
  Sheet,
  TimeField,
} from "@/components/ui";
import { useSubmit, useZodForm } from "@/lib/forms";
import { useMembership } from "@/lib/session";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { useToday } from "@/lib/use-today";

const wallClockSchema = z.object({ date: field.date, time: field.timeOfDay });
type WallClock = z.output<typeof wallClockSchema>;

interface ExpirySheetProps {
  title: string;
  value: Instant;
  /** The shortcuts add to this moment. */
  countFrom: Instant;
  confirmLabel: string;
  /** The sheet closes when this succeeds, and shows why if it fails. */
  onConfirm: (expiry: Instant) => Promise<unknown>;
  onClose: () => void;
}

/** Picks when an option expires, on the company's clocks wherever the device is. */
export function ExpirySheet({
  title,
  value,
  countFrom,
  confirmLabel,
  onConfirm,
  onClose,
}: ExpirySheetProps): ReactElement {
  const { timeZone } = useMembership();
  const today = useToday();
  const wallClockOf = (instant: Instant): WallClock => ({
    date: dateIn(timeZone, instant),
    time: formatInstant(instant, timeZone, "HH:mm"),
  });
  const form = useZodForm(wallClockSchema, wallClockOf(value));
  const [date, time] = useWatch({
    control: form.control,
    name: ["date", "time"],
  });
  const [month, setMonth] = useState(monthOf(date));
  const expiry = instantIn(timeZone, date, time);

  const { submit, busy, error } = useSubmit(form, async () => {
    if (Date.parse(expiry) <= Date.now())
      throw invalidField("time", text.expiryPassed);
    await onConfirm(expiry);
    onClose();
  });

  function choose(chosen: WallClock): void {
    form.reset(chosen);
    setMonth(monthOf(chosen.date));
  }

  return (
    <Sheet
      title={title}
      subtitle={`${formatInstant(expiry, timeZone)}, ${text.expiryZone(timeZone)}`}
      onClose={onClose}
      error={error}
      footer={<SaveButton label={confirmLabel} busy={busy} onPress={submit} />}
    >
      <ChipRow wrap>
        {text.expiryShortcuts.map(({ hours, label }) => {
          const shortcut = wallClockOf(addHours(countFrom, hours));
          return (
            <Chip
              key={hours}
              label={label}
              selected={shortcut.date === date && shortcut.time === time}
              onPress={() => choose(shortcut)}
            />
          );
        })}
      </ChipRow>
      <MonthGrid
        month={month}
        onMonthChange={setMonth}
        start={date}
        today={today}
        markOf={(day) => ({ disabled: day < today })}
        onSelect={(day) => choose({ date: day, time })}
      />
      <TimeField control={form.control} name="time" label={text.expiryTime} />
    </Sheet>
  );
}
