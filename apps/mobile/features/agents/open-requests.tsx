import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { Button, Row, RowGroup, Section } from "@/components/ui";
import { useApiPages } from "@/lib/api";
import { agentsText } from "@/lib/strings/agents";
import { useFormat } from "@/lib/use-format";

const text = agentsText.list;
const SHOWN_AT_FIRST = 3;

/** Agents' requests that wait for Confirm or Decline. Draws nothing where there are none. */
export function OpenRequests(): ReactElement | null {
  const format = useFormat();
  const [expanded, setExpanded] = useState(false);
  const { data, firstPage, loadMore } = useApiPages("listAgentRequests");
  if (!data?.length || !firstPage) return null;
  const shown = expanded ? data : data.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title={text.requests(firstPage.count)}>
      <RowGroup>
        {shown.map((request) => (
          <Row
            key={request.id}
            title={request.clientName}
            subtitle={[
              `${request.yachtName} · ${format.range(request)}`,
              text.requestedBy(
                request.agentName ?? "",
                request.optionExpiresAt
                  ? format.instant(request.optionExpiresAt, "EEE HH:mm")
                  : "",
              ),
            ].join("\n")}
            value={format.price(request.total)}
            onPress={() => router.push(`/bookings/${request.id}`)}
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
