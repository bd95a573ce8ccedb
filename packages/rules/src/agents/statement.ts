import type { PlainDate } from "../dates.ts";
import { subtract, sum, sumAmounts, type Money } from "../money.ts";
import { commissionBaseAmount } from "../pricing.ts";
import type { CommissionBase, Payout } from "../records/agent.ts";
import type { Booking } from "../records/booking.ts";

export const commissionBaseNames: Record<CommissionBase, string> = {
  total: "Booking total",
  charter: "Charter price",
  charter_net: "Charter price less tax",
};

/** What a store must read of each confirmed booking, beside its yacht's name. */
export const statementFields = [
  "reference",
  "confirmedOn",
  "clientName",
  "startDate",
  "endDate",
  "basePrice",
  "discountPct",
  "extras",
  "taxRatePct",
  "total",
  "commissionBase",
  "commissionPct",
  "commission",
] as const satisfies (keyof Booking)[];

export type StatementBooking = Pick<
  Booking,
  (typeof statementFields)[number]
> & { confirmedOn: PlainDate; yachtName: string };

export interface StatementSource {
  bookings: StatementBooking[];
  payouts: Payout[];
  /** Commission less payouts, of the time before the period. */
  owedBefore: Money;
}

export interface CommissionStatement {
  bookings: (StatementBooking & { baseAmount: Money })[];
  payouts: { date: PlainDate; description: string; amount: Money }[];
  owedBefore: Money;
  bookedValue: Money;
  commission: Money;
  paidOut: Money;
  owedAfter: Money;
}

type PayoutKind = Pick<Payout, "bookingId" | "reversesId">;

export function payoutTitle({ bookingId, reversesId }: PayoutKind): string {
  if (reversesId) return "Reversal";
  return bookingId ? "Commission kept" : "Payout";
}

/** Every total is the sum of its lines, so the statement adds up to the cent. */
export function commissionStatement({
  bookings,
  payouts,
  owedBefore,
}: StatementSource): CommissionStatement {
  const commission = sum(bookings.map((booking) => booking.commission));
  const paidOut = sumAmounts(payouts);
  return {
    bookings: bookings.map((booking) => ({
      ...booking,
      baseAmount: commissionBaseAmount(booking),
    })),
    payouts: payouts.map((payout) => ({
      date: payout.date,
      description: [payoutTitle(payout), payout.reference]
        .filter(Boolean)
        .join(", "),
      amount: payout.amount,
    })),
    owedBefore,
    bookedValue: sum(bookings.map((booking) => booking.total)),
    commission,
    paidOut,
    owedAfter: subtract(sum([owedBefore, commission]), paidOut),
  };
}
