import { Inject, Injectable, type ExecutionContext } from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import {
  minutes,
  ThrottlerGuard,
  type ThrottlerLimitDetail,
} from "@nestjs/throttler";
import { Refusal } from "@yacht-charter/rules";
import type { Request, Response } from "express";
import { Tokens } from "../../common/access/tokens.ts";
import { routeOf } from "../../common/http/route.decorator.ts";
import { SETTINGS, type Settings } from "../../common/settings.ts";
import { RequestCounts } from "./request-counts.ts";

/** One allowance for all routes, per user, or per address before sign-in. Each server counts by itself. */
@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  constructor(
    @Inject(SETTINGS) settings: Settings,
    @Inject(Tokens) private readonly tokens: Tokens,
    @Inject(Reflector) reflector: Reflector,
  ) {
    super(
      {
        throttlers: [
          { limit: settings.RATE_LIMIT_PER_MINUTE, ttl: minutes(1) },
        ],
        getTracker: (_request, context) => this.callerOf(context),
        generateKey: (_context, caller) => caller,
        setHeaders: false,
      },
      new RequestCounts(),
      reflector,
    );
  }

  private callerOf(context: ExecutionContext): string | Promise<string> {
    const request = context.switchToHttp().getRequest<Request>();
    if (routeOf(context)?.access === "open") return this.getTracker(request);
    try {
      const token = request.get("Authorization")?.slice("Bearer ".length);
      return this.tokens.verify(token ?? "").userId;
    } catch {
      return this.getTracker(request);
    }
  }

  protected override async throwThrottlingException(
    context: ExecutionContext,
    { timeToBlockExpire: seconds }: ThrottlerLimitDetail,
  ): Promise<void> {
    context
      .switchToHttp()
      .getResponse<Response>()
      .setHeader("Retry-After", seconds);
    throw new Refusal(
      "too_many",
      `Too many requests. Try again in ${seconds} seconds.`,
    );
  }
}
