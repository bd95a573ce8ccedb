import { Injectable } from "@nestjs/common";
import { Database } from "../../common/database/database.ts";
import type { Access } from "./room.ts";

interface CompanyState {
  companyId: string;
  revision: number;
  timeZone: string;
}

@Injectable()
export class LiveRepository {
  constructor(private readonly database: Database) {}

  accessTo(companyId: string): Promise<Access[]> {
    return this.database.rows(
      `SELECT user_id AS "userId", agent_link_id AS "agentLinkId" FROM company_access WHERE company_id = $1`,
      [companyId],
    );
  }

  async statesOf(companyIds: string[]): Promise<Map<string, CompanyState>> {
    const states = await this.database.rows<CompanyState>(
      `SELECT id AS "companyId", revision, time_zone AS "timeZone"
       FROM companies JOIN company_counters ON company_id = id WHERE id = ANY($1)`,
      [companyIds],
    );
    return new Map(states.map((state) => [state.companyId, state]));
  }
}
