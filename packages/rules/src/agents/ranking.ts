import * as z from "zod";
import { compareNames } from "../format.ts";
import { agentNameOf } from "../ledger/terms.ts";
import { subtract, sum, type Money } from "../money.ts";
import { agentLinkSchema, type AgentLink } from "../records/agent.ts";
import { NO_SALES, percentageOf, salesSchema } from "./performance.ts";

export const rankedAgentSchema = agentLinkSchema.extend({
  ...salesSchema.shape,
  /** Over all time. */
  commissionOwed: z.number(),
  /** By booked value, shared between equals. Null without a booking in the period. */
  rank: z.int().nullable(),
  /** Of the fleet's booked value, direct sales included. */
  sharePct: z.number().nullable(),
});
export type RankedAgent = z.infer<typeof rankedAgentSchema>;

export interface Ranking {
  items: RankedAgent[];
  direct: z.infer<typeof salesSchema> & { sharePct: number | null };
  fleetBookedValue: Money;
}

/** What a store sums for each agent, and once with a null link for direct sales. */
export interface SellerTally {
  agentLinkId: string | null;
  bookingsCount: number;
  bookedValue: Money;
  allTimeCommission: Money;
  allTimePaidOut: Money;
}

const byName = (a: AgentLink, b: AgentLink): number =>
  compareNames(agentNameOf(a), agentNameOf(b));

export const agentOrders = [
  "bookedValue",
  "commissionOwed",
  "bookingsCount",
  "name",
] as const;
export type AgentOrder = (typeof agentOrders)[number];

/** Largest first, then by name. */
export function sortAgents(
  agents: readonly RankedAgent[],
  order: AgentOrder,
): RankedAgent[] {
  return [...agents].sort(
    (a, b) => (order === "name" ? 0 : b[order] - a[order]) || byName(a, b),
  );
}

export function rankAgents(
  links: readonly AgentLink[],
  tallies: readonly SellerTally[],
): Ranking {
  const fleetBookedValue = sum(tallies.map((tally) => tally.bookedValue));
  const bySeller = new Map(tallies.map((tally) => [tally.agentLinkId, tally]));
  const salesOf = (agentLinkId: string | null): Ranking["direct"] => {
    const { bookingsCount, bookedValue } =
      bySeller.get(agentLinkId) ?? NO_SALES;
    const sharePct = percentageOf(bookedValue, fleetBookedValue);
    return { bookingsCount, bookedValue, sharePct };
  };
  const items = sortAgents(
    links.map((link) => {
      const { allTimeCommission = 0, allTimePaidOut = 0 } =
        bySeller.get(link.id) ?? {};
      return {
        ...link,
        ...salesOf(link.id),
        commissionOwed: subtract(allTimeCommission, allTimePaidOut),
        rank: null,
      };
    }),
    "bookedValue",
  );
  items
    .filter((agent) => agent.bookingsCount > 0)
    .forEach((agent, index, sellers) => {
      const above = sellers[index - 1];
      agent.rank =
        above?.bookedValue === agent.bookedValue ? above.rank : index + 1;
    });
  return { items, direct: salesOf(null), fleetBookedValue };
}

/** An agent's place among the others. Only operators get it. */
export const standingSchema = rankedAgentSchema
  .pick({ rank: true, sharePct: true })
  .extend({
    /** Those who are active, or sold in the period. */
    agentCount: z.int(),
    fleetBookedValue: z.number(),
  });
export type Standing = z.infer<typeof standingSchema>;

export function standingOf(
  agentLinkId: string,
  { items, fleetBookedValue }: Ranking,
): Standing {
  const { rank = null, sharePct = null } =
    items.find(({ id }) => id === agentLinkId) ?? {};
  const agentCount = items.filter(
    (agent) => agent.status === "active" || agent.rank !== null,
  ).length;
  return { rank, sharePct, agentCount, fleetBookedValue };
}

/** What one agent owes back does not lower what the operator owes the others. */
export function agentsTogether({
  items,
  direct,
  fleetBookedValue,
}: Ranking): Ranking["direct"] & { commissionOwed: Money } {
  const bookedValue = subtract(fleetBookedValue, direct.bookedValue);
  return {
    bookedValue,
    bookingsCount: items.reduce((all, agent) => all + agent.bookingsCount, 0),
    sharePct: percentageOf(bookedValue, fleetBookedValue),
    commissionOwed: sum(
      items.map((agent) => Math.max(0, agent.commissionOwed)),
    ),
  };
}
