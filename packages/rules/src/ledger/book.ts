import { addHours } from "../dates.ts";
import { countOf } from "../format.ts";
import { listPrice } from "../pricing.ts";
import type { AgentLink } from "../records/agent.ts";
import type { Booking, BookingTerms } from "../records/booking.ts";
import type { Yacht } from "../records/yacht.ts";
import { found, invalidField, Refusal } from "../refusal.ts";
import { fleetSeenBy } from "../visibility.ts";
import { withDeposit, withDraft } from "./documents.ts";
import { logged, type Ledger, type Occasion } from "./ledger.ts";
import { settled } from "./settle.ts";
import {
  agentNameOf,
  agentTerms,
  checkExpiry,
  checkTakesBookings,
  checkTerms,
} from "./terms.ts";

export const OPTION_HOURS = 72;

export type NewBooking = Pick<BookingTerms, "startDate" | "endDate"> &
  Partial<BookingTerms> & { status: Booking["createdAs"] };

export interface Parties {
  yacht: Yacht;
  agent: AgentLink | null;
}

/** A booking with its first invoice. Whether the dates are free is for `findClash`. */
export function book(
  input: NewBooking,
  parties: Parties,
  occasion: Occasion,
): Ledger {
  const ledger = openLedger(input, parties, occasion);
  if (input.status === "option") return settled(withDraft(ledger, occasion));
  return input.status === "confirmed"
    ? settled(withDeposit(ledger, occasion))
    : ledger;
}

/** An agent's request: an option at list price, whatever else they sent. */
export function requestOption(
  input: NewBooking,
  parties: Parties & { agent: AgentLink; openOptions: number },
  occasion: Occasion,
): Ledger {
  // To an agent, an inactive yacht does not exist.
  found(fleetSeenBy("agent", [parties.yacht])[0], "yacht");
  if (input.startDate < occasion.today)
    throw invalidField("startDate", "The start date has passed.");
  if (parties.openOptions >= parties.agent.maxOpenOptions)
    throw new Refusal(
      "option_limit",
      `You can hold ${countOf(parties.agent.maxOpenOptions, "open option")}. Withdraw one, or ask the operator for more.`,
    );
  const {
    startDate,
    endDate,
    clientName,
    clientEmail,
    clientPhone,
    nationality,
    guests,
  } = input;
  const ledger = book(
    {
      status: "option",
      startDate,
      endDate,
      clientName,
      clientEmail,
      clientPhone,
      nationality,
      guests,
    },
    parties,
    occasion,
  );
  return { ...ledger, booking: { ...ledger.booking, requestedByAgent: true } };
}

/** A checked booking with no invoice yet. */
export function openLedger(
  input: NewBooking,
  parties: Parties,
  occasion: Occasion,
): Ledger {
  const { status, startDate, endDate, notes } = input;
  const { yacht } = parties;
  const isBlock = status === "blocked";
  const agent = isBlock ? null : parties.agent;
  const given: NewBooking = isBlock
    ? { status, startDate, endDate, notes, basePrice: 0 }
    : input;
  checkTakesBookings(yacht);

  const booking: Booking = {
    id: occasion.newId(),
    companyId: yacht.companyId,
    reference: "",
    version: 1,
    status,
    createdAs: status,
    requestedByAgent: false,
    ...termsWithDefaults(given, yacht, occasion),
    ...agentTerms(agent, given.commissionPct),
    total: 0,
    commission: 0,
    invoicedAmount: 0,
    paidAmount: 0,
    unpaidAmount: 0,
    uninvoicedAmount: 0,
    refundDue: 0,
    balanceDue: 0,
    nextDueDate: null,
    paymentStatus: "unpaid",
    confirmedOn: status === "confirmed" ? occasion.today : null,
    cancelledOn: null,
    cancelReason: "",
    createdBy: occasion.by,
    createdAt: occasion.now,
    updatedAt: occasion.now,
  };
  const ledger: Ledger = {
    booking,
    yacht: { name: yacht.name, berths: yacht.berths },
    agentName: agent && agentNameOf(agent),
    invoices: [],
    payments: [],
    payouts: [],
    history: [],
  };
  checkTerms(ledger, occasion);
  if (status === "option") checkExpiry(booking, occasion);
  return settled(logged(ledger, { type: "status", to: status }, occasion));
}

function termsWithDefaults(
  given: NewBooking,
  yacht: Yacht,
  { company, now }: Occasion,
): Omit<BookingTerms, "agentLinkId" | "commissionPct"> {
  return {
    yachtId: yacht.id,
    startDate: given.startDate,
    endDate: given.endDate,
    checkInTime: given.checkInTime ?? company.checkInTime,
    checkOutTime: given.checkOutTime ?? company.checkOutTime,
    optionExpiresAt:
      given.status === "option"
        ? (given.optionExpiresAt ?? addHours(now, OPTION_HOURS))
        : null,
    clientName: given.clientName ?? "",
    clientEmail: given.clientEmail ?? "",
    clientPhone: given.clientPhone ?? "",
    nationality: given.nationality ?? "",
    guests: given.guests ?? 0,
    embarkPort: given.embarkPort || yacht.base,
    disembarkPort: given.disembarkPort || yacht.base,
    skipper: given.skipper ?? false,
    basePrice: given.basePrice ?? listPrice(yacht, given),
    discountPct: given.discountPct ?? 0,
    extras: given.extras ?? [],
    taxRatePct: given.taxRatePct ?? company.taxRatePct,
    securityDeposit: given.securityDeposit ?? 0,
    billToName: given.billToName ?? "",
    billToAddress: given.billToAddress ?? "",
    billToTaxId: given.billToTaxId ?? "",
    notes: given.notes ?? "",
  };
}
