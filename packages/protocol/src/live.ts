import * as z from "zod";
import { id } from "./fields.ts";

export const LIVE_PATH = "/live";
export const HEARTBEAT_MS = 10_000;

/** The client's first message. */
export const liveHelloSchema = z.object({
  token: z.string(),
  companyId: id.optional(),
});

/** A refusal closes the socket with 4000 plus its HTTP status, such as 4401 or 4403. */
export const closeCodeFor = (httpStatus: number): number => 4000 + httpStatus;

/** Events say what to fetch again. They carry no client data. */
export const liveEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("heartbeat") }),
  /** Anything may have changed: an import, a lost event, or midnight in the company's zone. */
  z.object({ type: z.literal("resync") }),
  z.object({
    type: z.literal("booking.changed"),
    bookingId: z.uuid(),
    /** Where it was and where it is, so that only those calendars are fetched again. */
    stays: z.array(
      z.object({
        yachtId: z.uuid(),
        startDate: z.iso.date(),
        endDate: z.iso.date(),
      }),
    ),
  }),
  z.object({
    type: z.literal("invoice.changed"),
    invoiceId: z.uuid(),
    bookingId: z.uuid(),
  }),
  /** All that an agent hears of others' bookings. */
  z.strictObject({
    type: z.literal("availability.changed"),
    yachtId: z.uuid(),
  }),
  z.object({ type: z.literal("yacht.changed"), yachtId: z.uuid() }),
  z.object({ type: z.literal("agent.changed"), agentLinkId: z.uuid() }),
  z.object({ type: z.literal("company.changed") }),
  /** A member or agent joined, left or changed role. */
  z.object({ type: z.literal("access.changed") }),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;

/** An event with its audience. */
export interface Announcement {
  event: LiveEvent;
  operators: boolean;
  /** Every agent of the company, or only these links. */
  agents: "all" | string[];
}

export function forOperators(
  event: LiveEvent,
  ...andAgentLinkIds: string[]
): Announcement {
  return { event, operators: true, agents: andAgentLinkIds };
}

export function forEveryone(event: LiveEvent): Announcement {
  return { event, operators: true, agents: "all" };
}

export function mayHear(
  { operators, agents }: Announcement,
  agentLinkId: string | null,
): boolean {
  return agentLinkId === null
    ? operators
    : agents === "all" || agents.includes(agentLinkId);
}
