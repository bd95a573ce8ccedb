export { InvoiceListScreen as default } from "@/features/invoicing/invoice-list-screen";
