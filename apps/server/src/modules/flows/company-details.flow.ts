import { Injectable } from "@nestjs/common";
import type { CompanyView, RouteBody } from "@yacht-charter/protocol";
import { fillableDetails, withBlanksFilled } from "@yacht-charter/rules";
import { chunk } from "es-toolkit";
import type { Caller } from "../../common/access/caller.ts";
import { Database } from "../../common/database/database.ts";
import { CompanyWrites } from "../../common/writes/company-writes.ts";
import { CompaniesService } from "../companies/companies.service.ts";
import { LedgersRepository } from "../ledgers/ledgers.repository.ts";
import { LedgersService } from "../ledgers/ledgers.service.ts";

const BOOKINGS_PER_TRANSACTION = 200;

@Injectable()
export class CompanyDetailsFlow {
  constructor(
    private readonly companies: CompaniesService,
    private readonly ledgers: LedgersService,
    private readonly repository: LedgersRepository,
    private readonly writes: CompanyWrites,
    private readonly database: Database,
  ) {}

  /** Saves the details, then fills them in on invoices that were issued without. Saving again resumes that. */
  async update(
    caller: Caller,
    changes: RouteBody<"updateCompany">,
  ): Promise<CompanyView> {
    const company = await this.companies.update(caller, changes);
    const entered = Object.keys(fillableDetails.seller).filter(
      (detail) => changes[detail as keyof typeof changes],
    );
    if (entered.length === 0) return company;

    const bookingIds = await this.repository.bookingsLackingSeller(
      this.database,
      company.id,
      entered,
    );
    for (const batch of chunk(bookingIds, BOOKINGS_PER_TRANSACTION))
      await this.writes.run({ company, email: caller.email }, async (write) => {
        const ledgers = await Promise.all(
          batch.map((bookingId) => this.repository.lock(write, bookingId)),
        );
        const filled = ledgers.map((before) => ({
          before,
          after: withBlanksFilled(before, write.occasion),
        }));
        await this.ledgers.saveAll(write, filled);
      });
    return company;
  }
}
