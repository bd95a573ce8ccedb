import { Injectable } from "@nestjs/common";
import { forEveryone, limits, type RouteBody } from "@yacht-charter/protocol";
import {
  checkBerths,
  checkYachtCanBeDeleted,
  fleetSeenBy,
  found,
  invalidField,
  newYacht,
  orderedSeasons,
  type Season,
  type Yacht,
} from "@yacht-charter/rules";
import type { Caller } from "../../common/access/caller.ts";
import { Database } from "../../common/database/database.ts";
import {
  CompanyWrites,
  type Write,
} from "../../common/writes/company-writes.ts";
import { YachtsRepository } from "./yachts.repository.ts";

@Injectable()
export class YachtsService {
  constructor(
    private readonly yachts: YachtsRepository,
    private readonly database: Database,
    private readonly writes: CompanyWrites,
  ) {}

  async list(caller: Caller): Promise<Yacht[]> {
    return fleetSeenBy(
      caller.role,
      await this.yachts.fleet(this.database, caller.company.id),
    );
  }

  async get(caller: Caller, yachtId: string): Promise<Yacht> {
    const yacht = await this.yachts.get(
      this.database,
      caller.company.id,
      yachtId,
    );
    return found(fleetSeenBy(caller.role, [yacht])[0], "yacht");
  }

  create(caller: Caller, input: RouteBody<"createYacht">): Promise<Yacht> {
    return this.writes.run(caller, async (write) => {
      if (
        (await this.yachts.fleetSize(write.sql, write.companyId)) >=
        limits.yachts
      )
        throw invalidField(
          "name",
          `A fleet can have ${limits.yachts} yachts at most.`,
        );
      return this.save(write, newYacht(input, write.occasion));
    });
  }

  update(
    caller: Caller,
    yachtId: string,
    changes: RouteBody<"updateYacht">,
  ): Promise<Yacht> {
    return this.writes.run(caller, async (write) => {
      const current = await this.yachts.lock(write, yachtId);
      const yacht = { ...current, ...changes };
      if (yacht.berths < current.berths)
        checkBerths(
          yacht.berths,
          await this.yachts.futureStays(write, yachtId),
        );
      return this.save(write, yacht);
    });
  }

  setSeasons(
    caller: Caller,
    yachtId: string,
    seasons: Season[],
  ): Promise<Yacht> {
    return this.writes.run(caller, async (write) =>
      this.save(write, {
        ...(await this.yachts.lock(write, yachtId)),
        seasons: orderedSeasons(seasons),
      }),
    );
  }

  delete(caller: Caller, yachtId: string): Promise<void> {
    return this.writes.run(caller, async (write) => {
      const yacht = await this.yachts.lock(write, yachtId);
      checkYachtCanBeDeleted(
        yacht,
        await this.yachts.futureStays(write, yachtId),
      );
      this.save(write, { ...yacht, active: false, deleted: true });
    });
  }

  private save(write: Write, yacht: Yacht): Yacht {
    this.yachts.save(write, [yacht]);
    write.announce(forEveryone({ type: "yacht.changed", yachtId: yacht.id }));
    return yacht;
  }
}
