import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { gunzipSync, gzipSync } from "node:zlib";
import { createDatabase } from "@yacht-charter/test-kit/postgres";
import { addDays } from "@yacht-charter/rules";
import {
  afterAll,
  beforeAll,
  expect,
  inject,
  onTestFinished,
  test,
  vi,
} from "vitest";
import { backUp, restore } from "../../src/cli/backup-commands.ts";
import { Database } from "../../src/common/database/database.ts";
import { connectDatabase } from "../../src/common/database/open-database.ts";
import { readSettings, SETTINGS } from "../../src/common/settings.ts";
import { startServer } from "../../src/create-server.ts";
import { EmbeddedBackupsJob } from "../../src/modules/backups/embedded-backups.job.ts";
import { onPostgres, useServer } from "../support/test-server.ts";

const server = useServer();
const scratch = fs.mkdtempSync(join(tmpdir(), "yacht-charter-backups-"));
const file = join(scratch, "season.backup");
const AWKWARD = 'Đurđa "Ω" O\'Neill \\N \u2028 {a,b} ⛵\nNULL';
let owner, yacht, booking, quiet;

beforeAll(async () => {
  quiet = vi.spyOn(console, "log").mockImplementation(() => {});
  owner = await server.operator();
  yacht = await owner.addYacht();
  booking = await owner.book(yacht, {
    notes: AWKWARD,
    extras: [{ label: "Čišćenje", amount: 150.05 }],
  });
  await owner.api.call("recordPayment", {
    body: {
      invoiceId: booking.invoices[0].id,
      amount: 2000.1,
      date: "2027-03-09",
      method: "card",
    },
  });
  await backUp(server.get(SETTINGS), file);
});
afterAll(() => {
  quiet.mockRestore();
  fs.rmSync(scratch, { recursive: true });
});

async function emptyTarget(postgres = onPostgres) {
  const database = postgres
    ? await createDatabase(inject("postgresUrl"))
    : undefined;
  onTestFinished(() => database?.drop());
  const DATA_DIR = join(fs.mkdtempSync(join(scratch, "target-")), "data");
  return readSettings({ PORT: "0", DATA_DIR, DATABASE_URL: database?.url });
}

/** Every row of every table, and the constraints, read without the backup's own code. */
async function contentsOf(database: Database) {
  const constraints = await database.rows(`
    SELECT conname FROM pg_constraint WHERE connamespace = 'public'::regnamespace AND contype <> 'n' ORDER BY 1`);
  const contents = { constraints };
  for (const { tablename } of await database.rows(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  ))
    contents[tablename] = (await database.rows(`TABLE ${tablename}`))
      .map((row) => JSON.stringify(row))
      .sort();
  return contents;
}

async function inspect(settings, read) {
  const database = await connectDatabase(settings);
  return read(database).finally(() => database.engine.close());
}

const entriesOf = (path) =>
  gunzipSync(fs.readFileSync(path))
    .toString()
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));

function fileOf(entries) {
  const path = join(fs.mkdtempSync(join(scratch, "file-")), "changed.backup");
  fs.writeFileSync(
    path,
    gzipSync(entries.map((entry) => `${JSON.stringify(entry)}\n`).join("")),
  );
  return path;
}

test("a running server's backup is private, and moves whole to the other database and back", async () => {
  expect(fs.statSync(file).mode & 0o777).toBe(0o600);
  const original = await contentsOf(server.get(Database));

  const embedded = await emptyTarget(false);
  await restore(embedded, file);
  expect(await inspect(embedded, contentsOf)).toEqual(original);

  const second = join(scratch, "second.backup");
  await backUp(embedded, second);
  const target = await emptyTarget();
  // Having started a server before the restore does no harm, once it has stopped.
  const early = await startServer(target);
  const listening = () =>
    early.app
      .get(Database)
      .row(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'",
      );
  if (onPostgres) await vi.waitUntil(listening, 30_000);
  await expect(restore(target, second)).rejects.toThrow(/Stop it first/);
  await early.close();
  await restore(target, second);
  expect(await inspect(target, contentsOf)).toEqual(original);

  const restored = await startServer(target, server.clock);
  const response = await fetch(`${restored.url}/bookings/${booking.id}`, {
    headers: { Authorization: `Bearer ${owner.tokens.accessToken}` },
  });
  expect(await response.json()).toMatchObject({
    notes: AWKWARD,
    balanceDue: 7149.95,
  });
  await restored.close();

  await expect(restore(target, file)).rejects.toThrow(/already has data/);
  expect(await inspect(target, contentsOf)).toEqual(original);
});

