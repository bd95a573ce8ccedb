import { Injectable } from "@nestjs/common";
import { found, type Company, type Counters } from "@yacht-charter/rules";
import type { SignedIn } from "../../common/access/caller.ts";
import type { Sql } from "../../common/database/sql.ts";
import { companiesTable } from "../../common/database/tables.ts";
import type { Write } from "../../common/writes/company-writes.ts";

const COMPANY = `SELECT ${companiesTable.columns()} FROM companies WHERE id = $1`;
const COUNTERS = `
  SELECT next_booking_seq AS "nextBookingSeq", next_invoice_seq AS "nextInvoiceSeq",
         last_invoice_year AS "lastInvoiceYear"
  FROM company_counters WHERE company_id = $1`;

@Injectable()
export class CompaniesRepository {
  create({ sql, occasion }: Write, company: Company, owner: SignedIn): void {
    companiesTable.insert(sql, [company]);
    void sql.defer("INSERT INTO company_counters (company_id) VALUES ($1)", [
      company.id,
    ]);
    void sql.defer(
      "INSERT INTO members VALUES ($1, $2, $3, $4, 'owner', 'active', $5)",
      [company.id, occasion.newId(), owner.userId, owner.email, occasion.now],
    );
  }

  find(sql: Sql, companyId: string): Promise<Company | undefined> {
    return sql.row(COMPANY, [companyId]);
  }

  /** `NO KEY`, because `FOR UPDATE` would deadlock with the foreign keys that point here. */
  async lock({ sql, companyId }: Write): Promise<Company> {
    return found(
      await sql.row<Company>(`${COMPANY} FOR NO KEY UPDATE`, [companyId]),
      "company",
    );
  }

  save({ sql }: Write, company: Company): void {
    companiesTable.save(sql, [company]);
  }

  async counters(sql: Sql, companyId: string): Promise<Counters> {
    return found(await sql.row<Counters>(COUNTERS, [companyId]), "company");
  }

  /** Every write of the company queues behind this lock, so take it last. */
  async lockCounters({ sql, companyId }: Write): Promise<Counters> {
    return found(
      await sql.row<Counters>(`${COUNTERS} FOR NO KEY UPDATE`, [companyId]),
      "company",
    );
  }

  saveCounters({ sql, companyId }: Write, counters: Counters): void {
    void sql.defer(
      `UPDATE company_counters SET next_booking_seq = $2, next_invoice_seq = $3, last_invoice_year = $4
       WHERE company_id = $1`,
      [
        companyId,
        counters.nextBookingSeq,
        counters.nextInvoiceSeq,
        counters.lastInvoiceYear,
      ],
    );
  }
}
