import { hasPdf, isBookingDetail } from "@yacht-charter/protocol";
import { creditableAmount, voidObstacle } from "@yacht-charter/rules";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import {
  Button,
  EmptyState,
  Notice,
  Pill,
  QueryFallback,
  SaveButton,
  Screen,
  Split,
} from "@/components/ui";
import { useApiQuery } from "@/lib/api";
import {
  correction,
  invoiceDetail as t,
  invoiceKindLabels,
  payment,
  sending,
} from "@/lib/strings/invoicing";
import { useFormat } from "@/lib/use-format";
import { CreditSheet } from "./credit-sheet";
import { EmailSheet } from "./email-sheet";
import { invoiceLook, invoiceName } from "./invoice-standing";
import {
  InvoiceHero,
  InvoiceLines,
  InvoiceParticulars,
} from "./invoice-summary";
import { InvoiceTrail, type InvoiceInBooking } from "./invoice-trail";
import { PaymentsSection } from "./payments-section";
import { ReasonSheet } from "./reason-sheet";
import { RecordPaymentSheet } from "./record-payment-sheet";
import { RefundNotice } from "./refund-notice";
import { missingDetailsHint, useShareInvoice } from "./use-share-invoice";

/** The invoice is read from its booking, so that it always agrees with the payments beside it. */
export function InvoiceDetailScreen(): ReactElement {
  const { id, bookingId: linked } = useLocalSearchParams<{
    id: string;
    bookingId?: string;
  }>();
  const lookup = useApiQuery(
    "getInvoice",
    { params: { id } },
    { enabled: !linked },
  );
  const bookingId = linked ?? lookup.data?.bookingId;
  const query = useApiQuery(
    "getBooking",
    { params: { id: bookingId ?? "" } },
    { enabled: Boolean(bookingId) },
  );
  const booking = query.data && isBookingDetail(query.data) ? query.data : null;
  const invoice = booking?.invoices.find((each) => each.id === id);
  if (booking && invoice)
    return (
      <InvoiceDetail
        booking={booking}
        invoice={invoice}
        updatedAt={query.dataUpdatedAt}
      />
    );
  return (
    <Screen title={t.title}>
      {query.data && query.fetchStatus === "idle" ? (
        <EmptyState icon="alert-circle-outline" title={t.notFound} />
      ) : (
        <QueryFallback query={bookingId ? query : lookup} />
      )}
    </Screen>
  );
}

type Task = "pay" | "email" | "remind" | "void" | "credit";

function InvoiceDetail({
  booking,
  invoice,
  updatedAt,
}: InvoiceInBooking & { updatedAt: number }): ReactElement {
  const format = useFormat();
  const sharing = useShareInvoice();
  const [task, setTask] = useState<Task>();
  const close = (): void => setTask(undefined);
  const name = invoiceName(invoice);
  const printable = hasPdf(invoice);
  const open = invoice.balance > 0;
  const hint = printable ? missingDetailsHint(invoice) : null;
  const offer = (
    next: Task,
    label: string,
    variant: "secondary" | "danger" = "secondary",
  ): ReactElement => (
    <SaveButton variant={variant} label={label} onPress={() => setTask(next)} />
  );
  return (
    <Screen
      title={name}
      subtitle={`${invoiceKindLabels[invoice.kind]} · ${booking.clientName}`}
      actions={<Pill {...invoiceLook(invoice)} />}
      updatedAt={updatedAt}
      footer={
        (printable || open) && (
          <>
            {printable && (
              <SaveButton
                grow={!open}
                variant={open ? "secondary" : "primary"}
                label={sending.share}
                busy={sharing.busy}
                onPress={() => void sharing.share(invoice)}
              />
            )}
            {open && (
              <Button
                grow
                label={payment.record}
                onPress={() => setTask("pay")}
              />
            )}
          </>
        )
      }
    >
      <InvoiceHero invoice={invoice} />
      <RefundNotice invoice={invoice} />
      {printable ? (
        <Split>
          {offer("email", sending.email)}
          {invoice.overdue && offer("remind", sending.remind)}
        </Split>
      ) : (
        <Notice message={t.imported} />
      )}
      <InvoiceParticulars invoice={invoice} />
      <InvoiceLines invoice={invoice} />
      <PaymentsSection
        invoices={[invoice]}
        payments={booking.payments.filter(
          ({ invoiceId }) => invoiceId === invoice.id,
        )}
      />
      <InvoiceTrail booking={booking} invoice={invoice} />
      {hint && (
        <Notice
          message={hint}
          action={{
            label: sending.addDetails,
            onPress: () => router.push("/settings/company"),
          }}
        />
      )}
      <Split>
        {creditableAmount(invoice) > 0 && offer("credit", correction.credit)}
        {!voidObstacle(invoice) && offer("void", correction.void, "danger")}
      </Split>

      {task === "pay" && (
        <RecordPaymentSheet
          booking={booking}
          invoice={invoice}
          onClose={close}
        />
      )}
      {(task === "email" || task === "remind") && (
        <EmailSheet
          invoice={invoice}
          clientEmail={booking.clientEmail}
          reminder={task === "remind"}
          onClose={close}
        />
      )}
      {task === "credit" && (
        <CreditSheet booking={booking} invoice={invoice} onClose={close} />
      )}
      {task === "void" && (
        <ReasonSheet
          route="voidInvoice"
          id={invoice.id}
          title={correction.voidTitle}
          subtitle={`${name} · ${format.money(invoice.amount)}`}
          explanation={correction.voidHint}
          doneMessage={correction.voided(name)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
