import { Controller } from "@nestjs/common";
import { wholeList, type RouteReply } from "@yacht-charter/protocol";
import { Call, type CallTo } from "../../common/http/call.decorator.ts";
import { Route } from "../../common/http/route.decorator.ts";
import { YachtsService } from "./yachts.service.ts";

@Controller()
export class YachtsController {
  constructor(private readonly yachts: YachtsService) {}

  @Route("listYachts")
  list(
    @Call() { caller }: CallTo<"listYachts">,
  ): Promise<RouteReply<"listYachts">> {
    return this.yachts.list(caller).then(wholeList);
  }

  @Route("getYacht")
  get(
    @Call() { caller, params }: CallTo<"getYacht">,
  ): Promise<RouteReply<"getYacht">> {
    return this.yachts.get(caller, params.id);
  }

  @Route("createYacht")
  create(
    @Call() { caller, body }: CallTo<"createYacht">,
  ): Promise<RouteReply<"createYacht">> {
    return this.yachts.create(caller, body);
  }

  @Route("updateYacht")
  update(
    @Call() { caller, params, body }: CallTo<"updateYacht">,
  ): Promise<RouteReply<"updateYacht">> {
    return this.yachts.update(caller, params.id, body);
  }

  @Route("deleteYacht")
  delete(
    @Call() { caller, params }: CallTo<"deleteYacht">,
  ): Promise<RouteReply<"deleteYacht">> {
    return this.yachts.delete(caller, params.id);
  }

  @Route("setSeasons")
  setSeasons(
    @Call() { caller, params, body }: CallTo<"setSeasons">,
  ): Promise<RouteReply<"setSeasons">> {
    return this.yachts
      .setSeasons(caller, params.id, body.items)
      .then(({ seasons }) => wholeList(seasons));
  }
}
