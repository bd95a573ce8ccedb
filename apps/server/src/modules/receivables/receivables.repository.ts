import { Injectable } from "@nestjs/common";
import {
  field,
  STARTING_SOON_DAYS,
  uninvoicedBookingSchema,
  type Page,
  type Receivables,
  type RouteQuery,
  type UninvoicedBooking,
} from "@yacht-charter/protocol";
import { addDays, found } from "@yacht-charter/rules";
import * as z from "zod";
import type { Caller } from "../../common/access/caller.ts";
import { Conditions } from "../../common/database/conditions.ts";
import { pageFrom, readCursor } from "../../common/database/paging.ts";
import type { Sql } from "../../common/database/sql.ts";
import { bookingsTable } from "../../common/database/tables.ts";
import { bookingMatches } from "../bookings/booking-search.ts";
import { filterOn, LISTED } from "./invoice-filters.ts";
import { matchingInvoices } from "./invoice-search.ts";

const BOOKING_COLUMNS = bookingsTable.columns(
  "b",
  uninvoicedBookingSchema.omit({ yachtName: true }).keyof().options,
);
const BOOKING_CURSOR = z.tuple([field.date, field.id]);
const SUMMED = "kind, status, due_date, amount, balance, refund_due";
const SUM_ISSUED = "sum(amount) FILTER (WHERE status NOT IN ('draft', 'void'))";

function toInvoice({ company, today }: Caller, q?: string): Conditions {
  const where = new Conditions()
    .add("b.company_id = ?", company.id)
    .add("b.status = 'confirmed' AND b.uninvoiced_amount > 0")
    .add("b.start_date <= ?", addDays(today, STARTING_SOON_DAYS));
  return q ? where.add(bookingMatches(q, where)) : where;
}

const tally = (sum: string, from: string): string =>
  `(SELECT json_build_object('count', count(*), 'sum', coalesce(${sum}, 0)) FROM ${from})`;

@Injectable()
export class ReceivablesRepository {
  /** One statement, so that all sums come from the same moment. */
  async sums(sql: Sql, caller: Caller, q: string): Promise<Receivables> {
    const { company, today } = caller;
    const where = toInvoice(caller, q);
    // A search is run once for all sums. Without one, each sum reads its own index.
    const invoices = q
      ? `MATERIALIZED (${matchingInvoices(SUMMED, company, q, where)})`
      : `NOT MATERIALIZED (SELECT ${SUMMED} FROM invoices WHERE company_id = ${where.parameter(company.id)})`;
    const openWhere = (filter: "open" | "overdue" | "due_soon"): string =>
      tally("sum(balance)", `i WHERE ${filterOn(today, filter, where)}`);
    const sums = await sql.row<Receivables>(
      `WITH i AS ${invoices}
       SELECT ${openWhere("open")} AS open,
         ${openWhere("overdue")} AS overdue,
         ${openWhere("due_soon")} AS "dueSoon",
         ${tally("sum(uninvoiced_amount)", `bookings b WHERE ${where}`)} AS "toInvoice",
         ${tally("sum(refund_due)", `i WHERE ${filterOn(today, "refund_due", where)}`)} AS "refundDue",
         ${tally(SUM_ISSUED, `i WHERE ${LISTED}`)} AS all`,
      where.values,
    );
    return found(sums, "company");
  }

  async uninvoiced(
    sql: Sql,
    caller: Caller,
    { q, cursor, limit }: RouteQuery<"listUninvoicedBookings">,
  ): Promise<Page<UninvoicedBooking>> {
    const where = toInvoice(caller, q).add(
      "(b.start_date, b.id) > (?, ?)",
      ...(readCursor(cursor, BOOKING_CURSOR) ?? [null]),
    );
    const rows = await sql.rows<UninvoicedBooking>(
      `SELECT ${BOOKING_COLUMNS},
         (SELECT name FROM yachts WHERE company_id = b.company_id AND id = b.yacht_id) AS "yachtName"
       FROM bookings b WHERE ${where}
       ORDER BY b.start_date, b.id LIMIT ${where.parameter(limit + 1)}`,
      where.values,
    );
    return pageFrom(rows, limit, ({ startDate, id }) => [startDate, id]);
  }
}
