import { Controller } from "@nestjs/common";
import {
  parseEnquiry,
  wholeList,
  type RouteReply,
} from "@yacht-charter/protocol";
import { Call, type CallTo } from "../../common/http/call.decorator.ts";
import { Route } from "../../common/http/route.decorator.ts";
import { DeskService } from "./desk.service.ts";

@Controller()
export class DeskController {
  constructor(private readonly desk: DeskService) {}

  @Route("getAvailability")
  async availability(
    @Call() { caller, query }: CallTo<"getAvailability">,
  ): Promise<RouteReply<"getAvailability">> {
    return wholeList(await this.desk.offers(caller, parseEnquiry(query)));
  }

  @Route("listYachtWeeks")
  async weeks(
    @Call() { caller, params, query }: CallTo<"listYachtWeeks">,
  ): Promise<RouteReply<"listYachtWeeks">> {
    return wholeList(await this.desk.weeks(caller, params.id, query));
  }

  @Route("getYachtSales")
  sales(
    @Call() { caller, params, query }: CallTo<"getYachtSales">,
  ): Promise<RouteReply<"getYachtSales">> {
    return this.desk.sales(caller, params.id, query.year);
  }

  @Route("listHandovers")
  async handovers(
    @Call() { caller, query }: CallTo<"listHandovers">,
  ): Promise<RouteReply<"listHandovers">> {
    return wholeList(await this.desk.handovers(caller, query.date));
  }

  @Route("copySeasons")
  async copySeasons(
    @Call() { caller, params, body }: CallTo<"copySeasons">,
  ): Promise<RouteReply<"copySeasons">> {
    return wholeList(await this.desk.copySeasons(caller, params.id, body));
  }
}
