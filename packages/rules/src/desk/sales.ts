import { weeksRange, type Stay, type StayStatus } from "../availability.ts";
import {
  addDays,
  earlier,
  later,
  nightsOf,
  overlaps,
  yearOf,
  type DateRange,
  type PlainDate,
} from "../dates.ts";
import { sum, type Money } from "../money.ts";
import type { Yacht } from "../records/yacht.ts";
import { sharedNights } from "./free-nights.ts";

const WEEKS_SEARCHED = 104;

function nightsHeld(
  stays: readonly Stay[],
  status: StayStatus,
  within: DateRange,
): number {
  return stays
    .filter((stay) => stay.status === status && overlaps(stay, within))
    .reduce((nights, stay) => nights + nightsOf(sharedNights(stay, within)), 0);
}

/** Confirmed nights as a whole percentage of the nights that active yachts are not blocked. */
export function occupancyPct(
  yachts: readonly Yacht[],
  staysOf: (yacht: Yacht) => readonly Stay[],
  within: DateRange,
): number {
  const active = yachts.filter((yacht) => yacht.active);
  const stays = active.flatMap(staysOf);
  const offered =
    active.length * nightsOf(within) - nightsHeld(stays, "blocked", within);
  return (
    offered &&
    Math.round((100 * nightsHeld(stays, "confirmed", within)) / offered)
  );
}

export function yearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year + 1}-01-01` };
}

/** Where the next free week is looked for: two years of charter weeks that have not begun. */
function comingWeeks(yacht: Yacht, today: PlainDate): DateRange {
  return weeksRange(yacht, addDays(today, 6), WEEKS_SEARCHED);
}

/** The dates whose stays `yachtSales` needs. */
export function salesWindow(
  yacht: Yacht,
  year: number,
  today: PlainDate,
): DateRange {
  const [whole, coming] = [yearRange(year), comingWeeks(yacht, today)];
  return {
    startDate: earlier(whole.startDate, coming.startDate),
    endDate: later(whole.endDate, coming.endDate),
  };
}

export interface YachtSales {
  /** The year's confirmed nights, in weeks, to one decimal. */
  weeksSold: number;
  /** The year's whole weeks, less what is blocked. */
  weeksOffered: number;
  /** The totals of confirmed charters that start in the year. */
  bookedValue: Money;
  nextFreeWeek: PlainDate | null;
}

export function yachtSales(
  yacht: Yacht,
  stays: readonly (Stay & { total?: Money })[],
  year: number,
  today: PlainDate,
): YachtSales {
  const whole = yearRange(year);
  const offered = nightsOf(whole) - nightsHeld(stays, "blocked", whole);
  const { startDate } = comingWeeks(yacht, today);
  const freeWeek = Array.from({ length: WEEKS_SEARCHED }, (_, week) =>
    addDays(startDate, 7 * week),
  ).find((from) => {
    const week = weeksRange(yacht, from, 1);
    return !stays.some((stay) => overlaps(stay, week));
  });
  return {
    weeksSold:
      Math.round((nightsHeld(stays, "confirmed", whole) * 10) / 7) / 10,
    weeksOffered: Math.round(offered / 7),
    bookedValue: sum(
      stays
        .filter(
          (stay) =>
            stay.status === "confirmed" && yearOf(stay.startDate) === year,
        )
        .map((stay) => stay.total ?? 0),
    ),
    nextFreeWeek: freeWeek ?? null,
  };
}
