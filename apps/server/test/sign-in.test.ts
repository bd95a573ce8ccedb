import { ApiClient, memoryTokens } from "@yacht-charter/client";
import { inventedEmail, refusalOf } from "@yacht-charter/test-kit/people";
import { expect, test } from "vitest";
import { useServer } from "./support/test-server.ts";

const server = useServer();
const stranger = () =>
  new ApiClient({ baseUrl: server.url, tokens: memoryTokens() });

async function withCode(email = inventedEmail()) {
  const reply = await stranger().call("requestCode", { body: { email } });
  const code = (await server.mailbox.take(email)).subject.slice(0, 6);
  const verify = (typed = code) =>
    stranger().call("verifyCode", {
      body: { email: ` ${email.toUpperCase()} `, code: typed },
    });
  return {
    email,
    reply,
    code,
    verify,
    wrong: code === "000000" ? "000001" : "000000",
  };
}

test("a code works once, whatever the address's case, and is stored only as a hash", async () => {
  const { verify, code, email, reply } = await withCode();
  expect(
    await server.sql(
      "SELECT FROM sign_in_codes WHERE email = $1 AND code_hash <> $2",
      [email, code],
    ),
  ).toHaveLength(1);
  const { refreshToken } = await verify();
  expect(
    await server.sql("SELECT FROM refresh_tokens WHERE token_hash = $1", [
      refreshToken,
    ]),
  ).toEqual([]);
  expect((await refusalOf(verify())).status).toBe(401);
  expect((await withCode(email)).reply).toEqual(reply);
});

test("a code ends after five tries, or after ten minutes", async () => {
  const guessed = await withCode();
  await Promise.all(
    Array.from({ length: 5 }, () => refusalOf(guessed.verify(guessed.wrong))),
  );
  expect((await refusalOf(guessed.verify())).status).toBe(401);
  const late = await withCode();
  server.clock.set("2027-03-10T09:10Z");
  expect((await refusalOf(late.verify())).status).toBe(401);
});

test("an address gets ten codes an hour", async () => {
  const body = { email: inventedEmail() };
  await Promise.all(
    Array.from({ length: 10 }, () => stranger().call("requestCode", { body })),
  );
  expect(
    (await refusalOf(stranger().call("requestCode", { body }))).status,
  ).toBe(429);
  server.clock.set("2027-03-10T10:00Z");
  expect(await stranger().call("requestCode", { body })).toEqual({
    delivery: "email",
  });
});

test("a refresh can be repeated until sign-out", async () => {
  const { api, tokens } = await server.signIn();
  const body = { refreshToken: tokens.refreshToken };
  for (let count = 0; count < 2; count++)
    expect(await api.call("refreshTokens", { body })).toMatchObject(body);
  await api.call("signOut", { body });
  expect((await refusalOf(api.call("refreshTokens", { body }))).status).toBe(
    401,
  );
});

test("a company is created once per key, and someone with two must name one", async () => {
  const { api } = await server.signIn();
  const body = {
    name: "Adria Sails",
    currency: "eur",
    invoicePrefix: "ADR",
    taxRatePct: 13,
  };
  const create = (idempotencyKey) =>
    api.call("createCompany", { body, idempotencyKey });
  const first = await create("one");
  expect(await create("one")).toEqual(first);
  expect(await api.call("getCompany")).toEqual(first);
  await create("two");
  expect((await api.call("getMe")).companies.map(({ role }) => role)).toEqual([
    "owner",
    "owner",
  ]);
  expect((await refusalOf(api.call("getCompany"))).message).toContain(
    "X-Company-Id",
  );
});

test.each([
  [400, "malformed", "{"],
  [413, "too_large", JSON.stringify({ email: "x".repeat(300_000) })],
  [422, "invalid_input", "[]"],
])("an unusable body gets %d", async (status, code, body) => {
  const response = await fetch(`${server.url}/auth/email`, {
    method: "POST",
    body,
  });
  expect([response.status, (await response.json()).error.code]).toEqual([
    status,
    code,
  ]);
});
