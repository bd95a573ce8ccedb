import type { AgentLink } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import {
  Column,
  ErrorNotice,
  Notice,
  SaveButton,
  toast,
  type NoticeProps,
} from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { agentsText } from "@/lib/strings/agents";
import { invitingText } from "@/lib/strings/invitations";
import { useFormat } from "@/lib/use-format";

const text = agentsText.invitation;

/** Why an agent has no access, and the way to give it. `unsent` says that the first mail failed. */
export function InvitationNotice({
  agent,
  unsent,
}: {
  agent: AgentLink;
  unsent: boolean;
}): ReactElement | null {
  const format = useFormat();
  const invite = useApiMutation("inviteAgent");
  const { email, defaultCommissionPct, status } = agent;
  if (status === "active") return null;

  const failed = invite.isIdle ? unsent : invite.data?.delivery === "failed";
  const notices: Record<typeof status, NoticeProps> = {
    invited: failed
      ? { tone: "danger", title: text.unsent, message: text.unsentHint(email) }
      : {
          tone: "warning",
          title: text.waiting,
          message: text.waitingHint(
            email,
            format.instant(agent.invitedAt, "d MMM"),
          ),
        },
    expired: { title: text.expired, message: text.expiredHint(email) },
    revoked: { title: text.revoked, message: text.revokedHint },
  };

  const send = (): void =>
    invite.mutate(
      { body: { email, defaultCommissionPct } },
      {
        onSuccess: ({ delivery }) =>
          delivery !== "failed" &&
          toast(invitingText.delivered[delivery](email)),
      },
    );

  return (
    <Column gap="sm">
      <Notice {...notices[status]} />
      <ErrorNotice error={invite.error} />
      <SaveButton
        variant="secondary"
        icon="mail-outline"
        label={status === "revoked" ? text.inviteAgain : invitingText.sendAgain}
        busy={invite.isPending}
        onPress={send}
      />
    </Column>
  );
}
