import { field } from "@yacht-charter/protocol";
import { agentNameOf, commissionOf, type Booking } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { PercentField, SelectField, type Choice } from "@/components/ui";
import { useApiQuery } from "@/lib/api";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { useFormat } from "@/lib/use-format";
import { fill, totalOf } from "./form-values";
import type { StepProps } from "./step-props";
import { useSettledValues } from "./use-settled-values";

const isPercent = (value: unknown): boolean =>
  field.percent.safeParse(value).success;

export function AgentFields({ form, booking }: StepProps): ReactElement {
  const { control } = form;
  const agentLinkId = useWatch({ control, name: "agentLinkId" });
  const query = useApiQuery("listAgents");
  const agents = query.data?.items ?? [];

  // A booking keeps its agent, rate and base, even after the link was changed or revoked.
  const own = booking?.agentLinkId ? booking : undefined;
  const termsWith = (id: string | null) => {
    if (own && id === own.agentLinkId) return own;
    const agent = agents.find((other) => other.id === id);
    return {
      commissionPct: agent?.defaultCommissionPct ?? 0,
      commissionBase: agent?.commissionBase ?? "total",
    };
  };
  const choices: Choice<string | null>[] = [
    { value: null, label: text.noAgent },
    ...(own ? [{ value: own.agentLinkId, label: own.agentName ?? "" }] : []),
    ...agents
      .filter(
        ({ id, status }) => status !== "revoked" && id !== own?.agentLinkId,
      )
      .map((agent) => ({
        value: agent.id,
        label: agentNameOf(agent),
        detail: `${agent.defaultCommissionPct}%`,
      })),
  ];

  return (
    <>
      <SelectField
        control={control}
        name="agentLinkId"
        label={text.agent}
        hint={query.error && !query.data ? text.agentsUnknown : undefined}
        choices={choices}
        onChosen={(id) =>
          fill(form, { commissionPct: termsWith(id).commissionPct })
        }
      />
      {agentLinkId && (
        <CommissionField
          form={form}
          commissionBase={termsWith(agentLinkId).commissionBase}
        />
      )}
    </>
  );
}

function CommissionField({
  form,
  commissionBase,
}: Pick<StepProps, "form"> & Pick<Booking, "commissionBase">): ReactElement {
  const { money } = useFormat();
  const values = useSettledValues(form);
  const clear =
    totalOf(values) !== undefined &&
    isPercent(values.commissionPct) &&
    isPercent(values.taxRatePct);
  return (
    <PercentField
      control={form.control}
      name="commissionPct"
      label={text.commission}
      blank={0}
      hint={
        clear
          ? text.agentEarns(money(commissionOf({ ...values, commissionBase })))
          : undefined
      }
    />
  );
}
