import { gunzipSync } from "node:zlib";
import { get } from "node:http";
import { routes } from "@yacht-charter/protocol";
import { refusalOf } from "@yacht-charter/test-kit/people";
import { describe, expect, test, vi } from "vitest";
import { logger } from "../../src/common/logger.ts";
import { readSettings } from "../../src/common/settings.ts";
import { PruneJob } from "../../src/modules/operations/prune.job.ts";
import { onPostgres, useServer } from "../support/test-server.ts";

const LIMIT = 40;
const server = useServer({
  TRUST_PROXY: "true",
  RATE_LIMIT_PER_MINUTE: String(LIMIT),
});

/** As a proxy would pass it on. These addresses are reserved for examples, and only ever appear in this header. */
const from = (address: string) => ({ "X-Forwarded-For": address });

test("health names the database, and replies are private to their origin", async () => {
  const response = await fetch(`${server.url}/health`, {
    headers: { Origin: "https://elsewhere.example" },
  });
  expect(await response.json()).toMatchObject({
    status: "ok",
    database: onPostgres ? "postgresql" : "embedded",
  });

  const headers = Object.fromEntries(response.headers);
  expect(headers).toMatchObject({
    "cache-control": "no-store",
    "x-content-type-options": "nosniff",
  });
  expect(Object.keys(headers).join()).not.toMatch(
    /access-control|x-powered-by|strict-transport/,
  );
});

test("the OpenAPI document describes every route, with its roles, headers and refusals", async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const described = Object.values(paths).flatMap(Object.values);
  expect(described.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(routes).sort(),
  );

  const booking = paths["/bookings"].post;
  expect(booking.description).toBe("Roles: owner, staff, agent.");
  expect(booking.parameters.map(({ name }) => name)).toEqual([
    "X-Company-Id",
    "Idempotency-Key",
  ]);
  expect(Object.keys(booking.responses)).toEqual(
    expect.arrayContaining(["201", "401", "409", "422"]),
  );
  const { extras } =
    booking.requestBody.content["application/json"].schema.properties;
  expect(extras).toMatchObject({
    maxItems: 100,
    items: { required: ["label", "amount"] },
  });
});

test("replies are compressed, except for callers on this machine", async () => {
  const download = (headers) =>
    new Promise((resolve) =>
      get(
        `${server.url}/openapi.json`,
        { headers: { "Accept-Encoding": "gzip", ...headers } },
        async (response) => resolve(Buffer.concat(await response.toArray())),
      ),
    );
  const plain = await download({});
  const packed = await download(from("192.0.2.1"));
  expect(packed.length).toBeLessThan(plain.length / 5);
  expect(gunzipSync(packed).toString()).toBe(plain.toString());
});

test("the rate limit counts each user across routes, and each address before sign-in", async () => {
  const [busy, other] = [await server.signIn(), await server.operator()];
  for (let call = 0; call < LIMIT; call++) await busy.api.call("getMe");
  expect((await refusalOf(busy.api.call("listYachts"))).status).toBe(429);
  await other.api.call("getMe");

  const knock = (address: string) =>
    fetch(`${server.url}/me`, { headers: from(`192.0.2.9, ${address}`) });
  for (let call = 0; call < LIMIT; call++)
    expect((await knock("192.0.2.2")).status).toBe(401);
  const refused = await knock("192.0.2.2");
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get("Retry-After"))).toBeGreaterThan(0);
  expect((await knock("192.0.2.3")).status).toBe(401);
  expect(
    (await fetch(`${server.url}/health`, { headers: from("192.0.2.2") }))
      .status,
  ).toBe(200);

  const aMinuteOn = vi.spyOn(Date, "now").mockReturnValue(Date.now() + 60_000);
  await busy.api.call("getMe").finally(() => aMinuteOn.mockRestore());
});

test("the log has each request's id and route, and no token or client data", async ({
  onTestFinished,
}) => {
  const lines = [];
  const stderr = vi
    .spyOn(process.stderr, "write")
    .mockImplementation((line) => lines.push(line) > 0);
  logger.level = "info";
  onTestFinished(() => {
    stderr.mockRestore();
    logger.level = "warn";
  });

  const owner = await server.operator();
  await owner.book(await owner.addYacht(), { clientName: "Horvat" });
  await fetch(`${server.url}/feeds/Horvat.ics`);
  await server
    .sql("SELECT $1::text::uuid", ["Horvat"])
    .catch((err) => logger.error({ err }, "Failed"));
  const search = await fetch(`${server.url}/bookings?q=Horvat`, {
    headers: { Authorization: `Bearer ${owner.tokens.accessToken}` },
  });

  await expect
    .poll(() => lines.map((line) => JSON.parse(line)).at(-1))
    .toMatchObject({
      requestId: search.headers.get("X-Request-Id"),
      method: "GET",
      route: "/bookings",
      status: 200,
      companyId: owner.company.id,
    });
  expect(lines.join()).toContain("22P02");
  for (const secret of ["Horvat", owner.email, ...Object.values(owner.tokens)])
    expect(lines.join()).not.toContain(secret);
});

test("codes, quotas, idempotency keys and refresh tokens are pruned once they are no use", async () => {
  const owner = await server.operator();
  const body = {
    yachtId: (await owner.addYacht()).id,
    startDate: "2027-06-01",
    endDate: "2027-06-08",
  };
  await owner.api.call("createBooking", {
    body: { ...body, status: "blocked" },
    idempotencyKey: "once",
  });
  const leftOn = async (instant: string) => {
    server.clock.set(instant);
    await server.get(PruneJob).run();
    const tables = [
      "sign_in_codes",
      "quotas",
      "idempotency_keys",
      "refresh_tokens",
    ];
    const rows = await server.sql(
      tables
        .map((table) => `SELECT '${table}' AS name FROM ${table}`)
        .join(" UNION "),
    );
    return rows.map(({ name }) => name).sort();
  };

  expect(await leftOn("2027-03-10T09:01Z")).toHaveLength(4);
  expect(await leftOn("2027-03-16")).toEqual([
    "idempotency_keys",
    "refresh_tokens",
  ]);
  expect(await leftOn("2027-03-18")).toEqual(["refresh_tokens"]);
  expect(await leftOn("2027-07-01")).toEqual([]);
});

describe("settings", () => {
  test.each([
    ["", 0],
    ["false", 0],
    ["true", 1],
    ["2", 2],
    ["loopback, 192.0.2.0/24", ["loopback", "192.0.2.0/24"]],
  ])("TRUST_PROXY=%s", (given, meaning) => {
    expect(readSettings({ TRUST_PROXY: given }).TRUST_PROXY).toEqual(meaning);
  });

  test.each([
    ["PORT", "70000"],
    ["DATABASE_URL", "mysql://localhost/yacht"],
    ["SMTP_URL", "localhost:25"],
    ["PUBLIC_URL", "charter.example.com"],
    ["RATE_LIMIT_PER_MINUTE", "0"],
    ["TRUST_PROXY", "sometimes"],
    ["LOG_LEVEL", "loud"],
  ])("a bad %s is named", (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(
      new RegExp(`^${name} must `),
    );
  });
});
