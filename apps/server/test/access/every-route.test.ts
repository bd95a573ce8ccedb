import { lacksPoppler } from "@yacht-charter/test-kit/poppler";
import { listen } from "@yacht-charter/test-kit/live";
import { beforeAll, expect, test, vi } from "vitest";
import { pdfText } from "../documents/read-pdf.ts";
import { useServer } from "../support/test-server.ts";
import { expectations, farewells } from "./expectations.ts";
import { MARK, setScene } from "./scene.ts";

const server = useServer();
let scene;
let sockets;
/** The routes where staff did see marked data, which shows that a leak would be seen too. */
const revealing = new Set<string>();

beforeAll(async () => {
  scene = await setScene(server);
  const { owner, agent, stranger } = scene;
  sockets = {
    owner: await listen(server.url, owner, owner.company.id),
    agent: await listen(server.url, agent, owner.company.id),
    stranger: await listen(server.url, stranger, stranger.company.id),
  };
});

const secretsIn = (text: string) =>
  scene.secrets.filter((secret) =>
    text.toLowerCase().includes(secret.toLowerCase()),
  );

async function send(route, { query, body, csv, ...params }, person, company) {
  const [method, template] = route.split(" ");
  const path = template.replace(/{(\w+)}/g, (_, name) => params[name]);
  const response = await fetch(
    `${server.url}${path}?${new URLSearchParams(query)}`,
    {
      method,
      headers: {
        "X-Company-Id": company.id,
        "Content-Type": csv ? "text/csv" : "application/json",
        ...(person && { Authorization: `Bearer ${person.tokens.accessToken}` }),
      },
      body: csv ?? JSON.stringify(body),
    },
  );
  const bytes = Buffer.from(await response.arrayBuffer());
  const isPdf = response.headers.get("Content-Type") === "application/pdf";
  const content = isPdf ? pdfText(bytes) : bytes;
  return {
    status: response.status,
    text: `${[...response.headers]} ${content}`,
  };
}

async function walk(route, statuses, request = (_scene) => ({})) {
  const { owner, stranger, revoked, agent, staff } = scene;
  const ask = async (person, company = owner.company) =>
    send(route, await request(scene), person, company);

  const outsiders = [
    await ask(null),
    await ask(stranger, stranger.company),
    await ask(revoked),
    await ask(agent),
  ];
  const insider = await ask(staff);
  expect([...outsiders, insider].map(({ status }) => status)).toEqual(statuses);

  // Where a revoked agent is shut out, so is another owner who names this company.
  if (statuses[2] === 403) {
    const intruder = await ask(stranger);
    expect(intruder.status).toBe(403);
    outsiders.push(intruder);
  }
  for (const { text } of outsiders) expect(secretsIn(text), text).toEqual([]);
  if (secretsIn(insider.text).length > 0) revealing.add(route);
}

test("every route in the OpenAPI document has a stated expectation", async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const stated = new Set(
    [...expectations, ...farewells].map(([route]) => route),
  );
  expect([...stated].sort()).toEqual(documented.sort());
});

for (const row of expectations)
  test(`${row[0]} gives ${row[1]}`, () => walk(...row));

test.skipIf(lacksPoppler)(
  "the marks are there to be found, in JSON, errors, PDFs and spreadsheets",
  () => {
    expect([...revealing]).toEqual(
      expect.arrayContaining([
        "GET /bookings",
        "DELETE /yachts/{id}",
        "GET /invoices/{id}/pdf",
        "GET /agents/{id}/statement.pdf",
        "POST /imports/bookings",
        "GET /exports/payments.csv",
      ]),
    );
  },
);

test("no live event of the walk told an outsider anything", async () => {
  const { owner, revoked, stranger } = scene;
  const heardBy = (name) => JSON.stringify(sockets[name].events);
  // Events keep their order, so once those of one last yacht are in, all are.
  for (const [name, operator] of Object.entries({
    owner,
    agent: owner,
    stranger,
  })) {
    const { id } = await operator.addYacht();
    await vi.waitUntil(() => heardBy(name).includes(id), 30_000);
  }

  expect(heardBy("owner")).toContain("invoice.changed");
  expect(heardBy("owner")).not.toContain(MARK);
  expect(heardBy("agent")).toContain("availability.changed");
  expect(heardBy("agent")).not.toContain("invoice");
  expect(secretsIn(heardBy("agent") + heardBy("stranger"))).toEqual([]);
  expect(heardBy("stranger")).not.toContain(scene.yacht.id);

  for (const outsider of [revoked, stranger])
    await expect(
      listen(server.url, outsider, owner.company.id),
    ).rejects.toThrow("4403");
  const nobody = { tokens: { accessToken: "", refreshToken: "" } };
  await expect(listen(server.url, nobody, owner.company.id)).rejects.toThrow(
    "4401",
  );
});

for (const row of farewells)
  test(`${row[0]} gives ${row[1]}`, () => walk(...row));
