import type { BookingDetail } from "@yacht-charter/protocol";
import { proposeBalance } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import { Section } from "@/components/ui";
import { bookingMoney as t } from "@/lib/strings/invoicing";
import { useToday } from "@/lib/use-today";
import { AddInvoiceSheet } from "./add-invoice-sheet";
import { BalanceOffer } from "./balance-offer";
import { InvoiceRows } from "./invoice-rows";
import { PayingBack } from "./paying-back";
import { PaymentsSection } from "./payments-section";

/** The invoices and payments of a booking, as sections of its detail screen. */
export function BookingInvoices({
  booking,
}: {
  booking: BookingDetail;
}): ReactElement | null {
  const [adding, setAdding] = useState(false);
  const today = useToday();
  if (booking.createdAs === "blocked") return null;

  const { invoices, payments, status } = booking;
  const proposal = proposeBalance({ booking, invoices }, today);
  return (
    <>
      <PayingBack booking={booking} />
      <Section
        title={t.invoices}
        action={
          status === "option"
            ? undefined
            : { label: t.addInvoice, onPress: () => setAdding(true) }
        }
      >
        {invoices.length > 0 && (
          <InvoiceRows invoices={invoices} payments={payments} />
        )}
        {status === "confirmed" && proposal.amount > 0 && (
          // Another amount is another offer, with an idempotency key of its own.
          <BalanceOffer
            key={proposal.amount}
            bookingId={booking.id}
            proposal={proposal}
          />
        )}
      </Section>
      <PaymentsSection booking={booking} />
      {adding && (
        <AddInvoiceSheet booking={booking} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
