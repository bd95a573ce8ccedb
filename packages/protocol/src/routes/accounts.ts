import { roles } from "@yacht-charter/rules";
import * as z from "zod";
import { email } from "../fields.ts";
import type { RouteSpec } from "../route.ts";

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const meSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  companies: z.array(
    z.object({
      id: z.uuid(),
      name: z.string(),
      role: z.enum(roles),
      currency: z.string(),
      timeZone: z.string(),
      /** The user's own link, where they are an agent. */
      agentLinkId: z.uuid().nullable(),
    }),
  ),
});
export type Me = z.infer<typeof meSchema>;
export type Membership = Me["companies"][number];

const CODE_HINT = "Enter the 6-digit code.";
const refreshTokenBody = z.object({
  refreshToken: z.string("Give the refresh token.").max(200),
});

export const accountRoutes = {
  requestCode: {
    method: "POST",
    path: "/auth/email",
    summary: "Send a one-time sign-in code",
    access: "open",
    body: z.object({ email }),
    reply: z.object({ delivery: z.enum(["email", "terminal"]) }),
  },
  verifyCode: {
    method: "POST",
    path: "/auth/verify",
    summary: "Exchange a sign-in code for tokens",
    access: "open",
    body: z.object({
      email,
      code: z
        .string(CODE_HINT)
        .trim()
        .regex(/^\d{6}$/, CODE_HINT),
    }),
    reply: tokensSchema,
  },
  refreshTokens: {
    method: "POST",
    path: "/auth/refresh",
    summary: "Get a new access token. Safe to repeat",
    access: "open",
    body: refreshTokenBody,
    reply: tokensSchema,
  },
  signOut: {
    method: "POST",
    path: "/auth/sign-out",
    summary: "Revoke a refresh token",
    access: "open",
    body: refreshTokenBody,
  },
  getMe: {
    method: "GET",
    path: "/me",
    summary:
      "The signed-in user and their companies. Accepts pending invitations",
    access: "user",
    reply: meSchema,
  },
} as const satisfies Record<string, RouteSpec>;
