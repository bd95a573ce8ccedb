import * as z from "zod";
import type { PlainDate } from "../dates.ts";
import { compareNames } from "../format.ts";
import { bookingSchema } from "../records/booking.ts";

const shownFields = bookingSchema.pick({
  id: true,
  reference: true,
  yachtId: true,
  startDate: true,
  endDate: true,
  status: true,
  clientName: true,
  clientPhone: true,
  guests: true,
  skipper: true,
  extras: true,
  securityDeposit: true,
  balanceDue: true,
});

/** A charter that leaves or comes back on some day. Its `id` is the booking's. */
export const handoverSchema = shownFields.extend({
  kind: z.enum(["departure", "return"]),
  port: z.string(),
  time: z.string(),
  yachtName: z.string(),
});
export type Handover = z.infer<typeof handoverSchema>;

/** The fields that a store must read of each booking. */
export const handoverSourceSchema = shownFields.extend(
  bookingSchema.pick({
    embarkPort: true,
    disembarkPort: true,
    checkInTime: true,
    checkOutTime: true,
  }).shape,
);
export type HandoverSource = z.infer<typeof handoverSourceSchema> & {
  yachtName: string;
  yachtBase: string;
};

/** A day's departures and returns, by port and then by time. Blocks and cancelled bookings are neither. */
export function handoversOn(
  date: PlainDate,
  bookings: readonly HandoverSource[],
): Handover[] {
  return bookings
    .filter(
      ({ status, startDate, endDate }) =>
        (status === "confirmed" || status === "option") &&
        (startDate === date || endDate === date),
    )
    .map((booking): Handover => {
      const leaves = booking.startDate === date;
      const port = leaves ? booking.embarkPort : booking.disembarkPort;
      return {
        ...shownFields.parse(booking),
        kind: leaves ? "departure" : "return",
        port: port || booking.yachtBase,
        time: leaves ? booking.checkInTime : booking.checkOutTime,
        yachtName: booking.yachtName,
      };
    })
    .sort(
      (a, b) =>
        compareNames(a.port, b.port) ||
        compareNames(a.time, b.time) ||
        compareNames(a.yachtName, b.yachtName) ||
        compareNames(b.kind, a.kind),
    );
}
