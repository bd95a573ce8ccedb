import { useApiQuery } from "@/lib/api";
import { useMembership } from "@/lib/session";

/** How many agents' requests wait for the operator's answer. It is 0 for an agent. */
export function useOpenRequestCount(): number {
  const enabled = useMembership().role !== "agent";
  const { data } = useApiQuery(
    "listAgentRequests",
    { query: { limit: 1 } },
    { enabled },
  );
  return data?.count ?? 0;
}
