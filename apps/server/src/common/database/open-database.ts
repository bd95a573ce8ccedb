import { StartupError, type Settings } from "../settings.ts";
import { Database } from "./database.ts";
import { migrate } from "./migrate.ts";
import { postgresEngine } from "./postgres-engine.ts";

export async function openDatabase(settings: Settings): Promise<Database> {
  if (!settings.DATABASE_URL)
    throw new StartupError("DATABASE_URL must be set.");
  const database = new Database(postgresEngine(settings.DATABASE_URL));
  await migrate(database);
  return database;
}
