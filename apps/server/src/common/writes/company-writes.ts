import { Injectable } from "@nestjs/common";
import type { Announcement } from "@yacht-charter/protocol";
import { dateIn, type Company, type Occasion } from "@yacht-charter/rules";
import { v7 as newId } from "uuid";
import type { KeyedRequest } from "../access/caller.ts";
import { Clock } from "../clock.ts";
import { Database } from "../database/database.ts";
import type { Transaction } from "../database/transaction.ts";
import { ChangeFeed } from "./change-feed.ts";
import { earlierReply, storeReply } from "./idempotency.ts";

/** A caller, or the scheduler. */
export interface Actor {
  company: Company;
  email: string;
  keyed?: KeyedRequest;
}

export const systemActor = (company: Company): Actor => ({
  company,
  email: "system",
});

export interface Write {
  sql: Transaction;
  companyId: string;
  occasion: Occasion;
  /** Open devices hear it after the commit. */
  announce(...announcements: Announcement[]): void;
  /** Runs once, and not for a replayed request. */
  afterCommit(action: () => void): void;
}

/**
 * Every change to a company's data goes through here: one transaction that
 * honours the idempotency key, raises the company's revision and is then announced.
 *
 * Locks are taken in this order: key, company, bookings, agent link, yachts, counters.
 */
@Injectable()
export class CompanyWrites {
  constructor(
    private readonly database: Database,
    private readonly feed: ChangeFeed,
    private readonly clock: Clock,
  ) {}

  occasionFor({ company, email }: Actor): Occasion {
    const now = this.clock.now();
    return {
      company,
      by: email,
      now,
      today: dateIn(company.timeZone, now),
      newId,
    };
  }

  async run<Reply>(
    actor: Actor,
    work: (write: Write) => Promise<Reply>,
  ): Promise<Reply> {
    const { company, keyed } = actor;
    const { reply, committed } = await this.database.transaction(
      async (sql) => {
        const earlier = keyed && (await earlierReply(sql, company.id, keyed));
        if (earlier) return { reply: earlier.reply as Reply };

        const announcements: Announcement[] = [];
        const actions: (() => void)[] = [];
        const occasion = this.occasionFor(actor);
        const reply = await work({
          sql,
          companyId: company.id,
          occasion,
          announce: (...more) => announcements.push(...more),
          afterCommit: (action) => actions.push(action),
        });
        if (keyed) storeReply(sql, company.id, keyed, reply, occasion.now);
        const raised = sql.defer<{ revision: number }>(
          "UPDATE company_counters SET revision = revision + 1 WHERE company_id = $1 RETURNING revision",
          [company.id],
        );
        return { reply, committed: { raised, announcements, actions } };
      },
    );

    if (committed) {
      // A company that was just deleted has no counters.
      const revision = (await committed.raised)[0]?.revision ?? 0;
      this.feed.publish({
        companyId: company.id,
        revision,
        announcements: committed.announcements,
      });
      for (const action of committed.actions) action();
    }
    return reply;
  }
}
