import {
  alreadySaved,
  errorReply,
  parseRequest,
  routes,
  statusOf,
  successStatus,
  type RouteName,
  type RouteSpec,
} from "@yacht-charter/protocol";
import { Refusal } from "@yacht-charter/rules";
import { holderOf, occasionOf, seatOf } from "./access.ts";
import type { CompanyCall, FileReply, OpenCall, UserCall } from "./handler.ts";
import { handlers } from "./routes/index.ts";

type AnyHandler = (input: unknown, call: OpenCall) => unknown;

const hasParams = ({ path }: RouteSpec): number => Number(path.includes(":"));

/** Fixed paths come first, so that `/invoices/:id` does not swallow them. */
const table = (Object.entries(routes) as [RouteName, RouteSpec][])
  .sort(([, a], [, b]) => hasParams(a) - hasParams(b))
  .map(([name, route]) => ({
    name,
    route,
    pattern: new RegExp(
      `^${route.path.replaceAll(".", "\\.").replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`,
    ),
  }));

/** Answers one HTTP request, in the order of the real server: route, token, role, input, key. */
export function answer(base: OpenCall, url: URL, init: RequestInit): Response {
  try {
    const match = table.find(
      ({ route, pattern }) =>
        route.method === (init.method ?? "GET") && pattern.test(url.pathname),
    );
    if (!match) throw new Refusal("not_found", "There is no such route.");
    const { name, route, pattern } = match;
    const handler = handlers[name] as AnyHandler | undefined;
    if (!handler)
      throw new Refusal("unavailable", `The stand-in does not serve ${name}.`);

    const headers = new Headers(init.headers);
    const call = admit(base, route, headers);
    const input = parseRequest(route, {
      params: { ...pattern.exec(url.pathname)?.groups },
      query: Object.fromEntries([...url.searchParams]),
      body: route.upload ? init.body : parseJson(init.body),
    });
    const run = (): unknown => handler(input, call);
    const key = route.method !== "GET" && headers.get("Idempotency-Key");
    const scope = [url.pathname, name, headers.get("X-Company-Id"), key].join();
    return replyOf(
      route,
      key && "user" in call ? once(call, scope, input, run) : run(),
    );
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return json(statusOf(error.code), errorReply(error));
  }
}

function admit(
  base: OpenCall,
  { access }: RouteSpec,
  headers: Headers,
): OpenCall | UserCall | CompanyCall {
  if (access === "open") return base;
  const { store, live } = base;
  const token = headers.get("Authorization")?.replace("Bearer ", "") ?? "";
  const signedIn = { ...base, user: holderOf(store, token) };
  if (access === "user") return signedIn;

  const { user } = signedIn;
  const seat = seatOf(store, user, headers.get("X-Company-Id") ?? undefined);
  if (!access.includes(seat.role))
    throw new Refusal("forbidden", "Your role does not allow this.");
  const occasion = occasionOf(store, seat.tenant, user.email);
  return {
    ...signedIn,
    ...seat,
    occasion,
    viewer: { agentLinkId: seat.agentLinkId, today: occasion.today },
    announce: (...announcements) => live.announce(seat.tenant, announcements),
  };
}

/** A repeat gets the first reply. Refusals are not kept. */
function once(
  { store, user }: UserCall,
  key: string,
  input: unknown,
  run: () => unknown,
): unknown {
  const scope = `${user.id} ${key}`;
  const fingerprint = JSON.stringify(input);
  const first = store.replies.get(scope) ?? { fingerprint, reply: run() };
  if (first.fingerprint !== fingerprint) throw alreadySaved(first.reply);
  store.replies.set(scope, first);
  return first.reply;
}

function parseJson(body: RequestInit["body"]): unknown {
  try {
    return typeof body === "string" ? JSON.parse(body) : undefined;
  } catch {
    throw new Refusal("malformed", "The request is not valid JSON.");
  }
}

function replyOf(route: RouteSpec, reply: unknown): Response {
  const status = successStatus(route);
  if (route.reply) return json(status, reply);
  if (!route.download) return new Response(null, { status });
  const { fileName, content } = reply as FileReply;
  return new Response(content, {
    status,
    headers: {
      "Content-Type": route.download,
      // A feed is subscribed to, not saved.
      ...(route.access !== "open" && {
        "Content-Disposition": `attachment; filename="${fileName}"`,
      }),
    },
  });
}

function json(status: number, body: unknown): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { "Content-Type": "application/json" },
  });
}
