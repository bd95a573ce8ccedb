import {
  agentNameOf,
  type RankedAgent,
  type ReportPeriod,
} from "@yacht-charter/rules";
import { radius, space } from "@yacht-charter/theme";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import {
  Column,
  Inline,
  Pill,
  Tappable,
  Text,
  themedStyles,
} from "@/components/ui";
import { agentsText, agentStatusLooks } from "@/lib/strings/agents";
import { useFormat } from "@/lib/use-format";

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
  const { id, rank, commissionOwed } = agent;
  const [owed, owedColor] =
    commissionOwed > 0
      ? ([text.owed(price(commissionOwed)), "warning"] as const)
      : commissionOwed < 0
        ? ([text.owes(price(-commissionOwed)), "danger"] as const)
        : ([text.nothingOwed, "muted"] as const);
  return (
    <Tappable
      onPress={() =>
        router.push({ pathname: "/agents/[id]", params: { id, ...period } })
      }
      style={styles.row}
    >
      <View aria-hidden={rank === null} style={styles.rank}>
        <Text variant="caption" strong tabular>
          {rank ?? "–"}
        </Text>
      </View>
      <Column gap="xs" style={styles.fill}>
        <Inline>
          <Text strong numberOfLines={2} style={styles.fill}>
            {agentNameOf(agent)}
          </Text>
          <Text tabular>{price(agent.bookedValue)}</Text>
        </Inline>
        <Inline spread wrap gap="xs">
          <Inline wrap>
            <Pill {...agentStatusLooks[agent.status]} />
            {agent.bookingsCount > 0 && (
              <Text variant="caption">
                {text.sales(agent.bookingsCount, null)}
              </Text>
            )}
          </Inline>
          <Text variant="caption" tabular color={owedColor} style={styles.owed}>
            {owed}
          </Text>
        </Inline>
      </Column>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", gap: space.sm, paddingVertical: space.md },
  // Without it a browser lets a long address push the amount out of the row.
  fill: { flex: 1, minWidth: 0 },
  owed: { marginLeft: "auto" },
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
