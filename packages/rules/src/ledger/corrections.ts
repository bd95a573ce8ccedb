import { formatMoney } from "../format.ts";
import { negate, subtract, type Money } from "../money.ts";
import type { Invoice } from "../records/invoice.ts";
import { Refusal } from "../refusal.ts";
import { drawInProportion, portionsLeft } from "../tax.ts";
import { issued, labelled, snapshotOf } from "./documents.ts";
import { checkRoomForInvoice, checkTakesInvoices } from "./invoicing.ts";
import {
  invoiceIn,
  logged,
  newest,
  put,
  revised,
  type Ledger,
  type Occasion,
} from "./ledger.ts";
import { isIssued, settled } from "./settle.ts";

/** Why an invoice cannot be voided, or null if it can. */
export function voidObstacle(invoice: Invoice): string | null {
  if (invoice.status === "void") return "This invoice is already void.";
  if (invoice.status === "draft")
    return "An option keeps its draft. Confirm or release the option instead.";
  if (invoice.kind === "credit_note") return "A credit note cannot be voided.";
  if (invoice.paidAmount > 0)
    return "This invoice has money on it. Reverse the payment, or credit the invoice.";
  if (invoice.creditedAmount > 0)
    return "This invoice has a credit note. Credit the rest instead.";
  return null;
}

export function voidInvoice(
  ledger: Ledger,
  invoiceId: string,
  reason: string,
  occasion: Occasion,
): Ledger {
  const invoice = invoiceIn(ledger, invoiceId);
  const obstacle = voidObstacle(invoice);
  if (obstacle) throw new Refusal("wrong_status", obstacle);
  return settled(withVoided(ledger, invoice, reason, occasion));
}

export function withVoided(
  ledger: Ledger,
  invoice: Invoice,
  reason: string,
  occasion: Occasion,
): Ledger {
  const invoices = put(ledger.invoices, {
    ...invoice,
    status: "void",
    reason,
    voidedBy: occasion.by,
  });
  // A draft was never issued, so its end is no event of its own.
  if (invoice.status === "draft") return { ...ledger, invoices };
  return logged(
    { ...ledger, invoices },
    {
      type: "invoice_voided",
      invoiceId: invoice.id,
      amount: invoice.amount,
      note: reason,
    },
    occasion,
  );
}

export function creditableAmount(invoice: Invoice): Money {
  const takesCredit = isIssued(invoice) && invoice.kind !== "credit_note";
  return takesCredit ? subtract(invoice.amount, invoice.creditedAmount) : 0;
}

export interface NewCredit {
  amount: Money;
  reason: string;
  /** Leaves the price as it is, so that the amount can be invoiced again. */
  reinvoice?: boolean;
}

export function creditInvoice(
  before: Ledger,
  invoiceId: string,
  credit: NewCredit,
  occasion: Occasion,
): Ledger {
  const invoice = invoiceIn(before, invoiceId);
  checkTakesInvoices(before.booking);
  checkRoomForInvoice(before);
  if (!isIssued(invoice) || invoice.kind === "credit_note")
    throw new Refusal(
      "wrong_status",
      "Only an issued invoice can be credited.",
    );
  const room = creditableAmount(invoice);
  if (credit.amount > room)
    throw new Refusal(
      "credit_cap",
      `Only ${formatMoney(room, invoice.snapshot.currency)} of ${invoice.number} is left to credit.`,
      { room },
    );

  const ledger = withCreditNote(
    before,
    invoice,
    credit.amount,
    credit.reason,
    occasion,
  );
  if (credit.reinvoice || ledger.booking.status === "cancelled")
    return settled(ledger);
  const reductions = newest(ledger.invoices).lines;
  return settled(
    revised(
      ledger,
      { extras: [...ledger.booking.extras, ...reductions] },
      occasion,
    ),
  );
}

/** A credit note mirrors what is still uncredited on its invoice, rate by rate. */
export function withCreditNote(
  ledger: Ledger,
  invoice: Invoice,
  amount: Money,
  reason: string,
  occasion: Occasion,
): Ledger {
  const earlierCredits = ledger.invoices
    .filter((note) => note.creditsInvoiceId === invoice.id)
    .flatMap((note) => note.lines);
  const uncredited = portionsLeft([...invoice.lines, ...earlierCredits], []);
  const lines = labelled(
    `Credit on ${invoice.number}`,
    drawInProportion(amount, uncredited),
  ).map((line) => ({
    ...line,
    amount: negate(line.amount),
  }));
  // It goes to whoever got the invoice, even if the booking is now billed to another.
  const snapshot = {
    ...snapshotOf(ledger, occasion),
    buyer: invoice.snapshot.buyer,
  };
  return issued(
    ledger,
    {
      kind: "credit_note",
      creditsInvoiceId: invoice.id,
      lines,
      reason,
      snapshot,
    },
    occasion,
  );
}
