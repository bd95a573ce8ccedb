import type { BookingDetail } from "@yacht-charter/protocol";
import { proposeBalance, sum } from "@yacht-charter/rules";
import { router } from "expo-router";
import type { ReactElement } from "react";
import {
  AmountField,
  ChipsField,
  DateField,
  KeyValue,
  Notice,
  SaveButton,
  Sheet,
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
} from "./add-invoice-form";
import { ExtraSwitches, LineFields } from "./line-fields";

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
