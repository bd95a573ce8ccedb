import { alreadySaved } from "@yacht-charter/protocol";
import type { Instant } from "@yacht-charter/rules";
import type { KeyedRequest } from "../access/caller.ts";
import type { Transaction } from "../database/transaction.ts";

/** Waits for a request with the same key that is still running, then gives its reply if it saved. */
export async function earlierReply(
  sql: Transaction,
  companyId: string,
  { scope, fingerprint }: KeyedRequest,
): Promise<{ reply: unknown } | undefined> {
  void sql.defer("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", [
    companyId + scope,
  ]);
  const stored = await sql.row<{ fingerprint: string; reply: string }>(
    "SELECT fingerprint, reply FROM idempotency_keys WHERE company_id = $1 AND scope = $2",
    [companyId, scope],
  );
  if (!stored) return undefined;
  const reply: unknown = JSON.parse(stored.reply);
  if (stored.fingerprint !== fingerprint) throw alreadySaved(reply);
  return { reply };
}

export function storeReply(
  sql: Transaction,
  companyId: string,
  keyed: KeyedRequest,
  reply: unknown,
  now: Instant,
): void {
  void sql.defer("INSERT INTO idempotency_keys VALUES ($1, $2, $3, $4, $5)", [
    companyId,
    keyed.scope,
    keyed.fingerprint,
    JSON.stringify(reply ?? null),
    now,
  ]);
}
