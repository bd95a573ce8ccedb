import {
  formatDate,
  formatInstant,
  formatMoney,
  formatPrice,
  formatRange,
  yearOf,
  type DateRange,
  type Instant,
  type Money,
  type PlainDate,
} from "@yacht-charter/rules";
import { useMemo } from "react";
import { useMembership } from "./session/hooks";
import { useToday } from "./use-today";

export interface Format {
  /** `€4,500.00` */
  money: (amount: Money) => string;
  /** `€4,500`, with cents only where there are some. */
  price: (amount: Money) => string;
  /** `5 Jun`, with the year if it is not this one. */
  date: (date: PlainDate) => string;
  /** `5 – 12 Jun`, likewise. */
  range: (range: DateRange) => string;
  /** `Mon 7 Jun, 18:00` in the company's zone, or any date-fns pattern. */
  instant: (instant: Instant, pattern?: string) => string;
}

/** Formats in the current company's currency and time zone. */
export function useFormat(): Format {
  const { currency, timeZone } = useMembership();
  const today = useToday();
  return useMemo(
    () => ({
      money: (amount) => formatMoney(amount, currency),
      price: (amount) => formatPrice(amount, currency),
      date: (date) =>
        formatDate(date, yearOf(date) === yearOf(today) ? "d MMM" : undefined),
      range: (range) => formatRange(range, today),
      instant: (instant, pattern) => formatInstant(instant, timeZone, pattern),
    }),
    [currency, timeZone, today],
  );
}
