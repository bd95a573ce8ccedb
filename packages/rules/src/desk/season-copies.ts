import { addDays, nightsOf, yearOf } from "../dates.ts";
import { orderedSeasons } from "../fleet.ts";
import { scale } from "../money.ts";
import type { Season, Yacht } from "../records/yacht.ts";
import { freeStretches } from "./free-nights.ts";

const DAYS_IN_52_WEEKS = 364;

/** The year that most of a season lies in. */
export function yearOfSeason(season: Season): number {
  return yearOf(addDays(season.startDate, Math.floor(nightsOf(season) / 2)));
}

/** `kept` whole, and of `trimmed` the nights that `kept` leaves open. */
function layered(
  kept: readonly Season[],
  trimmed: readonly Season[],
): Season[] {
  return orderedSeasons([
    ...kept,
    ...trimmed.flatMap((season) =>
      freeStretches(kept, season).map((dates) => ({ ...season, ...dates })),
    ),
  ]);
}

/** Repeats a year's seasons 52 weeks later, on the same weekdays. Nights that have a season keep it. */
export function withYearRepeated(
  seasons: readonly Season[],
  year: number,
): Season[] {
  return layered(
    seasons,
    seasons
      .filter((season) => yearOfSeason(season) === year)
      .map((season) => ({
        ...season,
        startDate: addDays(season.startDate, DAYS_IN_52_WEEKS),
        endDate: addDays(season.endDate, DAYS_IN_52_WEEKS),
      })),
  );
}

export interface SeasonCopy {
  /** Without it, every season is copied. */
  year?: number;
  /** Keeps each price's ratio to the default weekly price, in place of the price itself. */
  proportional: boolean;
}

/** The target's seasons once the source's replace them on the nights that they cover. */
export function withSeasonsOf(
  source: Yacht,
  target: Yacht,
  { year, proportional }: SeasonCopy,
): Season[] {
  const scaled = proportional && source.weeklyPrice > 0;
  const copies = source.seasons
    .filter((season) => year === undefined || yearOfSeason(season) === year)
    .map((season) => ({
      ...season,
      weeklyPrice: scaled
        ? scale(
            season.weeklyPrice,
            scale(target.weeklyPrice, 100),
            scale(source.weeklyPrice, 100),
          )
        : season.weeklyPrice,
    }));
  return layered(copies, target.seasons);
}
