import { Injectable } from "@nestjs/common";
import type { Announcement } from "@yacht-charter/protocol";
import {
  newest,
  Refusal,
  type Company,
  type Occasion,
} from "@yacht-charter/rules";
import { zip } from "es-toolkit";
import { v7 as newId } from "uuid";
import type { KeyedRequest } from "../access/caller.ts";
import { Clock } from "../clock.ts";
import { Database } from "../database/database.ts";
import type { Transaction } from "../database/transaction.ts";
import { ChangeFeed } from "./change-feed.ts";
import { earlierReplies, replayed, storeReplies } from "./idempotency.ts";
import { replyOf, type Outcome } from "./outcome.ts";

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
      today: this.clock.todayIn(company.timeZone, now),
      newId,
    };
  }

  async run<Reply>(
    actor: Actor,
    work: (write: Write) => Promise<Reply>,
  ): Promise<Reply> {
    const outcomes = await this.runTogether([actor], async (write) => [
      await work(write),
    ]);
    return replyOf(outcomes[0] as Outcome<Reply>);
  }

  /**
   * Several requests to one company, with different keys, in one transaction. `work` gets
   * those that were not saved before, and must write nothing for one that it refuses.
   */
  async runTogether<Request extends Actor, Reply>(
    requests: readonly Request[],
    work: (write: Write, fresh: Request[]) => Promise<Outcome<Reply>[]>,
  ): Promise<Outcome<Reply>[]> {
    const companyId = newest(requests).company.id;
    const { outcomes, publish } = await this.database.transaction(
      async (sql) => {
        const earlier = await earlierReplies(
          sql,
          companyId,
          requests.flatMap(({ keyed }) => keyed ?? []),
        );
        const outcomes = new Map<Request, Outcome<Reply>>();
        for (const request of requests) {
          const { keyed } = request;
          const saved = keyed && earlier.get(keyed.scope);
          if (saved) outcomes.set(request, replayed<Reply>(saved, keyed));
        }
        const fresh = requests.filter((request) => !outcomes.has(request));
        if (fresh.length === 0) return { outcomes };

        const { write, seal } = this.begin(sql, newest(fresh));
        for (const [request, outcome] of zip(fresh, await work(write, fresh)))
          outcomes.set(request, outcome);
        const accepted = fresh.filter(
          (request) => !(outcomes.get(request) instanceof Refusal),
        );
        const toStore = accepted.flatMap((request) =>
          request.keyed
            ? { ...request.keyed, reply: outcomes.get(request) }
            : [],
        );
        storeReplies(sql, companyId, toStore, write.occasion.now);
        return { outcomes, publish: accepted.length > 0 ? seal() : undefined };
      },
    );
    await publish?.();
    return requests.map((request) => outcomes.get(request) as Outcome<Reply>);
  }

  /** `seal` is a write's last statement, and returns what is left to do after the commit. */
  private begin(
    sql: Transaction,
    actor: Actor,
  ): { write: Write; seal: () => () => Promise<void> } {
    const companyId = actor.company.id;
    const announcements: Announcement[] = [];
    const actions: (() => void)[] = [];
    return {
      write: {
        sql,
        companyId,
        occasion: this.occasionFor(actor),
        announce: (...more) => announcements.push(...more),
        afterCommit: (action) => actions.push(action),
      },
      seal: () => {
        const raised = sql.defer<{ revision: number }>(
          "UPDATE company_counters SET revision = revision + 1 WHERE company_id = $1 RETURNING revision",
          [companyId],
        );
        return async () => {
          // A company that was just deleted has no counters.
          const revision = (await raised)[0]?.revision ?? 0;
          this.feed.publish({ companyId, revision, announcements });
          for (const action of actions) action();
        };
      },
    };
  }
}
