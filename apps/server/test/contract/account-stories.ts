import { SAMPLE_COMPANY } from "@yacht-charter/test-kit/samples";
import { expect } from "vitest";
import { about, fleet } from "./fleet.ts";

export const accountStories = {
  async "a code works once, a stale token is refreshed, and sign-out ends that"(
    visit,
  ) {
    const device = visit.device();
    const email = visit.emailOf("ana");
    expect(await device.refused("getMe")).toBe("401 unauthorized");
    expect(
      await device.refused("requestCode", { body: { email: "ana" } }),
    ).toBe("422 invalid_input");
    await device.call("requestCode", { body: { email } });
    const code = await visit.backend.codeFor(email);
    const wrong = code === "999999" ? "999998" : "999999";
    expect(
      await device.refused("verifyCode", { body: { email, code: wrong } }),
    ).toBe("401 unauthorized");
    const { refreshToken } = await device.call("verifyCode", {
      body: { email, code },
    });
    expect(await device.refused("verifyCode", { body: { email, code } })).toBe(
      "401 unauthorized",
    );

    device.tokens.set({ accessToken: "stale", refreshToken });
    expect(await device.call("getMe")).toMatchObject({ email, companies: [] });
    expect(await device.refused("listYachts")).toBe("403 forbidden");
    await device.call("signOut", { body: { refreshToken } });
    expect(
      await device.refused("refreshTokens", { body: { refreshToken } }),
    ).toBe("401 unauthorized");
  },

  async "settings change within their rules, and fill an issued invoice's blanks"(
    visit,
  ) {
    const { owner, company, book } = await fleet(visit);
    const [deposit] = (await book()).invoices;
    for (const body of [
      { currency: "USD" },
      { nextInvoiceSeq: 1 },
      { iban: "HR00" },
    ])
      expect(await owner.refused("updateCompany", { body })).toBe(
        "422 invalid_input",
      );
    await owner.call("updateCompany", {
      body: { nextInvoiceSeq: 41, taxId: "HR123" },
    });
    expect((await book(8, 15)).invoices[0].number).toBe("ADR-2027-0041");
    expect(
      (await owner.call("getInvoice", about(deposit))).snapshot.seller.taxId,
    ).toBe("HR123");

    visit.backend.setNow("2027-03-10T10:00:00Z");
    const founding = {
      body: { ...SAMPLE_COMPANY, name: "Aegean Blue" },
      idempotencyKey: "once",
    };
    const second = await owner.call("createCompany", founding);
    expect(await owner.call("createCompany", founding)).toEqual(second);
    expect((await owner.call("getMe")).companies).toHaveLength(2);
    expect(await owner.refused("getCompany")).toBe("422 invalid_input");
    expect(
      await owner.call("getCompany", { companyId: company.id }),
    ).toMatchObject({ currencyLocked: true });
    expect(
      await owner.refused(
        "getInvoice",
        about(deposit, { companyId: second.id }),
      ),
    ).toBe("404 not_found");
  },

  async "members are invited, promoted and removed, and one owner stays"(
    visit,
  ) {
    const { owner, company } = await fleet(visit);
    const invite = (name) => ({ body: { email: visit.emailOf(name) } });
    visit.backend.setMailFails(true);
    const member = await owner.call("inviteMember", invite("staff"));
    expect(member).toMatchObject({
      status: "invited",
      role: "staff",
      delivery: "failed",
    });
    visit.backend.setMailFails(false);
    const staff = await visit.signIn("staff");
    expect(await owner.refused("inviteMember", invite("staff"))).toBe(
      "422 invalid_input",
    );
    expect(await staff.refused("listMembers")).toBe("403 forbidden");
    expect(
      await staff.refused("updateCompany", { body: { bic: "ZABAHR2X" } }),
    ).toBe("403 forbidden");

    const [founder] = (await owner.call("listMembers")).items;
    const toStaff = { body: { role: "staff" } };
    expect(
      await owner.refused("changeMemberRole", about(founder, toStaff)),
    ).toBe("422 last_owner");
    expect(await owner.refused("removeMember", about(founder))).toBe(
      "422 last_owner",
    );
    expect(await owner.refused("leaveCompany")).toBe("422 last_owner");
    expect(await owner.refused("deleteAccount")).toBe("422 last_owner");

    await owner.call(
      "changeMemberRole",
      about(member, { body: { role: "owner" } }),
    );
    const live = await owner.listen(company.id);
    await staff.call("removeMember", about(founder));
    await live.accessLost();
    expect(await owner.refused("listYachts")).toBe("403 forbidden");
    await owner.call("deleteAccount");
    expect(await owner.refused("getMe")).toBe("401 unauthorized");
  },

  async "an invitation expires after 14 days, and sending it again restarts the count"(
    visit,
  ) {
    const { owner } = await fleet(visit);
    const invitation = { body: { email: visit.emailOf("late") } };
    await owner.call("inviteMember", invitation);
    visit.backend.setNow("2027-03-24T09:00:00Z");
    const late = await visit.signIn("late");
    expect((await late.call("getMe")).companies).toEqual([]);
    await visit.backend.runDailyJob();
    expect((await owner.call("listMembers")).items[1].status).toBe("expired");

    await owner.call("inviteMember", invitation);
    expect((await late.call("getMe")).companies).toMatchObject([
      { role: "staff" },
    ]);
    await late.call("leaveCompany");
    expect((await owner.call("listMembers")).items).toHaveLength(1);
  },

  async "deleting a company takes its name, and closes its sockets"(visit) {
    const { owner, company, book } = await fleet(visit);
    await book();
    const live = await owner.listen(company.id);
    expect(
      await owner.refused("deleteCompany", { query: { name: "Adria" } }),
    ).toBe("422 invalid_input");
    await owner.call("deleteCompany", { query: { name: " adria sails " } });
    await live.accessLost();
    expect((await owner.call("getMe")).companies).toEqual([]);
  },
};
