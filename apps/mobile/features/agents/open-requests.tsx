import { useState, type ReactElement } from "react";
import { Button, RowGroup, Section } from "@/components/ui";
import { BookingRow } from "@/features/desk/booking-row";
import { useApiPages } from "@/lib/api";
import { agentsText } from "@/lib/strings/agents";

const text = agentsText.list;
const SHOWN_AT_FIRST = 2;

/** Agents' requests that wait for Confirm or Decline. Draws nothing where there are none. */
export function OpenRequests(): ReactElement | null {
  const [expanded, setExpanded] = useState(false);
  const { data, firstPage, loadMore } = useApiPages("listAgentRequests");
  if (!data?.length || !firstPage) return null;
  const shown = expanded ? data : data.slice(0, SHOWN_AT_FIRST);
  const fold = { label: text.fewerRequests, onPress: () => setExpanded(false) };
  return (
    <Section
      title={text.requests(firstPage.count)}
      action={expanded ? fold : undefined}
    >
      <RowGroup>
        {shown.map((request) => (
          <BookingRow
            key={request.id}
            booking={request}
            detail={text.requestedBy(request.agentName)}
          />
        ))}
        {shown.length < firstPage.count && (
          <Button
            variant="link"
            label={text.moreRequests}
            onPress={expanded ? loadMore : () => setExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
