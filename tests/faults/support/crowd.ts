import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { ApiClient, ApiError, OfflineError } from "@yacht-charter/client";
import { Dice } from "../../sample/dice.ts";
import { Desk } from "./desk.ts";
import { scale } from "./scale.ts";
import type { Site } from "./site.ts";

const YACHTS = 4;
const RETRY_MS = 100;
const GIVE_UP_MS = 120_000;
/** What a well-formed request may rightly be told when another got there first. */
const FAIR_REFUSALS = [
  "booking_clash",
  "stale_version",
  "invoice_cap",
  "overpayment",
  "wrong_status",
];

/** Many clients at once on a few yachts of one company, each retrying with its key until it has an answer. */
export class Crowd extends EventEmitter {
  readonly tally = {
    operations: 0,
    saved: 0,
    refused: 0,
    unavailable: 0,
    cutOff: 0,
  };
  /** Answers that no client should ever get. */
  readonly surprises: string[] = [];
  desk: Desk;
  private owner;
  private clients: Promise<unknown>;
  private remaining = 0;
  private turn = 0;

  private constructor(private readonly site: Site) {
    super();
  }

  static async gather(site: Site) {
    const crowd = new Crowd(site);
    crowd.owner = await site.operator();
    const yachts = await Promise.all(
      Array.from({ length: YACHTS }, (_, n) =>
        crowd.owner.addYacht({ name: `Yacht ${n + 1}` }),
      ),
    );
    crowd.desk = new Desk(
      yachts,
      (name, request) => crowd.send(name, request),
      new Dice(String(scale.seed)),
    );
    return { crowd, owner: crowd.owner };
  }

  /** Resolves after `operations`, or once `stop` is called. */
  run(clients: number, operations = Infinity) {
    this.remaining = operations;
    const client = async () => {
      while (this.remaining-- > 0) await this.desk.act();
    };
    return (this.clients = Promise.all(
      Array.from({ length: clients }, client),
    ));
  }

  stop() {
    this.remaining = 0;
    return this.clients;
  }

  async savesMore(count: number) {
    const goal = this.tally.saved + count;
    const signal = AbortSignal.timeout(GIVE_UP_MS);
    while (this.tally.saved < goal) await once(this, "saved", { signal });
  }

  private async send(name, request) {
    const idempotencyKey = randomUUID();
    const deadline = Date.now() + GIVE_UP_MS;
    this.tally.operations++;
    while (Date.now() < deadline) {
      const { servers } = this.site;
      const api = new ApiClient({
        baseUrl: servers[this.turn++ % servers.length].url,
        tokens: this.owner.api.options.tokens,
      });
      try {
        const reply = await api.call(name, { ...request, idempotencyKey });
        this.tally.saved++;
        this.emit("saved");
        return reply;
      } catch (error) {
        if (error instanceof OfflineError) this.tally.cutOff++;
        else if (!(error instanceof ApiError)) throw error;
        else if (error.status === 503) this.tally.unavailable++;
        else return this.noteRefusal(name, error);
      }
      await sleep(RETRY_MS);
    }
    throw new Error(`No server answered ${name}.`);
  }

  private noteRefusal(name: string, { status, code, message }: ApiError) {
    this.tally.refused++;
    if (!FAIR_REFUSALS.includes(code))
      this.surprises.push(`${name}: ${status} ${code}: ${message}`);
  }
}
