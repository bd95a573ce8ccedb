import { subtract, type Money } from "../money.ts";
import type { Booking } from "../records/booking.ts";
import type { Invoice } from "../records/invoice.ts";
import { Refusal } from "../refusal.ts";
import { withCreditNote, withVoided } from "./corrections.ts";
import { withDeposit } from "./documents.ts";
import { logged, revised, type Ledger, type Occasion } from "./ledger.ts";
import { settled } from "./settle.ts";

function moved(
  ledger: Ledger,
  changes: Pick<Booking, "status"> & Partial<Booking>,
  occasion: Occasion,
): Ledger {
  return logged(
    revised(ledger, changes, occasion),
    {
      type: "status",
      from: ledger.booking.status,
      to: changes.status,
      note: changes.cancelReason ?? "",
    },
    occasion,
  );
}

export function confirmOption(ledger: Ledger, occasion: Occasion): Ledger {
  const { status } = ledger.booking;
  if (status === "confirmed") return ledger;
  if (status !== "option")
    throw new Refusal(
      "wrong_status",
      `Only an option can be confirmed, and this booking is ${status}.`,
    );
  const confirmed = moved(
    ledger,
    { status: "confirmed", confirmedOn: occasion.today, optionExpiresAt: null },
    occasion,
  );
  return settled(withDeposit(confirmed, occasion));
}

export interface InvoiceOutcome<I = Invoice> {
  invoice: I;
  voided: boolean;
  credited: Money;
  /** Paid, and kept by the operator. */
  kept: Money;
  /** Unpaid, and still due as a cancellation fee. */
  stillDue: Money;
}

/** What cancelling does to each invoice. The app shows it first; `cancelBooking` carries it out. */
export function cancellationOutcome<I extends Invoice>(
  invoices: readonly I[],
  keepUnpaidAsFee: boolean,
): InvoiceOutcome<I>[] {
  return invoices
    .filter(
      (invoice) => invoice.status !== "void" && invoice.kind !== "credit_note",
    )
    .map((invoice) => {
      const voided = invoice.paidAmount === 0 && invoice.creditedAmount === 0;
      const stillDue =
        invoice.paidAmount > 0 && keepUnpaidAsFee ? invoice.balance : 0;
      return {
        invoice,
        voided,
        credited: voided ? 0 : subtract(invoice.balance, stillDue),
        kept: subtract(invoice.paidAmount, invoice.refundDue),
        stillDue,
      };
    });
}

export function cancelBooking(
  ledger: Ledger,
  {
    reason = "",
    keepUnpaidAsFee = false,
  }: { reason?: string; keepUnpaidAsFee?: boolean },
  occasion: Occasion,
): Ledger {
  if (ledger.booking.status === "cancelled") return ledger;
  let next = moved(
    ledger,
    { status: "cancelled", cancelledOn: occasion.today, cancelReason: reason },
    occasion,
  );
  for (const { invoice, voided, credited } of cancellationOutcome(
    ledger.invoices,
    keepUnpaidAsFee,
  )) {
    if (voided) next = withVoided(next, invoice, "Booking cancelled", occasion);
    else if (credited > 0)
      next = withCreditNote(
        next,
        invoice,
        credited,
        "Booking cancelled",
        occasion,
      );
  }
  return settled(next);
}

/** Safe to repeat, and leaves alone an option that was confirmed or extended meanwhile. */
export function expireOption(ledger: Ledger, occasion: Occasion): Ledger {
  const { status, optionExpiresAt } = ledger.booking;
  const lapsed =
    status === "option" &&
    optionExpiresAt !== null &&
    optionExpiresAt <= occasion.now;
  return lapsed
    ? cancelBooking(ledger, { reason: "Option expired" }, occasion)
    : ledger;
}

/** All that an agent may cancel. */
export function withdrawOption(ledger: Ledger, occasion: Occasion): Ledger {
  if (ledger.booking.status === "confirmed")
    throw new Refusal(
      "forbidden",
      "Only the operator can cancel a confirmed booking.",
    );
  return cancelBooking(ledger, { reason: "Withdrawn by the agent" }, occasion);
}
