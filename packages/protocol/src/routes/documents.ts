import type { RouteSpec } from "../route.ts";

export const documentRoutes = {} as const satisfies Record<string, RouteSpec>;
