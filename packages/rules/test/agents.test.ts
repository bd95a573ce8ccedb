import fc from "fast-check";
import { expect, test } from "vitest";
import {
  axisLabel,
  axisTicks,
  chartPeriod,
  comparedPeriods,
  describePeriod,
  periodOfMonth,
  periodOfYear,
} from "../src/index.ts";

test("an axis starts at zero, takes a few even steps, and holds every month but one that dwarfs the rest", () => {
  const amount = fc.integer({ min: 0, max: 2e9 }).map((cents) => cents / 100);
  fc.assert(
    fc.property(fc.array(amount, { maxLength: 12 }), (values) => {
      const ticks = axisTicks(values);
      expect(ticks.length).toBeGreaterThanOrEqual(2);
      expect(ticks.length).toBeLessThanOrEqual(5);
      expect(ticks).toEqual(ticks.map((_, index) => index * ticks[1]));
      const cut = values.filter((value) => value > ticks.at(-1));
      expect(cut.length).toBeLessThanOrEqual(1);
    }),
    { seed: 2027, numRuns: 500 },
  );
  expect(axisTicks([9000, 24_000])).toEqual([0, 10_000, 20_000, 30_000]);
  expect(axisTicks([0, 480_000])).toContain(600_000);
  expect(axisTicks([7000, 480_000])).toEqual([0, 2000, 4000, 6000, 8000]);
});

test("axis labels are short", () => {
  expect([0, 500, 1500, 481_234.5, 999_999, 1_250_000].map(axisLabel)).toEqual([
    "0",
    "500",
    "1.5k",
    "481k",
    "1M",
    "1.25M",
  ]);
});

test("a period is compared with the same days a year before, leap days included", () => {
  const previous = (period, today) => comparedPeriods(period, today).previous;
  expect(previous(periodOfMonth("2028-02"), "2028-06-01")).toEqual(
    periodOfMonth("2027-02"),
  );
  expect(previous(periodOfMonth("2029-02"), "2029-06-01")).toEqual(
    periodOfMonth("2028-02"),
  );
  expect(previous({}, "2027-03-10")).toEqual({
    from: "2025-04-01",
    to: "2026-03-10",
  });
  expect(previous(periodOfYear(2028), "2027-03-10")).toEqual(
    periodOfYear(2027),
  );
});

test("a period is named as briefly as it can be", () => {
  const periods = [
    {},
    { from: "2027-02-03" },
    periodOfYear(2027),
    periodOfMonth("2027-02"),
    chartPeriod("2027-03-10"),
  ];
  expect(periods.map(describePeriod)).toEqual([
    "All time",
    "From 3 Feb 2027",
    "2027",
    "February 2027",
    "1 Apr 2026 – 31 Mar 2027",
  ]);
});
