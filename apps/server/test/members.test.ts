import { listen } from "@yacht-charter/test-kit/live";
import { inventedEmail, refusalOf } from "@yacht-charter/test-kit/people";
import { expect, test } from "vitest";
import { useServer } from "./support/test-server.ts";

// The contract suite covers the member rules. These tests look at what only a real server has.
const server = useServer();

async function join(owner, role = "staff") {
  const member = await owner.api.call("inviteMember", {
    body: { email: inventedEmail(), role },
  });
  return { ...(await server.signIn(member.email)), params: { id: member.id } };
}

/** For each table that has the column, how many rows belong to this company. */
async function rowsOf({ id }) {
  const tables = await server.sql(
    `SELECT table_name AS name FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
     WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND column_name = 'company_id'`,
  );
  const counts = {};
  for (const { name } of tables) {
    const [{ count }] = await server.sql(
      `SELECT count(*) FROM ${name} WHERE company_id = $1`,
      [id],
    );
    counts[name] = count;
  }
  return counts;
}

async function busyCompany() {
  const owner = await server.operator();
  const { api } = owner;
  const yacht = await owner.addYacht();
  const agent = await api.call("inviteAgent", {
    body: { email: inventedEmail(), defaultCommissionPct: 10 },
  });
  const { invoices } = await owner.book(yacht, { agentLinkId: agent.id });
  await api.call("recordPayment", {
    idempotencyKey: "payment",
    body: {
      invoiceId: invoices[0].id,
      amount: 100,
      commissionKept: 900,
      date: "2027-03-10",
      method: "cash",
    },
  });
  await api.call("createFeed", { params: { id: yacht.id } });
  const csv =
    "yacht,start date,end date,status,client name,guests\nAurora,2027-08-07,2027-08-14,confirmed,Berg,2";
  await api.call("importBookings", {
    file: { bytes: Buffer.from(csv), mediaType: "text/csv" },
  });
  // As while an invoice's mail is on its way.
  await server.sql("INSERT INTO mail_claims VALUES ($1, 'mail', now())", [
    owner.company.id,
  ]);
  return owner;
}

test("the invitation's mail links to the app, and only the invited address can accept", async () => {
  const owner = await server.operator();
  const invite = () =>
    owner.api.call("inviteMember", {
      idempotencyKey: "invitation",
      body: { email: " Ana+Desk@Example.com " },
    });
  const { email, delivery } = await invite();
  expect([email, delivery]).toEqual(["ana+desk@example.com", "email"]);
  const mail = await server.mailbox.take(email, /Adria Sails/);
  expect(mail.text).toContain("/app/invitation?email=ana%2Bdesk%40example.com");
  // A second mail would fail, and the reply would say so.
  server.mailbox.behaviour = "refuse";
  expect((await invite()).delivery).toBe("email");
  server.mailbox.behaviour = "accept";

  const companiesOf = async (address) =>
    (await (await server.signIn(address)).api.call("getMe")).companies;
  expect(await companiesOf("ana@example.com")).toEqual([]);
  expect(await companiesOf("ANA+desk@example.com")).toMatchObject([
    { name: "Adria Sails", role: "staff" },
  ]);
});

test("a demoted owner loses the owners' routes on the next call, and a removed one the socket", async () => {
  const owner = await server.operator();
  const { params, ...partner } = await join(owner, "owner");
  const live = await listen(server.url, partner, owner.company.id);
  await owner.api.call("changeMemberRole", { params, body: { role: "staff" } });
  await live.heard("access.changed");
  expect((await refusalOf(partner.api.call("listMembers"))).status).toBe(403);
  await owner.api.call("removeMember", { params });
  expect(await live.closeCode).toBe(4403);
});

test("an owner who is only invited does not let the last one leave", async () => {
  const { api } = await server.operator();
  await api.call("inviteMember", {
    body: { email: inventedEmail(), role: "owner" },
  });
  expect((await refusalOf(api.call("leaveCompany"))).code).toBe("last_owner");
});

test("deleting a company removes its rows from every table, and no one else's", async () => {
  const [doomed, neighbour] = [await busyCompany(), await busyCompany()];
  const before = await rowsOf(neighbour.company);
  // A table that this company leaves empty would prove nothing below.
  expect(Object.keys(before).filter((table) => before[table] === 0)).toEqual(
    [],
  );

  await doomed.api.call("deleteCompany", {
    query: { name: "Adria Sails" },
    idempotencyKey: "deletion",
  });
  const after = await rowsOf(doomed.company);
  expect(Object.keys(after).filter((table) => after[table] > 0)).toEqual([]);
  expect(await rowsOf(neighbour.company)).toEqual(before);
});

test("a last owner's account stays whole until they give up the company, and then leaves no sign-in", async () => {
  const [employer, principal] = [
    await server.operator(),
    await server.operator(),
  ];
  const { api, email, tokens } = await join(employer);
  const booking = await api.call("createBooking", {
    body: {
      yachtId: (await employer.addYacht()).id,
      startDate: "2027-06-01",
      endDate: "2027-06-08",
      clientName: "Novak",
      guests: 2,
    },
  });
  await principal.api.call("inviteAgent", {
    body: { email, defaultCommissionPct: 10 },
  });
  server.clock.set("2027-03-10T10:00:00Z");
  const { id: companyId, name } = await api.call("createCompany", {
    body: {
      name: "Sole Trader",
      currency: "EUR",
      invoicePrefix: "ST",
      taxRatePct: 0,
    },
  });
  expect((await api.call("getMe")).companies).toHaveLength(3);

  expect((await refusalOf(api.call("deleteAccount"))).message).toBe(
    "You are the only owner of Sole Trader. Make another member an owner, or delete the company.",
  );
  expect((await api.call("getMe")).companies).toHaveLength(3);

  await api.call("deleteCompany", { companyId, query: { name } });
  await api.call("deleteAccount");
  expect((await refusalOf(api.call("listYachts"))).status).toBe(401);
  expect(
    (await refusalOf(api.call("refreshTokens", { body: tokens }))).status,
  ).toBe(401);
  expect(
    await server.sql(
      "SELECT email FROM users WHERE email = $1 UNION SELECT email FROM members WHERE email = $1",
      [email],
    ),
  ).toEqual([]);
  expect((await principal.api.call("listAgents")).items).toMatchObject([
    { status: "revoked", agentUserId: null },
  ]);
  expect(
    await employer.api.call("getBooking", { params: { id: booking.id } }),
  ).toMatchObject({ createdBy: email });
  expect(
    (await (await server.signIn(email)).api.call("getMe")).companies,
  ).toEqual([]);
});
