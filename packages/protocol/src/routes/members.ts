import {
  deliverySchema,
  memberRoles,
  memberSchema,
} from "@yacht-charter/rules";
import * as z from "zod";
import * as field from "../fields.ts";
import { EVERY_ROLE, OWNERS, type RouteSpec } from "../route.ts";

const role = field.oneOf(memberRoles);

export const memberRoutes = {
  listMembers: {
    method: "GET",
    path: "/members",
    summary: "Owners, staff and their pending invitations",
    access: OWNERS,
    reply: field.pageOf(memberSchema),
  },
  inviteMember: {
    method: "POST",
    path: "/members/invite",
    summary:
      "Invite a member by email, or send the invitation again. It stays if the mail fails",
    access: OWNERS,
    creates: true,
    body: z.object({ email: field.email, role: role.default("staff") }),
    reply: memberSchema.extend({ delivery: deliverySchema }),
  },
  changeMemberRole: {
    method: "PATCH",
    path: "/members/:id",
    summary: "Change a member's role. One owner must remain",
    access: OWNERS,
    body: z.object({ role }),
    reply: memberSchema,
  },
  removeMember: {
    method: "DELETE",
    path: "/members/:id",
    summary: "Remove a member or withdraw an invitation",
    access: OWNERS,
  },
  leaveCompany: {
    method: "DELETE",
    path: "/me/membership",
    summary: "Give up one's own access to the company. The last owner cannot",
    access: EVERY_ROLE,
  },
  deleteCompany: {
    method: "DELETE",
    path: "/company",
    summary: "Delete the company and all of its records. Takes its name",
    access: OWNERS,
    query: z.object({ name: field.requiredLine }),
  },
  deleteAccount: {
    method: "DELETE",
    path: "/me",
    summary:
      "Delete the signed-in user's account. Refused for a company's last owner",
    access: "user",
  },
} as const satisfies Record<string, RouteSpec>;
