import type { ThrottlerStorage } from "@nestjs/throttler";
import { LRUCache } from "lru-cache";

const MOST_CALLERS = 50_000;

/** One counter per caller and window. The throttler's own storage keeps something for every request. */
export class RequestCounts implements ThrottlerStorage {
  private readonly windows = new LRUCache<
    string,
    { hits: number; endsAt: number }
  >({
    max: MOST_CALLERS,
  });

  async increment(
    caller: string,
    windowMs: number,
    limit: number,
  ): ReturnType<ThrottlerStorage["increment"]> {
    const now = Date.now();
    let window = this.windows.get(caller);
    if (!window || window.endsAt <= now) {
      window = { hits: 0, endsAt: now + windowMs };
      this.windows.set(caller, window);
    }
    const secondsLeft = Math.ceil((window.endsAt - now) / 1000);
    return {
      totalHits: ++window.hits,
      isBlocked: window.hits > limit,
      timeToExpire: secondsLeft,
      timeToBlockExpire: secondsLeft,
    };
  }
}
