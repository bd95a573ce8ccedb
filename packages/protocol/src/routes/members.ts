import type { RouteSpec } from "../route.ts";

export const memberRoutes = {} as const satisfies Record<string, RouteSpec>;
