import type { Stay } from "./availability.ts";
import { overlaps } from "./dates.ts";
import { countOf, formatRange } from "./format.ts";
import type { Occasion } from "./ledger/ledger.ts";
import type { Season, Yacht } from "./records/yacht.ts";
import { invalidField, Refusal } from "./refusal.ts";

export function newYacht(
  particulars: Omit<Yacht, "id" | "companyId" | "seasons" | "deleted">,
  { company, newId }: Occasion,
): Yacht {
  return {
    id: newId(),
    companyId: company.id,
    ...particulars,
    seasons: [],
    deleted: false,
  };
}

/** A stay that ends today or later. */
export type FutureStay = Stay & { reference: string; guests: number };

const named = (stay: FutureStay): string =>
  `${stay.clientName || "a block"} (${stay.reference}), ${formatRange(stay)}`;

export function checkBerths(
  berths: number,
  futureStays: readonly FutureStay[],
): void {
  const tooMany = futureStays.find((stay) => stay.guests > berths);
  if (tooMany)
    throw invalidField(
      "berths",
      `Berths cannot be fewer than the ${tooMany.guests} guests of ${named(tooMany)}.`,
    );
}

export function checkYachtCanBeDeleted(
  yacht: Yacht,
  futureStays: readonly FutureStay[],
): void {
  const [next] = futureStays;
  if (next)
    throw new Refusal(
      "yacht_has_bookings",
      `${yacht.name} has ${countOf(futureStays.length, "future booking")}, starting with ${named(next)}. Deactivate it instead.`,
    );
}

/** Seasons in date order. Refuses two that share a night. */
export function orderedSeasons(seasons: readonly Season[]): Season[] {
  const ordered = [...seasons].sort((a, b) =>
    a.startDate.localeCompare(b.startDate),
  );
  ordered.forEach((season, index) => {
    const next = ordered[index + 1];
    if (next && overlaps(season, next))
      throw invalidField(
        "items",
        `${season.name} (${formatRange(season)}) overlaps ${next.name} (${formatRange(next)}).`,
      );
  });
  return ordered;
}
