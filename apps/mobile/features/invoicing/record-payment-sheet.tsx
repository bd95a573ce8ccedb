import {
  routes,
  type BookingDetail,
  type InvoiceView,
} from "@yacht-charter/protocol";
import {
  add,
  commissionNotYetKept,
  invoiceIn,
  subtract,
  type Payment,
} from "@yacht-charter/rules";
import { useRef, useState, type ReactElement } from "react";
import {
  AmountField,
  EmptyState,
  KeyValue,
  SaveButton,
  SelectField,
  Sheet,
  SwitchBox,
  toast,
} from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import { invoiceKindLabels, payment as t } from "@/lib/strings/invoicing";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";
import { openInvoices } from "./invoice-choice";
import { invoiceName } from "./invoice-standing";
import { MovementFields } from "./movement-fields";

export interface RecordPaymentSheetProps {
  booking: BookingDetail;
  /** By default the oldest open invoice. */
  invoice?: InvoiceView;
  /** A payment that was just reversed, to be typed again. */
  replaces?: Payment;
  onClose: () => void;
}

export function RecordPaymentSheet({
  booking,
  invoice,
  replaces,
  onClose,
}: RecordPaymentSheetProps): ReactElement {
  // Settled on opening, so that a payment on another device never takes the form away.
  const [first] = useState(
    replaces
      ? invoiceIn(booking, replaces.invoiceId)
      : (invoice ?? openInvoices(booking)[0]),
  );
  if (first)
    return (
      <PaymentForm
        booking={booking}
        first={first}
        replaces={replaces}
        onClose={onClose}
      />
    );
  return (
    <Sheet title={t.record} onClose={onClose}>
      <EmptyState
        icon="receipt-outline"
        title={t.nothingOpen}
        message={
          booking.status === "option" ? t.confirmFirst : t.nothingOpenHint
        }
      />
    </Sheet>
  );
}

function PaymentForm({
  booking,
  first,
  replaces,
  onClose,
}: RecordPaymentSheetProps & {
  first: Pick<InvoiceView, "id" | "balance">;
}): ReactElement {
  const today = useToday();
  const format = useFormat();
  const form = useZodForm(routes.recordPayment.body, {
    invoiceId: first.id,
    amount: replaces
      ? subtract(replaces.amount, replaces.commissionKept)
      : first.balance,
    commissionKept: replaces?.commissionKept ?? 0,
    date: replaces?.date ?? today,
    method: replaces?.method ?? "bank_transfer",
    reference: replaces?.reference ?? "",
  });
  const record = useApiMutation("recordPayment");
  const { submit, busy, error } = useSubmit(form, async (body) => {
    const { amount } = await record.mutateAsync({ body });
    onClose();
    toast(t.recorded(format.money(amount)));
  });
  const [agentKept, setAgentKept] = useState(Boolean(replaces?.commissionKept));
  const amountTyped = useRef(Boolean(replaces));
  const { control } = form;
  const { invoiceId, amount, commissionKept } = form.watch();
  const keepable = commissionNotYetKept({ booking, payouts: booking.payouts });
  const balanceOf = (id: string): number =>
    booking.invoices.find((invoice) => invoice.id === id)?.balance ?? 0;

  /** Offers what would settle the invoice, but never replaces a typed amount. */
  function offerAmount(id: string, kept: number | null): void {
    if (!amountTyped.current)
      form.setValue("amount", Math.max(0, subtract(balanceOf(id), kept || 0)));
  }

  function offerSplit(id: string, agentKeeps: boolean): void {
    const kept = agentKeeps ? Math.min(keepable, balanceOf(id)) : 0;
    setAgentKept(agentKeeps);
    form.setValue("commissionKept", kept, { shouldValidate: true });
    offerAmount(id, kept);
  }

  return (
    <Sheet
      title={replaces ? t.recordAgain : t.record}
      subtitle={`${booking.clientName} · ${booking.reference}`}
      dirty={form.formState.isDirty || Boolean(replaces)}
      onClose={onClose}
      error={error}
      footer={<SaveButton label={t.save} busy={busy} onPress={submit} />}
    >
      <SelectField
        control={control}
        name="invoiceId"
        label={t.invoice}
        hint={t.balance(format.money(balanceOf(invoiceId)))}
        choices={booking.invoices
          .filter(({ id, balance }) => balance > 0 || id === invoiceId)
          .map((invoice) => ({
            value: invoice.id,
            label: invoiceName(invoice),
            detail: `${invoiceKindLabels[invoice.kind]} · ${format.money(invoice.balance)}`,
          }))}
        onChosen={(id) => offerSplit(id, agentKept)}
      />
      <AmountField
        control={control}
        name="amount"
        label={t.amount}
        hint={agentKept ? t.amountReceived : undefined}
        onTyped={() => (amountTyped.current = true)}
      />
      {(keepable > 0 || agentKept) && (
        <SwitchBox
          label={t.agentKept}
          hint={t.agentKeptHint(
            booking.agentName ?? "",
            format.money(keepable),
          )}
          value={agentKept}
          onChange={(agentKeeps) => offerSplit(invoiceId, agentKeeps)}
        />
      )}
      {agentKept && (
        <>
          <AmountField
            control={control}
            name="commissionKept"
            label={t.commissionKept}
            blank={0}
            onTyped={(kept) => offerAmount(invoiceId, kept)}
          />
          <KeyValue
            strong
            label={t.paysInvoice}
            value={format.money(add(amount || 0, commissionKept || 0))}
          />
        </>
      )}
      <MovementFields control={control} />
    </Sheet>
  );
}
