import type { Money } from "./money.ts";

export type TypedAmount =
  | { kind: "amount"; value: Money }
  /** `4.500` is either 4,500 or 4.5: only the person who typed it knows. */
  | { kind: "ambiguous"; grouped: number; decimal: number }
  | { kind: "invalid" };

const ONE_MARK_THEN_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const WELL_FORMED =
  /^(\d*|[1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

/** Reads an amount with a decimal comma or point and well-formed grouping. */
export function parseAmount(typed: string): TypedAmount {
  const text = typed.trim().replace(/^[-−]\s*/, "");
  const sign = text === typed.trim() ? 1 : -1;
  if (ONE_MARK_THEN_THREE_DIGITS.test(text)) {
    const grouped = sign * Number(text.replace(/\D/, ""));
    return { kind: "ambiguous", grouped, decimal: grouped / 1000 };
  }
  const [, whole, groupMark, decimalMark, decimals = ""] =
    WELL_FORMED.exec(text) ?? [];
  const sameMarkTwice = groupMark !== undefined && groupMark === decimalMark;
  if (whole === undefined || whole + decimals === "" || sameMarkTwice)
    return { kind: "invalid" };
  const value = Number(`${whole.replace(/\D/g, "")}.${decimals || 0}`);
  return { kind: "amount", value: value === 0 ? 0 : sign * value };
}
