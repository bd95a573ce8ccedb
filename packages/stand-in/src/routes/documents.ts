import {
  checkHasPdf,
  DUE_SOON_DAYS,
  EMAIL_NOT_SENT,
  planMailing,
  STARTING_SOON_DAYS,
  uninvoicedBookingSchema,
  withMailingLogged,
  type InvoiceFilter,
  type ListedInvoice,
  type UninvoicedBooking,
} from "@yacht-charter/protocol";
import {
  addDays,
  bookingSearchText,
  matchesNumber,
  matchesSearch,
  invoiceIn,
  invoiceOn,
  isIssued,
  Refusal,
  sum,
} from "@yacht-charter/rules";
import { paged, type CompanyCall, type Handlers } from "../handler.ts";
import { ledgerOf, ledgersOf, saveLedger } from "../records.ts";

function isIn(
  filter: InvoiceFilter,
  invoice: ListedInvoice,
  today: string,
): boolean {
  const { balance, overdue, dueDate } = invoice;
  switch (filter) {
    case "open":
      return balance > 0;
    case "overdue":
      return overdue;
    case "due_soon":
      return (
        balance > 0 &&
        !overdue &&
        String(dueDate) <= addDays(today, DUE_SOON_DAYS)
      );
    case "refund_due":
      return invoice.refundDue > 0;
    default:
      return invoice.status === filter;
  }
}

function invoicesOf(
  call: CompanyCall,
  { status, q = "" }: { status?: InvoiceFilter; q?: string },
): ListedInvoice[] {
  const { today } = call.viewer;
  const listed = ledgersOf(call)
    .flatMap(({ booking, invoices, history }) =>
      invoices
        .filter(
          ({ kind, status }) => kind !== "quotation" || status === "draft",
        )
        .filter(
          ({ number }) =>
            matchesSearch(bookingSearchText(booking), q) ||
            matchesNumber(number ?? "", q),
        )
        .map(({ snapshot, ...invoice }) => ({
          ...invoiceOn(today, invoice),
          clientName: booking.clientName,
          bookingReference: booking.reference,
          remindedAt:
            history.findLast(
              ({ type, invoiceId }) =>
                invoice.balance > 0 &&
                invoiceId === invoice.id &&
                type === "reminder_emailed",
            )?.at ?? null,
        })),
    )
    .filter((invoice) => !status || isIn(status, invoice, today));
  const sortedBy = (key: (invoice: ListedInvoice) => string): ListedInvoice[] =>
    listed.sort((a, b) => key(a).localeCompare(key(b)));
  return status && listed.every(({ balance }) => balance > 0)
    ? sortedBy(({ dueDate }) => String(dueDate))
    : sortedBy(
        ({ issueDate, createdAt }) =>
          (issueDate ?? createdAt.slice(0, 10)) + createdAt,
      ).reverse();
}

function uninvoicedOf(call: CompanyCall, q = ""): UninvoicedBooking[] {
  const horizon = addDays(call.viewer.today, STARTING_SOON_DAYS);
  return ledgersOf(call)
    .map(({ booking, yacht }) => ({ ...booking, yachtName: yacht.name }))
    .filter(
      (booking) =>
        booking.status === "confirmed" &&
        booking.uninvoicedAmount > 0 &&
        booking.startDate <= horizon &&
        matchesSearch(bookingSearchText(booking), q),
    )
    .sort((a, b) => a.startDate.localeCompare(b.startDate))
    .map((booking) => uninvoicedBookingSchema.parse(booking));
}

const tallyOf = (amounts: number[]): { count: number; sum: number } => ({
  count: amounts.length,
  sum: sum(amounts),
});

export const documentHandlers: Handlers = {
  listInvoices: ({ query }, call) => paged(invoicesOf(call, query), query),

  listUninvoicedBookings: ({ query }, call) =>
    paged(uninvoicedOf(call, query.q), query),

  getReceivables({ query: { q } }, call) {
    const tally = (status: InvoiceFilter, figure: "balance" | "refundDue") =>
      tallyOf(invoicesOf(call, { status, q }).map((each) => each[figure]));
    return {
      open: tally("open", "balance"),
      overdue: tally("overdue", "balance"),
      dueSoon: tally("due_soon", "balance"),
      toInvoice: tallyOf(
        uninvoicedOf(call, q).map((booking) => booking.uninvoicedAmount),
      ),
      refundDue: tally("refund_due", "refundDue"),
      all: tallyOf(
        invoicesOf(call, { q }).map((each) =>
          isIssued(each) ? each.amount : 0,
        ),
      ),
    };
  },

  /** Only the real server draws pages. This file names its invoice and no more. */
  getInvoicePdf({ params: { id } }, call) {
    const ledger = ledgerOf(call, "invoice", id);
    const invoice = invoiceIn(ledger, id);
    checkHasPdf(invoice);
    const name = invoice.number ?? `Quotation-${ledger.booking.reference}`;
    return { fileName: `${name}.pdf`, content: `%PDF-1.3\n% ${name}\n%%EOF\n` };
  },

  emailInvoice({ params: { id }, body }, call) {
    const ledger = ledgerOf(call, "invoice", id);
    const mailing = planMailing(ledger, id, body, call.viewer.today);
    const { to, reminder } = mailing;
    const name = invoiceIn(ledger, id).number ?? ledger.booking.reference;
    const subject = `${reminder ? "Reminder: " : ""}Invoice ${name}`;
    if (!call.store.sendMail({ to, subject }))
      throw new Refusal("email_not_sent", EMAIL_NOT_SENT, {
        reason: "The mail server did not answer.",
      });
    saveLedger(call, withMailingLogged(ledger, mailing, call.occasion));
    return { to, sentAt: call.occasion.now };
  },
};
