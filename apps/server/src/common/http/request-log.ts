import { randomUUID } from "node:crypto";
import type { RequestHandler } from "express";
import type { GuardedRequest } from "../access/access.guard.ts";
import { logger } from "../logger.ts";

const SLOW_MS = 5000;
const WELL_FORMED_ID = /^[\w-]{8,64}$/;

/**
 * Gives each request an id and one line in the log. The line has the route's
 * pattern and never the address, which can hold a search or a feed's token.
 */
export function requestLog(behindProxy: boolean): RequestHandler {
  return (request: GuardedRequest, response, next) => {
    const started = performance.now();
    const given = (behindProxy && request.get("X-Request-Id")) || "";
    const requestId = WELL_FORMED_ID.test(given) ? given : randomUUID();
    response.setHeader("X-Request-Id", requestId);

    response.on("close", () => {
      const ms = Math.round(performance.now() - started);
      const status = response.statusCode;
      const err: unknown = response.locals.failure;
      const level =
        err || status >= 500 ? "error" : ms > SLOW_MS ? "warn" : "info";
      if (!logger.isLevelEnabled(level)) return;
      const { method, route, caller } = request;
      logger[level](
        {
          requestId,
          method,
          route: route?.path,
          status,
          ms,
          userId: caller?.userId,
          companyId:
            caller && "company" in caller ? caller.company.id : undefined,
          err,
        },
        response.writableFinished ? "Request" : "Request cut short",
      );
    });
    next();
  };
}
