import { foldText, type Company } from "@yacht-charter/rules";
import type { Conditions } from "../../common/database/conditions.ts";
import { containing, type Sql } from "../../common/database/sql.ts";

/** The planner leaves out a LEFT JOIN that a statement makes no use of. */
export const INVOICES =
  "invoices i LEFT JOIN bookings b ON b.company_id = i.company_id AND b.id = i.booking_id";

const MANY = 500;

const FIRST_MATCHES = `
  (SELECT id FROM invoices WHERE company_id = $1 AND number ILIKE $2 LIMIT ${MANY})
  UNION ALL
  (SELECT id FROM invoices WHERE company_id = $1 AND booking_id = ANY (ARRAY(
    SELECT id FROM bookings WHERE company_id = $1 AND search_text LIKE $3 LIMIT ${MANY}
  )))`;

/**
 * A search as a condition on `INVOICES`. It spans two tables, where the planner's
 * guess at the number of matches can cost seconds, so they are counted first: a
 * few are named by id, and many are met soon enough by reading the list in order.
 */
export async function searchCondition(
  sql: Sql,
  company: Company,
  q: string,
  where: Conditions,
): Promise<string> {
  const number = containing(withOwnPrefix(company, q));
  const text = containing(foldText(q));
  const matches = await sql.rows<{ id: string }>(FIRST_MATCHES, [
    company.id,
    number,
    text,
  ]);
  if (matches.length < MANY)
    return `i.id = ANY (${where.parameter(matches.map(({ id }) => id))})`;
  return `(i.number ILIKE ${where.parameter(number)} OR b.search_text LIKE ${where.parameter(text)})`;
}

/** Numbers are stored as printed, so `car-2027` is looked for as `ČAR-2027`. */
function withOwnPrefix({ invoicePrefix }: Company, q: string): string {
  const [typed, prefix] = [foldText(q), foldText(invoicePrefix)];
  return typed.startsWith(prefix)
    ? invoicePrefix + typed.slice(prefix.length)
    : q;
}
