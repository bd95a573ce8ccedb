import { formatMoney } from "@yacht-charter/rules";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Icon, Inline, Row, Text } from "@/components/ui";
import { AmountRow } from "@/features/agents/amount-row";
import { useApiQuery } from "@/lib/api";
import { switchCompany } from "@/lib/session";
import { agentHomeText } from "@/lib/strings/agent-home";
import { common } from "@/lib/strings/common";
import type { Operator } from "./use-operators";

const text = agentHomeText.myBookings;

/** What one operator owes, in that operator's currency. Operators are never added together. */
export function OperatorCommissionRow({
  operator: { id, name, currency, agentLinkId },
}: {
  operator: Operator;
}): ReactElement {
  const { data, isFetching } = useApiQuery("getAgentPerformance", {
    companyId: id,
    params: { id: agentLinkId },
    query: {},
  });

  function open(): void {
    switchCompany(id);
    router.push(`/agents/${agentLinkId}`);
  }

  if (!data)
    return (
      <Row
        title={name}
        subtitle={isFetching ? common.loading : common.neverLoaded}
        onPress={open}
      />
    );
  return (
    <AmountRow
      title={name}
      amount={formatMoney(Math.abs(data.commissionOwed), currency)}
      note={
        <Text variant="caption">
          {text.earned(formatMoney(data.commission, currency))}
        </Text>
      }
      amountNote={
        <Inline gap="xs">
          <Text variant="caption">
            {data.commissionOwed < 0 ? text.owing : text.owed}
          </Text>
          <Icon name="chevron-forward" size={16} color="muted" />
        </Inline>
      }
      onPress={open}
    />
  );
}
