import { Injectable } from "@nestjs/common";
import type { Company, Instant } from "@yacht-charter/rules";
import type { SignedIn } from "../../common/access/caller.ts";
import type { Sql } from "../../common/database/sql.ts";
import { companiesTable } from "../../common/database/tables.ts";
import type { Write } from "../../common/writes/company-writes.ts";

const INVITATIONS = `(
  SELECT company_id, email, invited_at FROM members WHERE status = 'invited'
  UNION ALL SELECT company_id, email, invited_at FROM agent_links WHERE status = 'invited'
) invitations`;

const companiesWith = (condition: string): string =>
  `SELECT ${companiesTable.columns()} FROM companies
   WHERE id IN (SELECT company_id FROM ${INVITATIONS} WHERE ${condition})`;

/** An invitation is a member or an agent's link whose status is `invited`. */
@Injectable()
export class InvitationsRepository {
  companiesInviting(
    sql: Sql,
    email: string,
    cutoff: Instant,
  ): Promise<Company[]> {
    return sql.rows(
      companiesWith("invitations.email = $1 AND invited_at > $2"),
      [email, cutoff],
    );
  }

  companiesWithLapsed(sql: Sql, cutoff: Instant): Promise<Company[]> {
    return sql.rows(companiesWith("invited_at <= $1"), [cutoff]);
  }

  accept(
    { sql, companyId }: Write,
    { userId, email }: SignedIn,
    cutoff: Instant,
  ): void {
    const pending =
      "company_id = $1 AND email = $2 AND status = 'invited' AND invited_at > $3";
    const values = [companyId, email, cutoff, userId];
    void sql.defer(
      `UPDATE members SET status = 'active', user_id = $4 WHERE ${pending}`,
      values,
    );
    void sql.defer(
      `UPDATE agent_links SET status = 'active', agent_user_id = $4 WHERE ${pending}`,
      values,
    );
  }

  expire({ sql, companyId }: Write, cutoff: Instant): void {
    for (const table of ["members", "agent_links"])
      void sql.defer(
        `UPDATE ${table} SET status = 'expired' WHERE company_id = $1 AND status = 'invited' AND invited_at <= $2`,
        [companyId, cutoff],
      );
  }
}
