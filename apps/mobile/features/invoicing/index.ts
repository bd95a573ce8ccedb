export { AddInvoiceSheet } from "./add-invoice-sheet";
export { BookingInvoices } from "./booking-invoices";
export { invoiceToShare, openInvoices } from "./invoice-choice";
export { RecordPaymentSheet } from "./record-payment-sheet";
export { useShareInvoice } from "./use-share-invoice";
