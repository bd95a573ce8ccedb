import { OfflineError } from "@yacht-charter/client";
import { Refusal } from "@yacht-charter/rules";

/** Reports an error that was caught, unless it is an ordinary refusal or a lost signal. */
export function reportError(error: unknown): void {
  if (!(error instanceof Refusal || error instanceof OfflineError))
    console.error(error);
}
