import { isBlank, quoted, type Cell, type Sheet } from "./cell.ts";
import { keyOf } from "./column-kinds.ts";
import type { Column, Columns } from "./columns.ts";

/** A title, a logo or export details may stand above the table. */
const ROWS_ABOVE_TABLE = 30;

export interface Header {
  sheet: Sheet;
  /** Counted from 1. */
  row: number;
  cells: Cell[];
  known: { field: string; column: Column; position: number }[];
  /** Required columns that it lacks. */
  missing: string[];
}

/** Each sheet's row that names the most columns. The sheet that fits best comes first. */
export function findHeaders(
  sheets: readonly Sheet[],
  columns: Columns,
  currencyUnits: readonly string[],
): Header[] {
  const byHeading = new Map<string, { field: string; column: Column }>();
  for (const [field, column] of Object.entries(columns)) {
    // "Paid (EUR)" is an amount, but "Discount (EUR)" is no percentage.
    const units = column.kind.holds === "amount" ? currencyUnits : [];
    for (const heading of column.headings)
      for (const unit of ["", ...units])
        byHeading.set(keyOf(heading + unit), { field, column });
  }

  function asHeader(sheet: Sheet, cells: Cell[], row: number): Header {
    const known = cells.flatMap((cell, position) => {
      const match = isBlank(cell) ? undefined : byHeading.get(keyOf(cell));
      return match ? [{ ...match, position }] : [];
    });
    const missing = Object.values(columns)
      .filter((one) => one.required && !known.some((k) => k.column === one))
      .map(({ headings }) => headings[0]);
    return { sheet, row, cells, known, missing };
  }

  return sheets
    .flatMap((sheet) =>
      sheet.rows
        .slice(0, ROWS_ABOVE_TABLE)
        .map((cells, index) => asHeader(sheet, cells, index + 1))
        .filter(({ known }) => known.length >= 2)
        .sort((a, b) => b.known.length - a.known.length)
        .slice(0, 1),
    )
    .sort((a, b) => a.missing.length - b.missing.length);
}

export function faultOf({ cells, known, missing }: Header): string | undefined {
  if (missing.length > 0)
    return `The header has no column for: ${missing.join(", ")}. Compare it with the template.`;
  const seen = new Map<string, Cell>();
  for (const { field, column, position } of known) {
    const [earlier, cell = ""] = [seen.get(field), cells[position]];
    if (earlier !== undefined)
      return `The columns ${quoted(earlier)} and ${quoted(cell)} both mean ${column.headings[0]}. Remove or rename one.`;
    seen.set(field, cell);
  }
  return undefined;
}

/** `A`, `Z`, `AA` */
function columnLetters(position: number): string {
  const last = String.fromCharCode(65 + (position % 26));
  return position < 26
    ? last
    : columnLetters(Math.floor(position / 26) - 1) + last;
}

/** Those with a heading that is not understood, and those with values but no heading. */
export function unknownColumns(
  { cells, known }: Header,
  rows: readonly { cells: Cell[] }[],
): string[] {
  const filled = new Set<number>();
  for (const row of rows)
    row.cells.forEach((cell, position) => {
      if (!isBlank(cell)) filled.add(position);
    });
  return cells.flatMap((cell, position) => {
    if (known.some((column) => column.position === position)) return [];
    if (!isBlank(cell)) return [String(cell).trim().slice(0, 60)];
    return filled.has(position) ? [`column ${columnLetters(position)}`] : [];
  });
}
