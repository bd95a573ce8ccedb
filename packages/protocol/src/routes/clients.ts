import { returningClientSchema } from "@yacht-charter/rules";
import * as z from "zod";
import * as field from "../fields.ts";
import { OPERATORS, type RouteSpec } from "../route.ts";

export const clientSearch = field.line.min(2, "Type 2 letters or more.");

export const clientRoutes = {
  suggestClients: {
    method: "GET",
    path: "/clients",
    summary:
      "Up to 5 earlier clients whose name holds the words, ignoring case and accents, latest first",
    access: OPERATORS,
    query: z.object({ q: clientSearch }),
    reply: field.pageOf(returningClientSchema),
  },
} as const satisfies Record<string, RouteSpec>;
