import { Injectable } from "@nestjs/common";
import type { RouteQuery } from "@yacht-charter/protocol";
import {
  agentNameOf,
  commissionStatement,
  describePeriod,
  foldText,
  invalidField,
  type AgentLink,
  type CommissionStatement,
  type ReportPeriod,
} from "@yacht-charter/rules";
import type { Readable } from "node:stream";
import type { Caller } from "../../common/access/caller.ts";
import { Database } from "../../common/database/database.ts";
import { PdfPrinter } from "../../common/pdf/pdf-printer.ts";
import { AgentsService } from "../agents/agents.service.ts";
import { statementCsv } from "./statement-csv.ts";
import { statementDocument } from "./statement-document.ts";
import { StatementRepository } from "./statement.repository.ts";

/** About 100 pages. Invoices are printed by the same thread, and must not wait long for it. */
export const MAX_PDF_LINES = 2000;

export interface StatementFile<Content> {
  /** Without its extension. */
  name: string;
  content: Content;
}

const fileNameOf = (agent: AgentLink, period: ReportPeriod): string =>
  foldText(
    `commission ${agentNameOf(agent).slice(0, 60)} ${describePeriod(period)}`,
  )
    .split(/[^a-z0-9]+/)
    .filter(Boolean)
    .join("-");

@Injectable()
export class StatementService {
  constructor(
    private readonly statements: StatementRepository,
    private readonly agents: AgentsService,
    private readonly printer: PdfPrinter,
    private readonly database: Database,
  ) {}

  async pdf(
    caller: Caller,
    agentLinkId: string,
    period: ReportPeriod,
  ): Promise<StatementFile<Buffer>> {
    const { company, today } = caller;
    const agent = await this.agents.get(caller, agentLinkId);
    const lines = await this.statements.countLines(
      this.database,
      agent,
      period,
    );
    if (lines > MAX_PDF_LINES)
      throw invalidField(
        "from",
        `A PDF holds ${MAX_PDF_LINES} lines at most, and this period has ${lines}. Choose a shorter one, or take the CSV.`,
      );
    const statement = await this.draw(agent, period);
    return {
      name: fileNameOf(agent, period),
      content: await this.printer.print(
        statementDocument({ statement, agent, company, period, today }),
      ),
    };
  }

  async csv(
    caller: Caller,
    agentLinkId: string,
    { separator, ...period }: RouteQuery<"getStatementCsv">,
  ): Promise<StatementFile<Readable>> {
    const agent = await this.agents.get(caller, agentLinkId);
    const statement = await this.draw(agent, period);
    return {
      name: fileNameOf(agent, period),
      content: statementCsv(statement, caller.company.currency, separator),
    };
  }

  private async draw(
    agent: AgentLink,
    period: ReportPeriod,
  ): Promise<CommissionStatement> {
    return commissionStatement(
      await this.statements.read(this.database, agent, period),
    );
  }
}
