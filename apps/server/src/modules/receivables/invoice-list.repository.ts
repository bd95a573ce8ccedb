import { Injectable } from "@nestjs/common";
import {
  field,
  listedInvoiceSchema,
  type ListedInvoice,
  type Page,
  type RouteQuery,
} from "@yacht-charter/protocol";
import { invoiceOn } from "@yacht-charter/rules";
import * as z from "zod";
import type { Caller } from "../../common/access/caller.ts";
import { Conditions } from "../../common/database/conditions.ts";
import { pageFrom, readCursor } from "../../common/database/paging.ts";
import type { Sql } from "../../common/database/sql.ts";
import { invoicesTable } from "../../common/database/tables.ts";
import { DUE, filterOn, LISTED, NEVER_DUE } from "./invoice-filters.ts";
import { matchingInvoices } from "./invoice-search.ts";

type Row = Omit<ListedInvoice, "overdue">;

const COLUMNS = invoicesTable.columns(
  "i",
  listedInvoiceSchema
    .omit({
      overdue: true,
      clientName: true,
      bookingReference: true,
      remindedAt: true,
    })
    .keyof().options,
);
// Subqueries, unlike a join, run only for the rows of the page.
const ofBooking = (column: string): string =>
  `(SELECT ${column} FROM bookings WHERE company_id = i.company_id AND id = i.booking_id)`;
const REMINDED_AT = `(
  SELECT max(at) FROM booking_history
  WHERE i.balance > 0 AND company_id = i.company_id AND booking_id = i.booking_id
    AND invoice_id = i.id AND type = 'reminder_emailed'
)`;
const DATED = "coalesce(i.issue_date, (i.created_at AT TIME ZONE 'UTC')::date)";

const NEWEST_FIRST = {
  sort: `${DATED} DESC, i.created_at DESC, i.id DESC`,
  after: `(${DATED}, i.created_at, i.id) < (?, ?, ?)`,
  cursor: z.tuple([field.date, field.instant, field.id]),
  keyOf: ({ issueDate, createdAt, id }: Row) => [
    issueDate ?? createdAt.slice(0, 10),
    createdAt,
    id,
  ],
};
const SOONEST_DUE_FIRST = {
  sort: `${DUE}, i.id`,
  after: `(${DUE}, i.id) > (?, ?)`,
  cursor: z.tuple([field.date, field.id]),
  keyOf: ({ dueDate, id }: Row) => [dueDate ?? NEVER_DUE, id],
};
const WITH_MONEY_OPEN = ["open", "overdue", "due_soon", "issued", "partial"];

@Injectable()
export class InvoiceListRepository {
  async page(
    sql: Sql,
    { company, today }: Caller,
    { status, q, cursor, limit }: RouteQuery<"listInvoices">,
  ): Promise<Page<ListedInvoice>> {
    const order =
      status && WITH_MONEY_OPEN.includes(status)
        ? SOONEST_DUE_FIRST
        : NEWEST_FIRST;
    const where = new Conditions()
      .add("i.company_id = ?", company.id)
      .add(order.after, ...(readCursor(cursor, order.cursor) ?? [null]));
    where.add(status ? filterOn(today, status, where) : LISTED);
    const invoices = q
      ? `(${matchingInvoices("*", company, q, where)})`
      : "invoices";

    const rows = await sql.rows<Row>(
      `SELECT ${COLUMNS}, ${ofBooking("client_name")} AS "clientName",
         ${ofBooking("reference")} AS "bookingReference", ${REMINDED_AT} AS "remindedAt"
       FROM ${invoices} i WHERE ${where}
       ORDER BY ${order.sort} LIMIT ${where.parameter(limit + 1)}`,
      where.values,
    );
    return pageFrom<ListedInvoice>(
      rows.map((row) => invoiceOn(today, row)),
      limit,
      order.keyOf,
    );
  }
}
