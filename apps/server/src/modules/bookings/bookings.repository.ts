import { Injectable } from "@nestjs/common";
import {
  bookingSummarySchema,
  field,
  type BookingSummary,
  type Page,
  type RouteQuery,
} from "@yacht-charter/protocol";
import {
  paymentStatusOn,
  type Booking,
  type Instant,
  type PlainDate,
} from "@yacht-charter/rules";
import * as z from "zod";
import type { Caller } from "../../common/access/caller.ts";
import { Conditions } from "../../common/database/conditions.ts";
import { pageFrom, readCursor } from "../../common/database/paging.ts";
import type { Sql } from "../../common/database/sql.ts";
import { bookingsTable } from "../../common/database/tables.ts";
import { AGENT_NAME } from "../ledgers/ledgers.repository.ts";
import { bookingMatches } from "./booking-search.ts";

export type SummaryRow = BookingSummary & Pick<Booking, "nextDueDate">;

const ownFields = bookingSummarySchema
  .omit({ yachtName: true, agentName: true })
  .keyof().options;

/** Selects a `SummaryRow` from `bookings b`. */
export const SUMMARY_COLUMNS = `
  ${bookingsTable.columns("b", [...ownFields, "nextDueDate"])}, ${AGENT_NAME} AS "agentName",
  (SELECT name FROM yachts WHERE company_id = b.company_id AND id = b.yacht_id) AS "yachtName"`;

export function summaryOn(today: PlainDate, row: SummaryRow): BookingSummary {
  const { nextDueDate, ...summary } = row;
  return { ...summary, paymentStatus: paymentStatusOn(today, row) };
}

const ORDERS = {
  start: {
    sort: "b.start_date DESC, b.id DESC",
    after: "(b.start_date, b.id) < (?, ?)",
    cursor: z.tuple([field.date, field.id]),
    keyOf: (row: BookingSummary) => [row.startDate, row.id],
  },
  expiry: {
    sort: "b.option_expires_at, b.id",
    after: "(b.option_expires_at, b.id) > (?, ?)",
    cursor: z.tuple([field.instant, field.id]),
    keyOf: (row: BookingSummary) => [row.optionExpiresAt, row.id],
  },
};

@Injectable()
export class BookingsRepository {
  async search(
    sql: Sql,
    caller: Caller,
    query: RouteQuery<"listBookings">,
  ): Promise<Page<BookingSummary>> {
    const order = ORDERS[query.order];
    const where = new Conditions()
      .add("b.company_id = ?", caller.company.id)
      .add("b.agent_link_id = ?", caller.agentLinkId)
      .add("b.agent_link_id = ?", query.agentLinkId)
      .add("b.status = ?", query.status)
      .add(order.after, ...(readCursor(query.cursor, order.cursor) ?? [null]));
    if (query.order === "expiry") where.add("b.status = 'option'");
    if (query.q) where.add(bookingMatches(query.q, where));

    const rows = await sql.rows<SummaryRow>(
      `SELECT ${SUMMARY_COLUMNS} FROM bookings b WHERE ${where}
       ORDER BY ${order.sort} LIMIT ${where.parameter(query.limit + 1)}`,
      where.values,
    );
    return pageFrom(
      rows.map((row) => summaryOn(caller.today, row)),
      query.limit,
      order.keyOf,
    );
  }

  /** Across all companies, for the scheduler. */
  lapsedOptions(
    sql: Sql,
    now: Instant,
  ): Promise<Pick<Booking, "companyId" | "id">[]> {
    return sql.rows(
      `SELECT company_id AS "companyId", id FROM bookings WHERE status = 'option' AND option_expires_at <= $1`,
      [now],
    );
  }

  async openOptionsOf(
    sql: Sql,
    companyId: string,
    agentLinkId: string,
  ): Promise<number> {
    const counted = await sql.row<{ count: number }>(
      "SELECT count(*) FROM bookings WHERE company_id = $1 AND agent_link_id = $2 AND status = 'option'",
      [companyId, agentLinkId],
    );
    return counted?.count ?? 0;
  }
}
