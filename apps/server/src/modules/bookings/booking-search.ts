import {
  findsWordStartsOnly,
  foldText,
  numberSought,
} from "@yacht-charter/rules";
import type { Conditions } from "../../common/database/conditions.ts";
import { containing } from "../../common/database/sql.ts";

function patternsFor(q: string): string[] {
  const text = foldText(q);
  if (!findsWordStartsOnly(q)) return [containing(text)];
  const number = numberSought(q);
  return [`${text}%`, `% ${text}%`, ...(number ? [containing(number)] : [])];
}

/** The rules' `matchesSearch` as a condition on `bookings b`, in a form that the trigram index serves. */
export function bookingMatches(q: string, where: Conditions): string {
  const likes = patternsFor(q).map(
    (pattern) => `b.search_text LIKE ${where.parameter(pattern)}`,
  );
  return `(${likes.join(" OR ")})`;
}
