import { Injectable } from "@nestjs/common";
import {
  forEveryone,
  type ImportQuery,
  type ImportReport,
} from "@yacht-charter/protocol";
import { Refusal, type ImportKind } from "@yacht-charter/rules";
import { isEqual, sortBy } from "es-toolkit";
import type { Caller } from "../../common/access/caller.ts";
import { Database } from "../../common/database/database.ts";
import { EXCLUSION_VIOLATION, sqlStateOf } from "../../common/database/sql.ts";
import {
  CompanyWrites,
  type Write,
} from "../../common/writes/company-writes.ts";
import { CompaniesRepository } from "../companies/companies.repository.ts";
import { LedgersService } from "../ledgers/ledgers.service.ts";
import { YachtsRepository } from "../yachts/yachts.repository.ts";
import { unpackBatch } from "./booking-batch.ts";
import type { CheckedFile, CheckJob, Snapshot } from "./check-job.ts";
import { FileChecker } from "./file-checker.ts";
import { ImportsRepository } from "./imports.repository.ts";

export type Upload = Pick<CheckJob, "bytes" | "isWorkbook">;

const changedMeanwhile = (): Refusal =>
  new Refusal(
    "stale_version",
    "Someone made a change while the file was being checked. Nothing was saved. Try again.",
  );

function checkUnchanged(
  before: readonly { id: string }[],
  now: readonly { id: string }[],
): void {
  if (!isEqual(sortBy(before, ["id"]), sortBy(now, ["id"])))
    throw changedMeanwhile();
}

/** Checks a file outside any transaction, then saves all of it in one. */
@Injectable()
export class ImportsService {
  constructor(
    private readonly checker: FileChecker,
    private readonly imports: ImportsRepository,
    private readonly companies: CompaniesRepository,
    private readonly yachts: YachtsRepository,
    private readonly ledgers: LedgersService,
    private readonly database: Database,
    private readonly writes: CompanyWrites,
  ) {}

  async import(
    caller: Caller,
    kind: ImportKind,
    upload: Upload,
    { dryRun, ...answers }: ImportQuery,
  ): Promise<ImportReport> {
    const { job, ...checked } = await this.checker.check(async () => {
      const { newId, ...occasion } = this.writes.occasionFor(caller);
      const snapshot = await this.snapshot(caller.company.id, kind);
      return { kind, ...upload, answers, dryRun, occasion, ...snapshot };
    });
    if (dryRun || checked.report.errorCount > 0) return checked.report;

    return this.writes.run(caller, async (write) => {
      // The lock also makes two imports take turns.
      checkUnchanged([caller.company], [await this.companies.lock(write)]);
      if (kind === "yachts") await this.saveYachts(write, job, checked);
      else await this.saveBookings(write, job, checked);
      write.announce(forEveryone({ type: "resync" }));
      return checked.report;
    });
  }

  private async snapshot(
    companyId: string,
    kind: ImportKind,
  ): Promise<Snapshot> {
    const { database, imports } = this;
    const fleet = await this.yachts.fleet(database, companyId);
    if (kind === "yachts")
      return { fleet, agents: [], stays: [], rowHashes: [] };
    return {
      fleet,
      agents: await imports.agents(database, companyId),
      stays: await imports.stays(database, companyId),
      rowHashes: await imports.rowHashes(database, companyId),
    };
  }

  private async saveYachts(
    write: Write,
    { fleet }: Snapshot,
    { yachts }: CheckedFile,
  ): Promise<void> {
    if (yachts.length === 0) return;
    checkUnchanged(fleet, await this.yachts.fleet(write.sql, write.companyId));
    this.yachts.save(write, yachts);
  }

  private async saveBookings(
    write: Write,
    { fleet, agents }: Snapshot,
    { batches, usedIds }: CheckedFile,
  ): Promise<void> {
    const isUsed = ({ id }: { id: string }): boolean => usedIds.has(id);
    const yachts = fleet.filter(isUsed);
    checkUnchanged(
      agents.filter(isUsed),
      (await this.imports.agents(write.sql, write.companyId)).filter(isUsed),
    );
    checkUnchanged(
      yachts,
      await this.yachts.lockAll(
        write,
        yachts.map(({ id }) => id),
      ),
    );

    await this.store(write, batches).catch((error: unknown) => {
      // The file had no clash when it was checked, so the other booking is new.
      throw sqlStateOf(error) === EXCLUSION_VIOLATION
        ? changedMeanwhile()
        : error;
    });
  }

  /** Quietly, or agents would be mailed about each booking. The database writes one batch while the next is unpacked. */
  private async store(write: Write, batches: Uint8Array[]): Promise<void> {
    let written: Promise<unknown> | undefined;
    for (const packed of batches) {
      const { ledgers, rowHashes } = unpackBatch(packed);
      await written;
      this.imports.forgetPlans(write);
      await this.ledgers.storeQuietly(
        write,
        ledgers.map((after) => ({ before: null, after })),
      );
      written = this.imports.saveRowHashes(write, rowHashes);
    }
    await written;
  }
}
