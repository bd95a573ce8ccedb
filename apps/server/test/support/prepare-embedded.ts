import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openDatabase } from "../../src/common/database/open-database.ts";
import { readSettings } from "../../src/common/settings.ts";

/** Each test file starts from a copy of this folder, which takes far less than creating and migrating its own. */
export default async function ({ provide }) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "yacht-charter-template-"));
  const database = await openDatabase(readSettings({ DATA_DIR }));
  await database.engine.close();
  provide("migratedDataDir", DATA_DIR);
  return () => rm(DATA_DIR, { recursive: true });
}
