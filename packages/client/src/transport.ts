import {
  errorReplySchema,
  routes,
  type RouteName,
  type RouteSpec,
} from "@yacht-charter/protocol";
import type { RefusalCode } from "@yacht-charter/rules";
import { ApiError, OfflineError } from "./errors.ts";
import type { KnownReplies } from "./known-replies.ts";

const NOT_MODIFIED = 304;
const TIMEOUT_MS = 12_000;
const FILE_TIMEOUT_MS = 180_000;

export interface TransportOptions {
  baseUrl: string;
  fetch?: typeof fetch;
  timeoutMs?: number;
}

export interface OutgoingRequest {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: { bytes: Uint8Array<ArrayBuffer>; mediaType: string };
  accessToken?: string;
  companyId?: string;
  idempotencyKey?: string;
}

export interface Download {
  bytes: Uint8Array<ArrayBuffer>;
  mediaType: string;
  fileName: string;
}

/** One HTTP exchange. The timeout covers the reply's body too, since a bad signal can stall either. */
export async function exchange(
  options: TransportOptions,
  name: RouteName,
  request: OutgoingRequest,
  known: KnownReplies,
): Promise<unknown> {
  const route: RouteSpec = routes[name];
  const send = options.fetch ?? fetch;
  const abort = new AbortController();
  const usualTimeout =
    route.upload || route.download ? FILE_TIMEOUT_MS : TIMEOUT_MS;
  const timer = setTimeout(
    () => abort.abort(),
    options.timeoutMs ?? usualTimeout,
  );
  const url = options.baseUrl + pathOf(route, request);
  const replyKey = `${route.method} ${url} ${request.companyId}`;
  const earlier = known.get(replyKey);
  let response: Response;
  let text: string;
  try {
    response = await send(url, {
      method: route.method,
      headers: {
        ...headersOf(request),
        ...(earlier && { "If-None-Match": earlier.etag }),
      },
      body:
        request.file?.bytes ??
        (request.body === undefined ? undefined : JSON.stringify(request.body)),
      signal: abort.signal,
    });
    if (response.ok && route.download)
      return await downloadOf(response, route.download);
    text = await response.text();
  } catch (error) {
    throw new OfflineError(error);
  } finally {
    clearTimeout(timer);
  }

  if (earlier && response.status === NOT_MODIFIED)
    return parseJson(earlier.text);
  const reply = parseJson(text);
  if (!response.ok) throw errorOf(name, response.status, reply);
  // A marina's Wi-Fi login page answers 200 in the server's place.
  if (route.reply && reply === undefined) throw new OfflineError();
  const etag = response.headers.get("ETag");
  if (etag && route.method === "GET") known.keep(replyKey, { etag, text });
  return reply;
}

function pathOf(
  route: RouteSpec,
  { params = {}, query = {} }: OutgoingRequest,
): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ""),
  );
  const given = Object.entries(query).flatMap(([key, value]) =>
    value === undefined ? [] : [[key, String(value)]],
  );
  return given.length > 0
    ? `${path}?${new URLSearchParams(given).toString()}`
    : path;
}

function headersOf(request: OutgoingRequest): Record<string, string> {
  return {
    ...(request.accessToken && {
      Authorization: `Bearer ${request.accessToken}`,
    }),
    ...(request.companyId && { "X-Company-Id": request.companyId }),
    ...(request.idempotencyKey && {
      "Idempotency-Key": request.idempotencyKey,
    }),
    ...(request.body !== undefined && { "Content-Type": "application/json" }),
    ...(request.file && { "Content-Type": request.file.mediaType }),
  };
}

async function downloadOf(
  response: Response,
  mediaType: string,
): Promise<Download> {
  const fileName = /filename="([^"]+)"/.exec(
    response.headers.get("Content-Disposition") ?? "",
  )?.[1];
  return {
    bytes: new Uint8Array(await response.arrayBuffer()),
    mediaType,
    fileName: fileName ?? "download",
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function errorOf(name: RouteName, status: number, reply: unknown): ApiError {
  const error = errorReplySchema.safeParse(reply).data?.error;
  return new ApiError(
    name,
    status,
    error
      ? { ...error, code: error.code as RefusalCode }
      : {
          code: "unavailable",
          message: "The server is not answering properly. Try again shortly.",
          details: {},
        },
  );
}
