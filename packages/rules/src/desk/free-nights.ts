import {
  addDays,
  earlier,
  holdsNight,
  later,
  overlaps,
  type DateRange,
  type PlainDate,
} from "../dates.ts";

export const byStartDate = (a: DateRange, b: DateRange): number =>
  a.startDate < b.startDate ? -1 : Number(a.startDate > b.startDate);

/** The nights that two overlapping ranges share. */
export function sharedNights(a: DateRange, b: DateRange): DateRange {
  return {
    startDate: later(a.startDate, b.startDate),
    endDate: earlier(a.endDate, b.endDate),
  };
}

/** The runs of nights within a range that nothing holds, in date order. */
export function freeStretches(
  taken: readonly DateRange[],
  within: DateRange,
): DateRange[] {
  const stretches: DateRange[] = [];
  let startDate = within.startDate;
  for (const range of taken
    .filter((range) => overlaps(range, within))
    .sort(byStartDate)) {
    if (range.startDate > startDate)
      stretches.push({ startDate, endDate: range.startDate });
    startDate = later(startDate, range.endDate);
  }
  if (startDate < within.endDate)
    stretches.push({ startDate, endDate: within.endDate });
  return stretches;
}

/**
 * The charter that pointing at a day of a yacht's calendar suggests: up to a week from that day.
 * Where only its morning is free, it is up to a week that ends on it.
 */
export function charterAround(
  taken: readonly DateRange[],
  day: PlainDate,
): DateRange | undefined {
  if (!taken.some((range) => holdsNight(range, day)))
    return freeStretches(taken, {
      startDate: day,
      endDate: addDays(day, 7),
    })[0];
  return freeStretches(taken, {
    startDate: addDays(day, -7),
    endDate: day,
  }).find(({ endDate }) => endDate === day);
}
