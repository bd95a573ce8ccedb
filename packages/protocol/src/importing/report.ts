import {
  dateOrders,
  markMeanings,
  Refusal,
  unreadTable,
  type Columns,
  type RowError,
  type Table,
} from "@yacht-charter/rules";
import * as z from "zod";

const PREVIEW_ROWS = 50;
const LISTED_ERRORS = 1000;
const LISTED_NOTES = 20;

export const importReportSchema = z.object({
  /** In a preview, how many would be. With any error, 0. */
  created: z.int(),
  skipped: z.int(),
  /** The first 1,000, in row order. An open question is among them. */
  errors: z.array(z.object({ row: z.int(), message: z.string() })),
  errorCount: z.int(),
  /** Send the file again with a choice's value as the query option. */
  questions: z.array(
    z.object({
      option: z.enum(["dateOrder", "amountMark"]),
      row: z.int(),
      text: z.string(),
      choices: z.array(
        z.object({
          value: z.enum([...dateOrders, ...markMeanings]),
          label: z.string(),
        }),
      ),
    }),
  ),
  unknownColumns: z.array(z.string()),
  notes: z.array(z.string()),
  rowCount: z.int(),
  /** The first 50 rows, as they were read. */
  preview: z.array(
    z.object({
      row: z.int(),
      outcome: z.enum(["new", "skipped", "error"]),
      /** Why it is skipped. */
      note: z.string(),
      values: z.array(z.object({ column: z.string(), value: z.string() })),
    }),
  ),
});
export type ImportReport = z.infer<typeof importReportSchema>;

/** What checking the rows found, beyond what reading them did. */
export interface Findings {
  errors: RowError[];
  /** The reason for each skipped row. */
  skipped: Map<number, string>;
}

/** Checks each row that could be read. `check` refuses, or may return a reason to skip it. */
export function checkRows<Values>(
  table: Table<Values>,
  columns: Columns,
  check: (values: Values, row: number) => string | void,
): Findings {
  const findings: Findings = { errors: [], skipped: new Map() };
  for (const { row, values, whole } of table.rows) {
    if (!whole) continue;
    try {
      const reason = check(values, row);
      if (reason) findings.skipped.set(row, reason);
    } catch (error) {
      for (const message of messagesOf(error, columns))
        findings.errors.push({ row, message });
    }
  }
  return findings;
}

function messagesOf(error: unknown, columns: Columns): string[] {
  if (error instanceof Refusal) return [error.message];
  if (!(error instanceof z.core.$ZodError)) throw error;
  return error.issues.map(
    ({ path, message }) =>
      `Check the ${columns[String(path[0])]?.headings[0] ?? "row"}. ${message}`,
  );
}

export function importReport<Values>(
  table: Table<Values>,
  { skipped, ...findings }: Findings,
): ImportReport {
  const errors = [...table.errors, ...findings.errors].sort(
    (a, b) => a.row - b.row,
  );
  const failed = new Set(errors.map(({ row }) => row));
  return {
    created: errors.length > 0 ? 0 : table.rows.length - skipped.size,
    skipped: skipped.size,
    errors: errors.slice(0, LISTED_ERRORS),
    errorCount: errors.length,
    questions: table.questions,
    unknownColumns: table.unknownColumns,
    notes: table.notes.slice(0, LISTED_NOTES),
    rowCount: table.rows.length,
    preview: table.rows
      .slice(0, PREVIEW_ROWS)
      .map(({ row, values, whole }) => ({
        row,
        outcome:
          failed.has(row) || !whole
            ? "error"
            : skipped.has(row)
              ? "skipped"
              : "new",
        note: skipped.get(row) ?? "",
        values: table.show(values),
      })),
  };
}

export function unreadFileReport(error: RowError): ImportReport {
  return importReport(unreadTable(error), { errors: [], skipped: new Map() });
}
