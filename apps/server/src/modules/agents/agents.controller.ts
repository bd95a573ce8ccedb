import { Controller } from "@nestjs/common";
import type { RouteReply } from "@yacht-charter/protocol";
import { Call, type CallTo } from "../../common/http/call.decorator.ts";
import { Route } from "../../common/http/route.decorator.ts";
import { AgentsService } from "./agents.service.ts";
import { PayoutsService } from "./payouts.service.ts";

@Controller()
export class AgentsController {
  constructor(
    private readonly agents: AgentsService,
    private readonly payouts: PayoutsService,
  ) {}

  @Route("inviteAgent")
  invite(
    @Call() { caller, body }: CallTo<"inviteAgent">,
  ): Promise<RouteReply<"inviteAgent">> {
    return this.agents.invite(caller, body);
  }

  @Route("updateAgent")
  update(
    @Call() { caller, params, body }: CallTo<"updateAgent">,
  ): Promise<RouteReply<"updateAgent">> {
    return this.agents.update(caller, params.id, body);
  }

  @Route("revokeAgent")
  revoke(
    @Call() { caller, params }: CallTo<"revokeAgent">,
  ): Promise<RouteReply<"revokeAgent">> {
    return this.agents.revoke(caller, params.id);
  }

  @Route("listPayouts")
  listPayouts(
    @Call() { caller, params, query }: CallTo<"listPayouts">,
  ): Promise<RouteReply<"listPayouts">> {
    return this.payouts.list(caller, params.id, query);
  }

  @Route("recordPayout")
  recordPayout(
    @Call() { caller, params, body }: CallTo<"recordPayout">,
  ): Promise<RouteReply<"recordPayout">> {
    return this.payouts.record(caller, params.id, body);
  }

  @Route("reversePayout")
  reversePayout(
    @Call() { caller, params, body }: CallTo<"reversePayout">,
  ): Promise<RouteReply<"reversePayout">> {
    return this.payouts.reverse(caller, params.id, body.reason);
  }
}
