import type { YachtWeek } from "@yacht-charter/protocol";
import {
  weeksRange,
  yachtWeeks,
  type PlainDate,
  type Yacht,
} from "@yacht-charter/rules";
import type { QueryLike } from "@/components/ui";
import { useFleetStays } from "@/features/calendar/use-calendar-months";
import { useApiQuery, useOnline } from "@/lib/api";

export const WEEKS_PER_PAGE = 4;
const SAME_REFRESH_MS = 5000;

export interface WeeksQuery extends QueryLike<YachtWeek[]> {
  dataUpdatedAt: number;
}

/**
 * A page of a yacht's weeks. Until it is loaded, and offline where the calendar's copy is the newer one,
 * the calendar's months stand in for it, with less detail.
 */
export function useWeeks(yacht: Yacht, date: PlainDate): WeeksQuery {
  const range = weeksRange(yacht, date, WEEKS_PER_PAGE);
  const online = useOnline();
  const { data, error, refetch, dataUpdatedAt } = useApiQuery(
    "listYachtWeeks",
    {
      params: { id: yacht.id },
      query: { from: range.startDate, count: WEEKS_PER_PAGE },
    },
  );
  const months = useFleetStays(range, { cachedOnly: true, yachtId: yacht.id });
  const outdated =
    !online && months.dataUpdatedAt > dataUpdatedAt + SAME_REFRESH_MS;
  if (months.data && (!data || outdated))
    return {
      error,
      refetch,
      data: yachtWeeks(yacht, months.data, date, WEEKS_PER_PAGE),
      dataUpdatedAt: months.dataUpdatedAt,
    };
  return { data: data?.items, error, refetch, dataUpdatedAt };
}
