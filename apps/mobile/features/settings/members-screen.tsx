import type { Member } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import {
  Pill,
  QueryState,
  Row,
  RowGroup,
  SaveButton,
  Screen,
  Text,
} from "@/components/ui";
import { useApiQuery } from "@/lib/api";
import { useMembership, useSession } from "@/lib/session";
import { roleLabels } from "@/lib/strings/labels";
import { membersText as text, settingsText } from "@/lib/strings/settings";
import { useFormat } from "@/lib/use-format";
import { InviteMemberSheet } from "./invite-member-sheet";
import { MemberMenu } from "./member-menu";

export function MembersScreen(): ReactElement {
  const { name, role } = useMembership();
  const format = useFormat();
  const { me } = useSession();
  const query = useApiQuery("listMembers");
  const [inviting, setInviting] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const members = query.data?.items ?? [];
  const opened = members.find(({ id }) => id === openId);

  const detailsOf = (member: Member): string =>
    [
      roleLabels[member.role],
      member.userId === me?.id && text.you,
      member.status !== "active" &&
        text.invitedOn(format.instant(member.invitedAt, "d MMM")),
    ]
      .filter(Boolean)
      .join(" · ");

  return (
    <Screen
      title={settingsText.members}
      subtitle={name}
      updatedAt={query.dataUpdatedAt}
      footer={
        role === "owner" && (
          <SaveButton label={text.invite} onPress={() => setInviting(true)} />
        )
      }
    >
      <QueryState query={query}>
        {({ items }) => (
          <>
            <RowGroup>
              {items.map((member) => (
                <Row
                  key={member.id}
                  title={member.email}
                  subtitle={detailsOf(member)}
                  trailing={<Pill {...text.statuses[member.status]} />}
                  chevron
                  onPress={() => setOpenId(member.id)}
                />
              ))}
            </RowGroup>
            <Text variant="caption">{text.about}</Text>
          </>
        )}
      </QueryState>
      {inviting && <InviteMemberSheet onClose={() => setInviting(false)} />}
      {opened && (
        <MemberMenu
          member={opened}
          members={members}
          onClose={() => setOpenId(null)}
        />
      )}
    </Screen>
  );
}
