import { setTimeout as sleep } from "node:timers/promises";
import { Injectable } from "@nestjs/common";
import { EMAIL_NOT_SENT } from "@yacht-charter/protocol";
import { Refusal } from "@yacht-charter/rules";
import type { Caller, KeyedRequest } from "../../common/access/caller.ts";
import { Database } from "../../common/database/database.ts";
import { earlierReplies, replayed } from "../../common/writes/idempotency.ts";
import { replyOf } from "../../common/writes/outcome.ts";

const LOOK_AGAIN_MS = 200;
const MOST_LOOKS = 25;

/** Extends an idempotency key over a mail, which no transaction can hold. */
@Injectable()
export class MailClaims {
  constructor(private readonly database: Database) {}

  /**
   * `send` must end in the caller's `CompanyWrites.run`, which stores its reply.
   * A repeat gets that reply, and waits for it if the mail is still on its way.
   */
  async once<Reply>(
    { company, keyed }: Caller,
    send: () => Promise<Reply>,
  ): Promise<Reply> {
    if (!keyed) return send();
    for (let looks = 0; looks < MOST_LOOKS; looks++) {
      const outcome = await this.claim(company.id, keyed);
      if (outcome === "ours")
        return send().finally(() => this.release(company.id, keyed));
      if (outcome !== "taken") return outcome.reply as Reply;
      await sleep(LOOK_AGAIN_MS);
    }
    throw new Refusal("email_not_sent", EMAIL_NOT_SENT, {
      reason: "An earlier try is still waiting for the mail server.",
    });
  }

  /** A claim lapses, in case its server died. */
  private claim(
    companyId: string,
    keyed: KeyedRequest,
  ): Promise<{ reply: unknown } | "ours" | "taken"> {
    return this.database.transaction(async (sql) => {
      const replies = await earlierReplies(sql, companyId, [keyed]);
      const earlier = replies.get(keyed.scope);
      if (earlier) return { reply: replyOf(replayed(earlier, keyed)) };
      const claimed = await sql.row(
        `INSERT INTO mail_claims VALUES ($1, $2, now() + interval '1 minute')
         ON CONFLICT (company_id, scope) DO UPDATE SET expires_at = EXCLUDED.expires_at
         WHERE mail_claims.expires_at < now()
         RETURNING scope`,
        [companyId, keyed.scope],
      );
      return claimed ? "ours" : "taken";
    });
  }

  private async release(companyId: string, keyed: KeyedRequest): Promise<void> {
    await this.database.rows(
      "DELETE FROM mail_claims WHERE company_id = $1 AND scope = $2",
      [companyId, keyed.scope],
    );
  }
}
