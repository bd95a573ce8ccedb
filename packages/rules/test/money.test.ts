import fc from "fast-check";
import { expect, test } from "vitest";
import {
  addDays,
  apportion,
  bookingTotal,
  extraAmount,
  formatMoney,
  listPrice,
  parseAmount,
  sum,
  taxIncludedIn,
} from "../src/index.ts";

fc.configureGlobal({ seed: 2027, numRuns: 500 });
const cents = (min = 0, max = 9_999_999_999) => fc.integer({ min, max });

test("a total is rounded half up, once", () => {
  fc.assert(
    fc.property(cents(), cents(0, 10_000), (base, discount) => {
      const exact =
        (BigInt(base) * BigInt(10_000 - discount) + 5000n) / 10_000n;
      expect(
        bookingTotal({
          basePrice: base / 100,
          discountPct: discount / 100,
          extras: [],
        }),
      ).toBe(Number(exact) / 100);
    }),
  );
});

test("the tax of a credit mirrors that of its invoice", () => {
  fc.assert(
    fc.property(cents(), cents(0, 10_000), (gross, rate) => {
      expect(
        sum([
          taxIncludedIn(gross / 100, rate / 100),
          taxIncludedIn(-gross / 100, rate / 100),
        ]),
      ).toBe(0);
    }),
  );
});

test("shares add up exactly, each within a cent of its proportion", () => {
  const weights = fc
    .array(cents(-5000, 1_000_000), { minLength: 1 })
    .filter((all) => sum(all) > 0);
  fc.assert(
    fc.property(cents(0, 1_000_000), weights, (amount, all) => {
      const shares = apportion(
        amount / 100,
        all.map((weight) => weight / 100),
      );
      expect(sum(shares)).toBe(amount / 100);
      shares.forEach((share, index) =>
        expect(
          Math.abs(share * 100 - (amount * all[index]) / sum(all)),
        ).toBeLessThan(1),
      );
    }),
  );
});

test("the list price is the sum over the nights", () => {
  fc.assert(
    fc.property(
      fc.nat(60),
      fc.integer({ min: 1, max: 40 }),
      cents(),
      cents(),
      (offset, nights, usual, high) => {
        const season = {
          name: "High",
          startDate: "2027-06-20",
          endDate: "2027-07-10",
          weeklyPrice: high / 100,
        };
        const startDate = addDays("2027-06-01", offset);
        let sevenths = 0;
        for (let night = offset; night < offset + nights; night++)
          sevenths += night >= 19 && night < 39 ? high : usual;
        const price = listPrice(
          { weeklyPrice: usual / 100, seasons: [season] },
          { startDate, endDate: addDays(startDate, nights) },
        );
        expect(price).toBe(Math.round(sevenths / 7) / 100);
      },
    ),
  );
});

test.each([
  ["booking", 10],
  ["night", 100],
  ["week", 14.29],
  ["person", 40],
  ["person_night", 400],
])(
  "an extra of 10 per %s costs four guests %d for ten nights",
  (unit, amount) =>
    expect(
      extraAmount(10, unit, {
        startDate: "2027-06-01",
        endDate: "2027-06-11",
        guests: 4,
      }),
    ).toBe(amount),
);

test.each([
  ["1250,50", 1250.5],
  ["1.250,50", 1250.5],
  ["1,250.50", 1250.5],
  ["1 250,5", 1250.5],
  ["1'250.50", 1250.5],
  ["1.250.000", 1_250_000],
  ["4 500", 4500],
  [" -20 ", -20],
  [",5", 0.5],
  ["12.", 12],
  ["0", 0],
])("%j is read as %d", (typed, value) =>
  expect(parseAmount(typed)).toEqual({ kind: "amount", value }),
);

test.each(["4.500", "4,500"])("%j is a question, not a guess", (typed) => {
  expect(parseAmount(typed)).toEqual({
    kind: "ambiguous",
    grouped: 4500,
    decimal: 4.5,
  });
});

test.each([
  "",
  "-",
  ".",
  "abc",
  "1e3",
  "12,34,56",
  "1.250.50",
  "0.125",
  "1234.567",
  "1,25.00",
])("%j is no amount", (typed) => {
  expect(parseAmount(typed)).toEqual({ kind: "invalid" });
});

test("a formatted amount reads back as itself", () => {
  fc.assert(
    fc.property(cents(), (amount) => {
      expect(parseAmount(formatMoney(amount / 100, "EUR").slice(1))).toEqual({
        kind: "amount",
        value: amount / 100,
      });
    }),
  );
});
