import { formatInTimeZone } from "date-fns-tz";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import removeAccents from "remove-accents";
import {
  monthOf,
  yearOf,
  type DateRange,
  type Instant,
  type PlainDate,
} from "./dates.ts";
import type { Money } from "./money.ts";

// Making a formatter costs far more than using one.
const moneyFormats = new Map<string, Intl.NumberFormat>();

function moneyFormat(currency: string, decimals: number): Intl.NumberFormat {
  const key = currency + decimals;
  const formatter =
    moneyFormats.get(key) ??
    new Intl.NumberFormat("en", {
      style: "currency",
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  moneyFormats.set(key, formatter);
  return formatter;
}

/** `€4,500.00` */
export function formatMoney(amount: Money, currency: string): string {
  return moneyFormat(currency, 2).format(amount);
}

/** `€4,500`, with cents only where there are some. */
export function formatPrice(amount: Money, currency: string): string {
  return moneyFormat(currency, Number.isInteger(amount) ? 0 : 2).format(amount);
}

/** `5 Jun 2027`, or any date-fns pattern. */
export function formatDate(date: PlainDate, pattern = "d MMM yyyy"): string {
  return format(parseISO(date), pattern);
}

/** `5 – 12 Jun 2027`. The year is left out where it is that of `today`. */
export function formatRange(
  { startDate, endDate }: DateRange,
  today?: PlainDate,
): string {
  if (yearOf(startDate) !== yearOf(endDate))
    return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  const start = formatDate(
    startDate,
    monthOf(startDate) === monthOf(endDate) ? "d" : "d MMM",
  );
  const thisYear = today !== undefined && yearOf(today) === yearOf(endDate);
  return `${start} – ${formatDate(endDate, thisYear ? "d MMM" : "d MMM yyyy")}`;
}

/** `Mon 7 Jun, 18:00` on the clocks of a zone, or any date-fns pattern. */
export function formatInstant(
  instant: Instant,
  timeZone: string,
  pattern = "EEE d MMM, HH:mm",
): string {
  return formatInTimeZone(new Date(instant), timeZone, pattern);
}

const COUNTS = new Intl.NumberFormat("en");

/** `21,490` */
export const formatCount = (count: number): string => COUNTS.format(count);

/** `1 night`, `7 nights` */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** Alphabetical, with "Aurora 2" before "Aurora 10". */
export const compareNames = new Intl.Collator("en", { numeric: true }).compare;

/** Text as search compares it: without case, accents or extra spaces. */
export function foldText(text: string): string {
  const unmarked = text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "");
  // Unicode gives no base letter for đ, ø, ł or ı; the library knows them.
  return removeAccents(unmarked)
    .replace(/ς/g, "σ")
    .replace(/ß/g, "ss")
    .replace(/\s+/g, " ")
    .trim();
}
