import * as z from "zod";
import type { RouteSpec } from "../route.ts";

export const operationRoutes = {
  getHealth: {
    method: "GET",
    path: "/health",
    summary: "200 while the server and its database answer, otherwise 503",
    access: "open",
    reply: z.object({
      status: z.literal("ok"),
      version: z.string(),
      database: z.enum(["embedded", "postgresql"]),
    }),
  },
  getOpenApi: {
    method: "GET",
    path: "/openapi.json",
    summary: "This description of the API",
    access: "open",
    reply: z.looseObject({ openapi: z.string() }),
  },
} as const satisfies Record<string, RouteSpec>;
