import {
  apportion,
  netOf,
  subtract,
  sum,
  sumAmounts,
  taxIncludedIn,
  type Money,
} from "./money.ts";
import type { InvoiceLine } from "./records/invoice.ts";

export interface RateTotal {
  taxRatePct: number;
  gross: Money;
  net: Money;
  tax: Money;
}

/** Money at one rate that is due either beforehand or at the base. */
export type Portion = Omit<InvoiceLine, "label">;

export function ratesOf(portions: readonly Portion[]): number[] {
  return [...new Set(portions.map((portion) => portion.taxRatePct))].sort(
    (a, b) => a - b,
  );
}

export function grossAt(
  taxRatePct: number,
  portions: readonly Portion[],
): Money {
  return sumAmounts(
    portions.filter((portion) => portion.taxRatePct === taxRatePct),
  );
}

/** Tax is rounded once per rate, on the summed lines. */
export function totalsByRate(lines: readonly Portion[]): RateTotal[] {
  return ratesOf(lines).map((taxRatePct) => {
    const gross = grossAt(taxRatePct, lines);
    return {
      taxRatePct,
      gross,
      net: netOf(gross, taxRatePct),
      tax: taxIncludedIn(gross, taxRatePct),
    };
  });
}

export function taxOf(lines: readonly Portion[]): Money {
  return sum(totalsByRate(lines).map((total) => total.tax));
}

/** What `used` leaves of `whole`, at each rate. */
export function portionsLeft(
  whole: readonly Portion[],
  used: readonly Portion[],
): Portion[] {
  const signed = [
    ...whole,
    ...used.map((portion) => ({ ...portion, amount: -portion.amount })),
  ];
  const signedAtBase = signed.filter((portion) => portion.payAtBase);
  return ratesOf(signed)
    .flatMap((taxRatePct) => {
      const left = grossAt(taxRatePct, signed);
      const atBase = Math.max(
        0,
        Math.min(left, grossAt(taxRatePct, signedAtBase)),
      );
      return [
        { taxRatePct, payAtBase: false, amount: subtract(left, atBase) },
        { taxRatePct, payAtBase: true, amount: atBase },
      ];
    })
    .filter((portion) => portion.amount !== 0);
}

export function drawInProportion(
  amount: Money,
  portions: readonly Portion[],
): Portion[] {
  const weights = portions.map((portion) => portion.amount);
  const shares = amount === sum(weights) ? weights : apportion(amount, weights);
  return portions
    .map((portion, index) => ({ ...portion, amount: shares[index] ?? 0 }))
    .filter((portion) => portion.amount !== 0);
}

/** Draws in proportion to what is left at each rate, and on what is paid at the base last. */
export function drawBaseLast(
  amount: Money,
  portions: readonly Portion[],
): Portion[] {
  const beforehand = portions.filter((portion) => !portion.payAtBase);
  const first = Math.min(amount, sumAmounts(beforehand));
  return [
    ...drawInProportion(first, beforehand),
    ...drawInProportion(
      subtract(amount, first),
      portions.filter((portion) => portion.payAtBase),
    ),
  ];
}
