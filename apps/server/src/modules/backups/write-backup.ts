import { escapeIdentifier } from "pg";
import type { Database } from "../../common/database/database.ts";
import { appliedMigrations } from "../../common/database/migrate.ts";
import type { Sql } from "../../common/database/sql.ts";
import { VERSION } from "../../version.ts";
import {
  FORMAT,
  writeBackupFile,
  type Batch,
  type Entry,
} from "./backup-file.ts";
import { BULK_SETTINGS, listTables, type Table } from "./catalogue.ts";

const ROWS_PER_BATCH = 500;

async function* batchesOf(sql: Sql, table: Table): AsyncGenerator<Batch> {
  const columns = Object.keys(table.columns);
  const asText = columns.map((column) => `${escapeIdentifier(column)}::text`);
  await sql.rows(`
    DECLARE backup NO SCROLL CURSOR FOR
    SELECT to_json(ARRAY[${asText}]) AS fields FROM ${escapeIdentifier(table.name)}`);
  for (;;) {
    const rows = await sql.rows<{ fields: unknown }>(
      `FETCH ${ROWS_PER_BATCH} FROM backup`,
    );
    if (rows.length === 0) break;
    yield { table: table.name, columns, rows: rows.map((row) => row.fields) };
  }
  await sql.rows("CLOSE backup");
}

async function* entriesOf(sql: Sql): AsyncGenerator<Entry> {
  yield {
    format: FORMAT,
    release: VERSION,
    migrations: await appliedMigrations(sql),
    createdAt: new Date().toISOString(),
  };
  let totalRows = 0;
  for (const table of await listTables(sql))
    for await (const batch of batchesOf(sql, table)) {
      totalRows += batch.rows.length;
      yield batch;
    }
  yield { totalRows };
}

/** Streams one snapshot of every table to `file`. On PostgreSQL, servers carry on writing meanwhile. */
export function writeBackup(database: Database, file: string): Promise<void> {
  return database.transaction(async (sql) => {
    await sql.rows(
      "SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY",
    );
    await sql.rows(BULK_SETTINGS);
    const entries = entriesOf(sql);
    // If the disk fails first, the reading must end before the connection goes back to the pool.
    await writeBackupFile(file, entries).finally(() =>
      entries.return(undefined),
    );
  });
}
