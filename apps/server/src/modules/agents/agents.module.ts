import { Module } from "@nestjs/common";
import { InvitationsModule } from "../invitations/invitations.module.ts";
import { LedgersModule } from "../ledgers/ledgers.module.ts";
import { AgentLinksRepository } from "./agent-links.repository.ts";
import { AgentsController } from "./agents.controller.ts";
import { AgentsService } from "./agents.service.ts";
import { PayoutsRepository } from "./payouts.repository.ts";
import { PayoutsService } from "./payouts.service.ts";
import { RequestNotifier } from "./request-notifier.ts";

@Module({
  imports: [InvitationsModule, LedgersModule],
  controllers: [AgentsController],
  providers: [
    AgentLinksRepository,
    AgentsService,
    PayoutsRepository,
    PayoutsService,
    RequestNotifier,
  ],
  exports: [AgentLinksRepository, AgentsService],
})
export class AgentsModule {}
