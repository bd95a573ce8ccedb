import { Controller } from "@nestjs/common";
import type { RouteReply } from "@yacht-charter/protocol";
import { Call, type CallTo } from "../../common/http/call.decorator.ts";
import { Route } from "../../common/http/route.decorator.ts";
import { ProfileService } from "./profile.service.ts";
import { SignInService } from "./sign-in.service.ts";

@Controller()
export class AccountsController {
  constructor(
    private readonly signIn: SignInService,
    private readonly profile: ProfileService,
  ) {}

  @Route("requestCode")
  requestCode(
    @Call() { body }: CallTo<"requestCode">,
  ): Promise<RouteReply<"requestCode">> {
    return this.signIn.sendCode(body.email);
  }

  @Route("verifyCode")
  verifyCode(
    @Call() { body }: CallTo<"verifyCode">,
  ): Promise<RouteReply<"verifyCode">> {
    return this.signIn.verifyCode(body.email, body.code);
  }

  @Route("refreshTokens")
  refresh(
    @Call() { body }: CallTo<"refreshTokens">,
  ): Promise<RouteReply<"refreshTokens">> {
    return this.signIn.refresh(body.refreshToken);
  }

  @Route("signOut")
  signOut(@Call() { body }: CallTo<"signOut">): Promise<RouteReply<"signOut">> {
    return this.signIn.signOut(body.refreshToken);
  }

  @Route("getMe")
  me(@Call() { caller }: CallTo<"getMe">): Promise<RouteReply<"getMe">> {
    return this.profile.describe(caller);
  }
}
