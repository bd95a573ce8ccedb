import type { RouteSpec } from "../route.ts";

export const operationRoutes = {} as const satisfies Record<string, RouteSpec>;
