import { Injectable } from "@nestjs/common";
import { field } from "@yacht-charter/protocol";
import { invalidField, Refusal, type Company } from "@yacht-charter/rules";
import { BatchQueue } from "../batch-queue.ts";
import { Clock } from "../clock.ts";
import { Database } from "../database/database.ts";
import { companiesTable } from "../database/tables.ts";
import type { Caller, SignedIn } from "./caller.ts";
import { signInAgain } from "./tokens.ts";

interface Question {
  userId: string;
  companyId: string | undefined;
}

type AccessRow = Company & Pick<Caller, "role" | "agentLinkId" | "revision">;

// The questions come as JSON, because an array's known length would have each call planned anew.
const ACCESS = `
  SELECT (place - 1)::int AS place, access.*
  FROM ROWS FROM (json_to_recordset($1) AS ("userId" uuid, "companyId" uuid))
    WITH ORDINALITY AS asked (user_id, company_id, place),
  LATERAL (
    SELECT ${companiesTable.columns()}, role, agent_link_id AS "agentLinkId", revision
    FROM company_access JOIN company_counters USING (company_id) JOIN companies ON companies.id = company_id
    WHERE user_id = asked.user_id AND company_id = coalesce(asked.company_id, company_id) LIMIT 2
  ) access`;

const noAccess = (): Refusal =>
  new Refusal("forbidden", "You have no access to this company.");

/**
 * Asks the database on every call, so a revocation holds at once on every server.
 * Calls that arrive together share the statement.
 */
@Injectable()
export class CompanyAccess {
  private readonly queue = new BatchQueue((questions: Question[]) =>
    this.answer(questions),
  );

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async callerIn(
    { userId, email }: SignedIn,
    companyId: string | undefined,
  ): Promise<Caller> {
    if (companyId && !field.id.safeParse(companyId).success) throw noAccess();
    const [access, another] = await this.queue.add("all", {
      userId,
      companyId: companyId || undefined,
    });
    if (!access)
      throw (await this.hasAccount(userId)) ? noAccess() : signInAgain();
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

  private async answer(questions: Question[]): Promise<AccessRow[][]> {
    const rows = await this.database.rows<AccessRow & { place: number }>(
      ACCESS,
      [JSON.stringify(questions)],
    );
    const answers = questions.map((): AccessRow[] => []);
    for (const { place, ...access } of rows) answers[place]?.push(access);
    return answers;
  }

  private async hasAccount(userId: string): Promise<boolean> {
    return !!(await this.database.row("SELECT FROM users WHERE id = $1", [
      userId,
    ]));
  }
}
