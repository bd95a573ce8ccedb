import type { BookingSummary } from "@yacht-charter/protocol";
import { addHours, type Instant } from "@yacht-charter/rules";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Pill, Row, Text } from "@/components/ui";
import { deskText } from "@/lib/strings/desk";
import { bookingStatusLooks, paymentStatusLooks } from "@/lib/strings/labels";
import { useFormat } from "@/lib/use-format";
import { useNow } from "@/lib/use-today";

const URGENT_HOURS = 24;

export interface BookingRowProps {
  booking: BookingSummary;
  /** A further line. By default it names the agent, if there is one. */
  detail?: string;
  /** By default it opens the booking. */
  onPress?: () => void;
}

/** A booking in any list. */
export function BookingRow({
  booking,
  detail = booking.agentName ? deskText.via(booking.agentName) : undefined,
  onPress = () => router.push(`/bookings/${booking.id}`),
}: BookingRowProps): ReactElement {
  const format = useFormat();
  const { clientName, status, optionExpiresAt } = booking;
  const overdue = status === "confirmed" && booking.paymentStatus === "overdue";
  return (
    <Row
      title={clientName || bookingStatusLooks.blocked.label}
      subtitle={
        <>
          {`${booking.reference} · ${booking.yachtName} · ${format.range(booking)}`}
          {detail ? `\n${detail}` : null}
          {status === "option" && optionExpiresAt && (
            <Expiry at={optionExpiresAt} />
          )}
        </>
      }
      value={clientName ? format.money(booking.total) : undefined}
      trailing={
        <Pill
          {...(overdue
            ? paymentStatusLooks.overdue
            : bookingStatusLooks[status])}
        />
      }
      onPress={onPress}
    />
  );
}

function Expiry({ at }: { at: Instant }): ReactElement {
  const now = useNow();
  const when = useFormat().instant(at, "d MMM, HH:mm");
  return (
    <Text
      variant="caption"
      color={at < addHours(now, URGENT_HOURS) ? "danger" : "warning"}
    >
      {`\n${deskText.expires(when, deskText.timeLeft(at, now))}`}
    </Text>
  );
}
