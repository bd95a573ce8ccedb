import {
  routes,
  type BookingDetail,
  type InvoiceView,
} from "@yacht-charter/protocol";
import { add, creditableAmount, subtract } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import {
  AmountField,
  Card,
  KeyValue,
  SaveButton,
  Sheet,
  SwitchField,
  TextField,
  toast,
} from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import {
  bookingMoney,
  correction as t,
  payment,
} from "@/lib/strings/invoicing";
import { useFormat } from "@/lib/use-format";
import { invoiceName } from "./invoice-standing";

export interface CreditSheetProps {
  booking: BookingDetail;
  invoice: InvoiceView;
  onClose: () => void;
}

export function CreditSheet({
  booking,
  invoice,
  onClose,
}: CreditSheetProps): ReactElement {
  const format = useFormat();
  const isLive = booking.status !== "cancelled";
  const room = creditableAmount(invoice);
  const form = useZodForm(routes.creditInvoice.body, {
    amount: invoice.balance || room,
    reason: isLive ? "" : t.cancelled,
    reinvoice: false,
  });
  const credit = useApiMutation("creditInvoice");
  const { submit, busy, error } = useSubmit(form, async (body) => {
    const note = await credit.mutateAsync({ params: { id: invoice.id }, body });
    onClose();
    toast(bookingMoney.issued(note.number));
  });
  const { control } = form;
  const { amount, reinvoice } = form.watch();
  const overpaid = subtract(add(invoice.refundDue, amount), invoice.balance);
  return (
    <Sheet
      title={t.creditTitle}
      subtitle={invoiceName(invoice)}
      dirty={form.formState.isDirty}
      onClose={onClose}
      error={error}
      footer={<SaveButton label={t.creditSave} busy={busy} onPress={submit} />}
    >
      <AmountField
        control={control}
        name="amount"
        label={payment.amount}
        hint={t.creditRoom(format.money(room))}
      />
      <TextField
        control={control}
        name="reason"
        label={t.reason}
        hint={t.creditReasonHint}
      />
      {isLive && (
        <SwitchField
          control={control}
          name="reinvoice"
          label={t.reinvoice}
          hint={t.reinvoiceHint}
        />
      )}
      {amount > 0 && amount <= room && (
        <Card>
          <KeyValue
            label={overpaid > 0 ? t.owedBack : t.newBalance}
            value={format.money(Math.abs(overpaid))}
          />
          {isLive && (
            <KeyValue
              label={t.newTotal}
              value={format.money(
                subtract(booking.total, reinvoice ? 0 : amount),
              )}
            />
          )}
        </Card>
      )}
    </Sheet>
  );
}
