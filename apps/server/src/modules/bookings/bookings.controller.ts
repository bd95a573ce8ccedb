import { Controller, Res } from "@nestjs/common";
import {
  bookingSeenBy,
  parseWindow,
  wholeList,
  type RouteReply,
} from "@yacht-charter/protocol";
import type { Response } from "express";
import { Database } from "../../common/database/database.ts";
import { Call, type CallTo } from "../../common/http/call.decorator.ts";
import { sendCached } from "../../common/http/reply-cache.ts";
import { Route } from "../../common/http/route.decorator.ts";
import { LedgersService } from "../ledgers/ledgers.service.ts";
import { YachtsService } from "../yachts/yachts.service.ts";
import { BookingsRepository } from "./bookings.repository.ts";
import { CalendarService } from "./calendar.service.ts";

/** Reads only. Changes to bookings span several areas, and are in `flows`. */
@Controller()
export class BookingsController {
  constructor(
    private readonly bookings: BookingsRepository,
    private readonly calendar: CalendarService,
    private readonly ledgers: LedgersService,
    private readonly yachts: YachtsService,
    private readonly database: Database,
  ) {}

  @Route("listBookings")
  async list(
    @Call() { caller, query }: CallTo<"listBookings">,
    @Res() response: Response,
  ): Promise<void> {
    if (query.from || query.to)
      sendCached(
        response,
        await this.calendar.fleetCalendar(caller, parseWindow(query)),
      );
    else
      response.json(await this.bookings.search(this.database, caller, query));
  }

  @Route("listYachtStays")
  async stays(
    @Call() { caller, params, query }: CallTo<"listYachtStays">,
  ): Promise<RouteReply<"listYachtStays">> {
    const yacht = await this.yachts.get(caller, params.id);
    return wholeList(
      await this.calendar.yachtStays(caller, yacht, parseWindow(query)),
    );
  }

  @Route("getBooking")
  async get(
    @Call() { caller, params }: CallTo<"getBooking">,
  ): Promise<RouteReply<"getBooking">> {
    return bookingSeenBy(caller, await this.ledgers.read(caller, params.id));
  }
}
