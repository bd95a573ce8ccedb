import { formatInTimeZone, fromZonedTime } from "date-fns-tz";

/** `YYYY-MM-DD`. It sorts as text and never passes through a time zone. */
export type PlainDate = string;
/** `YYYY-MM`. */
export type PlainMonth = string;
/** ISO 8601 in UTC, as `Date.toISOString` writes it. It sorts as text. */
export type Instant = string;

/** The nights from `startDate` up to, not including, `endDate`. */
export interface DateRange {
  startDate: PlainDate;
  endDate: PlainDate;
}

const DAY_MS = 86_400_000;

// A bare date parses as UTC, where every day has 24 hours.
export function addDays(date: PlainDate, days: number): PlainDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: PlainDate, to: PlainDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function nightsOf(range: DateRange): number {
  return daysBetween(range.startDate, range.endDate);
}

/** 0 is Sunday. */
export function weekdayOf(date: PlainDate): number {
  return new Date(date).getUTCDay();
}

export function weekStartOf(date: PlainDate, firstWeekday: number): PlainDate {
  return addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
}

export const yearOf = (date: PlainDate): number => Number(date.slice(0, 4));
export const monthOf = (date: PlainDate): PlainMonth => date.slice(0, 7);

export function addMonths(month: PlainMonth, months: number): PlainMonth {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

export function monthRange(month: PlainMonth): DateRange {
  return { startDate: `${month}-01`, endDate: `${addMonths(month, 1)}-01` };
}

export const earlier = (a: PlainDate, b: PlainDate): PlainDate =>
  a < b ? a : b;
export const later = (a: PlainDate, b: PlainDate): PlainDate => (a > b ? a : b);

export function overlaps(a: DateRange, b: DateRange): boolean {
  return a.startDate < b.endDate && b.startDate < a.endDate;
}

export function holdsNight(range: DateRange, night: PlainDate): boolean {
  return range.startDate <= night && night < range.endDate;
}

export function addHours(instant: Instant, hours: number): Instant {
  return new Date(Date.parse(instant) + hours * 3_600_000).toISOString();
}

export function dateIn(timeZone: string, instant: Instant): PlainDate {
  return formatInTimeZone(new Date(instant), timeZone, "yyyy-MM-dd");
}

/** The instant at which a zone's clocks show this date and `HH:mm`. */
export function instantIn(
  timeZone: string,
  date: PlainDate,
  time: string,
): Instant {
  return fromZonedTime(`${date}T${time}`, timeZone).toISOString();
}
