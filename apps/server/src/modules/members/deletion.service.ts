import { Injectable } from "@nestjs/common";
import { checkCompanyName, checkOwnerRemains } from "@yacht-charter/rules";
import type { Caller, SignedIn } from "../../common/access/caller.ts";
import { Database } from "../../common/database/database.ts";
import { DeletionRepository } from "./deletion.repository.ts";
import { MembersService } from "./members.service.ts";

@Injectable()
export class DeletionService {
  constructor(
    private readonly repository: DeletionRepository,
    private readonly members: MembersService,
    private readonly database: Database,
  ) {}

  deleteCompany(caller: Caller, typedName: string): Promise<void> {
    checkCompanyName(caller.company, typedName);
    // A stored reply would outlive the company.
    return this.members.asOwner({ ...caller, keyed: undefined }, (write) =>
      this.repository.deleteCompany(write),
    );
  }

  async deleteAccount({ userId, email }: SignedIn): Promise<void> {
    const user = { userId, email };
    // It goes round again only if the user joined a company meanwhile.
    do await this.leaveEveryCompany(user);
    while (!(await this.deleteIfInNoCompany(user)));
  }

  /** Checks them all first, so that a refusal costs the user none of their other companies. */
  private async leaveEveryCompany(user: SignedIn): Promise<void> {
    const companies = await this.repository.companiesOf(
      this.database,
      user.userId,
    );
    for (const company of companies) {
      const members = await this.members.list({ ...user, company });
      const member = members.find(({ userId }) => userId === user.userId);
      if (member) checkOwnerRemains(members, member, company);
    }
    for (const company of companies)
      await this.members.leave({ ...user, company });
  }

  private deleteIfInNoCompany(user: SignedIn): Promise<boolean> {
    return this.database.transaction(async (sql) => {
      await this.repository.lockUser(sql, user.userId);
      const companies = await this.repository.companiesOf(sql, user.userId);
      if (companies.length === 0) await this.repository.deleteUser(sql, user);
      return companies.length === 0;
    });
  }
}
