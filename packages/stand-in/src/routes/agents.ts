import { agentAnnouncements, payoutSeenBy } from "@yacht-charter/protocol";
import {
  agentFigures,
  describePeriod,
  found,
  inPeriod,
  invitedLink,
  isInGroup,
  linkSeenBy,
  newest,
  newPayout,
  put,
  reversePayment,
  reversePayout,
  revokedLink,
  standingOf,
  withLinkTerms,
  type AgentLink,
  type ReportPeriod,
} from "@yacht-charter/rules";
import { agentTally, payoutsOf, rankingOf } from "../agent-tallies.ts";
import {
  paged,
  type CompanyCall,
  type FileReply,
  type Handlers,
} from "../handler.ts";
import { sendInvitation } from "../invitations.ts";
import {
  agentById,
  byExpiry,
  ledgerOf,
  saveLedger,
  summariesWhere,
} from "../records.ts";

function visibleLink(call: CompanyCall, id: string): AgentLink {
  return linkSeenBy(call.viewer, agentById(call.tenant, id));
}

function saveLink(call: CompanyCall, link: AgentLink): AgentLink {
  call.tenant.agentLinks = put(call.tenant.agentLinks, link);
  call.announce(...agentAnnouncements(link));
  return link;
}

/** Only the real server draws documents. */
const statementAs =
  (extension: string) =>
  (
    { params, query }: { params: { id: string }; query: ReportPeriod },
    call: CompanyCall,
  ): FileReply => ({
    fileName: `commission-statement.${extension}`,
    content: `${visibleLink(call, params.id).email}: ${describePeriod(query)}`,
  });

export const agentHandlers: Handlers = {
  listAgents: ({ query }, { tenant }) => ({
    ...rankingOf(tenant, query),
    nextCursor: null,
  }),

  inviteAgent({ body }, call) {
    const { agentLinks, members } = call.tenant;
    const known = {
      link: agentLinks.find(({ email }) => email === body.email),
      isMember: members.some(
        ({ email, status }) => email === body.email && status !== "expired",
      ),
      agentCount: agentLinks.length,
    };
    const link = saveLink(call, invitedLink(body, known, call.occasion));
    return { ...link, delivery: sendInvitation(call, link.email) };
  },

  updateAgent: ({ params, body }, call) =>
    saveLink(call, withLinkTerms(visibleLink(call, params.id), body)),

  revokeAgent: ({ params }, call) =>
    saveLink(call, revokedLink(visibleLink(call, params.id))),

  listAgentRequests({ query }, call) {
    const requests = summariesWhere(
      call,
      ({ status, requestedByAgent, agentLinkId }) =>
        status === "option" && requestedByAgent && agentLinkId !== null,
    ).sort(byExpiry);
    return { ...paged(requests, query), count: requests.length };
  },

  getAgentPerformance({ params, query }, call) {
    const { tenant, viewer } = call;
    const agent = visibleLink(call, params.id);
    const tally = agentTally(tenant, agent.id, query, viewer.today);
    return {
      ...agentFigures(tally, query, viewer.today),
      agent,
      ...(call.role !== "agent" && {
        standing: standingOf(agent.id, rankingOf(tenant, query)),
      }),
    };
  },

  listAgentBookings({ params, query }, call) {
    const { id } = visibleLink(call, params.id);
    const bookings = summariesWhere(
      call,
      (booking) =>
        booking.agentLinkId === id && isInGroup(query.group, query, booking),
    );
    return paged(bookings.reverse(), query);
  },

  getStatementPdf: statementAs("pdf"),
  getStatementCsv: statementAs("csv"),

  listPayouts({ params, query }, call) {
    const { id } = visibleLink(call, params.id);
    const payouts = payoutsOf(call.tenant)
      .filter(
        ({ agentLinkId, date }) => agentLinkId === id && inPeriod(query, date),
      )
      .sort((a, b) => b.date.localeCompare(a.date) || b.id.localeCompare(a.id))
      .map((payout) => payoutSeenBy(call.viewer, payout));
    return paged(payouts, query);
  },

  recordPayout({ params, body }, call) {
    const link = visibleLink(call, params.id);
    const { amount, date, reference = "" } = body;
    const payout = newPayout(
      { agentLinkId: link.id, amount, date, reference },
      call.occasion,
    );
    call.tenant.payouts = put(call.tenant.payouts, payout);
    call.announce(...agentAnnouncements(link));
    return payout;
  },

  reversePayout({ params, body: { reason } }, call) {
    const { tenant, occasion } = call;
    const payout = found(
      payoutsOf(tenant).find(({ id }) => id === params.id),
      "payout",
    );
    if (payout.paymentId) {
      const ledger = ledgerOf(call, "payment", payout.paymentId);
      const reversed = reversePayment(
        ledger,
        payout.paymentId,
        reason,
        occasion,
      );
      return newest(saveLedger(call, reversed).payouts);
    }
    const entries = reversePayout(payout, reason, occasion);
    tenant.payouts = entries.reduce(put, tenant.payouts);
    call.announce(...agentAnnouncements(agentById(tenant, payout.agentLinkId)));
    return newest(entries);
  },
};
