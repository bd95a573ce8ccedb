import * as z from "zod";
import { addHours, type Instant } from "../dates.ts";

export const INVITATION_DAYS = 14;

/** Where an invitation's link went. The invitation stands in every case. */
export const deliverySchema = z.enum(["email", "terminal", "failed"]);
export type Delivery = z.infer<typeof deliverySchema>;

/** Invitations sent at or before this instant have expired. Holds for staff and agents alike. */
export function invitationCutoff(now: Instant): Instant {
  return addHours(now, -24 * INVITATION_DAYS);
}
