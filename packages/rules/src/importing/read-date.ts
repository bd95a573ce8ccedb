import {
  addDays,
  dateIn,
  instantIn,
  type Instant,
  type PlainDate,
} from "../dates.ts";
import { formatDate } from "../format.ts";
import { plainText, Unreadable, type Cell, type DateOrder } from "./cell.ts";

const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /;
const TIME =
  /(?:t|,? )(\d\d?):(\d\d)(?::\d\d(?:\.\d+)?)? ?(am|pm)? ?(z|[+-]\d\d:\d\d)?$/;
const YEAR_FIRST = /^(\d{4})([-/.]?) ?(\d\d?)\2 ?(\d\d?)\.?$/;
const YEAR_LAST = /^(\d\d?)[-/. ] ?(\d\d?)[-/. ] ?(\d{4}|\d\d)\.?$/;
const NAMED_MONTH = [
  /^(?<day>\d\d?)(?:st|nd|rd|th)?[-/. ]*(?<month>[a-z]{3,9})[-/., ]*(?<year>\d{4}|\d\d)\.?$/,
  /^(?<month>[a-z]{3,9})[-/. ]*(?<day>\d\d?)(?:st|nd|rd|th)?[-/., ]+(?<year>\d{4}|\d\d)$/,
];
// A spreadsheet's day count, from 1982 to 2091.
const SERIAL = /^[3-6]\d{4}(?:[.,]0+)?$/;
const SERIAL_ZERO = "1899-12-30";

const NOT_A_DATE = new Unreadable(
  "is not a date. Write it as 2027-07-31 or 31.07.2027.",
);
const NO_SUCH_DAY = new Unreadable("is not a day in the calendar.");

const twoDigits = (part: string | number): string =>
  String(part).padStart(2, "0");

function calendarDay(
  year = "",
  month: string | number = "",
  day = "",
): PlainDate | Unreadable {
  const date = `${year.padStart(4, "20")}-${twoDigits(month)}-${twoDigits(day)}`;
  return new Date(date).getUTCDate() === Number(day) ? date : NO_SUCH_DAY;
}

function dayPart(cell: Cell): string {
  return plainText(cell).toLowerCase().replace(WEEKDAY, "").replace(TIME, "");
}

/** The order that a cell proves, as 25/07/2027 does and 03/07/2027 does not. */
export function dateOrderShownBy(cell: Cell): DateOrder | undefined {
  const [, first, second] = YEAR_LAST.exec(dayPart(cell)) ?? [];
  if (Number(first) > 12) return "day_first";
  return Number(second) > 12 ? "month_first" : undefined;
}

function readYearLast(
  [, first, second, year]: RegExpExecArray,
  order: DateOrder | undefined,
): PlainDate | Unreadable {
  const dayFirst = calendarDay(year, second, first);
  const monthFirst = calendarDay(year, first, second);
  if (order) return order === "day_first" ? dayFirst : monthFirst;
  if (dayFirst instanceof Unreadable) return monthFirst;
  if (monthFirst instanceof Unreadable || monthFirst === dayFirst)
    return dayFirst;
  const [one, other] = [formatDate(dayFirst), formatDate(monthFirst)];
  return new Unreadable(
    `can be ${one} or ${other}. Say whether the day or the month comes first.`,
    {
      option: "dateOrder",
      choices: [
        { value: "day_first", label: one },
        { value: "month_first", label: other },
      ],
    },
  );
}

function readDay(
  text: string,
  order: DateOrder | undefined,
): PlainDate | Unreadable {
  const iso = YEAR_FIRST.exec(text);
  if (iso && text.length >= 8) return calendarDay(iso[1], iso[3], iso[4]);
  const numeric = YEAR_LAST.exec(text);
  if (numeric) return readYearLast(numeric, order);
  if (SERIAL.test(text)) return addDays(SERIAL_ZERO, parseInt(text));
  for (const pattern of NAMED_MONTH) {
    const { year, month, day } = pattern.exec(text)?.groups ?? {};
    const index = MONTHS.findIndex((name) => month && name.startsWith(month));
    if (index >= 0) return calendarDay(year, index + 1, day);
  }
  return NOT_A_DATE;
}

export interface DateStyle {
  dateOrder: DateOrder | undefined;
  timeZone: string;
}

interface Moment {
  date: PlainDate;
  time?: string;
  /** Only where the cell names its own zone. */
  instant?: Instant;
}

function readMoment(cell: Cell, style: DateStyle): Moment | Unreadable {
  const date = readDay(dayPart(cell), style.dateOrder);
  if (date instanceof Unreadable) return date;
  const [, hours, minutes, half, zone] =
    TIME.exec(plainText(cell).toLowerCase()) ?? [];
  if (!hours) return { date };
  const hour = half
    ? (Number(hours) % 12) + (half === "pm" ? 12 : 0)
    : Number(hours);
  const time = `${twoDigits(hour)}:${minutes}`;
  const instant = new Date(`${date}T${time}${(zone ?? "z").toUpperCase()}`);
  if (Number.isNaN(instant.getTime()))
    return new Unreadable("has no real time of day.");
  return { date, time, instant: zone && instant.toISOString() };
}

export function readDate(cell: Cell, style: DateStyle): PlainDate | Unreadable {
  const moment = readMoment(cell, style);
  if (moment instanceof Unreadable) return moment;
  // Programs write a plain date as midnight, either in UTC or in the user's zone.
  return moment.instant && moment.time !== "00:00"
    ? dateIn(style.timeZone, moment.instant)
    : moment.date;
}

/** Without a time, the end of that day in the company's zone. */
export function readInstant(
  cell: Cell,
  style: DateStyle,
): Instant | Unreadable {
  const moment = readMoment(cell, style);
  if (moment instanceof Unreadable) return moment;
  return (
    moment.instant ??
    instantIn(style.timeZone, moment.date, moment.time ?? "23:59")
  );
}
