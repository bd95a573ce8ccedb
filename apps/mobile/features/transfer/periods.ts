import type { ExportQuery } from "@yacht-charter/protocol";
import {
  addDays,
  addMonths,
  formatDate,
  monthOf,
  yearOf,
  type PlainDate,
  type PlainMonth,
} from "@yacht-charter/rules";
import { exportText } from "@/lib/strings/transfer";

export type Period = Pick<ExportQuery, "from" | "to">;
type NamedPeriod = Period & { label: string };

function monthsFrom(
  first: PlainMonth,
  count: number,
  pattern: string,
): NamedPeriod {
  const from = `${first}-01`;
  const to = addDays(`${addMonths(first, count)}-01`, -1);
  return { label: formatDate(from, pattern), from, to };
}

/** What books are closed by: the last month, and the last and the current quarter and year. */
export function usualPeriods(today: PlainDate): NamedPeriod[] {
  const month = monthOf(today);
  const quarter = addMonths(month, -((Number(month.slice(5)) - 1) % 3));
  const year = `${yearOf(today)}-01`;
  return [
    { label: exportText.allTime },
    monthsFrom(addMonths(month, -1), 1, "MMM yyyy"),
    monthsFrom(addMonths(quarter, -3), 3, "QQQ yyyy"),
    monthsFrom(quarter, 3, "QQQ yyyy"),
    monthsFrom(addMonths(year, -12), 12, "yyyy"),
    monthsFrom(year, 12, "yyyy"),
  ];
}
