import type { Booking, Instant } from "@yacht-charter/rules";
import ical from "ical-generator";
import { hash } from "node:crypto";

const REFRESH_SECONDS = 3600;

/** All-day events that say only "Booked" or "Option". As in a booking, the end date is not included. */
export function yachtCalendar(
  yachtName: string,
  stays: readonly Pick<Booking, "id" | "startDate" | "endDate" | "status">[],
  now: Instant,
): string {
  return ical({
    name: yachtName,
    prodId: { company: "Yacht Charter", product: "Availability" },
    ttl: REFRESH_SECONDS,
    events: stays.map(({ id, startDate, endDate, status }) => ({
      // It stays the same when the booking moves, and does not give away its id.
      id: hash("sha256", id).slice(0, 32),
      stamp: new Date(now),
      allDay: true,
      start: new Date(startDate),
      end: new Date(endDate),
      summary: status === "option" ? "Option" : "Booked",
    })),
  }).toString();
}
