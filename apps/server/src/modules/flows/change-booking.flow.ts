import { Injectable } from "@nestjs/common";
import {
  bookingDetail,
  bookingSeenBy,
  checkFree,
  type BookingDetail,
  type RouteBody,
  type RouteReply,
} from "@yacht-charter/protocol";
import {
  cancelBooking,
  checkVisibleTo,
  confirmOption,
  editBooking,
  withdrawOption,
  type BookingEdit,
  type Ledger,
} from "@yacht-charter/rules";
import type { Caller } from "../../common/access/caller.ts";
import {
  CompanyWrites,
  type Write,
} from "../../common/writes/company-writes.ts";
import { AgentLinksRepository } from "../agents/agent-links.repository.ts";
import { StaysRepository } from "../bookings/stays.repository.ts";
import { LedgersService } from "../ledgers/ledgers.service.ts";
import { YachtsRepository } from "../yachts/yachts.repository.ts";

const FIELDS_THAT_TAKE_ROOM = [
  "yachtId",
  "startDate",
  "endDate",
  "guests",
] as const;

@Injectable()
export class ChangeBookingFlow {
  constructor(
    private readonly writes: CompanyWrites,
    private readonly ledgers: LedgersService,
    private readonly yachts: YachtsRepository,
    private readonly stays: StaysRepository,
    private readonly agentLinks: AgentLinksRepository,
  ) {}

  edit(
    caller: Caller,
    bookingId: string,
    edit: BookingEdit,
  ): Promise<BookingDetail> {
    return this.writes.run(caller, async (write) => {
      const edited = await this.ledgers.change(write, bookingId, (ledger) =>
        this.edited(caller, write, ledger, edit),
      );
      return bookingDetail(edited, caller.today);
    });
  }

  confirm(caller: Caller, bookingId: string): Promise<BookingDetail> {
    return this.writes.run(caller, async (write) => {
      const confirmed = await this.ledgers.change(write, bookingId, (ledger) =>
        confirmOption(ledger, write.occasion),
      );
      return bookingDetail(confirmed, caller.today);
    });
  }

  cancel(
    caller: Caller,
    bookingId: string,
    terms: RouteBody<"cancelBooking">,
  ): Promise<RouteReply<"cancelBooking">> {
    return this.writes.run(caller, async (write) => {
      const cancelled = await this.ledgers.change(
        write,
        bookingId,
        (ledger) => {
          checkVisibleTo(caller, ledger.booking);
          return caller.role === "agent"
            ? withdrawOption(ledger, write.occasion)
            : cancelBooking(ledger, terms, write.occasion);
        },
      );
      return bookingSeenBy(caller, cancelled);
    });
  }

  private async edited(
    caller: Caller,
    write: Write,
    before: Ledger,
    edit: BookingEdit,
  ): Promise<Ledger> {
    const { sql, companyId, occasion } = write;
    const wanted = { ...before.booking, ...edit };
    const takesRoom = FIELDS_THAT_TAKE_ROOM.some(
      (field) => wanted[field] !== before.booking[field],
    );
    const agent = wanted.agentLinkId
      ? await this.agentLinks.get(sql, companyId, wanted.agentLinkId)
      : null;
    // A deleted yacht has no lock to take, and the rules give it no new nights.
    const [locked] = takesRoom
      ? await this.yachts.lockAll(write, [wanted.yachtId])
      : [];
    const yacht =
      locked ?? (await this.yachts.get(sql, companyId, wanted.yachtId));
    const after = editBooking(before, edit, { yacht, agent }, occasion);
    if (takesRoom)
      checkFree(
        caller,
        after,
        await this.stays.ofYacht(sql, companyId, yacht.id, after.booking),
      );
    return after;
  }
}
