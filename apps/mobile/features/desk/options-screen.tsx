import type { BookingSummary } from "@yacht-charter/protocol";
import type { ReactElement } from "react";
import { EmptyState, PagedList, Screen } from "@/components/ui";
import { useApiPages } from "@/lib/api";
import { deskText } from "@/lib/strings/desk";
import { BookingRow } from "./booking-row";

const text = deskText.options;

export function OptionsScreen(): ReactElement {
  const options = useApiPages<"listBookings", BookingSummary>("listBookings", {
    query: { order: "expiry" },
  });
  return (
    <Screen
      title={text.title}
      subtitle={text.subtitle}
      scroll={false}
      updatedAt={options.dataUpdatedAt}
    >
      <PagedList
        query={options}
        keyOf={({ id }) => id}
        renderItem={(option) => <BookingRow booking={option} />}
        empty={
          <EmptyState
            icon="hourglass-outline"
            title={text.none}
            message={text.noneHint}
          />
        }
      />
    </Screen>
  );
}
