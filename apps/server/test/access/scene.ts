import { inventedEmail } from "@yacht-charter/test-kit/people";
import { addDays } from "@yacht-charter/rules";

export const TODAY = "2027-03-10";
export const TAKEN = { startDate: "2027-06-05", endDate: "2027-06-12" };

/** Every private text holds this word. */
export const MARK = "Zzprivate";
const MARKED_PRICE = 74_318.26;

const markedClient = {
  clientName: `${MARK} client`,
  clientEmail: `${MARK}@example.com`,
  clientPhone: `${MARK} phone`,
  nationality: `${MARK} nation`,
  billToName: `${MARK} company`,
  billToAddress: `${MARK} street`,
  embarkPort: `${MARK} port`,
  disembarkPort: `${MARK} cove`,
  notes: `${MARK} note`,
  extras: [{ label: `${MARK} extra`, amount: 0 }],
  basePrice: MARKED_PRICE,
  discountPct: 0,
};

/** A company full of marked data, and everyone who might come asking for it. */
export async function setScene(server) {
  const owner = await server.operator();
  const call = owner.api.call.bind(owner.api);
  const yacht = await owner.addYacht();
  const secrets = [MARK, "74318", "74,318", "37159", "37,159"];

  const invite = (name = MARK) =>
    call("inviteAgent", {
      body: { email: inventedEmail(), name, defaultCommissionPct: 10 },
    });
  async function signedInAgent(name) {
    const link = await invite(name);
    return { ...(await server.signIn(link.email)), link };
  }
  const inviteMember = () =>
    call("inviteMember", { body: { email: inventedEmail() } });

  let weeksTaken = 0;
  function freeWeek() {
    const startDate = addDays(TAKEN.endDate, 7 * weeksTaken++);
    return { startDate, endDate: addDays(startDate, 7) };
  }
  async function book(changes = {}) {
    const booking = await owner.book(yacht, {
      ...markedClient,
      ...freeWeek(),
      ...changes,
    });
    secrets.push(
      booking.id,
      booking.reference,
      ...booking.invoices.map(({ id }) => id),
    );
    return booking;
  }
  const paymentOf = (invoice, amount = 100) => ({
    invoiceId: invoice.id,
    amount,
    date: TODAY,
    method: "cash",
    reference: `${MARK} receipt`,
  });
  const payOut = ({ id }) =>
    call("recordPayout", { params: { id }, body: { amount: 50, date: TODAY } });

  const staff = await server.signIn((await inviteMember()).email);
  const agent = await signedInAgent("Blue Water");
  const revoked = await signedInAgent("Gone Sailing");
  const rival = await invite();
  const stranger = await server.operator({ name: "Next Door" });
  secrets.push(rival.id, rival.email);

  const booking = await book({ ...TAKEN, agentLinkId: rival.id });
  await call("recordPayment", { body: paymentOf(booking.invoices[0]) });
  await book({ status: "option" });
  await book({ status: "blocked" });
  await book({ agentLinkId: revoked.link.id });
  await payOut(rival);

  // Even on an agent's own booking and payouts, the office's notes stay private.
  const own = await owner.book(yacht, {
    ...freeWeek(),
    agentLinkId: agent.link.id,
    notes: MARK,
  });
  await call("recordPayment", {
    body: { ...paymentOf(own.invoices[0]), commissionKept: 10 },
  });
  await call("reversePayout", {
    params: await payOut(agent.link),
    body: { reason: MARK },
  });

  const feedOf = async ({ api }) => {
    const { url } = await api.call("createFeed", { params: yacht });
    return /([^/]+)\.ics$/.exec(url)[1];
  };
  const feeds = {
    owner: await feedOf(owner),
    agent: await feedOf(agent),
    revoked: await feedOf(revoked),
  };
  secrets.push(feeds.owner);
  await call("revokeAgent", { params: revoked.link });

  return {
    ...{ owner, staff, agent, revoked, stranger },
    ...{
      yacht,
      booking,
      invoice: booking.invoices[0],
      own,
      rival,
      feeds,
      secrets,
    },
    ...{ call, book, freeWeek, invite, inviteMember, paymentOf, payOut },
  };
}
