import * as z from "zod";

/** The total, or the discounted charter price with or without tax. */
export const commissionBases = ["total", "charter", "charter_net"] as const;
export type CommissionBase = (typeof commissionBases)[number];

export const agentLinkSchema = z.object({
  id: z.uuid(),
  companyId: z.uuid(),
  agentUserId: z.uuid().nullable(),
  email: z.string(),
  name: z.string(),
  defaultCommissionPct: z.number(),
  commissionBase: z.enum(commissionBases),
  maxOpenOptions: z.int(),
  status: z.enum(["invited", "active", "revoked", "expired"]),
  invitedAt: z.iso.datetime(),
  createdAt: z.iso.datetime(),
});
export type AgentLink = z.infer<typeof agentLinkSchema>;

export const payoutSchema = z.object({
  id: z.uuid(),
  companyId: z.uuid(),
  agentLinkId: z.uuid(),
  /** Negative on a reversal, so that payouts simply add up. */
  amount: z.number(),
  date: z.iso.date(),
  reference: z.string(),
  bookingId: z.uuid().nullable(),
  /** Set where the agent kept the commission out of a client's payment. */
  paymentId: z.uuid().nullable(),
  reversesId: z.uuid().nullable(),
  reversed: z.boolean(),
  reason: z.string(),
  recordedBy: z.string(),
  createdAt: z.iso.datetime(),
});
export type Payout = z.infer<typeof payoutSchema>;
