import { bookingStatuses, extraUnits } from "@yacht-charter/rules";
import * as z from "zod";
import { bookingDetailSchema, bookingSummarySchema } from "../booking-views.ts";
import * as field from "../fields.ts";
import { limits } from "../limits.ts";
import { calendarRowSchema, yachtStaySchema } from "../stay-views.ts";
import { EVERY_ROLE, OPERATORS, type RouteSpec } from "../route.ts";

const extraInput = z.object({
  label: field.requiredLine,
  amount: field.signedAmount,
  taxRatePct: field.percent.nullish(),
  payAtBase: field.flag.optional(),
  unit: field.oneOf(extraUnits).optional(),
  unitPrice: field.signedAmount.optional(),
});

export const bookingTermsInput = z.object({
  yachtId: field.id,
  startDate: field.date,
  endDate: field.date,
  checkInTime: field.timeOfDay,
  checkOutTime: field.timeOfDay,
  optionExpiresAt: field.instant.nullable(),
  clientName: field.line,
  clientEmail: field.emailOrBlank,
  clientPhone: field.line,
  nationality: field.line,
  /** The yacht's berths bound it further. */
  guests: field.wholeNumber(0, 10_000),
  embarkPort: field.line,
  disembarkPort: field.line,
  skipper: field.flag,
  basePrice: field.amount,
  discountPct: field.percent,
  extras: field.listOf(extraInput, limits.extras),
  taxRatePct: field.percent,
  securityDeposit: field.amount,
  billToName: field.line,
  billToAddress: field.address,
  billToTaxId: field.line,
  agentLinkId: field.id.nullable(),
  commissionPct: field.percent,
  notes: field.note,
});

export const newBookingInput = bookingTermsInput.partial().extend({
  yachtId: field.id,
  startDate: field.date,
  endDate: field.date,
  status: field.oneOf(["option", "confirmed", "blocked"]).default("option"),
});

const bookingListQuery = z.object({
  from: field.date.optional(),
  to: field.date.optional(),
  q: field.line.optional(),
  status: field.oneOf(bookingStatuses).optional(),
  agentLinkId: field.id.optional(),
  /** Latest start first, or options by soonest expiry. */
  order: field.oneOf(["start", "expiry"]).default("start"),
  ...field.pageQuery,
});

/** An agent gets the summary. */
const bookingReply = z.union([bookingDetailSchema, bookingSummarySchema]);

export const bookingRoutes = {
  listBookings: {
    method: "GET",
    path: "/bookings",
    summary:
      "With from and to, the calendar rows that touch the window. Otherwise a paged search",
    access: EVERY_ROLE,
    query: bookingListQuery,
    reply: z.union([
      field.pageOf(bookingSummarySchema),
      field.pageOf(calendarRowSchema),
    ]),
  },
  listYachtStays: {
    method: "GET",
    path: "/yachts/:id/stays",
    summary: "One yacht's bookings and blocks that touch a window",
    access: EVERY_ROLE,
    query: z.object({ from: field.date, to: field.date }),
    reply: field.pageOf(yachtStaySchema),
  },
  getBooking: {
    method: "GET",
    path: "/bookings/:id",
    summary: "A booking with its invoices, payments and history",
    access: EVERY_ROLE,
    reply: bookingReply,
  },
  createBooking: {
    method: "POST",
    path: "/bookings",
    summary:
      "Book, hold or block a yacht, with its first invoice. An agent's request becomes an option",
    access: EVERY_ROLE,
    creates: true,
    body: newBookingInput,
    reply: bookingReply,
  },
  editBooking: {
    method: "PATCH",
    path: "/bookings/:id",
    summary:
      "Edit or move a booking, or extend an option. Never changes status",
    access: OPERATORS,
    body: bookingTermsInput.partial().extend({
      version: z.int("Give the version that the booking was read at."),
    }),
    reply: bookingDetailSchema,
  },
  confirmBooking: {
    method: "POST",
    path: "/bookings/:id/confirm",
    summary: "Confirm an option and issue its deposit invoice",
    access: OPERATORS,
    reply: bookingDetailSchema,
  },
  cancelBooking: {
    method: "POST",
    path: "/bookings/:id/cancel",
    summary:
      "Cancel a booking, release an option or lift a block. An agent can withdraw their own option",
    access: EVERY_ROLE,
    body: z.object({
      reason: field.address.optional(),
      keepUnpaidAsFee: field.flag.optional(),
    }),
    reply: bookingReply,
  },
} as const satisfies Record<string, RouteSpec>;
