import { describeClash, type Stay } from "../availability.ts";
import { formatRange } from "../format.ts";
import type { RowError } from "./cell.ts";

export type RowStay = Stay & { row: number };

const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** The rows that must give way to another row or a saved booking, found in one sweep. */
export function rowClashes(
  rows: readonly RowStay[],
  saved: readonly Stay[],
): RowError[] {
  const stays: (Stay & { row?: number })[] = [...saved, ...rows].sort(
    (a, b) =>
      compare(a.yachtId, b.yachtId) || compare(a.startDate, b.startDate),
  );
  const errors: RowError[] = [];
  let holder: (typeof stays)[number] | undefined;
  for (const stay of stays) {
    if (holder?.yachtId !== stay.yachtId || holder.endDate <= stay.startDate) {
      holder = stay;
      continue;
    }
    // A saved booking or the earlier row keeps the nights.
    const [kept, refused]: [typeof stay, typeof stay] =
      (holder.row ?? 0) < (stay.row ?? 0) ? [holder, stay] : [stay, holder];
    holder = kept;
    if (refused.row)
      errors.push({
        row: refused.row,
        message: kept.row
          ? `Clashes with row ${kept.row}, ${formatRange(kept)}.`
          : describeClash(kept),
      });
  }
  return errors;
}