test("a damaged file is refused, and changes nothing", async () => {
  const target = await emptyTarget();
  const bytes = fs.readFileSync(file);
  const flipped = Buffer.from(bytes);
  flipped[bytes.length >> 1] ^= 1;
  for (const damaged of [bytes.subarray(0, -5), flipped, "", "name,type\n"]) {
    fs.writeFileSync(join(scratch, "damaged"), damaged);
    await expect(restore(target, join(scratch, "damaged"))).rejects.toThrow(
      /is damaged/,
    );
  }
  const [header, ...rest] = entriesOf(file);
  await expect(
    restore(target, fileOf([header, ...rest.slice(1)])),
  ).rejects.toThrow(/is damaged/);
  await expect(restore(target, join(scratch, "absent"))).rejects.toThrow(
    /Cannot read/,
  );
  expect(fs.existsSync(target.DATA_DIR)).toBe(false);

  const newer = {
    ...header,
    migrations: [...header.migrations, "V9999__later.sql"],
  };
  await expect(restore(target, fileOf([newer, ...rest]))).rejects.toThrow(
    /newer release/,
  );

  // This one shows only once the rows are in and the foreign keys are checked.
  rest.find(({ table }) => table === "yachts").rows[0][1] = owner.company.id;
  await expect(restore(target, fileOf([header, ...rest]))).rejects.toThrow(
    /Nothing was restored.*foreign key/,
  );
  expect(await inspect(target, contentsOf)).toEqual({ constraints: [] });
});

test("a backup that lacks a migration is restored, then migrated", async () => {
  const [header, ...rest] = entriesOf(file);
  const migrations = header.migrations.filter(
    (name) => name !== "V0009__pruning.sql",
  );
  const target = await emptyTarget();
  await restore(target, fileOf([{ ...header, migrations }, ...rest]));
  expect(await inspect(target, contentsOf)).toEqual(
    await contentsOf(server.get(Database)),
  );
});

test("the backup of every release so far restores whole", async () => {
  const folder = fileURLToPath(new URL("released-backups", import.meta.url));
  const releases = fs
    .readdirSync(folder)
    .filter((name) => name.endsWith(".backup"));
  expect(releases).toContain("1.0.0.backup");

  for (const release of releases) {
    const target = await emptyTarget();
    await restore(target, join(folder, release));
    await inspect(target, async (database) => {
      for (const { table, columns, rows } of entriesOf(
        join(folder, release),
      ).slice(1, -1)) {
        await database.rows("SET TimeZone = 'UTC'");
        const fields = columns.map((column) => `"${column}"::text`);
        const stored = await database.rows(
          `SELECT to_json(ARRAY[${fields}]) AS row FROM ${table}`,
        );
        expect(
          stored.map(({ row }) => row),
          table,
        ).toEqual(expect.arrayContaining(rows));
      }
    });
  }
});

test("a backup taken during bookings is one moment of the database", async () => {
  let busy = true;
  let week = 0;
  const keepBooking = async () => {
    while (busy) {
      const startDate = addDays("2028-01-01", 7 * week++);
      await owner.book(yacht, { startDate, endDate: addDays(startDate, 7) });
    }
  };
  const clients = Promise.all([keepBooking(), keepBooking(), keepBooking()]);
  await expect.poll(() => week, { timeout: 60_000 }).toBeGreaterThan(6);
  const during = join(scratch, "during.backup");
  await backUp(server.get(SETTINGS), during).finally(() => (busy = false));
  await clients;

  const count = (name) =>
    entriesOf(during).flatMap(({ table, rows }) => (table === name ? rows : []))
      .length;
  expect(count("bookings")).toBeGreaterThan(3);
  expect(count("invoices")).toBe(count("bookings"));
});

test("the embedded database is backed up once a day, and the last 14 are kept", async () => {
  const folder = join(server.get(SETTINGS).DATA_DIR, "backups");
  for (let day = 0; day < 16; day++) {
    server.clock.set(addDays("2027-04-01", day));
    await server.get(EmbeddedBackupsJob).daily();
  }
  if (onPostgres) return expect(fs.existsSync(folder)).toBe(false);

  const kept = fs.readdirSync(folder);
  expect([kept.length, kept[0], kept.at(-1)]).toEqual([
    14,
    "2027-04-03.backup",
    "2027-04-16.backup",
  ]);
  expect(fs.statSync(folder).mode & 0o777).toBe(0o700);
  const { ino } = fs.statSync(join(folder, kept.at(-1)));
  await server.get(EmbeddedBackupsJob).daily();
  expect(fs.statSync(join(folder, kept.at(-1))).ino).toBe(ino);
});

test("no migration adds what a backup of rows would miss", async () => {
  const unsupported = await server.sql(`
    SELECT relname FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind IN ('S', 'm', 'p')`);
  expect(
    unsupported,
    "sequences, materialized views and partitioned tables",
  ).toEqual([]);
});
