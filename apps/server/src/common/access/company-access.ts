import { Injectable } from "@nestjs/common";
import { field } from "@yacht-charter/protocol";
import { invalidField, Refusal, type Company } from "@yacht-charter/rules";
import { Clock } from "../clock.ts";
import { Database } from "../database/database.ts";
import { companiesTable } from "../database/tables.ts";
import type { Caller, SignedIn } from "./caller.ts";

type AccessRow = Company & Pick<Caller, "role" | "agentLinkId" | "revision">;

const ACCESS = `
  SELECT ${companiesTable.columns()}, role, agent_link_id AS "agentLinkId", revision
  FROM company_access JOIN company_counters USING (company_id) JOIN companies ON companies.id = company_id
  WHERE user_id = $1`;
const ACCESS_TO_ONE = `${ACCESS} AND company_id = $2`;
const ACCESS_TO_ANY = `${ACCESS} LIMIT 2`;

const noAccess = (): Refusal =>
  new Refusal("forbidden", "You have no access to this company.");

/** Asks the database on every call, so a revocation holds at once on every server. */
@Injectable()
export class CompanyAccess {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async callerIn(
    { userId, email }: SignedIn,
    companyId: string | undefined,
  ): Promise<Caller> {
    if (companyId && !field.id.safeParse(companyId).success) throw noAccess();
    const [access, another] = await (companyId
      ? this.database.rows<AccessRow>(ACCESS_TO_ONE, [userId, companyId])
      : this.database.rows<AccessRow>(ACCESS_TO_ANY, [userId]));
    if (!access) throw noAccess();
    if (another)
      throw invalidField(
        "X-Company-Id",
        "You belong to several companies. Name one in X-Company-Id.",
      );

    const { role, agentLinkId, revision, ...company } = access;
    return {
      userId,
      email,
      company,
      role,
      agentLinkId,
      revision,
      today: this.clock.todayIn(company.timeZone),
    };
  }
}
