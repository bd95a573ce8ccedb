import { light } from "@yacht-charter/theme";
import PdfKit from "pdfkit";
import { fonts } from "./fonts.ts";
import { printable } from "./printable.ts";

const A4 = { width: 595.28, height: 841.89 };
const MARGIN = 48;

export const page = {
  ...A4,
  left: MARGIN,
  top: 40,
  right: A4.width - MARGIN,
  bottom: A4.height - 58,
  inner: A4.width - 2 * MARGIN,
};

export interface Style {
  size: number;
  font: keyof typeof fonts;
  color: string;
}

export const styles = {
  title: { size: 18, font: "bold", color: light.text },
  issuer: { size: 18, font: "bold", color: light.accent },
  figure: { size: 12, font: "bold", color: light.accent },
  heading: { size: 10.5, font: "bold", color: light.text },
  strong: { size: 9.5, font: "bold", color: light.text },
  body: { size: 9.5, font: "regular", color: light.text },
  muted: { size: 9.5, font: "regular", color: light.muted },
  small: { size: 8, font: "regular", color: light.muted },
  label: { size: 7.5, font: "bold", color: light.muted },
} satisfies Record<string, Style>;

/** A text in its place across the page. */
export interface Cell {
  text: string;
  style: Style;
  x: number;
  width: number;
  align?: "right" | "center";
}

/** The paper and the pen: knows how far down it has got, and when a page is full. */
export class Sheet {
  readonly pdf: PDFKit.PDFDocument;
  y = page.top;
  /** Whether any text was put into Latin letters. */
  respelled = false;

  constructor(info: { Title: string; Author: string }) {
    // Without margins or a default font, pdfkit turns no page and loads no font by itself.
    this.pdf = new PdfKit({
      size: "A4",
      margin: 0,
      font: "",
      bufferPages: true,
      lang: "en",
      displayTitle: true,
      info,
    });
    // pdfkit takes a parsed font, which its types do not yet say.
    for (const [name, font] of Object.entries(fonts))
      this.pdf.registerFont(name, font as unknown as Buffer);
  }

  /** The height of cells that sit side by side. */
  measure(...cells: Cell[]): number {
    return Math.max(
      ...cells.map((cell) => this.pdf.heightOfString(...this.prepare(cell))),
    );
  }

  /** Returns the height used. */
  write(y: number, ...cells: Cell[]): number {
    return Math.max(
      ...cells.map((cell) => {
        const [text, options] = this.prepare(cell);
        this.pdf.fillColor(cell.style.color).text(text, cell.x, y, options);
        return this.pdf.y - y;
      }),
    );
  }

  /** Turns the page if this much will not fit, and says whether it did. */
  makeRoom(height: number): boolean {
    if (this.y + height <= page.bottom || this.y === page.top) return false;
    this.pdf.addPage();
    this.y = page.top;
    return true;
  }

  rule(
    y: number,
    color: string = light.border,
    width: number = page.inner,
  ): void {
    this.pdf
      .moveTo(page.left, y)
      .lineTo(page.left + width, y)
      .lineWidth(0.6)
      .stroke(color);
  }

  shade(x: number, y: number, height: number, color: string): void {
    this.pdf.roundedRect(x, y, page.right - x, height, 6).fill(color);
  }

  private prepare(cell: Cell): [string, PDFKit.Mixins.TextOptions] {
    const { text, respelled } = printable(cell.text);
    this.respelled ||= respelled;
    this.pdf.font(cell.style.font).fontSize(cell.style.size);
    return [text, { width: cell.width, align: cell.align, lineGap: 1.5 }];
  }
}
