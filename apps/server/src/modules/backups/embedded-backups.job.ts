import { existsSync } from "node:fs";
import { mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { Inject, Injectable } from "@nestjs/common";
import { Cron, CronExpression, Interval } from "@nestjs/schedule";
import { Clock } from "../../common/clock.ts";
import { Database } from "../../common/database/database.ts";
import { SETTINGS, type Settings } from "../../common/settings.ts";
import { answerBackupRequests } from "./backup-requests.ts";
import { writeBackup } from "./write-backup.ts";

const KEPT = 14;
/** Looking often, and not at a set hour, also serves a laptop that is off at night. */
const LOOK_EVERY_MS = 10 * 60_000;
const DAILY_FILE = /^\d{4}-\d\d-\d\d\.backup(\.partial)?$/;

/** Backs the embedded database up. Whoever runs a PostgreSQL schedules its backups themselves. */
@Injectable()
export class EmbeddedBackupsJob {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  @Interval(LOOK_EVERY_MS)
  async daily(): Promise<void> {
    if (this.settings.DATABASE_URL) return;
    const folder = join(this.settings.DATA_DIR, "backups");
    const file = join(folder, `${this.clock.todayIn("UTC")}.backup`);
    if (existsSync(file)) return;

    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeBackup(this.database, file);
    const daily = (await readdir(folder)).filter((name) =>
      DAILY_FILE.test(name),
    );
    const kept = daily
      .filter((name) => name.endsWith(".backup"))
      .sort()
      .slice(-KEPT);
    for (const name of daily)
      if (!kept.includes(name)) await rm(join(folder, name));
  }

  @Cron(CronExpression.EVERY_SECOND, { waitForCompletion: true })
  async onRequest(): Promise<void> {
    if (this.settings.DATABASE_URL) return;
    await answerBackupRequests(this.settings.DATA_DIR, (file) =>
      writeBackup(this.database, file),
    );
  }
}
