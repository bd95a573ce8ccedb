import {
  later,
  listPrice,
  nearestFreeDates,
  nightsOf,
  shortenedToFit,
  similarYachts,
  type DateRange,
  type Yacht,
} from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Row, RowGroup, Section, Text } from "@/components/ui";
import { describeYacht } from "@/features/yachts/describe-yacht";
import { useApiQuery, useOnline } from "@/lib/api";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";
import type { StepProps } from "./step-props";

const MAX_OTHER_YACHTS = 3;

interface Alternative {
  yacht: Yacht;
  dates: DateRange;
  title: string;
  subtitle: string;
}

/** What to offer when the yacht is taken, each one tap away. */
export function Alternatives({
  form,
  charter,
  yacht,
}: StepProps & { yacht: Yacht }): ReactElement {
  const format = useFormat();
  const today = useToday();
  const online = useOnline();
  const { dates, stays, window, fleet } = charter;
  const [guests, guestsFixed, status] = useWatch({
    control: form.control,
    name: ["guests", "guestsFixed", "status"],
  });
  // A block belongs to its yacht, and has no price.
  const isBlock = status === "blocked";
  const offers = useApiQuery(
    "getAvailability",
    {
      query: {
        from: dates.startDate,
        to: dates.endDate,
        guests: guestsFixed ? guests : undefined,
      },
    },
    { enabled: !isBlock },
  );

  const otherYachts = similarYachts(
    yacht,
    dates,
    fleet,
    isBlock ? [] : (offers.data?.items ?? []),
  )
    .slice(0, MAX_OTHER_YACHTS)
    .map((other) => ({
      yacht: other,
      dates,
      title: text.sameDates(other.name),
      subtitle: describeYacht(other),
    }));

  const onDates = (other: DateRange, subtitle: string): Alternative => ({
    yacht,
    dates: other,
    title: `${yacht.name}, ${format.range(other)}`,
    subtitle,
  });
  const bookable = { ...window, startDate: later(window.startDate, today) };
  const shorter = shortenedToFit(dates, stays);
  const otherDates = [
    ...nearestFreeDates(yacht, dates, stays, bookable).map((other) =>
      onDates(
        other,
        other.startDate > dates.startDate
          ? text.nearestLater
          : text.nearestEarlier,
      ),
    ),
    ...(shorter ? [onDates(shorter, text.shorter(nightsOf(shorter)))] : []),
  ];

  const alternatives = [
    ...otherYachts,
    ...(charter.state === "known" ? otherDates : []),
  ];
  const notYetKnown =
    online && !offers.error ? text.lookingForYachts : text.otherYachtsUnknown;
  return (
    <Section title={text.freeInstead}>
      {alternatives.length > 0 && (
        <RowGroup>
          {alternatives.map((offer) => (
            <Row
              key={offer.title + offer.yacht.id}
              title={offer.title}
              subtitle={offer.subtitle}
              value={
                isBlock
                  ? undefined
                  : format.price(listPrice(offer.yacht, offer.dates))
              }
              onPress={() => charter.move(offer.dates, offer.yacht.id)}
            />
          ))}
        </RowGroup>
      )}
      {!isBlock && otherYachts.length === 0 && (
        <Text variant="caption">
          {offers.data ? text.noOtherYacht : notYetKnown}
        </Text>
      )}
    </Section>
  );
}
