import { SAMPLE_YACHT } from "@yacht-charter/test-kit/samples";
import { expect } from "vitest";
import { about, fleet, JUNE } from "./fleet.ts";

export const bookingStories = {
  async "checks 2, 3 and 4: a booking is invoiced, an overlap refused, a changeover allowed"(
    visit,
  ) {
    const { owner, yacht, stay, book } = await fleet(visit);
    const booking = await book();
    expect(booking).toMatchObject({
      total: 9000,
      invoices: [{ amount: 4500, dueDate: "2027-03-17" }],
    });
    await expect(book(5, 12)).rejects.toMatchObject({
      status: 409,
      message: expect.stringContaining("Novak"),
      details: { booking: { id: booking.id } },
    });
    const next = await book(8, 15, { clientName: "Rossi" });
    await book(20, 22, { status: "blocked", notes: "Sail repair" });
    for (const bad of [
      stay(28, 28),
      stay(23, 28, { guests: 11 }),
      stay(23, 28, { basePrice: -1 }),
    ])
      expect(await owner.refused("createBooking", bad)).toBe(
        "422 invalid_input",
      );

    const edit = (changes) => about(next, { body: { version: 1, ...changes } });
    expect(
      await owner.refused("editBooking", edit({ startDate: "2027-06-07" })),
    ).toBe("409 booking_clash");
    await owner.call("editBooking", edit({ endDate: "2027-06-16" }));
    expect(await owner.refused("editBooking", edit({ guests: 2 }))).toBe(
      "409 stale_version",
    );

    const list = (query) => owner.call("listBookings", { query });
    expect((await list(JUNE)).items).toHaveLength(3);
    expect((await list({ q: "NOVAK" })).items).toMatchObject([
      { id: booking.id },
    ]);
    const { nextCursor: cursor } = await list({ limit: 2 });
    expect(await list({ limit: 2, cursor })).toMatchObject({
      items: [{ id: booking.id }],
      nextCursor: null,
    });
    expect(
      (await owner.call("listYachtStays", about(yacht, { query: JUNE }))).items,
    ).toHaveLength(3);
    expect(await owner.refused("getBooking", about({ id: "B-0001" }))).toBe(
      "404 not_found",
    );
  },

  async "check 9: the daily job frees a lapsed option, and leaves a confirmed one"(
    visit,
  ) {
    const { owner, book } = await fleet(visit);
    const lapsing = await book(1, 8, { status: "option" });
    const won = await book(8, 15, {
      status: "option",
      optionExpiresAt: "2027-03-11T09:00:00Z",
    });
    expect(lapsing.invoices).toMatchObject([
      { status: "draft", amount: 9000, number: null },
    ]);
    expect(
      (await owner.call("listBookings", { query: { order: "expiry" } }))
        .items[0].id,
    ).toBe(won.id);
    const confirmed = await owner.call("confirmBooking", about(won));
    expect(await owner.call("confirmBooking", about(won))).toEqual(confirmed);

    visit.backend.setNow("2027-03-14T09:00:00Z");
    await visit.backend.runDailyJob();
    expect((await owner.call("getBooking", about(lapsing))).status).toBe(
      "cancelled",
    );
    expect(
      (await owner.call("listBookings", { query: JUNE })).items,
    ).toMatchObject([{ id: won.id }]);
    expect((await book(1, 8)).invoices[0].number).toBe("ADR-2027-0002");
  },

  async "a yacht with future bookings is deactivated rather than deleted"(
    visit,
  ) {
    const { owner, yacht, stay, book } = await fleet(visit);
    const booking = await book();
    expect(await owner.refused("deleteYacht", about(yacht))).toBe(
      "409 yacht_has_bookings",
    );
    expect(
      await owner.refused("updateYacht", about(yacht, { body: { berths: 4 } })),
    ).toBe("422 invalid_input");
    await owner.call(
      "updateYacht",
      about(yacht, { body: { active: false, name: "Bura" } }),
    );
    expect(await owner.refused("createBooking", stay(8, 15))).toBe(
      "422 yacht_inactive",
    );

    visit.backend.setNow("2027-07-01T09:00:00Z");
    await owner.call("deleteYacht", about(yacht));
    expect((await owner.call("listYachts")).items).toEqual([]);
    expect(await owner.refused("getYacht", about(yacht))).toBe("404 not_found");
    const edit = (changes) =>
      about(booking, { body: { version: 1, ...changes } });
    expect(
      await owner.refused("editBooking", edit({ endDate: "2027-07-03" })),
    ).toBe("422 yacht_inactive");
    await owner.call("editBooking", edit({ guests: 5 }));
    expect(await owner.refused("createBooking", stay(8, 15))).toBe(
      "404 not_found",
    );
    expect((await owner.call("getBooking", about(booking))).yachtName).toBe(
      "Bura",
    );
    await owner.call("listBookings", { query: JUNE });
  },

  async "seasons price the weeks, free yachts and the desk's lists"(visit) {
    const { owner, yacht, book } = await fleet(visit);
    const other = await owner.call("createYacht", {
      body: { ...SAMPLE_YACHT, name: "Bura" },
    });
    const high = {
      name: "High",
      startDate: "2027-06-12",
      endDate: "2027-09-04",
      weeklyPrice: 7000,
    };
    const seasons = (...items) => about(yacht, { body: { items } });
    expect(await owner.refused("setSeasons", seasons(high, high))).toBe(
      "422 invalid_input",
    );
    await owner.call("setSeasons", seasons(high));
    await owner.call(
      "copySeasons",
      about(yacht, { body: { yachtIds: [other.id] } }),
    );
    await book(5, 12);

    const weeks = await owner.call(
      "listYachtWeeks",
      about(yacht, { query: { from: "2027-06-07", count: 2 } }),
    );
    expect(weeks.items).toMatchObject([
      { startDate: "2027-06-05", status: "confirmed", price: 5600 },
      { status: "free", price: 7000 },
    ]);
    const free = await owner.call("getAvailability", {
      query: { from: "2027-06-11", to: "2027-06-18" },
    });
    expect(free.items).toEqual([{ yachtId: other.id, price: 6800 }]);
    expect((await owner.call("getYachtSales", about(yacht))).bookedValue).toBe(
      9000,
    );
    expect(
      (await owner.call("listHandovers", { query: { date: "2027-06-05" } }))
        .items,
    ).toHaveLength(1);
    expect(
      (await owner.call("suggestClients", { query: { q: "nov" } })).items,
    ).toHaveLength(1);
  },
};
