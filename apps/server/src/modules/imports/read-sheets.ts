import {
  MAX_IMPORT_ROWS,
  Refusal,
  tooManyRows,
  type Cell,
  type Sheet,
} from "@yacht-charter/rules";
import { CsvError, parse } from "csv-parse/sync";
import { detectDelimiter } from "hucre/csv";
import { readXlsx, type Cell as StyledCell, type CellValue } from "hucre/xlsx";
import { fromBufferPromise } from "yauzl";

const MAX_UNPACKED_MB = 100;
/** Leaves room for a title and empty rows. */
const MAX_LINES = 2 * MAX_IMPORT_ROWS;
const MAX_LINE_LENGTH = 100_000;

/** The file cannot be turned into rows. The message says how to save it. */
export class UnreadableFile extends Error {
  constructor(
    message: string,
    readonly row = 1,
  ) {
    super(message);
  }
}

export function readCsv(bytes: Uint8Array): Sheet[] {
  let rows: string[][];
  try {
    const text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
    rows = parse(text, {
      // Excel's "sep=;" line is no row of the table.
      delimiter: detectDelimiter(text.replace(/^sep=.*/, "")),
      record_delimiter: ["\r\n", "\n", "\r"],
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      max_record_size: MAX_LINE_LENGTH,
      to: MAX_LINES + 1,
    });
  } catch (error) {
    throw error instanceof CsvError
      ? new UnreadableFile(
          'A value opens with a quote mark (") that is never closed, or the row is far too long.',
          Number(error.records) + 1,
        )
      : new UnreadableFile(
          'This file is not UTF-8 text, so its names would be garbled. Save it as "CSV UTF-8" or as an Excel workbook (.xlsx).',
        );
  }
  if (rows.length > MAX_LINES) throw tooManyRows();
  return [{ name: "", rows }];
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    await checkUnpackedSize(bytes);
    const { sheets } = await readXlsx(bytes, {
      sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden,
      readStyles: true,
    });
    return sheets.map(({ name, rows, cells }) => ({
      name,
      rows: rows.map((row, y) =>
        row.map((value, x) => cellOf(value, cells?.get(`${y},${x}`))),
      ),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new UnreadableFile(
      'This is not an Excel workbook that can be opened. Save it again as .xlsx without a password, or as "CSV UTF-8".',
    );
  }
}

/** The reader stops at the size that each part declares, so their sum bounds its work. */
async function checkUnpackedSize(bytes: Uint8Array): Promise<void> {
  const archive = await fromBufferPromise(Buffer.from(bytes));
  let size = 0;
  for await (const { fileName, uncompressedSize } of archive.eachEntry()) {
    // It takes a size of 0 for "unknown", and would then unpack without a limit.
    if (uncompressedSize === 0 && !fileName.endsWith("/"))
      throw new Error("A part has no size.");
    size += uncompressedSize;
    if (size > MAX_UNPACKED_MB * 2 ** 20)
      throw new Refusal(
        "too_large",
        `A workbook can unpack to ${MAX_UNPACKED_MB} MB at most. Copy the rows into a new one, or save them as "CSV UTF-8".`,
      );
  }
}

/** What the person saw in the cell, in a spelling that has one meaning. */
function cellOf(value: CellValue, styled: StyledCell | undefined): Cell {
  // A formula that was never worked out must not pass for an empty cell.
  if (value === null) return styled?.formula ? `=${styled.formula}` : "";
  if (value instanceof Date) {
    // A workbook's dates have no zone, and arrive as UTC.
    const minute = new Date(Math.round(value.getTime() / 60_000) * 60_000);
    return minute.toISOString().slice(0, 16).replace("T00:00", "");
  }
  if (typeof value !== "number") return String(value);
  // 10% is stored as 0.1, unless the format only prints a literal % after it.
  const format = styled?.style?.numFmt?.replace(/"[^"]*"|\\./g, "") ?? "";
  return format.includes("%")
    ? `${Number((value * 100).toPrecision(12))}%`
    : value;
}
