import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import type { CalendarRow, RouteReply } from "@yacht-charter/protocol";
import {
  byStartDate,
  type DateRange,
  type PlainMonth,
} from "@yacht-charter/rules";
import type { QueryLike } from "@/components/ui";
import { apiQuery, monthRequest, prefetchApi } from "@/lib/api";
import { useScope, type Scope } from "@/lib/session";
import { monthsOf } from "./timeline";

/** A month's stays by yacht id, each list in date order. */
export type MonthStays = Partial<Record<string, CalendarRow[]>>;

// React Query keeps the identity of each list that did not change, so only that yacht's row redraws.
function byYacht(reply: RouteReply<"listBookings">): MonthStays {
  const stays: MonthStays = {};
  for (const row of reply.items as CalendarRow[])
    (stays[row.yachtId] ??= []).push(row);
  for (const rows of Object.values(stays)) rows?.sort(byStartDate);
  return stays;
}

/** The fleet's stays are fetched and kept by month, so that every screen shares one offline copy. */
export function useCalendarMonths(
  months: readonly PlainMonth[],
  { cachedOnly = false } = {},
): UseQueryResult<MonthStays>[] {
  const scope = useScope();
  return useQueries({
    queries: months.map((month) => ({
      ...apiQuery(scope, "listBookings", monthRequest(month)),
      select: byYacht,
      enabled: !cachedOnly,
    })),
  });
}

export function prefetchMonth(scope: Scope, month: PlainMonth): void {
  void prefetchApi(scope, "listBookings", monthRequest(month));
}

export interface FleetStays extends QueryLike<CalendarRow[]> {
  /** Of the oldest month. */
  dataUpdatedAt: number;
}

/** The stays of every month that a range touches. There is no data until all are loaded. */
export function useFleetStays(
  range: DateRange,
  { cachedOnly, yachtId }: { cachedOnly?: boolean; yachtId?: string } = {},
): FleetStays {
  const months = monthsOf(range);
  const results = useCalendarMonths(months, { cachedOnly });
  const loaded = results.every(({ data }) => data);
  return {
    data: loaded
      ? results.flatMap(({ data = {} }, index) =>
          (yachtId ? [data[yachtId]] : Object.values(data))
            .flatMap((rows = []) => rows)
            .filter((row) => belongsTo(months[index]!, row, index === 0)),
        )
      : undefined,
    error: results.find(({ error }) => error)?.error,
    refetch: () => results.map((result) => result.refetch()),
    dataUpdatedAt: Math.min(...results.map((result) => result.dataUpdatedAt)),
  };
}

/** A stay comes with every month that it touches. It counts in the one where it starts, or else in the first at hand. */
export function belongsTo(
  month: PlainMonth,
  stay: DateRange,
  first: boolean,
): boolean {
  return stay.startDate.startsWith(month) || (first && stay.startDate < month);
}
