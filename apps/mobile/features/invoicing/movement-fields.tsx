import type { ReactElement } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { ChipsField, DateField, TextField } from "@/components/ui";
import { payment as t } from "@/lib/strings/invoicing";
import { choicesOf, paymentMethodLabels } from "@/lib/strings/labels";
import { useToday } from "@/lib/use-today";

/** When and how money moved, for a payment or a refund. */
export function MovementFields<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  return (
    <>
      <DateField
        control={control}
        name={"date" as FieldPath<Values>}
        label={t.date}
        max={useToday()}
      />
      <ChipsField
        control={control}
        name={"method" as FieldPath<Values>}
        label={t.method}
        choices={choicesOf(paymentMethodLabels)}
      />
      <TextField
        control={control}
        name={"reference" as FieldPath<Values>}
        label={t.reference}
        hint={t.referenceHint}
      />
    </>
  );
}
