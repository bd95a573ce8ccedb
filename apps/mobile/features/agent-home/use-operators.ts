import type { Membership } from "@yacht-charter/protocol";
import { useSession } from "@/lib/session";

export type Operator = Membership & { agentLinkId: string };

/** The companies for which the user is an agent. */
export function useOperators(): Operator[] {
  const companies = useSession().me?.companies ?? [];
  return companies.filter(
    (company): company is Operator => company.agentLinkId !== null,
  );
}
