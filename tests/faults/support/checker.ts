import { expect } from "vitest";
import type { Crowd } from "./crowd.ts";
import type { Site } from "./site.ts";

const ISSUED = "status NOT IN ('draft', 'void')";

const gapsIn = (table: string, number: string, counter: string) => `
  SELECT company_id FROM company_counters
  LEFT JOIN (
    SELECT company_id, count(*) AS used, count(DISTINCT seq) AS different, min(seq) AS first, max(seq) AS last
    FROM (SELECT company_id, substring(${number} FROM '\\d+$')::int AS seq FROM ${table} WHERE ${number} IS NOT NULL) numbered
    GROUP BY company_id
  ) series USING (company_id)
  WHERE (used, different, first, last) IS DISTINCT FROM (${counter} - 1, ${counter} - 1, 1, ${counter} - 1)
    AND (used IS NOT NULL OR ${counter} <> 1)`;

/** Each query finds rows that must not exist. They work from the raw records, and share no code with the server. */
export const FAULTS = {
  "overlapping bookings": `
    WITH held AS MATERIALIZED (SELECT * FROM bookings WHERE status <> 'cancelled')
    SELECT a.id FROM held a JOIN held b
      ON a.yacht_id = b.yacht_id AND a.id < b.id AND a.start_date < b.end_date AND b.start_date < a.end_date`,
  "a booking without its first invoice": `
    SELECT id FROM bookings WHERE NOT EXISTS (SELECT FROM invoices WHERE booking_id = bookings.id)`,
  "a status that the history does not lead to": `
    SELECT id FROM bookings LEFT JOIN (
      SELECT DISTINCT ON (booking_id) booking_id, "to" FROM booking_history
      WHERE type = 'status' ORDER BY booking_id, position DESC
    ) latest ON booking_id = id
    WHERE "to" IS DISTINCT FROM status`,
  "a status reached twice": `
    SELECT booking_id FROM booking_history WHERE type = 'status' GROUP BY booking_id, "to" HAVING count(*) > 1`,
  "a confirmation without exactly one deposit": `
    SELECT id FROM bookings
    LEFT JOIN (SELECT booking_id, count(*) FROM invoices WHERE kind = 'deposit' GROUP BY 1) deposits ON booking_id = id
    WHERE coalesce(count, 0) <> (confirmed_on IS NOT NULL)::int`,
  "an issued invoice without a number": `SELECT id FROM invoices WHERE ${ISSUED} AND number IS NULL`,
  "a gap or repeat in invoice numbers": gapsIn(
    "invoices",
    "number",
    "next_invoice_seq",
  ),
  "a gap or repeat in booking references": gapsIn(
    "bookings",
    "reference",
    "next_booking_seq",
  ),
  "invoices above the booking's total": `
    SELECT id FROM bookings
    JOIN (SELECT booking_id, sum(amount) FROM invoices WHERE status <> 'void' GROUP BY 1) billed ON booking_id = id
    WHERE sum > total`,
  "an invoice that is overpaid, or whose figures are not those of its payments": `
    SELECT id FROM invoices
    LEFT JOIN (SELECT invoice_id, sum(amount) AS paid FROM payments GROUP BY 1) payments ON invoice_id = id
    LEFT JOIN (SELECT credits_invoice_id AS id, -sum(amount) AS credited FROM invoices GROUP BY 1) credits USING (id)
    WHERE paid_amount <> coalesce(paid, 0) OR paid > amount OR (paid > 0 AND NOT ${ISSUED})
      OR (${ISSUED} AND kind <> 'credit_note' AND balance <> amount - coalesce(credited, 0) - coalesce(paid, 0))`,
  "a booking whose figures are not those of its invoices": `
    SELECT id FROM bookings LEFT JOIN (
      SELECT booking_id, sum(amount) AS billed, sum(paid_amount) AS paid FROM invoices WHERE ${ISSUED} GROUP BY 1
    ) sums ON booking_id = id
    WHERE (invoiced_amount, paid_amount) <> (coalesce(billed, 0), coalesce(paid, 0))
      OR balance_due <> CASE status WHEN 'cancelled' THEN invoiced_amount ELSE total END - paid_amount`,
};

export async function faultsIn(pool): Promise<string[]> {
  const found = [];
  for (const [fault, query] of Object.entries(FAULTS))
    if ((await pool.query(query)).rowCount > 0) found.push(fault);
  return found;
}

/** The entries that only one of the lists has, or has more often. */
function difference(stored: string[], acknowledged: Iterable<string>) {
  const surplus = new Map<string, number>();
  for (const entry of stored) surplus.set(entry, (surplus.get(entry) ?? 0) + 1);
  for (const entry of acknowledged)
    surplus.set(entry, (surplus.get(entry) ?? 0) - 1);
  return [...surplus].filter(([, count]) => count !== 0);
}

/** Every request was retried until it had an answer, so the database must hold what was acknowledged and no more. */
async function checkJournal(pool, journal: Crowd["desk"]["journal"]) {
  const expectRows = async (query: string, acknowledged: Iterable<string>) => {
    const { rows } = await pool.query({ text: query, rowMode: "array" });
    expect(
      difference(
        rows.map((row) => row.join(" ")),
        acknowledged,
      ),
      query,
    ).toEqual([]);
  };
  await expectRows("SELECT id FROM bookings", journal.bookings);
  await expectRows(
    "SELECT id FROM invoices WHERE kind IN ('balance', 'other')",
    journal.invoices,
  );
  await expectRows(
    "SELECT id, amount::float FROM payments",
    journal.payments.map(({ id, amount }) => `${id} ${amount}`),
  );
  await expectRows(
    `SELECT booking_id FROM booking_history WHERE "from" = 'option' AND "to" = 'confirmed'`,
    journal.confirmed,
  );
  await expectRows(
    "SELECT id FROM bookings WHERE status = 'cancelled'",
    journal.cancelled,
  );
  await expectRows(
    "SELECT id, version, yacht_id, start_date::text, end_date::text FROM bookings",
    [...journal.latest.values()].map((booking) =>
      Object.values(booking).join(" "),
    ),
  );
  expect(new Set(journal.moves).size, "moves that made the same version").toBe(
    journal.moves.length,
  );
}

/** Stops the servers, then holds the database against the rules and against what the clients were told. */
export async function checkAfterwards(site: Site, crowd: Crowd) {
  await site.stopAll();
  expect(crowd.surprises.slice(0, 10), site.output().slice(-3000)).toEqual([]);
  await site.inspect(async (pool) => {
    await pool.query("ANALYZE");
    expect(await faultsIn(pool)).toEqual([]);
    await checkJournal(pool, crowd.desk.journal);
  });
}
