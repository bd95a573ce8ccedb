import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { migrationsDir } from "../../paths.ts";
import { StartUpError } from "../start-up-error.ts";
import type { Database } from "./database.ts";

/** Applies what is missing, all or nothing. Servers that start together take turns. */
export async function migrate(database: Database): Promise<void> {
  const known = (await readdir(migrationsDir))
    .filter((name) => /^V\d{4}__.+\.sql$/.test(name))
    .sort();
  await database.transaction(async (sql) => {
    await sql.rows("SELECT pg_advisory_xact_lock(hashtext('migrations'))");
    await sql.rows(
      "CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)",
    );
    const applied = (
      await sql.rows<{ name: string }>("SELECT name FROM migrations")
    ).map(({ name }) => name);
    const unknown = applied.find((name) => !known.includes(name));
    if (unknown)
      throw new StartUpError(
        `The database is newer than this server (it has ${unknown}). Upgrade the server.`,
      );

    for (const name of known.filter((each) => !applied.includes(each))) {
      await sql.rows(await readFile(join(migrationsDir, name), "utf8"));
      await sql.rows("INSERT INTO migrations VALUES ($1)", [name]);
    }
  });
}
