import { existsSync } from "node:fs";
import { join } from "node:path";
import type { Database } from "../common/database/database.ts";
import { isFolderInUse } from "../common/database/embedded/folder-lock.ts";
import { connectDatabase } from "../common/database/open-database.ts";
import type { Settings } from "../common/settings.ts";
import { StartupError } from "../common/startup-error.ts";
import { checkBackupFile } from "../modules/backups/backup-file.ts";
import { requestBackup } from "../modules/backups/backup-requests.ts";
import { restoreBackup } from "../modules/backups/restore-backup.ts";
import { writeBackup } from "../modules/backups/write-backup.ts";

async function withDatabase(
  settings: Settings,
  work: (database: Database) => Promise<void>,
): Promise<void> {
  const database = await connectDatabase(settings);
  await work(database).finally(() => database.engine.close());
}

function explain(outcome: string): (error: Error) => never {
  return (error) => {
    if (error instanceof StartupError) throw error;
    throw new StartupError(`${outcome} (${error.message}).`);
  };
}

export async function backUp(settings: Settings, file: string): Promise<void> {
  const { DATABASE_URL, DATA_DIR } = settings;
  // Otherwise a mistyped folder would give a backup of a new, empty database.
  if (!DATABASE_URL && !existsSync(join(DATA_DIR, "database")))
    throw new StartupError(`DATA_DIR: there is no database in ${DATA_DIR}.`);
  const backup =
    !DATABASE_URL && isFolderInUse(DATA_DIR)
      ? requestBackup(DATA_DIR, file)
      : withDatabase(settings, (database) => writeBackup(database, file));
  await backup.catch(explain("No backup was made"));
  console.log(`Backed up to ${file}.`);
}

export async function restore(settings: Settings, file: string): Promise<void> {
  const header = await checkBackupFile(file);
  await withDatabase(settings, (database) =>
    restoreBackup(database, file, header),
  ).catch(explain("Nothing was restored"));
  console.log(`Restored the backup made at ${header.createdAt}.`);
}
