import { createContext, use } from "react";
import type { Format } from "@/lib/use-format";
import type { Timeline } from "./timeline";
import type { BookingStarter } from "./use-booking-starter";

/** What every bar needs, worked out once for the whole grid. */
export interface Grid {
  timeline: Timeline;
  format: Format;
  booking: BookingStarter;
}

export const GridContext = createContext<Grid | null>(null);

export function useGrid(): Grid {
  return use(GridContext)!;
}
