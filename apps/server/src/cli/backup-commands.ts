import { existsSync } from "node:fs";
import { join } from "node:path";
import type { Database } from "../common/database/database.ts";
import { connectDatabase } from "../common/database/open-database.ts";
import type { Settings } from "../common/settings.ts";
import { StartupError } from "../common/startup-error.ts";
import { checkBackupFile } from "../modules/backups/backup-file.ts";
import { restoreBackup } from "../modules/backups/restore-backup.ts";
import { writeBackup } from "../modules/backups/write-backup.ts";

async function withDatabase(
  settings: Settings,
  failure: string,
  work: (database: Database) => Promise<void>,
): Promise<void> {
  const database = await connectDatabase(settings);
  try {
    await work(database);
  } catch (error) {
    if (error instanceof StartupError) throw error;
    throw new StartupError(`${failure} (${(error as Error).message}).`);
  } finally {
    await database.engine.close();
  }
}

export async function backUp(settings: Settings, file: string): Promise<void> {
  const { DATABASE_URL, DATA_DIR } = settings;
  // Otherwise a mistyped folder would give a backup of a new, empty database.
  if (!DATABASE_URL && !existsSync(join(DATA_DIR, "database")))
    throw new StartupError(`DATA_DIR: there is no database in ${DATA_DIR}.`);
  await withDatabase(settings, "No backup was made", (database) =>
    writeBackup(database, file),
  );
  console.log(`Backed up to ${file}.`);
}

export async function restore(settings: Settings, file: string): Promise<void> {
  const header = await checkBackupFile(file);
  await withDatabase(settings, "Nothing was restored", (database) =>
    restoreBackup(database, file, header),
  );
  console.log(`Restored the backup made at ${header.createdAt}.`);
}
