import type { QueryKey } from "@tanstack/react-query";
import type { LiveEvent, RouteName } from "@yacht-charter/protocol";
import type { PlainDate } from "@yacht-charter/rules";
import { createStore } from "../store";

interface BookingChange {
  /** An agent does not learn it of others' bookings, nor their dates. */
  bookingId?: string;
  /** Where the booking was, and where it is now. */
  stays: { yachtId: string; startDate?: PlainDate; endDate?: PlainDate }[];
}

/** Nearly every change is to one booking. The rest are too rare to be worth telling apart. */
export type Change = BookingChange | "anything";

/** The latest write of this device, which must show even while the live channel is down. */
export const ownChanges = createStore<{
  companyId: string | undefined;
  change: Change;
} | null>(null);

export function changeOf(event: LiveEvent): Change | undefined {
  switch (event.type) {
    case "heartbeat":
    case "invoice.changed": // Its booking's event comes with it.
      return undefined;
    case "booking.changed":
      return event;
    case "availability.changed":
      return { stays: [event] };
    default:
      return "anything";
  }
}

interface Read {
  params?: { id: string };
  query?: { from?: PlainDate; to?: PlainDate; date?: PlainDate };
}

type Reach = (read: Read, change: BookingChange) => boolean;

const never: Reach = () => false;

/** Both ends count, since a stay shows on its last day too. An end that is not known is open. */
const byDates: Reach = ({ query: { from, to } = {} }, { stays }) =>
  stays.some(
    ({ startDate, endDate }) =>
      !(from && endDate && endDate < from) &&
      !(to && startDate && startDate > to),
  );

const byDay: Reach = ({ query: { date } = {} }, { stays }) =>
  !date ||
  stays.some(({ startDate, endDate }) => [startDate, endDate].includes(date));

const byYacht: Reach = ({ params }, { stays }) =>
  stays.some(({ yachtId }) => yachtId === params?.id);

/** The reads that a booking's change can leave alone. One that is not listed is always fetched again. */
const REACH: Partial<Record<RouteName, Reach>> = {
  getBooking: ({ params }, { bookingId }) => params?.id === bookingId,
  listBookings: byDates,
  listHandovers: byDay,
  getAvailability: byDates,
  listYachtStays: byYacht,
  listYachtWeeks: byYacht,
  getYachtSales: byYacht,
  listYachts: never,
  getYacht: never,
  listMembers: never,
  listFeeds: never,
};

/** Whether a change can alter the answer to a query of its company. */
export function touches(change: Change, [, , name, read]: QueryKey): boolean {
  if (change === "anything") return true;
  return REACH[name as RouteName]?.(read as Read, change) ?? true;
}
