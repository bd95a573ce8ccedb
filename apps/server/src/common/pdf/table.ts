import { light } from "@yacht-charter/theme";
import type { Table } from "./document.ts";
import { page, styles, type Cell, type Sheet, type Style } from "./sheet.ts";

const PADDING = 4;
const GUTTER = 8;
const TITLE_GAP = 5;

function placeColumns(
  { columns }: Table,
  tableWidth: number,
): Omit<Cell, "text" | "style">[] {
  const fixed = columns.reduce((total, { width = 0 }) => total + width, 0);
  const share =
    (tableWidth - fixed) / columns.filter(({ width }) => !width).length;
  let edge = page.left;
  return columns.map(({ width = share, align }) => {
    const x = align === "right" ? edge + GUTTER : edge;
    edge += width;
    return { x, width: width - GUTTER, align };
  });
}

export function drawTable(
  sheet: Sheet,
  table: Table,
  width: number = page.inner,
): void {
  const places = placeColumns(table, width);
  const cellsOf = (texts: string[], style: Style): Cell[] =>
    places.map((place, index) => ({
      ...place,
      style,
      text: texts[index] ?? "",
    }));
  const heightOf = (cells: Cell[]): number =>
    sheet.measure(...cells) + 2 * PADDING;
  const head = cellsOf(
    table.columns.map(({ label }) => label.toUpperCase()),
    styles.label,
  );
  const rows = table.rows.map((texts) => cellsOf(texts, styles.body));
  const total = table.total && cellsOf(table.total, styles.strong);
  const title: Cell = {
    text: table.title ?? "",
    style: styles.heading,
    x: page.left,
    width,
  };

  function drawRow(cells: Cell[], lineBelow?: string): void {
    sheet.y += sheet.write(sheet.y + PADDING, ...cells) + 2 * PADDING - 1;
    if (lineBelow) sheet.rule(sheet.y, lineBelow, width);
  }

  // Neither the head nor the total is ever alone on its page.
  const needs = (cells: Cell[] | undefined): number =>
    (cells ? heightOf(cells) : 0) +
    (total && cells === rows.at(-1) ? heightOf(total) : 0);
  sheet.makeRoom(heightOf([title]) + heightOf(head) + needs(rows[0]));
  if (table.title) sheet.y += sheet.write(sheet.y, title) + TITLE_GAP - PADDING;
  drawRow(head, light.muted);
  for (const cells of rows) {
    if (sheet.makeRoom(needs(cells))) drawRow(head, light.muted);
    drawRow(cells, light.border);
  }
  if (total) drawRow(total);
}
