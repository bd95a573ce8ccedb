import type { Occasion } from "../ledger/ledger.ts";
import type { AgentLink } from "../records/agent.ts";
import { found, invalidField } from "../refusal.ts";
import { maySee, type Viewer } from "../visibility.ts";

export const DEFAULT_OPEN_OPTIONS = 10;
const MAX_AGENTS = 5000;

export type AgentLinkTerms = Pick<
  AgentLink,
  "name" | "defaultCommissionPct" | "commissionBase" | "maxOpenOptions"
>;

export type AgentInvitation = Partial<AgentLinkTerms> &
  Pick<AgentLink, "email" | "defaultCommissionPct">;

/** What the company already knows of an invited address. */
export interface InvitedAddress {
  link: AgentLink | undefined;
  isMember: boolean;
  agentCount: number;
}

/** Bookings copy their terms when they are made, so a change holds for new ones only. */
export function withLinkTerms(
  link: AgentLink,
  terms: Partial<AgentLinkTerms>,
): AgentLink {
  return {
    ...link,
    name: terms.name ?? link.name,
    defaultCommissionPct:
      terms.defaultCommissionPct ?? link.defaultCommissionPct,
    commissionBase: terms.commissionBase ?? link.commissionBase,
    maxOpenOptions: terms.maxOpenOptions ?? link.maxOpenOptions,
  };
}

/** An address keeps one link for good, so inviting it again restores its history. */
export function invitedLink(
  invitation: AgentInvitation,
  { link, isMember, agentCount }: InvitedAddress,
  occasion: Occasion,
): AgentLink {
  if (isMember)
    throw invalidField(
      "email",
      "This address belongs to a member of your company, who cannot also be its agent.",
    );
  if (link?.status === "active")
    throw invalidField("email", "This agent already has access.");
  if (!link && agentCount >= MAX_AGENTS)
    throw invalidField(
      "email",
      `A company can have ${MAX_AGENTS} agents at most.`,
    );
  return withLinkTerms(
    {
      id: occasion.newId(),
      companyId: occasion.company.id,
      agentUserId: null,
      email: invitation.email,
      name: "",
      defaultCommissionPct: 0,
      commissionBase: "total",
      maxOpenOptions: DEFAULT_OPEN_OPTIONS,
      createdAt: occasion.now,
      ...link,
      status: "invited",
      invitedAt: occasion.now,
    },
    { ...invitation, name: invitation.name || undefined },
  );
}

/** Their bookings, open options and commission remain. */
export function revokedLink(link: AgentLink): AgentLink {
  return { ...link, status: "revoked" };
}

/** To an agent, another agent does not exist. */
export function linkSeenBy(
  viewer: Viewer,
  link: AgentLink | null | undefined,
): AgentLink {
  return found(
    link && maySee(viewer, { agentLinkId: link.id }) ? link : null,
    "agent",
  );
}
