import { Injectable } from "@nestjs/common";
import { addHours, Refusal } from "@yacht-charter/rules";
import { Clock } from "./clock.ts";
import { Database } from "./database/database.ts";

export interface Quota {
  name: string;
  limit: number;
  hours: number;
  message: string;
}

/** Limits that are counted in the database, and so hold across servers. */
@Injectable()
export class Quotas {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async take(quota: Quota, holder: string): Promise<void> {
    const now = this.clock.now();
    const counted = await this.database.row<{ used: number }>(
      `INSERT INTO quotas AS q VALUES ($1, 1, $3)
       ON CONFLICT (key) DO UPDATE SET
         used = CASE WHEN q.resets_at <= $2 THEN 1 ELSE q.used + 1 END,
         resets_at = CASE WHEN q.resets_at <= $2 THEN $3 ELSE q.resets_at END
       RETURNING used`,
      [`${quota.name}:${holder}`, now, addHours(now, quota.hours)],
    );
    if (!counted || counted.used > quota.limit)
      throw new Refusal("too_many", quota.message);
  }
}
