import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { migrationsDir } from "../../paths.ts";
import { StartupError } from "../startup-error.ts";
import type { Sql } from "./sql.ts";

export async function knownMigrations(): Promise<string[]> {
  const files = await readdir(migrationsDir);
  return files.filter((name) => /^V\d{4}__.+\.sql$/.test(name)).sort();
}

export async function appliedMigrations(sql: Sql): Promise<string[]> {
  const rows = await sql.rows<{ name: string }>(
    "SELECT name FROM migrations ORDER BY name",
  );
  return rows.map(({ name }) => name);
}

/** Waits for any other server that is migrating, then gives what the database has had so far. */
export async function lockMigrations(transaction: Sql): Promise<string[]> {
  await transaction.rows(`
    SET LOCAL statement_timeout = 0;
    SELECT pg_advisory_xact_lock(hashtext('migrations'));
    CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`);
  return appliedMigrations(transaction);
}

/** Applies what is missing from `wanted`, which is every migration unless given. */
export async function migrate(
  transaction: Sql,
  wanted?: string[],
): Promise<void> {
  const known = await knownMigrations();
  const applied = await lockMigrations(transaction);
  const unknown = applied.find((name) => !known.includes(name));
  if (unknown)
    throw new StartupError(
      `The database is newer than this server (it has ${unknown}). Upgrade the server.`,
    );

  for (const name of wanted ?? known) {
    if (applied.includes(name)) continue;
    await transaction.rows(await readFile(join(migrationsDir, name), "utf8"));
    await transaction.rows("INSERT INTO migrations VALUES ($1)", [name]);
  }
}
