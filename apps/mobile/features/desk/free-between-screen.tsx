import { field } from "@yacht-charter/protocol";
import {
  addDays,
  formatDate,
  freeYachts,
  later,
  MAX_NIGHTS,
  nightsOf,
  weekdayOf,
  weeksFrom,
  weeksRange,
  yachtTypes,
  type DateRange,
  type Enquiry,
  type PlainDate,
  type Yacht,
} from "@yacht-charter/rules";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import * as z from "zod";
import {
  Button,
  ChipRow,
  Column,
  DateSheet,
  EmptyState,
  List,
  PressField,
  QueryFallback,
  Row,
  Screen,
  Split,
  Text,
} from "@/components/ui";
import { OperatorChips } from "@/features/agent-home/operator-chips";
import { WeekChips } from "@/features/booking-form/week-chips";
import { FilterChips } from "@/features/calendar/filter-chips";
import { useBookingStarter } from "@/features/calendar/use-booking-starter";
import { useFleetStays } from "@/features/calendar/use-calendar-months";
import { describeYacht } from "@/features/yachts/describe-yacht";
import { useYachts } from "@/lib/api";
import { deskText } from "@/lib/strings/desk";
import { weekdayName } from "@/lib/strings/labels";
import { useDateParam } from "@/lib/use-date-param";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";
import { GuestChips } from "./guest-chips";

const text = deskText.free;

/** The calendar's filter, which the search starts from. */
const filterParams = z
  .object({ type: field.oneOf(yachtTypes), base: field.line })
  .partial()
  .catch({});

export function FreeBetweenScreen(): ReactElement {
  const fleet = useYachts();
  // Kept here, so that it outlasts the wait for another operator's fleet.
  const [asked, setAsked] = useState<Enquiry>();
  if (fleet.data)
    return <FreeBetween yachts={fleet.data} asked={asked} onAsk={setAsked} />;
  return (
    <Screen title={text.title}>
      <OperatorChips />
      <QueryFallback query={fleet} />
    </Screen>
  );
}

/** The answer comes from the calendar's months, so it follows each tap at once, and offline too. */
function FreeBetween({
  yachts,
  asked,
  onAsk,
}: {
  yachts: Yacht[];
  asked: Enquiry | undefined;
  onAsk: (enquiry: Enquiry) => void;
}): ReactElement {
  const format = useFormat();
  const booking = useBookingStarter();
  const today = useToday();
  const near = later(useDateParam("near") ?? today, today);
  const params = useLocalSearchParams();
  const enquiry: Enquiry = asked ?? {
    ...filterParams.parse(params),
    ...(yachts[0]
      ? weeksRange(yachts[0], addDays(near, 6), 1)
      : weeksFrom(near, 1)),
  };
  // A caller starts with the date, so its picker is open from the start.
  const [picking, setPicking] = useState<keyof DateRange | undefined>(
    asked ? undefined : "startDate",
  );
  const change = (changes: Partial<Enquiry>): void =>
    onAsk({ ...enquiry, ...changes });
  const startOn = (startDate: PlainDate): void =>
    change({ startDate, endDate: addDays(startDate, nightsOf(enquiry)) });

  const stays = useFleetStays(enquiry);
  const offers = stays.data && freeYachts(yachts, stays.data, enquiry);
  const byId = new Map(yachts.map((yacht) => [yacht.id, yacht]));
  const { startDate, endDate, guests } = enquiry;
  const weekBefore = addDays(startDate, -7);

  return (
    <Screen
      title={text.title}
      subtitle={text.subtitle(format.range(enquiry), nightsOf(enquiry))}
      scroll={false}
      updatedAt={stays.dataUpdatedAt}
    >
      <List
        header={
          <>
            <Column gap="xs">
              <OperatorChips />
              <Split>
                {(["startDate", "endDate"] as const).map((end) => (
                  <PressField
                    key={end}
                    label={text[end]}
                    value={formatDate(enquiry[end], "EEE d MMM")}
                    icon="calendar-outline"
                    onPress={() => setPicking(end)}
                  />
                ))}
              </Split>
              <ChipRow>
                <WeekChips value={enquiry} onChange={change} />
                <FilterChips
                  yachts={yachts}
                  filter={enquiry}
                  onChange={change}
                />
              </ChipRow>
              <GuestChips
                value={guests}
                max={Math.max(1, ...yachts.map(({ berths }) => berths))}
                onChange={(count) => change({ guests: count })}
              />
            </Column>
            {Boolean(offers?.length) && (
              <Text
                role="heading"
                aria-level={2}
                aria-live="polite"
                variant="label"
              >
                {text.found(offers?.length ?? 0)}
              </Text>
            )}
          </>
        }
        items={offers ?? []}
        keyOf={({ yachtId }) => yachtId}
        renderItem={({ yachtId, price }) => {
          const yacht = byId.get(yachtId)!;
          const offDay = yacht.changeoverDay !== weekdayOf(startDate);
          return (
            <Row
              title={yacht.name}
              subtitle={
                describeYacht(yacht) +
                (offDay
                  ? `\n${text.changesOver(weekdayName(yacht.changeoverDay))}`
                  : "")
              }
              value={format.price(price)}
              onPress={() =>
                booking.start(
                  { yachtId, startDate, endDate, ...(guests && { guests }) },
                  { settled: guests !== undefined },
                )
              }
            />
          );
        }}
        empty={
          offers ? (
            <>
              <EmptyState title={text.none} message={text.noneHint} />
              <Split>
                <Button
                  variant="secondary"
                  label={text.weekEarlier}
                  disabled={weekBefore < booking.earliest}
                  onPress={() => startOn(weekBefore)}
                />
                <Button
                  variant="secondary"
                  label={text.weekLater}
                  onPress={() => startOn(addDays(startDate, 7))}
                />
              </Split>
            </>
          ) : (
            <QueryFallback query={stays} />
          )
        }
      />
      {picking === "startDate" && (
        <DateSheet
          scrolling
          title={text.startDate}
          value={startDate}
          min={booking.earliest}
          onSelect={startOn}
          onClose={() => setPicking(undefined)}
        />
      )}
      {picking === "endDate" && (
        <DateSheet
          scrolling
          title={text.endDate}
          value={endDate}
          min={addDays(startDate, 1)}
          max={addDays(startDate, MAX_NIGHTS)}
          onSelect={(date) => change({ endDate: date })}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Screen>
  );
}
