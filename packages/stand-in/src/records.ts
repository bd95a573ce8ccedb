import {
  bookingDetail,
  bookingSummarySchema,
  checkFree,
  ledgerAnnouncements,
  type Announcement,
  type BookingSummary,
} from "@yacht-charter/protocol";
import {
  agentNameOf,
  found,
  maySee,
  withNumbers,
  type AgentLink,
  type Booking,
  type Ledger,
  type Viewer,
  type Yacht,
} from "@yacht-charter/rules";
import type { Tenant } from "./store.ts";

interface Scope {
  tenant: Tenant;
  viewer: Viewer;
}

export function yachtById(tenant: Tenant, id: string): Yacht {
  return found(
    tenant.yachts.find((yacht) => yacht.id === id),
    "yacht",
  );
}

export function agentById(tenant: Tenant, id: string): AgentLink {
  return found(
    tenant.agentLinks.find((link) => link.id === id),
    "agent",
  );
}

/** Options, confirmed bookings and blocks, earliest first. */
export function staysOf(tenant: Tenant): Booking[] {
  return tenant.ledgers
    .map(({ booking }) => booking)
    .filter(({ status }) => status !== "cancelled")
    .sort((a, b) => a.startDate.localeCompare(b.startDate));
}

/** The ledgers that the viewer may see, with their yacht and agent as they are called now. */
export function ledgersOf({ tenant, viewer }: Scope): Ledger[] {
  return tenant.ledgers
    .filter(({ booking }) => maySee(viewer, booking))
    .map((ledger) => {
      const { yachtId, agentLinkId } = ledger.booking;
      return {
        ...ledger,
        yacht: yachtById(tenant, yachtId),
        agentName: agentLinkId && agentNameOf(agentById(tenant, agentLinkId)),
      };
    });
}

export function summariesWhere(
  scope: Scope,
  wanted: (booking: Booking) => boolean,
): BookingSummary[] {
  return ledgersOf(scope)
    .filter(({ booking }) => wanted(booking))
    .map((ledger) =>
      bookingSummarySchema.parse(bookingDetail(ledger, scope.viewer.today)),
    );
}

export const byExpiry = (a: BookingSummary, b: BookingSummary): number =>
  String(a.optionExpiresAt).localeCompare(String(b.optionExpiresAt));

/** The ledger that holds the booking, invoice or payment with this id. */
export function ledgerOf(
  scope: Scope,
  kind: "booking" | "invoice" | "payment",
  id: string,
): Ledger {
  const recordsOf = ({ booking, invoices, payments }: Ledger) =>
    ({ booking: [booking], invoice: invoices, payment: payments })[kind];
  return found(
    ledgersOf(scope).find((ledger) =>
      recordsOf(ledger).some((record) => record.id === id),
    ),
    kind,
  );
}

/** Refuses a clash, gives out numbers, stores the ledger and announces it. */
export function saveLedger(
  call: Scope & { announce: (...announcements: Announcement[]) => void },
  changed: Ledger,
): Ledger {
  const { tenant, viewer } = call;
  const before = tenant.ledgers.find(
    ({ booking }) => booking.id === changed.booking.id,
  );
  const parts = ["booking", "invoices", "payments", "history"] as const;
  if (parts.every((part) => before?.[part] === changed[part])) return changed;
  if (changed.booking.status !== "cancelled")
    checkFree(viewer, changed, staysOf(tenant));

  const { ledger, counters } = withNumbers(
    changed,
    tenant.company,
    tenant.counters,
  );
  tenant.counters = counters;
  tenant.ledgers = before
    ? tenant.ledgers.map((other) => (other === before ? ledger : other))
    : [...tenant.ledgers, ledger];
  call.announce(...ledgerAnnouncements(before ?? null, ledger));
  return ledger;
}
