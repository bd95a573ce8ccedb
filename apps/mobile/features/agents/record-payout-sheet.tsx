import { routes } from "@yacht-charter/protocol";
import {
  agentNameOf,
  subtract,
  type AgentLink,
  type Money,
} from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import {
  AmountField,
  DateField,
  Notice,
  SaveButton,
  Sheet,
  TextField,
  toast,
} from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import { agentsText } from "@/lib/strings/agents";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";

const text = agentsText.payout;

/** Offers what is owed. More is allowed, as an advance, with a warning. */
export function RecordPayoutSheet({
  agent,
  owed,
  onClose,
}: {
  agent: AgentLink;
  owed: Money;
  onClose: () => void;
}): ReactElement {
  const { money } = useFormat();
  const today = useToday();
  const form = useZodForm(routes.recordPayout.body, {
    amount: owed > 0 ? owed : undefined,
    date: today,
    reference: "",
  });
  const { control } = form;
  const record = useApiMutation("recordPayout");
  const { submit, busy, error } = useSubmit(form, async (body) => {
    await record.mutateAsync({ params: { id: agent.id }, body });
    onClose();
    toast(text.recorded);
  });
  const amount = useWatch({ control, name: "amount" });
  const name = agentNameOf(agent);
  return (
    <Sheet
      title={text.record}
      subtitle={
        owed > 0 ? text.owed(name, money(owed)) : text.nothingOwed(name)
      }
      onClose={onClose}
      dirty={form.formState.isDirty}
      error={error}
      footer={<SaveButton label={text.save} busy={busy} onPress={submit} />}
    >
      <AmountField control={control} name="amount" label={text.amount} />
      {!busy && amount > Math.max(0, owed) && (
        <Notice
          tone="warning"
          message={text.beyondOwed(money(subtract(amount, owed)))}
        />
      )}
      <DateField control={control} name="date" label={text.date} max={today} />
      <TextField control={control} name="reference" label={text.reference} />
    </Sheet>
  );
}
