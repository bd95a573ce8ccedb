import { addDays } from "@yacht-charter/rules";
import { inventedEmail, refusalOf } from "@yacht-charter/test-kit/people";
import { parse } from "csv-parse/sync";
import ICAL from "ical.js";
import { describe, expect, test } from "vitest";
import { useServer } from "../support/test-server.ts";
import { BOOKINGS, csv, YACHTS } from "./files.ts";

const server = useServer();

async function exported({ api }, route, query = {}) {
  const { bytes } = await api.call(route, { query });
  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  return parse<Record<string, string>>(Buffer.from(bytes), {
    bom: true,
    columns: true,
    delimiter: "separator" in query ? ";" : ",",
  });
}

describe("exports", () => {
  test("give the bookkeeper each rate, with voids and credit notes and without imported records", async () => {
    const owner = await server.operator();
    const { api } = owner;
    await api.call("importYachts", { file: csv(YACHTS) });
    await api.call("importBookings", { file: csv(BOOKINGS) });
    const booking = await owner.book(await owner.addYacht(), {
      clientName: "Đuro Šarić",
      clientPhone: "+385 98 555 0112",
      billToTaxId: "01234567890",
      notes: "=2+2",
      extras: [{ label: "Transfer", amount: 250, taxRatePct: 25 }],
    });
    const invoiceId = booking.invoices[0].id;
    const payment = { invoiceId, date: "2027-03-09", method: "card" } as const;
    await api.call("recordPayment", { body: { ...payment, amount: 4625 } });
    server.clock.set("2027-04-01T09:00Z");
    const mistake = await api.call("createInvoice", {
      body: { bookingId: booking.id, amount: 100 },
    });
    await api.call("voidInvoice", {
      params: { id: mistake.id },
      body: { reason: "-wrong amount" },
    });
    await api.call("creditInvoice", {
      params: { id: invoiceId },
      body: { amount: 462.5, reason: "Weather" },
    });
    await api.call("recordRefund", {
      body: { ...payment, amount: 462.5, date: "2027-04-01" },
    });

    expect(await exported(owner, "exportInvoices")).toMatchObject([
      {
        number: "ADR-2027-0001",
        buyer: "Đuro Šarić",
        "buyer tax id": "'01234567890",
        "net 13%": "3982.3",
        "tax 13%": "517.7",
        "net 25%": "100",
        "tax 25%": "25",
        amount: "4625",
      },
      {
        status: "void",
        amount: "0",
        "voided amount": "100",
        reason: "'-wrong amount",
      },
      {
        type: "credit note",
        amount: "-462.5",
        "tax 25%": "-2.5",
        "credits invoice": "ADR-2027-0001",
      },
    ]);
    const march = { from: "2027-03-10", to: "2027-03-10" };
    expect(await exported(owner, "exportInvoices", march)).toHaveLength(1);
    expect(
      await exported(owner, "exportPayments", { separator: "semicolon" }),
    ).toMatchObject([
      { type: "payment", amount: "4625" },
      { type: "refund", amount: "-462,5" },
    ]);
    const june = { from: "2027-06-01", to: "2027-06-05" };
    expect(await exported(owner, "exportBookings", june)).toMatchObject([
      { "client phone": "'+385 98 555 0112", notes: "'=2+2" },
      { "invoice number": "7/2026", notes: "Two dogs, one cat" },
    ]);
    expect(await exported(await server.operator(), "exportBookings")).toEqual(
      [],
    );
  });

  test("run over many pages, and can be imported elsewhere", async () => {
    const [owner, other] = [await server.operator(), await server.operator()];
    // Three rows share each date, so a page ends in the middle of one.
    const rows = Array.from({ length: 1100 }, (_, index) => {
      const start = addDays("2027-05-01", Math.floor(index / 3));
      const yacht = ["Maestral", "Θάλασσα", "Güneş"][index % 3];
      return `${yacht},${start},${addDays(start, 1)},confirmed,Client ${index},+30 555 ${index},2`;
    });
    const header =
      "yacht,start date,end date,status,client name,client phone,guests";
    for (const { api } of [owner, other])
      await api.call("importYachts", { file: csv(YACHTS) });
    await owner.api.call("importBookings", {
      file: csv([header, ...rows].join("\n")),
    });
    const report = await other.api.call("importBookings", {
      file: await owner.api.call("exportBookings"),
      query: { dryRun: true },
    });
    expect(report).toMatchObject({ created: 1100, errors: [] });
    expect(report.preview[0].values).toContainEqual({
      column: "client phone",
      value: "+30 555 0",
    });
  });
});

describe("a calendar feed", () => {
  // The address names the public URL, which a test server on a free port does not have.
  const fetchFeed = ({ url }) => fetch(server.url + new URL(url).pathname);

  test("shows all-day events with no client, until it is revoked", async () => {
    const { api, addYacht, book } = await server.operator();
    const yacht = await addYacht({ name: "Θάλασσα, II" });
    const week = (day, status) =>
      book(yacht, {
        startDate: day,
        endDate: addDays(day, 7),
        status,
        notes: "Private",
      });
    const booking = await week("2027-07-03", "confirmed");
    await week("2027-07-10", "option");
    await week("2027-07-17", "blocked");
    const { id } = await week("2027-07-24", "confirmed");
    await api.call("cancelBooking", { params: { id }, body: {} });

    const params = { id: yacht.id };
    const feed = await api.call("createFeed", { params });
    expect(await api.call("createFeed", { params })).toEqual(feed);
    expect((await api.call("listFeeds")).items).toEqual([feed]);
    const response = await fetchFeed(feed);
    expect(response.headers.get("content-type")).toMatch(/^text\/calendar/);
    const text = await response.text();
    const events = ICAL.Component.fromString(text)
      .getAllSubcomponents("vevent")
      .map((component) => new ICAL.Event(component))
      .map((e) => [
        e.summary,
        e.startDate.toICALString(),
        e.endDate.toICALString(),
      ]);
    expect(events).toEqual([
      ["Booked", "20270703", "20270710"],
      ["Option", "20270710", "20270717"],
      ["Booked", "20270717", "20270724"],
    ]);
    for (const secret of ["Novak", "Private", booking.id, booking.reference])
      expect(text).not.toContain(secret);

    await api.call("revokeFeed", { params });
    expect((await fetchFeed(feed)).status).toBe(404);
    expect((await api.call("createFeed", { params })).url).not.toBe(feed.url);
    const stranger = await server.operator();
    expect(
      await refusalOf(stranger.api.call("createFeed", { params })),
    ).toMatchObject({ status: 404 });
  });

  test.each([
    ["an agent", "inviteAgent", "revokeAgent"],
    ["a member", "inviteMember", "removeMember"],
  ] as const)("of %s ends with their access, for good", async (_, add, end) => {
    const { api, addYacht } = await server.operator();
    const params = { id: (await addYacht()).id };
    const body = { email: inventedEmail(), defaultCommissionPct: 10 };
    const { id } = await api.call(add, { body });
    const person = await server.signIn(body.email);
    const theirs = await person.api.call("createFeed", { params });
    const owners = await api.call("createFeed", { params });
    expect((await fetchFeed(theirs)).status).toBe(200);

    await api.call(end, { params: { id } });
    expect((await fetchFeed(theirs)).status).toBe(404);
    await api.call(add, { body });
    expect((await person.api.call("getMe")).companies).toHaveLength(1);
    expect((await fetchFeed(theirs)).status).toBe(404);
    expect((await fetchFeed(owners)).status).toBe(200);
  });
});
