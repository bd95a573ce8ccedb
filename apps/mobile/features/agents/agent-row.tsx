import {
  agentNameOf,
  type RankedAgent,
  type ReportPeriod,
} from "@yacht-charter/rules";
import { radius } from "@yacht-charter/theme";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Pill, Text, themedStyles } from "@/components/ui";
import { agentsText, agentStatusLooks } from "@/lib/strings/agents";
import { useFormat } from "@/lib/use-format";
import { AmountRow } from "./amount-row";

const text = agentsText.list;

export function AgentRow({
  agent,
  period,
}: {
  agent: RankedAgent;
  period: ReportPeriod;
}): ReactElement {
  const styles = useStyles();
  const { price } = useFormat();
  const { id, rank, bookingsCount, commissionOwed } = agent;
  const [owed, owedColor] =
    commissionOwed > 0
      ? ([text.owed(price(commissionOwed)), "warning"] as const)
      : commissionOwed < 0
        ? ([text.owes(price(-commissionOwed)), "danger"] as const)
        : ([text.nothingOwed, "muted"] as const);
  return (
    <AmountRow
      leading={
        <View aria-hidden={rank === null} style={styles.rank}>
          <Text variant="caption" strong tabular>
            {rank ?? "–"}
          </Text>
        </View>
      }
      title={agentNameOf(agent)}
      amount={price(agent.bookedValue)}
      subtitle={
        bookingsCount > 0
          ? text.sales(bookingsCount, agent.sharePct)
          : undefined
      }
      note={<Pill {...agentStatusLooks[agent.status]} />}
      amountNote={
        <Text variant="caption" tabular color={owedColor}>
          {owed}
        </Text>
      }
      onPress={() =>
        router.push({ pathname: "/agents/[id]", params: { id, ...period } })
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  rank: {
    minWidth: 24,
    minHeight: 24,
    alignSelf: "flex-start",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
}));
