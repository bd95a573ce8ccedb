import { Controller } from "@nestjs/common";
import type { RouteReply } from "@yacht-charter/protocol";
import { Call, type CallTo } from "../../common/http/call.decorator.ts";
import { Route } from "../../common/http/route.decorator.ts";
import { CompaniesService } from "./companies.service.ts";

@Controller()
export class CompaniesController {
  constructor(private readonly companies: CompaniesService) {}

  @Route("createCompany")
  create(
    @Call() { caller, body }: CallTo<"createCompany">,
  ): Promise<RouteReply<"createCompany">> {
    return this.companies.create(caller, body);
  }

  @Route("getCompany")
  get(
    @Call() { caller }: CallTo<"getCompany">,
  ): Promise<RouteReply<"getCompany">> {
    return this.companies.describe(caller);
  }
}
