import { setTimeout as sleep } from "node:timers/promises";
import { Injectable } from "@nestjs/common";
import { limits } from "@yacht-charter/protocol";
import type { Caller, KeyedRequest } from "../access/caller.ts";
import { Database } from "../database/database.ts";
import { earlierReplies, replayed } from "../writes/idempotency.ts";
import { replyOf } from "../writes/outcome.ts";
import { isSurelyUnsent, unconfirmed } from "./mail-failures.ts";

const LOOK_AGAIN_MS = 200;
const MOST_LOOKS = 25;

/** Extends an idempotency key over a mail, which no transaction can hold. */
@Injectable()
export class MailClaims {
  constructor(private readonly database: Database) {}

  /**
   * `send` must end in the caller's `CompanyWrites.run`, which stores its reply.
   * A repeat gets that reply, and waits for it if the mail is still on its way.
   * Once `beforeHandOver` is called, the key sends no other mail unless this one was refused.
   */
  async once<Reply>(
    { company, keyed }: Caller,
    send: (beforeHandOver?: () => Promise<void>) => Promise<Reply>,
  ): Promise<Reply> {
    if (!keyed) return send();
    for (let looks = 0; looks < MOST_LOOKS; looks++) {
      const outcome = await this.claim(company.id, keyed);
      if (outcome === "ours") return this.sendClaimed(company.id, keyed, send);
      if (outcome !== "taken") return outcome.reply as Reply;
      await sleep(LOOK_AGAIN_MS);
    }
    throw unconfirmed();
  }

  private async sendClaimed<Reply>(
    companyId: string,
    keyed: KeyedRequest,
    send: (beforeHandOver: () => Promise<void>) => Promise<Reply>,
  ): Promise<Reply> {
    let handedOver = false;
    try {
      const reply = await send(async () => {
        await this.keep(companyId, keyed);
        handedOver = true;
      });
      await this.release(companyId, keyed);
      return reply;
    } catch (error) {
      if (!handedOver || isSurelyUnsent(error))
        await this.release(companyId, keyed);
      throw error;
    }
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

  /** For as long as the key lasts, so that it outlives a server that dies now. */
  private async keep(companyId: string, keyed: KeyedRequest): Promise<void> {
    await this.database.rows(
      "UPDATE mail_claims SET expires_at = now() + make_interval(days => $3) WHERE company_id = $1 AND scope = $2",
      [companyId, keyed.scope, limits.idempotencyDays],
    );
  }

  private async release(companyId: string, keyed: KeyedRequest): Promise<void> {
    await this.database.rows(
      "DELETE FROM mail_claims WHERE company_id = $1 AND scope = $2",
      [companyId, keyed.scope],
    );
  }
}
