import { once } from "node:events";
import { connect } from "node:net";
import { ApiClient } from "@yacht-charter/client";
import { test } from "vitest";
import { startSite } from "./support/site.ts";

// These wait for real time-outs, so they wait side by side.

test.concurrent(
  "a frozen server does not hold its locks for ever",
  async (context) => {
    const { expect } = context;
    const site = await startSite(context, "PostgreSQL", 2);
    const owner = await site.operator();
    const yacht = await owner.addYacht();
    const [frozen, healthy] = site.servers;

    await site.inspect(async (pool) => {
      // Holding the counters back catches the first server in mid-booking, with the yacht locked.
      const blocker = await pool.connect();
      await blocker.query("BEGIN; SELECT FROM company_counters FOR UPDATE");
      const interrupted = owner.book(yacht).catch((error) => error);
      const waiting = async () =>
        (await pool.query("SELECT FROM pg_locks WHERE NOT granted")).rowCount;
      await expect.poll(waiting).toBe(1);
      process.kill(frozen.pid, "SIGSTOP");
      await blocker.query("ROLLBACK");
      blocker.release();

      const elsewhere = new ApiClient({
        ...owner.api.options,
        baseUrl: healthy.url,
      });
      const body = {
        yachtId: yacht.id,
        startDate: "2027-06-01",
        endDate: "2027-06-08",
        status: "blocked",
      } as const;
      await expect(
        elsewhere.call("createBooking", { body }),
      ).resolves.toMatchObject({ reference: "B-0001" });

      process.kill(frozen.pid, "SIGCONT");
      expect(await interrupted).toMatchObject({ status: 503 });
      expect((await pool.query("SELECT status FROM bookings")).rows).toEqual([
        { status: "blocked" },
      ]);
    });
  },
);

test.concurrent("silent and slow connections are dropped", async (context) => {
  const site = await startSite(context, "embedded");
  const { url } = site.servers[0];
  const droppedAfter = async (bytes: string) => {
    const socket = connect(Number(new URL(url).port), "127.0.0.1").resume();
    socket.write(bytes);
    await once(socket, "close", { signal: AbortSignal.timeout(90_000) });
  };

  await Promise.all([
    droppedAfter(""),
    droppedAfter("GET /health HTTP/1.1\r\nHost: loc"),
    droppedAfter(
      'POST /auth/email HTTP/1.1\r\nHost: localhost\r\nContent-Length: 100\r\n\r\n{"email":',
    ),
  ]);
  context.expect((await fetch(`${url}/health`)).status).toBe(200);
  context.expect(site.output()).not.toMatch(/"level":"error"/);
});
