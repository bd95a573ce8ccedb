import type { Instant, PlainDate } from "../dates.ts";
import { foldText, formatDate, formatInstant, formatMoney } from "../format.ts";
import type { Money } from "../money.ts";
import { plainText, Unreadable, type Cell } from "./cell.ts";
import { readDate, readInstant, type DateStyle } from "./read-date.ts";
import {
  readAmount,
  readCount,
  readPercent,
  type AmountStyle,
} from "./read-number.ts";

/** How one file spells its dates and amounts. */
export type FileStyle = DateStyle & AmountStyle;

export interface ColumnKind<Value> {
  holds: "text" | "date" | "amount" | "other";
  read(cell: Cell, style: FileStyle): Value | Unreadable;
  /** For the preview, in a spelling that cannot be misread. */
  show(value: Value, style: FileStyle): string;
}

/** Letters, digits and currency signs only, so that `Start_Date` is `start date`. */
export const keyOf = (cell: Cell): string =>
  foldText(plainText(cell)).replace(/[^\p{L}\p{N}\p{Sc}]/gu, "");

function readText(cell: Cell): string | Unreadable {
  const text = String(cell)
    .normalize("NFC")
    .replace(/[\u00a0\u202f]/g, " ")
    .replace(/\r\n?/g, "\n")
    .trim()
    // The two ways in which a CSV file tells a spreadsheet that a cell is text.
    .replace(/^'(?=[-=+@\d])/, "")
    .replace(/^="(.*)"$/, "$1");
  if (/^#(REF!|N\/A|VALUE!|NAME\?|ERROR!)$/.test(text))
    return new Unreadable("is a formula's error. Mend it, or empty the cell.");
  if (text.includes("\ufffd"))
    return new Unreadable(
      "has a letter that was lost when the file was saved. Type it again.",
    );
  return /^\d[.,]\d+E\+\d\d$/.test(text)
    ? new Unreadable(
        "was shortened by the spreadsheet. Format the column as text and type it again.",
      )
    : text;
}

export const text: ColumnKind<string> = {
  holds: "text",
  read: readText,
  show: String,
};
export const date: ColumnKind<PlainDate> = {
  holds: "date",
  read: readDate,
  show: (value) => formatDate(value),
};
export const instant: ColumnKind<Instant> = {
  holds: "date",
  read: readInstant,
  show: (value, { timeZone }) =>
    formatInstant(value, timeZone, "d MMM yyyy, HH:mm"),
};
export const amount: ColumnKind<Money> = {
  holds: "amount",
  read: readAmount,
  show: (value, { currency }) => formatMoney(value, currency),
};
export const percent: ColumnKind<number> = {
  holds: "other",
  read: readPercent,
  show: (value) => `${value}%`,
};
export const count: ColumnKind<number> = {
  holds: "other",
  read: readCount,
  show: String,
};

/** Each value with its spellings, the usual one first. */
export function keyword<const Value>(
  spellings: readonly (readonly [Value, string, ...string[]])[],
): ColumnKind<Value> {
  const usual = new Map(spellings.map(([value, word]) => [value, word]));
  const unknown = new Unreadable(
    `is not one of: ${[...usual.values()].join(", ")}.`,
  );
  return {
    holds: "other",
    read(cell) {
      const key = keyOf(cell);
      const match = spellings.find(([, ...words]) =>
        words.some((word) => word.toLowerCase() === key),
      );
      return match ? match[0] : unknown;
    },
    show: (value) => usual.get(value) ?? "",
  };
}
