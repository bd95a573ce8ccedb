import type { Membership } from "@yacht-charter/protocol";
import { createContext, use, useMemo } from "react";
import { useStore } from "../store";
import { session, type Session } from "./state";

/** Whose data a query holds. */
export interface Scope {
  userId: string | undefined;
  companyId: string | undefined;
}

export const MembershipContext = createContext<Membership | null>(null);

export function useSession(): Session {
  return useStore(session);
}

/** The current company with the user's role, its currency and its time zone. */
export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership)
    throw new Error("useMembership is for screens inside a company.");
  return membership;
}

export function useScope(): Scope {
  const { me, membership } = useSession();
  const userId = me?.id;
  const companyId = membership?.id;
  return useMemo(() => ({ userId, companyId }), [userId, companyId]);
}
