import * as z from "zod";

export const invoiceLineSchema = z.object({
  label: z.string(),
  /** Tax included. */
  amount: z.number(),
  taxRatePct: z.number(),
  payAtBase: z.boolean(),
});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

/** An invoice's own copy of everything it prints, frozen at issue. */
export const invoiceSnapshotSchema = z.object({
  currency: z.string(),
  proForma: z.boolean(),
  seller: z.object({
    name: z.string(),
    email: z.string(),
    address: z.string(),
    taxId: z.string(),
    iban: z.string(),
    bic: z.string(),
    footer: z.string(),
  }),
  buyer: z.object({ name: z.string(), address: z.string(), taxId: z.string() }),
  charter: z.object({
    yachtName: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    embarkPort: z.string(),
    disembarkPort: z.string(),
    guests: z.int(),
    securityDeposit: z.number(),
  }),
  breakdown: z.array(invoiceLineSchema),
  total: z.number(),
});
export type InvoiceSnapshot = z.infer<typeof invoiceSnapshotSchema>;

export const invoiceStatuses = [
  "draft",
  "issued",
  "partial",
  "paid",
  "overdue",
  "void",
] as const;
export type InvoiceStatus = (typeof invoiceStatuses)[number];

export const invoiceSchema = z.object({
  id: z.uuid(),
  companyId: z.uuid(),
  bookingId: z.uuid(),
  /** `imported` records an invoice issued elsewhere, outside the number series. */
  kind: z.enum([
    "quotation",
    "deposit",
    "balance",
    "other",
    "credit_note",
    "imported",
  ]),
  /** Stored without `overdue`, which depends on the day: see `invoiceOn`. */
  status: z.enum(invoiceStatuses),
  number: z.string().nullable(),
  issueDate: z.iso.date().nullable(),
  dueDate: z.iso.date().nullable(),
  lines: z.array(invoiceLineSchema),
  /** Negative on a credit note. */
  amount: z.number(),
  taxAmount: z.number(),
  paidAmount: z.number(),
  creditedAmount: z.number(),
  balance: z.number(),
  refundDue: z.number(),
  creditsInvoiceId: z.uuid().nullable(),
  /** Why it was voided, or why a credit note was issued. */
  reason: z.string(),
  voidedBy: z.string().nullable(),
  snapshot: invoiceSnapshotSchema,
  createdAt: z.iso.datetime(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

export const paymentMethods = [
  "bank_transfer",
  "card",
  "cash",
  "other",
] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const paymentSchema = z.object({
  id: z.uuid(),
  companyId: z.uuid(),
  bookingId: z.uuid(),
  invoiceId: z.uuid(),
  kind: z.enum(["payment", "refund", "reversal"]),
  /** Signed, so that an invoice's entries add up to its `paidAmount`. */
  amount: z.number(),
  /** The part of `amount` that the agent kept, and that never reached the operator. */
  commissionKept: z.number(),
  date: z.iso.date(),
  method: z.enum(paymentMethods),
  reference: z.string(),
  reversesId: z.uuid().nullable(),
  reversed: z.boolean(),
  reason: z.string(),
  imported: z.boolean(),
  recordedBy: z.string(),
  createdAt: z.iso.datetime(),
});
export type Payment = z.infer<typeof paymentSchema>;
