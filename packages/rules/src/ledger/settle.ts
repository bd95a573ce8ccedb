import type { PlainDate } from "../dates.ts";
import { negate, subtract, sum, sumAmounts, type Money } from "../money.ts";
import { bookingTotal, commissionOf } from "../pricing.ts";
import type {
  Booking,
  BookingFigures,
  PaymentStatus,
} from "../records/booking.ts";
import type { Invoice } from "../records/invoice.ts";
import type { Ledger } from "./ledger.ts";

/** Derives every status and balance again. Each action ends with it. */
export function settled(ledger: Ledger): Ledger {
  const invoices = ledger.invoices.map((invoice) =>
    settledInvoice(invoice, ledger),
  );
  return {
    ...ledger,
    invoices,
    booking: updated(ledger.booking, figuresOf(ledger.booking, invoices)),
  };
}

export function isIssued(invoice: Pick<Invoice, "status">): boolean {
  return invoice.status !== "draft" && invoice.status !== "void";
}

function settledInvoice(
  invoice: Invoice,
  { invoices, payments }: Ledger,
): Invoice {
  if (invoice.status === "void") return updated(invoice, { balance: 0 });
  if (invoice.status === "draft") return invoice;
  if (invoice.kind === "credit_note")
    return updated(invoice, { status: "paid" });

  const paidAmount = sumAmounts(
    payments.filter((payment) => payment.invoiceId === invoice.id),
  );
  const creditedAmount = negate(
    sumAmounts(invoices.filter((note) => note.creditsInvoiceId === invoice.id)),
  );
  const open = sum([invoice.amount, -creditedAmount, -paidAmount]);
  return updated(invoice, {
    paidAmount,
    creditedAmount,
    balance: Math.max(0, open),
    refundDue: Math.max(0, negate(open)),
    status: open <= 0 ? "paid" : paidAmount > 0 ? "partial" : "issued",
  });
}

function figuresOf(
  booking: Booking,
  invoices: readonly Invoice[],
): BookingFigures {
  const issued = invoices.filter(isIssued);
  const total = bookingTotal(booking);
  const invoicedAmount = sumAmounts(issued);
  const paidAmount = sum(issued.map((invoice) => invoice.paidAmount));
  const owed = booking.status === "cancelled" ? invoicedAmount : total;
  const openDueDates = issued.flatMap(({ balance, dueDate }) =>
    balance > 0 && dueDate ? [dueDate] : [],
  );
  return {
    total,
    commission: booking.agentLinkId ? commissionOf(booking) : 0,
    invoicedAmount,
    paidAmount,
    unpaidAmount: sum(issued.map((invoice) => invoice.balance)),
    uninvoicedAmount: subtract(owed, invoicedAmount),
    refundDue: sum(issued.map((invoice) => invoice.refundDue)),
    balanceDue: subtract(owed, paidAmount),
    nextDueDate: openDueDates.sort()[0] ?? null,
    paymentStatus: paymentStatusOf(booking, owed, paidAmount),
  };
}

function paymentStatusOf(
  booking: Booking,
  owed: Money,
  paid: Money,
): PaymentStatus {
  if (paid > 0) return paid >= owed ? "paid" : "partial";
  return owed === 0 && booking.status === "confirmed" ? "paid" : "unpaid";
}

/** The same object if nothing differs, so that it is not written again. */
function updated<T extends object>(record: T, values: Partial<T>): T {
  const fields = Object.keys(values) as (keyof T)[];
  return fields.every((field) => record[field] === values[field])
    ? record
    : { ...record, ...values };
}

export const hasPassed = (
  dueDate: PlainDate | null,
  today: PlainDate,
): boolean => dueDate !== null && dueDate < today;

export function paymentStatusOn(
  today: PlainDate,
  booking: Pick<Booking, "paymentStatus" | "nextDueDate">,
): PaymentStatus {
  return hasPassed(booking.nextDueDate, today)
    ? "overdue"
    : booking.paymentStatus;
}

/** An invoice as it stands on a given day. A part-paid one stays `partial` while overdue. */
export function invoiceOn<
  I extends Pick<Invoice, "status" | "balance" | "dueDate">,
>(today: PlainDate, invoice: I): I & { overdue: boolean } {
  const overdue = invoice.balance > 0 && hasPassed(invoice.dueDate, today);
  return {
    ...invoice,
    overdue,
    status: overdue && invoice.status === "issued" ? "overdue" : invoice.status,
  };
}
