import {
  sortAgents,
  type AgentOrder,
  type ReportPeriod,
} from "@yacht-charter/rules";
import { router } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import {
  Button,
  EmptyState,
  List,
  PickerSheet,
  QueryFallback,
  Screen,
  Section,
} from "@/components/ui";
import { useApiQuery } from "@/lib/api";
import { agentsText } from "@/lib/strings/agents";
import { choicesOf } from "@/lib/strings/labels";
import { AgentRow } from "./agent-row";
import { OpenRequests } from "./open-requests";
import { Outdated } from "./outdated";
import { PeriodChips } from "./period-chips";
import { SalesSplitCard } from "./sales-split-card";

const text = agentsText.list;

const invite = (): void => router.push("/agents/invite");

/** The operator's Agents tab: requests to review, then every agent, ranked. */
export function AgentsScreen(): ReactElement {
  const [period, setPeriod] = useState<ReportPeriod>({});
  const [order, setOrder] = useState<AgentOrder>("bookedValue");
  const [sorting, setSorting] = useState(false);
  const ranking = useApiQuery(
    "listAgents",
    { query: period },
    { keepPrevious: true },
  );
  const { data } = ranking;
  const agents = useMemo(
    () => sortAgents(data?.items ?? [], order),
    [data, order],
  );
  const active = agents.filter(({ status }) => status === "active").length;

  const header = (
    <>
      <OpenRequests />
      <PeriodChips period={period} onChange={setPeriod} />
      {data && (
        <>
          <Outdated when={ranking.isPlaceholderData}>
            <SalesSplitCard ranking={data} />
          </Outdated>
          <Section
            title={text.ranking}
            action={{
              label: text.sortedBy(text.orders[order]),
              onPress: () => setSorting(true),
            }}
          />
        </>
      )}
    </>
  );

  return (
    <Screen
      title={text.title}
      subtitle={agents.length > 0 ? text.active(active) : undefined}
      back={false}
      scroll={false}
      updatedAt={ranking.dataUpdatedAt}
      actions={
        <Button compact icon="add" label={text.invite} onPress={invite} />
      }
    >
      {data?.items.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title={text.emptyTitle}
          message={text.emptyMessage}
          action={{ label: text.emptyAction, onPress: invite }}
        />
      ) : (
        <List
          items={agents}
          header={header}
          keyOf={({ id }) => id}
          renderItem={(agent) => (
            <Outdated when={ranking.isPlaceholderData}>
              <AgentRow agent={agent} period={period} />
            </Outdated>
          )}
          empty={<QueryFallback query={ranking} />}
        />
      )}
      {sorting && (
        <PickerSheet
          title={text.sortBy}
          choices={choicesOf(text.orders)}
          value={order}
          onSelect={setOrder}
          onClose={() => setSorting(false)}
        />
      )}
    </Screen>
  );
}
