import { createReadStream, createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import * as z from "zod";
import { syncFolder } from "../../common/durable-files.ts";
import { StartupError } from "../../common/startup-error.ts";

// A backup is gzipped lines of JSON: a header, then batches of rows, then a footer.
// Values are in PostgreSQL's text form, which every version reads back exactly.
// Gzip's own checksum and length show up a damaged or cut-off file.

export const FORMAT = "yacht-charter-backup/1";

const headerSchema = z.object({
  format: z.literal(FORMAT),
  release: z.string(),
  migrations: z.array(z.string()),
  createdAt: z.string(),
});
const batchSchema = z.object({
  table: z.string(),
  columns: z.array(z.string()),
  rows: z.array(z.unknown()),
});
const footerSchema = z.object({ totalRows: z.int() });
const entrySchema = z.union([batchSchema, headerSchema, footerSchema]);

export type Header = z.infer<typeof headerSchema>;
export type Batch = z.infer<typeof batchSchema>;
export type Entry = z.infer<typeof entrySchema>;

/** The file appears under its name only once it is whole and on disk. Only its owner can read it. */
export async function writePrivateFile(
  file: string,
  source: AsyncIterable<string | Buffer>,
  ...transforms: NodeJS.ReadWriteStream[]
): Promise<void> {
  const partial = `${file}.partial`;
  try {
    await rm(partial, { force: true });
    await pipeline([
      Readable.from(source, { highWaterMark: 1 }),
      ...transforms,
      createWriteStream(partial, { flags: "wx", mode: 0o600, flush: true }),
    ]);
    await rename(partial, file);
    await syncFolder(dirname(file));
  } finally {
    await rm(partial, { force: true });
  }
}

export function writeBackupFile(
  file: string,
  entries: AsyncIterable<Entry>,
): Promise<void> {
  async function* lines(): AsyncGenerator<string> {
    for await (const entry of entries) yield `${JSON.stringify(entry)}\n`;
  }
  return writePrivateFile(file, lines(), createGzip({ level: 3 }));
}

// Node's readline would also split at the Unicode line separators that JSON leaves in text.
async function* readLines(file: string): AsyncGenerator<string> {
  const text = createGunzip({ chunkSize: 2 ** 18 }).setEncoding("utf8");
  // A failure reaches the loop below through the stream itself.
  pipeline(createReadStream(file), text).catch(() => undefined);
  let rest = "";
  for await (const chunk of text as AsyncIterable<string>) {
    const lines = chunk.split("\n");
    lines[0] = rest + lines[0];
    rest = lines.pop()!;
    yield* lines;
  }
}

export async function* readBackupFile(file: string): AsyncGenerator<Entry> {
  try {
    for await (const line of readLines(file))
      yield entrySchema.parse(JSON.parse(line));
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw syscall
      ? new StartupError(`Cannot read ${file} (${message}).`)
      : damaged(file);
  }
}

/** Reads the whole file, so that damage is found before the database is touched. */
export async function checkBackupFile(file: string): Promise<Header> {
  let first: Entry | undefined;
  let last: Entry | undefined;
  let rows = 0;
  for await (last of readBackupFile(file)) {
    first ??= last;
    if ("rows" in last) rows += last.rows.length;
  }
  const header = headerSchema.safeParse(first).data;
  if (!header || footerSchema.safeParse(last).data?.totalRows !== rows)
    throw damaged(file);
  return header;
}

function damaged(file: string): StartupError {
  return new StartupError(
    `${file} is damaged, or is not a backup. Nothing was changed.`,
  );
}
