import { Injectable } from "@nestjs/common";
import {
  companyView,
  forEveryone,
  type CompanyView,
  type RouteBody,
} from "@yacht-charter/protocol";
import { changeCompany, firstCounters, newCompany } from "@yacht-charter/rules";
import { v4 as randomId, v5 as idFromName } from "uuid";
import type { Caller, SignedIn } from "../../common/access/caller.ts";
import { Clock } from "../../common/clock.ts";
import { Database } from "../../common/database/database.ts";
import { CompanyWrites } from "../../common/writes/company-writes.ts";
import { CompaniesRepository } from "./companies.repository.ts";

@Injectable()
export class CompaniesService {
  constructor(
    private readonly companies: CompaniesRepository,
    private readonly database: Database,
    private readonly writes: CompanyWrites,
    private readonly clock: Clock,
  ) {}

  create(
    owner: SignedIn,
    input: RouteBody<"createCompany">,
  ): Promise<CompanyView> {
    // Keys are stored per company, so a repeated request must arrive at the same id.
    const id = owner.keyed
      ? idFromName(owner.keyed.scope, owner.userId)
      : randomId();
    const company = newCompany(
      { ...input, email: owner.email },
      id,
      this.clock.now(),
    );
    return this.writes.run({ ...owner, company }, async (write) => {
      this.companies.create(write, company, owner);
      return companyView(company, firstCounters);
    });
  }

  async describe({ company }: Caller): Promise<CompanyView> {
    return companyView(
      company,
      await this.companies.counters(this.database, company.id),
    );
  }

  update(
    caller: Caller,
    changes: RouteBody<"updateCompany">,
  ): Promise<CompanyView> {
    return this.writes.run(caller, async (write) => {
      const current = {
        company: await this.companies.lock(write),
        counters: await this.companies.lockCounters(write),
      };
      const { company, counters } = changeCompany(
        current,
        changes,
        caller.role,
      );
      this.companies.save(write, company);
      this.companies.saveCounters(write, counters);
      write.announce(forEveryone({ type: "company.changed" }));
      return companyView(company, counters);
    });
  }
}
