import type { Offer } from "../availability.ts";
import {
  addDays,
  earlier,
  nightsOf,
  overlaps,
  weekdayOf,
  type DateRange,
} from "../dates.ts";
import { subtract } from "../money.ts";
import { listPrice } from "../pricing.ts";
import type { Yacht } from "../records/yacht.ts";

/** The other free yachts, most alike first: same base, then same type, then nearest in price. */
export function similarYachts(
  wanted: Yacht,
  dates: DateRange,
  fleet: readonly Yacht[],
  offers: readonly Offer[],
): Yacht[] {
  const free = new Set(offers.map((offer) => offer.yachtId));
  const wantedPrice = listPrice(wanted, dates);
  return fleet
    .filter((yacht) => yacht.id !== wanted.id && free.has(yacht.id))
    .map((yacht) => ({
      yacht,
      otherBase: Number(yacht.base.toLowerCase() !== wanted.base.toLowerCase()),
      otherType: Number(yacht.type !== wanted.type),
      priceGap: Math.abs(subtract(listPrice(yacht, dates), wantedPrice)),
    }))
    .sort(
      (a, b) =>
        a.otherBase - b.otherBase ||
        a.otherType - b.otherType ||
        a.priceGap - b.priceGap,
    )
    .map(({ yacht }) => yacht);
}

/**
 * The nearest free stay of the same length after the wanted one, and the nearest
 * before it, closest first. Both lie `within` the dates that `stays` covers.
 * Whole weeks from a changeover day move by weeks, so as not to break the next one.
 */
export function nearestFreeDates(
  yacht: Pick<Yacht, "changeoverDay">,
  wanted: DateRange,
  stays: readonly DateRange[],
  within: DateRange,
): DateRange[] {
  const wholeWeeks =
    weekdayOf(wanted.startDate) === yacht.changeoverDay &&
    nightsOf(wanted) % 7 === 0;
  const stepDays = wholeWeeks ? 7 : 1;
  const moved = (days: number): DateRange => ({
    startDate: addDays(wanted.startDate, days),
    endDate: addDays(wanted.endDate, days),
  });
  const search = (step: number): number[] => {
    for (let days = step; ; days += step) {
      const dates = moved(days);
      const tooEarly = dates.startDate < within.startDate;
      const tooLate = dates.endDate > within.endDate;
      if (step > 0 ? tooLate : tooEarly) return [];
      if (tooEarly || tooLate) continue;
      if (!stays.some((stay) => overlaps(stay, dates))) return [days];
    }
  };
  return [...search(stepDays), ...search(-stepDays)]
    .sort((a, b) => Math.abs(a) - Math.abs(b))
    .map(moved);
}

/** The wanted stay, ended where the next one begins. Nothing if its first night is taken, or none is. */
export function shortenedToFit(
  wanted: DateRange,
  stays: readonly DateRange[],
): DateRange | undefined {
  const endDate = stays
    .filter((stay) => overlaps(stay, wanted))
    .map((stay) => stay.startDate)
    .reduce(earlier, wanted.endDate);
  const shorter = { startDate: wanted.startDate, endDate };
  return endDate < wanted.endDate && nightsOf(shorter) > 0
    ? shorter
    : undefined;
}
