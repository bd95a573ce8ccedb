import * as rules from "@yacht-charter/rules";
import { Table } from "./table.ts";

/** A record's place in its booking's list. */
interface Positioned {
  position: number;
}

export const companiesTable = new Table<rules.Company>(
  "companies",
  rules.companySchema.shape,
  { key: ["id"] },
);
export const yachtsTable = new Table<rules.Yacht>(
  "yachts",
  rules.yachtSchema.shape,
);
export const agentLinksTable = new Table<rules.AgentLink>(
  "agent_links",
  rules.agentLinkSchema.shape,
);
export const payoutsTable = new Table<rules.Payout>(
  "payouts",
  rules.payoutSchema.shape,
);

export const bookingsTable = new Table<rules.Booking, { searchText: string }>(
  "bookings",
  rules.bookingSchema.shape,
  {
    stored: ["searchText"],
  },
);
export const invoicesTable = new Table<rules.Invoice, Positioned>(
  "invoices",
  rules.invoiceSchema.shape,
  {
    stored: ["position"],
  },
);
export const paymentsTable = new Table<rules.Payment, Positioned>(
  "payments",
  rules.paymentSchema.shape,
  {
    stored: ["position"],
  },
);
export const historyTable = new Table<rules.HistoryEntry, Positioned>(
  "booking_history",
  rules.historyEntrySchema.shape,
  {
    key: ["company_id", "booking_id", "position"],
    stored: ["position"],
  },
);
