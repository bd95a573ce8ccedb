import type { BookingSummary } from "@yacht-charter/protocol";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import {
  Button,
  EmptyState,
  PagedList,
  RowGroup,
  Screen,
  SearchBox,
  Section,
} from "@/components/ui";
import { BookingRow } from "@/features/desk/booking-row";
import { useApiPages } from "@/lib/api";
import { useMembership } from "@/lib/session";
import { agentHomeText } from "@/lib/strings/agent-home";
import { common } from "@/lib/strings/common";
import { performanceText } from "@/lib/strings/performance";
import { useDebounced } from "@/lib/use-debounced";
import { useFormat } from "@/lib/use-format";
import { OperatorChips } from "./operator-chips";
import { OperatorCommissionRow } from "./operator-commission-row";
import { useOperators } from "./use-operators";

const text = agentHomeText.myBookings;

/** An agent's commission with each operator, and their bookings with the current one. */
export function MyBookingsScreen(): ReactElement {
  const { money } = useFormat();
  const current = useMembership();
  const operators = useOperators();
  const [search, setSearch] = useState("");
  const [optionsOnly, setOptionsOnly] = useState(false);
  const q = useDebounced(search.trim());
  const bookings = useApiPages<"listBookings", BookingSummary>(
    "listBookings",
    { query: { ...(q && { q }), ...(optionsOnly && { order: "expiry" }) } },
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
      <Section
        title={optionsOnly ? text.options : text.bookings}
        action={{
          label: optionsOnly ? text.showAll : text.showOptions,
          onPress: () => setOptionsOnly(!optionsOnly),
        }}
      >
        <OperatorChips />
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
              title={optionsOnly ? text.noOptions : text.emptyTitle}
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
