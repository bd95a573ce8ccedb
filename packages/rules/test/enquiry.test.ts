import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  addDays,
  charterHints,
  daysBetween,
  nearestFreeDates,
  nextChangeover,
  nightsOf,
  overlaps,
  requoted,
  returningClients,
  shortenedToFit,
  similarYachts,
  usualGuests,
  weeksFrom,
} from "../src/index.ts";

const yacht = (id, changes = {}) => ({
  id,
  name: id,
  type: "catamaran",
  base: "Split",
  berths: 10,
  cabins: 4,
  changeoverDay: 6,
  weeklyPrice: 5600,
  seasons: [],
  ...changes,
});
const aurora = yacht("aurora");
const SATURDAY = "2027-07-10";
const week = weeksFrom(SATURDAY);

describe("alternatives", () => {
  test("other yachts come by base, then type, then nearness in price", () => {
    const fleet = [
      aurora,
      yacht("elsewhere", { base: "Pula" }),
      yacht("monohull", { type: "monohull" }),
      yacht("cheap", { weeklyPrice: 3000 }),
      yacht("twin", { weeklyPrice: 5700, base: "SPLIT" }),
      yacht("taken"),
    ];
    const offers = fleet.slice(0, -1).map(({ id }) => ({ yachtId: id }));
    expect(
      similarYachts(aurora, week, fleet, offers).map(({ id }) => id),
    ).toEqual(["twin", "cheap", "monohull", "elsewhere"]);
  });

  test("a changeover week moves by whole weeks, and never into the past", () => {
    const stays = [{ startDate: SATURDAY, endDate: "2027-07-19" }];
    const from = (startDate) =>
      nearestFreeDates(aurora, week, stays, {
        startDate,
        endDate: "2028-01-01",
      });
    expect(from("2027-07-03")).toEqual([
      weeksFrom("2027-07-03"),
      weeksFrom("2027-07-24"),
    ]);
    expect(from("2027-07-04")).toEqual([weeksFrom("2027-07-24")]);
    expect(from("2027-08-01")).toEqual([weeksFrom("2027-08-07")]);
  });

  test("other dates are the nearest that a night-by-night search finds", () => {
    const range = (first, nights) => ({
      startDate: addDays(SATURDAY, first),
      endDate: addDays(SATURDAY, first + nights),
    });
    const stay = fc
      .tuple(fc.integer({ min: 0, max: 50 }), fc.integer({ min: 1, max: 6 }))
      .map(([first, nights]) => range(first, nights));
    const within = range(0, 60);
    fc.assert(
      fc.property(stay, fc.array(stay, { maxLength: 12 }), (wanted, stays) => {
        const nights = nightsOf(wanted);
        const free = Array.from({ length: 61 - nights }, (_, first) =>
          range(first, nights),
        ).filter((dates) => !stays.some((other) => overlaps(other, dates)));
        const distance = ({ startDate }) =>
          Math.abs(daysBetween(wanted.startDate, startDate));
        const expected = [
          free.find(({ startDate }) => startDate > wanted.startDate),
          free.findLast(({ startDate }) => startDate < wanted.startDate),
        ].filter(Boolean);
        expect(nearestFreeDates(aurora, wanted, stays, within)).toEqual(
          expected.sort((a, b) => distance(a) - distance(b)),
        );
      }),
      { seed: 4 },
    );
  });

  test("a stay is shortened only where its first nights are free", () => {
    const before = (startDate) => shortenedToFit(week, [weeksFrom(startDate)]);
    expect(before("2027-07-14")).toEqual({
      startDate: SATURDAY,
      endDate: "2027-07-14",
    });
    expect(before(SATURDAY)).toBeUndefined();
    expect(before("2027-07-05")).toBeUndefined();
    expect(before("2027-07-17")).toBeUndefined();
  });
});

