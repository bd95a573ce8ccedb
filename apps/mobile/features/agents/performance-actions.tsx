import type { AgentPerformance } from "@yacht-charter/protocol";
import { agentNameOf, type ReportPeriod } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import {
  Button,
  confirm,
  IconButton,
  MenuSheet,
  SaveButton,
  toast,
} from "@/components/ui";
import { messageOf, useApiMutation } from "@/lib/api";
import { useMembership } from "@/lib/session";
import { agentsText as text } from "@/lib/strings/agents";
import { invitingText } from "@/lib/strings/invitations";
import { performanceText } from "@/lib/strings/performance";
import { EditAgentSheet } from "./edit-agent-sheet";
import { RecordPayoutSheet } from "./record-payout-sheet";
import { StatementSheet } from "./statement-sheet";

type OpenSheet = "statement" | "payout" | "menu" | "edit" | null;

/** The bottom bar of the performance screen, with the sheets that it opens. An agent gets only the statement. */
export function PerformanceActions({
  data: { agent, commissionOwed },
  period,
}: {
  data: AgentPerformance;
  period: ReportPeriod;
}): ReactElement {
  const isOperator = useMembership().role !== "agent";
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const revocation = useApiMutation("revokeAgent");
  const onClose = (): void => setSheet(null);
  const ending =
    agent.status === "active" ? text.revocation : invitingText.withdrawal;

  async function revoke(): Promise<void> {
    if (!(await confirm(ending.ask(agentNameOf(agent))))) return;
    revocation.mutate(
      { params: { id: agent.id } },
      {
        onSuccess: () => toast(ending.done),
        onError: (error) => toast(messageOf(error), { failed: true }),
      },
    );
  }

  return (
    <>
      <Button
        grow={!isOperator}
        variant={isOperator ? "secondary" : "primary"}
        label={text.statement.open}
        onPress={() => setSheet("statement")}
      />
      {isOperator && (
        <>
          <SaveButton
            label={text.payout.record}
            onPress={() => setSheet("payout")}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={performanceText.more}
            onPress={() => setSheet("menu")}
          />
        </>
      )}
      {sheet === "statement" && (
        <StatementSheet
          agentLinkId={agent.id}
          initialPeriod={period}
          onClose={onClose}
        />
      )}
      {sheet === "payout" && (
        <RecordPayoutSheet
          agent={agent}
          owed={commissionOwed}
          onClose={onClose}
        />
      )}
      {sheet === "edit" && <EditAgentSheet agent={agent} onClose={onClose} />}
      {sheet === "menu" && (
        <MenuSheet
          title={agentNameOf(agent)}
          onClose={onClose}
          actions={[
            {
              label: text.terms.editTitle,
              detail: agent.email,
              icon: "create-outline",
              onPress: () => setSheet("edit"),
            },
            agent.status !== "revoked" && {
              label: ending.label,
              icon: "person-remove-outline",
              danger: true,
              needsServer: true,
              onPress: () => void revoke(),
            },
          ]}
        />
      )}
    </>
  );
}
