import type { ReportPeriod } from "@yacht-charter/rules";
import { Fragment, type ReactElement } from "react";
import { View } from "react-native";
import { Button, Divider, QueryState } from "@/components/ui";
import { useApiQuery } from "@/lib/api";
import { performanceText } from "@/lib/strings/performance";
import { CommissionRow } from "./commission-row";
import { openFigure } from "./figures";

const SHOWN = 5;

/** The last few of the `count` bookings confirmed in a period, and the way to the rest. */
export function LatestBookings({
  agentLinkId,
  period,
  count,
}: {
  agentLinkId: string;
  period: ReportPeriod;
  count: number;
}): ReactElement {
  const bookings = useApiQuery("listAgentBookings", {
    params: { id: agentLinkId },
    query: { ...period, limit: SHOWN },
  });
  return (
    <QueryState query={bookings}>
      {({ items, nextCursor }) => (
        <View>
          {items.map((booking, index) => (
            <Fragment key={booking.id}>
              {index > 0 && <Divider />}
              <CommissionRow booking={booking} />
            </Fragment>
          ))}
          {nextCursor !== null && (
            <>
              <Divider />
              <Button
                variant="link"
                label={performanceText.seeAllBookings(count)}
                onPress={() => openFigure(agentLinkId, "bookedValue", period)}
              />
            </>
          )}
        </View>
      )}
    </QueryState>
  );
}
