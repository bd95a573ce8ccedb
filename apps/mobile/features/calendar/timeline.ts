import {
  addDays,
  addMonths,
  daysBetween,
  monthOf,
  nightsOf,
  yearOf,
  yearRange,
  type DateRange,
  type PlainDate,
  type PlainMonth,
} from "@yacht-charter/rules";

export const ROW_HEIGHT = 52;
export const DATES_HEIGHT = 48;
/** Rows have a fixed height, so their text grows only this far with the system's. */
export const MAX_TEXT_SCALE = 1.25;

const YEARS_BACK = 10;
const YEARS_AHEAD = 5;

/** The dates that the calendar scrolls through, and its horizontal scale. */
export interface Timeline extends DateRange {
  dayWidth: number;
  nameWidth: number;
}

export function timelineDates(today: PlainDate): DateRange {
  const year = yearOf(today);
  return {
    startDate: yearRange(year - YEARS_BACK).startDate,
    endDate: yearRange(year + YEARS_AHEAD).endDate,
  };
}

export function timelineFor(today: PlainDate, wide: boolean): Timeline {
  return {
    ...timelineDates(today),
    dayWidth: wide ? 32 : 26,
    nameWidth: wide ? 184 : 104,
  };
}

/** Where a day's column begins. */
export function xOf(timeline: Timeline, date: PlainDate): number {
  return daysBetween(timeline.startDate, date) * timeline.dayWidth;
}

/** The day at a position, or the nearest that the timeline has. */
export function dateAt(timeline: Timeline, x: number): PlainDate {
  const day = Math.floor(x / timeline.dayWidth);
  return addDays(
    timeline.startDate,
    Math.max(0, Math.min(day, nightsOf(timeline) - 1)),
  );
}

/** A stretch of a row, in pixels. */
export interface Span {
  left: number;
  width: number;
}

/** Nights run from midday to midday, so two stays share their changeover day. */
export function spanOf(timeline: Timeline, nights: DateRange): Span {
  return {
    left: xOf(timeline, nights.startDate) + timeline.dayWidth / 2,
    width: nightsOf(nights) * timeline.dayWidth,
  };
}

/** The months that hold any of these nights. */
export function monthsOf({ startDate, endDate }: DateRange): PlainMonth[] {
  const months: PlainMonth[] = [];
  for (
    let month = monthOf(startDate);
    `${month}-01` < endDate;
    month = addMonths(month, 1)
  )
    months.push(month);
  return months;
}
