import { findClash, listPrice, type Yacht } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { PickerSheet, PressField } from "@/components/ui";
import { useFleetStays } from "@/features/calendar/use-calendar-months";
import { describeYacht } from "@/features/yachts/describe-yacht";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { yachtTypeLabels } from "@/lib/strings/labels";
import { useFormat } from "@/lib/use-format";
import type { StepProps } from "./step-props";

export function YachtField(props: StepProps): ReactElement {
  const { form, charter, booking } = props;
  const [open, setOpen] = useState(false);
  const { errors } = useFormState({ control: form.control, name: "yachtId" });
  const { yacht } = charter;
  const deleted = booking && `${booking.yachtName} · ${text.formerYacht}`;
  return (
    <>
      <PressField
        label={text.yacht}
        value={
          yacht
            ? `${yacht.name} · ${yachtTypeLabels[yacht.type]} · ${text.berths(yacht.berths)}`
            : deleted
        }
        error={errors.yachtId?.message}
        onPress={() => setOpen(true)}
      />
      {open && <YachtSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

/** The fleet, each yacht with whether it is free on the form's dates and at what price. */
function YachtSheet({
  charter: { yacht, fleet, dates, move },
  booking,
  onClose,
}: StepProps & { onClose: () => void }): ReactElement {
  const format = useFormat();
  const stays = useFleetStays(dates).data;
  const range = format.range(dates);

  function availabilityOf(other: Yacht): string {
    if (!stays) return text.availability.unchecked(range);
    return findClash(stays, { ...dates, yachtId: other.id, id: booking?.id })
      ? text.availability.taken(range)
      : text.availability.free(range, format.price(listPrice(other, dates)));
  }

  return (
    <PickerSheet
      title={text.yacht}
      value={yacht?.id}
      choices={fleet.map((other) => ({
        value: other.id,
        label: other.name,
        detail: `${describeYacht(other)}\n${availabilityOf(other)}`,
      }))}
      onSelect={(id) => move(dates, id)}
      onClose={onClose}
    />
  );
}
