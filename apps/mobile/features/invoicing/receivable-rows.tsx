import type { ListedInvoice, UninvoicedBooking } from "@yacht-charter/protocol";
import type { Money } from "@yacht-charter/rules";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Pill, Row, Text } from "@/components/ui";
import { invoiceList as t } from "@/lib/strings/invoicing";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";
import { openInvoice } from "./invoice-rows";
import { invoiceLook, invoiceName, standingText } from "./invoice-standing";

export function ListedInvoiceRow({
  invoice,
  figure,
}: {
  invoice: ListedInvoice;
  /** What this row adds to its view's sum. */
  figure: Money;
}): ReactElement {
  const format = useFormat();
  const today = useToday();
  return (
    <Row
      title={invoice.clientName}
      subtitle={[
        `${invoiceName(invoice)} · ${invoice.bookingReference}`,
        standingText(invoice, format, today),
        invoice.remindedAt && t.reminded(format.instant(invoice.remindedAt)),
      ]
        .filter(Boolean)
        .join("\n")}
      value={format.money(figure)}
      trailing={<Pill {...invoiceLook(invoice)} />}
      onPress={() => openInvoice(invoice)}
    />
  );
}

export function UninvoicedRow({
  booking,
}: {
  booking: UninvoicedBooking;
}): ReactElement {
  const format = useFormat();
  return (
    <Row
      title={booking.clientName}
      subtitle={`${booking.yachtName} · ${booking.reference}\n${format.range(booking)}`}
      value={format.money(booking.uninvoicedAmount)}
      trailing={
        <Text variant="caption" tabular>
          {t.of(format.money(booking.total))}
        </Text>
      }
      onPress={() => router.push(`/bookings/${booking.id}`)}
    />
  );
}
