import { Inject, Injectable } from "@nestjs/common";
import { agentNameOf, Refusal, type Occasion } from "@yacht-charter/rules";
import { Database } from "../../common/database/database.ts";
import { logger } from "../../common/logger.ts";
import { Mailer } from "../../common/mail/mailer.ts";
import { Quotas, type Quota } from "../../common/quotas.ts";
import { publicUrl, SETTINGS, type Settings } from "../../common/settings.ts";
import { systemActor } from "../../common/writes/company-writes.ts";
import type { LedgerChange } from "../ledgers/ledgers.repository.ts";
import { LedgersService } from "../ledgers/ledgers.service.ts";
import { AgentLinksRepository } from "./agent-links.repository.ts";
import { outcomeMail, requestMail } from "./request-mails.ts";

/** Apart from the company's own limit, so that no agent can use up the mail that invoices need. */
const MAILS_PER_LINK: Quota = {
  name: "request-mails",
  limit: 200,
  hours: 24,
  message: "This agent's requests have caused enough mail for one day.",
};

/** Tells the operator of a request, and the agent of its outcome. The action is committed by then, whatever the mail does. */
@Injectable()
export class RequestNotifier {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly links: AgentLinksRepository,
    private readonly database: Database,
    private readonly mailer: Mailer,
    private readonly quotas: Quotas,
    ledgers: LedgersService,
  ) {
    if (!mailer.isConfigured) return;
    ledgers.on("saved", (change, occasion) =>
      this.notify(change, occasion).catch((error: Error) => {
        if (!(error instanceof Refusal))
          logger.error({ err: error }, "A request's mail failed");
      }),
    );
  }

  private async notify(
    { before, after: ledger }: LedgerChange,
    { company, by }: Occasion,
  ): Promise<void> {
    const { id, status, agentLinkId, requestedByAgent } = ledger.booking;
    const answered = before?.booking.status === "option" && status !== "option";
    if (!requestedByAgent || !agentLinkId || (before && !answered)) return;
    const agent = await this.links.get(this.database, company.id, agentLinkId);
    const withdrawn = answered && by === agent.email;
    if (withdrawn || agent.status !== "active") return;

    await this.quotas.take(MAILS_PER_LINK, agent.id);
    const link = `${publicUrl(this.settings)}/app/agents/request?company=${company.id}&booking=${id}`;
    const news = { ledger, company, link };
    if (!answered)
      return this.mailer.send(
        { to: company.email, ...requestMail(news) },
        { name: agentNameOf(agent), address: agent.email },
      );
    const lost = by === systemActor(company).email ? "expired" : "declined";
    return this.mailer.send(
      {
        to: agent.email,
        ...outcomeMail(status === "confirmed" ? "confirmed" : lost, news),
      },
      { name: company.name, address: company.email },
    );
  }
}
