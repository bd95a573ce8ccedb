import { describeClash, type Stay } from "../availability.ts";
import { formatRange } from "../format.ts";
import type { RowError } from "./cell.ts";

export type RowStay = Stay & { row: number };

const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** The rows that share a night with another row or a saved booking, found in one sweep. */
export function rowClashes(
  rows: readonly RowStay[],
  saved: readonly Stay[],
): RowError[] {
  const stays: (Stay & { row?: number })[] = [...saved, ...rows].sort(
    (a, b) =>
      compare(a.yachtId, b.yachtId) || compare(a.startDate, b.startDate),
  );
  const errors: RowError[] = [];
  let longest: (typeof stays)[number] | undefined;
  for (const stay of stays) {
    if (longest?.yachtId !== stay.yachtId) {
      longest = stay;
      continue;
    }
    if (stay.startDate < longest.endDate) {
      const [first, later] =
        (longest.row ?? 0) < (stay.row ?? 0)
          ? [longest, stay]
          : [stay, longest];
      if (later.row)
        errors.push({
          row: later.row,
          message: first.row
            ? `Clashes with row ${first.row}, ${formatRange(first)}.`
            : describeClash(first),
        });
    }
    if (stay.endDate > longest.endDate) longest = stay;
  }
  return errors;
}
