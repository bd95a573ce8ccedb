import { routes, type InvoiceView } from "@yacht-charter/protocol";
import { type ReactElement } from "react";
import { AmountField, SaveButton, Sheet, toast } from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import { payment, refund as t } from "@/lib/strings/invoicing";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";
import { invoiceName } from "./invoice-standing";
import { MovementFields } from "./movement-fields";

export function RefundSheet({
  invoice,
  onClose,
}: {
  invoice: InvoiceView;
  onClose: () => void;
}): ReactElement {
  const format = useFormat();
  const form = useZodForm(routes.recordRefund.body, {
    invoiceId: invoice.id,
    amount: invoice.refundDue,
    date: useToday(),
    method: "bank_transfer",
    reference: "",
  });
  const record = useApiMutation("recordRefund");
  const { submit, busy, error } = useSubmit(form, async (body) => {
    await record.mutateAsync({ body });
    onClose();
    toast(t.recorded(format.money(body.amount)));
  });
  return (
    <Sheet
      title={t.title}
      subtitle={t.owed(format.money(invoice.refundDue), invoiceName(invoice))}
      dirty={form.formState.isDirty}
      onClose={onClose}
      error={error}
      footer={<SaveButton label={t.save} busy={busy} onPress={submit} />}
    >
      <AmountField
        control={form.control}
        name="amount"
        label={payment.amount}
      />
      <MovementFields control={form.control} />
    </Sheet>
  );
}
