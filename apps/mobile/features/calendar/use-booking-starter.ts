import type { DateRange, PlainDate } from "@yacht-charter/rules";
import { router } from "expo-router";
import { useMemo } from "react";
import { useMembership } from "@/lib/session";
import { useToday } from "@/lib/use-today";

interface Wish extends DateRange {
  yachtId: string;
  guests?: number;
}

export interface BookingStarter {
  /** An agent cannot request the past. An operator may book any date. */
  earliest: PlainDate;
  /** Opens the booking form, or an agent's request form. `settled` skips the form's charter step. */
  start: (wish: Wish, options?: { settled: boolean }) => void;
}

export function useBookingStarter(): BookingStarter {
  const agent = useMembership().role === "agent";
  const today = useToday();
  return useMemo(
    () => ({
      earliest: agent ? today : "",
      start: (wish, options) =>
        router.push({
          pathname: agent ? "/request" : "/bookings/new",
          params: {
            ...wish,
            ...(options?.settled && !agent && { step: "client" }),
          },
        }),
    }),
    [agent, today],
  );
}
