import { agentsTogether, type Ranking } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  Card,
  Divider,
  Inline,
  KeyValue,
  ProgressBar,
  Text,
} from "@/components/ui";
import { agentsText } from "@/lib/strings/agents";
import { useFormat } from "@/lib/use-format";

const text = agentsText.list;

/** What the agents sold together, beside direct sales. */
export function SalesSplitCard({
  ranking,
}: {
  ranking: Ranking;
}): ReactElement {
  const { price } = useFormat();
  const agents = agentsTogether(ranking);
  const sides = [
    [text.throughAgents, agents],
    [text.direct, ranking.direct],
  ] as const;
  return (
    <Card gap="md">
      <Inline wrap>
        {sides.map(([label, sales]) => (
          <View key={label} accessible style={styles.side}>
            <Text variant="label">{label}</Text>
            <Text variant="figure">{price(sales.bookedValue)}</Text>
            <Text variant="caption">
              {text.sales(sales.bookingsCount, sales.sharePct)}
            </Text>
          </View>
        ))}
      </Inline>
      <ProgressBar
        value={(agents.sharePct ?? 0) / 100}
        label={text.agentsShare}
      />
      <Divider />
      <KeyValue label={text.owedInAll} value={price(agents.commissionOwed)} />
    </Card>
  );
}

const styles = StyleSheet.create({ side: { flexGrow: 1, minWidth: "45%" } });
