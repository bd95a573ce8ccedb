import type pg from "pg";
import { rethrowOutage, Sql, statement } from "./sql.ts";

/** Statements are pipelined: they run in the order given, without a round trip between them. */
export class Transaction extends Sql {
  /** Settles when all statements so far have, with the first failure if there was one. */
  private sent: Promise<unknown> = Promise.resolve();

  constructor(private readonly client: pg.Client) {
    super();
  }

  /** Sends a statement without waiting. If it fails, so does the next `rows` or the commit. */
  defer<Row>(text: string, values?: unknown[]): Promise<Row[]> {
    this.holdUntilNextTick();
    const rows = this.client
      .query(statement(text, values))
      .then((result) => result.rows as Row[], rethrowOutage);
    this.sent = this.sent.then(() => rows);
    rows.catch(() => undefined);
    this.sent.catch(() => undefined);
    return rows;
  }

  async rows<Row>(text: string, values?: unknown[]): Promise<Row[]> {
    const rows = this.defer<Row>(text, values);
    await this.sent;
    return rows;
  }

  /** Statements that are given together leave in one packet, and wake the database once. */
  private holdUntilNextTick(): void {
    const { stream } = this.client.connection;
    if (stream.writableCorked) return;
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
}
