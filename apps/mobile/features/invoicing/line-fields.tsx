import {
  limits,
  type BookingDetail,
  type RouteBody,
} from "@yacht-charter/protocol";
import { isIssued } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { useFieldArray, useWatch, type Control } from "react-hook-form";
import { View } from "react-native";
import {
  AmountField,
  Button,
  Column,
  IconButton,
  Inline,
  SwitchField,
  TextField,
} from "@/components/ui";
import { addInvoice as t } from "@/lib/strings/invoicing";
import { useFormat } from "@/lib/use-format";
import { blankLine, type AddInvoiceValues } from "./add-invoice-form";

type FormControl = Control<
  AddInvoiceValues,
  unknown,
  RouteBody<"createInvoice">
>;

export function LineFields({
  control,
}: {
  control: FormControl;
}): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: "lines" });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Column key={id} gap="sm">
          <TextField
            control={control}
            name={`lines.${index}.label`}
            label={t.lineLabel(index)}
            placeholder={t.description}
          />
          <Inline>
            <View style={{ flex: 1 }}>
              <AmountField
                negative
                control={control}
                name={`lines.${index}.amount`}
                label={t.lineAmount(index)}
              />
            </View>
            {fields.length > 1 && (
              <IconButton
                variant="link"
                icon="trash-outline"
                label={t.removeLine(index)}
                onPress={() => remove(index)}
              />
            )}
          </Inline>
        </Column>
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t.addLine}
        disabled={fields.length >= limits.invoiceLines}
        onPress={() => append(blankLine)}
      />
    </>
  );
}

export function ExtraSwitches({
  control,
  booking,
  onChosen,
}: {
  control: FormControl;
  booking: BookingDetail;
  onChosen: () => void;
}): ReactElement {
  const format = useFormat();
  const extras = useWatch({ control, name: "extras" });
  const invoiceNaming = (label: string): string | null | undefined =>
    booking.invoices
      .filter(isIssued)
      .find(({ lines }) => lines.some((line) => line.label === label))?.number;
  return (
    <>
      {extras.map(({ label, amount, payAtBase }, index) => {
        const number = invoiceNaming(label);
        return (
          <SwitchField
            key={index}
            control={control}
            name={`extras.${index}.chosen`}
            label={label}
            hint={[
              format.money(amount),
              payAtBase && t.atBase,
              number && t.alreadyOn(number),
            ]
              .filter(Boolean)
              .join(" · ")}
            onChosen={onChosen}
          />
        );
      })}
    </>
  );
}
