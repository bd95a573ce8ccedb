import { formatMoney } from "@yacht-charter/rules";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Row, Text } from "@/components/ui";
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
    <Row
      title={name}
      subtitle={text.earned(formatMoney(data.commission, currency))}
      value={formatMoney(Math.abs(data.commissionOwed), currency)}
      trailing={
        <Text variant="caption">
          {data.commissionOwed < 0 ? text.owing : text.owed}
        </Text>
      }
      chevron
      onPress={open}
    />
  );
}
