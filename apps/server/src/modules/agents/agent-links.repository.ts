import { Injectable } from "@nestjs/common";
import { found, type AgentLink } from "@yacht-charter/rules";
import type { Sql } from "../../common/database/sql.ts";
import { agentLinksTable } from "../../common/database/tables.ts";
import type { Write } from "../../common/writes/company-writes.ts";

const LINK = `SELECT ${agentLinksTable.columns()} FROM agent_links WHERE company_id = $1 AND id = $2`;

@Injectable()
export class AgentLinksRepository {
  async get(
    sql: Sql,
    companyId: string,
    agentLinkId: string,
  ): Promise<AgentLink> {
    return found(
      await sql.row<AgentLink>(LINK, [companyId, agentLinkId]),
      "agent",
    );
  }

  async lock(
    { sql, companyId }: Write,
    agentLinkId: string,
  ): Promise<AgentLink> {
    return found(
      await sql.row<AgentLink>(`${LINK} FOR NO KEY UPDATE`, [
        companyId,
        agentLinkId,
      ]),
      "agent",
    );
  }
}
