import {
  formatInstant,
  grossAt,
  invoiceOn,
  netOf,
  paymentStatusOn,
  subtract,
  sumAmounts,
  taxIncludedIn,
  type Money,
} from "@yacht-charter/rules";
import type { Caller } from "../../common/access/caller.ts";
import type { CsvColumns } from "../../common/csv/csv-stream.ts";
import type {
  ExportedBooking,
  ExportedInvoice,
  ExportedPayment,
} from "./exports.repository.ts";

const inWords = (code: string): string => code.replaceAll("_", " ");

/** Where the import has the same column, it has the same heading. */
export function bookingExportColumns({
  company,
  today,
}: Caller): CsvColumns<ExportedBooking> {
  return {
    reference: (b) => b.reference,
    yacht: (b) => b.yachtName,
    "start date": (b) => b.startDate,
    "end date": (b) => b.endDate,
    status: (b) => b.status,
    "client name": (b) => b.clientName,
    "client email": (b) => b.clientEmail,
    "client phone": (b) => b.clientPhone,
    nationality: (b) => b.nationality,
    guests: (b) => b.guests,
    "embark port": (b) => b.embarkPort,
    "disembark port": (b) => b.disembarkPort,
    skipper: (b) => (b.skipper ? "yes" : "no"),
    currency: () => company.currency,
    "base price": (b) => b.basePrice,
    "discount %": (b) => b.discountPct,
    extras: (b) => sumAmounts(b.extras),
    "extras in detail": (b) =>
      b.extras.map(({ label, amount }) => `${label}: ${amount}`).join("; "),
    total: (b) => b.total,
    "security deposit": (b) => b.securityDeposit,
    "invoice number": (b) => b.invoiceNumbers,
    invoiced: (b) => b.invoicedAmount,
    paid: (b) => b.paidAmount,
    "balance due": (b) => b.balanceDue,
    "due date": (b) => b.nextDueDate,
    "payment status": (b) =>
      b.createdAs === "blocked" ? null : paymentStatusOn(today, b),
    "agent email": (b) => b.agentEmail,
    "commission %": (b) => b.commissionPct,
    "commission amount": (b) => b.commission,
    "option expiry": (b) =>
      b.optionExpiresAt &&
      formatInstant(b.optionExpiresAt, company.timeZone, "yyyy-MM-dd HH:mm"),
    "confirmation date": (b) => b.confirmedOn,
    "cancellation date": (b) => b.cancelledOn,
    "cancellation reason": (b) => b.cancelReason,
    "bill to": (b) => b.billToName,
    "bill to address": (b) => b.billToAddress,
    "bill to tax id": (b) => b.billToTaxId,
    notes: (b) => b.notes,
  };
}

export function invoiceExportColumns(
  { company, today }: Caller,
  taxRates: readonly number[],
): CsvColumns<ExportedInvoice> {
  // A void invoice keeps its row and number, and adds nothing to a column's sum.
  const counted =
    (amountOf: (invoice: ExportedInvoice) => Money) =>
    (invoice: ExportedInvoice) =>
      invoice.status === "void" ? 0 : amountOf(invoice);
  const byRate: CsvColumns<ExportedInvoice> = {};
  for (const rate of taxRates) {
    byRate[`net ${rate}%`] = counted((i) =>
      netOf(grossAt(rate, i.lines), rate),
    );
    byRate[`tax ${rate}%`] = counted((i) =>
      taxIncludedIn(grossAt(rate, i.lines), rate),
    );
  }
  return {
    number: (i) => i.number,
    type: (i) => (i.kind === "credit_note" ? "credit note" : "invoice"),
    status: (i) =>
      i.kind === "credit_note" ? "issued" : invoiceOn(today, i).status,
    "issue date": (i) => i.issueDate,
    "due date": (i) => i.dueDate,
    booking: (i) => i.bookingReference,
    buyer: (i) => i.buyer.name,
    "buyer address": (i) => i.buyer.address,
    "buyer tax id": (i) => i.buyer.taxId,
    yacht: (i) => i.charter.yachtName,
    "start date": (i) => i.charter.startDate,
    "end date": (i) => i.charter.endDate,
    currency: () => company.currency,
    ...byRate,
    net: counted((i) => subtract(i.amount, i.taxAmount)),
    tax: counted((i) => i.taxAmount),
    amount: counted((i) => i.amount),
    paid: (i) => i.paidAmount,
    credited: (i) => i.creditedAmount,
    balance: (i) => i.balance,
    "voided amount": (i) => (i.status === "void" ? i.amount : null),
    "credits invoice": (i) => i.creditsNumber,
    reason: (i) => i.reason,
  };
}

export function paymentExportColumns({
  company,
}: Caller): CsvColumns<ExportedPayment> {
  return {
    date: (p) => p.date,
    type: (p) => p.kind,
    invoice: (p) => p.invoiceNumber,
    booking: (p) => p.bookingReference,
    "client name": (p) => p.clientName,
    currency: () => company.currency,
    amount: (p) => p.amount,
    "commission kept": (p) => p.commissionKept,
    // A mistake and its reversal can fall in different periods, and neither ever reached the bank.
    received: (p) =>
      p.reversed || p.kind === "reversal"
        ? 0
        : subtract(p.amount, p.commissionKept),
    method: (p) => inWords(p.method),
    reference: (p) => p.reference,
    reversed: (p) => (p.reversed ? "yes" : "no"),
    reason: (p) => p.reason,
    "recorded by": (p) => p.recordedBy,
  };
}
