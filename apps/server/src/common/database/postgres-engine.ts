import pg from "pg";
import { logger } from "../logger.ts";
import type { Engine } from "./database.ts";

const RECONNECT_MS = 500;

export function postgresEngine(connectionString: string): Engine {
  const config = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  };
  const pool = new pg.Pool({
    ...config,
    max: 10,
    pipeline: true,
  } as pg.PoolConfig);
  // A dropped connection fails the queries on it. Without a listener it would also end the process.
  pool.on("error", () => logger.warn("Lost a database connection"));
  pool.on("connect", (client) => client.on("error", () => undefined));

  let closed = false;
  let listener: pg.Client | undefined;

  const listen: Engine["listen"] = (channel, onMessage, onListening) => {
    if (closed) return;
    const client = (listener = new pg.Client(config));
    client.on("error", () => void client.end());
    client.on("notification", ({ payload = "" }) => onMessage(payload));
    client.once("end", () =>
      setTimeout(
        () => listen?.(channel, onMessage, onListening),
        RECONNECT_MS,
      ).unref(),
    );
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
