import type { Company } from "../records/company.ts";
import { Refusal } from "../refusal.ts";
import {
  isBlank,
  quoted,
  Unreadable,
  type Cell,
  type ImportAnswers,
  type ImportQuestion,
  type RowError,
  type Sheet,
} from "./cell.ts";
import type { FileStyle } from "./column-kinds.ts";
import type { Columns, ValuesOf } from "./columns.ts";
import { faultOf, findHeaders, unknownColumns, type Header } from "./header.ts";
import { dateOrderShownBy } from "./read-date.ts";
import { decimalMarkShownBy, unitsOf } from "./read-number.ts";

export const MAX_IMPORT_ROWS = 50_000;
// A dash, as accounting formats write zero, with or without a currency sign.
const DASH = /^[\s\p{Sc}]*[-–—][\s\p{Sc}]*$/u;
const TOTAL = /^(grand |sub-?)?(totals?|sum):?$/i;

export interface TableRow<Values> {
  row: number;
  values: Values;
  /** False if a cell could not be read. */
  whole: boolean;
}

export interface Table<Values> {
  rows: TableRow<Values>[];
  errors: RowError[];
  questions: ImportQuestion[];
  unknownColumns: string[];
  /** What else the person should know before saving. */
  notes: string[];
  show(values: Values): { column: string; value: string }[];
}

interface FileRow {
  row: number;
  cells: Cell[];
}

export function tooManyRows(): Refusal {
  return new Refusal(
    "too_large",
    `A file can have ${MAX_IMPORT_ROWS.toLocaleString("en")} rows at most. Split it, and import each part.`,
  );
}

export function unreadTable<Values>(error: RowError): Table<Values> {
  return {
    rows: [],
    errors: [error],
    questions: [],
    unknownColumns: [],
    notes: [],
    show: () => [],
  };
}

/** Finds the table in a file and reads each cell as its column's kind. */
export function readTable<Of extends Columns>(
  sheets: readonly Sheet[],
  columns: Of,
  company: Pick<Company, "currency" | "timeZone">,
  answers: ImportAnswers,
): Table<ValuesOf<Of>> {
  const units = unitsOf(company.currency);
  const [header, ...others] = findHeaders(sheets, columns, units);
  if (!header)
    return unreadTable({
      row: 1,
      message:
        "No header was found. The file needs a row of column names like the template's, with commas, semicolons or tabs between them.",
    });
  const fault = faultOf(header);
  if (fault) return unreadTable({ row: header.row, message: fault });

  const filled = header.sheet.rows
    .map((cells, index) => ({ row: index + 1, cells }))
    .filter(({ row, cells }) => row > header.row && !cells.every(isBlank));
  if (filled.length > MAX_IMPORT_ROWS) throw tooManyRows();
  const notes: string[] = [];
  const body = filled.filter((row) => {
    const reason = whyLeftOut(row, header);
    if (reason) notes.push(`Row ${row.row} is left out: ${reason}.`);
    return !reason;
  });
  if (body.length === 0)
    return unreadTable({
      row: header.row,
      message: "There are no rows below the header.",
    });

  const style: FileStyle = {
    currency: company.currency,
    timeZone: company.timeZone,
    units,
    amountMark: answers.amountMark,
    decimalMark: agreedOn(header, body, "amount", decimalMarkShownBy),
    dateOrder:
      answers.dateOrder ?? agreedOn(header, body, "date", dateOrderShownBy),
  };
  const table: Table<Record<string, unknown>> = {
    rows: [],
    errors: [],
    questions: [],
    unknownColumns: unknownColumns(header, body),
    notes: [
      ...others
        .filter(({ missing }) => missing.length === 0)
        .map(
          ({ sheet }) =>
            `The sheet "${sheet.name}" was not read, only "${header.sheet.name}". Import it as a file of its own.`,
        ),
      ...notes,
    ],
    show: (values) =>
      header.known
        .filter(({ field }) => values[field] !== undefined)
        .map(({ field, column }) => ({
          column: column.headings[0],
          value: column.kind.show(values[field], style),
        })),
  };
  for (const row of body) addRow(table, row, header, style);
  return table as Table<ValuesOf<Of>>;
}

/** No date or number is this long, so the patterns that read them are spared the work. */
const isTooLong = (cell: Cell): boolean => String(cell).trim().length > 60;

function whyLeftOut({ cells }: FileRow, { known }: Header): string | undefined {
  if (known.every(({ position }) => isBlank(cells[position])))
    return "it has values only in unknown columns";
  const [word, ...others] = cells
    .map((cell) => String(cell).trim())
    .filter((text) => /^\D+$/.test(text));
  return word && others.length === 0 && TOTAL.test(word)
    ? "it holds totals"
    : undefined;
}

/** What the file's cells show of a habit, unless they contradict each other. */
function agreedOn<Habit>(
  { known }: Header,
  rows: readonly FileRow[],
  holds: "date" | "amount",
  shownBy: (cell: Cell) => Habit | undefined,
): Habit | undefined {
  const shown = new Set<Habit | undefined>();
  for (const { column, position } of known)
    if (column.kind.holds === holds)
      for (const { cells } of rows) {
        const cell = cells[position] ?? "";
        if (!isTooLong(cell)) shown.add(shownBy(cell));
      }
  shown.delete(undefined);
  return shown.size === 1 ? [...shown][0] : undefined;
}

function addRow(
  table: Table<Record<string, unknown>>,
  { row, cells }: FileRow,
  header: Header,
  style: FileStyle,
): void {
  if (!cells.slice(header.cells.length).every(isBlank)) {
    const message =
      "This row has more cells than the header. Put quotes around any value that holds the separator.";
    table.errors.push({ row, message });
    return;
  }
  const read: TableRow<Record<string, unknown>> = {
    row,
    values: {},
    whole: true,
  };
  const faults: string[] = [];
  const blanks: string[] = [];
  for (const { field, column, position } of header.known) {
    const cell = cells[position] ?? "";
    const [heading] = column.headings;
    const tooLong = column.kind.holds !== "text" && isTooLong(cell);
    if (isBlank(cell) || DASH.test(String(cell))) {
      if (column.required) blanks.push(heading);
      continue;
    }
    const value = tooLong
      ? new Unreadable("is too long.")
      : column.kind.read(cell, style);
    if (!(value instanceof Unreadable)) {
      read.values[field] = value;
      continue;
    }
    read.whole = false;
    const { question, cause } = value;
    // One answer settles every such cell, so only the first is reported.
    if (table.questions.some(({ option }) => option === question?.option))
      continue;
    if (question)
      table.questions.push({ ...question, row, text: String(cell).trim() });
    faults.push(`The ${heading} ${quoted(cell)} ${cause}`);
  }
  if (blanks.length > 0) faults.push(`Fill in: ${blanks.join(", ")}.`);
  for (const message of faults) table.errors.push({ row, message });
  table.rows.push({ ...read, whole: read.whole && blanks.length === 0 });
}
