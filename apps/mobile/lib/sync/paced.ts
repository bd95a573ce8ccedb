export interface Pace {
  /** Requests that come within this time share one run. */
  gatherMs: number;
  /** The pause after each run. */
  restMs?: number;
  signal: AbortSignal;
}

/** Returns a function that asks for a run of `task`. Runs never overlap, and no request goes unserved. */
export function paced(
  task: () => unknown,
  { gatherMs, restMs = 0, signal }: Pace,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wanted = false;
  let busy = false;
  signal.addEventListener("abort", () => clearTimeout(timer));

  function after(delayMs: number, step: () => unknown): void {
    if (!signal.aborted) timer = setTimeout(step, delayMs);
  }

  async function run(): Promise<void> {
    wanted = false;
    try {
      await task();
    } finally {
      after(restMs, () => {
        busy = false;
        if (wanted) request();
      });
    }
  }

  function request(): void {
    wanted = true;
    if (busy) return;
    busy = true;
    after(gatherMs, run);
  }
  return request;
}
