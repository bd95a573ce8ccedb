import { execFileSync } from "node:child_process";
import { listen } from "@yacht-charter/test-kit/live";
import { expect, test } from "vitest";
import { checkAfterwards, FAULTS, faultsIn } from "./support/checker.ts";
import { Crowd } from "./support/crowd.ts";
import { scale } from "./support/scale.ts";
import { startSite } from "./support/site.ts";

/** One way to break each thing that the checker looks for. */
const DAMAGE = [
  `ALTER TABLE bookings DROP CONSTRAINT bookings_never_overlap;
   UPDATE bookings SET start_date = '2030-01-05', end_date = '2030-01-12'`,
  "DELETE FROM invoices WHERE kind = 'deposit'",
  "UPDATE booking_history SET \"to\" = 'option' WHERE type = 'status'",
  "UPDATE invoices SET number = NULL WHERE kind = 'other'",
  "UPDATE bookings SET reference = 'B-9' || substr(reference, 3), total = 1",
  "UPDATE invoices SET paid_amount = paid_amount + 0.01",
];

test(`3 servers and 64 clients do ${scale.operations} operations on 4 yachts`, async (context) => {
  const site = await startSite(context, "PostgreSQL", 3);
  const { crowd } = await Crowd.gather(site);
  await crowd.run(64, scale.operations);

  await checkAfterwards(site, crowd);
  expect(crowd.tally.unavailable).toBe(0);
  for (const entries of Object.values(crowd.desk.journal))
    expect([...entries].length).toBeGreaterThan(0);

  await site.inspect(async (pool) => {
    const { rows } = await pool.query(
      "SELECT sum(deadlocks)::int AS deadlocks FROM pg_stat_database",
    );
    console.log({ ...crowd.tally, ...rows[0] });

    // The checker is worth something only if it can fail.
    await pool.query("ALTER TABLE invoices DISABLE TRIGGER USER");
    for (const damage of DAMAGE) await pool.query(damage);
    expect(await faultsIn(pool)).toEqual(Object.keys(FAULTS));
  });
});

test.for(["embedded", "PostgreSQL"] as const)(
  `%s: the server is killed ${scale.kills} times under load`,
  async (kind, context) => {
    const site = await startSite(context, kind);
    const { crowd } = await Crowd.gather(site);
    void crowd.run(32);
    for (let kill = 0; kill < scale.kills; kill++) {
      await crowd.savesMore(40 + kill);
      await site.servers[0].kill();
      await site.start(0);
    }
    await crowd.savesMore(20);
    await crowd.stop();

    await checkAfterwards(site, crowd);
    expect(crowd.tally.cutOff).toBeGreaterThan(scale.kills);
    console.log(crowd.tally);
  },
);

test(`PostgreSQL crashes and restarts ${scale.restarts} times under load`, async (context) => {
  const site = await startSite(context, "PostgreSQL", 2);
  const { crowd, owner } = await Crowd.gather(site);
  const health = async ({ url }) => (await fetch(`${url}/health`)).status;
  void crowd.run(32);

  for (let restart = 0; restart < scale.restarts; restart++) {
    const open = ({ url }) =>
      listen(url, { tokens: owner.api.options.tokens.get() }, owner.company.id);
    const devices = await Promise.all(site.servers.map(open));
    await crowd.savesMore(60);

    let back = false;
    const statuses = new Set();
    const restarted = site.postgres.restart().finally(() => (back = true));
    while (!back) statuses.add(await health(site.servers[0]));
    await restarted;
    expect(statuses).toContain(503);
    for (const server of site.servers)
      await expect.poll(() => health(server)).toBe(200);

    // A device is either told to fetch everything again, or closed, which makes it do the same.
    for (const { socket, events } of devices) {
      const caughtUp = () =>
        socket.readyState === socket.CLOSED ||
        events.some(({ type }) => type === "resync");
      await expect.poll(caughtUp).toBe(true);
      socket.close();
    }
  }
  await crowd.savesMore(20);
  await crowd.stop();

  const elsewhere = await listen(
    site.servers[1].url,
    { tokens: owner.api.options.tokens.get() },
    owner.company.id,
  );
  const heardOfNewYacht = async () => {
    await owner.addYacht();
    return elsewhere.events.some(({ type }) => type === "yacht.changed");
  };
  await expect.poll(heardOfNewYacht, { interval: 250 }).toBe(true);

  await checkAfterwards(site, crowd);
  expect(crowd.tally.unavailable).toBeGreaterThan(0);
  console.log(crowd.tally);
});

test("a server that is asked to stop under load answers all that it began", async (context) => {
  const site = await startSite(context, "embedded");
  const { crowd } = await Crowd.gather(site);
  void crowd.run(32);
  await crowd.savesMore(50);
  await site.servers[0].stop();
  expect(site.output()).toMatch(/Stopped\.\n$/);
  expect(site.output()).not.toMatch(/"level"/);

  await site.start(0);
  await crowd.stop();
  await checkAfterwards(site, crowd);
  expect(crowd.tally.unavailable).toBe(0);
});

test("embedded: a disk that takes no more stops the server, and nothing acknowledged is lost", async (context) => {
  context.skip(process.platform !== "linux", "prlimit is Linux's");
  const site = await startSite(context, "embedded");
  const { crowd } = await Crowd.gather(site);
  void crowd.run(8);
  await crowd.savesMore(30);

  execFileSync("prlimit", ["--fsize=1000", `--pid=${site.servers[0].pid}`]);
  await expect.poll(site.output).toMatch(/The embedded database stopped/);
  await site.servers[0].kill();

  await site.start(0);
  await crowd.savesMore(10);
  await crowd.stop();
  await checkAfterwards(site, crowd);
});
