import { Injectable } from "@nestjs/common";
import {
  found,
  type AgentLink,
  type InvitedAddress,
} from "@yacht-charter/rules";
import type { Sql } from "../../common/database/sql.ts";
import { agentLinksTable } from "../../common/database/tables.ts";
import type { Write } from "../../common/writes/company-writes.ts";

const LINKS = `SELECT ${agentLinksTable.columns()} FROM agent_links WHERE company_id = $1`;

@Injectable()
export class AgentLinksRepository {
  async get(
    sql: Sql,
    companyId: string,
    agentLinkId: string,
  ): Promise<AgentLink> {
    return found(
      await sql.row<AgentLink>(`${LINKS} AND id = $2`, [
        companyId,
        agentLinkId,
      ]),
      "agent",
    );
  }

  async lock(write: Write, agentLinkId: string): Promise<AgentLink> {
    return found((await this.lockAll(write, [agentLinkId]))[0], "agent");
  }

  /** In the order of their ids, so that two writers cannot deadlock. An unknown id is left out. */
  lockAll(
    { sql, companyId }: Write,
    agentLinkIds: readonly string[],
  ): Promise<AgentLink[]> {
    return sql.rows(`${LINKS} AND id = ANY($2) ORDER BY id FOR NO KEY UPDATE`, [
      companyId,
      agentLinkIds,
    ]);
  }

  all(sql: Sql, companyId: string): Promise<AgentLink[]> {
    return sql.rows(LINKS, [companyId]);
  }

  /** A new address has no row to lock, so invitations to it queue on its name. */
  async lockAddress(
    { sql, companyId }: Write,
    email: string,
  ): Promise<InvitedAddress> {
    void sql.defer("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", [
      `agent ${companyId} ${email}`,
    ]);
    const links = sql.defer<AgentLink>(
      `${LINKS} AND email = $2 FOR NO KEY UPDATE`,
      [companyId, email],
    );
    const known = await sql.row<Omit<InvitedAddress, "link">>(
      `SELECT (SELECT count(*) FROM agent_links WHERE company_id = $1) AS "agentCount",
         EXISTS (SELECT FROM members WHERE company_id = $1 AND email = $2 AND status <> 'expired') AS "isMember"`,
      [companyId, email],
    );
    return { ...found(known, "company"), link: (await links)[0] };
  }

  insert({ sql }: Write, link: AgentLink): void {
    agentLinksTable.insert(sql, [link]);
  }

  /** An upsert would set the email too, which is a key, and so block the bookings that refer to this link. */
  update({ sql, companyId }: Write, link: AgentLink): void {
    void sql.defer(
      `UPDATE agent_links SET name = $3, default_commission_pct = $4, commission_base = $5,
         max_open_options = $6, status = $7, invited_at = $8
       WHERE company_id = $1 AND id = $2`,
      [
        companyId,
        link.id,
        link.name,
        link.defaultCommissionPct,
        link.commissionBase,
        link.maxOpenOptions,
        link.status,
        link.invitedAt,
      ],
    );
  }
}
