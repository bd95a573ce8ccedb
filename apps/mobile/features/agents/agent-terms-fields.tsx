import {
  commissionBaseNames,
  commissionBases,
  type AgentLinkTerms,
} from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import {
  PercentField,
  SelectField,
  TextField,
  WholeNumberField,
} from "@/components/ui";
import { agentsText } from "@/lib/strings/agents";

const text = agentsText.terms;

const BASES = commissionBases.map((value) => ({
  value,
  label: commissionBaseNames[value],
  detail: text.baseDetails[value],
}));

/** Goes inside the `FormProvider` of a form that has these fields. */
export function AgentTermsFields(): ReactElement {
  const { control } = useFormContext<AgentLinkTerms>();
  return (
    <>
      <TextField
        control={control}
        name="name"
        kind="name"
        label={text.name}
        hint={text.nameHint}
      />
      <PercentField
        control={control}
        name="defaultCommissionPct"
        label={text.rate}
      />
      <SelectField
        control={control}
        name="commissionBase"
        label={text.base}
        choices={BASES}
      />
      <WholeNumberField
        control={control}
        name="maxOpenOptions"
        label={text.limit}
        hint={text.limitHint}
      />
    </>
  );
}
