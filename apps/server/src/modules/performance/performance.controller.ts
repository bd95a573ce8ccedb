import { Controller, Res, StreamableFile } from "@nestjs/common";
import { routes, type RouteReply } from "@yacht-charter/protocol";
import type { Response } from "express";
import { csvFile } from "../../common/csv/csv-file.ts";
import { Call, type CallTo } from "../../common/http/call.decorator.ts";
import { sendCached } from "../../common/http/reply-cache.ts";
import { Route } from "../../common/http/route.decorator.ts";
import { PerformanceService } from "./performance.service.ts";
import { StatementService } from "./statement.service.ts";

@Controller()
export class PerformanceController {
  constructor(
    private readonly figures: PerformanceService,
    private readonly statements: StatementService,
  ) {}

  @Route("listAgents")
  async ranking(
    @Call() { caller, query }: CallTo<"listAgents">,
    @Res() response: Response,
  ): Promise<void> {
    sendCached(response, await this.figures.ranking(caller, query));
  }

  @Route("getAgentPerformance")
  async performance(
    @Call() { caller, params, query }: CallTo<"getAgentPerformance">,
    @Res() response: Response,
  ): Promise<void> {
    sendCached(
      response,
      await this.figures.performance(caller, params.id, query),
    );
  }

  @Route("listAgentBookings")
  bookings(
    @Call() { caller, params, query }: CallTo<"listAgentBookings">,
  ): Promise<RouteReply<"listAgentBookings">> {
    return this.figures.bookingsBehind(caller, params.id, query);
  }

  @Route("listAgentRequests")
  requests(
    @Call() { caller, query }: CallTo<"listAgentRequests">,
  ): Promise<RouteReply<"listAgentRequests">> {
    return this.figures.openRequests(caller, query);
  }

  @Route("getStatementPdf")
  async pdf(
    @Call() { caller, params, query }: CallTo<"getStatementPdf">,
  ): Promise<StreamableFile> {
    const { name, content } = await this.statements.pdf(
      caller,
      params.id,
      query,
    );
    return new StreamableFile(content, {
      type: routes.getStatementPdf.download,
      disposition: `attachment; filename="${name}.pdf"`,
    });
  }

  @Route("getStatementCsv")
  async csv(
    @Call() { caller, params, query }: CallTo<"getStatementCsv">,
  ): Promise<StreamableFile> {
    const { name, content } = await this.statements.csv(
      caller,
      params.id,
      query,
    );
    return csvFile(`${name}.csv`, content);
  }
}
