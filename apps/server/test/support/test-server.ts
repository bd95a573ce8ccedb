import { startMailbox, type Mailbox } from "@yacht-charter/test-kit/mailbox";
import { newOperator, signIn } from "@yacht-charter/test-kit/people";
import { createDatabase } from "@yacht-charter/test-kit/postgres";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, beforeEach, inject } from "vitest";
import { Clock } from "../../src/common/clock.ts";
import { Database } from "../../src/common/database/database.ts";
import { readSettings } from "../../src/common/settings.ts";
import { startServer, type RunningServer } from "../../src/create-server.ts";
import { ExpiryJob } from "../../src/modules/flows/expiry.job.ts";

export const onPostgres = Boolean(inject("postgresUrl"));
export const START_OF_TESTS = "2027-03-10T09:00:00.000Z";

/** It stands still until a test moves it. */
class TestClock extends Clock {
  private instant = START_OF_TESTS;

  override now() {
    return this.instant;
  }

  set(instant: string) {
    this.instant = new Date(instant).toISOString();
  }
}

/** One server for a test file, on a fresh database of this run's kind, with real SMTP. */
export function useServer(environment: Record<string, string> = {}) {
  const cleanUps: (() => Promise<unknown>)[] = [];
  let settings;
  let running: RunningServer;

  const server = {
    url: "",
    mailbox: undefined as Mailbox,
    clock: new TestClock(),
    /** A provider of the running server. */
    get: <Provider>(type: abstract new (...args: never[]) => Provider) =>
      running.app.get<Provider>(type),
    sql: (text: string, values?: unknown[]) =>
      server.get(Database).rows(text, values),
    signIn: (email?: string) => signIn(server, email),
    operator: (company = {}) => newOperator(server, company),
    runExpiryJob: () => server.get(ExpiryJob).run(),
    async restart() {
      await running.close();
      running = await startServer(
        { ...settings, PORT: Number(new URL(server.url).port) },
        server.clock,
      );
    },
    /** A further server on the same PostgreSQL. */
    async another() {
      const another = await startServer(settings, server.clock);
      cleanUps.push(() => another.close());
      return another;
    },
  };

  beforeAll(async () => {
    const DATA_DIR = await mkdtemp(join(tmpdir(), "yacht-charter-test-"));
    const database = onPostgres
      ? await createDatabase(inject("postgresUrl"))
      : undefined;
    if (!onPostgres)
      await cp(inject("migratedDataDir"), DATA_DIR, { recursive: true });
    server.mailbox = await startMailbox();
    cleanUps.push(() =>
      Promise.all([
        rm(DATA_DIR, { recursive: true }),
        database?.drop(),
        server.mailbox.stop(),
      ]),
    );
    settings = readSettings({
      PORT: "0",
      DATA_DIR,
      DATABASE_URL: database?.url,
      SMTP_URL: server.mailbox.url,
      ...environment,
    });
    running = await startServer(settings, server.clock);
    cleanUps.push(() => running.close());
    server.url = running.url;
  });
  beforeEach(() => {
    server.clock.set(START_OF_TESTS);
    server.mailbox.behaviour = "accept";
  });
  afterAll(async () => {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
  });
  return server;
}
