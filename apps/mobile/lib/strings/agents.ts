import { EMAIL_NOT_SENT } from "@yacht-charter/protocol";
import {
  countOf,
  INVITATION_DAYS,
  type AgentLink,
  type AgentOrder,
  type CommissionBase,
} from "@yacht-charter/rules";
import type { Question } from "../overlays";
import type { StatusLook } from "./labels";

export const agentStatusLooks: Record<AgentLink["status"], StatusLook> = {
  active: { label: "Active", tone: "success" },
  invited: { label: "Invited", tone: "warning" },
  expired: { label: "Expired", tone: "neutral" },
  revoked: { label: "Revoked", tone: "neutral" },
};

export const agentsText = {
  list: {
    title: "Agents",
    invite: "Invite",
    active: (count: number): string => `${count} active`,
    emptyTitle: "Invite your first agent",
    emptyMessage:
      "Agents see which weeks are free and request options for their clients. They never see your other clients.",
    emptyAction: "Invite an agent",
    requests: (count: number): string => `Requests to review (${count})`,
    moreRequests: "Show more requests",
    fewerRequests: "Show fewer",
    requestedBy: (agent: string | null): string => `From ${agent}`,
    throughAgents: "Through agents",
    direct: "Direct sales",
    agentsShare: "Agents' share of the booked value",
    sales: (count: number, sharePct: number | null): string =>
      countOf(count, "booking") + (sharePct ? ` · ${sharePct}%` : ""),
    owedInAll: "Still owed in all",
    ranking: "Ranking",
    owed: (amount: string): string => `${amount} owed`,
    owes: (amount: string): string => `Agent owes ${amount}`,
    nothingOwed: "Nothing owed",
    sortBy: "Sort by",
    sortedBy: (order: string): string => `By ${order.toLowerCase()}`,
    orders: {
      bookedValue: "Booked value",
      commissionOwed: "Commission owed",
      bookingsCount: "Bookings",
      name: "Name",
    } satisfies Record<AgentOrder, string>,
  },
  terms: {
    name: "Name",
    nameHint: "Optional: the agency or person, as on bookings and statements.",
    rate: "Default commission",
    base: "Commission on",
    baseDetails: {
      total: "Charter after discount, plus extras, with tax",
      charter: "After discount, without extras, with tax",
      charter_net: "After discount, without extras or tax",
    } satisfies Record<CommissionBase, string>,
    limit: "Open options allowed",
    limitHint: "How many options the agent may hold at once.",
    editTitle: "Edit agent",
    editHint:
      "A new rate or base holds for new bookings. Existing ones keep theirs.",
    saved: "Agent saved",
  },
  invitation: {
    title: "Invite an agent",
    unsent: EMAIL_NOT_SENT,
    unsentHint: (email: string): string =>
      `The invitation is saved. It works as soon as ${email} signs in.`,
    waiting: "Not accepted yet",
    waitingHint: (email: string, invited: string): string =>
      `${email} was invited on ${invited}. An invitation lasts ${INVITATION_DAYS} days.`,
    expired: "The invitation has expired",
    expiredHint: (email: string): string =>
      `${email} did not sign in within ${INVITATION_DAYS} days.`,
    revoked: "This agent has no access",
    revokedHint: "Their bookings and commission remain.",
    inviteAgain: "Invite again",
  },
  revocation: {
    label: "Revoke access",
    ask: (name: string): Question => ({
      title: `Revoke ${name}?`,
      message:
        "They lose access at once. Their bookings, open options and commission remain, and you can invite them again.",
      confirmLabel: "Revoke",
      danger: true,
    }),
    done: "Access revoked",
  },
  period: {
    allTime: "All time",
    twelveMonths: "12 months",
    lastYear: "Last year",
    thisMonth: "This month",
    lastMonth: "Last month",
    other: "Other",
    title: "Choose a period",
    hint: "A booking counts on the day it was confirmed.",
    from: "First day",
    to: "Last day",
    apply: "Use these dates",
  },
  payout: {
    record: "Record payout",
    save: "Save payout",
    amount: "Amount",
    date: "Date",
    reference: "Reference",
    owed: (name: string, amount: string): string =>
      `${amount} is owed to ${name}`,
    nothingOwed: (name: string): string => `Nothing is owed to ${name}`,
    beyondOwed: (amount: string): string =>
      `This is more than is owed. The agent will owe you ${amount}.`,
    recorded: "Payout recorded",
    recordedBy: "Recorded by",
    reason: "Reason",
    reversedLabel: "Reversed",
    openBooking: "Open the booking",
    reverse: "Reverse payout",
    reverseHint: "Both the payout and its reversal stay in the list.",
    reversesPayment:
      "The agent kept this out of a client's payment. Reversing it reverses that payment too.",
    reversed: "Payout reversed",
  },
  statement: {
    open: "Statement",
    title: "Commission statement",
    hint: "Each booking confirmed in the period with its base, rate and commission, then the payouts and what is owed.",
    pdf: "Share PDF",
    csv: "Share CSV",
  },
};
