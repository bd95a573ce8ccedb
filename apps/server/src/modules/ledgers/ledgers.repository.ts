import { Injectable } from "@nestjs/common";
import {
  bookingSearchText,
  found,
  type Booking,
  type Ledger,
} from "@yacht-charter/rules";
import type { Sql } from "../../common/database/sql.ts";
import {
  bookingsTable,
  historyTable,
  invoicesTable,
  paymentsTable,
  payoutsTable,
} from "../../common/database/tables.ts";
import type { Write } from "../../common/writes/company-writes.ts";

/** A ledger as it was read, or null for a new one, and as it is to be stored. */
export interface LedgerChange {
  before: Ledger | null;
  after: Ledger;
}

const listOf = (
  table: { name: string; columns(): string },
  order = "position",
): string => `(
  SELECT coalesce(json_agg(record), '[]') FROM (
    SELECT ${table.columns()} FROM ${table.name}
    WHERE company_id = b.company_id AND booking_id = b.id ORDER BY ${order}
  ) record
)`;

export const AGENT_NAME = `(
  SELECT coalesce(nullif(name, ''), email) FROM agent_links WHERE company_id = b.company_id AND id = b.agent_link_id
)`;

// One statement, so that all parts come from the same moment.
const LEDGER = `
  SELECT ${bookingsTable.columns("b")},
    (SELECT json_build_object('name', name, 'berths', berths) FROM yachts
     WHERE company_id = b.company_id AND id = b.yacht_id) AS yacht,
    ${AGENT_NAME} AS "agentName",
    ${listOf(invoicesTable)} AS invoices,
    ${listOf(paymentsTable)} AS payments,
    ${listOf(payoutsTable, "created_at, id")} AS payouts,
    ${listOf(historyTable)} AS history
  FROM bookings b WHERE b.company_id = $1 AND b.id = $2`;

/** Stores a booking together with its invoices, payments and history. */
@Injectable()
export class LedgersRepository {
  async get(sql: Sql, companyId: string, bookingId: string): Promise<Ledger> {
    const row = await sql.row<Booking & Omit<Ledger, "booking">>(LEDGER, [
      companyId,
      bookingId,
    ]);
    const {
      yacht,
      agentName,
      invoices,
      payments,
      payouts,
      history,
      ...booking
    } = found(row, "booking");
    return { booking, yacht, agentName, invoices, payments, payouts, history };
  }

  /** The booking's row guards its whole ledger. Reading follows the lock, to see what its last holder wrote. */
  lock({ sql, companyId }: Write, bookingId: string): Promise<Ledger> {
    void sql.defer(
      "SELECT FROM bookings WHERE company_id = $1 AND id = $2 FOR NO KEY UPDATE",
      [companyId, bookingId],
    );
    return this.get(sql, companyId, bookingId);
  }

  async bookingIdOf(
    sql: Sql,
    companyId: string,
    record: "invoice" | "payment",
    id: string,
  ): Promise<string> {
    const row = await sql.row<{ bookingId: string }>(
      `SELECT booking_id AS "bookingId" FROM ${record}s WHERE company_id = $1 AND id = $2`,
      [companyId, id],
    );
    return found(row, record).bookingId;
  }

  /** Bookings with an invoice on which one of these details of the seller is blank. */
  async bookingsLackingSeller(
    sql: Sql,
    companyId: string,
    details: string[],
  ): Promise<string[]> {
    const rows = await sql.rows<{ id: string }>(
      `SELECT DISTINCT booking_id AS id FROM invoices, unnest($2::text[]) detail
       WHERE company_id = $1 AND status <> 'void' AND kind <> 'imported' AND snapshot->'seller'->>detail = ''
       ORDER BY 1`,
      [companyId, details],
    );
    return rows.map(({ id }) => id);
  }

  /** Writes only the records that the rules added or replaced. */
  save({ sql }: Write, changes: readonly LedgerChange[]): void {
    const touched = <Item extends object>(
      listIn: (ledger: Ledger) => Item[],
    ): (Item & { position: number })[] =>
      changes.flatMap(({ before, after }) => {
        const earlier = before ? listIn(before) : [];
        return listIn(after).flatMap((record, position) =>
          record === earlier[position] ? [] : { ...record, position },
        );
      });
    const bookings = touched(({ booking }) => [booking]).map((booking) => ({
      ...booking,
      searchText: bookingSearchText(booking),
    }));
    // A plain insert spares new ledgers the search for a row to replace.
    const write = changes.every(({ before }) => before === null)
      ? "insert"
      : "save";
    bookingsTable[write](sql, bookings);
    invoicesTable[write](
      sql,
      touched(({ invoices }) => invoices),
    );
    paymentsTable[write](
      sql,
      touched(({ payments }) => payments),
    );
    payoutsTable[write](
      sql,
      touched(({ payouts }) => payouts),
    );
    historyTable.insert(
      sql,
      touched(({ history }) => history),
    );
  }
}
