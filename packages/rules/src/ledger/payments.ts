import type { PlainDate } from "../dates.ts";
import { formatMoney } from "../format.ts";
import { add, negate, subtract, sumAmounts, type Money } from "../money.ts";
import type { Invoice, Payment, PaymentMethod } from "../records/invoice.ts";
import { found, invalidField, Refusal } from "../refusal.ts";
import {
  invoiceIn,
  logged,
  put,
  type Ledger,
  type Occasion,
} from "./ledger.ts";
import {
  checkNotInFuture,
  checkReversible,
  newPayout,
  reversePayout,
} from "./payouts.ts";
import { settled } from "./settle.ts";

const MAX_PAYMENTS_PER_BOOKING = 1000;

export interface NewPayment {
  invoiceId: string;
  /** The money that changed hands. */
  amount: Money;
  date: PlainDate;
  method: PaymentMethod;
  reference?: string;
  /** Kept by the agent on top of `amount`. It pays the invoice and counts as a payout. */
  commissionKept?: Money;
  imported?: boolean;
}

const HISTORY_TYPES = {
  payment: "payment_recorded",
  refund: "refund_recorded",
  reversal: "payment_reversed",
} as const;

function entered(
  ledger: Ledger,
  particulars: NewPayment & Pick<Payment, "id" | "kind"> & Partial<Payment>,
  occasion: Occasion,
): Ledger {
  checkNotInFuture(particulars.date, occasion);
  const payment: Payment = {
    companyId: ledger.booking.companyId,
    bookingId: ledger.booking.id,
    reversesId: null,
    reversed: false,
    reason: "",
    recordedBy: occasion.by,
    createdAt: occasion.now,
    ...particulars,
    reference: particulars.reference ?? "",
    commissionKept: particulars.commissionKept ?? 0,
    imported: particulars.imported ?? false,
  };
  const { invoiceId, amount, reason } = payment;
  return settled(
    logged(
      { ...ledger, payments: [...ledger.payments, payment] },
      { type: HISTORY_TYPES[payment.kind], invoiceId, amount, note: reason },
      occasion,
    ),
  );
}

function checkPayable(invoice: Invoice): void {
  if (invoice.status === "draft")
    throw new Refusal(
      "wrong_status",
      "A draft takes no payment. Confirm the option first.",
    );
  if (invoice.status === "void")
    throw new Refusal("wrong_status", "A void invoice takes no payment.");
  if (invoice.kind === "credit_note")
    throw new Refusal("wrong_status", "A credit note takes no payment.");
}

export function commissionNotYetKept({
  booking,
  payouts,
}: Pick<Ledger, "booking" | "payouts">): Money {
  if (booking.status !== "confirmed") return 0;
  const kept = sumAmounts(
    payouts.filter((payout) => payout.agentLinkId === booking.agentLinkId),
  );
  return Math.max(0, subtract(booking.commission, kept));
}

export function recordPayment(
  ledger: Ledger,
  input: NewPayment,
  occasion: Occasion,
): Ledger {
  const invoice = invoiceIn(ledger, input.invoiceId);
  const money = (value: Money): string =>
    formatMoney(value, invoice.snapshot.currency);
  const { commissionKept = 0 } = input;
  const amount = add(input.amount, commissionKept);
  checkPayable(invoice);
  if (ledger.payments.length >= MAX_PAYMENTS_PER_BOOKING)
    throw invalidField(
      "amount",
      `A booking can carry ${MAX_PAYMENTS_PER_BOOKING} payments at most.`,
    );
  if (amount <= 0)
    throw invalidField("amount", "The amount must be above zero.");
  if (amount > invoice.balance)
    throw new Refusal(
      "overpayment",
      `This is more than the invoice's balance of ${money(invoice.balance)}.`,
      {
        balance: invoice.balance,
      },
    );
  const keepable = commissionNotYetKept(ledger);
  if (commissionKept > keepable)
    throw new Refusal(
      "commission_cap",
      `The agent can keep ${money(keepable)} at most on this booking.`,
      {
        room: keepable,
      },
    );

  const paymentId = occasion.newId();
  const paid = entered(
    ledger,
    { ...input, id: paymentId, kind: "payment", amount },
    occasion,
  );
  const { agentLinkId, id: bookingId, reference } = ledger.booking;
  if (commissionKept === 0 || agentLinkId === null) return paid;
  const payout = newPayout(
    {
      agentLinkId,
      bookingId,
      paymentId,
      amount: commissionKept,
      date: input.date,
      reference,
    },
    occasion,
  );
  return { ...paid, payouts: [...paid.payouts, payout] };
}

export function recordRefund(
  ledger: Ledger,
  input: Omit<NewPayment, "commissionKept">,
  occasion: Occasion,
): Ledger {
  const invoice = invoiceIn(ledger, input.invoiceId);
  if (input.amount > invoice.refundDue)
    throw new Refusal(
      "refund_cap",
      invoice.refundDue === 0
        ? "Nothing is owed back on this invoice. Credit it first."
        : `Only ${formatMoney(invoice.refundDue, invoice.snapshot.currency)} is owed back on this invoice.`,
      { room: invoice.refundDue },
    );
  return entered(
    ledger,
    {
      ...input,
      id: occasion.newId(),
      kind: "refund",
      amount: negate(input.amount),
    },
    occasion,
  );
}

/** Undoes a mistyped payment or refund, and any commission kept out of it. Both entries stay. */
export function reversePayment(
  ledger: Ledger,
  paymentId: string,
  reason: string,
  occasion: Occasion,
): Ledger {
  const payment = found(
    ledger.payments.find(({ id }) => id === paymentId),
    "payment",
  );
  checkReversible(payment);
  if (payment.amount > invoiceIn(ledger, payment.invoiceId).paidAmount)
    throw new Refusal(
      "refund_cap",
      "Part of this payment was refunded. Reverse the refund first.",
    );

  const kept = ledger.payouts.find((payout) => payout.paymentId === paymentId);
  const { invoiceId, method, reference, imported } = payment;
  return entered(
    {
      ...ledger,
      payments: put(ledger.payments, { ...payment, reversed: true }),
      payouts: kept
        ? reversePayout(kept, reason, occasion).reduce(put, ledger.payouts)
        : ledger.payouts,
    },
    {
      id: occasion.newId(),
      kind: "reversal",
      invoiceId,
      method,
      reference,
      imported,
      amount: negate(payment.amount),
      commissionKept: negate(payment.commissionKept),
      date: occasion.today,
      reversesId: paymentId,
      reason,
    },
    occasion,
  );
}
