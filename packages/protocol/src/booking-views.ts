import {
  bookingSchema,
  historyEntrySchema,
  invoiceOn,
  invoiceSchema,
  paymentSchema,
  paymentStatusOn,
  payoutSchema,
  type Ledger,
  type PlainDate,
  type Viewer,
} from "@yacht-charter/rules";
import * as z from "zod";

export const invoiceViewSchema = invoiceSchema.extend({ overdue: z.boolean() });
export type InvoiceView = z.infer<typeof invoiceViewSchema>;

export const bookingDetailSchema = bookingSchema.extend({
  yachtName: z.string(),
  agentName: z.string().nullable(),
  invoices: z.array(invoiceViewSchema),
  payments: z.array(paymentSchema),
  payouts: z.array(payoutSchema),
  history: z.array(historyEntrySchema),
});
export type BookingDetail = z.infer<typeof bookingDetailSchema>;

export function bookingDetail(ledger: Ledger, today: PlainDate): BookingDetail {
  const { booking, yacht, agentName, invoices, payments, payouts, history } =
    ledger;
  return {
    ...booking,
    paymentStatus: paymentStatusOn(today, booking),
    yachtName: yacht.name,
    agentName,
    invoices: invoices.map((invoice) => invoiceOn(today, invoice)),
    payments,
    payouts,
    history,
  };
}

/** A row of a list, and all that an agent gets of their own booking. */
export const bookingSummarySchema = bookingDetailSchema.pick({
  id: true,
  reference: true,
  yachtId: true,
  yachtName: true,
  startDate: true,
  endDate: true,
  status: true,
  optionExpiresAt: true,
  confirmedOn: true,
  clientName: true,
  clientEmail: true,
  clientPhone: true,
  guests: true,
  total: true,
  paymentStatus: true,
  agentLinkId: true,
  agentName: true,
  requestedByAgent: true,
  commissionPct: true,
  commission: true,
});
export type BookingSummary = z.infer<typeof bookingSummarySchema>;

/** What a viewer may see of a booking that they have access to. */
export function bookingSeenBy(
  viewer: Viewer,
  ledger: Ledger,
): BookingDetail | BookingSummary {
  const detail = bookingDetail(ledger, viewer.today);
  return viewer.agentLinkId === null
    ? detail
    : bookingSummarySchema.parse(detail);
}

export function isBookingDetail(
  booking: BookingDetail | BookingSummary,
): booking is BookingDetail {
  return "invoices" in booking;
}
