import { nightsOf } from "../dates.ts";
import { formatMoney } from "../format.ts";
import { bookingTotal } from "../pricing.ts";
import type { AgentLink } from "../records/agent.ts";
import type { Booking } from "../records/booking.ts";
import type { Yacht } from "../records/yacht.ts";
import { invalidField, Refusal } from "../refusal.ts";
import type { Ledger, Occasion } from "./ledger.ts";

export const MAX_NIGHTS = 730;
export const MAX_AMOUNT = 99_999_999.99;

export function checkTakesBookings(yacht: Yacht): void {
  if (!yacht.active)
    throw new Refusal(
      "yacht_inactive",
      `${yacht.name} is inactive and takes no new bookings.`,
    );
}

export function checkTerms(
  { booking, yacht }: Ledger,
  { company }: Occasion,
): void {
  const nights = nightsOf(booking);
  if (nights < 1)
    throw invalidField("endDate", "The end date must be after the start date.");
  if (nights > MAX_NIGHTS)
    throw invalidField(
      "endDate",
      `A booking can hold ${MAX_NIGHTS} nights at most.`,
    );
  if (booking.createdAs === "blocked") return;

  if (booking.clientName === "")
    throw invalidField("clientName", "Enter the client's name.");
  if (booking.guests < 1 || booking.guests > yacht.berths)
    throw invalidField(
      "guests",
      `Guests must be between 1 and ${yacht.berths}, the berths of ${yacht.name}.`,
    );
  const total = bookingTotal(booking);
  if (total < 0)
    throw invalidField("extras", "The extras take the total below zero.");
  if (total > MAX_AMOUNT)
    throw invalidField(
      "basePrice",
      `The total can be ${formatMoney(MAX_AMOUNT, company.currency)} at most.`,
    );
}

export function checkExpiry(
  { optionExpiresAt }: Booking,
  { now }: Occasion,
): void {
  if (optionExpiresAt === null || optionExpiresAt <= now)
    throw invalidField(
      "optionExpiresAt",
      "The option's expiry must be in the future.",
    );
}

export const agentNameOf = (agent: Pick<AgentLink, "name" | "email">): string =>
  agent.name || agent.email;

/** A booking copies rate and base from the link, so that later changes to it leave the booking alone. */
export function agentTerms(
  agent: AgentLink | null,
  commissionPct: number | undefined,
): Pick<Booking, "agentLinkId" | "commissionPct" | "commissionBase"> {
  if (!agent)
    return { agentLinkId: null, commissionPct: 0, commissionBase: "total" };
  if (agent.status === "revoked")
    throw invalidField(
      "agentLinkId",
      `${agentNameOf(agent)} is revoked. Invite them again first.`,
    );
  return {
    agentLinkId: agent.id,
    commissionPct: commissionPct ?? agent.defaultCommissionPct,
    commissionBase: agent.commissionBase,
  };
}
