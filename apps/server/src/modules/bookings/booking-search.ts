import { findsWordStartsOnly, foldText } from "@yacht-charter/rules";
import type { Conditions } from "../../common/database/conditions.ts";
import { containing } from "../../common/database/sql.ts";

/** The rules' `matchesSearch` as a condition on `bookings b`, in a form that the trigram index serves. */
export function bookingMatches(q: string, where: Conditions): string {
  const text = foldText(q);
  return findsWordStartsOnly(q)
    ? `(b.search_text LIKE ${where.parameter(`${text}%`)} OR b.search_text LIKE ${where.parameter(`% ${text}%`)})`
    : `b.search_text LIKE ${where.parameter(containing(text))}`;
}
