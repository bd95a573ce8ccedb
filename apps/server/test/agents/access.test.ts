import { newAgent } from "@yacht-charter/test-kit/agents";
import { listen } from "@yacht-charter/test-kit/live";
import { inventedEmail, refusalOf } from "@yacht-charter/test-kit/people";
import { describe, expect, test } from "vitest";
import { onPostgres, useServer } from "../support/test-server.ts";
import { agency } from "./agency.ts";

const server = useServer();

const invite = (owner, email, terms = {}, idempotencyKey?) =>
  owner.api.call("inviteAgent", {
    idempotencyKey,
    body: { email, defaultCommissionPct: 12.5, ...terms },
  });
const statuses = async (owner) =>
  (await owner.api.call("listAgents")).items.map(({ status }) => status);
const companiesOf = async (person) =>
  (await person.api.call("getMe")).companies;

describe("invitations", () => {
  test("match the verified address whatever its case, so a forwarded link grants nothing", async () => {
    const owner = await server.operator();
    const email = inventedEmail();
    const link = await invite(owner, `  ${email.toUpperCase()} `);
    expect(link).toMatchObject({
      email,
      status: "invited",
      delivery: "email",
      commissionBase: "total",
      maxOpenOptions: 10,
    });
    const mail = await server.mailbox.take(email, /Adria Sails/);
    expect(mail.text).toContain("/app/invitation?email=");

    expect(await companiesOf(await server.signIn())).toEqual([]);
    expect(await companiesOf(await server.signIn(email))).toMatchObject([
      { name: "Adria Sails", role: "agent", agentLinkId: link.id },
    ]);
    expect(await statuses(owner)).toEqual(["active"]);
  });

  test("expire after 14 days, and sending again restarts the count", async () => {
    const owner = await server.operator();
    const email = inventedEmail();
    const first = await invite(owner, email, { name: "Blue Horizon" });
    server.clock.set("2027-03-24T08:59:00Z");
    await server.runExpiryJob();
    expect(await statuses(owner)).toEqual(["invited"]);

    // Late is late, even before the job has run.
    server.clock.set("2027-03-24T09:00:00Z");
    const agent = await server.signIn(email);
    expect(await companiesOf(agent)).toEqual([]);
    await server.runExpiryJob();
    expect(await statuses(owner)).toEqual(["expired"]);

    expect(await invite(owner, email)).toMatchObject({
      id: first.id,
      name: "Blue Horizon",
      invitedAt: "2027-03-24T09:00:00.000Z",
    });
    server.clock.set("2027-04-06T09:00:00Z");
    expect(await companiesOf(agent)).toHaveLength(1);
  });

  test("stay when the mail fails, and the reply says so, to a repeat too", async () => {
    const owner = await server.operator();
    server.mailbox.behaviour = "refuse";
    const email = inventedEmail();
    const first = await invite(owner, email, {}, "invitation");
    expect(first.delivery).toBe("failed");
    server.mailbox.behaviour = "accept";
    expect(await invite(owner, email, {}, "invitation")).toEqual(first);
    expect(await companiesOf(await server.signIn(email))).toHaveLength(1);
  });

  test("are refused for a member, an active agent and bad input, naming the field", async () => {
    const { owner, agent } = await agency(server);
    const attempts = [
      ["email", owner.email, {}],
      ["email", agent.email, {}],
      ["email", "not an address", {}],
      ["defaultCommissionPct", inventedEmail(), { defaultCommissionPct: 101 }],
      ["commissionBase", inventedEmail(), { commissionBase: "net" }],
    ] as const;
    for (const [name, email, terms] of attempts) {
      const { status, details } = await refusalOf(invite(owner, email, terms));
      expect([status, Object.keys(details.fields)]).toEqual([422, [name]]);
    }
    expect(await statuses(owner)).toEqual(["active"]);
  });

  test("sent at once to one address make one link", async () => {
    const owner = await server.operator();
    const email = inventedEmail();
    const links = await Promise.all(
      Array.from({ length: 8 }, () => invite(owner, email)),
    );
    expect(new Set(links.map(({ id }) => id)).size).toBe(1);
  });
});

