import {
  addDays,
  addMonths,
  earlier,
  monthOf,
  monthRange,
  yearOf,
  type PlainDate,
  type PlainMonth,
} from "../dates.ts";
import { formatDate, formatRange } from "../format.ts";

/** The days from `from` to `to`, both included. An absent end is open. */
export interface ReportPeriod {
  from?: PlainDate;
  to?: PlainDate;
}
export type ClosedPeriod = Required<ReportPeriod>;

const CHART_MONTHS = 12;

export function inPeriod({ from, to }: ReportPeriod, date: PlainDate): boolean {
  return (!from || from <= date) && (!to || date <= to);
}

export function periodOfMonth(month: PlainMonth): ClosedPeriod {
  const { startDate, endDate } = monthRange(month);
  return { from: startDate, to: addDays(endDate, -1) };
}

export function periodOfYear(year: number): ClosedPeriod {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

/** This month and the 11 before it, oldest first. */
export function chartMonths(today: PlainDate): PlainMonth[] {
  return Array.from({ length: CHART_MONTHS }, (_, index) =>
    addMonths(monthOf(today), index + 1 - CHART_MONTHS),
  );
}

export function chartPeriod(today: PlainDate): ClosedPeriod {
  const month = monthOf(today);
  return {
    from: periodOfMonth(addMonths(month, 1 - CHART_MONTHS)).from,
    to: periodOfMonth(month).to,
  };
}

/** A month's last day stays its last day, whatever February does. */
function aYearBefore(date: PlainDate): PlainDate {
  const month = addMonths(monthOf(date), -12);
  return date === periodOfMonth(monthOf(date)).to
    ? periodOfMonth(month).to
    : `${month}${date.slice(7)}`;
}

export interface ComparedPeriods {
  current: ClosedPeriod;
  previous: ClosedPeriod;
}

/**
 * The two periods behind "against a year before". Both stop at today's date, so that a year in
 * progress is not held against a whole one. All time has no year before it: the chart's months stand in.
 */
export function comparedPeriods(
  { from, to }: ReportPeriod,
  today: PlainDate,
): ComparedPeriods {
  const end = earlier(to ?? today, today);
  const start = from ?? chartPeriod(end).from;
  const current = { from: start, to: start > end ? (to ?? start) : end };
  return {
    current,
    previous: { from: aYearBefore(current.from), to: aYearBefore(current.to) },
  };
}

/** `All time`, `2027`, `June 2027` or `5 – 12 Jun 2027`. */
export function describePeriod({ from, to }: ReportPeriod): string {
  if (!from) return to ? `Until ${formatDate(to)}` : "All time";
  if (!to) return `From ${formatDate(from)}`;
  const is = (other: ClosedPeriod): boolean =>
    other.from === from && other.to === to;
  if (is(periodOfYear(yearOf(from)))) return formatDate(from, "yyyy");
  if (is(periodOfMonth(monthOf(from)))) return formatDate(from, "MMMM yyyy");
  return from === to
    ? formatDate(from)
    : formatRange({ startDate: from, endDate: to });
}
