import type { ReactElement } from "react";
import { Chip, ChipRow } from "@/components/ui";
import { switchCompany, useMembership } from "@/lib/session";
import { useOperators } from "./use-operators";

/** Lets an agent of several operators change between them in place. Draws nothing for anyone else. */
export function OperatorChips(): ReactElement | null {
  const current = useMembership();
  const operators = useOperators();
  if (current.role !== "agent" || operators.length < 2) return null;
  return (
    <ChipRow>
      {operators.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          selected={id === current.id}
          onPress={() => switchCompany(id)}
        />
      ))}
    </ChipRow>
  );
}
