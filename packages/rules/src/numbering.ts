import { yearOf, type PlainDate } from "./dates.ts";
import type { Ledger } from "./ledger/ledger.ts";
import type { Company, Counters } from "./records/company.ts";
import type { Invoice } from "./records/invoice.ts";

type Series = Pick<Company, "invoicePrefix" | "restartNumbersYearly">;

export const firstCounters: Counters = {
  nextBookingSeq: 1,
  nextInvoiceSeq: 1,
  lastInvoiceYear: null,
};

export const paddedSeq = (seq: number): string => String(seq).padStart(4, "0");

export function takeInvoiceNumber(
  series: Series,
  counters: Counters,
  issueDate: PlainDate,
): { number: string; counters: Counters } {
  const lastYear = counters.lastInvoiceYear ?? yearOf(issueDate);
  // Never a year back: a save that straddles New Year must not reopen the old series.
  const year = Math.max(yearOf(issueDate), lastYear);
  const seq =
    series.restartNumbersYearly && year > lastYear
      ? 1
      : counters.nextInvoiceSeq;
  return {
    number: `${series.invoicePrefix}-${year}-${paddedSeq(seq)}`,
    counters: { ...counters, nextInvoiceSeq: seq + 1, lastInvoiceYear: year },
  };
}

function awaitsNumber(
  invoice: Invoice,
): invoice is Invoice & { issueDate: PlainDate } {
  return invoice.number === null && invoice.issueDate !== null;
}

export function needsNumbers(ledger: Ledger): boolean {
  return ledger.booking.reference === "" || ledger.invoices.some(awaitsNumber);
}

/**
 * Gives a new booking its reference and newly issued invoices their numbers.
 * It is the last step before saving, so a refused save uses none.
 */
export function withNumbers(
  ledger: Ledger,
  series: Series,
  start: Counters,
): { ledger: Ledger; counters: Counters } {
  if (!needsNumbers(ledger)) return { ledger, counters: start };
  let counters = start;
  let { booking } = ledger;
  if (booking.reference === "") {
    booking = {
      ...booking,
      reference: `B-${paddedSeq(counters.nextBookingSeq)}`,
    };
    counters = { ...counters, nextBookingSeq: counters.nextBookingSeq + 1 };
  }
  const invoices = ledger.invoices.map((invoice) => {
    if (!awaitsNumber(invoice)) return invoice;
    const taken = takeInvoiceNumber(series, counters, invoice.issueDate);
    counters = taken.counters;
    return { ...invoice, number: taken.number };
  });
  return { ledger: { ...ledger, booking, invoices }, counters };
}
