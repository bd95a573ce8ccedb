/**
 * What a PDF says, as plain data, so that it can cross to the thread that
 * draws it. Blocks run down A4 pages in order. Every string is only text.
 */
export interface PdfDocument {
  /** Heads the first page, on the right. */
  title: string;
  /** Goes under the title: a number or a period. */
  subtitle: string;
  /** Heads the first page, on the left, and signs the foot of every page. */
  issuer: string;
  /** Go under the issuer, on one line: dates and references. */
  particulars?: string[];
  /** Stamped across every page. */
  watermark?: string;
  blocks: Block[];
}

export type Block = Banner | Columns | Table | Totals | Panel | Paragraph;

export type Pair = [label: string, value: string];

/** A mark that must not be missed. */
export interface Banner {
  type: "banner";
  tone: "warning" | "danger" | "success" | "neutral";
  text: string;
}

/** Side by side in equal widths. The first line of each is bold, and blank lines are left out. */
export interface Columns {
  type: "columns";
  columns: { label: string; lines: string[] }[];
}

/** Breaks between rows, and repeats its head on each page. */
export interface Table {
  type: "table";
  title?: string;
  /** Widths are in points, of about 500. Columns without one share the rest. */
  columns: { label: string; width?: number; align?: "right" }[];
  rows: string[][];
  /** A closing row in bold. */
  total?: string[];
}

/** Figures on the right. The last one stands out. */
export interface Totals {
  type: "totals";
  rows: Pair[];
  /** A table for the space on their left, 250 points wide. */
  beside?: Table;
}

/** A shaded box, kept on one page. */
export interface Panel {
  type: "panel";
  title: string;
  rows: Pair[];
  qrCode?: { payload: string; caption: string };
}

/** Small print. */
export interface Paragraph {
  type: "paragraph";
  text: string;
}
