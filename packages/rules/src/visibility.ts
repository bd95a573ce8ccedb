import type { PlainDate } from "./dates.ts";
import { compareNames } from "./format.ts";
import type { Booking } from "./records/booking.ts";
import type { Role } from "./records/company.ts";
import type { Yacht } from "./records/yacht.ts";
import { found } from "./refusal.ts";

/** Who is looking, and on which day. Owners and staff have no link. */
export interface Viewer {
  agentLinkId: string | null;
  today: PlainDate;
}

export function maySee(
  viewer: Viewer,
  booking: Pick<Booking, "agentLinkId">,
): boolean {
  return (
    viewer.agentLinkId === null || viewer.agentLinkId === booking.agentLinkId
  );
}

/** To an agent, someone else's booking does not exist. */
export function checkVisibleTo(viewer: Viewer, booking: Booking): void {
  found(maySee(viewer, booking) ? booking : null, "booking");
}

/** By name. Nobody sees deleted yachts, and agents see only active ones. */
export function fleetSeenBy(role: Role, yachts: readonly Yacht[]): Yacht[] {
  return yachts
    .filter((yacht) => !yacht.deleted && (yacht.active || role !== "agent"))
    .sort((a, b) => compareNames(a.name, b.name));
}
