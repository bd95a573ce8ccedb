import type { CalendarRow } from "@yacht-charter/protocol";
import type { StayStatus } from "@yacht-charter/rules";
import type { Palette } from "@yacht-charter/theme";
import { bookingStatusLooks } from "@/lib/strings/labels";

export function barColors(
  { bars }: Palette,
  status: StayStatus,
): { text: string; fill: string } {
  return bars[status === "booked" ? "confirmed" : status];
}

/** The client, a block's reason, or only the status where the viewer may know no more. */
export function stayName(stay: CalendarRow): string {
  return (
    stay.clientName || stay.reason || bookingStatusLooks[stay.status].label
  );
}
