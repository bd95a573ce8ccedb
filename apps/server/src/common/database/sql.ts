import { Refusal } from "@yacht-charter/rules";
import pg from "pg";

/** The pool, or one transaction. Repositories take either. */
export abstract class Sql {
  abstract rows<Row>(text: string, values?: unknown[]): Promise<Row[]>;

  async row<Row>(text: string, values?: unknown[]): Promise<Row | undefined> {
    return (await this.rows<Row>(text, values))[0];
  }
}

const { builtins } = pg.types;
const parseInstant = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (
  text: string,
) => Date;
const PARSERS: Record<number, (text: string) => unknown> = {
  [builtins.DATE]: String,
  [builtins.INT8]: Number,
  [builtins.NUMERIC]: Number,
  [builtins.TIMESTAMPTZ]: (text) => parseInstant(text).toISOString(),
};
const types = {
  getTypeParser: (type: number) =>
    PARSERS[type] ?? pg.types.getTypeParser(type),
} as pg.CustomTypesConfig;

const statementNames = new Map<string, string>();

/** Statements with values are prepared once per connection, so their text must never hold data. */
export function statement(text: string, values?: unknown[]): pg.QueryConfig {
  if (!values) return { text, types };
  const name = statementNames.get(text) ?? `s${statementNames.size}`;
  statementNames.set(text, name);
  return { name, text, values, types };
}

export const EXCLUSION_VIOLATION = "23P01";

export function sqlStateOf(error: unknown): string | undefined {
  return error instanceof Error && "severity" in error && "code" in error
    ? String(error.code)
    : undefined;
}

/** A lost connection, a restart, a lack of resources or a fault inside the database becomes a 503. */
export function rethrowOutage(error: unknown): never {
  const state = sqlStateOf(error);
  if (state !== undefined && !/^(08|25P03|53|57|58|XX)/.test(state))
    throw error;
  const refusal = new Refusal(
    "unavailable",
    "The database is not available. Try again shortly.",
  );
  refusal.cause = error;
  throw refusal;
}

/** For `LIKE`, with the user's own % and _ taken literally. */
export function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, "\\$&")}%`;
}
