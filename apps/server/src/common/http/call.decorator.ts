import { createParamDecorator, type ExecutionContext } from "@nestjs/common";
import {
  limits,
  parseRequest,
  type RouteInput,
  type RouteName,
  type Routes,
  type RouteSpec,
} from "@yacht-charter/protocol";
import { found, invalidField } from "@yacht-charter/rules";
import express, { type Response } from "express";
import { hash } from "node:crypto";
import { promisify } from "node:util";
import type { GuardedRequest } from "../access/access.guard.ts";
import type { Caller, KeyedRequest, SignedIn } from "../access/caller.ts";
import { routeOf } from "./route.decorator.ts";

type CallerOf<Access> = Access extends "open"
  ? undefined
  : Access extends "user"
    ? SignedIn
    : Caller;
export type CallTo<Name extends RouteName> = RouteInput<Name> & {
  caller: CallerOf<Routes[Name]["access"]>;
};

const readJson = promisify(
  express.json({ limit: limits.bodyBytes, type: () => true }),
);
const readBytes = promisify(
  express.raw({ limit: limits.uploadBytes, type: () => true }),
);

/** The checked request and who made it. The body is read only now, once the guards have let it in. */
export const Call = createParamDecorator(
  async (_: unknown, context: ExecutionContext) => {
    const route = found(routeOf(context), "route");
    const request = context.switchToHttp().getRequest<GuardedRequest>();
    await (route.upload ? readBytes : readJson)(
      request,
      context.switchToHttp().getResponse<Response>(),
    );

    const input = parseRequest(route, request);
    const { caller } = request;
    return {
      ...input,
      caller: caller && {
        ...caller,
        keyed: keyedRequest(route, request, caller, input),
      },
    };
  },
);

function keyedRequest(
  route: RouteSpec,
  request: GuardedRequest,
  caller: SignedIn | Caller,
  { params, query, body }: Record<"params" | "query" | "body", unknown>,
): KeyedRequest | undefined {
  const key = request.get("Idempotency-Key");
  if (!key || route.method === "GET") return undefined;
  if (key.length > limits.nameLength)
    throw invalidField(
      "Idempotency-Key",
      `The Idempotency-Key can have ${limits.nameLength} characters at most.`,
    );
  const digest = (value: unknown): string =>
    hash(
      "sha256",
      value instanceof Uint8Array ? value : JSON.stringify(value ?? null),
      "base64url",
    );
  // With the role in the scope, a stored reply is never replayed to someone who may no longer see it.
  const role = "role" in caller ? caller.role : null;
  return {
    scope: digest([caller.userId, role, route.method, route.path, params, key]),
    fingerprint: digest([query, digest(body)]),
  };
}
