import { inventedEmail } from "@yacht-charter/test-kit/people";
import { MARK, TAKEN, TODAY } from "./scene.ts";

// Stated apart from the route table, so that a mistake in it cannot vouch for itself.
//
// A row is a route, the statuses that it gives, and the request, which aims at marked data.
// The statuses are for: no token, another company's owner acting in their own company,
// a revoked agent, an agent, and staff. A route may have several rows.

const ANYONE = (status) => Array(5).fill(status);
const SIGNED_IN = (status) => [401, status, status, status, status];
const OWNERS = (stranger) => [401, stranger, 403, 403, 403];
const OFFICE = (stranger, staff = 200) => [401, stranger, 403, 403, staff];
const SHARED = (stranger, agent = 200, staff = 200) => [
  401,
  stranger,
  403,
  agent,
  staff,
];

const JUNE = { from: "2027-06-01", to: "2027-06-30" };
const YACHT = {
  name: "Bura",
  type: "motor",
  base: "Split",
  berths: 4,
  cabins: 2,
  weeklyPrice: 1,
};
const reason = { reason: "Mistake" };
const search = () => ({ query: { q: MARK } });
const yacht = (query?) => (scene) => ({ id: scene.yacht.id, query });
const invoice = (body?) => (scene) => ({ id: scene.invoice.id, body });
const stay = (scene, dates) => ({
  body: { yachtId: scene.yacht.id, clientName: "Berg", guests: 2, ...dates },
});

/** An agent gets their own figures, and never a rival's. */
const agentReport = (route) => [
  [route, SHARED(404, 404), ({ rival }) => ({ id: rival.id })],
  [route, SHARED(404), ({ agent }) => ({ id: agent.link.id })],
];

