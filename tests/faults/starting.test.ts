import { readdir } from "node:fs/promises";
import { addDays } from "@yacht-charter/rules";
import { runCommand } from "@yacht-charter/test-kit/server-process";
import { expect, test } from "vitest";
import { faultsIn } from "./support/checker.ts";
import { startSite } from "./support/site.ts";

async function expectRefusal(settings, line: RegExp, args: string[] = []) {
  const { exitCode, output } = await runCommand(args, settings);
  expect(output).toMatch(line);
  expect(output.trim().split("\n")).toHaveLength(1);
  expect(exitCode).toBe(1);
}

test("servers that start together migrate once and expire each option once, and refuse a newer database", async (context) => {
  const site = await startSite(context, "PostgreSQL", 4);
  const owner = await site.operator();
  const yacht = await owner.addYacht();
  for (let week = 0; week < 30; week++) {
    const startDate = addDays("2099-01-03", 7 * week);
    await owner.book(yacht, {
      status: "option",
      startDate,
      endDate: addDays(startDate, 7),
    });
  }
  await site.stopAll();
  await site.inspect((pool) =>
    pool.query(
      "UPDATE bookings SET option_expires_at = now() - interval '1 day'",
    ),
  );

  await site.startAll();
  await site.inspect(async (pool) => {
    const count = async (rows: string) =>
      (await pool.query(`SELECT FROM ${rows}`)).rowCount;
    const migrations = await readdir(
      new URL("../../infra/migrations", import.meta.url),
    );
    expect(await count("migrations")).toBe(migrations.length);
    await expect
      .poll(() => count("bookings WHERE status = 'cancelled'"))
      .toBe(30);
    await site.stopAll();
    expect(await count(`booking_history WHERE "to" = 'cancelled'`)).toBe(30);
    expect(await faultsIn(pool)).toEqual([]);
    await pool.query(
      "INSERT INTO migrations VALUES ('V9999__from_the_future.sql')",
    );
  });
  expect(site.output()).not.toMatch(/"level":"error"/);

  await expectRefusal(site.settings, /database is newer than this server/);
});

test("a server that cannot start says why in one line", async (context) => {
  const site = await startSite(context, "embedded");
  const { port } = new URL(site.servers[0].url);

  await expectRefusal(
    site.settings,
    /^DATA_DIR: another server is already using/,
  );
  await expectRefusal({ PORT: port }, /^PORT \d+ is already in use/);
  await expectRefusal({ PORT: "eighty" }, /^PORT must be a whole number/);
  await expectRefusal({}, /^"serve-me" is not a command/, ["serve-me"]);
  await expectRefusal({}, /^DATA_DIR: there is no database/, [
    "backup",
    "copy.backup",
  ]);
  await site.operator();

  await site.stopAll();
  await expectRefusal(
    { DATABASE_URL: `postgres://yacht:s3cret@127.0.0.1:${port}/yacht` },
    /^DATABASE_URL: cannot use this PostgreSQL(?!.*s3cret)/,
  );
});
