import {
  addDays,
  formatDate,
  weekStartOf,
  type Handover,
  type PlainDate,
} from "@yacht-charter/rules";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import {
  Button,
  DateSheet,
  EmptyState,
  IconButton,
  Inline,
  List,
  QueryState,
  Screen,
  Section,
} from "@/components/ui";
import { useApiQuery, useYachts } from "@/lib/api";
import { calendarText } from "@/lib/strings/calendar";
import { common } from "@/lib/strings/common";
import { deskText } from "@/lib/strings/desk";
import { useDateParam } from "@/lib/use-date-param";
import { useToday } from "@/lib/use-today";
import { HandoverCard } from "./handover-card";
import { HandoverChips, passes, type HandoverFilter } from "./handover-filter";

const text = deskText.day;
const DAY_PATTERN = "EEE d MMM yyyy";

/** The day is in the address, so a reload stays on it. */
const setDate = (date: PlainDate): void => router.setParams({ date });

/** Who leaves and who comes back on one day, by port. */
export function DayListScreen(): ReactElement {
  const today = useToday();
  const date = useDateParam("date") ?? today;
  const [filter, setFilter] = useState<HandoverFilter>({});
  const [picking, setPicking] = useState(false);
  const handovers = useApiQuery("listHandovers", { query: { date } });
  const shown = (handovers.data?.items ?? []).filter((handover) =>
    passes(handover, filter),
  );
  const count = (kind: Handover["kind"]): number =>
    shown.filter((handover) => handover.kind === kind).length;
  return (
    <Screen
      title={text.title}
      subtitle={
        handovers.data && text.subtitle(count("departure"), count("return"))
      }
      scroll={false}
      updatedAt={handovers.dataUpdatedAt}
      actions={
        date !== today && (
          <Button
            compact
            variant="secondary"
            label={calendarText.today}
            onPress={() => setDate(today)}
          />
        )
      }
      toolbar={
        <Inline>
          <IconButton
            icon="chevron-back"
            label={text.previous}
            onPress={() => setDate(addDays(date, -1))}
          />
          <Button
            grow
            compact
            variant="secondary"
            icon="calendar-outline"
            label={formatDate(date, DAY_PATTERN)}
            onPress={() => setPicking(true)}
          />
          <IconButton
            icon="chevron-forward"
            label={text.next}
            onPress={() => setDate(addDays(date, 1))}
          />
        </Inline>
      }
    >
      <QueryState query={handovers}>
        {({ items }) =>
          items.length === 0 ? (
            <QuietDay date={date} />
          ) : (
            <List
              key={date}
              cards
              header={
                <HandoverChips
                  handovers={items}
                  filter={filter}
                  onChange={setFilter}
                />
              }
              items={shown}
              keyOf={({ id }) => id}
              renderItem={(handover, index) =>
                handover.port === shown[index - 1]?.port ? (
                  <HandoverCard handover={handover} />
                ) : (
                  <Section title={handover.port}>
                    <HandoverCard handover={handover} />
                  </Section>
                )
              }
              empty={
                <EmptyState
                  icon="swap-vertical"
                  title={common.noMatches}
                  action={{
                    label: text.showAll,
                    variant: "secondary",
                    onPress: () => setFilter({}),
                  }}
                />
              }
            />
          )
        }
      </QueryState>
      {picking && (
        <DateSheet
          title={text.date}
          value={date}
          onSelect={setDate}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}

/** Most days are quiet, so it points to the fleet's next changeover day. */
function QuietDay({ date }: { date: PlainDate }): ReactElement {
  const [next] = (useYachts().data ?? [])
    .map(({ changeoverDay }) => addDays(weekStartOf(date, changeoverDay), 7))
    .sort();
  return (
    <EmptyState
      icon="swap-vertical"
      title={text.none}
      message={text.noneHint}
      action={
        next
          ? {
              label: text.nextChangeover(formatDate(next, "EEEE d MMM")),
              variant: "secondary",
              onPress: () => setDate(next),
            }
          : undefined
      }
    />
  );
}
