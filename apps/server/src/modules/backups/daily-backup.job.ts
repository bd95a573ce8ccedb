import { existsSync } from "node:fs";
import { mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { Inject, Injectable } from "@nestjs/common";
import { Interval } from "@nestjs/schedule";
import { Clock } from "../../common/clock.ts";
import { Database } from "../../common/database/database.ts";
import { SETTINGS, type Settings } from "../../common/settings.ts";
import { writeBackup } from "./write-backup.ts";

const KEPT = 14;
/** Looking often, and not at a set hour, also serves a laptop that is off at night. */
const LOOK_EVERY_MS = 10 * 60_000;
const DAILY_FILE = /^\d{4}-\d\d-\d\d\.backup$/;

/** Backs the embedded database up once a day. Whoever runs a PostgreSQL looks after its backups. */
@Injectable()
export class DailyBackupJob {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  @Interval(LOOK_EVERY_MS)
  async run(): Promise<void> {
    if (this.settings.DATABASE_URL) return;
    const folder = join(this.settings.DATA_DIR, "backups");
    const file = join(folder, `${this.clock.todayIn("UTC")}.backup`);
    if (existsSync(file)) return;

    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeBackup(this.database, file);
    const daily = (await readdir(folder)).filter((name) =>
      DAILY_FILE.test(name),
    );
    for (const old of daily.sort().slice(0, -KEPT)) await rm(join(folder, old));
  }
}
