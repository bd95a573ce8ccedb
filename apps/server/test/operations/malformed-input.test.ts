import {
  errorReplySchema,
  limits,
  routes,
  type RouteSpec,
} from "@yacht-charter/protocol";
import { addDays } from "@yacht-charter/rules";
import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { openApiDocument } from "../../src/modules/operations/openapi.ts";
import { useServer } from "../support/test-server.ts";
import {
  damaged,
  damageTo,
  placesIn,
  UNREADABLE_BODIES,
} from "./hostile-input.ts";

const RUNS_PER_FIELD = Number(process.env.RUNS_PER_FIELD ?? 4);
const SEED = Number(process.env.SEED ?? 2027);

const server = useServer();
const operations = Object.fromEntries(
  Object.values(openApiDocument().paths)
    .flatMap(Object.values)
    .map((operation) => [operation.operationId, operation]),
);

let owner;
let weeks = 0;
beforeAll(async () => void (owner = await server.operator()));

/** One of everything for a route to act on, by the names that requests use. */
async function freshRecords(route: RouteSpec) {
  // These can remove the company or the account, or add a second company.
  const { api, addYacht, book } =
    route.method === "DELETE" || route.access === "user"
      ? await server.operator()
      : owner;
  const invite = (name, body) =>
    api.call(name, { body: { email: `guest${weeks++}@example.com`, ...body } });
  const needs = (pattern: RegExp) => pattern.test(route.path);
  const agent =
    needs(/^\/(agents|payouts|bookings)/) &&
    (await invite("inviteAgent", { defaultCommissionPct: 10 }));
  const member =
    needs(/^\/members/) && (await invite("inviteMember", { role: "staff" }));
  const yacht = await addYacht();
  const booking = await book(yacht, { agentLinkId: agent?.id, taxRatePct: 13 });
  const [invoice] = booking.invoices;
  const money = { amount: 100, date: "2027-03-09" };
  const payment =
    needs(/^\/(payments|refunds)/) &&
    (await api.call("recordPayment", {
      body: { ...money, invoiceId: invoice.id, method: "cash" },
    }));
  if (needs(/^\/refunds/))
    await api.call("creditInvoice", {
      params: { id: invoice.id },
      body: { amount: invoice.amount, reason: "Cancelled" },
    });
  const payout =
    needs(/^\/payouts/) &&
    (await api.call("recordPayout", { params: { id: agent.id }, body: money }));
  const byPath = {
    yachts: yacht,
    bookings: booking,
    invoices: invoice,
    payments: payment,
    agents: agent,
    members: member,
    payouts: payout,
  };
  return {
    token: api.options.tokens.get().accessToken,
    id: (byPath[route.path.split("/")[1]] ?? yacht).id,
    yachtId: yacht.id,
    bookingId: booking.id,
    invoiceId: invoice.id,
    agentLinkId: agent?.id,
  };
}

/** A value that fits the schema, and where it matters also the rules. */
function sampleOf(schema, name: string, known: Record<string, unknown>) {
  if (name in known) return known[name];
  if (schema.anyOf) return sampleOf(schema.anyOf[0], name, known);
  if (schema.enum) return schema.enum[1] ?? schema.enum[0];
  if (schema.items) return [sampleOf(schema.items, "", known)];
  if (schema.properties)
    return Object.fromEntries(
      Object.entries(schema.properties).map(([key, inner]) => [
        key,
        sampleOf(inner, key, known),
      ]),
    );
  if (/email/i.test(name)) return `guest${weeks}@example.com`;
  if (/Time$/.test(name)) return "17:00";
  const byFormat = {
    date: "2027-03-09",
    "date-time": "2027-03-12T12:00:00Z",
    uuid: known.yachtId,
  };
  const byType = {
    boolean: true,
    string: "Aurora",
    number: 10,
    integer: schema.default ?? Math.max(schema.minimum ?? 0, 2),
  };
  return byFormat[schema.format] ?? byType[[schema.type].flat()[0]];
}

