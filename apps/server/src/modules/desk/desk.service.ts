import { Injectable } from "@nestjs/common";
import {
  forEveryone,
  yachtsWithCopiedSeasons,
  type RouteBody,
  type RouteQuery,
  type YachtWeek,
} from "@yacht-charter/protocol";
import {
  freeYachts,
  handoversOn,
  salesWindow,
  weeksRange,
  yachtSales,
  yachtWeeks,
  yearOf,
  type Enquiry,
  type Handover,
  type Offer,
  type Yacht,
  type YachtSales,
} from "@yacht-charter/rules";
import type { Caller } from "../../common/access/caller.ts";
import { Database } from "../../common/database/database.ts";
import { CompanyWrites } from "../../common/writes/company-writes.ts";
import { CalendarService } from "../bookings/calendar.service.ts";
import { YachtsRepository } from "../yachts/yachts.repository.ts";
import { YachtsService } from "../yachts/yachts.service.ts";
import { DeskRepository } from "./desk.repository.ts";

@Injectable()
export class DeskService {
  constructor(
    private readonly desk: DeskRepository,
    private readonly calendar: CalendarService,
    private readonly fleet: YachtsService,
    private readonly yachts: YachtsRepository,
    private readonly database: Database,
    private readonly writes: CompanyWrites,
  ) {}

  async offers(caller: Caller, enquiry: Enquiry): Promise<Offer[]> {
    const [yachts, stays] = await Promise.all([
      this.fleet.list(caller),
      this.desk.staysInTheWay(this.database, caller.company.id, enquiry),
    ]);
    return freeYachts(yachts, stays, enquiry);
  }

  async weeks(
    caller: Caller,
    yachtId: string,
    { from = caller.today, count }: RouteQuery<"listYachtWeeks">,
  ): Promise<YachtWeek[]> {
    const yacht = await this.fleet.get(caller, yachtId);
    // These are masked for an agent already, so no status can tell a block from a booking.
    const stays = await this.calendar.yachtStays(
      caller,
      yacht,
      weeksRange(yacht, from, count),
    );
    return yachtWeeks(yacht, stays, from, count);
  }

  async sales(
    caller: Caller,
    yachtId: string,
    year = yearOf(caller.today),
  ): Promise<YachtSales> {
    const yacht = await this.fleet.get(caller, yachtId);
    const stays = await this.calendar.yachtStays(
      caller,
      yacht,
      salesWindow(yacht, year, caller.today),
    );
    return yachtSales(yacht, stays, year, caller.today);
  }

  async handovers(caller: Caller, date = caller.today): Promise<Handover[]> {
    return handoversOn(
      date,
      await this.desk.startingOrEndingOn(
        this.database,
        caller.company.id,
        date,
      ),
    );
  }

  copySeasons(
    caller: Caller,
    sourceId: string,
    copy: RouteBody<"copySeasons">,
  ): Promise<Yacht[]> {
    return this.writes.run(caller, async (write) => {
      const changed = yachtsWithCopiedSeasons(
        await this.yachts.lockAll(write, [sourceId, ...copy.yachtIds]),
        sourceId,
        copy,
      );
      this.yachts.save(write, changed);
      for (const { id } of changed)
        write.announce(forEveryone({ type: "yacht.changed", yachtId: id }));
      return changed;
    });
  }
}
