/** A workbook's numbers stay numbers, because their spelling needs no reading. */
export type Cell = string | number;

export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  /** Empty rows included, so that positions are those a spreadsheet shows. */
  rows: Cell[][];
}

export interface RowError {
  row: number;
  message: string;
}

export const dateOrders = ["day_first", "month_first"] as const;
export type DateOrder = (typeof dateOrders)[number];

/** What the mark in `4.500` or `4,500` stands for. */
export const markMeanings = ["thousands", "decimals"] as const;
export type MarkMeaning = (typeof markMeanings)[number];

/** What only the file's author can say. */
export interface ImportAnswers {
  dateOrder?: DateOrder;
  amountMark?: MarkMeaning;
}

export interface ImportQuestion {
  option: keyof ImportAnswers;
  row: number;
  /** The first cell that raised it. */
  text: string;
  choices: { value: DateOrder | MarkMeaning; label: string }[];
}

/** Why a cell has no value. It is returned, not thrown, since a file can hold a million. */
export class Unreadable {
  constructor(
    /** Goes after the cell's text: "is not a date." */
    readonly cause: string,
    readonly question?: Pick<ImportQuestion, "option" | "choices">,
  ) {}
}

export const isBlank = (cell: Cell | undefined): boolean =>
  cell === undefined || (typeof cell === "string" && cell.trim() === "");

/** Plain digits and single spaces, whichever keyboard or program wrote them. */
export const plainText = (cell: Cell): string =>
  String(cell).normalize("NFKC").replace(/\s+/g, " ").trim();

export function quoted(cell: Cell): string {
  const text = String(cell).trim();
  return `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;
}
