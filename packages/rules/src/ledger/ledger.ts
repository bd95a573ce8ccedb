import type { Instant, PlainDate } from "../dates.ts";
import type { Payout } from "../records/agent.ts";
import type { Booking, HistoryEntry } from "../records/booking.ts";
import type { Company } from "../records/company.ts";
import type { Invoice, Payment } from "../records/invoice.ts";
import type { Yacht } from "../records/yacht.ts";
import { found } from "../refusal.ts";

/**
 * A booking with all of its money and history, oldest first. Every action takes
 * a ledger and returns the next one, or throws a refusal. Records that it left
 * alone keep their identity, which is how a store knows what to write.
 */
export interface Ledger {
  booking: Booking;
  yacht: Pick<Yacht, "name" | "berths">;
  agentName: string | null;
  invoices: Invoice[];
  payments: Payment[];
  payouts: Payout[];
  history: HistoryEntry[];
}

/** Who acts, for which company, and when. */
export interface Occasion {
  company: Company;
  by: string;
  now: Instant;
  /** In the company's zone. */
  today: PlainDate;
  newId: () => string;
}

export type Happening = Pick<HistoryEntry, "type"> &
  Partial<
    Pick<
      HistoryEntry,
      "from" | "to" | "invoiceId" | "amount" | "note" | "changes"
    >
  >;

export function logged(
  ledger: Ledger,
  happening: Happening,
  occasion: Occasion,
): Ledger {
  const entry: HistoryEntry = {
    id: occasion.newId(),
    companyId: ledger.booking.companyId,
    bookingId: ledger.booking.id,
    at: occasion.now,
    by: occasion.by,
    from: null,
    to: null,
    invoiceId: null,
    amount: null,
    note: "",
    changes: [],
    ...happening,
  };
  return { ...ledger, history: [...ledger.history, entry] };
}

/** Changes terms or status, which makes any edit begun earlier stale. */
export function revised(
  ledger: Ledger,
  changes: Partial<Booking>,
  occasion: Occasion,
): Ledger {
  const version = ledger.booking.version + 1;
  return {
    ...ledger,
    booking: {
      ...ledger.booking,
      ...changes,
      version,
      updatedAt: occasion.now,
    },
  };
}

/** Replaces the record with the same id, or else appends. */
export function put<T extends { id: string }>(
  records: readonly T[],
  record: T,
): T[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((other) => (other.id === record.id ? record : other))
    : [...records, record];
}

/** The record that the last action added. */
export function newest<T>(records: readonly T[]): T {
  return found(records.at(-1), "record");
}

export function invoiceIn(
  ledger: Pick<Ledger, "invoices">,
  invoiceId: string,
): Invoice {
  return found(
    ledger.invoices.find(({ id }) => id === invoiceId),
    "invoice",
  );
}
