import { zip } from "es-toolkit";
import { setImmediate } from "node:timers/promises";

const LARGEST_BATCH = 50;

interface Waiting<Request, Result> {
  request: Request;
  claims: readonly unknown[];
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Runs one batch at a time per lane. A request joins the next batch in which
 * nothing else claims what it claims, and never one that has already started.
 */
export class BatchQueue<Request, Result> {
  private readonly lanes = new Map<string, Waiting<Request, Result>[]>();

  constructor(
    private readonly runBatch: (requests: Request[]) => Promise<Result[]>,
  ) {}

  add(
    lane: string,
    request: Request,
    claims: readonly unknown[] = [],
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const busy = this.lanes.get(lane);
      const waiting = { request, claims, resolve, reject };
      if (busy) return void busy.push(waiting);
      this.lanes.set(lane, [waiting]);
      void this.drain(lane);
    });
  }

  private async drain(lane: string): Promise<void> {
    while (this.lanes.get(lane)?.length) {
      // Requests that have already reached this machine get to join.
      await setImmediate();
      const batch = this.takeBatch(lane);
      try {
        const results = await this.runBatch(
          batch.map(({ request }) => request),
        );
        for (const [{ resolve }, result] of zip(batch, results))
          resolve(result);
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    this.lanes.delete(lane);
  }

  private takeBatch(lane: string): Waiting<Request, Result>[] {
    const claimed = new Set<unknown>();
    const batch: Waiting<Request, Result>[] = [];
    const rest: Waiting<Request, Result>[] = [];
    for (const waiting of this.lanes.get(lane) ?? []) {
      const fits =
        batch.length < LARGEST_BATCH &&
        !waiting.claims.some((claim) => claimed.has(claim));
      (fits ? batch : rest).push(waiting);
      if (fits) for (const claim of waiting.claims) claimed.add(claim);
    }
    this.lanes.set(lane, rest);
    return batch;
  }
}
