import { isBookingDetail, type BookingDetail } from "@yacht-charter/protocol";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Notice, Pill, QueryFallback, Screen } from "@/components/ui";
import { AgentBookingScreen } from "@/features/agent-home/agent-booking-screen";
import { BookingInvoices } from "@/features/invoicing";
import { useApiQuery } from "@/lib/api";
import { bookingDetail as text } from "@/lib/strings/booking-detail";
import { bookingStatusLooks } from "@/lib/strings/labels";
import { unbroken } from "@/lib/unbroken";
import { useFormat } from "@/lib/use-format";
import { BalanceHero } from "./balance-hero";
import { BookingActions } from "./booking-actions";
import { HistorySection } from "./history-section";
import {
  BlockCard,
  CharterCard,
  ClientSection,
  NotesSection,
} from "./particulars";

export function BookingScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery("getBooking", { params: { id } });
  const { data: booking, dataUpdatedAt } = query;
  if (!booking)
    return (
      <Screen title={text.title}>
        <QueryFallback query={query} />
      </Screen>
    );
  return isBookingDetail(booking) ? (
    <OperatorBookingScreen booking={booking} updatedAt={dataUpdatedAt} />
  ) : (
    <AgentBookingScreen booking={booking} updatedAt={dataUpdatedAt} />
  );
}

function OperatorBookingScreen({
  booking,
  updatedAt,
}: {
  booking: BookingDetail;
  updatedAt: number;
}): ReactElement {
  const format = useFormat();
  const { status, cancelledOn, agentName } = booking;
  const isBlock = booking.createdAs === "blocked";
  return (
    <Screen
      title={isBlock ? text.block : booking.clientName}
      subtitle={`${booking.reference} · ${booking.yachtName} · ${unbroken(format.range(booking))}`}
      actions={<Pill {...bookingStatusLooks[status]} />}
      updatedAt={updatedAt}
      footer={!(isBlock && cancelledOn) && <BookingActions booking={booking} />}
    >
      {cancelledOn && (
        <Notice
          title={(isBlock ? text.liftedOn : text.cancelledOn)(
            format.date(cancelledOn),
          )}
          message={booking.cancelReason || text.datesFreed}
        />
      )}
      {status === "option" && booking.requestedByAgent && agentName && (
        <Notice
          tone="warning"
          title={text.requestedBy(agentName)}
          message={text.requestHint}
        />
      )}
      {isBlock ? (
        <BlockCard booking={booking} />
      ) : (
        <>
          <BalanceHero booking={booking} />
          <CharterCard booking={booking} />
          <BookingInvoices booking={booking} />
          <ClientSection booking={booking} />
          <NotesSection booking={booking} />
        </>
      )}
      <HistorySection booking={booking} />
    </Screen>
  );
}
