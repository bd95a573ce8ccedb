import * as z from "zod";
import type { PlainDate } from "../dates.ts";
import { bookingSchema, type Booking } from "../records/booking.ts";
import type { Yacht } from "../records/yacht.ts";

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

export type HandoverSource = z.infer<typeof shownFields> &
  Pick<
    Booking,
    "embarkPort" | "disembarkPort" | "checkInTime" | "checkOutTime"
  >;

/** A day's departures and returns, by port and then by time. Blocks and cancelled bookings are neither. */
export function handoversOn(
  date: PlainDate,
  charters: readonly {
    booking: HandoverSource;
    yacht: Pick<Yacht, "name" | "base">;
  }[],
): Handover[] {
  return charters
    .filter(
      ({ booking: { status, startDate, endDate } }) =>
        (status === "confirmed" || status === "option") &&
        (startDate === date || endDate === date),
    )
    .map(({ booking, yacht }): Handover => {
      const leaves = booking.startDate === date;
      return {
        ...shownFields.parse(booking),
        kind: leaves ? "departure" : "return",
        port:
          (leaves ? booking.embarkPort : booking.disembarkPort) || yacht.base,
        time: leaves ? booking.checkInTime : booking.checkOutTime,
        yachtName: yacht.name,
      };
    })
    .sort(
      (a, b) =>
        a.port.localeCompare(b.port) ||
        a.time.localeCompare(b.time) ||
        a.yachtName.localeCompare(b.yachtName),
    );
}
