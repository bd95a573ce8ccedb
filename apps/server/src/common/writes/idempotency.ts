import { alreadySaved } from "@yacht-charter/protocol";
import type { Instant } from "@yacht-charter/rules";
import type { KeyedRequest } from "../access/caller.ts";
import { Table } from "../database/table.ts";
import type { Transaction } from "../database/transaction.ts";
import type { Outcome } from "./outcome.ts";

interface StoredReply extends KeyedRequest {
  companyId: string;
  reply: string;
  createdAt: Instant;
}

const keysTable = new Table<StoredReply>(
  "idempotency_keys",
  {
    companyId: true,
    scope: true,
    fingerprint: true,
    reply: true,
    createdAt: true,
  },
  { key: ["company_id", "scope"] },
);

export interface EarlierReply {
  fingerprint: string;
  reply: unknown;
}

/** Waits for requests with the same keys that are still running, then gives what they saved, by scope. */
export async function earlierReplies(
  sql: Transaction,
  companyId: string,
  requests: readonly KeyedRequest[],
): Promise<Map<string, EarlierReply>> {
  if (requests.length === 0) return new Map();
  const scopes = requests.map(({ scope }) => scope).sort();
  void sql.defer(
    "SELECT pg_advisory_xact_lock(hashtextextended($1 || scope, 0)) FROM unnest($2::text[]) scope",
    [companyId, scopes],
  );
  // The LIMIT holds the planner to one probe of the key per request, even on a table that was just empty.
  const stored = await sql.rows<StoredReply>(
    `SELECT scope, fingerprint, reply FROM unnest($2::text[]) wanted,
     LATERAL (SELECT * FROM idempotency_keys WHERE company_id = $1 AND scope = wanted LIMIT 1) stored`,
    [companyId, scopes],
  );
  return new Map(
    stored.map(({ scope, fingerprint, reply }) => [
      scope,
      { fingerprint, reply: JSON.parse(reply) },
    ]),
  );
}

/** A repeat gets the earlier reply. Another request under the same key is refused. */
export function replayed<Reply>(
  earlier: EarlierReply,
  { fingerprint }: KeyedRequest,
): Outcome<Reply> {
  return earlier.fingerprint === fingerprint
    ? (earlier.reply as Reply)
    : alreadySaved(earlier.reply);
}

export function storeReplies(
  sql: Transaction,
  companyId: string,
  answered: readonly (KeyedRequest & { reply: unknown })[],
  createdAt: Instant,
): void {
  keysTable.insert(
    sql,
    answered.map((each) => ({
      ...each,
      companyId,
      createdAt,
      reply: JSON.stringify(each.reply ?? null),
    })),
  );
}
