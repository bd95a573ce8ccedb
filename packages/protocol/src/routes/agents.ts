import type { RouteSpec } from "../route.ts";

export const agentRoutes = {} as const satisfies Record<string, RouteSpec>;
