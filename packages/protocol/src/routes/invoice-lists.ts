import { invoiceStatuses } from "@yacht-charter/rules";
import * as z from "zod";
import { bookingDetailSchema, invoiceViewSchema } from "../booking-views.ts";
import * as field from "../fields.ts";
import { OPERATORS, type RouteSpec } from "../route.ts";

export const DUE_SOON_DAYS = 14;
export const STARTING_SOON_DAYS = 45;

/** `overdue` takes in part-paid invoices too. `open` is every invoice with a balance. */
export const invoiceFilters = [
  ...invoiceStatuses,
  "open",
  "due_soon",
  "refund_due",
] as const;
export type InvoiceFilter = (typeof invoiceFilters)[number];

export const listedInvoiceSchema = invoiceViewSchema
  .omit({ snapshot: true })
  .extend({
    clientName: z.string(),
    bookingReference: z.string(),
    /** The latest reminder, while a balance is open. */
    remindedAt: z.iso.datetime().nullable(),
  });
export type ListedInvoice = z.infer<typeof listedInvoiceSchema>;

export const uninvoicedBookingSchema = bookingDetailSchema.pick({
  id: true,
  reference: true,
  clientName: true,
  yachtName: true,
  startDate: true,
  endDate: true,
  total: true,
  uninvoicedAmount: true,
});
export type UninvoicedBooking = z.infer<typeof uninvoicedBookingSchema>;

const tally = z.object({ count: z.int(), sum: z.number() });

export const receivablesSchema = z.object({
  /** These three sum open balances. */
  open: tally,
  overdue: tally,
  dueSoon: tally,
  /** Bookings, and what is left to invoice on them. */
  toInvoice: tally,
  refundDue: tally,
  /** Counts every listed invoice, and sums the issued ones less credit notes. */
  all: tally,
});
export type Receivables = z.infer<typeof receivablesSchema>;

/** Part of a number, a client's name or a booking's reference. */
const q = field.line.optional();

export const invoiceListRoutes = {
  listInvoices: {
    method: "GET",
    path: "/invoices",
    summary:
      "Invoices, newest first, or by due date where the status means that money is open",
    access: OPERATORS,
    query: z.object({
      status: field.oneOf(invoiceFilters).optional(),
      q,
      ...field.pageQuery,
    }),
    reply: field.pageOf(listedInvoiceSchema),
  },
  getReceivables: {
    method: "GET",
    path: "/receivables",
    summary: "Who owes what: the count and sum of each view of the invoices",
    access: OPERATORS,
    query: z.object({ q }),
    reply: receivablesSchema,
  },
  listUninvoicedBookings: {
    method: "GET",
    path: "/receivables/uninvoiced",
    summary: `Confirmed bookings that are not fully invoiced and start within ${STARTING_SOON_DAYS} days or have started, earliest first`,
    access: OPERATORS,
    query: z.object({ q, ...field.pageQuery }),
    reply: field.pageOf(uninvoicedBookingSchema),
  },
} as const satisfies Record<string, RouteSpec>;
