import { Injectable } from "@nestjs/common";
import type { Company } from "@yacht-charter/rules";
import type { SignedIn } from "../../common/access/caller.ts";
import type { Sql } from "../../common/database/sql.ts";
import { companiesTable } from "../../common/database/tables.ts";
import type { Write } from "../../common/writes/company-writes.ts";

@Injectable()
export class DeletionRepository {
  /** Foreign keys take everything else with it. */
  deleteCompany({ sql, companyId }: Write): void {
    // The cascade alone would take the counters first, and so deadlock with bookings under way.
    for (const table of ["bookings", "agent_links", "yachts"])
      void sql.defer(
        `SELECT count(*) FROM (SELECT FROM ${table} WHERE company_id = $1 ORDER BY id FOR NO KEY UPDATE) locked`,
        [companyId],
      );
    void sql.defer("DELETE FROM companies WHERE id = $1", [companyId]);
    // Stored replies hold client data, and have no foreign key.
    void sql.defer("DELETE FROM idempotency_keys WHERE company_id = $1", [
      companyId,
    ]);
  }

  companiesOf(sql: Sql, userId: string): Promise<Company[]> {
    return sql.rows(
      `SELECT ${companiesTable.columns()} FROM company_access JOIN companies ON id = company_id
       WHERE user_id = $1 ORDER BY created_at`,
      [userId],
    );
  }

  /** Until the commit, the user can neither found nor join a company. */
  async lockUser(sql: Sql, userId: string): Promise<void> {
    await sql.rows("SELECT id FROM users WHERE id = $1 FOR UPDATE", [userId]);
  }

  async deleteUser(sql: Sql, { userId, email }: SignedIn): Promise<void> {
    await sql.rows("DELETE FROM users WHERE id = $1", [userId]);
    await sql.rows("DELETE FROM sign_in_codes WHERE email = $1", [email]);
  }
}
