import { Module } from "@nestjs/common";
import { AgentsModule } from "../agents/agents.module.ts";
import { BookingsModule } from "../bookings/bookings.module.ts";
import { CompaniesModule } from "../companies/companies.module.ts";
import { InvitationsModule } from "../invitations/invitations.module.ts";
import { LedgersModule } from "../ledgers/ledgers.module.ts";
import { YachtsModule } from "../yachts/yachts.module.ts";
import { BookFlow } from "./book.flow.ts";
import { ChangeBookingFlow } from "./change-booking.flow.ts";
import { CompanyDetailsFlow } from "./company-details.flow.ts";
import { ExpiryJob } from "./expiry.job.ts";
import { FlowsController } from "./flows.controller.ts";

@Module({
  imports: [
    AgentsModule,
    BookingsModule,
    CompaniesModule,
    InvitationsModule,
    LedgersModule,
    YachtsModule,
  ],
  controllers: [FlowsController],
  providers: [BookFlow, ChangeBookingFlow, CompanyDetailsFlow, ExpiryJob],
})
export class FlowsModule {}
