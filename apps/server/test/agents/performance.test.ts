import {
  addDays,
  bookingGroups,
  chartMonths,
  isInGroup,
  periodOfMonth,
  sum,
} from "@yacht-charter/rules";
import { newAgent } from "@yacht-charter/test-kit/agents";
import { listen } from "@yacht-charter/test-kit/live";
import { refusalOf } from "@yacht-charter/test-kit/people";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { useServer } from "../support/test-server.ts";
import { agency } from "./agency.ts";

const server = useServer();

describe("figures", () => {
  test("check 10: only confirmed bookings count", async () => {
    const { sell, cancel, figures } = await agency(server);
    expect(await figures()).toMatchObject({
      bookedValue: 0,
      averageBooking: null,
      standing: { rank: null, sharePct: null },
    });
    await sell(9000);
    await sell(6000);
    await sell(5000, { status: "option" });
    await cancel(await sell(4000));
    expect(await figures()).toMatchObject({
      bookingsCount: 2,
      bookedValue: 15_000,
      commission: 1500,
      commissionOwed: 1500,
      averageBooking: 7500,
      openOptions: 1,
      openOptionsValue: 5000,
      cancellations: 1,
      cancelledValue: 4000,
      optionsClosed: 0,
    });
  });

  test("a confirmation at 00:30 local time on 1 February counts in February", async () => {
    server.clock.set("2027-01-31T12:00:00Z");
    const { sell, confirm, figures } = await agency(server);
    const option = await sell(9000, { status: "option" });
    server.clock.set("2027-01-31T23:30:00Z");
    await confirm(option);
    const { months } = await figures();
    expect(months).toHaveLength(12);
    expect(months[0].month).toBe("2026-03");
    expect(months.slice(-2)).toEqual([
      { month: "2027-01", bookedValue: 0, bookingsCount: 0 },
      { month: "2027-02", bookedValue: 9000, bookingsCount: 1 },
    ]);
  });

  test("a year in progress is compared with the same dates a year before", async () => {
    const { sell, figures } = await agency(server);
    for (const [day, price] of [
      ["2026-03-10", 4000],
      ["2026-03-11", 50_000],
      ["2027-03-10", 5000],
    ] as const) {
      server.clock.set(`${day}T09:00:00Z`);
      await sell(price);
    }
    const year = await figures({ from: "2027-01-01", to: "2027-12-31" });
    expect(year).toMatchObject({ commission: 500, commissionOwed: 5900 });
    expect(year.yearOnYear).toEqual({
      current: { from: "2027-01-01", to: "2027-03-10", bookedValue: 5000 },
      previous: { from: "2026-01-01", to: "2026-03-10", bookedValue: 4000 },
      changePct: 25,
    });
    const backwards = figures({ from: "2027-02-01", to: "2027-01-01" });
    expect((await refusalOf(backwards)).details.fields).toHaveProperty("to");
  });

  test("agents are ranked beside direct sales, and equals share a place", async () => {
    const { owner, sell, pay, figures } = await agency(server);
    const add = async (name) =>
      (await newAgent(server, owner, { name })).agentLinkId;
    await sell(2000);
    await sell(5000, { agentLinkId: await add("Zephyr") });
    await sell(5000, { agentLinkId: await add("Azure") });
    await add("Idle");
    await sell(8000, { agentLinkId: null });
    await pay(50);

    const { items, direct } = await owner.api.call("listAgents");
    expect(items.map((a) => [a.name, a.rank, a.commissionOwed])).toEqual([
      ["Azure", 1, 500],
      ["Zephyr", 1, 500],
      ["Blue Horizon", 3, 150],
      ["Idle", null, 0],
    ]);
    expect(direct).toEqual({
      bookingsCount: 1,
      bookedValue: 8000,
      sharePct: 40,
    });
    expect((await figures()).standing).toEqual({
      rank: 3,
      agentCount: 4,
      sharePct: 10,
      fleetBookedValue: 20_000,
    });
    const before = await owner.api.call("listAgents", {
      query: { to: "2027-03-09" },
    });
    expect(before.fleetBookedValue).toBe(0);
    expect(sum(before.items.map((a) => a.commissionOwed))).toBe(1150);
  });

  test("bookings that change agents and are cancelled at once leave the sums right", async () => {
    const { owner, params, sell, cancel } = await agency(server);
    const rival = await newAgent(server, owner, { name: "Rival" });
    const agents = [params.id, rival.agentLinkId];
    await Promise.all(
      Array.from({ length: 8 }, async (_, n) => {
        const booking = await sell(1000 * 2 ** n, {
          agentLinkId: agents[n % 2],
        });
        await owner.api.call("editBooking", {
          params: { id: booking.id },
          body: { version: booking.version, agentLinkId: agents[(n + 1) % 2] },
        });
        if (n >= 4) await cancel(booking);
      }),
    );
    expect((await owner.api.call("listAgents")).items).toMatchObject([
      { name: "Blue Horizon", bookingsCount: 2, bookedValue: 10_000 },
      { name: "Rival", bookingsCount: 2, bookedValue: 5000 },
    ]);
  });

  test("over a random history, each figure equals the bookings that it lists, and both follow the rules", async () => {
    const { owner, params, sell, confirm, cancel, figures } =
      await agency(server);
    const edit =
      (changes) =>
      ({ id, version }) =>
        owner.api.call("editBooking", {
          params: { id },
          body: { version, ...changes },
        });
    const rival = await newAgent(server, owner, { name: "Rival" });
    const stories = fc.sample(
      fc.record({
        direct: fc.constantFrom(false, false, false, true),
        cents: fc.integer({ min: 100_000, max: 2_000_000 }),
        status: fc.constantFrom("option", "confirmed"),
        fate: fc.subarray([
          confirm,
          edit({ agentLinkId: rival.agentLinkId }),
          edit({ basePrice: 20_000.01 }),
          edit({ agentLinkId: null }),
          edit({ agentLinkId: params.id, commissionPct: 7.5 }),
          cancel,
        ]),
      }),
      { seed: 5, numRuns: 36 },
    );
    let day = "2025-12-01";
    const passDays = (days) =>
      server.clock.set(`${(day = addDays(day, days))}T09:00:00Z`);
    const bookings = [];
    for (const { direct, cents, status, fate } of stories) {
      passDays(9);
      let booking = await sell(cents / 100, {
        status,
        ...(direct ? { agentLinkId: null } : { commissionPct: 12.35 }),
        optionExpiresAt: "2030-01-01T00:00:00Z",
      });
      for (const step of fate) {
        passDays(2);
        booking = await step(booking);
      }
      bookings.push(booking);
    }

    async function listed(query) {
      const ids = [];
      let cursor;
      do {
        const page = await owner.api.call("listAgentBookings", {
          params,
          query: { ...query, cursor, limit: 4 },
        });
        ids.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return ids.sort();
    }
    const within = (group, period, seller = params.id) =>
      bookings.filter(
        (booking) =>
          booking.agentLinkId === seller && isInGroup(group, period, booking),
      );
    const valueOf = (group, period, amount = "total", seller = params.id) =>
      sum(within(group, period, seller).map((booking) => booking[amount]));

    for (const group of bookingGroups)
      expect(within(group, {}), group).not.toEqual([]);
    const onABookingsDay = within("confirmed", {})[3].confirmedOn;
    for (const period of [
      {},
      { from: onABookingsDay },
      { to: onABookingsDay },
      { from: "2026-04-01", to: "2026-09-30" },
      { from: "2026-01-01", to: "2026-12-31" },
      { from: "2027-01-01" },
    ]) {
      const count = (group) => within(group, period).length;
      expect(await figures(period)).toMatchObject({
        bookingsCount: count("confirmed"),
        bookedValue: valueOf("confirmed", period),
        commission: valueOf("confirmed", period, "commission"),
        optionsWon: count("won"),
        optionsClosed: count("won") + count("lost"),
        cancellations: count("cancelled"),
        cancelledValue: valueOf("cancelled", period),
        openOptions: count("open"),
        months: chartMonths(day).map((month) => ({
          month,
          bookedValue: valueOf("confirmed", periodOfMonth(month)),
        })),
      });
      const { items, direct } = await owner.api.call("listAgents", {
        query: period,
      });
      for (const { id = null, bookedValue } of [...items, direct])
        expect(bookedValue).toBe(valueOf("confirmed", period, "total", id));
      for (const group of bookingGroups)
        expect(await listed({ ...period, group })).toEqual(
          within(group, period)
            .map(({ id }) => id)
            .sort(),
        );
    }
  });
});

describe("payouts", () => {
  test("lower what is owed, reach the agent live, and are reversed once", async () => {
    const { owner, agent, sell, pay, reverse, figures } = await agency(server);
    await sell(9000);
    const live = await listen(server.url, agent, owner.company.id);
    const payout = await pay(400.1, "2027-02-28");
    await live.heard("agent.changed");
    live.socket.close();
    expect(await figures({ from: "2027-03-01" })).toMatchObject({
      paidOut: 0,
      commissionOwed: 499.9,
    });

    const outcomes = await Promise.allSettled(
      Array.from({ length: 5 }, () => reverse(payout)),
    );
    const done = outcomes.filter(({ status }) => status === "fulfilled");
    expect(done).toMatchObject([
      { value: { amount: -400.1, reversesId: payout.id } },
    ]);
    expect(await figures()).toMatchObject({ paidOut: 0, commissionOwed: 900 });

    for (const refused of [
      () => reverse(done[0].value),
      () => pay(10, "2027-03-11"),
      () => pay(0),
      () => pay(1.005),
    ])
      expect((await refusalOf(refused())).status).toBe(422);
  });

  test("after a cancellation the agent can owe", async () => {
    const { sell, pay, cancel, figures } = await agency(server);
    const booking = await sell(9000);
    await pay(900);
    await cancel(booking);
    expect((await figures()).commissionOwed).toBe(-900);
  });

  test("commission that was kept reverses together with its payment", async () => {
    const { owner, params, sell, reverse, figures } = await agency(server);
    const { id, invoices } = await sell(9000);
    await owner.api.call("recordPayment", {
      body: {
        invoiceId: invoices[0].id,
        amount: 3600,
        commissionKept: 900,
        date: "2027-03-10",
        method: "bank_transfer",
      },
    });
    expect(await figures()).toMatchObject({ paidOut: 900, commissionOwed: 0 });

    const { items } = await owner.api.call("listPayouts", { params });
    expect(await reverse(items[0])).toMatchObject({ amount: -900 });
    expect(await figures()).toMatchObject({ commissionOwed: 900 });
    expect(
      await owner.api.call("getBooking", { params: { id } }),
    ).toMatchObject({ paidAmount: 0, invoices: [{ status: "issued" }] });
    expect((await refusalOf(reverse(items[0]))).code).toBe("wrong_status");
  });
});
