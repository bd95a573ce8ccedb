import * as z from "zod";
import { commissionBases } from "./agent.ts";
import { extraUnits } from "./company.ts";

export const bookingStatuses = [
  "option",
  "confirmed",
  "cancelled",
  "blocked",
] as const;
export type BookingStatus = (typeof bookingStatuses)[number];

export const paymentStatuses = [
  "unpaid",
  "partial",
  "paid",
  "overdue",
] as const;
export type PaymentStatus = (typeof paymentStatuses)[number];

export const extraSchema = z.object({
  label: z.string(),
  amount: z.number(),
  /** Without one, the booking's rate holds. */
  taxRatePct: z.number().nullish(),
  payAtBase: z.boolean().optional(),
  /** With `unitPrice`, lets the form price the extra again when dates or guests change. */
  unit: z.enum(extraUnits).optional(),
  unitPrice: z.number().optional(),
});
export type Extra = z.infer<typeof extraSchema>;

/** What a person enters. A block uses only yacht, dates and `notes`, its reason. */
export const bookingTermsSchema = z.object({
  yachtId: z.uuid(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  checkInTime: z.string(),
  checkOutTime: z.string(),
  optionExpiresAt: z.iso.datetime().nullable(),
  clientName: z.string(),
  clientEmail: z.string(),
  clientPhone: z.string(),
  nationality: z.string(),
  guests: z.int(),
  embarkPort: z.string(),
  disembarkPort: z.string(),
  skipper: z.boolean(),
  basePrice: z.number(),
  discountPct: z.number(),
  extras: z.array(extraSchema),
  taxRatePct: z.number(),
  securityDeposit: z.number(),
  billToName: z.string(),
  billToAddress: z.string(),
  billToTaxId: z.string(),
  agentLinkId: z.uuid().nullable(),
  commissionPct: z.number(),
  notes: z.string(),
});
export type BookingTerms = z.infer<typeof bookingTermsSchema>;

/** Worked out from the terms, invoices and payments, and stored so that SQL can sum and filter. */
export const bookingFiguresSchema = z.object({
  total: z.number(),
  commission: z.number(),
  /** Issued invoices less credit notes. */
  invoicedAmount: z.number(),
  /** Payments less reversals and refunds. */
  paidAmount: z.number(),
  /** Invoiced and unpaid. */
  unpaidAmount: z.number(),
  uninvoicedAmount: z.number(),
  /** Owed back to the client after credits. */
  refundDue: z.number(),
  balanceDue: z.number(),
  /** The earliest due date with money still open. */
  nextDueDate: z.iso.date().nullable(),
  /** Stored without `overdue`, which depends on the day: see `paymentStatusOn`. */
  paymentStatus: z.enum(paymentStatuses),
});
export type BookingFigures = z.infer<typeof bookingFiguresSchema>;

export const bookingSchema = z.object({
  id: z.uuid(),
  companyId: z.uuid(),
  reference: z.string(),
  /** Rises when terms or status change, not with invoices and payments. */
  version: z.int(),
  status: z.enum(bookingStatuses),
  /** The status it began with, which tells a cancelled block from a lost option. */
  createdAs: z.enum(["option", "confirmed", "blocked"]),
  requestedByAgent: z.boolean(),
  ...bookingTermsSchema.shape,
  commissionBase: z.enum(commissionBases),
  ...bookingFiguresSchema.shape,
  /** In the company's zone. */
  confirmedOn: z.iso.date().nullable(),
  cancelledOn: z.iso.date().nullable(),
  cancelReason: z.string(),
  createdBy: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const historyEntrySchema = z.object({
  id: z.uuid(),
  companyId: z.uuid(),
  bookingId: z.uuid(),
  type: z.enum([
    "status",
    "edited",
    "invoice_issued",
    "invoice_voided",
    "invoice_emailed",
    "reminder_emailed",
    "credit_note_issued",
    "details_filled",
    "payment_recorded",
    "refund_recorded",
    "payment_reversed",
  ]),
  at: z.iso.datetime(),
  /** The person's email address, or `system`. */
  by: z.string(),
  from: z.enum(bookingStatuses).nullable(),
  to: z.enum(bookingStatuses).nullable(),
  invoiceId: z.uuid().nullable(),
  amount: z.number().nullable(),
  /** A reason, a recipient, or the details that were filled in. */
  note: z.string(),
  /** Yachts and agents are given by name, as they were called then. */
  changes: z.array(
    z.object({
      field: z.string(),
      from: z.union([z.string(), z.number()]).nullable(),
      to: z.union([z.string(), z.number()]).nullable(),
    }),
  ),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
