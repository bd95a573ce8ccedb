import { stringify, type Options } from "csv-stringify/sync";
import { Readable } from "node:stream";

/** Strings stay text in a spreadsheet, and numbers stay numbers. */
export type CsvValue = string | number | null | undefined;

/** Each column's heading, and how to get its value. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvValue>;

/** Excel expects semicolons and decimal commas in most of continental Europe. */
export type CsvSeparator = "comma" | "semicolon";

// A spreadsheet would drop the leading zero, or round the last digits away.
const MANGLED_AS_NUMBER = /^(0\d+|\d{12,})$/;
// Quoted whichever separator the reader's program assumes, unless it is a decimal number.
const HOLDS_A_SEPARATOR = /[;\t]|,(?!\d+$)|(?<!^-?\d+),/;
// Without it, Excel reads the file in the computer's legacy code page.
const BOM = "\ufeff";
const ROWS_PER_CHUNK = 250;

function styleOf(separator: CsvSeparator): Options {
  const decimalMark = separator === "comma" ? "." : ",";
  return {
    delimiter: separator === "comma" ? "," : ";",
    record_delimiter: "windows",
    quoted_match: HOLDS_A_SEPARATOR,
    escape_formulas: true,
    cast: {
      number: (value) => String(value).replace(".", decimalMark),
      string: (value) => (MANGLED_AS_NUMBER.test(value) ? `'${value}` : value),
    },
  };
}

/** Rows are pulled only as fast as the stream is read. */
export function csvStream<Row>(
  columns: CsvColumns<Row>,
  rows: Iterable<Row> | AsyncIterable<Row>,
  separator: CsvSeparator = "comma",
): Readable {
  const getters = Object.values(columns);
  const style = styleOf(separator);
  async function* chunks(): AsyncGenerator<string> {
    yield BOM + stringify([Object.keys(columns)], style);
    const records: CsvValue[][] = [];
    for await (const row of rows)
      if (records.push(getters.map((get) => get(row))) === ROWS_PER_CHUNK)
        yield stringify(records.splice(0), style);
    yield stringify(records, style);
  }
  return Readable.from(chunks(), { objectMode: false });
}
