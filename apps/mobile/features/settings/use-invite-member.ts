import type { RouteBody } from "@yacht-charter/protocol";
import { toast } from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { membersText as text } from "@/lib/strings/settings";

/** Invites, or invites again, and says what became of the mail. */
export function useInviteMember(): (
  body: RouteBody<"inviteMember">,
) => Promise<void> {
  const invite = useApiMutation("inviteMember");
  return async (body) => {
    const { delivery, email } = await invite.mutateAsync({ body });
    toast(text.delivered[delivery](email), { failed: delivery === "failed" });
  };
}
