import { OfflineError, type ApiError } from "@yacht-charter/client";
import { routes } from "@yacht-charter/protocol";
import { Refusal } from "@yacht-charter/rules";
import { loadSentry } from "./load-sentry";
import { scrubEvent } from "./scrub";

let sentry: ReturnType<typeof loadSentry> | undefined;

/** Without a DSN nothing is reported. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  sentry = loadSentry().then((sdk) => {
    sdk.init({
      dsn,
      beforeSend: scrubEvent,
      // A native crash does not pass through `beforeSend`, so nothing personal may be gathered at all.
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      attachScreenshot: false,
      attachViewHierarchy: false,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
    });
    return sdk;
  });
}

/** Reports an error that was caught, unless it is a refusal or a lost signal. */
export function reportError(error: unknown): void {
  if (error instanceof Refusal || error instanceof OfflineError) return;
  console.error(error);
  void sentry?.then((sdk) => sdk.captureException(error));
}

/** Only the route's pattern, the status and the code: the message may name a client. */
export function reportFailedCall({
  route: name,
  status,
  code,
}: ApiError): void {
  const route = `${routes[name].method} ${routes[name].path}`;
  void sentry?.then((sdk) =>
    sdk.captureEvent({
      level: status >= 500 ? "error" : "warning",
      tags: { route, status, code },
      fingerprint: [route, code],
    }),
  );
}
