import type { IncomingMessage, Server, ServerResponse } from "node:http";

const HEADERS_MS = 15_000;
const SILENCE_MS = 30_000;
/** Long enough to upload the largest import on a weak signal. */
const WHOLE_REQUEST_MS = 180_000;
/** Longer than the usual proxy's 60 s, so that the proxy is the one to hang up. */
const KEEP_ALIVE_MS = 65_000;
const DRAIN_MS = 8000;

/** Call this before the server listens. */
export function dropSlowClients(server: Server): void {
  Object.assign(server, {
    connectionsCheckingInterval: 5000,
    headersTimeout: HEADERS_MS,
    requestTimeout: WHOLE_REQUEST_MS,
    keepAliveTimeout: KEEP_ALIVE_MS,
    timeout: SILENCE_MS,
  });
  server.on("request", (_request, response) =>
    response.on("timeout", dropUnlessServerIsWorking),
  );
}

function dropUnlessServerIsWorking(this: ServerResponse): void {
  if (!this.req.complete || this.writableLength > 0) this.destroy();
}

/** Lets the requests in flight finish while `close` runs, and hangs up on each caller as soon as theirs has. */
export async function drain(
  server: Server,
  close: () => Promise<void>,
): Promise<void> {
  server.prependListener(
    "request",
    (_request: IncomingMessage, response: ServerResponse) =>
      response.setHeader("Connection", "close"),
  );
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await close().finally(() => {
    clearInterval(sweep);
    clearTimeout(deadline);
  });
}
