import { escapeIdentifier } from "pg";
import type { Database } from "../../common/database/database.ts";
import {
  knownMigrations,
  lockMigrations,
  migrate,
} from "../../common/database/migrate.ts";
import type { Sql } from "../../common/database/sql.ts";
import { StartupError } from "../../common/startup-error.ts";
import { readBackupFile, type Batch, type Header } from "./backup-file.ts";
import {
  BULK_SETTINGS,
  listGuards,
  listTables,
  type Table,
} from "./catalogue.ts";

/** What a server writes before anyone has signed in. */
const DISPOSABLE = ["quotas", "secrets", "sign_in_codes"];

/** A running server would go on signing tokens with the secret that the backup replaces. Each has a connection that listens. */
async function refuseIfServed(sql: Sql): Promise<void> {
  const server = await sql.row(`
    SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = current_setting('application_name')
      AND query LIKE 'LISTEN %'`);
  if (server)
    throw new StartupError(
      "A server is running on this database, so nothing was restored. Stop it first.",
    );
}

async function refuseIfInUse(sql: Sql): Promise<void> {
  for (const { name } of await listTables(sql)) {
    if (DISPOSABLE.includes(name)) continue;
    const table = escapeIdentifier(name);
    const hasRows = (): Promise<unknown> =>
      sql.row(`SELECT FROM ${table} LIMIT 1`);
    // Looking before locking keeps a mistaken restore from stalling a live database.
    if (!(await hasRows())) await sql.rows(`LOCK TABLE ${table}`);
    if (await hasRows())
      throw new StartupError(
        "This database already has data, so nothing was restored. Restore into a new DATA_DIR or an empty database.",
      );
  }
}

async function insert(sql: Sql, tables: Table[], batch: Batch): Promise<void> {
  const types = tables.find(({ name }) => name === batch.table)?.columns;
  // Types come from the catalogue and names are quoted, so a file cannot bring SQL of its own.
  const values = batch.columns.map((column, index) => {
    if (!types || !Object.hasOwn(types, column))
      throw new Error(`the database has no ${batch.table}.${column}`);
    return `(fields->>${index})::${types[column]}`;
  });
  await sql.rows(
    `INSERT INTO ${escapeIdentifier(batch.table)} (${batch.columns.map(escapeIdentifier)})
     SELECT ${values} FROM jsonb_array_elements($1) fields`,
    [JSON.stringify(batch.rows)],
  );
}

async function load(sql: Sql, file: string): Promise<void> {
  const tables = await listTables(sql);
  const guards = await listGuards(sql);
  const names = tables.map(({ name }) => escapeIdentifier(name));
  for (const { lift } of guards) await sql.rows(lift);
  await sql.rows(`TRUNCATE ${names}`);
  for await (const entry of readBackupFile(file))
    if ("rows" in entry) await insert(sql, tables, entry);
  await sql.rows(`ANALYZE ${names}`);
  for (const { restore } of guards) await sql.rows(restore);
}

/**
 * All or nothing: builds the schema as it was at the backup, loads the rows,
 * then runs the migrations that have come since.
 */
export async function restoreBackup(
  database: Database,
  file: string,
  { migrations, release }: Header,
): Promise<void> {
  const known = await knownMigrations();
  if (migrations.some((name) => !known.includes(name)))
    throw new StartupError(
      `This backup comes from a newer release (${release}). Upgrade the server first.`,
    );

  await database.transaction(async (sql) => {
    await sql.rows(BULK_SETTINGS);
    const applied = await lockMigrations(sql);
    await refuseIfInUse(sql);
    await refuseIfServed(sql);
    if (applied.some((name) => !migrations.includes(name)))
      throw new StartupError(
        "This backup is from an older release, so it needs a new DATA_DIR or a database that no server has started on.",
      );
    await migrate(sql, migrations);
    await load(sql, file);
    await migrate(sql);
  });
}
