import {
  bookingSchema,
  historyEntrySchema,
  invoiceOn,
  invoiceSchema,
  paymentSchema,
  paymentStatusOn,
  payoutSchema,
  stayStatuses,
  type Ledger,
  type PlainDate,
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

/** What one role may see of a booking that it has access to. */
export function bookingSeenBy(
  { agentLinkId }: { agentLinkId: string | null },
  ledger: Ledger,
  today: PlainDate,
): BookingDetail | BookingSummary {
  const detail = bookingDetail(ledger, today);
  return agentLinkId === null ? detail : bookingSummarySchema.parse(detail);
}

export function isBookingDetail(
  booking: BookingDetail | BookingSummary,
): booking is BookingDetail {
  return "invoices" in booking;
}

/** A bar of the calendar. Of others' bookings an agent gets only the four required fields. */
export const calendarRowSchema = z.object({
  yachtId: z.uuid(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  status: z.enum(stayStatuses),
  id: z.uuid().optional(),
  clientName: z.string().optional(),
  /** Of a block. */
  reason: z.string().optional(),
  optionExpiresAt: z.iso.datetime().optional(),
  /** Present where money is overdue. */
  overdue: z.literal(true).optional(),
});
export type CalendarRow = z.infer<typeof calendarRowSchema>;

/** A calendar row with what the weekly view and the booking form show beside it. */
export const yachtStaySchema = calendarRowSchema.extend(
  bookingSchema
    .pick({
      reference: true,
      guests: true,
      disembarkPort: true,
      total: true,
      paymentStatus: true,
    })
    .partial().shape,
);
export type YachtStay = z.infer<typeof yachtStaySchema>;