describe("hints", () => {
  const hints = (changes, stays = []) =>
    charterHints(
      {
        startDate: SATURDAY,
        embarkPort: "",
        guests: 9,
        skipper: true,
        ...changes,
      },
      aurora,
      stays,
      "2027-07-01",
    );

  test("an ordinary charter gets none", () => {
    expect(hints({})).toEqual([]);
    expect(hints({ guests: 10, skipper: false })).toEqual([]);
  });

  test("a past start, another weekday and a skipper with no berth each get one", () => {
    expect(
      hints({ startDate: "2027-06-30", guests: 10 }).map(({ kind }) => kind),
    ).toEqual(["start_passed", "off_changeover", "no_skipper_berth"]);
  });

  test("the yacht lies where its last charter ended, whatever is blocked since", () => {
    const stays = [
      {
        ...weeksFrom("2027-06-19"),
        status: "confirmed",
        disembarkPort: "Split",
      },
      {
        ...weeksFrom("2027-06-26"),
        status: "option",
        disembarkPort: "Šibenik",
      },
      { ...weeksFrom("2027-07-03"), status: "blocked", disembarkPort: "Split" },
      {
        ...weeksFrom("2027-07-17"),
        status: "confirmed",
        disembarkPort: "Pula",
      },
    ];
    expect(hints({}, stays)).toEqual([
      { kind: "other_port", port: "Šibenik", since: "2027-07-03" },
    ]);
    expect(hints({ embarkPort: "sibenik" }, stays)).toEqual([]);
  });
});

describe("a quote", () => {
  const quote = {
    ...week,
    yachtId: "aurora",
    guests: 8,
    guestsFixed: false,
    embarkPort: "Split",
    disembarkPort: "Dubrovnik",
    basePrice: 5600,
    priceFixed: false,
    extras: [
      {
        label: "Tourist tax",
        amount: 74.48,
        unit: "person_night",
        unitPrice: 1.33,
      },
      { label: "Flowers", amount: 40 },
    ],
  };
  const small = yacht("small", {
    base: "Pula",
    berths: 6,
    cabins: 2,
    weeklyPrice: 2100,
  });
  const moved = (changes) =>
    requoted({ ...quote, ...changes }, weeksFrom(SATURDAY, 2), {
      from: aurora,
      to: small,
    });

  test("its defaults follow the yacht and the dates", () => {
    expect(moved({})).toMatchObject({
      yachtId: "small",
      basePrice: 4200,
      guests: 4,
      embarkPort: "Pula",
      extras: [{ amount: 74.48 }, { amount: 40 }],
    });
  });

  test("what a person entered stays", () => {
    expect(moved({ priceFixed: true, guestsFixed: true })).toMatchObject({
      basePrice: 5600,
      guests: 8,
      disembarkPort: "Dubrovnik",
      extras: [{ amount: 148.96 }, { amount: 40 }],
    });
  });

  test("it starts on the next changeover day, with two to a cabin", () => {
    expect(nextChangeover(SATURDAY, 6)).toBe(SATURDAY);
    expect(nextChangeover("2027-07-11", 6)).toBe("2027-07-17");
    expect(
      [aurora, { berths: 5, cabins: 3 }, { berths: 1, cabins: 0 }].map(
        usualGuests,
      ),
    ).toEqual([8, 5, 1]);
  });
});

test("namesakes stay apart, and a booking without contacts hides behind one that has them", () => {
  const booking = (clientName, clientEmail = "") => ({
    clientName,
    clientEmail,
    clientPhone: "",
    nationality: "",
    billToName: "",
    billToAddress: "",
    billToTaxId: "",
    startDate: SATURDAY,
  });
  const [bare, first, again, namesake, other] = [
    booking("Ana Novak"),
    booking("Ana Novák", "ana@example.com"),
    booking("ana novak", "ANA@example.com"),
    booking("Ana Novak", "novak@example.org"),
    booking("Ivo Novak"),
  ];
  expect(
    returningClients([bare, first, again, namesake, other], "nov"),
  ).toEqual([first, namesake, other]);
});
