import { foldText } from "./format.ts";
import type { Booking } from "./records/booking.ts";

/** What a search for a booking looks in. An agent searches it too, so it holds only what they may see. */
export function bookingSearchText({
  clientName,
  reference,
}: Pick<Booking, "clientName" | "reference">): string {
  return foldText(`${clientName} ${reference}`);
}

/** One or two letters are in nearly every name, so they find only words that start with them. */
export function findsWordStartsOnly(q: string): boolean {
  return /^[a-z]{1,2}$/.test(foldText(q));
}

/** `text` is already folded. */
export function matchesSearch(text: string, q: string): boolean {
  return ` ${text}`.includes((findsWordStartsOnly(q) ? " " : "") + foldText(q));
}
