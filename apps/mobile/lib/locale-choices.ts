import timeZoneNames from "@vvo/tzdb/time-zones-names.json";
import { data as currencies } from "currency-codes";

// Hermes has neither `Intl.supportedValuesOf` nor `Intl.DisplayNames`, so the lists come from packages.

const COMMON_CURRENCIES = ["EUR", "USD", "GBP"];

const rankOf = (code: string): number =>
  COMMON_CURRENCIES.includes(code)
    ? COMMON_CURRENCIES.indexOf(code)
    : COMMON_CURRENCIES.length;

export const currencyChoices = currencies
  .map(({ code, currency }) => ({
    value: code,
    label: `${code} · ${currency}`,
  }))
  .sort((a, b) => rankOf(a.value) - rankOf(b.value));

export const deviceTimeZone = (): string =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** `current` is offered even where it is an old name that the list lacks. */
export function timeZoneChoices(
  current: string,
): { value: string; label: string }[] {
  return [...new Set([current, ...timeZoneNames, "UTC"])].map((value) => ({
    value,
    label: value.replaceAll("_", " "),
  }));
}
