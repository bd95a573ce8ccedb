import { agentTermsInput } from "@yacht-charter/protocol";
import type { AgentLink } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { SaveButton, Sheet, Text, toast } from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import { agentsText } from "@/lib/strings/agents";
import { common } from "@/lib/strings/common";
import { AgentTermsFields } from "./agent-terms-fields";

const text = agentsText.terms;

export function EditAgentSheet({
  agent,
  onClose,
}: {
  agent: AgentLink;
  onClose: () => void;
}): ReactElement {
  const form = useZodForm(agentTermsInput, agentTermsInput.parse(agent));
  const update = useApiMutation("updateAgent");
  const { submit, busy, error } = useSubmit(form, async (body) => {
    await update.mutateAsync({ params: { id: agent.id }, body });
    onClose();
    toast(text.saved);
  });
  return (
    <Sheet
      title={text.editTitle}
      subtitle={agent.email}
      onClose={onClose}
      dirty={form.formState.isDirty}
      error={error}
      footer={<SaveButton label={common.save} busy={busy} onPress={submit} />}
    >
      <FormProvider {...form}>
        <AgentTermsFields />
      </FormProvider>
      <Text variant="caption">{text.editHint}</Text>
    </Sheet>
  );
}
