import { foldText } from "./format.ts";
import { paddedSeq } from "./numbering.ts";
import type { Booking } from "./records/booking.ts";

/** What a search for a booking looks in. An agent searches it too, so it holds only what they may see. */
export function bookingSearchText({
  clientName,
  reference,
}: Pick<Booking, "clientName" | "reference">): string {
  return foldText(`${clientName} ${reference}`);
}

/** One or two characters are in nearly every booking, so they find only words that start with them. */
export function findsWordStartsOnly(q: string): boolean {
  return /^[a-z\d]{1,2}$/.test(foldText(q));
}

/** What to look for in a reference or an invoice number: nothing without a digit, and `-0012` for `12`. */
export function numberSought(q: string): string | undefined {
  if (/^\d{1,2}$/.test(q)) return `-${paddedSeq(Number(q))}`;
  return /\d/.test(q) && !findsWordStartsOnly(q) ? q : undefined;
}

export function matchesNumber(number: string, q: string): boolean {
  const sought = numberSought(q);
  return sought !== undefined && foldText(number).includes(foldText(sought));
}

/** `text` is already folded. */
export function matchesSearch(text: string, q: string): boolean {
  return findsWordStartsOnly(q)
    ? ` ${text}`.includes(` ${foldText(q)}`) || matchesNumber(text, q)
    : text.includes(foldText(q));
}
