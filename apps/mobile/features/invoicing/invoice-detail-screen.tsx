import { hasPdf, isBookingDetail } from "@yacht-charter/protocol";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { EmptyState, Notice, QueryFallback, Screen } from "@/components/ui";
import { useApiQuery } from "@/lib/api";
import {
  invoiceDetail as t,
  invoiceKindLabels,
  sending,
} from "@/lib/strings/invoicing";
import {
  ContactButtons,
  InvoiceFooter,
  TaskSheet,
  type Task,
} from "./invoice-actions";
import { invoiceName } from "./invoice-standing";
import {
  InvoiceHero,
  InvoiceLines,
  InvoiceParticulars,
} from "./invoice-summary";
import { InvoiceTrail, type InvoiceInBooking } from "./invoice-trail";
import { PaymentsSection } from "./payments-section";
import { missingDetailsHint } from "./use-share-invoice";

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

function InvoiceDetail({
  booking,
  invoice,
  updatedAt,
}: InvoiceInBooking & { updatedAt: number }): ReactElement {
  const [task, setTask] = useState<Task>();
  const actions = { booking, invoice, onTask: setTask };
  const hint = hasPdf(invoice) && missingDetailsHint(invoice);
  return (
    <Screen
      title={invoiceName(invoice)}
      subtitle={
        invoice.number
          ? `${invoiceKindLabels[invoice.kind]} · ${booking.clientName}`
          : booking.clientName
      }
      updatedAt={updatedAt}
      footer={<InvoiceFooter {...actions} />}
    >
      <InvoiceHero invoice={invoice} />
      <ContactButtons {...actions} />
      {!hasPdf(invoice) && <Notice message={t.imported} />}
      <PaymentsSection booking={booking} invoice={invoice} />
      <InvoiceLines invoice={invoice} />
      <InvoiceParticulars invoice={invoice} />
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
      {task && <TaskSheet {...actions} task={task} />}
    </Screen>
  );
}
