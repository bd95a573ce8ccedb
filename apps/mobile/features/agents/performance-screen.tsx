import type { AgentPerformance } from "@yacht-charter/protocol";
import {
  agentNameOf,
  type AgentLink,
  type ReportPeriod,
} from "@yacht-charter/rules";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import {
  Card,
  Pill,
  QueryState,
  RowGroup,
  Screen,
  Section,
  Text,
} from "@/components/ui";
import { useApiQuery } from "@/lib/api";
import { useMembership } from "@/lib/session";
import { agentStatusLooks } from "@/lib/strings/agents";
import { performanceText as text } from "@/lib/strings/performance";
import { useFormat } from "@/lib/use-format";
import { HeadlineCard, QualityTiles } from "./figure-cards";
import { figuresOf, openFigure, type FigureName } from "./figures";
import { InvitationNotice } from "./invitation-notice";
import { LatestBookings } from "./latest-bookings";
import { MonthlyChart } from "./monthly-chart";
import { Outdated } from "./outdated";
import { LatestPayouts } from "./payout-list";
import { PerformanceActions } from "./performance-actions";
import { PeriodChips } from "./period-chips";

type Params = { id: string; from?: string; to?: string; unsent?: string };

/** One agent's figures, for the operator or for that agent. */
export function PerformanceScreen(): ReactElement {
  const { id, from, to, unsent } = useLocalSearchParams<Params>();
  const format = useFormat();
  const company = useMembership();
  const isOperator = company.role !== "agent";
  const [period, setPeriod] = useState<ReportPeriod>({ from, to });
  const performance = useApiQuery(
    "getAgentPerformance",
    { params: { id }, query: period },
    { keepPrevious: true },
  );
  const { data } = performance;

  const titlesOf = (agent: AgentLink) => ({
    title: isOperator ? agentNameOf(agent) : company.name,
    subtitle: agent.agentUserId
      ? text.since(
          format.instant(agent.createdAt, "MMM yyyy"),
          agent.defaultCommissionPct,
        )
      : text.rate(agent.defaultCommissionPct),
    actions: isOperator && <Pill {...agentStatusLooks[agent.status]} />,
  });

  return (
    <Screen
      {...(data ? titlesOf(data.agent) : { title: text.title })}
      updatedAt={performance.dataUpdatedAt}
      footer={data && <PerformanceActions data={data} period={period} />}
    >
      {data && isOperator && (
        <InvitationNotice agent={data.agent} unsent={Boolean(unsent)} />
      )}
      <PeriodChips period={period} onChange={setPeriod} />
      <QueryState query={performance}>
        {(loaded) => (
          <Outdated when={performance.isPlaceholderData}>
            <Report data={loaded} period={period} />
          </Outdated>
        )}
      </QueryState>
    </Screen>
  );
}

function Report({
  data,
  period,
}: {
  data: AgentPerformance;
  period: ReportPeriod;
}): ReactElement {
  const agentLinkId = data.agent.id;
  const figures = figuresOf(data, period, useFormat(), useMembership().role);
  const onOpen = (name: FigureName): void =>
    openFigure(agentLinkId, name, period);
  return (
    <>
      <HeadlineCard {...{ figures, onOpen }} standing={data.standing} />
      <MonthlyChart agentLinkId={agentLinkId} months={data.months} />
      <QualityTiles {...{ figures, onOpen }} />
      <Section title={text.bookings}>
        {data.bookingsCount === 0 ? (
          <Card>
            <Text variant="caption">{text.noBookingsInPeriod}</Text>
          </Card>
        ) : (
          <RowGroup>
            <LatestBookings
              agentLinkId={agentLinkId}
              period={period}
              count={data.bookingsCount}
            />
          </RowGroup>
        )}
      </Section>
      <LatestPayouts agentLinkId={agentLinkId} period={period} />
    </>
  );
}
