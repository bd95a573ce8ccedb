import { Injectable } from "@nestjs/common";
import {
  agentAnnouncements,
  payoutSeenBy,
  type Page,
  type PayoutView,
  type RouteBody,
  type RouteQuery,
} from "@yacht-charter/protocol";
import {
  newest,
  newPayout,
  reversePayment,
  reversePayout,
  type Payout,
} from "@yacht-charter/rules";
import type { Caller } from "../../common/access/caller.ts";
import { Database } from "../../common/database/database.ts";
import {
  CompanyWrites,
  type Write,
} from "../../common/writes/company-writes.ts";
import { LedgersService } from "../ledgers/ledgers.service.ts";
import { AgentLinksRepository } from "./agent-links.repository.ts";
import { AgentsService } from "./agents.service.ts";
import { PayoutsRepository } from "./payouts.repository.ts";

@Injectable()
export class PayoutsService {
  constructor(
    private readonly payouts: PayoutsRepository,
    private readonly links: AgentLinksRepository,
    private readonly agents: AgentsService,
    private readonly ledgers: LedgersService,
    private readonly writes: CompanyWrites,
    private readonly database: Database,
  ) {}

  async list(
    caller: Caller,
    agentLinkId: string,
    query: RouteQuery<"listPayouts">,
  ): Promise<Page<PayoutView>> {
    const link = await this.agents.get(caller, agentLinkId);
    const page = await this.payouts.page(this.database, link, query);
    return {
      ...page,
      items: page.items.map((payout) => payoutSeenBy(caller, payout)),
    };
  }

  record(
    caller: Caller,
    agentLinkId: string,
    { amount, date, reference = "" }: RouteBody<"recordPayout">,
  ): Promise<Payout> {
    return this.writes.run(caller, async (write) => {
      const link = await this.links.lock(write, agentLinkId);
      const payout = newPayout(
        { agentLinkId, amount, date, reference },
        write.occasion,
      );
      this.payouts.save(write, [payout]);
      write.announce(...agentAnnouncements(link));
      return payout;
    });
  }

  reverse(caller: Caller, payoutId: string, reason: string): Promise<Payout> {
    return this.writes.run(caller, async (write) => {
      const { paymentId, agentLinkId } = await this.payouts.get(
        write,
        payoutId,
      );
      if (paymentId) return this.reverseWithPayment(write, paymentId, reason);

      // The link's row guards the payouts that belong to no booking, so this one is read again under it.
      const link = await this.links.lock(write, agentLinkId);
      const payout = await this.payouts.get(write, payoutId);
      const entries = reversePayout(payout, reason, write.occasion);
      this.payouts.save(write, entries);
      write.announce(...agentAnnouncements(link));
      return newest(entries);
    });
  }

  private async reverseWithPayment(
    write: Write,
    paymentId: string,
    reason: string,
  ): Promise<Payout> {
    const { payouts } = await this.ledgers.changeOwnerOf(
      write,
      "payment",
      paymentId,
      (ledger) => reversePayment(ledger, paymentId, reason, write.occasion),
    );
    return newest(payouts);
  }
}
