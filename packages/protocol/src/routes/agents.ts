import {
  agentFiguresSchema,
  agentLinkSchema,
  bookingGroups,
  commissionBases,
  deliverySchema,
  payoutSchema,
  rankedAgentSchema,
  salesSchema,
  standingSchema,
  type AgentLink,
  type Payout,
  type Viewer,
} from "@yacht-charter/rules";
import * as z from "zod";
import { bookingSummarySchema } from "../booking-views.ts";
import * as field from "../fields.ts";
import { forOperators, type Announcement } from "../live.ts";
import { EVERY_ROLE, OPERATORS, type RouteSpec } from "../route.ts";
import { exportQuery } from "./transfer.ts";

export const agentTermsInput = z.object({
  name: field.line,
  defaultCommissionPct: field.percent,
  commissionBase: field.oneOf(commissionBases),
  maxOpenOptions: field.wholeNumber(0, 1000),
});

/** Both days are included. Without them a figure covers all time. */
export const reportPeriodInput = z
  .object({ from: field.date.optional(), to: field.date.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ["to"],
    error: "The last day cannot be before the first.",
  });

export const agentPerformanceSchema = agentFiguresSchema.extend({
  agent: agentLinkSchema,
  /** Never sent to an agent. */
  standing: standingSchema.optional(),
});
export type AgentPerformance = z.infer<typeof agentPerformanceSchema>;

const OFFICE_FIELDS = {
  paymentId: true,
  reason: true,
  recordedBy: true,
} as const;
const payoutViewSchema = payoutSchema.partial(OFFICE_FIELDS);
export type PayoutView = z.infer<typeof payoutViewSchema>;

const agentsPayoutSchema = payoutSchema.omit(OFFICE_FIELDS);

/** Who recorded a payout and why it was reversed stay with the operator. */
export function payoutSeenBy(viewer: Viewer, payout: Payout): PayoutView {
  return viewer.agentLinkId === null
    ? payout
    : agentsPayoutSchema.parse(payout);
}

/** Who hears that a link or its payouts changed. After a revocation, sockets check their access again. */
export function agentAnnouncements({ id, status }: AgentLink): Announcement[] {
  const changed = forOperators({ type: "agent.changed", agentLinkId: id }, id);
  return status === "revoked"
    ? [forOperators({ type: "access.changed" }), changed]
    : [changed];
}

export const agentRoutes = {
  listAgents: {
    method: "GET",
    path: "/agents",
    summary: "Every agent, ranked by booked value, beside direct sales",
    access: OPERATORS,
    query: reportPeriodInput,
    reply: field.pageOf(rankedAgentSchema).extend({
      direct: salesSchema.extend({ sharePct: z.number().nullable() }),
      fleetBookedValue: z.number(),
    }),
  },
  inviteAgent: {
    method: "POST",
    path: "/agents/invite",
    summary:
      "Invite an agent, or invite them again. The invitation stays if its mail fails",
    access: OPERATORS,
    creates: true,
    body: agentTermsInput.partial().extend({
      email: field.email,
      defaultCommissionPct: field.percent,
    }),
    reply: agentLinkSchema.extend({ delivery: deliverySchema }),
  },
  updateAgent: {
    method: "PATCH",
    path: "/agents/:id",
    summary: "Change an agent's name, or their terms for new bookings",
    access: OPERATORS,
    body: agentTermsInput.partial(),
    reply: agentLinkSchema,
  },
  revokeAgent: {
    method: "POST",
    path: "/agents/:id/revoke",
    summary: "End an agent's access at once. Their bookings remain",
    access: OPERATORS,
    reply: agentLinkSchema,
  },
  listAgentRequests: {
    method: "GET",
    path: "/agent-requests",
    summary: "Agents' requests that wait for an answer, by soonest expiry",
    access: OPERATORS,
    query: z.object(field.pageQuery),
    reply: field.pageOf(bookingSummarySchema).extend({ count: z.int() }),
  },
  getAgentPerformance: {
    method: "GET",
    path: "/agents/:id/performance",
    summary: "An agent's figures for a period. An agent can get their own",
    access: EVERY_ROLE,
    query: reportPeriodInput,
    reply: agentPerformanceSchema,
  },
  listAgentBookings: {
    method: "GET",
    path: "/agents/:id/bookings",
    summary: "The bookings behind one of an agent's figures, latest first",
    access: EVERY_ROLE,
    query: reportPeriodInput.safeExtend({
      group: field.oneOf(bookingGroups).default("confirmed"),
      ...field.pageQuery,
    }),
    reply: field.pageOf(bookingSummarySchema),
  },
  getStatementPdf: {
    method: "GET",
    path: "/agents/:id/statement.pdf",
    summary: "An agent's commission statement for a period",
    access: EVERY_ROLE,
    query: reportPeriodInput,
    download: "application/pdf",
  },
  getStatementCsv: {
    method: "GET",
    path: "/agents/:id/statement.csv",
    summary: "The lines of a commission statement, for a spreadsheet",
    access: EVERY_ROLE,
    query: exportQuery,
    download: "text/csv",
  },
  listPayouts: {
    method: "GET",
    path: "/agents/:id/payouts",
    summary: "An agent's payouts and their reversals, latest first",
    access: EVERY_ROLE,
    query: reportPeriodInput.safeExtend(field.pageQuery),
    reply: field.pageOf(payoutViewSchema),
  },
  recordPayout: {
    method: "POST",
    path: "/agents/:id/payouts",
    summary: "Record commission paid to an agent",
    access: OPERATORS,
    creates: true,
    body: z.object({
      amount: field.positiveAmount,
      date: field.date,
      reference: field.line.optional(),
    }),
    reply: payoutSchema,
  },
  reversePayout: {
    method: "POST",
    path: "/payouts/:id/reverse",
    summary:
      "Reverse a payout, with the payment that it was kept from, and answer with the reversal",
    access: OPERATORS,
    creates: true,
    body: z.object({ reason: field.reason }),
    reply: payoutSchema,
  },
} as const satisfies Record<string, RouteSpec>;
