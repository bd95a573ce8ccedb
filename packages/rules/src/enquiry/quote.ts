import {
  addDays,
  weekStartOf,
  type DateRange,
  type PlainDate,
} from "../dates.ts";
import { extraAmount, listPrice } from "../pricing.ts";
import type { BookingTerms, Extra } from "../records/booking.ts";
import type { Yacht } from "../records/yacht.ts";

/** The terms that follow from one another while a booking is being entered. */
export interface Quote extends Pick<
  BookingTerms,
  | "yachtId"
  | "startDate"
  | "endDate"
  | "guests"
  | "embarkPort"
  | "disembarkPort"
  | "basePrice"
  | "extras"
> {
  /** Someone typed or agreed the price, so the list price no longer replaces it. */
  priceFixed: boolean;
  /** Someone gave the number of guests, so it is no longer a guess. */
  guestsFixed: boolean;
}

export function weeksFrom(startDate: PlainDate, weeks = 1): DateRange {
  return { startDate, endDate: addDays(startDate, 7 * weeks) };
}

/** The first changeover day from `date` on. */
export function nextChangeover(
  date: PlainDate,
  changeoverDay: number,
): PlainDate {
  return weekStartOf(addDays(date, 6), changeoverDay);
}

/** Two to a cabin. The other berths are in the saloon. */
export function usualGuests(yacht: Pick<Yacht, "berths" | "cabins">): number {
  return Math.min(yacht.berths, 2 * Math.max(1, yacht.cabins));
}

/** Extras that have a unit are priced again. A plain amount stays as it is. */
export function repricedExtras(
  party: DateRange & { guests: number; extras: readonly Extra[] },
): Extra[] {
  return party.extras.map((extra) =>
    extra.unit && extra.unitPrice !== undefined
      ? { ...extra, amount: extraAmount(extra.unitPrice, extra.unit, party) }
      : extra,
  );
}

/** The quote for another yacht or other dates. What a person entered stays; defaults follow. */
export function requoted(
  quote: Quote,
  dates: DateRange,
  { from, to }: { from?: Yacht; to?: Yacht },
): Quote {
  const port = (given: string): string =>
    to && (given === "" || given === from?.base) ? to.base : given;
  const guessAgain =
    to && !quote.guestsFixed && (!from || quote.guests > to.berths);
  const party = {
    startDate: dates.startDate,
    endDate: dates.endDate,
    guests: guessAgain ? usualGuests(to) : quote.guests,
  };
  return {
    ...party,
    yachtId: to?.id ?? quote.yachtId,
    embarkPort: port(quote.embarkPort),
    disembarkPort: port(quote.disembarkPort),
    basePrice: to && !quote.priceFixed ? listPrice(to, dates) : quote.basePrice,
    extras: repricedExtras({ ...party, extras: quote.extras }),
    priceFixed: quote.priceFixed,
    guestsFixed: quote.guestsFixed,
  };
}
