import { Injectable } from "@nestjs/common";
import { memberSchema, type Member } from "@yacht-charter/rules";
import type { Sql } from "../../common/database/sql.ts";
import { Table } from "../../common/database/table.ts";
import type { Write } from "../../common/writes/company-writes.ts";

const membersTable = new Table<Member>("members", memberSchema.shape);
const MEMBERS = `SELECT ${membersTable.columns()} FROM members WHERE company_id = $1`;

@Injectable()
export class MembersRepository {
  list(sql: Sql, companyId: string): Promise<Member[]> {
    return sql.rows(MEMBERS, [companyId]);
  }

  /** Also holds back an invitation that is being accepted at this moment. */
  lockAll({ sql, companyId }: Write): Promise<Member[]> {
    return sql.rows(`${MEMBERS} FOR UPDATE`, [companyId]);
  }

  save({ sql }: Write, member: Member): void {
    membersTable.save(sql, [member]);
  }

  remove({ sql, companyId }: Write, memberId: string): void {
    void sql.defer("DELETE FROM members WHERE company_id = $1 AND id = $2", [
      companyId,
      memberId,
    ]);
  }

  /** The link stays, with its bookings and commission. */
  revokeAgentLinkOf({ sql, companyId }: Write, userId: string): void {
    void sql.defer(
      `UPDATE agent_links SET status = 'revoked'
       WHERE company_id = $1 AND agent_user_id = $2 AND status = 'active'`,
      [companyId, userId],
    );
  }
}
