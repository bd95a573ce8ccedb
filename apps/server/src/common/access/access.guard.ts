import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from "@nestjs/common";
import { Refusal } from "@yacht-charter/rules";
import type { Request } from "express";
import { routeOf } from "../http/route.decorator.ts";
import type { Caller, SignedIn } from "./caller.ts";
import { CompanyAccess } from "./company-access.ts";
import { Tokens } from "./tokens.ts";

export type GuardedRequest = Request & { caller?: SignedIn | Caller };

/** The one place that decides who may call what. A handler outside the route table is closed. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly tokens: Tokens,
    private readonly companyAccess: CompanyAccess,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = routeOf(context)?.access ?? [];
    if (access === "open") return true;

    const request = context.switchToHttp().getRequest<GuardedRequest>();
    const user = this.tokens.verify(
      /^Bearer (.+)$/i.exec(request.get("Authorization") ?? "")?.[1] ?? "",
    );
    request.caller = user;
    if (access === "user") return true;

    const caller = await this.companyAccess.callerIn(
      user,
      request.get("X-Company-Id"),
    );
    if (!access.includes(caller.role))
      throw new Refusal(
        "forbidden",
        `Only ${access.includes("staff") ? "the operator" : "an owner"} can do this.`,
      );
    request.caller = caller;
    return true;
  }
}
