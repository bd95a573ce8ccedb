import { Injectable } from "@nestjs/common";
import {
  calendarRow,
  wholeList,
  yachtStay,
  type CalendarRow,
  type YachtStay,
} from "@yacht-charter/protocol";
import type { DateRange, Yacht } from "@yacht-charter/rules";
import type { Caller } from "../../common/access/caller.ts";
import { Database } from "../../common/database/database.ts";
import { ReplyCache, type CachedReply } from "../../common/http/reply-cache.ts";
import { YachtsService } from "../yachts/yachts.service.ts";
import { StaysRepository } from "./stays.repository.ts";

@Injectable()
export class CalendarService {
  constructor(
    private readonly stays: StaysRepository,
    private readonly yachts: YachtsService,
    private readonly database: Database,
    private readonly cache: ReplyCache,
  ) {}

  fleetCalendar(caller: Caller, window: DateRange): Promise<CachedReply> {
    return this.cache.reply(
      caller,
      `calendar ${window.startDate} ${window.endDate}`,
      async () => wholeList(await this.fleetRows(caller, window)),
    );
  }

  /** The caller must be allowed to see the yacht: get it from `YachtsService`. */
  async yachtStays(
    caller: Caller,
    yacht: Yacht,
    window: DateRange,
  ): Promise<YachtStay[]> {
    const stays = await this.stays.ofYacht(
      this.database,
      caller.company.id,
      yacht.id,
      window,
    );
    return stays.map((stay) => yachtStay(caller, stay));
  }

  private async fleetRows(
    caller: Caller,
    window: DateRange,
  ): Promise<CalendarRow[]> {
    const stays = await this.stays.ofFleet(
      this.database,
      caller.company.id,
      window,
    );
    const rows = stays.map((stay) => calendarRow(caller, stay));
    if (caller.role !== "agent") return rows;
    const offered = new Set(
      (await this.yachts.list(caller)).map(({ id }) => id),
    );
    return rows.filter(({ yachtId }) => offered.has(yachtId));
  }
}
