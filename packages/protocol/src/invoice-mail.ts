import {
  invalidField,
  invoiceIn,
  invoiceOn,
  logged,
  Refusal,
  type Invoice,
  type Ledger,
  type Occasion,
  type PlainDate,
} from "@yacht-charter/rules";

export interface InvoiceMailing {
  invoiceId: string;
  to: string;
  reminder: boolean;
}

export function hasPdf(invoice: Pick<Invoice, "kind">): boolean {
  return invoice.kind !== "imported";
}

export function checkHasPdf(invoice: Pick<Invoice, "kind">): void {
  if (!hasPdf(invoice))
    throw new Refusal(
      "wrong_status",
      "This invoice was issued elsewhere and imported, so it has no PDF here.",
    );
}

/** Settles who gets an invoice's email, or refuses to send it. */
export function planMailing(
  ledger: Ledger,
  invoiceId: string,
  request: { to?: string; reminder?: boolean },
  today: PlainDate,
): InvoiceMailing {
  const { to = ledger.booking.clientEmail, reminder = false } = request;
  const invoice = invoiceIn(ledger, invoiceId);
  checkHasPdf(invoice);
  if (reminder && !invoiceOn(today, invoice).overdue)
    throw new Refusal(
      "wrong_status",
      "This invoice is not overdue, so it needs no reminder.",
    );
  if (to === "")
    throw invalidField(
      "to",
      "This booking has no client email. Enter the address to send to.",
    );
  return { invoiceId, to, reminder };
}

export function withMailingLogged(
  ledger: Ledger,
  { invoiceId, to, reminder }: InvoiceMailing,
  occasion: Occasion,
): Ledger {
  const type = reminder ? "reminder_emailed" : "invoice_emailed";
  return logged(ledger, { type, invoiceId, note: to }, occasion);
}
