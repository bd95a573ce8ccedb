import { buffer } from "node:stream/consumers";
import { light } from "@yacht-charter/theme";
import {
  drawBanner,
  drawColumns,
  drawPanel,
  drawParagraph,
  drawTotals,
} from "./blocks.ts";
import type { Block, PdfDocument } from "./document.ts";
import { RESPELLED_NOTE } from "./printable.ts";
import { page, Sheet, styles, type Style } from "./sheet.ts";
import { drawTable } from "./table.ts";

const BLOCK_GAP = 13;
const PAGE_NUMBER_WIDTH = 80;
const FOOTER_ISSUER_LENGTH = 60;

export default function draw(document: PdfDocument): Promise<Uint8Array> {
  const { title, subtitle, issuer, blocks } = document;
  const sheet = new Sheet({ Title: `${title} ${subtitle}`, Author: issuer });
  drawMasthead(sheet, document);
  for (const block of blocks) {
    drawBlock(sheet, block);
    sheet.y += block.type === "paragraph" ? BLOCK_GAP / 3 : BLOCK_GAP;
  }
  if (sheet.respelled)
    drawParagraph(sheet, { type: "paragraph", text: RESPELLED_NOTE });

  const { count } = sheet.pdf.bufferedPageRange();
  for (let index = 0; index < count; index++) {
    sheet.pdf.switchToPage(index);
    drawFooter(sheet, document, `Page ${index + 1} of ${count}`);
    if (document.watermark) drawWatermark(sheet, document.watermark);
  }
  sheet.pdf.end();
  return buffer(sheet.pdf);
}

function drawBlock(sheet: Sheet, block: Block): void {
  switch (block.type) {
    case "banner":
      return drawBanner(sheet, block);
    case "columns":
      return drawColumns(sheet, block);
    case "table":
      return drawTable(sheet, block);
    case "totals":
      return drawTotals(sheet, block);
    case "panel":
      return drawPanel(sheet, block);
    case "paragraph":
      return drawParagraph(sheet, block);
  }
}

function drawMasthead(
  sheet: Sheet,
  { title, subtitle, issuer, particulars = [] }: PdfDocument,
): void {
  const row = (
    [left, leftStyle]: [string, Style],
    [right, rightStyle]: [string, Style],
    share: number,
  ): void => {
    const width = page.inner * share;
    sheet.y += sheet.write(
      sheet.y,
      { text: left, style: leftStyle, x: page.left, width },
      {
        text: right,
        style: rightStyle,
        x: page.left + width,
        width: page.inner - width,
        align: "right",
      },
    );
  };
  row([issuer, styles.issuer], [title, styles.title], 0.55);
  row([particulars.join(" · "), styles.body], [subtitle, styles.strong], 0.64);
  sheet.y += 8;
  sheet.rule(sheet.y, light.accent);
  sheet.y += BLOCK_GAP;
}

function drawFooter(
  sheet: Sheet,
  { title, subtitle, issuer }: PdfDocument,
  pageNumber: string,
): void {
  const y = page.bottom + 12;
  const width = page.inner - PAGE_NUMBER_WIDTH;
  const signature = issuer.length > FOOTER_ISSUER_LENGTH ? "" : `${issuer} · `;
  sheet.rule(y);
  sheet.write(
    y + 6,
    {
      text: `${signature}${title} ${subtitle}`,
      style: styles.small,
      x: page.left,
      width,
    },
    {
      text: pageNumber,
      style: styles.small,
      x: page.left + width,
      width: PAGE_NUMBER_WIDTH,
      align: "right",
    },
  );
}

function drawWatermark(sheet: Sheet, text: string): void {
  const middle: [number, number] = [page.width / 2, page.height / 2];
  sheet.pdf.save().rotate(-30, { origin: middle }).opacity(0.12);
  sheet.write(middle[1] - 100, {
    text,
    style: { size: 160, font: "bold", color: light.tones.danger.text },
    x: 0,
    width: page.width,
    align: "center",
  });
  sheet.pdf.restore();
}
