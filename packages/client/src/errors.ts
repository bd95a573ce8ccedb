import type { RouteName } from "@yacht-charter/protocol";
import { Refusal, type RefusalCode } from "@yacht-charter/rules";

/** The server answered, and said no. */
export class ApiError extends Refusal {
  constructor(
    readonly route: RouteName,
    readonly status: number,
    error: {
      code: RefusalCode;
      message: string;
      details: Record<string, unknown>;
    },
  ) {
    super(error.code, error.message, error.details);
    this.name = "ApiError";
  }
}

export const OFFLINE_MESSAGE = "You are offline; changes cannot be saved.";

/** No answer came, so a write may or may not have been saved. Retry with the same idempotency key. */
export class OfflineError extends Error {
  constructor(cause?: unknown) {
    super(OFFLINE_MESSAGE, { cause });
    this.name = "OfflineError";
  }
}
