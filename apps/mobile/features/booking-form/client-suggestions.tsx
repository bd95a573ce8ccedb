import { clientSearch } from "@yacht-charter/protocol";
import {
  formatDate,
  returningClients,
  type ClientDetails,
} from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { Row, RowGroup, Section } from "@/components/ui";
import { useApiQuery } from "@/lib/api";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { useDebounced } from "@/lib/use-debounced";

const isSearchable = (typed: string): boolean =>
  clientSearch.safeParse(typed).success;

/** Earlier clients whose name matches. They are a help, so a failed search shows nothing. */
export function ClientSuggestions({
  typed,
  onPick,
}: {
  typed: string;
  onPick: (client: ClientDetails) => void;
}): ReactElement | null {
  const q = useDebounced(typed.trim(), 150);
  const found = useApiQuery(
    "suggestClients",
    { query: { q } },
    { enabled: isSearchable(q), keepPrevious: true },
  );
  // The last answer is narrowed at once, while the next is on its way.
  const clients = isSearchable(typed)
    ? returningClients(found.data?.items ?? [], typed)
    : [];
  if (clients.length === 0) return null;
  return (
    <Section title={text.returningClients}>
      <RowGroup>
        {clients.map(({ startDate, ...client }, index) => (
          <Row
            key={index}
            icon="person-outline"
            title={client.clientName}
            subtitle={[
              client.clientEmail || client.clientPhone,
              text.lastCharter(formatDate(startDate, "MMM yyyy")),
            ]
              .filter(Boolean)
              .join(" · ")}
            chevron={false}
            onPress={() => onPick(client)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
