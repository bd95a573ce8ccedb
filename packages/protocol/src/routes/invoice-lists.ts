import type { RouteSpec } from "../route.ts";

export const invoiceListRoutes = {} as const satisfies Record<
  string,
  RouteSpec
>;
