import { stringify } from "csv-stringify";
import { pipeline, Readable } from "node:stream";

/** Strings stay text in a spreadsheet, and numbers stay numbers. */
export type CsvValue = string | number | null | undefined;

/** Each column's heading, and how to get its value. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvValue>;

/** Excel expects semicolons and decimal commas in most of continental Europe. */
export type CsvSeparator = "comma" | "semicolon";

// A spreadsheet would drop the leading zero, or round the last digits away.
const MANGLED_AS_NUMBER = /^(0\d+|\d{12,})$/;

/** Rows are pulled only as fast as the stream is read. */
export function csvStream<Row>(
  columns: CsvColumns<Row>,
  rows: Iterable<Row> | AsyncIterable<Row>,
  separator: CsvSeparator = "comma",
): Readable {
  const getters = Object.values(columns);
  async function* records(): AsyncGenerator<CsvValue[]> {
    yield Object.keys(columns);
    for await (const row of rows) yield getters.map((get) => get(row));
  }
  const decimalMark = separator === "comma" ? "." : ",";
  const csv = stringify({
    // Without it, Excel reads the file in the computer's legacy code page.
    bom: true,
    delimiter: separator === "comma" ? "," : ";",
    record_delimiter: "windows",
    quoted_match: /[,;\t\r\n]/,
    escape_formulas: true,
    cast: {
      number: (value) => ({
        value: String(value).replace(".", decimalMark),
        quoted_match: [],
      }),
      string: (value) => (MANGLED_AS_NUMBER.test(value) ? `'${value}` : value),
    },
  });
  // A failure destroys the returned stream, which is how its reader hears of it.
  return pipeline(Readable.from(records()), csv, () => {});
}
