import { newAgent } from "@yacht-charter/test-kit/agents";
import { refusalOf } from "@yacht-charter/test-kit/people";
import { expect, test } from "vitest";
import { useServer } from "./support/test-server.ts";

const server = useServer();
const between = (startDate, endDate) => ({ startDate, endDate });
const HIGH = {
  name: "High",
  ...between("2027-07-03", "2027-08-28"),
  weeklyPrice: 7000,
};

async function fleet() {
  const owner = await server.operator();
  const aurora = await owner.addYacht();
  const bonaca = await owner.addYacht({
    name: "Bonaca",
    type: "monohull",
    base: "Pula",
    berths: 6,
    weeklyPrice: 2800,
  });
  const params = { id: aurora.id };
  await owner.api.call("setSeasons", { params, body: { items: [HIGH] } });
  await owner.book(aurora, {
    ...between("2027-06-05", "2027-06-12"),
    clientPhone: "+385 91 555 0142",
  });
  await owner.book(aurora, {
    ...between("2027-06-12", "2027-06-19"),
    status: "option",
    clientName: "Rossi",
    embarkPort: "Hvar",
  });
  await owner.book(aurora, {
    ...between("2027-06-19", "2027-06-29"),
    status: "blocked",
    notes: "Sail repair",
  });
  const weeks = async ({ api }) =>
    (
      await api.call("listYachtWeeks", {
        params,
        query: { from: "2027-06-09", count: 5 },
      })
    ).items;
  return { owner, aurora, bonaca, params, weeks };
}

test("availability gives the free yachts that suit, at season prices", async () => {
  const { owner, aurora, bonaca } = await fleet();
  const free = async (from, to, wishes = {}) =>
    (
      await owner.api.call("getAvailability", {
        query: { from, to, ...wishes },
      })
    ).items;
  const small = { yachtId: bonaca.id, price: 2800 };
  const large = { yachtId: aurora.id, price: 3 * 1000 + 4 * 800 };
  expect(await free("2027-06-04", "2027-06-11")).toEqual([small]);
  expect(await free("2027-05-29", "2027-06-05")).toHaveLength(2);
  expect(await free("2027-06-29", "2027-07-06")).toEqual([small, large]);
  expect(await free("2027-06-29", "2027-07-06", { guests: 8 })).toEqual([
    large,
  ]);
  expect(
    await free("2027-06-29", "2027-07-06", { base: "pula", type: "monohull" }),
  ).toEqual([small]);
  for (const to of ["2027-06-29", "2027-06-01", "2030-01-01"])
    expect(
      (await refusalOf(free("2027-06-29", to))).details.fields,
    ).toHaveProperty("to");
});

test("weeks, sales and the day list tell the operator who holds what", async () => {
  const { owner, params, weeks } = await fleet();
  expect(await weeks(owner)).toMatchObject([
    {
      startDate: "2027-06-05",
      status: "confirmed",
      price: 5600,
      stays: [{ clientName: "Novak" }],
    },
    { status: "option" },
    { status: "blocked" },
    { status: "partial" },
    { status: "free", price: 7000, season: "High", stays: [] },
  ]);
  expect(await owner.api.call("getYachtSales", { params })).toEqual({
    weeksSold: 1,
    weeksOffered: 51,
    bookedValue: 9000,
    nextFreeWeek: "2027-03-13",
  });
  const day = async (date) =>
    (await owner.api.call("listHandovers", { query: { date } })).items;
  expect(await day("2027-06-12")).toMatchObject([
    { port: "Hvar", kind: "departure", time: "17:00", clientName: "Rossi" },
    {
      port: "Split",
      kind: "return",
      time: "09:00",
      clientPhone: "+385 91 555 0142",
      balanceDue: 9000,
    },
  ]);
  expect(await day("2027-06-29")).toEqual([]);
});

test("an agent learns only which nights are taken", async () => {
  const { owner, bonaca, params, weeks } = await fleet();
  const agent = await newAgent(server, owner);
  const seen = await weeks(agent);
  expect(seen.map(({ status }) => status)).toEqual([
    "booked",
    "option",
    "booked",
    "partial",
    "free",
  ]);
  expect(JSON.stringify(seen)).not.toMatch(
    /Novak|Rossi|repair|blocked|confirmed|"id"|total/,
  );
  expect(
    (await refusalOf(agent.api.call("getYachtSales", { params }))).status,
  ).toBe(403);
  expect((await refusalOf(agent.api.call("listHandovers", {}))).status).toBe(
    403,
  );

  await owner.api.call("updateYacht", {
    params: { id: bonaca.id },
    body: { active: false },
  });
  expect(
    (
      await refusalOf(
        agent.api.call("listYachtWeeks", { params: { id: bonaca.id } }),
      )
    ).status,
  ).toBe(404);
});

test("seasons are copied to all chosen yachts or to none", async () => {
  const { owner, bonaca, params } = await fleet();
  const target = { params: { id: bonaca.id } };
  const own = {
    name: "Early",
    ...between("2027-06-05", "2027-07-10"),
    weeklyPrice: 3000,
  };
  await owner.api.call("setSeasons", { ...target, body: { items: [own] } });
  const copy = (yachtIds) =>
    owner.api.call("copySeasons", {
      params,
      body: { yachtIds, proportional: true },
    });
  const seasons = async () =>
    (await owner.api.call("getYacht", target)).seasons;

  const foreign = await (await server.operator()).addYacht();
  expect((await refusalOf(copy([bonaca.id, foreign.id]))).status).toBe(404);
  expect(await seasons()).toEqual([own]);
  await copy([bonaca.id]);
  expect(await seasons()).toEqual([
    { ...own, endDate: HIGH.startDate },
    { ...HIGH, weeklyPrice: 3500 },
  ]);
});
