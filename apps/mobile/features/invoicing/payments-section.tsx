import type { BookingDetail, InvoiceView } from "@yacht-charter/protocol";
import { invoiceIn, type Payment } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import { Pill, Row, RowGroup, Section } from "@/components/ui";
import {
  bookingMoney,
  payment as t,
  paymentKindLabels,
} from "@/lib/strings/invoicing";
import { paymentMethodLabels } from "@/lib/strings/labels";
import { useFormat } from "@/lib/use-format";
import { EntrySheet } from "./entry-sheet";
import { invoiceName } from "./invoice-standing";

export interface PaymentsSectionProps {
  booking: BookingDetail;
  /** Shows only this invoice's. */
  invoice?: InvoiceView;
}

/** Payments, refunds and reversals. Each opens its particulars, where it can be corrected. */
export function PaymentsSection({
  booking,
  invoice,
}: PaymentsSectionProps): ReactElement | null {
  const format = useFormat();
  const [openId, setOpenId] = useState<string>();
  const entries = booking.payments.filter(
    ({ invoiceId }) => !invoice || invoiceId === invoice.id,
  );
  if (entries.length === 0) return null;

  function describe(entry: Payment): string {
    const how = [
      entry.reason || paymentMethodLabels[entry.method],
      entry.kind !== "reversal" && entry.reference,
      entry.commissionKept > 0 &&
        t.keptByAgent(format.money(entry.commissionKept)),
    ]
      .filter(Boolean)
      .join(" · ");
    return invoice || booking.invoices.length === 1
      ? how
      : `${how}\n${invoiceName(invoiceIn(booking, entry.invoiceId))}`;
  }

  const open = entries.find(({ id }) => id === openId);
  return (
    <Section title={bookingMoney.payments}>
      <RowGroup>
        {entries.map((entry) => (
          <Row
            key={entry.id}
            title={`${paymentKindLabels[entry.kind]}, ${format.date(entry.date)}`}
            subtitle={describe(entry)}
            value={format.money(entry.amount)}
            trailing={
              entry.reversed && <Pill label={t.reversed} tone="neutral" />
            }
            chevron={false}
            onPress={() => setOpenId(entry.id)}
          />
        ))}
      </RowGroup>
      {open && (
        <EntrySheet
          booking={booking}
          entry={open}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Section>
  );
}
