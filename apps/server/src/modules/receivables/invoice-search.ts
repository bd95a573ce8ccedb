import { foldText, numberSought, type Company } from "@yacht-charter/rules";
import type { Conditions } from "../../common/database/conditions.ts";
import { containing } from "../../common/database/sql.ts";
import { bookingMatches } from "../bookings/booking-search.ts";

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

/** Numbers are stored as printed, so `car-2027` is looked for as `ČAR-2027`. */
function numberMatches(
  { invoicePrefix }: Company,
  q: string,
  where: Conditions,
): string {
  const sought = numberSought(q);
  if (!sought) return "false";
  const [typed, prefix] = [foldText(sought), foldText(invoicePrefix)];
  const asPrinted = typed.startsWith(prefix)
    ? invoicePrefix + typed.slice(prefix.length)
    : sought;
  return `i.number ILIKE ${where.parameter(containing(asPrinted))}`;
}
