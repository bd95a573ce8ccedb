import {
  commissionBaseNames,
  type CommissionStatement,
  type Money,
  type PlainDate,
} from "@yacht-charter/rules";
import type { Readable } from "node:stream";
import { csvStream, type CsvSeparator } from "../../common/csv/csv-stream.ts";

interface Line {
  date: PlainDate;
  description: string;
  booking?: CommissionStatement["bookings"][number];
  paidOut?: Money;
}

/** Bookings, then payouts. There is no row of totals, so that a spreadsheet can sum each column as it is. */
export function statementCsv(
  { bookings, payouts }: CommissionStatement,
  currency: string,
  separator: CsvSeparator,
): Readable {
  const lines: Line[] = [
    ...bookings.map((booking) => ({
      date: booking.confirmedOn,
      description: "Booking",
      booking,
    })),
    ...payouts.map(({ amount, ...payout }) => ({ ...payout, paidOut: amount })),
  ];
  return csvStream<Line>(
    {
      Date: ({ date }) => date,
      Entry: ({ description }) => description,
      Reference: ({ booking }) => booking?.reference,
      Client: ({ booking }) => booking?.clientName,
      Yacht: ({ booking }) => booking?.yachtName,
      Start: ({ booking }) => booking?.startDate,
      End: ({ booking }) => booking?.endDate,
      Total: ({ booking }) => booking?.total,
      "Commission on": ({ booking }) =>
        booking && commissionBaseNames[booking.commissionBase],
      Base: ({ booking }) => booking?.baseAmount,
      "Rate %": ({ booking }) => booking?.commissionPct,
      Commission: ({ booking }) => booking?.commission,
      "Paid out": ({ paidOut }) => paidOut,
      Currency: () => currency,
    },
    lines,
    separator,
  );
}