export const expectations = [
  ["GET /health", ANYONE(200)],
  ["GET /openapi.json", ANYONE(200)],
  [
    "POST /auth/email",
    ANYONE(200),
    () => ({ body: { email: inventedEmail() } }),
  ],
  [
    "POST /auth/verify",
    ANYONE(401),
    ({ owner }) => ({ body: { email: owner.email, code: "000000" } }),
  ],
  [
    "POST /auth/refresh",
    ANYONE(401),
    () => ({ body: { refreshToken: "unknown" } }),
  ],
  [
    "POST /auth/sign-out",
    ANYONE(204),
    () => ({ body: { refreshToken: "unknown" } }),
  ],
  ["GET /me", SIGNED_IN(200)],
  // Its body is left out, since a company of their own would stop the callers from leaving below.
  ["POST /companies", SIGNED_IN(422)],

  ["GET /company", OFFICE(200)],
  ["PATCH /company", OFFICE(200), () => ({ body: { proForma: true } })],
  ["PATCH /company", OWNERS(200), () => ({ body: { bic: "ZABAHR2X" } })],
  ["GET /members", OWNERS(200)],
  [
    "POST /members/invite",
    OWNERS(201),
    () => ({ body: { email: inventedEmail() } }),
  ],
  [
    "PATCH /members/{id}",
    OWNERS(404),
    async (scene) => ({
      id: (await scene.inviteMember()).id,
      body: { role: "owner" },
    }),
  ],
  ["DELETE /members/{id}", OWNERS(404), (scene) => scene.inviteMember()],

  ["GET /yachts", SHARED(200)],
  ["POST /yachts", OFFICE(201, 201), () => ({ body: YACHT })],
  ["GET /yachts/{id}", SHARED(404), yacht()],
  [
    "PATCH /yachts/{id}",
    OFFICE(404, 422),
    ({ yacht }) => ({ id: yacht.id, body: { berths: 1 } }),
  ],
  ["DELETE /yachts/{id}", OFFICE(404, 409), yacht()],
  [
    "PUT /yachts/{id}/seasons",
    OFFICE(404),
    ({ yacht }) => ({
      id: yacht.id,
      body: { items: [{ name: "High", ...TAKEN, weeklyPrice: 7000 }] },
    }),
  ],
  [
    "POST /yachts/{id}/seasons/copy",
    OFFICE(404),
    async ({ yacht, owner }) => ({
      id: yacht.id,
      body: { yachtIds: [(await owner.addYacht(YACHT)).id] },
    }),
  ],
  [
    "GET /yachts/{id}/stays",
    SHARED(404),
    yacht({ from: TODAY, to: "2027-12-31" }),
  ],
  [
    "GET /yachts/{id}/weeks",
    SHARED(404),
    yacht({ from: JUNE.from, count: 30 }),
  ],
  ["GET /yachts/{id}/sales", OFFICE(404), yacht()],
  ["GET /availability", SHARED(200), () => ({ query: JUNE })],
  ["GET /handovers", OFFICE(200), () => ({ query: { date: TAKEN.startDate } })],
  ["GET /clients", OFFICE(200), search],

  [
    "GET /bookings",
    SHARED(200),
    () => ({ query: { from: TODAY, to: "2027-12-31" } }),
  ],
  ["GET /bookings", SHARED(200), search],
  ["GET /bookings", SHARED(200), () => ({ query: { order: "expiry" } })],
  [
    "GET /bookings",
    SHARED(200),
    ({ rival }) => ({ query: { agentLinkId: rival.id } }),
  ],
  ["GET /bookings", SHARED(200)],
  ["POST /bookings", SHARED(404, 409, 409), (scene) => stay(scene, TAKEN)],
  [
    "POST /bookings",
    SHARED(404, 201, 201),
    (scene) =>
      stay(scene, { ...scene.freeWeek(), agentLinkId: scene.rival.id }),
  ],
  ["GET /bookings/{id}", SHARED(404, 404), ({ booking }) => booking],
  ["GET /bookings/{id}", SHARED(404), ({ own }) => own],
  [
    "PATCH /bookings/{id}",
    OFFICE(404),
    ({ own }) => ({ id: own.id, body: { version: 1, guests: 3 } }),
  ],
  [
    "POST /bookings/{id}/confirm",
    OFFICE(404),
    (scene) => scene.book({ status: "option" }),
  ],
  [
    "POST /bookings/{id}/cancel",
    SHARED(404, 404),
    (scene) => scene.book({ status: "option" }),
  ],

  ["GET /invoices", OFFICE(200), search],
  ["GET /receivables", OFFICE(200)],
  ["GET /receivables/uninvoiced", OFFICE(200)],
  [
    "POST /invoices",
    OFFICE(404, 201),
    ({ booking }) => ({ body: { bookingId: booking.id, amount: 1 } }),
  ],
  ["GET /invoices/{id}", OFFICE(404), invoice()],
  ["GET /invoices/{id}", OFFICE(404), ({ own }) => own.invoices[0]],
  ["GET /invoices/{id}/pdf", OFFICE(404), invoice()],
  [
    "POST /invoices/{id}/email",
    OFFICE(404),
    invoice({ to: "outsider@example.com" }),
  ],
  ["POST /invoices/{id}/void", OFFICE(404, 422), invoice(reason)],
  [
    "POST /invoices/{id}/credit",
    OFFICE(404, 201),
    invoice({ amount: 1, ...reason }),
  ],
  [
    "POST /payments",
    OFFICE(404, 201),
    (scene) => ({ body: scene.paymentOf(scene.invoice) }),
  ],
  [
    "POST /refunds",
    OFFICE(404, 422),
    (scene) => ({ body: scene.paymentOf(scene.invoice) }),
  ],
  [
    "POST /payments/{id}/reverse",
    OFFICE(404, 201),
    async (scene) => ({
      id: (
        await scene.call("recordPayment", {
          body: scene.paymentOf(scene.invoice),
        })
      ).id,
      body: reason,
    }),
  ],

  ["GET /agents", OFFICE(200)],
  ["GET /agent-requests", OFFICE(200)],
  [
    "POST /agents/invite",
    OFFICE(201, 201),
    () => ({ body: { email: inventedEmail(), defaultCommissionPct: 5 } }),
  ],
  [
    "PATCH /agents/{id}",
    OFFICE(404),
    ({ agent }) => ({ id: agent.link.id, body: { defaultCommissionPct: 50 } }),
  ],
  ["POST /agents/{id}/revoke", OFFICE(404), (scene) => scene.invite()],
  ...agentReport("GET /agents/{id}/performance"),
  ...agentReport("GET /agents/{id}/bookings"),
  ...agentReport("GET /agents/{id}/payouts"),
  ...agentReport("GET /agents/{id}/statement.pdf"),
  ...agentReport("GET /agents/{id}/statement.csv"),
  [
    "POST /agents/{id}/payouts",
    OFFICE(404, 201),
    ({ agent }) => ({ id: agent.link.id, body: { amount: 1, date: TODAY } }),
  ],
  [
    "POST /payouts/{id}/reverse",
    OFFICE(404, 201),
    async (scene) => ({
      id: (await scene.payOut(scene.rival)).id,
      body: reason,
    }),
  ],

  ["GET /imports/yachts/template.csv", OFFICE(200)],
  ["GET /imports/bookings/template.csv", OFFICE(200)],
  [
    "POST /imports/yachts",
    OFFICE(200),
    () => ({
      query: { dryRun: true },
      csv: "name,type,base,berths,cabins,weeklyPrice\nAurora,motor,Split,4,2,1",
    }),
  ],
  [
    "POST /imports/bookings",
    OFFICE(200),
    () => ({
      query: { dryRun: true },
      csv: `yacht,start date,end date,status,client name,guests\nAurora,${TAKEN.startDate},${TAKEN.endDate},confirmed,Berg,2`,
    }),
  ],
  ["GET /exports/bookings.csv", OFFICE(200)],
  ["GET /exports/invoices.csv", OFFICE(200)],
  ["GET /exports/payments.csv", OFFICE(200)],

  [
    "GET /feeds/{token}.ics",
    ANYONE(200),
    ({ feeds }) => ({ token: feeds.owner }),
  ],
  [
    "GET /feeds/{token}.ics",
    ANYONE(200),
    ({ feeds }) => ({ token: feeds.agent }),
  ],
  [
    "GET /feeds/{token}.ics",
    ANYONE(404),
    ({ feeds }) => ({ token: feeds.revoked }),
  ],
  ["GET /feeds", SHARED(200)],
  ["PUT /yachts/{id}/feed", SHARED(404), yacht()],
  ["DELETE /yachts/{id}/feed", SHARED(404, 204, 204), yacht()],
];

/** These end the callers' access, so they come last, in this order. */
export const farewells = [
  [
    "DELETE /company",
    OWNERS(422),
    ({ owner }) => ({ query: { name: owner.company.name } }),
  ],
  ["DELETE /me/membership", SHARED(422, 204, 204)],
  ["DELETE /me", [401, 422, 204, 204, 204]],
];
