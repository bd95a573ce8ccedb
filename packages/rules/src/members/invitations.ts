import { addHours, type Instant } from "../dates.ts";

export const INVITATION_DAYS = 14;

/** Invitations sent at or before this instant have expired. Holds for staff and agents alike. */
export function invitationCutoff(now: Instant): Instant {
  return addHours(now, -24 * INVITATION_DAYS);
}
