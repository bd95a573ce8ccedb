import { Controller } from "@nestjs/common";
import { wholeList, type RouteReply } from "@yacht-charter/protocol";
import { Call, type CallTo } from "../../common/http/call.decorator.ts";
import { Route } from "../../common/http/route.decorator.ts";
import { DeletionService } from "./deletion.service.ts";
import { MembersService } from "./members.service.ts";

@Controller()
export class MembersController {
  constructor(
    private readonly members: MembersService,
    private readonly deletion: DeletionService,
  ) {}

  @Route("listMembers")
  async list(
    @Call() { caller }: CallTo<"listMembers">,
  ): Promise<RouteReply<"listMembers">> {
    return wholeList(await this.members.list(caller));
  }

  @Route("inviteMember")
  invite(
    @Call() { caller, body }: CallTo<"inviteMember">,
  ): Promise<RouteReply<"inviteMember">> {
    return this.members.invite(caller, body);
  }

  @Route("changeMemberRole")
  changeRole(
    @Call() { caller, params, body }: CallTo<"changeMemberRole">,
  ): Promise<RouteReply<"changeMemberRole">> {
    return this.members.changeRole(caller, params.id, body.role);
  }

  @Route("removeMember")
  remove(@Call() { caller, params }: CallTo<"removeMember">): Promise<void> {
    return this.members.remove(caller, params.id);
  }

  @Route("leaveCompany")
  leave(@Call() { caller }: CallTo<"leaveCompany">): Promise<void> {
    return this.members.leave(caller);
  }

  @Route("deleteCompany")
  deleteCompany(
    @Call() { caller, query }: CallTo<"deleteCompany">,
  ): Promise<void> {
    return this.deletion.deleteCompany(caller, query.name);
  }

  @Route("deleteAccount")
  deleteAccount(@Call() { caller }: CallTo<"deleteAccount">): Promise<void> {
    return this.deletion.deleteAccount(caller);
  }
}
