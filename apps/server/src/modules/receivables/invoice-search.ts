import {
  findsWordStartsOnly,
  foldText,
  type Company,
} from "@yacht-charter/rules";
import { Conditions } from "../../common/database/conditions.ts";
import { containing, type Sql } from "../../common/database/sql.ts";
import { bookingMatches } from "../bookings/booking-search.ts";

export const INVOICES_WITH_BOOKINGS =
  "invoices i JOIN bookings b ON b.company_id = i.company_id AND b.id = i.booking_id";

const MANY = 500;

/** A query for these columns of each invoice that matches. Both halves read an index, so its cost follows the matches. */
export function matchingInvoices(
  columns: string,
  company: Company,
  q: string,
  where: Conditions,
): string {
  const owned = `company_id = ${where.parameter(company.id)}`;
  const ofBookings = `SELECT id FROM bookings b WHERE ${owned} AND ${bookingMatches(q, where)}`;
  return `
    SELECT found.* FROM (${ofBookings}) b, LATERAL (
      SELECT ${columns} FROM invoices i WHERE ${owned} AND booking_id = b.id OFFSET 0
    ) found
    UNION ALL
    SELECT ${columns} FROM invoices i
    WHERE ${owned} AND ${numberMatches(company, q, where)} AND booking_id NOT IN (${ofBookings})`;
}

/**
 * A search as a condition on `INVOICES_WITH_BOOKINGS`, for one page. It spans two tables, where the
 * planner's guess at the number of matches can cost seconds, so they are counted first:
 * a few are named by id, and many are met soon enough by reading the list in order.
 */
export async function searchCondition(
  sql: Sql,
  company: Company,
  q: string,
  where: Conditions,
): Promise<string> {
  const count = new Conditions();
  const matches = await sql.rows<{ id: string }>(
    `${matchingInvoices("id", company, q, count)} LIMIT ${MANY}`,
    count.values,
  );
  return matches.length < MANY
    ? `i.id = ANY (${where.parameter(matches.map(({ id }) => id))})`
    : `(${numberMatches(company, q, where)} OR ${bookingMatches(q, where)})`;
}

/** Numbers are stored as printed, so `car-2027` is looked for as `ČAR-2027`. */
function numberMatches(
  { invoicePrefix }: Company,
  q: string,
  where: Conditions,
): string {
  if (findsWordStartsOnly(q)) return "false";
  const [typed, prefix] = [foldText(q), foldText(invoicePrefix)];
  const asPrinted = typed.startsWith(prefix)
    ? invoicePrefix + typed.slice(prefix.length)
    : q;
  return `i.number ILIKE ${where.parameter(containing(asPrinted))}`;
}
