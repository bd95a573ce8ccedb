import { Module, type DynamicModule } from "@nestjs/common";
import { APP_FILTER, APP_GUARD } from "@nestjs/core";
import { ScheduleModule } from "@nestjs/schedule";
import { AccessGuard } from "./common/access/access.guard.ts";
import { CommonModule, type Surroundings } from "./common/common.module.ts";
import { ErrorFilter } from "./common/http/error.filter.ts";
import { AccountsModule } from "./modules/accounts/accounts.module.ts";
import { AgentsModule } from "./modules/agents/agents.module.ts";
import { BackupsModule } from "./modules/backups/backups.module.ts";
import { BookingsModule } from "./modules/bookings/bookings.module.ts";
import { ClientsModule } from "./modules/clients/clients.module.ts";
import { CompaniesModule } from "./modules/companies/companies.module.ts";
import { DeskModule } from "./modules/desk/desk.module.ts";
import { DocumentsModule } from "./modules/documents/documents.module.ts";
import { ExportsModule } from "./modules/exports/exports.module.ts";
import { FeedsModule } from "./modules/feeds/feeds.module.ts";
import { FlowsModule } from "./modules/flows/flows.module.ts";
import { ImportsModule } from "./modules/imports/imports.module.ts";
import { InvitationsModule } from "./modules/invitations/invitations.module.ts";
import { InvoicingModule } from "./modules/invoicing/invoicing.module.ts";
import { LedgersModule } from "./modules/ledgers/ledgers.module.ts";
import { LiveModule } from "./modules/live/live.module.ts";
import { MembersModule } from "./modules/members/members.module.ts";
import { OperationsModule } from "./modules/operations/operations.module.ts";
import { RateLimitGuard } from "./modules/operations/rate-limit.guard.ts";
import { PerformanceModule } from "./modules/performance/performance.module.ts";
import { ReceivablesModule } from "./modules/receivables/receivables.module.ts";
import { YachtsModule } from "./modules/yachts/yachts.module.ts";

@Module({
  imports: [
    ScheduleModule.forRoot(),
    AccountsModule,
    AgentsModule,
    BackupsModule,
    BookingsModule,
    ClientsModule,
    CompaniesModule,
    DeskModule,
    DocumentsModule,
    ExportsModule,
    FeedsModule,
    FlowsModule,
    ImportsModule,
    InvitationsModule,
    InvoicingModule,
    LedgersModule,
    LiveModule,
    MembersModule,
    OperationsModule,
    PerformanceModule,
    ReceivablesModule,
    YachtsModule,
  ],
  providers: [
    // First, so that refused calls count too and a limited caller costs no query.
    { provide: APP_GUARD, useClass: RateLimitGuard },
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_FILTER, useClass: ErrorFilter },
  ],
})
export class AppModule {
  static with(surroundings: Surroundings): DynamicModule {
    return { module: AppModule, imports: [CommonModule.with(surroundings)] };
  }
}
