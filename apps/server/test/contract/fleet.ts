import { SAMPLE_COMPANY, SAMPLE_YACHT } from "@yacht-charter/test-kit/samples";

export const JUNE = { from: "2027-06-01", to: "2027-06-30" };
export const TODAY = "2027-03-10";

/** The request that names a record in its path. */
export const about = ({ id }, rest = {}) => ({ params: { id }, ...rest });

/** Where most stories start: an owner with one yacht. */
export async function fleet(visit) {
  const owner = await visit.signIn("owner");
  const company = await owner.call("createCompany", { body: SAMPLE_COMPANY });
  const yacht = await owner.call("createYacht", { body: SAMPLE_YACHT });
  /** A request for check 2's booking, or for one like it between two days of June. */
  const stay = (first = 1, last = 8, changes = {}) => ({
    body: {
      yachtId: yacht.id,
      startDate: `2027-06-${String(first).padStart(2, "0")}`,
      endDate: `2027-06-${String(last).padStart(2, "0")}`,
      status: "confirmed",
      clientName: "Đurđica Novak",
      guests: 6,
      basePrice: 10_000,
      discountPct: 10,
      ...changes,
    },
  });
  const book = (...terms) => owner.call("createBooking", stay(...terms));
  async function addAgent(name = "agent") {
    const link = await owner.call("inviteAgent", {
      body: { email: visit.emailOf(name), defaultCommissionPct: 10, name },
    });
    return { ...(await visit.signIn(name)), link };
  }
  return { owner, company, yacht, stay, book, addAgent };
}

export const payment = (invoice, amount, changes = {}) => ({
  body: {
    invoiceId: invoice.id,
    amount,
    date: TODAY,
    method: "bank_transfer",
    ...changes,
  },
});
