import type { Settings } from "../settings.ts";
import { StartupError } from "../startup-error.ts";
import { Database, type Engine } from "./database.ts";
import { openEmbeddedEngine } from "./embedded/embedded-engine.ts";
import { migrate } from "./migrate.ts";
import { postgresEngine } from "./postgres-engine.ts";

const OLDEST_POSTGRES = 15;

async function connectToPostgres(url: string, size: number): Promise<Engine> {
  const engine = postgresEngine(url, size);
  try {
    const { rows } = await engine.pool.query(`
      SELECT current_setting('server_version_num')::int / 10000 AS version,
        current_setting('server_encoding') AS encoding`);
    if (rows[0].version < OLDEST_POSTGRES)
      throw new Error(`it must be version ${OLDEST_POSTGRES} or later`);
    if (rows[0].encoding !== "UTF8")
      throw new Error("the database's encoding must be UTF8");
    return engine;
  } catch (error) {
    await engine.close();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `DATABASE_URL: cannot use this PostgreSQL (${message || code}).`,
    );
  }
}

/** The database as it is, whatever migrations it has had. */
export async function connectDatabase(settings: Settings): Promise<Database> {
  const { DATABASE_URL, DATABASE_CONNECTIONS, DATA_DIR } = settings;
  if (DATABASE_URL)
    return new Database(
      await connectToPostgres(DATABASE_URL, DATABASE_CONNECTIONS),
    );
  return new Database(await openEmbeddedEngine(DATA_DIR));
}

/** The database, brought up to date in one transaction. */
export async function openDatabase(settings: Settings): Promise<Database> {
  const database = await connectDatabase(settings);
  try {
    await database.transaction(migrate);
    return database;
  } catch (error) {
    await database.engine.close();
    if (error instanceof StartupError) throw error;
    throw new StartupError(
      `The database could not be brought up to date, and is unchanged (${(error as Error).message}).`,
      { cause: error },
    );
  }
}
