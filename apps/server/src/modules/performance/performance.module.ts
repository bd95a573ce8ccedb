import { Module } from "@nestjs/common";
import { PdfModule } from "../../common/pdf/pdf-printer.ts";
import { AgentsModule } from "../agents/agents.module.ts";
import { AgentBookingsRepository } from "./agent-bookings.repository.ts";
import { PerformanceController } from "./performance.controller.ts";
import { PerformanceService } from "./performance.service.ts";
import { StatementRepository } from "./statement.repository.ts";
import { StatementService } from "./statement.service.ts";
import { TalliesRepository } from "./tallies.repository.ts";

@Module({
  imports: [AgentsModule, PdfModule],
  controllers: [PerformanceController],
  providers: [
    AgentBookingsRepository,
    PerformanceService,
    StatementRepository,
    StatementService,
    TalliesRepository,
  ],
})
export class PerformanceModule {}
