import { forOperators } from "@yacht-charter/protocol";
import { put, type AgentLink, type Member } from "@yacht-charter/rules";
import type { CompanyCall, OpenCall } from "./handler.ts";
import type { User } from "./store.ts";

/** How it went. The invitation stays either way. */
export function sendInvitation(
  { store, tenant }: CompanyCall,
  to: string,
): "email" | "failed" {
  const subject = `Invitation from ${tenant.company.name}`;
  return store.sendMail({ to, subject }) ? "email" : "failed";
}

export function acceptInvitations({ store, live }: OpenCall, user: User): void {
  const awaitsUser = (invitation: Member | AgentLink): boolean =>
    invitation.email === user.email &&
    invitation.status === "invited" &&
    !store.hasLapsed(invitation);
  for (const tenant of store.tenants) {
    const member = tenant.members.find(awaitsUser);
    const link = tenant.agentLinks.find(awaitsUser);
    if (member)
      tenant.members = put(tenant.members, {
        ...member,
        status: "active",
        userId: user.id,
      });
    if (link)
      tenant.agentLinks = put(tenant.agentLinks, {
        ...link,
        status: "active",
        agentUserId: user.id,
      });
    if (member ?? link)
      live.announce(tenant, [forOperators({ type: "access.changed" })]);
  }
}
