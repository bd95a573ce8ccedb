import { Injectable } from "@nestjs/common";
import { agentAnnouncements, type RouteReply } from "@yacht-charter/protocol";
import {
  invitedLink,
  linkSeenBy,
  revokedLink,
  withLinkTerms,
  type AgentInvitation,
  type AgentLink,
  type AgentLinkTerms,
} from "@yacht-charter/rules";
import type { Caller } from "../../common/access/caller.ts";
import { Database } from "../../common/database/database.ts";
import { CompanyWrites } from "../../common/writes/company-writes.ts";
import { InvitationsService } from "../invitations/invitations.service.ts";
import { AgentLinksRepository } from "./agent-links.repository.ts";

@Injectable()
export class AgentsService {
  constructor(
    private readonly links: AgentLinksRepository,
    private readonly invitations: InvitationsService,
    private readonly writes: CompanyWrites,
    private readonly database: Database,
  ) {}

  /** Any link for an operator, and only their own for an agent. */
  async get(caller: Caller, agentLinkId: string): Promise<AgentLink> {
    return linkSeenBy(
      caller,
      await this.links.get(this.database, caller.company.id, agentLinkId),
    );
  }

  invite(
    caller: Caller,
    invitation: AgentInvitation,
  ): Promise<RouteReply<"inviteAgent">> {
    return this.invitations.invite(caller, "agent", (inviter) =>
      this.writes.run(inviter, async (write) => {
        const known = await this.links.lockAddress(write, invitation.email);
        const invited = invitedLink(invitation, known, write.occasion);
        this.links[known.link ? "update" : "insert"](write, invited);
        write.announce(...agentAnnouncements(invited));
        return invited;
      }),
    );
  }

  update(
    caller: Caller,
    agentLinkId: string,
    terms: Partial<AgentLinkTerms>,
  ): Promise<AgentLink> {
    return this.change(caller, agentLinkId, (link) =>
      withLinkTerms(link, terms),
    );
  }

  revoke(caller: Caller, agentLinkId: string): Promise<AgentLink> {
    return this.change(caller, agentLinkId, revokedLink);
  }

  private change(
    caller: Caller,
    agentLinkId: string,
    action: (link: AgentLink) => AgentLink,
  ): Promise<AgentLink> {
    return this.writes.run(caller, async (write) => {
      const changed = action(await this.links.lock(write, agentLinkId));
      this.links.update(write, changed);
      write.announce(...agentAnnouncements(changed));
      return changed;
    });
  }
}
