import { Injectable, type OnModuleInit } from "@nestjs/common";
import { forEveryone, type Announcement } from "@yacht-charter/protocol";
import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { Database } from "../database/database.ts";

/** One committed transaction of one company. */
export interface Change {
  companyId: string;
  revision: number;
  announcements: Announcement[];
}

const CHANNEL = "company_changes";
const BATCH_MS = 5;
/** NOTIFY takes less than 8,000 bytes. */
const PAYLOAD_BYTES = 7900;

/**
 * Tells this server and all others of committed changes. NOTIFY goes out after
 * the commit, because inside it would make all transactions queue. A crash in
 * between loses the message; listeners notice that by the gap in revisions.
 */
@Injectable()
export class ChangeFeed
  extends EventEmitter<{ change: [Change]; reconnected: [] }>
  implements OnModuleInit
{
  private readonly serverId = randomUUID();
  private readonly outbox: string[] = [];

  constructor(private readonly database: Database) {
    super();
  }

  onModuleInit(): void {
    this.database.engine.listen?.(
      CHANNEL,
      (payload) => {
        const [origin, ...changes] = payload.split("\n");
        if (origin !== this.serverId)
          for (const change of changes)
            this.emit("change", JSON.parse(change) as Change);
      },
      () => this.emit("reconnected"),
    );
  }

  publish(change: Change): void {
    this.emit("change", change);
    if (!this.database.engine.listen) return;
    const whole = JSON.stringify(change);
    const brief = (): string =>
      JSON.stringify({
        ...change,
        announcements: [forEveryone({ type: "resync" })],
      });
    if (this.outbox.push(whole.length > PAYLOAD_BYTES ? brief() : whole) === 1)
      setTimeout(() => this.flush(), BATCH_MS);
  }

  private flush(): void {
    const payloads: string[] = [];
    for (const change of this.outbox.splice(0)) {
      const last = payloads.at(-1);
      if (last && last.length + change.length < PAYLOAD_BYTES)
        payloads[payloads.length - 1] = `${last}\n${change}`;
      else payloads.push(`${this.serverId}\n${change}`);
    }
    this.database
      .rows("SELECT pg_notify($1, payload) FROM unnest($2::text[]) payload", [
        CHANNEL,
        payloads,
      ])
      .catch(() => undefined);
  }
}
