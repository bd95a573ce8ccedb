import type { BookingSummary } from "@yacht-charter/protocol";
import { bookingStatuses, type BookingStatus } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import {
  Chip,
  ChipRow,
  EmptyState,
  PagedList,
  Screen,
  SearchBox,
} from "@/components/ui";
import { useApiPages, useOnline } from "@/lib/api";
import { deskText } from "@/lib/strings/desk";
import { bookingStatusLooks } from "@/lib/strings/labels";
import { useDebounced } from "@/lib/use-debounced";
import { BookingRow } from "./booking-row";
import { SavedMatches } from "./saved-matches";

const text = deskText.search;

export function BookingSearchScreen(): ReactElement {
  const [typed, setTyped] = useState("");
  const [status, setStatus] = useState<BookingStatus>();
  const q = useDebounced(typed.trim()) || undefined;
  const bookings = useApiPages<"listBookings", BookingSummary>(
    "listBookings",
    { query: { q, status } },
    { keepPrevious: true },
  );
  const online = useOnline();
  return (
    <Screen
      title={text.title}
      scroll={false}
      updatedAt={bookings.dataUpdatedAt}
      toolbar={
        <>
          <SearchBox
            autoFocus
            label={text.label}
            value={typed}
            onChange={setTyped}
          />
          <ChipRow>
            {[undefined, ...bookingStatuses].map((choice) => (
              <Chip
                key={choice ?? "all"}
                label={choice ? bookingStatusLooks[choice].label : text.all}
                selected={choice === status}
                onPress={() => setStatus(choice)}
              />
            ))}
          </ChipRow>
        </>
      }
    >
      {!online && (q || !bookings.data) ? (
        <SavedMatches q={q} status={status} />
      ) : (
        <PagedList
          key={`${q} ${status}`}
          query={bookings}
          keyOf={({ id }) => id}
          renderItem={(booking) => <BookingRow booking={booking} />}
          empty={
            q || status ? (
              <EmptyState
                icon="search"
                title={text.noMatch}
                message={text.noMatchHint}
              />
            ) : (
              <EmptyState title={text.none} message={text.noneHint} />
            )
          }
        />
      )}
    </Screen>
  );
}
