import type {
  BookingGroup,
  ClosedPeriod,
  ReportPeriod,
} from "@yacht-charter/rules";

/** The rules' `isInGroup` in SQL: which bookings belong, and the day on which each counts. */
export const DATED_GROUPS: Record<
  Exclude<BookingGroup, "open">,
  { holds: string; day: string }
> = {
  confirmed: { holds: "status = 'confirmed'", day: "confirmed_on" },
  won: { holds: "created_as = 'option'", day: "confirmed_on" },
  lost: {
    holds: "created_as = 'option' AND confirmed_on IS NULL",
    day: "cancelled_on",
  },
  cancelled: { holds: "confirmed_on IS NOT NULL", day: "cancelled_on" },
};

/** Open ends as values, so that one prepared statement serves every period. */
export function boundsOf({
  from = "-infinity",
  to = "infinity",
}: ReportPeriod): ClosedPeriod {
  return { from, to };
}

/** The two places where agents' bookings can be added up. They have the same columns. */
const EACH_BOOKING = "(SELECT 1 AS bookings, * FROM bookings) counted";
export const EACH_YEAR = "agent_year_sums counted";

/** Whole years, and so all time, are added up already. */
export function sourceFor({ from, to }: ReportPeriod): string {
  const wholeYears =
    (!from || from.endsWith("-01-01")) && (!to || to.endsWith("-12-31"));
  return wholeYears ? EACH_YEAR : EACH_BOOKING;
}
