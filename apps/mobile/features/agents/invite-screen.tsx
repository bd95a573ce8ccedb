import { routes } from "@yacht-charter/protocol";
import { DEFAULT_OPEN_OPTIONS } from "@yacht-charter/rules";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import {
  SaveButton,
  Screen,
  TextField,
  toast,
  useLeaveGuard,
} from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import { agentsText } from "@/lib/strings/agents";
import { invitingText } from "@/lib/strings/invitations";
import { AgentTermsFields } from "./agent-terms-fields";

export function InviteScreen(): ReactElement {
  const form = useZodForm(routes.inviteAgent.body, {
    email: "",
    name: "",
    commissionBase: "total",
    maxOpenOptions: DEFAULT_OPEN_OPTIONS,
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const invite = useApiMutation("inviteAgent");
  const { submit, busy, error } = useSubmit(form, async (body) => {
    const { id, delivery } = await invite.mutateAsync({ body });
    if (delivery === "failed")
      return leave(() => router.replace(`/agents/${id}?unsent=1`));
    leave();
    toast(invitingText.delivered[delivery](body.email));
  });
  return (
    <Screen
      title={agentsText.invitation.title}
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
      <FormProvider {...form}>
        <AgentTermsFields />
      </FormProvider>
    </Screen>
  );
}
