import { Injectable } from "@nestjs/common";
import {
  bookingSeenBy,
  checkFree,
  type RouteBody,
  type RouteReply,
} from "@yacht-charter/protocol";
import {
  book,
  found,
  Refusal,
  requestOption,
  type Ledger,
} from "@yacht-charter/rules";
import { compact, uniq, zip } from "es-toolkit";
import type { Caller } from "../../common/access/caller.ts";
import { BatchQueue } from "../../common/batch-queue.ts";
import {
  CompanyWrites,
  type Write,
} from "../../common/writes/company-writes.ts";
import {
  outcomeOf,
  replyOf,
  type Outcome,
} from "../../common/writes/outcome.ts";
import { AgentLinksRepository } from "../agents/agent-links.repository.ts";
import { BookingsRepository } from "../bookings/bookings.repository.ts";
import { StaysRepository } from "../bookings/stays.repository.ts";
import { LedgersService } from "../ledgers/ledgers.service.ts";
import { YachtsRepository } from "../yachts/yachts.repository.ts";

type Request = Caller & { input: RouteBody<"createBooking"> };
type Reply = RouteReply<"createBooking">;

/**
 * Gapless numbers make a company's bookings commit one after another. So requests
 * that arrive during a commit share the next transaction, and its one write to disk.
 */
@Injectable()
export class BookFlow {
  private readonly queue = new BatchQueue((requests: Request[]) =>
    this.writes.runTogether(requests, (write, fresh) =>
      this.bookAll(write, fresh),
    ),
  );

  constructor(
    private readonly writes: CompanyWrites,
    private readonly ledgers: LedgersService,
    private readonly yachts: YachtsRepository,
    private readonly stays: StaysRepository,
    private readonly bookings: BookingsRepository,
    private readonly agentLinks: AgentLinksRepository,
  ) {}

  async book(caller: Caller, input: Request["input"]): Promise<Reply> {
    // Requests that could affect each other's outcome never share a transaction.
    const claims = compact([
      input.yachtId,
      caller.agentLinkId,
      caller.keyed?.scope,
    ]);
    return replyOf(
      await this.queue.add(caller.company.id, { ...caller, input }, claims),
    );
  }

  private async bookAll(
    write: Write,
    requests: Request[],
  ): Promise<Outcome<Reply>[]> {
    const outcomes = await this.decide(write, requests);
    const accepted = outcomes.flatMap((after) =>
      after instanceof Refusal ? [] : { before: null, after },
    );
    const saved = new Map(
      (await this.ledgers.saveAll(write, accepted)).map((ledger) => [
        ledger.booking.id,
        ledger,
      ]),
    );
    return zip(requests, outcomes).map(([request, outcome]) =>
      outcome instanceof Refusal
        ? outcome
        : bookingSeenBy(
            request,
            found(saved.get(outcome.booking.id), "booking"),
          ),
    );
  }

  private async decide(
    write: Write,
    requests: Request[],
  ): Promise<Outcome<Ledger>[]> {
    const { sql, companyId } = write;
    const inputs = requests.map(({ input }) => input);
    const agentIdOf = ({
      agentLinkId,
      input,
    }: Request): string | null | undefined => agentLinkId ?? input.agentLinkId;
    const agentIds = uniq(compact(requests.map(agentIdOf)));
    // These go out together and run in this order: the locks first, then the reads that they protect.
    const [agents, yachts, stays, openOptions] = await Promise.all([
      // This lock keeps an agent's parallel requests within their limit of open options.
      agentIds.length > 0 ? this.agentLinks.lockAll(write, agentIds) : [],
      this.yachts.lockAll(
        write,
        inputs.map(({ yachtId }) => yachtId),
      ),
      this.stays.ofYachts(sql, companyId, inputs),
      Promise.all(
        requests.map(({ agentLinkId }) =>
          agentLinkId
            ? this.bookings.openOptionsOf(sql, companyId, agentLinkId)
            : 0,
        ),
      ),
    ]);

    return zip(requests, openOptions).map(([request, openOptions]) =>
      outcomeOf(() => {
        const { input } = request;
        const occasion = { ...write.occasion, by: request.email };
        const yacht = found(
          yachts.find(({ id }) => id === input.yachtId),
          "yacht",
        );
        const agent = agentIdOf(request)
          ? found(
              agents.find(({ id }) => id === agentIdOf(request)),
              "agent",
            )
          : null;
        const ledger =
          agent && request.role === "agent"
            ? requestOption(input, { yacht, agent, openOptions }, occasion)
            : book(input, { yacht, agent }, occasion);
        checkFree(request, ledger, stays);
        return ledger;
      }),
    );
  }
}
