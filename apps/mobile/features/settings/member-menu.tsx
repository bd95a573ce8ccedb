import { isLastOwner, type Member } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { confirm, goBack, MenuSheet, toast } from "@/components/ui";
import { messageOf, useApiMutation } from "@/lib/api";
import { refreshMe, useSession } from "@/lib/session";
import { invitingText } from "@/lib/strings/invitations";
import { membersText as text } from "@/lib/strings/settings";
import { useInviteMember } from "./use-invite-member";

export interface MemberMenuProps {
  member: Member;
  members: Member[];
  onClose: () => void;
}

const showingFailure = (action: () => Promise<void>) => (): void =>
  void action().catch((error) => toast(messageOf(error), { failed: true }));

export function MemberMenu({
  member,
  members,
  onClose,
}: MemberMenuProps): ReactElement {
  const { id, email, role, status } = member;
  const isMe = member.userId === useSession().me?.id;
  const otherRole = role === "owner" ? "staff" : "owner";
  const lastOwner = isLastOwner(members, member);
  const ending = status === "active" ? text.removal : invitingText.withdrawal;
  const invite = useInviteMember();
  const change = useApiMutation("changeMemberRole");
  const removal = useApiMutation("removeMember");

  async function changeRole(): Promise<void> {
    const agreed = await confirm({
      title: text.askMake(email, otherRole),
      message: text.roleHints[otherRole],
      confirmLabel: text.make[otherRole],
    });
    if (!agreed) return;
    await change.mutateAsync({ params: { id }, body: { role: otherRole } });
    toast(text.roleChanged);
    if (!isMe) return;
    // Staff have no members screen.
    goBack();
    await refreshMe();
  }

  async function remove(): Promise<void> {
    if (!(await confirm(ending.ask(email)))) return;
    await removal.mutateAsync({ params: { id } });
    toast(ending.done);
  }

  return (
    <MenuSheet
      title={email}
      onClose={onClose}
      actions={[
        status !== "active" && {
          label: invitingText.sendAgain,
          icon: "mail-outline",
          needsServer: true,
          onPress: showingFailure(() => invite({ email, role })),
        },
        {
          label: text.make[otherRole],
          detail: lastOwner ? text.lastOwner : undefined,
          icon: "key-outline",
          disabled: lastOwner,
          needsServer: true,
          onPress: showingFailure(changeRole),
        },
        !isMe && {
          label: ending.label,
          icon: "person-remove-outline",
          danger: true,
          needsServer: true,
          onPress: showingFailure(remove),
        },
      ]}
    />
  );
}
