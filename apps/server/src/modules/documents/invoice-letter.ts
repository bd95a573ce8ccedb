import type { InvoiceMailing } from "@yacht-charter/protocol";
import {
  formatDate,
  formatMoney,
  formatRange,
  invoiceIn,
  type Invoice,
  type Ledger,
} from "@yacht-charter/rules";
import { identifierOf, spacedIban, titleOf } from "./invoice-wording.ts";

/** The email that carries an invoice's PDF. */
export function invoiceLetter(
  ledger: Ledger,
  { invoiceId, reminder }: InvoiceMailing,
): { subject: string; text: string } {
  const invoice = invoiceIn(ledger, invoiceId);
  const { seller, buyer, charter } = invoice.snapshot;
  const title = titleOf(invoice);
  const identifier = identifierOf(invoice, ledger.booking.reference);
  const subject = `${title} ${identifier} from ${seller.name}`;
  const paragraphs = [
    `Dear ${buyer.name},`,
    `${reminder ? "This is a reminder about" : "Attached is"} ${title.toLowerCase()} ${identifier} for your charter of ${charter.yachtName}, ${formatRange(charter)}.`,
    standing(invoice, reminder),
    bankDetails(invoice),
    reminder && "If you have paid in the meantime, please ignore this message.",
    `Kind regards,\n${seller.name}`,
  ];
  return {
    subject: reminder ? `Reminder: ${subject}` : subject,
    text: paragraphs.filter(Boolean).join("\n\n"),
  };
}

function standing(invoice: Invoice, reminder: boolean): string {
  const { amount, balance, dueDate, refundDue, snapshot } = invoice;
  const money = (value: number): string =>
    formatMoney(Math.abs(value), snapshot.currency);
  if (invoice.status === "void") return "It is void, and nothing is due on it.";
  if (invoice.status === "draft")
    return `The total is ${money(amount)}. Nothing is due until the booking is confirmed.`;
  if (invoice.kind === "credit_note") return `It credits you ${money(amount)}.`;
  if (refundDue > 0) return `We owe you a refund of ${money(refundDue)}.`;
  if (balance === 0 || !dueDate) return "Nothing is left to pay on it.";
  return reminder
    ? `It was due on ${formatDate(dueDate)}, and ${money(balance)} is still open.`
    : `${money(balance)} is due by ${formatDate(dueDate)}.`;
}

function bankDetails({ balance, number, snapshot }: Invoice): string {
  const { iban, bic } = snapshot.seller;
  if (balance === 0 || iban === "") return "";
  return [
    `IBAN: ${spacedIban(iban)}`,
    bic && `BIC: ${bic}`,
    `Reference: ${number}`,
  ]
    .filter(Boolean)
    .join("\n");
}
