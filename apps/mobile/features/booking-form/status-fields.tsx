import {
  addDays,
  addHours,
  DEPOSIT_DUE_DAYS,
  depositOf,
  OPTION_HOURS,
} from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { ChipsField, Notice, PressField } from "@/components/ui";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { common } from "@/lib/strings/common";
import { bookingStatusLooks } from "@/lib/strings/labels";
import { useFormat } from "@/lib/use-format";
import { useNow, useToday } from "@/lib/use-today";
import { ExpirySheet } from "./expiry-sheet";
import { totalOf } from "./form-values";
import type { StepProps } from "./step-props";
import { useSettledValues } from "./use-settled-values";

const STATUS_CHOICES = (["option", "confirmed"] as const).map((value) => ({
  value,
  label: bookingStatusLooks[value].label,
}));

/** Option or confirmed, and the invoice that follows from it. A confirmed booking stays so. */
export function StatusFields(props: StepProps): ReactElement {
  const { control } = props.form;
  const status = useWatch({ control, name: "status" });
  return (
    <>
      {props.booking?.status !== "confirmed" && (
        <ChipsField
          control={control}
          name="status"
          label={text.status}
          choices={STATUS_CHOICES}
        />
      )}
      {status === "option" && <ExpiryField {...props} />}
      <FirstInvoice {...props} />
    </>
  );
}

function ExpiryField({ form, company }: StepProps): ReactElement {
  const format = useFormat();
  const now = useNow();
  const [open, setOpen] = useState(false);
  const { field, fieldState } = useController({
    control: form.control,
    name: "optionExpiresAt",
  });
  const expiry = field.value ?? addHours(now, OPTION_HOURS);
  return (
    <>
      <PressField
        label={text.expiry}
        icon="hourglass-outline"
        value={format.instant(expiry)}
        hint={text.expiryZone(company.timeZone)}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ExpirySheet
          title={text.expiry}
          value={expiry}
          countFrom={now}
          confirmLabel={common.done}
          onConfirm={async (chosen) => field.onChange(chosen)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function FirstInvoice({ form, booking }: StepProps): ReactElement {
  const { money, date } = useFormat();
  const dueDate = addDays(useToday(), DEPOSIT_DUE_DAYS);
  const values = useSettledValues(form);
  const total = totalOf(values);

  function message(): string {
    const { firstInvoice } = text;
    if (booking?.status === "confirmed")
      return firstInvoice.issuedStay(money(booking.invoicedAmount));
    if (values.status === "confirmed")
      return firstInvoice.confirmed(
        total === undefined ? firstInvoice.half : money(depositOf(total)),
        date(dueDate),
      );
    return (booking ? firstInvoice.draftFollows : firstInvoice.option)(
      total === undefined ? firstInvoice.whole : money(total),
    );
  }
  return <Notice tone="confirmed" message={message()} />;
}
