import pg from "pg";
import { logger } from "../logger.ts";
import type { Engine } from "./database.ts";

const RECONNECT_MS = 500;

const CONNECTION: pg.ClientConfig = {
  application_name: "yacht-charter",
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // PostgreSQL itself is the watchdog: it frees the locks of a server that froze or lost its network.
  idle_in_transaction_session_timeout: 20_000,
  statement_timeout: 60_000,
};

export function postgresEngine(
  connectionString: string,
  connections: number,
): Engine {
  const config = { ...CONNECTION, connectionString };
  const pool = new pg.Pool({
    ...config,
    max: connections,
    // A connection keeps its prepared statements, so it is worth keeping through a quiet spell.
    idleTimeoutMillis: 600_000,
    pipeline: true,
  });
  // A dropped connection fails the queries on it. Without a listener it would also end the process.
  pool.on("error", () => logger.warn("Lost a database connection"));
  pool.on("connect", (client) => {
    client.on("error", () => undefined);
    // Compiling a plan takes longer than any of these queries, and is repeated on every call.
    client.query("SET jit = off").catch(() => undefined);
  });

  let closed = false;
  let listener: pg.Client | undefined;

  const listen: Engine["listen"] = (channel, onMessage, onListening) => {
    if (closed) return;
    const client = (listener = new pg.Client(config));
    const again = (): void => listen?.(channel, onMessage, onListening);
    client.on("error", () => void client.end());
    client.on("notification", ({ payload = "" }) => onMessage(payload));
    client.once("end", () => setTimeout(again, RECONNECT_MS).unref());
    client
      .connect()
      .then(() => client.query(`LISTEN ${channel}`))
      .then(onListening, () => client.end());
  };

  return {
    pool,
    listen,
    async close() {
      closed = true;
      await Promise.all([listener?.end(), pool.end()]);
    },
  };
}
