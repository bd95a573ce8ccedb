import type { Settings } from "../settings.ts";
import { Database } from "./database.ts";
import { openEmbeddedEngine } from "./embedded/embedded-engine.ts";
import { migrate } from "./migrate.ts";
import { postgresEngine } from "./postgres-engine.ts";

export async function openDatabase({
  DATABASE_URL,
  DATA_DIR,
}: Settings): Promise<Database> {
  const database = new Database(
    DATABASE_URL
      ? postgresEngine(DATABASE_URL)
      : await openEmbeddedEngine(DATA_DIR),
  );
  await migrate(database);
  return database;
}
