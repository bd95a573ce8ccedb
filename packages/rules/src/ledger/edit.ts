import { formatMoney } from "../format.ts";
import { subtract, sumAmounts } from "../money.ts";
import { priceBreakdown } from "../pricing.ts";
import type {
  Booking,
  BookingTerms,
  HistoryEntry,
} from "../records/booking.ts";
import { invalidField, Refusal } from "../refusal.ts";
import { grossAt, ratesOf } from "../tax.ts";
import type { Parties } from "./book.ts";
import { withBlanksFilled, withDraft } from "./documents.ts";
import { logged, revised, type Ledger, type Occasion } from "./ledger.ts";
import { isIssued, settled } from "./settle.ts";
import {
  agentNameOf,
  agentTerms,
  checkExpiry,
  checkTakesBookings,
  checkTerms,
} from "./terms.ts";

export type BookingEdit = Partial<BookingTerms> & { version: number };
type Field = keyof BookingTerms;

const BLOCK_FIELDS: readonly Field[] = [
  "yachtId",
  "startDate",
  "endDate",
  "notes",
];
export const FIELDS_AFTER_CANCELLING: readonly Field[] = [
  "clientEmail",
  "clientPhone",
  "billToName",
  "billToAddress",
  "billToTaxId",
  "notes",
];
const LOGGED_FIELDS = [
  "startDate",
  "endDate",
  "optionExpiresAt",
  "clientName",
  "guests",
  "basePrice",
  "discountPct",
  "taxRatePct",
  "total",
  "commissionPct",
] as const;

/** `parties` are the yacht and agent that the booking has after the edit. */
export function editBooking(
  before: Ledger,
  edit: BookingEdit,
  parties: Parties,
  occasion: Occasion,
): Ledger {
  const { version, ...terms } = edit;
  if (version !== before.booking.version)
    throw new Refusal(
      "stale_version",
      "This booking was changed on another device. Check it, then save again.",
      {
        version: before.booking.version,
      },
    );
  const changes = realChanges(before.booking, terms);
  if (Object.keys(changes).length === 0) return before;

  const { yacht, agent } = parties;
  if (changes.yachtId) checkTakesBookings(yacht);
  if (yacht.deleted && (changes.startDate || changes.endDate))
    throw new Refusal(
      "yacht_inactive",
      `${yacht.name} was deleted. Choose another yacht for the new dates.`,
    );
  const commission =
    "agentLinkId" in changes || !agent
      ? agentTerms(agent, terms.commissionPct)
      : {};
  // A past charter stays editable though its yacht has since lost berths.
  const partyChanged =
    "yachtId" in changes || "guests" in changes || "endDate" in changes;
  const berths = partyChanged
    ? yacht.berths
    : Math.max(yacht.berths, before.booking.guests);
  let ledger = revised(
    {
      ...before,
      yacht: { name: yacht.name, berths },
      agentName: agent && agentNameOf(agent),
    },
    { ...changes, ...commission },
    occasion,
  );
  checkTerms(ledger, occasion);
  if ("optionExpiresAt" in changes) checkExpiry(ledger.booking, occasion);
  checkCoversInvoices(before, ledger, occasion);

  ledger = settled(
    ledger.booking.status === "option" ? withDraft(ledger, occasion) : ledger,
  );
  const worthLogging = loggedChanges(before, ledger);
  if (worthLogging.length > 0)
    ledger = logged(
      ledger,
      { type: "edited", changes: worthLogging },
      occasion,
    );
  return withBlanksFilled(ledger, occasion);
}

/** The terms that differ and that this kind of booking has. */
function realChanges(
  booking: Booking,
  terms: Partial<BookingTerms>,
): Partial<BookingTerms> {
  const fields = (Object.keys(terms) as Field[]).filter(
    (field) =>
      terms[field] !== undefined &&
      comparable(terms[field]) !== comparable(booking[field]) &&
      (field !== "optionExpiresAt" || booking.status === "option") &&
      (booking.createdAs !== "blocked" || BLOCK_FIELDS.includes(field)),
  );
  if (
    booking.status === "cancelled" &&
    fields.some((field) => !FIELDS_AFTER_CANCELLING.includes(field))
  )
    throw new Refusal(
      "wrong_status",
      "A cancelled booking keeps its charter and price. Book again to make a new one.",
    );
  return Object.fromEntries(fields.map((field) => [field, terms[field]]));
}

/** Extras come back from a store with their keys in another order. */
function comparable(value: BookingTerms[Field] | undefined): unknown {
  return Array.isArray(value)
    ? JSON.stringify(value.map((extra) => Object.entries(extra).sort()))
    : value;
}

function checkCoversInvoices(
  before: Ledger,
  after: Ledger,
  { company }: Occasion,
): void {
  const invoices = after.invoices.filter(isIssued);
  const invoiced = invoices.flatMap((invoice) => invoice.lines);
  const price = priceBreakdown(after.booking);
  const refuse = (
    what: string,
    billed: number,
    now: number,
    rate?: number,
  ): never => {
    const money = (amount: number): string =>
      formatMoney(amount, company.currency);
    const numbers = invoices
      .filter(
        ({ amount, lines }) =>
          amount > 0 && (rate === undefined || grossAt(rate, lines) > 0),
      )
      .map(({ number }) => number);
    throw new Refusal(
      "below_invoiced",
      `${what} would be ${money(now)}, but ${money(billed)} is already invoiced. First void or credit ${money(subtract(billed, now))} of ${numbers.join(" or ")}.`,
    );
  };

  if (sumAmounts(price) < sumAmounts(invoiced))
    refuse("The total", sumAmounts(invoiced), sumAmounts(price));
  const oldPrice = priceBreakdown(before.booking);
  for (const rate of ratesOf(invoiced)) {
    const [now, billed] = [grossAt(rate, price), grossAt(rate, invoiced)];
    if (now >= billed || now >= grossAt(rate, oldPrice)) continue;
    if (billed > 0) refuse(`The price at ${rate}% tax`, billed, now, rate);
    // All at this rate was credited, and the credit would reclaim its tax a second time.
    if (billed === 0)
      throw invalidField(
        "extras",
        `The reductions at ${rate}% tax would exceed the charges at that rate. Give them the rate of what they reduce.`,
      );
  }
}

function loggedChanges(before: Ledger, after: Ledger): HistoryEntry["changes"] {
  const differs = (field: keyof Booking): boolean =>
    before.booking[field] !== after.booking[field];
  return [
    ...(differs("yachtId")
      ? [{ field: "yacht", from: before.yacht.name, to: after.yacht.name }]
      : []),
    ...(differs("agentLinkId")
      ? [{ field: "agent", from: before.agentName, to: after.agentName }]
      : []),
    ...LOGGED_FIELDS.filter(differs).map((field) => ({
      field,
      from: before.booking[field],
      to: after.booking[field],
    })),
  ];
}
