import {
  hasPdf,
  type BookingDetail,
  type InvoiceView,
} from "@yacht-charter/protocol";

type Invoiced = Pick<BookingDetail, "invoices">;

/** The invoices that can take a payment, oldest first. */
export function openInvoices({ invoices }: Invoiced): InvoiceView[] {
  return invoices.filter((invoice) => invoice.balance > 0);
}

/** The one that the client is asked to pay next, or else the latest that stands. */
export function invoiceToShare(booking: Invoiced): InvoiceView | undefined {
  return (
    openInvoices(booking).find(hasPdf) ??
    booking.invoices
      .filter((invoice) => hasPdf(invoice) && invoice.status !== "void")
      .at(-1)
  );
}
