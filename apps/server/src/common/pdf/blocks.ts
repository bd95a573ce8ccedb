import { light } from "@yacht-charter/theme";
import type { Banner, Columns, Panel, Paragraph, Totals } from "./document.ts";
import { drawQrCode } from "./qr-code.ts";
import { page, styles, type Cell, type Sheet } from "./sheet.ts";
import { drawTable } from "./table.ts";

const INSET = 12;
const LINE_GAP = 3;
const COLUMN_GAP = 20;
const TOTALS_WIDTH = 230;
const LABEL_WIDTH = 72;
const QR_SIZE = 96;

/** Rows of cells, one under the other. */
type Stack = Cell[][];

function heightOf(sheet: Sheet, stack: Stack, gap = LINE_GAP): number {
  return stack.reduce((y, cells) => y + sheet.measure(...cells) + gap, -gap);
}

function writeStack(
  sheet: Sheet,
  top: number,
  stack: Stack,
  gap = LINE_GAP,
): void {
  let y = top;
  for (const cells of stack) y += sheet.write(y, ...cells) + gap;
}

export function drawBanner(sheet: Sheet, { tone, text }: Banner): void {
  const { fill, text: color } = light.tones[tone];
  const cell: Cell = {
    text,
    style: { ...styles.strong, color },
    x: page.left + INSET,
    width: page.inner - 2 * INSET,
  };
  const height = sheet.measure(cell) + 14;
  sheet.makeRoom(height);
  sheet.shade(page.left, sheet.y, height, fill);
  sheet.write(sheet.y + 7.5, cell);
  sheet.y += height;
}

export function drawColumns(sheet: Sheet, { columns }: Columns): void {
  const pitch = (page.inner + COLUMN_GAP) / columns.length;
  const stacks = columns.map(({ label, lines }, column): Stack => {
    const place = { x: page.left + column * pitch, width: pitch - COLUMN_GAP };
    return [
      [{ ...place, text: label.toUpperCase(), style: styles.label }],
      ...lines
        .filter(Boolean)
        .map((text, index) => [
          { ...place, text, style: index === 0 ? styles.strong : styles.body },
        ]),
    ];
  });
  const height = Math.max(...stacks.map((stack) => heightOf(sheet, stack, 0)));
  sheet.makeRoom(height);
  for (const stack of stacks) writeStack(sheet, sheet.y, stack, 0);
  sheet.y += height;
}

export function drawTotals(sheet: Sheet, { rows, beside }: Totals): void {
  const left = page.right - TOTALS_WIDTH;
  const width = TOTALS_WIDTH - 2 * INSET;
  const stack = rows.map(([label, value], index): Cell[] => {
    const style = index === rows.length - 1 ? styles.figure : styles.body;
    return [
      { text: label, style, x: left + INSET, width: width * 0.42 },
      {
        text: value,
        style,
        x: left + INSET + width * 0.42,
        width: width * 0.58,
        align: "right",
      },
    ];
  });
  const top = drawShaded(sheet, left, heightOf(sheet, stack), (y) =>
    writeStack(sheet, y, stack),
  );
  if (!beside) return;
  const { y: bottom, pdf } = sheet;
  const startPage = pdf.page;
  sheet.y = top;
  drawTable(sheet, beside, left - page.left - COLUMN_GAP);
  if (pdf.page === startPage) sheet.y = Math.max(sheet.y, bottom);
}

export function drawPanel(sheet: Sheet, { title, rows, qrCode }: Panel): void {
  const x = page.left + INSET;
  const qr = { x: page.right - INSET - QR_SIZE, size: QR_SIZE };
  const width = page.inner - 2 * INSET - (qrCode ? QR_SIZE + INSET : 0);
  const stack: Stack = [
    [{ text: title, style: styles.heading, x, width }],
    ...rows.map(([label, text]): Cell[] => [
      { text: label, style: styles.muted, x, width: LABEL_WIDTH },
      {
        text,
        style: styles.body,
        x: x + LABEL_WIDTH,
        width: width - LABEL_WIDTH,
      },
    ]),
  ];
  if (qrCode)
    stack.push([{ text: qrCode.caption, style: styles.small, x, width }]);
  const height = Math.max(heightOf(sheet, stack), qrCode ? QR_SIZE : 0);
  drawShaded(sheet, page.left, height, (y) => {
    writeStack(sheet, y, stack);
    if (qrCode) drawQrCode(sheet.pdf, qrCode.payload, { ...qr, y });
  });
}

/** Returns where the box begins. */
function drawShaded(
  sheet: Sheet,
  left: number,
  contentHeight: number,
  drawContent: (top: number) => void,
): number {
  const padding = INSET - 3;
  const height = contentHeight + 2 * padding;
  sheet.makeRoom(height);
  sheet.shade(left, sheet.y, height, light.sunken);
  drawContent(sheet.y + padding);
  sheet.y += height;
  return sheet.y - height;
}

export function drawParagraph(sheet: Sheet, { text }: Paragraph): void {
  const cell = { text, style: styles.small, x: page.left, width: page.inner };
  sheet.makeRoom(sheet.measure(cell));
  sheet.y += sheet.write(sheet.y, cell);
}
