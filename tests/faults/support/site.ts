import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startMailbox } from "@yacht-charter/test-kit/mailbox";
import { newOperator } from "@yacht-charter/test-kit/people";
import { findPostgres, startPostgres } from "@yacht-charter/test-kit/postgres";
import {
  startServerProcess,
  type ServerProcess,
} from "@yacht-charter/test-kit/server-process";
import pg from "pg";
import type { TestContext } from "vitest";
import { openEmbeddedEngine } from "../../../apps/server/src/common/database/embedded/embedded-engine.ts";

export type DatabaseKind = "embedded" | "PostgreSQL";
export type Site = Awaited<ReturnType<typeof startSite>>;

/** Real server processes on one database of their own, all gone when the test ends. */
export async function startSite(
  context: TestContext,
  kind: DatabaseKind,
  serverCount = 1,
) {
  const onPostgres = kind === "PostgreSQL";
  context.skip(
    onPostgres && !findPostgres() && !process.env.CI,
    "PostgreSQL is not installed",
  );

  const dataDir = await mkdtemp(join(tmpdir(), "yacht-charter-faults-"));
  const mailbox = await startMailbox();
  const postgres = onPostgres ? await startPostgres() : undefined;
  const settings = {
    DATA_DIR: dataDir,
    DATABASE_URL: postgres?.url,
    SMTP_URL: mailbox.url,
  };
  const servers: ServerProcess[] = [];
  const everyProcess: ServerProcess[] = [];
  context.onTestFinished(async () => {
    await Promise.all(everyProcess.map((server) => server.kill()));
    await Promise.all([
      postgres?.stop(),
      mailbox.stop(),
      rm(dataDir, { recursive: true }),
    ]);
  });

  async function start(index: number) {
    servers[index] = await startServerProcess(settings);
    everyProcess.push(servers[index]);
  }

  const site = {
    settings,
    postgres,
    servers,
    start,
    startAll: () =>
      Promise.all(
        Array.from({ length: serverCount }, (_, index) => start(index)),
      ),
    stopAll: () => Promise.all(servers.map((server) => server.stop())),
    operator: () => newOperator({ url: servers[0].url, mailbox }),
    /** What every server so far has printed. */
    output: () => everyProcess.map((server) => server.output()).join(""),
    /** Reads the database directly. The embedded one opens only once its server has stopped. */
    async inspect<Result>(
      read: (pool: Pick<pg.Pool, "query" | "connect">) => Promise<Result>,
    ) {
      const pool = postgres && new pg.Pool({ connectionString: postgres.url });
      const engine = pool
        ? { pool, close: () => pool.end() }
        : await openEmbeddedEngine(dataDir);
      return read(engine.pool).finally(() => engine.close());
    },
  };
  await site.startAll();
  return site;
}
