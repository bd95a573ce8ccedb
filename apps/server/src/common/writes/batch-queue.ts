import { zip } from "es-toolkit";

const LARGEST_BATCH = 50;

interface Waiting<Request, Result> {
  request: Request;
  claims: readonly unknown[];
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Runs one batch at a time per lane. A request starts at once if its lane is idle;
 * otherwise it joins the next batch in which nothing else claims what it claims.
 */
export class BatchQueue<Request, Result> {
  private readonly lanes = new Map<string, Waiting<Request, Result>[]>();

  constructor(
    private readonly runBatch: (requests: Request[]) => Promise<Result[]>,
  ) {}

  add(
    lane: string,
    request: Request,
    claims: readonly unknown[],
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const busy = this.lanes.get(lane);
      const waiting = { request, claims, resolve, reject };
      if (busy) busy.push(waiting);
      else void this.drain(lane, waiting);
    });
  }

  private async drain(
    lane: string,
    first: Waiting<Request, Result>,
  ): Promise<void> {
    this.lanes.set(lane, []);
    for (let batch = [first]; batch.length > 0; batch = this.takeBatch(lane)) {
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
