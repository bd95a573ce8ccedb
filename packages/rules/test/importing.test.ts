import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  addDays,
  bookingColumns,
  formatDate,
  overlaps,
  readTable,
  rowClashes,
} from "../src/index.ts";

const company = { currency: "EUR", timeZone: "Europe/Zagreb" };
const HEADER = ["yacht", "start date", "end date", "status"];
const STAY = ["Maestral", "2027-07-03", "2027-07-10", "confirmed"];

const read = (rows, answers = {}) =>
  readTable([{ name: "", rows }], bookingColumns, company, answers);

/** The values of one further column, or else the errors. */
function column(heading, ...cells) {
  const table = read([
    [heading, ...HEADER],
    ...cells.map((cell) => [cell, ...STAY]),
  ]);
  return table.errors.length > 0
    ? table.errors.map(({ message }) => message).join(" ")
    : table.rows.map(({ values }) => Object.values(values)[0]);
}

describe("dates", () => {
  test.each([
    "2027-07-24",
    "2027/7/24",
    "20270724",
    "24.07.2027.",
    "24. 7. 2027",
    "24/07/27",
    "7/24/2027",
    "24-Jul-27",
    "Saturday, 24th July 2027",
    "July 24, 2027",
    "2027-07-24 17:00",
    "7/24/2027 12:00:00 AM",
    "2027-07-23T22:00:00.000Z",
    "２０２７-０７-２４",
    46592,
  ])("%s is 24 July", (cell) => {
    expect(column("due date", cell)).toEqual(["2027-07-24"]);
  });

  test.each(["31.06.2027", "2027-02-29", "13/13/2027", "24 July", "soon", 7])(
    "%s is refused",
    (cell) => expect(column("due date", cell)).toMatch(/is not a da/),
  );

  test("one date settles the order for the file, unless another contradicts it", () => {
    expect(column("due date", "03/07/2027", "24/07/2027")[0]).toBe(
      "2027-07-03",
    );
    expect(column("due date", "03/07/2027", "07/24/2027")[0]).toBe(
      "2027-03-07",
    );
    expect(
      column("due date", "03/07/2027", "24/07/2027", "07/24/2027"),
    ).toContain("can be 3 Jul 2027 or 7 Mar 2027");
  });

  test("in any usual pattern, a date is read right or asked about", () => {
    const patterns = ["dd.MM.yyyy", "M/d/yyyy", "d/M/yy", "d MMM yyyy"];
    fc.assert(
      fc.property(fc.nat(9000), fc.constantFrom(...patterns), (day, form) => {
        const date = addDays("2020-01-01", day);
        const result = column("due date", formatDate(date, form));
        if (Array.isArray(result)) expect(result).toEqual([date]);
        else expect(result).toContain(formatDate(date));
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test("an expiry without a time lasts the day", () => {
    expect(column("option expiry", "2027-07-01", "1 Jul 2027 6:30 pm")).toEqual(
      ["2027-07-01T21:59:00.000Z", "2027-07-01T16:30:00.000Z"],
    );
  });
});

describe("numbers", () => {
  test.each([
    ["1.250,50 €", 1250.5],
    ["€1,250.50", 1250.5],
    ["EUR 1\u00a0250,5", 1250.5],
    ["1'250.50", 1250.5],
    ["1250.5000", 1250.5],
    ["1.2505E+03", 1250.5],
    ["1 250,- euros", 1250],
    [1250.4999999999998, 1250.5],
  ])("%s is %d", (cell, amount) => {
    expect(column("Base price (€)", cell)).toEqual([amount]);
  });

  test.each([
    "$1,250.50",
    "ca. 1250",
    "#REF!",
    "1250.505",
    "1,25,0",
    "(50)",
    "3k",
  ])("%s is refused", (cell) =>
    expect(column("paid", cell)).toMatch(/not an amount in EUR/),
  );

  test("4.500 is asked about, unless the file shows a decimal comma", () => {
    expect(column("paid", "4.500", "900,50")).toEqual([4500, 900.5]);
    expect(column("paid", "4.500", "900.50")).toContain("€4,500.00 or €4.50");
    expect(column("paid", "4,500")).toContain("€4,500.00 or €4.50");
  });

  test("a percentage is never taken for a fraction or an amount", () => {
    expect(column("discount", "10", "7,5 %", "0.5%")).toEqual([10, 7.5, 0.5]);
    expect(column("discount", "0.1")).toContain("0.1% or 10%");
    expect(column("discount", "50 €")).toContain("not a percentage");
    expect(
      read([
        [...HEADER, "Discount (EUR)"],
        [...STAY, "50"],
      ]).unknownColumns,
    ).toEqual(["Discount (EUR)"]);
  });
});

test("text that a spreadsheet has spoiled is refused", () => {
  expect(column("client", "#REF!")).toContain("formula's error");
  expect(column("phone", "3.85986E+11")).toContain("was shortened");
  expect(column("client", "S\ufffdren")).toContain("was lost");
  expect(column("client", " Z\u030celjka ")).toEqual(["Željka"]);
});

test("whatever is left out of a table is reported", () => {
  const rows = [
    ["Season 2027"],
    [...HEADER, "paid", ""],
    [...STAY, "100", "stray"],
    ["Total", "", "", "", "100"],
  ];
  const sheets = ["June", "July"].map((name) => ({ name, rows }));
  expect(readTable(sheets, bookingColumns, company, {})).toMatchObject({
    rows: [{ row: 3 }],
    errors: [],
    unknownColumns: ["column F"],
    notes: [expect.stringMatching(/"July"/), expect.stringMatching(/^Row 4/)],
  });
  expect(read([[...HEADER, "Paid", "paid amount"], STAY]).errors).toEqual([
    { row: 1, message: expect.stringContaining("both mean paid") },
  ]);
});

test("only rows that clash are named, and without them no clash is left", () => {
  const stay = fc
    .tuple(fc.constantFrom("a", "b"), fc.nat(60), fc.nat(20))
    .map(([yachtId, day, nights]) => ({
      yachtId,
      status: "confirmed" as const,
      startDate: addDays("2027-06-01", day),
      endDate: addDays("2027-06-02", day + nights),
    }));
  const clash = (a, b) => a !== b && a.yachtId === b.yachtId && overlaps(a, b);
  fc.assert(
    fc.property(fc.array(stay), fc.array(stay), (wanted, others) => {
      const saved = others.filter((a) => !others.some((b) => clash(a, b)));
      const rows = wanted.map((one, index) => ({ ...one, row: index + 2 }));
      const named = new Set(rowClashes(rows, saved).map(({ row }) => row));
      const all = [...saved, ...rows];
      const left = [...saved, ...rows.filter(({ row }) => !named.has(row))];
      for (const one of rows)
        if (named.has(one.row))
          expect(all.some((b) => clash(one, b))).toBe(true);
        else expect(left.some((b) => clash(one, b))).toBe(false);
    }),
    { seed: 1, numRuns: 500 },
  );
});
