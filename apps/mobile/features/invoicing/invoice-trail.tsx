import type { BookingDetail, InvoiceView } from "@yacht-charter/protocol";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Row, RowGroup, Section } from "@/components/ui";
import { invoiceDetail as t, sending } from "@/lib/strings/invoicing";
import { useFormat } from "@/lib/use-format";
import { InvoiceRows } from "./invoice-rows";

export interface InvoiceInBooking {
  booking: BookingDetail;
  invoice: InvoiceView;
}

export function emailsAbout({
  booking,
  invoice,
}: InvoiceInBooking): BookingDetail["history"] {
  return booking.history.filter(
    ({ invoiceId, type }) =>
      invoiceId === invoice.id &&
      (type === "invoice_emailed" || type === "reminder_emailed"),
  );
}

/** What an invoice is tied to: credits, emails and its booking. */
export function InvoiceTrail({
  booking,
  invoice,
}: InvoiceInBooking): ReactElement {
  const format = useFormat();
  const tied = booking.invoices.filter(
    ({ id, creditsInvoiceId }) =>
      creditsInvoiceId === invoice.id || id === invoice.creditsInvoiceId,
  );
  const emails = emailsAbout({ booking, invoice });
  return (
    <>
      {tied.length > 0 && (
        <Section
          title={invoice.creditsInvoiceId ? t.creditedInvoice : t.creditNotes}
        >
          <InvoiceRows invoices={tied} payments={booking.payments} />
        </Section>
      )}
      {emails.length > 0 && (
        <Section title={sending.emails}>
          <RowGroup>
            {emails.map(({ id, type, note, at }) => (
              <Row
                key={id}
                title={
                  type === "reminder_emailed"
                    ? sending.reminded
                    : sending.emailed
                }
                subtitle={`${note} · ${format.instant(at)}`}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <RowGroup>
        <Row
          icon="boat-outline"
          title={t.booking(booking.reference)}
          subtitle={`${booking.yachtName} · ${format.range(booking)}`}
          onPress={() => router.navigate(`/bookings/${booking.id}`)}
        />
      </RowGroup>
    </>
  );
}
