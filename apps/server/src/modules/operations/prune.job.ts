import { Injectable } from "@nestjs/common";
import { Cron, CronExpression } from "@nestjs/schedule";
import { limits } from "@yacht-charter/protocol";
import { addHours } from "@yacht-charter/rules";
import { Clock } from "../../common/clock.ts";
import { Database } from "../../common/database/database.ts";

const ROWS_PER_STEP = 2000;

/** A row goes once its `column` is `afterHours` in the past. */
const PERISHABLE = [
  { table: "sign_in_codes", column: "expires_at", afterHours: 0 },
  { table: "refresh_tokens", column: "expires_at", afterHours: 0 },
  { table: "mail_claims", column: "expires_at", afterHours: 1 },
  { table: "quotas", column: "resets_at", afterHours: 0 },
  {
    table: "idempotency_keys",
    column: "created_at",
    afterHours: limits.idempotencyDays * 24,
  },
];

/** Deletes what has expired, in short steps that wait for nobody, so any number of servers may run it. */
@Injectable()
export class PruneJob {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async run(): Promise<void> {
    for (const { table, column, afterHours } of PERISHABLE) {
      const cutOff = addHours(this.clock.now(), -afterHours);
      let deleted: unknown[];
      do {
        deleted = await this.database.rows(
          `DELETE FROM ${table} WHERE ctid = ANY (ARRAY(
             SELECT ctid FROM ${table} WHERE ${column} < $1 LIMIT ${ROWS_PER_STEP} FOR UPDATE SKIP LOCKED
           )) RETURNING 1`,
          [cutOff],
        );
      } while (deleted.length === ROWS_PER_STEP);
    }
  }
}
