import {
  addDays,
  holdsNight,
  overlaps,
  weekStartOf,
  type DateRange,
  type PlainDate,
} from "./dates.ts";
import { suits } from "./desk/fleet-filter.ts";
import { formatRange } from "./format.ts";
import type { Money } from "./money.ts";
import { listPrice } from "./pricing.ts";
import type { Yacht, YachtType } from "./records/yacht.ts";
import { Refusal } from "./refusal.ts";

/** `booked` is all that an agent learns of someone else's confirmed booking or block. */
export const stayStatuses = [
  "confirmed",
  "booked",
  "option",
  "blocked",
] as const;
export type StayStatus = (typeof stayStatuses)[number];

/** Nights that a yacht is held for. Agents get others' stays without the optional fields. */
export interface Stay extends DateRange {
  yachtId: string;
  status: StayStatus;
  id?: string;
  reference?: string;
  clientName?: string;
  /** Of a block. */
  reason?: string;
}

export function anonymousStay({
  yachtId,
  startDate,
  endDate,
  status,
}: Stay): Stay {
  return {
    yachtId,
    startDate,
    endDate,
    status: status === "option" ? "option" : "booked",
  };
}

/** The first stay in the way. Give `id` to let a booking overlap its own old dates. */
export function findClash<S extends Omit<Stay, "status">>(
  stays: readonly S[],
  wanted: DateRange & { yachtId: string; id?: string },
): S | undefined {
  return stays.find(
    (stay) =>
      stay.yachtId === wanted.yachtId &&
      overlaps(stay, wanted) &&
      (wanted.id === undefined || stay.id !== wanted.id),
  );
}

/** `Clashes with Novak (B-0142), confirmed, 5 – 12 Jun 2027.` */
export function describeClash(stay: Stay): string {
  const dates = formatRange(stay);
  if (stay.id === undefined)
    return `Clashes with ${stay.status === "option" ? "an option" : "a booking"}, ${dates}.`;
  const name = stay.clientName || stay.reason || "a block";
  return `Clashes with ${name}${stay.reference ? ` (${stay.reference})` : ""}, ${stay.status}, ${dates}.`;
}

export function clashRefusal(yacht: Pick<Yacht, "name">, stay: Stay): Refusal {
  return new Refusal(
    "booking_clash",
    `${yacht.name} is taken on these dates. ${describeClash(stay)}`,
    {
      booking: stay,
    },
  );
}

export interface Enquiry extends DateRange {
  guests?: number;
  type?: YachtType;
  base?: string;
}

export interface Offer {
  yachtId: string;
  price: Money;
}

/** The yachts that suit an enquiry and are free for it, cheapest first. */
export function freeYachts(
  yachts: readonly Yacht[],
  stays: readonly (DateRange & { yachtId: string })[],
  enquiry: Enquiry,
): Offer[] {
  const taken = new Set(
    stays.filter((stay) => overlaps(stay, enquiry)).map((stay) => stay.yachtId),
  );
  return yachts
    .filter(
      (yacht) =>
        yacht.active &&
        !taken.has(yacht.id) &&
        yacht.berths >= (enquiry.guests ?? 1) &&
        suits(yacht, enquiry),
    )
    .map((yacht) => ({ yachtId: yacht.id, price: listPrice(yacht, enquiry) }))
    .sort((a, b) => a.price - b.price);
}

export interface Week<S extends Stay = Stay> extends DateRange {
  status: StayStatus | "free" | "partial";
  price: Money;
  /** The season of its first night. */
  season: string | null;
  /** Who holds each of the seven nights. */
  nights: (StayStatus | "free")[];
  stays: S[];
}

/** The span of `count` charter weeks, from the one that holds `from`. */
export function weeksRange(
  yacht: Yacht,
  from: PlainDate,
  count: number,
): DateRange {
  const startDate = weekStartOf(from, yacht.changeoverDay);
  return { startDate, endDate: addDays(startDate, 7 * count) };
}

export function yachtWeeks<S extends Stay>(
  yacht: Yacht,
  stays: readonly S[],
  from: PlainDate,
  count: number,
): Week<S>[] {
  return Array.from({ length: count }, (_, index) => {
    const week = weeksRange(yacht, addDays(from, 7 * index), 1);
    const inWeek = stays.filter(
      (stay) => stay.yachtId === yacht.id && overlaps(stay, week),
    );
    const nights = Array.from({ length: 7 }, (_, day) => {
      const night = addDays(week.startDate, day);
      return inWeek.find((stay) => holdsNight(stay, night))?.status ?? "free";
    });
    // A full week of mixed stays takes the firmest of their statuses.
    const firmest = stayStatuses.find((status) => nights.includes(status));
    return {
      ...week,
      status:
        firmest && nights.includes("free") ? "partial" : (firmest ?? "free"),
      price: listPrice(yacht, week),
      season:
        yacht.seasons.find((season) => holdsNight(season, week.startDate))
          ?.name ?? null,
      nights,
      stays: inWeek,
    };
  });
}
