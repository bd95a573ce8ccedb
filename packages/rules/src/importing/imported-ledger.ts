import { earlier } from "../dates.ts";
import { formatMoney } from "../format.ts";
import {
  book,
  openLedger,
  type NewBooking,
  type Parties,
} from "../ledger/book.ts";
import { labelled, newInvoice } from "../ledger/documents.ts";
import type { Ledger, Occasion } from "../ledger/ledger.ts";
import { recordPayment } from "../ledger/payments.ts";
import { newPayout } from "../ledger/payouts.ts";
import { settled } from "../ledger/settle.ts";
import { priceBreakdown } from "../pricing.ts";
import { invalidField } from "../refusal.ts";
import { drawBaseLast, portionsLeft } from "../tax.ts";
import type { BookingRow } from "./columns.ts";

/** What happened to a booking before it came here. */
export type BookingPast = Pick<
  BookingRow,
  | "invoiceNumber"
  | "invoiced"
  | "paid"
  | "dueDate"
  | "commissionPaid"
  | "confirmedOn"
>;

const IMPORTED = "Imported";

export function hasMoney(past: BookingPast): boolean {
  return Boolean(past.invoiced || past.paid || past.commissionPaid);
}

/** A booking from another system: it takes no invoice number, and no deposit is asked for. */
export function importedLedger(
  input: NewBooking,
  past: BookingPast,
  parties: Parties,
  occasion: Occasion,
): Ledger {
  if (input.status !== "confirmed") {
    if (hasMoney(past))
      throw invalidField(
        "status",
        `${input.status === "option" ? "An option" : "A block"} cannot have money on it. Make it confirmed, or empty what is invoiced and paid.`,
      );
    return book(input, parties, occasion);
  }
  const date = past.confirmedOn ?? earlier(input.startDate, occasion.today);
  if (date > occasion.today)
    throw invalidField(
      "confirmedOn",
      "The confirmation date cannot be in the future.",
    );
  const opened = openLedger(input, parties, occasion);
  const ledger = {
    ...opened,
    booking: { ...opened.booking, confirmedOn: date },
  };
  checkPast(ledger, past, occasion);
  return withPayout(withOldInvoice(ledger, past, occasion), past, occasion);
}

function checkPast(
  { booking }: Ledger,
  { invoiceNumber, invoiced, paid = 0, commissionPaid = 0 }: BookingPast,
  { company }: Occasion,
): void {
  const money = (amount = 0): string => formatMoney(amount, company.currency);
  if (invoiceNumber && invoiced === undefined)
    throw invalidField(
      "invoiced",
      `Fill in how much was invoiced under the number ${invoiceNumber}.`,
    );
  if ((invoiced ?? 0) > booking.total)
    throw invalidField(
      "invoiced",
      `${money(invoiced)} is invoiced, more than the total of ${money(booking.total)}.`,
    );
  if (paid > (invoiced ?? 0))
    throw invalidField(
      "paid",
      `${money(paid)} is paid, more than the ${money(invoiced)} invoiced.`,
    );
  if (commissionPaid > booking.commission)
    throw invalidField(
      "commissionPaid",
      booking.agentLinkId
        ? `The commission paid, ${money(commissionPaid)}, is more than the commission of ${money(booking.commission)}.`
        : "Commission paid needs an agent email.",
    );
}

// A spreadsheet gives no dates for these records, so they take the confirmation's.
const dateOf = ({ booking }: Ledger, { today }: Occasion): string =>
  booking.confirmedOn ?? today;

function withOldInvoice(
  ledger: Ledger,
  { invoiceNumber, invoiced, paid, dueDate }: BookingPast,
  occasion: Occasion,
): Ledger {
  if (!invoiced) return ledger;
  const date = dateOf(ledger, occasion);
  const portions = portionsLeft(priceBreakdown(ledger.booking), []);
  const invoice = newInvoice(
    ledger,
    {
      kind: "imported",
      // With none at all, it would be given one from the series.
      number: invoiceNumber || IMPORTED,
      issueDate: dueDate ? earlier(date, dueDate) : date,
      dueDate: dueDate ?? null,
      lines: labelled(
        "Invoiced before the import",
        drawBaseLast(invoiced, portions),
      ),
    },
    occasion,
  );
  const billed = settled({ ...ledger, invoices: [invoice] });
  if (!paid) return billed;
  return recordPayment(
    billed,
    {
      invoiceId: invoice.id,
      amount: paid,
      date,
      method: "other",
      reference: IMPORTED,
      imported: true,
    },
    occasion,
  );
}

function withPayout(
  ledger: Ledger,
  { commissionPaid }: BookingPast,
  occasion: Occasion,
): Ledger {
  const { agentLinkId, id } = ledger.booking;
  if (!commissionPaid || !agentLinkId) return ledger;
  const payout = newPayout(
    {
      agentLinkId,
      bookingId: id,
      amount: commissionPaid,
      date: dateOf(ledger, occasion),
      reference: IMPORTED,
    },
    occasion,
  );
  return { ...ledger, payouts: [payout] };
}
