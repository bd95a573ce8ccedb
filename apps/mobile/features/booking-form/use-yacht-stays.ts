import type { YachtStay } from "@yacht-charter/protocol";
import {
  addMonths,
  type DateRange,
  type PlainMonth,
} from "@yacht-charter/rules";
import { useApiQuery, useOnline } from "@/lib/api";

export interface YachtStays {
  /** Empty until `state` is `known`, which must not be shown as free. */
  stays: YachtStay[];
  state: "known" | "loading" | "unknown";
  /** The dates that `stays` covers. */
  window: DateRange;
  updatedAt: number;
}

/** A year that starts on a quarter, so that neighbouring months share one request. */
function yearAround(month: PlainMonth): DateRange {
  const first = addMonths(month, -3 - ((Number(month.slice(5)) - 1) % 3));
  return { startDate: `${first}-01`, endDate: `${addMonths(first, 12)}-01` };
}

/** Who holds a yacht around a month. The booking that is being edited is not in its own way. */
export function useYachtStays(
  yachtId: string | undefined,
  month: PlainMonth,
  exceptBookingId?: string,
): YachtStays {
  const online = useOnline();
  const window = yearAround(month);
  const { data, error, dataUpdatedAt } = useApiQuery(
    "listYachtStays",
    {
      params: { id: yachtId ?? "" },
      query: { from: window.startDate, to: window.endDate },
    },
    { enabled: Boolean(yachtId) },
  );
  return {
    stays: (data?.items ?? []).filter(
      ({ id }) => id === undefined || id !== exceptBookingId,
    ),
    state: data ? "known" : online && !error ? "loading" : "unknown",
    window,
    updatedAt: dataUpdatedAt,
  };
}
