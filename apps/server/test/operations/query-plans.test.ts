import { expect, test } from "vitest";
import { Database } from "../../src/common/database/database.ts";
import { earlierReplies } from "../../src/common/writes/idempotency.ts";
import { useServer } from "../support/test-server.ts";

const server = useServer();

test("a write looks up its key by index, even while the table is known to be empty", async () => {
  await server.sql("VACUUM ANALYZE idempotency_keys");

  const scans = await server.get(Database).transaction(async (sql) => {
    const countScans = () =>
      sql.row(
        "SELECT seq_scan::int AS whole, idx_scan::int AS indexed FROM pg_stat_xact_user_tables WHERE relname = 'idempotency_keys'",
      );
    const before = await countScans();
    await earlierReplies(sql, crypto.randomUUID(), [
      { scope: "a key", fingerprint: "" },
    ]);
    const after = await countScans();
    return {
      whole: after.whole - before.whole,
      indexed: after.indexed - before.indexed,
    };
  });

  expect(scans).toEqual({ whole: 0, indexed: 1 });
});
