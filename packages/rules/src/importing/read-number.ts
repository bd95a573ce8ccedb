import { foldText, formatMoney } from "../format.ts";
import type { Money } from "../money.ts";
import { parseAmount } from "../typed-amount.ts";
import { plainText, Unreadable, type Cell, type MarkMeaning } from "./cell.ts";

export type DecimalMark = "." | ",";

export interface AmountStyle {
  currency: string;
  /** From `unitsOf`. */
  units: readonly string[];
  /** As the file's other amounts show it. */
  decimalMark: DecimalMark | undefined;
  amountMark: MarkMeaning | undefined;
}

/** The ways to write a currency, folded: `eur`, `€`, `euro`, `euros`. */
export function unitsOf(currency: string): string[] {
  const displays = ["code", "symbol", "narrowSymbol", "name"] as const;
  const units = displays.flatMap((currencyDisplay) =>
    [1, 2].map((count) =>
      new Intl.NumberFormat("en", {
        style: "currency",
        currency,
        currencyDisplay,
        minimumFractionDigits: 0,
      })
        .format(count)
        .replace(String(count), ""),
    ),
  );
  return [...new Set(units.map(foldText))];
}

const AROUND_DIGITS = /^([-−]?)([^\d.,]*?)([-−]?[\d.,](?:.*\d)?)(\D*)$/;
// As programs print numbers: with an exponent, or with more decimals than money has.
const MACHINE_WRITTEN = /^-?\d+[.,]?\d*(e[-+]?\d+|[.,]\d{3,})$/i;

function splitUnit(cell: Cell): { digits: string; unit: string } {
  // "3.150,-" is a whole amount.
  const text = plainText(cell).replace(/[.,] ?[-–—]+/, "");
  const [, sign = "", before = "", digits = "", after = ""] =
    AROUND_DIGITS.exec(text) ?? [];
  return { digits: sign + digits, unit: foldText(before + after) };
}

const toCents = (value: number): number =>
  Math.round(Number((value * 100).toPrecision(15))) / 100;

function readDigits(digits: string): number | undefined {
  const typed = parseAmount(digits);
  if (typed.kind !== "invalid")
    return typed.kind === "amount" ? typed.value : undefined;
  if (!MACHINE_WRITTEN.test(digits)) return undefined;
  const value = Number(digits.replace(",", "."));
  return Math.abs(value - toCents(value)) < 1e-6 ? toCents(value) : undefined;
}

export function decimalMarkShownBy(cell: Cell): DecimalMark | undefined {
  if (typeof cell === "number") return undefined;
  return /([.,])\d\d?\D*$/.exec(cell)?.[1] as DecimalMark | undefined;
}

export function readAmount(cell: Cell, style: AmountStyle): Money | Unreadable {
  // A formula's result has more decimals than the sheet shows.
  if (typeof cell === "number") return toCents(cell);
  const { digits, unit } = splitUnit(cell);
  const notAnAmount = new Unreadable(
    `is not an amount in ${style.currency} with 2 decimals at most.`,
  );
  if (unit !== "" && !style.units.includes(unit)) return notAnAmount;
  const typed = parseAmount(digits);
  if (typed.kind !== "ambiguous") return readDigits(digits) ?? notAnAmount;

  if (style.amountMark)
    return style.amountMark === "thousands" ? typed.grouped : typed.decimal;
  // Beside 3.150,00 the point in 4.500 groups. Beside 3150.00 it may still be a slip for 4500.
  if (style.decimalMark && !digits.includes(style.decimalMark))
    return typed.grouped;
  const [large, small] = [typed.grouped, typed.decimal].map((amount) =>
    formatMoney(amount, style.currency),
  ) as [string, string];
  return new Unreadable(`can be ${large} or ${small}. Say which is meant.`, {
    option: "amountMark",
    choices: [
      { value: "thousands", label: large },
      { value: "decimals", label: small },
    ],
  });
}

export function readPercent(cell: Cell): number | Unreadable {
  const { digits, unit } = splitUnit(cell);
  const typed = parseAmount(digits);
  // No percentage is in the thousands.
  const value = typed.kind === "ambiguous" ? typed.decimal : readDigits(digits);
  if (value === undefined || !["", "%"].includes(unit))
    return new Unreadable("is not a percentage with 2 decimals at most.");
  return unit === "" && value > 0 && value < 1
    ? new Unreadable(
        `can be ${value}% or ${toCents(value * 100)}%. Write it with a % sign.`,
      )
    : value;
}

export function readCount(cell: Cell): number | Unreadable {
  const text = plainText(cell).replace(
    / ?(pax|guests?|persons?|people|berths?|cabins?)$/i,
    "",
  );
  const value = readDigits(text);
  return value !== undefined && Number.isInteger(value)
    ? value
    : new Unreadable("is not a whole number.");
}
