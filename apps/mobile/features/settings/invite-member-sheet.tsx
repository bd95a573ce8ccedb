import { routes } from "@yacht-charter/protocol";
import { memberRoles } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { ChipsField, SaveButton, Sheet, TextField } from "@/components/ui";
import { useSubmit, useZodForm } from "@/lib/forms";
import { invitingText } from "@/lib/strings/invitations";
import { roleLabels } from "@/lib/strings/labels";
import { membersText as text } from "@/lib/strings/settings";
import { useInviteMember } from "./use-invite-member";

const roleChoices = memberRoles.map((value) => ({
  value,
  label: roleLabels[value],
}));

export function InviteMemberSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const form = useZodForm(routes.inviteMember.body, {
    email: "",
    role: "staff",
  });
  const invite = useInviteMember();
  const { submit, busy, error } = useSubmit(form, (body) =>
    invite(body).then(onClose),
  );
  return (
    <Sheet
      title={text.invite}
      onClose={onClose}
      dirty={form.formState.isDirty}
      error={error}
      footer={
        <SaveButton label={invitingText.send} busy={busy} onPress={submit} />
      }
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={invitingText.email}
        hint={invitingText.emailHint}
      />
      <ChipsField
        control={form.control}
        name="role"
        label={text.role}
        choices={roleChoices}
        hint={text.roleHints[form.watch("role") ?? "staff"]}
      />
    </Sheet>
  );
}
