import {
  anonymousStay,
  bookingSchema,
  clashRefusal,
  findClash,
  hasPassed,
  maySee,
  paymentStatusOn,
  stayStatuses,
  type Booking,
  type Ledger,
  type StayStatus,
  type Viewer,
} from "@yacht-charter/rules";
import * as z from "zod";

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

/** The fields that a store must read of each booking that is not cancelled. Of `notes`, only a block's. */
export const calendarFields = [
  "id",
  "yachtId",
  "startDate",
  "endDate",
  "status",
  "clientName",
  "optionExpiresAt",
  "nextDueDate",
  "agentLinkId",
] as const;
export const yachtStayFields = [
  ...calendarFields,
  "reference",
  "guests",
  "disembarkPort",
  "total",
  "paymentStatus",
] as const;

export type CalendarSource = Pick<Booking, (typeof calendarFields)[number]> & {
  notes: string | null;
};
export type YachtStaySource = CalendarSource &
  Pick<Booking, (typeof yachtStayFields)[number]>;

export function calendarRow(
  viewer: Viewer,
  booking: CalendarSource,
): CalendarRow {
  const { id, yachtId, startDate, endDate, clientName } = booking;
  const row: CalendarRow = {
    id,
    yachtId,
    startDate,
    endDate,
    status: booking.status as StayStatus,
    clientName,
  };
  if (!maySee(viewer, booking)) return anonymousStay(row);
  if (booking.status === "blocked" && booking.notes) row.reason = booking.notes;
  if (booking.optionExpiresAt) row.optionExpiresAt = booking.optionExpiresAt;
  if (hasPassed(booking.nextDueDate, viewer.today)) row.overdue = true;
  return row;
}

export function yachtStay(viewer: Viewer, booking: YachtStaySource): YachtStay {
  const row = calendarRow(viewer, booking);
  if (!maySee(viewer, booking)) return row;
  const { reference, guests, disembarkPort, total } = booking;
  return {
    ...row,
    reference,
    guests,
    disembarkPort,
    total,
    paymentStatus: paymentStatusOn(viewer.today, booking),
  };
}

/** Refuses a booking whose nights are taken, and names the other as far as this viewer may know it. */
export function checkFree(
  viewer: Viewer,
  { booking, yacht }: Ledger,
  others: readonly YachtStaySource[],
): void {
  const clash = findClash(others, booking);
  if (clash) throw clashRefusal(yacht, yachtStay(viewer, clash));
}
