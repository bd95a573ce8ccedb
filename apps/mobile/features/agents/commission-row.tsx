import type { BookingSummary } from "@yacht-charter/protocol";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Pill, Row, Text } from "@/components/ui";
import { bookingStatusLooks } from "@/lib/strings/labels";
import { performanceText } from "@/lib/strings/performance";
import { useFormat } from "@/lib/use-format";

/** A booking with what it earns its agent. */
export function CommissionRow({
  booking,
}: {
  booking: BookingSummary;
}): ReactElement {
  const format = useFormat();
  return (
    <Row
      title={booking.clientName}
      subtitle={`${booking.yachtName} · ${format.range(booking)}`}
      value={format.money(booking.total)}
      trailing={
        booking.status === "confirmed" ? (
          <Text variant="caption" tabular align="right">
            {performanceText.commissionOf(format.money(booking.commission))}
          </Text>
        ) : (
          <Pill {...bookingStatusLooks[booking.status]} />
        )
      }
      onPress={() => router.push(`/bookings/${booking.id}`)}
    />
  );
}
