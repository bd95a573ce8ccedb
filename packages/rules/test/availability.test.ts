import fc from "fast-check";
import { expect, test } from "vitest";
import {
  addDays,
  charterAround,
  findClash,
  freeStretches,
  freeYachts,
  nightsOf,
  weekdayOf,
  withYearRepeated,
  yachtWeeks,
} from "../src/index.ts";

const DAYS = 70;
const day = (offset) => addDays("2027-10-01", offset);
const nightsIn = (range) =>
  Array.from({ length: nightsOf(range) }, (_, night) =>
    addDays(range.startDate, night),
  );
const span = fc
  .tuple(fc.nat(DAYS), fc.integer({ min: 1, max: 16 }))
  .map(([start, nights]) => ({
    startDate: day(start),
    endDate: day(start + nights),
  }));
const attempt = fc.tuple(
  span,
  fc.constantFrom("a", "b"),
  fc.constantFrom("confirmed", "option", "blocked"),
);

test("clashes, availability and weeks agree with a night-by-night model", () => {
  fc.assert(
    fc.property(
      fc.array(attempt, { maxLength: 25 }),
      span,
      fc.nat(6),
      (attempts, asked, changeoverDay) => {
        const yachts = ["a", "b"].map((id) => ({
          id,
          active: true,
          berths: 8,
          changeoverDay,
          weeklyPrice: 700,
          seasons: [],
        }));
        const held = { a: new Map(), b: new Map() };
        const stays = [];
        for (const [dates, yachtId, status] of attempts) {
          const taken = nightsIn(dates).some((night) =>
            held[yachtId].has(night),
          );
          expect(Boolean(findClash(stays, { ...dates, yachtId }))).toBe(taken);
          if (taken) continue;
          stays.push({ ...dates, yachtId, status });
          for (const night of nightsIn(dates)) held[yachtId].set(night, status);
        }

        expect(freeYachts(yachts, stays, asked)).toEqual(
          ["a", "b"]
            .filter(
              (id) => !nightsIn(asked).some((night) => held[id].has(night)),
            )
            .map((yachtId) => ({ yachtId, price: 100 * nightsOf(asked) })),
        );

        const own = stays.filter(({ yachtId }) => yachtId === "a");
        const isFree = (night) => !held.a.has(night);
        expect(freeStretches(own, asked).flatMap(nightsIn)).toEqual(
          nightsIn(asked).filter(isFree),
        );
        const suggested = charterAround(own, asked.startDate);
        expect(Boolean(suggested)).toBe(
          isFree(asked.startDate) || isFree(addDays(asked.startDate, -1)),
        );
        if (suggested) expect(nightsIn(suggested).every(isFree)).toBe(true);

        const weeks = yachtWeeks(yachts[0], stays, asked.startDate, 6);
        expect(nightsIn(weeks[0])).toContain(asked.startDate);
        for (const week of weeks) {
          const nights = nightsIn(week).map(
            (night) => held.a.get(night) ?? "free",
          );
          const kinds = new Set(nights);
          const mixed = ["confirmed", "option"].find((kind) => kinds.has(kind));
          expect(weekdayOf(week.startDate)).toBe(changeoverDay);
          expect(week.nights).toEqual(nights);
          expect(week.status).toBe(
            kinds.size === 1
              ? nights[0]
              : kinds.has("free")
                ? "partial"
                : mixed,
          );
        }
      },
    ),
    { seed: 2027, numRuns: 300 },
  );
});

test("a year's seasons repeat on the same weekdays, and only once", () => {
  const high = {
    name: "High",
    startDate: "2027-07-03",
    endDate: "2027-08-28",
    weeklyPrice: 7200,
  };
  const repeated = withYearRepeated([high], 2027);
  expect(repeated).toEqual([
    high,
    { ...high, startDate: "2028-07-01", endDate: "2028-08-26" },
  ]);
  expect(withYearRepeated(repeated, 2027)).toEqual(repeated);
});
