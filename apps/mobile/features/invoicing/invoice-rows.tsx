import type { InvoiceView } from "@yacht-charter/protocol";
import type { Payment } from "@yacht-charter/rules";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Pill, Row, RowGroup } from "@/components/ui";
import { invoiceKindLabels } from "@/lib/strings/invoicing";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";
import { invoiceLook, invoiceName, standingText } from "./invoice-standing";

/** Naming the booking saves the screen a round trip, and lets it open offline. */
export function openInvoice({
  id,
  bookingId,
}: Pick<InvoiceView, "id" | "bookingId">): void {
  router.push({ pathname: "/invoices/[id]", params: { id, bookingId } });
}

export interface InvoiceRowsProps {
  invoices: readonly InvoiceView[];
  payments: readonly Payment[];
}

/** Invoices of one booking, each leading to its detail. */
export function InvoiceRows({
  invoices,
  payments,
}: InvoiceRowsProps): ReactElement {
  const format = useFormat();
  const today = useToday();
  return (
    <RowGroup>
      {invoices.map((invoice) => {
        const text = standingText(invoice, format, today, payments);
        return (
          <Row
            key={invoice.id}
            title={invoiceName(invoice)}
            subtitle={
              invoice.number
                ? `${invoiceKindLabels[invoice.kind]} · ${text}`
                : text
            }
            value={format.money(invoice.amount)}
            trailing={<Pill {...invoiceLook(invoice)} />}
            onPress={() => openInvoice(invoice)}
          />
        );
      })}
    </RowGroup>
  );
}
