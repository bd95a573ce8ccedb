import type { InputOf, ReplyOf, RequestOf } from "./route.ts";
import { accountRoutes } from "./routes/accounts.ts";
import { agentRoutes } from "./routes/agents.ts";
import { bookingRoutes } from "./routes/bookings.ts";
import { clientRoutes } from "./routes/clients.ts";
import { companyRoutes } from "./routes/companies.ts";
import { deskRoutes } from "./routes/desk.ts";
import { documentRoutes } from "./routes/documents.ts";
import { invoiceListRoutes } from "./routes/invoice-lists.ts";
import { invoicingRoutes } from "./routes/invoicing.ts";
import { memberRoutes } from "./routes/members.ts";
import { operationRoutes } from "./routes/operations.ts";
import { transferRoutes } from "./routes/transfer.ts";
import { yachtRoutes } from "./routes/yachts.ts";

export const routes = {
  ...accountRoutes,
  ...agentRoutes,
  ...bookingRoutes,
  ...clientRoutes,
  ...companyRoutes,
  ...deskRoutes,
  ...documentRoutes,
  ...invoiceListRoutes,
  ...invoicingRoutes,
  ...memberRoutes,
  ...operationRoutes,
  ...transferRoutes,
  ...yachtRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
export type RouteInput<Name extends RouteName> = InputOf<Routes[Name]>;
export type RouteBody<Name extends RouteName> = RouteInput<Name>["body"];
export type RouteQuery<Name extends RouteName> = RouteInput<Name>["query"];
export type RouteRequest<Name extends RouteName> = RequestOf<Routes[Name]>;
export type RouteReply<Name extends RouteName> = ReplyOf<Routes[Name]>;
