import { Injectable } from "@nestjs/common";
import type {
  AgentPerformance,
  RouteQuery,
  RouteReply,
} from "@yacht-charter/protocol";
import {
  agentFigures,
  rankAgents,
  standingOf,
  type Ranking,
  type ReportPeriod,
} from "@yacht-charter/rules";
import type { Caller } from "../../common/access/caller.ts";
import { Database } from "../../common/database/database.ts";
import { ReplyCache, type CachedReply } from "../../common/http/reply-cache.ts";
import { AgentLinksRepository } from "../agents/agent-links.repository.ts";
import { AgentsService } from "../agents/agents.service.ts";
import { AgentBookingsRepository } from "./agent-bookings.repository.ts";
import { TalliesRepository } from "./tallies.repository.ts";

@Injectable()
export class PerformanceService {
  constructor(
    private readonly tallies: TalliesRepository,
    private readonly bookings: AgentBookingsRepository,
    private readonly links: AgentLinksRepository,
    private readonly agents: AgentsService,
    private readonly database: Database,
    private readonly cache: ReplyCache,
  ) {}

  ranking(caller: Caller, period: ReportPeriod): Promise<CachedReply> {
    return this.cache.reply(
      caller,
      `agents ${period.from} ${period.to}`,
      async (): Promise<RouteReply<"listAgents">> => ({
        ...(await this.rank(caller, period)),
        nextCursor: null,
      }),
    );
  }

  performance(
    caller: Caller,
    agentLinkId: string,
    period: ReportPeriod,
  ): Promise<CachedReply> {
    return this.cache.reply(
      caller,
      `performance ${agentLinkId} ${period.from} ${period.to}`,
      () => this.measure(caller, agentLinkId, period),
    );
  }

  async bookingsBehind(
    caller: Caller,
    agentLinkId: string,
    query: RouteQuery<"listAgentBookings">,
  ): Promise<RouteReply<"listAgentBookings">> {
    const { id } = await this.agents.get(caller, agentLinkId);
    return this.bookings.behindFigure(this.database, caller, id, query);
  }

  openRequests(
    caller: Caller,
    query: RouteQuery<"listAgentRequests">,
  ): Promise<RouteReply<"listAgentRequests">> {
    return this.bookings.openRequests(this.database, caller, query);
  }

  private async measure(
    caller: Caller,
    agentLinkId: string,
    period: ReportPeriod,
  ): Promise<AgentPerformance> {
    const { today, role } = caller;
    const agent = await this.agents.get(caller, agentLinkId);
    const [tally, ranking] = await Promise.all([
      this.tallies.ofAgent(this.database, agent, period, today),
      role === "agent" ? undefined : this.rank(caller, period),
    ]);
    return {
      ...agentFigures(tally, period, today),
      agent,
      standing: ranking && standingOf(agent.id, ranking),
    };
  }

  private async rank(
    { company }: Caller,
    period: ReportPeriod,
  ): Promise<Ranking> {
    const [links, tallies] = await Promise.all([
      this.links.all(this.database, company.id),
      this.tallies.ofSellers(this.database, company.id, period),
    ]);
    return rankAgents(links, tallies);
  }
}
