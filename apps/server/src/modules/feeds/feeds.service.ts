import { Inject, Injectable } from "@nestjs/common";
import type { Feed } from "@yacht-charter/protocol";
import { addDays, fleetSeenBy, found } from "@yacht-charter/rules";
import { randomBytes } from "node:crypto";
import type { Caller } from "../../common/access/caller.ts";
import { Clock } from "../../common/clock.ts";
import { Database } from "../../common/database/database.ts";
import { publicUrl, SETTINGS, type Settings } from "../../common/settings.ts";
import { StaysRepository } from "../bookings/stays.repository.ts";
import { YachtsRepository } from "../yachts/yachts.repository.ts";
import { YachtsService } from "../yachts/yachts.service.ts";
import { FeedsRepository, type StoredFeed } from "./feeds.repository.ts";
import { yachtCalendar } from "./yacht-calendar.ts";

const DAYS_BACK = 366;
const LAST_DAY = "2199-12-31";
const TOKEN = /^[\da-f]{48}$/;
const newToken = (): string => randomBytes(24).toString("hex");

@Injectable()
export class FeedsService {
  constructor(
    private readonly feeds: FeedsRepository,
    private readonly fleet: YachtsService,
    private readonly yachts: YachtsRepository,
    private readonly stays: StaysRepository,
    private readonly database: Database,
    private readonly clock: Clock,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async list(caller: Caller): Promise<Feed[]> {
    return (await this.feeds.ownedBy(caller)).map((feed) => this.view(feed));
  }

  async create(caller: Caller, yachtId: string): Promise<Feed> {
    await this.fleet.get(caller, yachtId);
    const feed = { yachtId, token: newToken(), createdAt: this.clock.now() };
    return this.view(await this.feeds.add(caller, feed));
  }

  async revoke(caller: Caller, yachtId: string): Promise<void> {
    await this.fleet.get(caller, yachtId);
    await this.feeds.remove(caller, yachtId);
  }

  async calendar(token: string): Promise<string> {
    const { companyId, yachtId, role } = found(
      TOKEN.test(token) ? await this.feeds.accessBy(token) : undefined,
      "calendar",
    );
    const yacht = await this.yachts.get(this.database, companyId, yachtId);
    found(fleetSeenBy(role, [yacht])[0], "calendar");
    const stays = await this.stays.ofYacht(this.database, companyId, yachtId, {
      startDate: addDays(this.clock.todayIn("UTC"), -DAYS_BACK),
      endDate: LAST_DAY,
    });
    return yachtCalendar(yacht.name, stays, this.clock.now());
  }

  private view({ token, ...feed }: StoredFeed): Feed {
    return { ...feed, url: `${publicUrl(this.settings)}/feeds/${token}.ics` };
  }
}
