import {
  bookingSearchText,
  byStartDate,
  matchesSearch,
  type BookingStatus,
} from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { EmptyState, List, Text } from "@/components/ui";
import { cachedBookings } from "@/lib/api";
import { useScope } from "@/lib/session";
import { deskText } from "@/lib/strings/desk";
import { BookingRow } from "./booking-row";

const text = deskText.search;

/** With no signal, a search looks through the bookings that can still be opened. */
export function SavedMatches({
  q = "",
  status,
}: {
  q?: string;
  status?: BookingStatus;
}): ReactElement {
  const matches = cachedBookings(useScope())
    .filter(
      (booking) =>
        (!status || booking.status === status) &&
        matchesSearch(bookingSearchText(booking), q),
    )
    .sort(byStartDate);
  if (matches.length === 0)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={text.noneSaved}
        message={text.savedOnly}
      />
    );
  return (
    <List
      key={`${q} ${status}`}
      header={<Text variant="caption">{text.savedOnly}</Text>}
      items={matches}
      keyOf={({ id }) => id}
      renderItem={(booking) => <BookingRow booking={booking} />}
    />
  );
}
