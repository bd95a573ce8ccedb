import {
  limits,
  type BookingDetail,
  type RouteBody,
} from "@yacht-charter/protocol";
import { isIssued, proposeBalance, sum } from "@yacht-charter/rules";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useFieldArray, useWatch, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import {
  AmountField,
  Button,
  ChipsField,
  DateField,
  IconButton,
  Inline,
  KeyValue,
  Notice,
  SaveButton,
  Sheet,
  SwitchField,
  TextField,
  toast,
} from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import { addInvoice as t, bookingMoney } from "@/lib/strings/invoicing";
import { choicesOf } from "@/lib/strings/labels";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";
import {
  addInvoiceSchema,
  blankLine,
  invoiceableExtras,
  linesOf,
  type AddInvoiceValues,
} from "./add-invoice-form";

type FormControl = Control<
  AddInvoiceValues,
  unknown,
  RouteBody<"createInvoice">
>;

export interface AddInvoiceSheetProps {
  booking: BookingDetail;
  onClose: () => void;
}

export function AddInvoiceSheet({
  booking,
  onClose,
}: AddInvoiceSheetProps): ReactElement {
  const format = useFormat();
  const today = useToday();
  const room = proposeBalance({ booking, invoices: booking.invoices }, today);
  const form = useZodForm(addInvoiceSchema, {
    bookingId: booking.id,
    mode: "amount",
    // A cancellation fee is rarely all that is left.
    amount:
      booking.status === "confirmed" && room.amount > 0 ? room.amount : null,
    label: "",
    lines: [blankLine],
    extras: invoiceableExtras(booking).map((line) => ({
      ...line,
      chosen: false,
    })),
    dueDate: room.dueDate,
  });
  const create = useApiMutation("createInvoice");
  const { submit, busy, error } = useSubmit(form, async (body) => {
    const { number } = await create.mutateAsync({ body });
    onClose();
    toast(bookingMoney.issued(number));
  });
  const { control } = form;
  const values = form.watch();
  const total = sum(linesOf(values).map(({ amount }) => amount || 0));

  function editBooking(): void {
    onClose();
    router.push(`/bookings/${booking.id}/edit`);
  }

  return (
    <Sheet
      title={t.title}
      subtitle={t.room(format.money(room.amount))}
      dirty={form.formState.isDirty}
      onClose={onClose}
      error={error}
      footer={<SaveButton label={t.save} busy={busy} onPress={submit} />}
    >
      {room.amount === 0 && (
        <Notice
          title={t.allInvoiced}
          message={t.allInvoicedHint}
          action={
            booking.status === "confirmed"
              ? { label: t.editPrice, onPress: editBooking }
              : undefined
          }
        />
      )}
      <ChipsField
        control={control}
        name="mode"
        label={t.mode}
        choices={choicesOf(t.modes).filter(
          ({ value }) => value !== "extras" || values.extras.length > 0,
        )}
        onChosen={() => form.clearErrors()}
      />
      {values.mode === "amount" ? (
        <>
          <AmountField
            control={control}
            name="amount"
            label={t.amount}
            hint={t.taxIncluded}
          />
          <TextField
            control={control}
            name="label"
            label={t.description}
            hint={t.descriptionHint}
          />
        </>
      ) : (
        <>
          {values.mode === "lines" ? (
            <LineFields control={control} />
          ) : (
            <ExtraSwitches
              control={control}
              booking={booking}
              onChosen={() => form.clearErrors()}
            />
          )}
          <KeyValue strong label={t.total} value={format.money(total)} />
        </>
      )}
      <DateField control={control} name="dueDate" label={t.dueDate} />
    </Sheet>
  );
}

function LineFields({ control }: { control: FormControl }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: "lines" });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Inline key={id} style={styles.line}>
          <View style={styles.label}>
            <TextField
              control={control}
              name={`lines.${index}.label`}
              label={t.lineLabel(index)}
              placeholder={t.description}
            />
          </View>
          <View style={styles.amount}>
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

function ExtraSwitches({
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

const styles = StyleSheet.create({
  line: { alignItems: "flex-start" },
  label: { flex: 1 },
  amount: { width: 132 },
});
