import { Injectable } from "@nestjs/common";
import { Refusal } from "@yacht-charter/rules";
import { Semaphore } from "es-toolkit";
import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { workerFile } from "../../paths.ts";
import type { CheckedFile, CheckJob, CheckOutcome } from "./check-job.ts";

const THREADS = 2;
const HEAP_MB = 768;
const TIME_LIMIT_MS = 120_000;

/** Reads and checks a file in a thread of its own, with a limit on memory and time. */
@Injectable()
export class FileChecker {
  private readonly threads = new Semaphore(THREADS);

  /** The job is put together only when its turn comes, so that it is fresh and waits in little memory. */
  async check(
    prepare: () => Promise<CheckJob>,
  ): Promise<CheckedFile & { job: CheckJob }> {
    await this.threads.acquire();
    try {
      const job = await prepare();
      return { ...(await checkInThread(job)), job };
    } finally {
      this.threads.release();
    }
  }
}

async function checkInThread(job: CheckJob): Promise<CheckedFile> {
  const worker = new Worker(workerFile("import"), {
    workerData: job,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
  try {
    const [outcome] = (await once(worker, "message", {
      signal: AbortSignal.timeout(TIME_LIMIT_MS),
    })) as [CheckOutcome];
    if ("checked" in outcome) return outcome.checked;
    throw new Refusal(outcome.refused.code, outcome.refused.message);
  } catch (error) {
    const { code } = error as { code?: string };
    if (code !== "ERR_WORKER_OUT_OF_MEMORY" && code !== "ABORT_ERR")
      throw error;
    throw new Refusal(
      "too_large",
      "This file is too much to read at once. Split it, and import each part.",
    );
  } finally {
    await worker.terminate();
  }
}