describe("an agent's link", () => {
  test("changed terms hold for new bookings only", async () => {
    const { owner, agent, yacht, params, sell, figures } = await agency(server);
    const extras = [{ label: "Outboard", amount: 500 }];
    await sell(11_300, { extras });
    await owner.api.call("updateAgent", {
      params,
      body: {
        defaultCommissionPct: 15,
        commissionBase: "charter_net",
        maxOpenOptions: 0,
      },
    });
    await sell(11_300, { extras });
    expect(await figures()).toMatchObject({
      commission: 1180 + 1500,
      agent: { name: "Blue Horizon" },
    });
    expect((await refusalOf(agent.request(yacht))).code).toBe("option_limit");
  });

  test("revoking ends the next call and the open socket, on every server, and spares other operators", async () => {
    const { owner, agent, params, sell, figures } = await agency(server);
    const other = await server.operator({ name: "Ionian Charters" });
    await newAgent(server, other, { email: agent.email });
    await sell(9000);
    const companyId = owner.company.id;
    const urls = [server.url];
    if (onPostgres) urls.push((await server.another()).url);
    const sockets = await Promise.all(
      urls.map((url) => listen(url, agent, companyId)),
    );
    const spared = await listen(server.url, agent, other.company.id);

    await owner.api.call("revokeAgent", { params });
    for (const url of urls) {
      const headers = {
        Authorization: `Bearer ${agent.tokens.accessToken}`,
        "X-Company-Id": companyId,
      };
      expect((await fetch(`${url}/yachts`, { headers })).status).toBe(403);
    }
    for (const { closeCode, events } of sockets) {
      expect(await closeCode).toBe(4403);
      expect(events).toEqual([]);
    }
    await other.addYacht();
    await spared.heard("yacht.changed");
    spared.socket.close();
    expect(await figures()).toMatchObject({ bookedValue: 9000 });

    expect((await invite(owner, agent.email)).id).toBe(params.id);
    expect(await companiesOf(agent)).toHaveLength(2);
    expect(
      await agent.api.call("getAgentPerformance", { companyId, params }),
    ).toMatchObject({ bookedValue: 9000, commission: 900 });
  });

  test("an agent gets their own figures and no standing, and nothing of another agent", async () => {
    const { owner, agent, params, sell, pay, reverse } = await agency(server);
    const rival = await newAgent(server, owner, { name: "Rival" });
    await sell(9000);
    await reverse(await pay(100), "Office note");
    // The operator's reply is cached first, and must not be the agent's.
    await owner.api.call("getAgentPerformance", { params });

    const own = await agent.api.call("getAgentPerformance", { params });
    expect(own).toMatchObject({ bookedValue: 9000, commissionOwed: 900 });
    expect(JSON.stringify(own)).not.toMatch(/rank|share|fleet|standing/i);
    const payouts = await agent.api.call("listPayouts", { params });
    expect(payouts.items.map(({ amount }) => amount)).toEqual([-100, 100]);
    expect(JSON.stringify(payouts)).not.toContain("Office note");
    expect(JSON.stringify(payouts)).not.toContain(owner.email);

    const stranger = await server.operator();
    for (const route of [
      "getAgentPerformance",
      "listAgentBookings",
      "listPayouts",
      "getStatementPdf",
      "getStatementCsv",
    ] as const)
      for (const { api } of [rival, stranger])
        expect((await refusalOf(api.call(route, { params }))).status).toBe(404);
  });

  test("another client is in no reply or event, from the calendar to a clash and a payment", async () => {
    const { owner, agent, yacht, params } = await agency(server);
    const live = await listen(server.url, agent, owner.company.id);
    const booking = await owner.book(yacht, {
      clientName: "Secret Client",
      clientEmail: "secret@example.com",
      basePrice: 77_771,
      discountPct: 0,
    });
    const dates = { startDate: "2027-06-05", endDate: "2027-06-12" };
    const query = { from: "2027-06-01", to: "2027-06-30" };
    const { message, details } = await refusalOf(agent.request(yacht, dates));
    await owner.api.call("recordPayment", {
      body: {
        invoiceId: booking.invoices[0].id,
        amount: 7777.1,
        date: "2027-03-10",
        method: "cash",
      },
    });
    await owner.addYacht({ name: "Bonaca" });
    await live.heard("yacht.changed");
    live.socket.close();

    const calendar = await agent.api.call("listBookings", { query });
    expect(calendar.items).toEqual([
      {
        yachtId: yacht.id,
        startDate: "2027-06-01",
        endDate: "2027-06-08",
        status: "booked",
      },
    ]);
    expect(live.events.map(({ type }) => type)).toEqual([
      "availability.changed",
      "yacht.changed",
    ]);
    const seen = JSON.stringify([
      message,
      details,
      live.events,
      await agent.api.call("listBookings", { query: { q: "secret" } }),
      await agent.api.call("listAgentBookings", { params }),
      await agent.api.call("getAgentPerformance", { params }),
    ]);
    expect(seen).not.toMatch(/secret|77,?771|7777\.1/i);
    expect(seen).not.toContain(booking.id);
  });
});

describe("requests", () => {
  test("wait for the operator, who gets a mail, and the agent hears each outcome", async () => {
    const { owner, agent, yacht, nextWeek, sell, confirm, cancel } =
      await agency(server);
    const waiting = (query = {}) =>
      owner.api.call("listAgentRequests", { query });
    await sell(5000, { status: "option" });
    const requests = [];
    for (const clientName of ["Won", "Declined", "Withdrawn", "Lapsed"])
      requests.push(await agent.request(yacht, { ...nextWeek(), clientName }));
    const [won, declined, withdrawn] = requests;

    const first = await waiting({ limit: 3 });
    const rest = await waiting({ limit: 3, cursor: first.nextCursor });
    expect(first.count).toBe(4);
    expect([...first.items, ...rest.items]).toEqual(requests);
    const asked = await server.mailbox.take(owner.email, /8 – 15 Jan 2028/);
    expect(asked.subject).toContain("Request from Blue Horizon: Aurora");
    expect(asked.text).toContain(`&booking=${won.id}`);
    expect(asked.replyTo.value[0].address).toBe(agent.email);

    await agent.api.call("cancelBooking", {
      params: { id: withdrawn.id },
      body: {},
    });
    await confirm(won);
    await cancel(declined, { reason: "Office note" });
    server.clock.set("2027-03-14T09:00:00Z");
    await server.runExpiryJob();

    const told = async (outcome) =>
      (await server.mailbox.take(agent.email, outcome)).text;
    expect(await told(/confirmed/)).toContain("Your commission is €560.00");
    expect(await told(/declined/)).toMatch(/^(?!.*Office note).*Declined/s);
    expect(await told(/expired/)).toContain("Lapsed");
    expect(
      server.mailbox.unread(agent.email).map(({ subject }) => subject),
    ).not.toContainEqual(expect.stringContaining("Request"));
    expect((await waiting()).count).toBe(0);
  });

  test("stand, and so does their outcome, when the mail is refused", async () => {
    const { agent, yacht, confirm, figures } = await agency(server);
    server.mailbox.behaviour = "refuse";
    await confirm(await agent.request(yacht));
    expect(await figures()).toMatchObject({ bookingsCount: 1, optionsWon: 1 });
  });
});
