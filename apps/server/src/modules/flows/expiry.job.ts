import { Injectable, type OnApplicationBootstrap } from "@nestjs/common";
import { Cron, CronExpression } from "@nestjs/schedule";
import { expireOption } from "@yacht-charter/rules";
import { Clock } from "../../common/clock.ts";
import { Database } from "../../common/database/database.ts";
import { logger } from "../../common/logger.ts";
import {
  CompanyWrites,
  systemActor,
} from "../../common/writes/company-writes.ts";
import { BookingsRepository } from "../bookings/bookings.repository.ts";
import { CompaniesRepository } from "../companies/companies.repository.ts";
import { InvitationsService } from "../invitations/invitations.service.ts";
import { LedgersService } from "../ledgers/ledgers.service.ts";

/** Ends lapsed options and invitations. Each is checked again under its lock, so any number of servers may run it. */
@Injectable()
export class ExpiryJob implements OnApplicationBootstrap {
  constructor(
    private readonly bookings: BookingsRepository,
    private readonly companies: CompaniesRepository,
    private readonly ledgers: LedgersService,
    private readonly invitations: InvitationsService,
    private readonly writes: CompanyWrites,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  onApplicationBootstrap(): Promise<void> {
    return this.run();
  }

  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  async run(): Promise<void> {
    const report = (error: Error): void =>
      logger.error({ err: error }, "Expiry failed and will run again");
    const lapsed = await this.bookings
      .lapsedOptions(this.database, this.clock.now())
      .catch(report);
    for (const { companyId, id } of lapsed ?? [])
      await this.expire(companyId, id).catch(report);
    await this.invitations.expireLapsed().catch(report);
  }

  private async expire(companyId: string, bookingId: string): Promise<void> {
    const company = await this.companies.find(this.database, companyId);
    if (!company) return;
    await this.writes.run(systemActor(company), (write) =>
      this.ledgers.change(write, bookingId, (ledger) =>
        expireOption(ledger, write.occasion),
      ),
    );
  }
}
