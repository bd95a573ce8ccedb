import { expect } from "vitest";
import { about, fleet, JUNE, payment, TODAY } from "./fleet.ts";

export const agentStories = {
  async "check 8: an agent sees and hears only that dates are taken, until revoked"(
    visit,
  ) {
    const { owner, company, yacht, stay, book, addAgent } = await fleet(visit);
    const agent = await addAgent();
    const live = await agent.listen(company.id);
    const booking = await book();
    await owner.call("recordPayment", payment(booking.invoices[0], 2000));
    await owner.call("updateYacht", about(yacht, { body: { cabins: 5 } }));
    expect(await live.eventsBefore("yacht.changed")).toEqual([
      { type: "availability.changed", yachtId: yacht.id },
    ]);

    const taken = {
      yachtId: yacht.id,
      startDate: "2027-06-01",
      endDate: "2027-06-08",
      status: "booked",
    };
    expect((await agent.call("listBookings", { query: JUNE })).items).toEqual([
      taken,
    ]);
    expect(await agent.refused("getBooking", about(booking))).toBe(
      "404 not_found",
    );
    expect(await agent.refused("createBooking", stay(5, 12))).toBe(
      "409 booking_clash",
    );

    await owner.call("revokeAgent", about(agent.link));
    await live.accessLost();
    expect(await agent.refused("listYachts")).toBe("403 forbidden");
  },

  async "an agent's request is an option at list price, which only the operator confirms"(
    visit,
  ) {
    const { owner, stay, addAgent } = await fleet(visit);
    const agent = await addAgent();
    await owner.call(
      "updateAgent",
      about(agent.link, { body: { maxOpenOptions: 1 } }),
    );
    const withdrawn = await agent.call("createBooking", stay(1, 8));
    expect(withdrawn).toMatchObject({
      status: "option",
      total: 5600,
      commission: 560,
    });
    expect(await agent.refused("createBooking", stay(8, 15))).toBe(
      "422 option_limit",
    );
    await agent.call("cancelBooking", about(withdrawn, { body: {} }));

    const request = await agent.call("createBooking", stay(8, 15));
    expect((await owner.call("listAgentRequests")).count).toBe(1);
    expect(await agent.refused("confirmBooking", about(request))).toBe(
      "403 forbidden",
    );
    await owner.call("confirmBooking", about(request));
    expect(
      await agent.refused("cancelBooking", about(request, { body: {} })),
    ).toBe("403 forbidden");
    expect((await agent.call("listBookings")).items).toHaveLength(2);

    await agent.call("leaveCompany");
    expect((await owner.call("listAgents")).items).toMatchObject([
      { status: "revoked", bookedValue: 5600 },
    ]);
  },

  async "check 10: performance adds up, and both sides see the same commission"(
    visit,
  ) {
    const { owner, book, addAgent } = await fleet(visit);
    const agent = await addAgent();
    const { link } = agent;
    await book(1, 8, { agentLinkId: link.id });
    await book(8, 15, {
      agentLinkId: link.id,
      basePrice: 6000,
      discountPct: 0,
    });
    await book(15, 22);
    const payout = (amount) =>
      owner.call(
        "recordPayout",
        about(link, { body: { amount, date: TODAY } }),
      );
    await owner.call(
      "reversePayout",
      about(await payout(50), { body: { reason: "Mistyped" } }),
    );
    await payout(500);

    for (const viewer of [owner, agent]) {
      expect(
        await viewer.call("getAgentPerformance", about(link)),
      ).toMatchObject({
        bookedValue: 15_000,
        commission: 1500,
        commissionOwed: 1000,
      });
      expect(
        (await viewer.call("listAgentBookings", about(link))).items,
      ).toHaveLength(2);
      expect(
        (await viewer.call("listPayouts", about(link))).items,
      ).toHaveLength(3);
      await viewer.call("getStatementPdf", about(link));
      await viewer.call("getStatementCsv", about(link));
    }
    expect((await owner.call("listAgents")).fleetBookedValue).toBe(24_000);
  },
};
