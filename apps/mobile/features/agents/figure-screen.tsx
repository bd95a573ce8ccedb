import {
  agentNameOf,
  describePeriod,
  type BookingGroup,
  type ReportPeriod,
} from "@yacht-charter/rules";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import {
  Card,
  Chip,
  ChipRow,
  Column,
  Divider,
  EmptyState,
  PagedList,
  QueryFallback,
  Screen,
  Text,
} from "@/components/ui";
import { useApiPages, useApiQuery } from "@/lib/api";
import { useMembership } from "@/lib/session";
import { performanceText as text } from "@/lib/strings/performance";
import { useFormat } from "@/lib/use-format";
import { CommissionRow } from "./commission-row";
import { figuresOf, type Figure, type FigureName } from "./figures";
import { PayoutList } from "./payout-list";

type Params = { id: string; name: FigureName; from?: string; to?: string };

/** One figure: how it is counted, and the records behind it. */
export function FigureScreen(): ReactElement {
  const { id, name, from, to } = useLocalSearchParams<Params>();
  const format = useFormat();
  const company = useMembership();
  const period = { from, to };
  const performance = useApiQuery("getAgentPerformance", {
    params: { id },
    query: period,
  });
  const { data } = performance;
  if (!data)
    return (
      <Screen title={text.title}>
        <QueryFallback query={performance} />
      </Screen>
    );

  const figures = figuresOf(data, period, format, company.role);
  const figure = figures[name] ?? figures.bookedValue;
  const party =
    company.role === "agent" ? company.name : agentNameOf(data.agent);
  return (
    <Screen
      title={figure.label}
      subtitle={`${figure.covers ?? describePeriod(period)} · ${party}`}
      scroll={false}
      updatedAt={performance.dataUpdatedAt}
    >
      <FigureEvidence agentLinkId={id} figure={figure} />
    </Screen>
  );
}

function FigureEvidence({
  agentLinkId,
  figure,
}: {
  agentLinkId: string;
  figure: Figure;
}): ReactElement {
  const [shown, setShown] = useState(0);
  const { evidence } = figure;
  const { source, period } = evidence[shown] ?? evidence[0];
  const header = (
    <>
      <Card gap="md">
        <Column gap="xs">
          <Text variant="display" color={figure.color}>
            {[figure.value, figure.suffix].join(" ").trim()}
          </Text>
          {figure.working && (
            <Text variant="small" tabular>
              {figure.working}
            </Text>
          )}
        </Column>
        <Divider />
        <Column gap="xs">
          <Text variant="label">{text.howCounted}</Text>
          <Text variant="small" color="muted">
            {figure.counted}
          </Text>
        </Column>
      </Card>
      {evidence.length > 1 && (
        <ChipRow wrap>
          {evidence.map(({ label }, index) => (
            <Chip
              key={label}
              label={label}
              selected={index === shown}
              onPress={() => setShown(index)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
  return source === "payouts" ? (
    <PayoutList {...{ agentLinkId, period, header }} />
  ) : (
    <BookingList {...{ agentLinkId, period, header }} group={source} />
  );
}

function BookingList({
  agentLinkId,
  group,
  period,
  header,
}: {
  agentLinkId: string;
  group: BookingGroup;
  period: ReportPeriod;
  header: ReactElement;
}): ReactElement {
  const bookings = useApiPages("listAgentBookings", {
    params: { id: agentLinkId },
    query: { ...period, group },
  });
  return (
    <PagedList
      query={bookings}
      header={header}
      keyOf={({ id }) => id}
      renderItem={(booking) => <CommissionRow booking={booking} />}
      empty={<EmptyState icon="bookmarks-outline" title={text.noBookings} />}
    />
  );
}
