import { addDays, later, type PlainDate } from "../dates.ts";
import { formatMoney } from "../format.ts";
import { sumAmounts, type Money } from "../money.ts";
import { priceBreakdown } from "../pricing.ts";
import type { Booking } from "../records/booking.ts";
import type { InvoiceLine } from "../records/invoice.ts";
import { invalidField, Refusal } from "../refusal.ts";
import {
  drawBaseLast,
  grossAt,
  portionsLeft,
  ratesOf,
  type Portion,
} from "../tax.ts";
import { DEPOSIT_DUE_DAYS, issued, labelled } from "./documents.ts";
import type { Ledger, Occasion } from "./ledger.ts";
import { settled } from "./settle.ts";

const BALANCE_DUE_DAYS_BEFORE_START = 28;
const MAX_INVOICES_PER_BOOKING = 200;

type Billed = Pick<Ledger, "booking" | "invoices">;

export interface RequestedLine {
  label: string;
  amount: Money;
  taxRatePct?: number;
}

/** By `lines` if there are any, or else by `amount`. */
export interface NewInvoice {
  amount?: Money;
  label?: string;
  lines?: RequestedLine[];
  dueDate?: PlainDate;
}

/** What is not yet invoiced, at each rate. */
function portionsOpen({ booking, invoices }: Billed): Portion[] {
  const invoiced = invoices
    .filter(({ status }) => status !== "void")
    .flatMap(({ lines }) => lines);
  return portionsLeft(priceBreakdown(booking), invoiced);
}

export interface BalanceProposal {
  /** All the room left under the cap. */
  amount: Money;
  /** The same, less extras that are paid at the base. */
  withoutBaseExtras: Money;
  dueDate: PlainDate;
}

export function proposeBalance(
  billed: Billed,
  today: PlainDate,
): BalanceProposal {
  const open = portionsOpen(billed);
  const amount = sumAmounts(open);
  const withoutBaseExtras = Math.max(
    0,
    sumAmounts(open.filter((portion) => !portion.payAtBase)),
  );
  const { status, startDate } = billed.booking;
  const onlyBaseExtrasLeft = amount > 0 && withoutBaseExtras === 0;
  const due = onlyBaseExtrasLeft
    ? startDate
    : addDays(startDate, -BALANCE_DUE_DAYS_BEFORE_START);
  return {
    amount,
    withoutBaseExtras,
    dueDate:
      status === "cancelled"
        ? addDays(today, DEPOSIT_DUE_DAYS)
        : later(due, today),
  };
}

export function checkTakesInvoices(booking: Booking): void {
  if (booking.createdAs === "blocked")
    throw new Refusal("wrong_status", "A block has no invoices.");
  if (booking.status === "option")
    throw new Refusal(
      "wrong_status",
      "An option has only its draft. Confirm or release the option instead.",
    );
}

export function checkRoomForInvoice({ invoices }: Billed): void {
  if (invoices.length >= MAX_INVOICES_PER_BOOKING)
    throw new Refusal(
      "invoice_cap",
      `A booking can carry ${MAX_INVOICES_PER_BOOKING} invoices at most.`,
    );
}

export function addInvoice(
  ledger: Ledger,
  input: NewInvoice,
  occasion: Occasion,
): Ledger {
  const { booking } = ledger;
  checkTakesInvoices(booking);
  checkRoomForInvoice(ledger);
  const money = (value: Money): string =>
    formatMoney(value, occasion.company.currency);
  const balance = proposeBalance(ledger, occasion.today);
  const amount = input.lines ? sumAmounts(input.lines) : (input.amount ?? 0);
  if (amount <= 0)
    throw invalidField(
      input.lines ? "lines" : "amount",
      "The amount must be above zero.",
    );
  if (amount > balance.amount)
    throw new Refusal(
      "invoice_cap",
      `Invoices cannot exceed the booking total of ${money(booking.total)}. ${money(balance.amount)} is left to invoice.`,
      { room: balance.amount },
    );

  const isBalance =
    booking.status === "confirmed" &&
    [balance.amount, balance.withoutBaseExtras].includes(amount);
  const label =
    booking.status === "cancelled"
      ? "Cancellation fee"
      : isBalance
        ? "Balance"
        : "Instalment";
  const open = portionsOpen(ledger);
  const lines = input.lines
    ? withRates(input.lines, booking, open)
    : labelled(input.label || label, drawBaseLast(amount, open));
  for (const rate of ratesOf(lines)) {
    const room = Math.max(0, grossAt(rate, open));
    if (grossAt(rate, lines) > room)
      throw new Refusal(
        "invoice_cap",
        `Only ${money(room)} is left to invoice at ${rate}% tax.`,
        { room },
      );
  }
  const dueDate = input.dueDate ?? balance.dueDate;
  return settled(
    issued(
      ledger,
      { kind: isBalance ? "balance" : "other", lines, dueDate },
      occasion,
    ),
  );
}

/** A line that names an extra takes its rate. Others divide over the rates like an invoice by amount. */
function withRates(
  requested: readonly RequestedLine[],
  booking: Booking,
  open: Portion[],
): InvoiceLine[] {
  const fixed = requested.map(
    ({ label, amount, taxRatePct }): InvoiceLine | undefined => {
      const extra = booking.extras.find(
        (each) => each.label.toLowerCase() === label.toLowerCase(),
      );
      if (!extra && taxRatePct === undefined && amount > 0) return undefined;
      return {
        label,
        amount,
        taxRatePct: taxRatePct ?? extra?.taxRatePct ?? booking.taxRatePct,
        payAtBase: extra?.payAtBase ?? false,
      };
    },
  );
  const used: Portion[] = fixed.filter((line) => line !== undefined);
  return requested.flatMap(({ label, amount }, index) => {
    const line = fixed[index];
    if (line) return [line];
    const drawn = drawBaseLast(amount, portionsLeft(open, used));
    used.push(...drawn);
    return labelled(label, drawn);
  });
}
