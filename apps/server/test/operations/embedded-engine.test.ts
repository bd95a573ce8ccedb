import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { openEmbeddedEngine } from "../../src/common/database/embedded/embedded-engine.ts";
import { keepHouse } from "../../src/common/database/embedded/housekeeping.ts";
import { openPglite } from "../../src/common/database/embedded/open-pglite.ts";

let scratch, dataDir;
beforeEach(() => {
  scratch = fs.mkdtempSync(join(tmpdir(), "yacht-embedded-"));
  dataDir = join(scratch, "data");
});
afterEach(() => fs.rmSync(scratch, { recursive: true }));

test("every commit reaches fsync, and a read does not", async () => {
  const pglite = await openPglite(scratch, () => {});
  await pglite.exec("CREATE TABLE notes (n integer)");
  const fsync = vi.spyOn(fs, "fsyncSync");

  for (let n = 0; n < 20; n++)
    await pglite.query("INSERT INTO notes VALUES ($1)", [n]);
  expect(fsync).toHaveBeenCalledTimes(20);
  await pglite.query("SELECT 1");
  expect(fsync).toHaveBeenCalledTimes(20);

  await pglite.exec("CHECKPOINT");
  expect(fsync.mock.calls.length).toBeGreaterThan(22);
  fsync.mockRestore();
  await pglite.close();
});

test("the folder is private, takes one server at a time and keeps its data", async () => {
  const first = await openEmbeddedEngine(dataDir);
  await first.pool.query("CREATE TABLE notes AS SELECT 7 AS n");
  expect(fs.statSync(dataDir).mode & 0o777).toBe(0o700);
  await expect(openEmbeddedEngine(dataDir)).rejects.toThrow(
    /another server is already using/,
  );
  await first.close();

  const second = await openEmbeddedEngine(dataDir);
  expect((await second.pool.query("TABLE notes")).rows).toEqual([{ n: 7 }]);
  await second.close();
});

test("a first start that was cut short is begun again", async () => {
  fs.mkdirSync(join(dataDir, "database"), { recursive: true });
  fs.writeFileSync(join(dataDir, "database", "PG_VERSION"), "");
  fs.writeFileSync(join(dataDir, "unfinished"), "");

  const engine = await openEmbeddedEngine(dataDir);
  expect((await engine.pool.query("SELECT 1 AS n")).rows).toEqual([{ n: 1 }]);
  await engine.close();
  expect(fs.existsSync(join(dataDir, "unfinished"))).toBe(false);
});

test("pipelined queries run in order, and a dropped connection leaves nothing behind", async () => {
  const { pool, close } = await openEmbeddedEngine(dataDir);
  await pool.query("CREATE TABLE notes (n integer PRIMARY KEY)");
  const add = (n) => ({
    name: "add",
    text: "INSERT INTO notes VALUES ($1)",
    values: [n],
  });

  const client = await pool.connect();
  const outcomes = await Promise.allSettled(
    ["BEGIN", add(1), add(1), add(2), "ROLLBACK", "BEGIN", add(3)].map(
      (query) => client.query(query),
    ),
  );
  expect(outcomes.map((o) => o.value?.command ?? o.reason.code)).toEqual([
    "BEGIN",
    "INSERT",
    "23505",
    "25P02",
    "ROLLBACK",
    "BEGIN",
    "INSERT",
  ]);
  client.release(true);

  await pool.query(add(4));
  expect((await pool.query("TABLE notes")).rows).toEqual([{ n: 4 }]);
  await close();
});

test("housekeeping reuses dead rows' space and shortens crash recovery", async () => {
  const { pool, close } = await openEmbeddedEngine(dataDir);
  await pool.query(
    "CREATE TABLE notes AS SELECT repeat('x', 1000) AS note FROM generate_series(1, 20000)",
  );
  await pool.query("DELETE FROM notes");
  await keepHouse(pool);

  const { rows } = await pool.query(`
    SELECT pg_relation_size('notes')::int AS size, (pg_current_wal_lsn() - redo_lsn)::int AS unreplayed
    FROM pg_control_checkpoint()`);
  expect(rows[0].size).toBe(0);
  expect(rows[0].unreplayed).toBeLessThan(100_000);
  await close();
});
