import type { BookingDetail } from "@yacht-charter/protocol";
import {
  countOf,
  formatDate,
  nightsOf,
  type PlainDate,
} from "@yacht-charter/rules";
import { router } from "expo-router";
import type { ReactElement } from "react";
import {
  Card,
  Divider,
  KeyValue,
  Row,
  RowGroup,
  Section,
  Text,
} from "@/components/ui";
import { bookingDetail as text } from "@/lib/strings/booking-detail";
import { useFormat } from "@/lib/use-format";
import { dial, writeTo } from "./contact";
import { PriceLines } from "./price-lines";

interface Props {
  booking: BookingDetail;
}

const DAY = "EEE d MMM yyyy";

export function BlockCard({ booking }: Props): ReactElement {
  return (
    <Card>
      <KeyValue label={text.yacht} value={booking.yachtName} />
      <KeyValue label={text.from} value={formatDate(booking.startDate, DAY)} />
      <KeyValue label={text.until} value={formatDate(booking.endDate, DAY)} />
      <KeyValue
        label={text.length}
        value={countOf(nightsOf(booking), "night")}
      />
      {booking.notes !== "" && (
        <KeyValue label={text.reason} value={booking.notes} />
      )}
    </Card>
  );
}

/** The price, and under it what it buys. */
export function CharterCard({ booking }: Props): ReactElement {
  const { money, date } = useFormat();
  const { embarkPort, disembarkPort } = booking;
  const handover = (day: PlainDate, time: string): string =>
    `${formatDate(day, "EEE")} ${date(day)}, ${time}`;
  return (
    <Card>
      <PriceLines terms={booking} />
      <Divider />
      <KeyValue label={text.yacht} value={booking.yachtName} />
      <KeyValue
        label={text.embark}
        value={handover(booking.startDate, booking.checkInTime)}
      />
      <KeyValue
        label={text.disembark}
        value={handover(booking.endDate, booking.checkOutTime)}
      />
      {embarkPort === disembarkPort ? (
        <KeyValue label={text.port} value={embarkPort} />
      ) : (
        <KeyValue
          label={text.oneWay}
          value={`${embarkPort} → ${disembarkPort}`}
        />
      )}
      <KeyValue
        label={text.party}
        value={text.partyOf(booking.guests, booking.skipper)}
      />
      {booking.agentName !== null && (
        <>
          <KeyValue label={text.agent} value={booking.agentName} />
          <KeyValue
            label={text.commission(booking.commissionPct)}
            value={money(booking.commission)}
          />
        </>
      )}
    </Card>
  );
}

export function ClientSection({ booking }: Props): ReactElement {
  const { clientName, clientEmail, clientPhone, nationality } = booking;
  const billTo = [
    booking.billToName,
    booking.billToAddress,
    booking.billToTaxId,
  ]
    .filter(Boolean)
    .join("\n");
  return (
    <Section
      title={text.client}
      action={{
        label: clientPhone || clientEmail ? text.editClient : text.addContact,
        onPress: () => router.push(`/bookings/${booking.id}/edit?step=client`),
      }}
    >
      <RowGroup>
        <Row icon="person-outline" title={clientName} subtitle={nationality} />
        {clientPhone !== "" && (
          <Row
            icon="call-outline"
            color="accent"
            title={clientPhone}
            aria-label={text.call(clientPhone)}
            onPress={() => dial(clientPhone)}
          />
        )}
        {clientEmail !== "" && (
          <Row
            icon="mail-outline"
            color="accent"
            title={clientEmail}
            aria-label={text.mail(clientEmail)}
            onPress={() => writeTo(clientEmail)}
          />
        )}
        {billTo !== "" && (
          <Row icon="receipt-outline" title={text.billTo} subtitle={billTo} />
        )}
      </RowGroup>
    </Section>
  );
}

export function NotesSection({ booking }: Props): ReactElement | null {
  return booking.notes === "" ? null : (
    <Section title={text.notes}>
      <Card>
        <Text variant="small" selectable>
          {booking.notes}
        </Text>
      </Card>
    </Section>
  );
}
