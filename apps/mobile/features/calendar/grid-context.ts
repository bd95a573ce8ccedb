import { createContext, use } from "react";
import type { Store } from "@/lib/store";
import type { Format } from "@/lib/use-format";
import type { Timeline } from "./timeline";
import type { BookingStarter } from "./use-booking-starter";

/** What every bar needs, worked out once for the whole grid. */
export interface Grid {
  timeline: Timeline;
  format: Format;
  booking: BookingStarter;
  /** Where the left edge of the view is, or was before the scroll under way. */
  restingX: Store<number>;
}

export const GridContext = createContext<Grid | null>(null);

export function useGrid(): Grid {
  return use(GridContext)!;
}
