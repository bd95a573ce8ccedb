import { Refusal } from "@yacht-charter/rules";
import { parseInput } from "./errors.ts";
import { id } from "./fields.ts";
import type { InputOf, RouteSpec } from "./route.ts";

export interface RawRequest {
  params: Record<string, unknown>;
  query: unknown;
  body: unknown;
}

export function parseRequest<R extends RouteSpec>(
  route: R,
  raw: RawRequest,
): InputOf<R> {
  const params = { ...raw.params };
  if ("id" in params) {
    params.id = id.safeParse(params.id).data;
    if (!params.id) throw new Refusal("not_found", "Nothing has this id.");
  }
  return {
    params,
    query: route.query && parseInput(route.query, raw.query),
    body: route.body
      ? parseInput(route.body, raw.body ?? {})
      : route.upload && raw.body,
  } as InputOf<R>;
}
