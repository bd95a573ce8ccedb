export { InvoiceDetailScreen as default } from "@/features/invoicing/invoice-detail-screen";
