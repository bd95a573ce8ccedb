import type { BookingSummary } from "@yacht-charter/protocol";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  PagedList,
  RowGroup,
  Screen,
  SearchBox,
  Section,
} from "@/components/ui";
import { BookingRow } from "@/features/desk/booking-row";
import { useApiPages } from "@/lib/api";
import { switchCompany, useMembership } from "@/lib/session";
import { agentHomeText } from "@/lib/strings/agent-home";
import { common } from "@/lib/strings/common";
import { performanceText } from "@/lib/strings/performance";
import { useDebounced } from "@/lib/use-debounced";
import { useFormat } from "@/lib/use-format";
import { OperatorCommissionRow } from "./operator-commission-row";
import { useOperators } from "./use-operators";

const text = agentHomeText.myBookings;

/** An agent's commission with each operator, and their bookings with the current one. */
export function MyBookingsScreen(): ReactElement {
  const { money } = useFormat();
  const current = useMembership();
  const operators = useOperators();
  const [search, setSearch] = useState("");
  const q = useDebounced(search.trim());
  const bookings = useApiPages<"listBookings", BookingSummary>(
    "listBookings",
    { query: q ? { q } : {} },
    { keepPrevious: true },
  );

  function commissionOf(booking: BookingSummary): string | undefined {
    if (booking.status === "cancelled") return undefined;
    return booking.status === "option"
      ? text.commissionIfConfirmed(money(booking.commission))
      : performanceText.commissionOf(money(booking.commission));
  }

  const header = (
    <>
      <Section title={text.commissions}>
        <RowGroup>
          {operators.map((operator) => (
            <OperatorCommissionRow key={operator.id} operator={operator} />
          ))}
        </RowGroup>
      </Section>
      <Section title={text.bookings}>
        {operators.length > 1 && (
          <ChipRow>
            {operators.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                aria-label={text.bookingsWith(name)}
                selected={id === current.id}
                onPress={() => switchCompany(id)}
              />
            ))}
          </ChipRow>
        )}
        <SearchBox label={text.search} value={search} onChange={setSearch} />
      </Section>
    </>
  );

  return (
    <Screen
      title={text.title}
      subtitle={current.name}
      back={false}
      scroll={false}
      updatedAt={bookings.dataUpdatedAt}
      actions={
        <Button
          compact
          icon="add"
          label={text.request}
          onPress={() => router.push("/request")}
        />
      }
    >
      <PagedList
        query={bookings}
        header={header}
        keyOf={({ id }) => id}
        renderItem={(booking) => (
          <BookingRow booking={booking} detail={commissionOf(booking)} />
        )}
        empty={
          q ? (
            <EmptyState icon="search" title={common.noMatches} />
          ) : (
            <EmptyState
              icon="bookmarks-outline"
              title={text.emptyTitle}
              message={text.emptyMessage}
              action={{
                label: text.findWeek,
                onPress: () => router.navigate("/"),
              }}
            />
          )
        }
      />
    </Screen>
  );
}
