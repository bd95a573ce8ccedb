import { Injectable } from "@nestjs/common";
import {
  bookingSeenBy,
  checkFree,
  type RouteBody,
  type RouteReply,
} from "@yacht-charter/protocol";
import { book, requestOption, type Ledger } from "@yacht-charter/rules";
import type { Caller } from "../../common/access/caller.ts";
import {
  CompanyWrites,
  type Write,
} from "../../common/writes/company-writes.ts";
import { AgentLinksRepository } from "../agents/agent-links.repository.ts";
import { BookingsRepository } from "../bookings/bookings.repository.ts";
import { StaysRepository } from "../bookings/stays.repository.ts";
import { LedgersService } from "../ledgers/ledgers.service.ts";
import { YachtsRepository } from "../yachts/yachts.repository.ts";

type NewBooking = RouteBody<"createBooking">;

@Injectable()
export class BookFlow {
  constructor(
    private readonly writes: CompanyWrites,
    private readonly ledgers: LedgersService,
    private readonly yachts: YachtsRepository,
    private readonly stays: StaysRepository,
    private readonly bookings: BookingsRepository,
    private readonly agentLinks: AgentLinksRepository,
  ) {}

  book(
    caller: Caller,
    input: NewBooking,
  ): Promise<RouteReply<"createBooking">> {
    return this.writes.run(caller, async (write) => {
      const ledger = caller.agentLinkId
        ? await this.agentRequest(write, caller.agentLinkId, input)
        : await this.operatorBooking(write, input);
      checkFree(
        caller,
        ledger,
        await this.stays.ofYacht(
          write.sql,
          write.companyId,
          input.yachtId,
          input,
        ),
      );
      return bookingSeenBy(
        caller,
        await this.ledgers.save(write, { before: null, after: ledger }),
      );
    });
  }

  private async operatorBooking(
    write: Write,
    input: NewBooking,
  ): Promise<Ledger> {
    const agent = input.agentLinkId
      ? await this.agentLinks.get(write.sql, write.companyId, input.agentLinkId)
      : null;
    return book(
      input,
      { yacht: await this.yachts.lock(write, input.yachtId), agent },
      write.occasion,
    );
  }

  private async agentRequest(
    write: Write,
    agentLinkId: string,
    input: NewBooking,
  ): Promise<Ledger> {
    // The lock keeps parallel requests within the link's limit of open options.
    const agent = await this.agentLinks.lock(write, agentLinkId);
    const openOptions = await this.bookings.openOptionsOf(
      write.sql,
      write.companyId,
      agentLinkId,
    );
    const yacht = await this.yachts.lock(write, input.yachtId);
    return requestOption(input, { yacht, agent, openOptions }, write.occasion);
  }
}
