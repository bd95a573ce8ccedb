import type { BookingSummary } from "@yacht-charter/protocol";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Pill, Text } from "@/components/ui";
import { bookingStatusLooks } from "@/lib/strings/labels";
import { performanceText as text } from "@/lib/strings/performance";
import { useFormat } from "@/lib/use-format";
import { AmountRow } from "./amount-row";

/** A booking with the day on which it counts, and what it earns its agent. */
export function CommissionRow({
  booking,
}: {
  booking: BookingSummary;
}): ReactElement {
  const format = useFormat();
  const { status, confirmedOn, optionExpiresAt } = booking;
  const when = confirmedOn
    ? text.confirmedOn(format.date(confirmedOn))
    : status === "option" && optionExpiresAt
      ? text.expires(format.instant(optionExpiresAt))
      : text.neverConfirmed;
  return (
    <AmountRow
      title={booking.clientName}
      amount={format.money(booking.total)}
      subtitle={`${booking.yachtName} · ${format.range(booking)}`}
      note={<Text variant="caption">{when}</Text>}
      amountNote={
        status === "confirmed" ? (
          <Text variant="caption" tabular>
            {text.commissionOf(format.money(booking.commission))}
          </Text>
        ) : (
          <Pill {...bookingStatusLooks[status]} />
        )
      }
      onPress={() => router.push(`/bookings/${booking.id}`)}
    />
  );
}
