import type { InvoiceView } from "@yacht-charter/protocol";
import {
  daysBetween,
  type Payment,
  type PlainDate,
} from "@yacht-charter/rules";
import { invoiceKindLabels, standing } from "@/lib/strings/invoicing";
import {
  invoiceStatusLooks,
  paymentMethodLabels,
  type StatusLook,
} from "@/lib/strings/labels";
import { unbroken } from "@/lib/unbroken";
import type { Format } from "@/lib/use-format";

type Figures = Omit<InvoiceView, "snapshot">;

export function invoiceName(invoice: Pick<Figures, "number" | "kind">): string {
  return invoice.number ?? invoiceKindLabels[invoice.kind];
}

/** The books call a credit note, and an invoice credited in full, paid. Nobody paid them. */
export function invoiceLook(invoice: Figures): StatusLook {
  if (invoice.kind === "credit_note")
    return { label: standing.credit, tone: "neutral" };
  if (invoice.refundDue > 0)
    return { label: standing.refundDue, tone: "warning" };
  if (invoice.amount > 0 && invoice.creditedAmount === invoice.amount)
    return { label: standing.credited, tone: "neutral" };
  const look = invoiceStatusLooks[invoice.status];
  return invoice.overdue ? { ...look, tone: "danger" } : look;
}

export function dueText(
  dueDate: PlainDate,
  format: Format,
  today: PlainDate,
): string {
  if (dueDate === today) return unbroken(standing.dueToday);
  return unbroken(
    dueDate < today
      ? standing.late(daysBetween(dueDate, today))
      : standing.due(format.date(dueDate)),
  );
}

/** Where an invoice stands, in one line: `€1,000.00 paid · due 5 Jun`. */
export function standingText(
  invoice: Figures,
  format: Format,
  today: PlainDate,
  payments: readonly Payment[] = [],
): string {
  if (invoice.status === "draft") return standing.draft;
  if (invoice.refundDue > 0)
    return standing.owedBack(format.money(invoice.refundDue));
  if (invoice.balance > 0 && invoice.dueDate) {
    const due = dueText(invoice.dueDate, format, today);
    return invoice.paidAmount > 0
      ? `${standing.paid(format.money(invoice.paidAmount))} · ${due}`
      : due.charAt(0).toUpperCase() + due.slice(1);
  }
  const last = payments
    .filter(({ invoiceId }) => invoiceId === invoice.id)
    .filter(({ kind, reversed }) => kind === "payment" && !reversed)
    .at(-1);
  if (last)
    return standing.paidOn(
      unbroken(format.date(last.date)),
      paymentMethodLabels[last.method],
    );
  return invoice.issueDate
    ? standing.issuedOn(unbroken(format.date(invoice.issueDate)))
    : invoice.reason;
}
