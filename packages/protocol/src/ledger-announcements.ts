import type { Booking, Ledger } from "@yacht-charter/rules";
import { forOperators, type Announcement } from "./live.ts";

const AVAILABILITY_FIELDS = [
  "yachtId",
  "startDate",
  "endDate",
  "status",
] as const satisfies (keyof Booking)[];

/** Who hears what when a ledger is saved. */
export function ledgerAnnouncements(
  before: Ledger | null,
  after: Ledger,
): Announcement[] {
  const { booking } = after;
  const bookingId = booking.id;
  const versions = before ? [before.booking, booking] : [booking];
  const agents = [
    ...new Set(versions.flatMap(({ agentLinkId }) => agentLinkId ?? [])),
  ];
  const moved = AVAILABILITY_FIELDS.some(
    (field) => before?.booking[field] !== booking[field],
  );
  const yachtIds = moved
    ? [...new Set(versions.map(({ yachtId }) => yachtId))]
    : [];
  const stays = (moved ? versions : [booking]).map(
    ({ yachtId, startDate, endDate }) => ({ yachtId, startDate, endDate }),
  );
  const paidAgents = new Set(
    after.payouts
      .filter((payout) => !before?.payouts.includes(payout))
      .map(({ agentLinkId }) => agentLinkId),
  );
  return [
    forOperators({ type: "booking.changed", bookingId, stays }, ...agents),
    ...after.invoices
      .filter((invoice) => !before?.invoices.includes(invoice))
      .map(({ id }) =>
        forOperators({ type: "invoice.changed", invoiceId: id, bookingId }),
      ),
    ...yachtIds.map((yachtId): Announcement => ({
      event: { type: "availability.changed", yachtId },
      operators: false,
      agents: "all",
    })),
    ...[...paidAgents].map((agentLinkId) =>
      forOperators({ type: "agent.changed", agentLinkId }, agentLinkId),
    ),
  ];
}
