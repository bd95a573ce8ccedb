import { Injectable } from "@nestjs/common";
import type {
  Booking,
  Invoice,
  InvoiceSnapshot,
  Payment,
} from "@yacht-charter/rules";
import { Database } from "../../common/database/database.ts";
import {
  bookingsTable,
  invoicesTable,
  paymentsTable,
} from "../../common/database/tables.ts";

const PAGE_SIZE = 500;
const BEFORE_EVERY_ID = "00000000-0000-0000-0000-000000000000";

/** Both dates are included. */
export interface Period {
  companyId: string;
  from: string;
  to: string;
}

export interface ExportedBooking extends Booking {
  yachtName: string;
  agentEmail: string | null;
  invoiceNumbers: string | null;
}

// Invoices are the longest file, so only what it shows is read.
const INVOICE_FIELDS = [
  "number",
  "kind",
  "status",
  "issueDate",
  "dueDate",
  "lines",
  "amount",
  "taxAmount",
  "paidAmount",
  "creditedAmount",
  "balance",
  "reason",
] as const;
export interface ExportedInvoice
  extends
    Pick<Invoice, (typeof INVOICE_FIELDS)[number]>,
    Pick<InvoiceSnapshot, "buyer" | "charter"> {
  bookingReference: string;
  creditsNumber: string | null;
}
export interface ExportedPayment extends Payment {
  invoiceNumber: string;
  bookingReference: string;
  clientName: string;
}

const BOOKINGS = `
  SELECT ${bookingsTable.columns("b")},
    (SELECT name FROM yachts WHERE company_id = $1 AND id = b.yacht_id) AS "yachtName",
    (SELECT email FROM agent_links WHERE company_id = $1 AND id = b.agent_link_id) AS "agentEmail",
    (SELECT string_agg(number, ' ' ORDER BY position) FROM invoices
     WHERE company_id = $1 AND booking_id = b.id) AS "invoiceNumbers"
  FROM bookings b
  WHERE company_id = $1 AND start_date <= $2 AND (start_date, id) > ($3::date, $4::uuid)
  ORDER BY start_date, id LIMIT ${PAGE_SIZE}`;

// Drafts have no number, and imported records were reported by the system that issued them.
const IN_THE_SERIES = "number IS NOT NULL AND kind <> 'imported'";

const INVOICES = `
  SELECT ${invoicesTable.columns("i", INVOICE_FIELDS)}, snapshot->'buyer' AS buyer, snapshot->'charter' AS charter,
    (SELECT reference FROM bookings WHERE company_id = $1 AND id = i.booking_id) AS "bookingReference",
    (SELECT number FROM invoices WHERE company_id = $1 AND id = i.credits_invoice_id) AS "creditsNumber"
  FROM invoices i
  WHERE company_id = $1 AND ${IN_THE_SERIES} AND issue_date <= $2 AND (issue_date, number) > ($3::date, $4::text)
  ORDER BY issue_date, number LIMIT ${PAGE_SIZE}`;

const TAX_RATES = `
  SELECT DISTINCT (line->>'taxRatePct')::numeric AS rate
  FROM invoices, jsonb_array_elements(lines) line
  WHERE company_id = $1 AND ${IN_THE_SERIES} AND issue_date BETWEEN $2 AND $3 ORDER BY rate`;

const PAYMENTS = `
  SELECT ${paymentsTable.columns("p")},
    (SELECT number FROM invoices WHERE company_id = $1 AND id = p.invoice_id) AS "invoiceNumber",
    (SELECT reference FROM bookings WHERE company_id = $1 AND id = p.booking_id) AS "bookingReference",
    (SELECT client_name FROM bookings WHERE company_id = $1 AND id = p.booking_id) AS "clientName"
  FROM payments p
  WHERE company_id = $1 AND NOT imported AND date <= $2 AND (date, id) > ($3::date, $4::uuid)
  ORDER BY date, id LIMIT ${PAGE_SIZE}`;

/** Reads a page at a time and holds no connection in between, so a slow download keeps nobody waiting. */
@Injectable()
export class ExportsRepository {
  constructor(private readonly database: Database) {}

  bookings(period: Period): AsyncIterable<ExportedBooking> {
    return this.pages(BOOKINGS, period, BEFORE_EVERY_ID, (booking) => [
      booking.startDate,
      booking.id,
    ]);
  }

  invoices(period: Period): AsyncIterable<ExportedInvoice> {
    return this.pages(INVOICES, period, "", (invoice) => [
      invoice.issueDate,
      invoice.number,
    ]);
  }

  payments(period: Period): AsyncIterable<ExportedPayment> {
    return this.pages(PAYMENTS, period, BEFORE_EVERY_ID, (payment) => [
      payment.date,
      payment.id,
    ]);
  }

  async taxRates({ companyId, from, to }: Period): Promise<number[]> {
    const rows = await this.database.rows<{ rate: number }>(TAX_RATES, [
      companyId,
      from,
      to,
    ]);
    return rows.map(({ rate }) => rate);
  }

  private async *pages<Row>(
    query: string,
    { companyId, from, to }: Period,
    lowestKey: string,
    positionOf: (row: Row) => unknown[],
  ): AsyncGenerator<Row> {
    const pageAfter = (position: unknown[]): Promise<Row[]> =>
      this.database.rows<Row>(query, [companyId, to, ...position]);
    let next: Promise<Row[]> | undefined = pageAfter([from, lowestKey]);
    while (next) {
      const rows: Row[] = await next;
      const last = rows[PAGE_SIZE - 1];
      // The database reads the next page while this one is written.
      next = last && pageAfter(positionOf(last));
      // Its failure is thrown above, unless the download ends first.
      next?.catch(() => undefined);
      yield* rows;
    }
  }
}
