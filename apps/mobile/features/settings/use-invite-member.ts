import type { RouteBody } from "@yacht-charter/protocol";
import { toast } from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { invitingText } from "@/lib/strings/invitations";

/** Invites, or invites again, and says what became of the mail. */
export function useInviteMember(): (
  body: RouteBody<"inviteMember">,
) => Promise<void> {
  const invite = useApiMutation("inviteMember");
  return async (body) => {
    const { delivery, email } = await invite.mutateAsync({ body });
    toast(invitingText.delivered[delivery](email), {
      failed: delivery === "failed",
    });
  };
}
