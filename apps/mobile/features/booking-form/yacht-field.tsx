import { useState, type ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { PickerSheet, PressField } from "@/components/ui";
import { describeYacht } from "@/features/yachts/describe-yacht";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { yachtTypeLabels } from "@/lib/strings/labels";
import type { StepProps } from "./step-props";

export function YachtField({
  form,
  charter,
  booking,
}: StepProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { errors } = useFormState({ control: form.control, name: "yachtId" });
  const { yacht, fleet } = charter;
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
      {open && (
        <PickerSheet
          title={text.yacht}
          value={yacht?.id}
          choices={fleet.map((other) => ({
            value: other.id,
            label: other.name,
            detail: describeYacht(other),
          }))}
          onSelect={(id) => charter.move(charter.dates, id)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
