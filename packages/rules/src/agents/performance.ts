import * as z from "zod";
import type { PlainDate } from "../dates.ts";
import { scale, subtract, type Money } from "../money.ts";
import type { Booking } from "../records/booking.ts";
import {
  chartMonths,
  comparedPeriods,
  inPeriod,
  type ReportPeriod,
} from "./periods.ts";

/** The groups of an agent's bookings that the figures count. */
export const bookingGroups = [
  "confirmed",
  "won",
  "lost",
  "cancelled",
  "open",
] as const;
export type BookingGroup = (typeof bookingGroups)[number];

type Outcome = Pick<
  Booking,
  "status" | "createdAs" | "confirmedOn" | "cancelledOn"
>;

/** An option stays won if its booking is cancelled later; it then counts as a cancellation too. */
export function isInGroup(
  group: BookingGroup,
  period: ReportPeriod,
  { status, createdAs, confirmedOn, cancelledOn }: Outcome,
): boolean {
  const within = (date: PlainDate | null): boolean =>
    date !== null && inPeriod(period, date);
  switch (group) {
    case "confirmed":
      return status === "confirmed" && within(confirmedOn);
    case "won":
      return createdAs === "option" && within(confirmedOn);
    case "lost":
      return createdAs === "option" && !confirmedOn && within(cancelledOn);
    case "cancelled":
      return confirmedOn !== null && within(cancelledOn);
    case "open":
      return status === "option";
  }
}

export const salesSchema = z.object({
  bookingsCount: z.int(),
  bookedValue: z.number(),
});
export type Sales = z.infer<typeof salesSchema>;
export const NO_SALES: Sales = { bookingsCount: 0, bookedValue: 0 };

const monthlySalesSchema = salesSchema.extend({ month: z.string() });
export type MonthlySales = z.infer<typeof monthlySalesSchema>;

const datedValueSchema = z.object({
  from: z.iso.date(),
  to: z.iso.date(),
  bookedValue: z.number(),
});

/** Of the period asked for, except where it says otherwise. */
export const agentFiguresSchema = salesSchema.extend({
  commission: z.number(),
  paidOut: z.number(),
  allTimeCommission: z.number(),
  allTimePaidOut: z.number(),
  /** Over all time. Below zero, the agent owes the operator. */
  commissionOwed: z.number(),
  averageBooking: z.number().nullable(),
  optionsWon: z.int(),
  optionsClosed: z.int(),
  cancellations: z.int(),
  cancelledValue: z.number(),
  /** As of now. */
  openOptions: z.int(),
  openOptionsValue: z.number(),
  yearOnYear: z.object({
    current: datedValueSchema,
    previous: datedValueSchema,
    /** Null where nothing was booked a year before. */
    changePct: z.number().nullable(),
  }),
  /** This month and the 11 before it. */
  months: z.array(monthlySalesSchema),
});
export type AgentFigures = z.infer<typeof agentFiguresSchema>;

/** The sums and counts that a store supplies. `months` may leave out those without a sale. */
export type AgentTally = Omit<
  AgentFigures,
  "commissionOwed" | "averageBooking" | "optionsClosed" | "yearOnYear"
> & {
  optionsLost: number;
  currentValue: Money;
  previousValue: Money;
};

/** To one decimal, or null where there is no whole. */
export function percentageOf(part: number, whole: number): number | null {
  return whole === 0 ? null : Math.round((part / whole) * 1000) / 10;
}

export function agentFigures(
  tally: AgentTally,
  period: ReportPeriod,
  today: PlainDate,
): AgentFigures {
  const { optionsLost, currentValue, previousValue, ...sums } = tally;
  const { current, previous } = comparedPeriods(period, today);
  return {
    ...sums,
    commissionOwed: subtract(sums.allTimeCommission, sums.allTimePaidOut),
    averageBooking:
      sums.bookingsCount === 0
        ? null
        : scale(sums.bookedValue, 1, sums.bookingsCount),
    optionsClosed: sums.optionsWon + optionsLost,
    yearOnYear: {
      current: { ...current, bookedValue: currentValue },
      previous: { ...previous, bookedValue: previousValue },
      changePct: percentageOf(
        subtract(currentValue, previousValue),
        previousValue,
      ),
    },
    months: chartMonths(today).map((month) => ({
      month,
      ...(sums.months.find((sales) => sales.month === month) ?? NO_SALES),
    })),
  };
}
