import type { Page } from "@yacht-charter/protocol";
import { invalidField } from "@yacht-charter/rules";
import type * as z from "zod";

/** A cursor is the sort key of a page's last row. */
export function readCursor<Key extends z.ZodType>(
  cursor: string | undefined,
  key: Key,
): z.output<Key> | undefined {
  if (!cursor) return undefined;
  const parsed = key.safeParse(
    Buffer.from(cursor, "base64url").toString().split("|"),
  );
  if (!parsed.success)
    throw invalidField("cursor", "This cursor is not from this list.");
  return parsed.data;
}

/** `rows` are the result of asking for one more than `limit`. */
export function pageFrom<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => (string | number | null)[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: last
      ? Buffer.from(keyOf(last).join("|")).toString("base64url")
      : null,
  };
}
