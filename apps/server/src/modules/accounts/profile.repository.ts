import { Injectable } from "@nestjs/common";
import type { Membership } from "@yacht-charter/protocol";
import { Database } from "../../common/database/database.ts";

@Injectable()
export class ProfileRepository {
  constructor(private readonly database: Database) {}

  async exists(userId: string): Promise<boolean> {
    return (
      (await this.database.row("SELECT id FROM users WHERE id = $1", [
        userId,
      ])) !== undefined
    );
  }

  memberships(userId: string): Promise<Membership[]> {
    return this.database.rows(
      `SELECT id, name, role, currency, time_zone AS "timeZone", agent_link_id AS "agentLinkId"
       FROM company_access JOIN companies ON id = company_id
       WHERE user_id = $1 ORDER BY role = 'agent', created_at`,
      [userId],
    );
  }
}
