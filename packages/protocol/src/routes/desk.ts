import type { RouteSpec } from "../route.ts";

export const deskRoutes = {} as const satisfies Record<string, RouteSpec>;