async function wellFormed(name: string, records) {
  const { parameters = [], requestBody } = operations[name];
  const startDate = addDays("2028-01-01", 7 * (weeks++ % 5000));
  const [{ version }] = await server.sql(
    "SELECT max(version) AS version FROM bookings WHERE id = $1",
    [records.bookingId],
  );
  const known = {
    ...records,
    ...{
      startDate,
      endDate: addDays(startDate, 7),
      version,
      cursor: "",
      basePrice: 10_000,
      commissionKept: 0,
    },
    ...{
      currency: "EUR",
      timeZone: "Europe/Zagreb",
      iban: "",
      bic: "",
      code: "123456",
      berths: 10,
      taxRatePct: 13,
      nextInvoiceSeq: 100_000,
    },
    "X-Company-Id": "",
    "Idempotency-Key": `key-${weeks}`,
  };
  const inQuery = { ...known, from: "2027-05-01", to: "2027-07-01" };
  const part = (place: string) =>
    Object.fromEntries(
      parameters
        .filter((each) => each.in === place)
        .map((each) => [each.name, sampleOf(each.schema, each.name, inQuery)]),
    );
  const schema = requestBody?.content["application/json"]?.schema;
  return {
    path: part("path"),
    query: part("query"),
    header: { Authorization: `Bearer ${records.token}`, ...part("header") },
    body: schema && sampleOf(schema, "", { ...known, to: "guest@example.com" }),
  };
}

const asText = (value: unknown) =>
  typeof value === "string" ? value : JSON.stringify(value ?? "");

/** The server may accept or refuse, but a refusal has the API's shape, saves nothing, and is never its own fault. */
async function send(
  route: RouteSpec,
  { path, query, header, body },
  rawBody?: BodyInit,
) {
  const address = route.path.replace(/:(\w+)/g, (_, name) =>
    asText(path[name]).toWellFormed().replace(/[^%]+/gu, encodeURIComponent),
  );
  const search = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map((each) => [name, asText(each)]),
  );
  const headers = Object.entries(header).map(([name, value]) => [
    name,
    asText(value).replace(/[^ -~]/g, "é"),
  ]);
  const saves = () => server.sql("SELECT sum(revision) FROM company_counters");

  const before = await saves();
  const response = await fetch(
    `${server.url}${address}?${new URLSearchParams(search)}`,
    {
      method: route.method,
      headers,
      body: rawBody ?? JSON.stringify(body),
      redirect: "manual",
    },
  );
  const reply = await response.text();
  expect(response.status, reply.slice(0, 200)).toBeLessThan(500);
  if (response.status >= 400) {
    errorReplySchema.parse(JSON.parse(reply));
    expect(await saves()).toEqual(before);
  }
  return response.status;
}

test.for(Object.entries<RouteSpec>(routes))(
  "%s never fails on malformed or extreme input",
  async ([name, route]) => {
    const records = await freshRecords(route);
    const sample = await wellFormed(name, records);
    await fc.assert(
      fc.asyncProperty(damageTo(sample), async (changes) => {
        await send(route, damaged(await wellFormed(name, records), changes));
      }),
      {
        seed: SEED,
        numRuns: RUNS_PER_FIELD * placesIn(sample).length,
        endOnFailure: true,
      },
    );
    if (!route.body && !route.upload) return;

    const request = await wellFormed(name, await freshRecords(route));
    for (const [body, headers] of UNREADABLE_BODIES)
      await send(
        route,
        { ...request, header: { ...request.header, ...headers } },
        body,
      );
    const tooLarge = " ".repeat(
      1 + (route.upload ? limits.uploadBytes : limits.bodyBytes),
    );
    const fresh =
      route.method === "DELETE"
        ? await wellFormed(name, await freshRecords(route))
        : request;
    expect(await send(route, fresh, tooLarge)).toBe(413);
  },
);
