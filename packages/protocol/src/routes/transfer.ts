import type { RouteSpec } from "../route.ts";

export const transferRoutes = {} as const satisfies Record<string, RouteSpec>;
