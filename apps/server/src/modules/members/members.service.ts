import { Injectable } from "@nestjs/common";
import {
  forOperators,
  type RouteBody,
  type RouteReply,
} from "@yacht-charter/protocol";
import {
  changeMemberRole,
  checkOwnerRemains,
  inviteMember,
  memberIn,
  orderedMembers,
  Refusal,
  type Member,
  type MemberRole,
} from "@yacht-charter/rules";
import type { Caller, SignedIn } from "../../common/access/caller.ts";
import { Database } from "../../common/database/database.ts";
import {
  CompanyWrites,
  type Actor,
  type Write,
} from "../../common/writes/company-writes.ts";
import { CompaniesRepository } from "../companies/companies.repository.ts";
import { InvitationsService } from "../invitations/invitations.service.ts";
import { MembersRepository } from "./members.repository.ts";

type Change<Reply> = (write: Write, members: Member[]) => Reply;

@Injectable()
export class MembersService {
  constructor(
    private readonly members: MembersRepository,
    private readonly companies: CompaniesRepository,
    private readonly invitations: InvitationsService,
    private readonly database: Database,
    private readonly writes: CompanyWrites,
  ) {}

  async list({ company }: Actor): Promise<Member[]> {
    return orderedMembers(await this.members.list(this.database, company.id));
  }

  invite(
    caller: Caller,
    input: RouteBody<"inviteMember">,
  ): Promise<RouteReply<"inviteMember">> {
    return this.invitations.invite(caller, input.role, (inviter) =>
      this.asOwner(inviter, (write, members) => {
        const invited = inviteMember(members, input, write.occasion);
        this.members.save(write, invited);
        return invited;
      }),
    );
  }

  changeRole(caller: Caller, id: string, role: MemberRole): Promise<Member> {
    return this.asOwner(caller, (write, members) => {
      const changed = changeMemberRole(members, id, role, caller.company);
      this.members.save(write, changed);
      return changed;
    });
  }

  remove(caller: Caller, id: string): Promise<void> {
    return this.asOwner(caller, (write, members) => {
      const member = memberIn(members, id);
      checkOwnerRemains(members, member, caller.company);
      this.members.remove(write, id);
    });
  }

  /** Ends the user's own access, as a member and as an agent. */
  leave(leaver: Actor & SignedIn): Promise<void> {
    return this.changingAccess(leaver, (write, members) => {
      const member = members.find(({ userId }) => userId === leaver.userId);
      if (member) {
        checkOwnerRemains(members, member, leaver.company);
        this.members.remove(write, member.id);
      }
      this.members.revokeAgentLinkOf(write, leaver.userId);
    });
  }

  /** Checks the role again under the lock, since another owner may just have taken it away. */
  asOwner<Reply>(caller: Caller, change: Change<Reply>): Promise<Reply> {
    return this.changingAccess(caller, (write, members) => {
      const self = members.find(({ userId }) => userId === caller.userId);
      if (self?.role !== "owner")
        throw new Refusal("forbidden", "Only an owner can do this.");
      return change(write, members);
    });
  }

  /** One at a time in each company, so that two owners cannot both count on the other to stay. */
  private changingAccess<Reply>(
    actor: Actor,
    change: Change<Reply>,
  ): Promise<Reply> {
    return this.writes.run(actor, async (write) => {
      await this.companies.lock(write);
      write.announce(forOperators({ type: "access.changed" }));
      return change(write, await this.members.lockAll(write));
    });
  }
}
