import { addDays, weeksFrom } from "@yacht-charter/rules";
import { newAgent } from "@yacht-charter/test-kit/agents";

/** An operator with one yacht and one agent at 10%. Each booking takes the next free week. */
export async function agency(server, terms = {}) {
  const owner = await server.operator();
  const yacht = await owner.addYacht();
  const agent = await newAgent(server, owner, terms);
  const params = { id: agent.agentLinkId };
  let weeks = 0;
  const nextWeek = () => weeksFrom(addDays("2028-01-01", 7 * weeks++));
  const { api } = owner;
  return {
    owner,
    yacht,
    agent,
    params,
    nextWeek,
    sell: (basePrice, changes = {}) =>
      owner.book(yacht, {
        ...nextWeek(),
        basePrice,
        discountPct: 0,
        agentLinkId: agent.agentLinkId,
        ...changes,
      }),
    confirm: ({ id }) => api.call("confirmBooking", { params: { id } }),
    cancel: ({ id }, body = {}) =>
      api.call("cancelBooking", { params: { id }, body }),
    pay: (amount, date = "2027-03-10", reference = "") =>
      api.call("recordPayout", { params, body: { amount, date, reference } }),
    reverse: ({ id }, reason = "Mistyped") =>
      api.call("reversePayout", { params: { id }, body: { reason } }),
    figures: (query = {}) => api.call("getAgentPerformance", { params, query }),
  };
}
