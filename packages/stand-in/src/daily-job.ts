import { forOperators, type Announcement } from "@yacht-charter/protocol";
import {
  expireOption,
  type AgentLink,
  type Member,
} from "@yacht-charter/rules";
import { occasionOf } from "./access.ts";
import type { OpenCall } from "./handler.ts";
import { ledgersOf, saveLedger } from "./records.ts";

/** Cancels lapsed options and expires old invitations. */
export function runDailyJob({ store, live }: OpenCall): void {
  const expired = <T extends Member | AgentLink>(invitation: T): T =>
    store.hasLapsed(invitation)
      ? { ...invitation, status: "expired" }
      : invitation;

  for (const tenant of store.tenants) {
    const occasion = occasionOf(store, tenant, "system");
    const call = {
      tenant,
      viewer: { agentLinkId: null, today: occasion.today },
      announce: (...all: Announcement[]) => live.announce(tenant, all),
    };
    for (const ledger of ledgersOf(call))
      saveLedger(call, expireOption(ledger, occasion));

    const invitations = [...tenant.members, ...tenant.agentLinks];
    if (!invitations.some((invitation) => store.hasLapsed(invitation)))
      continue;
    tenant.members = tenant.members.map(expired);
    tenant.agentLinks = tenant.agentLinks.map(expired);
    call.announce(forOperators({ type: "access.changed" }));
  }
}
