import {
  addDays,
  formatDate,
  weekStartOf,
  type Handover,
  type PlainDate,
} from "@yacht-charter/rules";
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
import { deskText } from "@/lib/strings/desk";
import { useDateParam } from "@/lib/use-date-param";
import { useToday } from "@/lib/use-today";
import { HandoverCard } from "./handover-card";

const text = deskText.day;
const DAY_PATTERN = "EEE d MMM yyyy";

/** Who leaves and who comes back on one day, by port. */
export function DayListScreen(): ReactElement {
  const today = useToday();
  const [date, setDate] = useState(useDateParam("date") ?? today);
  const [picking, setPicking] = useState(false);
  const handovers = useApiQuery("listHandovers", { query: { date } });
  const count = (kind: Handover["kind"]): number =>
    handovers.data?.items.filter((handover) => handover.kind === kind).length ??
    0;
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
        {({ items }) => (
          <List
            key={date}
            cards
            items={items}
            keyOf={({ id }) => id}
            renderItem={(handover, index) =>
              handover.port === items[index - 1]?.port ? (
                <HandoverCard handover={handover} />
              ) : (
                <Section title={handover.port}>
                  <HandoverCard handover={handover} />
                </Section>
              )
            }
            empty={<QuietDay date={date} onGoTo={setDate} />}
          />
        )}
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
function QuietDay({
  date,
  onGoTo,
}: {
  date: PlainDate;
  onGoTo: (date: PlainDate) => void;
}): ReactElement {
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
              onPress: () => onGoTo(next),
            }
          : undefined
      }
    />
  );
}
