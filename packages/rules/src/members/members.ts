import * as z from "zod";
import { foldText } from "../format.ts";
import type { Occasion } from "../ledger/ledger.ts";
import type { Company } from "../records/company.ts";
import { found, invalidField, Refusal } from "../refusal.ts";

const MAX_MEMBERS = 500;

export const memberRoles = ["staff", "owner"] as const;
export type MemberRole = (typeof memberRoles)[number];

export const memberSchema = z.object({
  id: z.uuid(),
  companyId: z.uuid(),
  /** Null until the invitation is accepted. */
  userId: z.uuid().nullable(),
  email: z.string(),
  role: z.enum(memberRoles),
  status: z.enum(["invited", "active", "expired"]),
  invitedAt: z.iso.datetime(),
});
export type Member = z.infer<typeof memberSchema>;

/** Inviting the same address again restarts its 14 days. */
export function inviteMember(
  members: readonly Member[],
  { email, role }: Pick<Member, "email" | "role">,
  { company, now, newId }: Occasion,
): Member {
  const earlier = members.find((member) => member.email === email);
  if (earlier?.status === "active")
    throw invalidField("email", `${email} is already a member.`);
  if (!earlier && members.length >= MAX_MEMBERS)
    throw invalidField(
      "email",
      `A company can have ${MAX_MEMBERS} members at most. Remove one first.`,
    );
  return {
    id: earlier?.id ?? newId(),
    companyId: company.id,
    userId: null,
    email,
    role,
    status: "invited",
    invitedAt: now,
  };
}

/** An invited owner does not count, since they may never come. */
export function isLastOwner(
  members: readonly Member[],
  member: Member,
): boolean {
  const owners = members.filter(
    ({ role, status }) => role === "owner" && status === "active",
  );
  return owners.length === 1 && owners[0]?.id === member.id;
}

export function memberIn(members: readonly Member[], id: string): Member {
  return found(
    members.find((member) => member.id === id),
    "member",
  );
}

/** Refuses to let the last owner leave, be removed or step down. */
export function checkOwnerRemains(
  members: readonly Member[],
  leaving: Member,
  company: Pick<Company, "name">,
): void {
  if (isLastOwner(members, leaving))
    throw new Refusal(
      "last_owner",
      `You are the only owner of ${company.name}. Make another member an owner, or delete the company.`,
    );
}

export function changeMemberRole(
  members: readonly Member[],
  id: string,
  role: MemberRole,
  company: Pick<Company, "name">,
): Member {
  const member = memberIn(members, id);
  if (role !== "owner") checkOwnerRemains(members, member, company);
  return { ...member, role };
}

/** Owners first, then by address. */
export function orderedMembers(members: readonly Member[]): Member[] {
  return [...members].sort(
    (a, b) => a.role.localeCompare(b.role) || a.email.localeCompare(b.email),
  );
}

/** The name proves intent, not spelling: a keyboard may lack its accents. */
export function checkCompanyName(
  company: Pick<Company, "name">,
  typed: string,
): void {
  if (foldText(typed.trim()) !== foldText(company.name))
    throw invalidField("name", `Type ${company.name} to confirm.`);
}
