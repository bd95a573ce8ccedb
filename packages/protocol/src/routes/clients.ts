import type { RouteSpec } from "../route.ts";

export const clientRoutes = {} as const satisfies Record<string, RouteSpec>;
