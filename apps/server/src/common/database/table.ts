import { snakeCase } from "es-toolkit";
import type { Transaction } from "./transaction.ts";

const ROWS_PER_STATEMENT = 1000;
const isInstant = (field: string): boolean =>
  field === "at" || field.endsWith("At");

/** Maps a record's camelCase fields to a table's columns. `Stored` is what is written but never read back. */
export class Table<Row extends object, Stored extends object = object> {
  private readonly fields: string[];
  private readonly written: [field: string, column: string][];
  private readonly insertSql: string;
  private readonly saveSql: string;

  constructor(
    readonly name: string,
    shape: Record<keyof Row, unknown>,
    {
      key = ["company_id", "id"],
      stored = [],
    }: { key?: string[]; stored?: (keyof Stored & string)[] } = {},
  ) {
    this.fields = Object.keys(shape);
    this.written = [...this.fields, ...stored].map((field) => [
      field,
      snakeCase(field),
    ]);
    const columns = this.written.map(([, column]) => column);
    const list = columns.map((column) => `"${column}"`).join(", ");
    const updates = columns
      .filter((column) => !key.includes(column))
      .map((column) => `"${column}" = EXCLUDED."${column}"`);
    this.insertSql = `INSERT INTO ${name} (${list}) SELECT ${list} FROM json_populate_recordset(NULL::${name}, $1)`;
    this.saveSql = `${this.insertSql} ON CONFLICT (${key.join(", ")}) DO UPDATE SET ${updates.join(", ")}`;
  }

  /** A select list that gives the same record as a row and inside JSON. */
  columns(
    alias = this.name,
    fields: readonly (keyof Row)[] = this.fields as (keyof Row)[],
  ): string {
    return fields
      .map(String)
      .map((field) => {
        const column = `${alias}."${snakeCase(field)}"`;
        const asInstant = `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
        return `${isInstant(field) ? asInstant : column} AS "${field}"`;
      })
      .join(", ");
  }

  insert(sql: Transaction, records: readonly (Row & Stored)[]): void {
    this.write(sql, this.insertSql, records);
  }

  /** Inserts, or replaces the row with the same key. */
  save(sql: Transaction, records: readonly (Row & Stored)[]): void {
    this.write(sql, this.saveSql, records);
  }

  private write(
    sql: Transaction,
    text: string,
    records: readonly object[],
  ): void {
    for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
      const rows = records
        .slice(start, start + ROWS_PER_STATEMENT)
        .map((record) => {
          const row: Record<string, unknown> = {};
          for (const [field, column] of this.written)
            row[column] = (record as Record<string, unknown>)[field];
          return row;
        });
      void sql.defer(text, [JSON.stringify(rows)]);
    }
  }
}
