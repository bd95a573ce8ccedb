import { limits, XLSX_TYPE } from "@yacht-charter/protocol";
import { addDays } from "@yacht-charter/rules";
import { readBooks } from "@yacht-charter/test-kit/books";
import { inventedEmail, refusalOf } from "@yacht-charter/test-kit/people";
import { describe, expect, test, vi } from "vitest";
import { FileChecker } from "../../src/modules/imports/file-checker.ts";
import { useServer } from "../support/test-server.ts";
import {
  BOOKINGS,
  BOOKINGS_AS_SAVED,
  bookingsWorkbook,
  csv,
  workbook,
  YACHTS,
} from "./files.ts";

const server = useServer();
const HEADER = "yacht,start date,end date,status,client name,guests";

async function fleet() {
  const owner = await server.operator();
  const { api } = owner;
  await api.call("importYachts", { file: csv(YACHTS) });
  const yachts = (await api.call("listYachts")).items;
  return {
    ...owner,
    yachts,
    maestral: yachts.find(({ name }) => name === "Maestral"),
    send: (file, query = {}) =>
      api.call("importBookings", {
        file: typeof file === "string" ? csv(file) : file,
        query,
      }),
    saved: async () =>
      (await readBooks(api)).sort((a, b) =>
        a.reference.localeCompare(b.reference),
      ),
  };
}

// It comes first, while the tables are nearly empty.
test("a large import after a few trial bookings does not read the whole table for each row", async () => {
  const { send } = await fleet();
  const nights = (first, count) =>
    Array.from({ length: count }, (_, n) => {
      const start = addDays("2020-01-01", first + n);
      return `Maestral,${start},${addDays(start, 1)},confirmed,Client,2`;
    }).join("\n");
  await send(`${HEADER}\n${nights(0, 3)}`);
  await server.sql("ANALYZE");
  await send(`${HEADER}\n${nights(3, 7)}`);
  expect(await send(`${HEADER}\n${nights(10, 500)}`)).toMatchObject({
    created: 500,
  });

  await server.sql("SELECT pg_stat_force_next_flush()");
  const [{ scanned }] = await server.sql(
    "SELECT seq_tup_read AS scanned FROM pg_stat_user_tables WHERE relname = 'bookings'",
  );
  expect(scanned).toBeLessThan(5000);
});

describe("a season", () => {
  test.each([
    ["clean", async () => csv(BOOKINGS)],
    ["as Excel saves it", async () => csv(BOOKINGS_AS_SAVED)],
    ["as a workbook", bookingsWorkbook],
  ])("%s gives the same four bookings, once", async (_, file) => {
    const { send, saved } = await fleet();
    expect(await send(await file(), { dryRun: true })).toMatchObject({
      created: 4,
      errors: [],
    });
    expect(await saved()).toEqual([]);

    expect(await send(await file())).toMatchObject({ created: 4, skipped: 0 });
    expect(await send(BOOKINGS)).toMatchObject({ created: 0, skipped: 4 });
    expect(await saved()).toMatchObject([
      {
        clientName: "Željka Đurić",
        clientPhone: "+385 98 555 0110",
        startDate: "2027-06-05",
        endDate: "2027-06-12",
        notes: "Two dogs, one cat",
        uninvoicedAmount: 1470,
        invoices: [{ kind: "imported", number: "7/2026", status: "paid" }],
      },
      {
        clientName: "Søren Åberg",
        total: 2646,
        confirmedOn: "2027-03-10",
        invoices: [{ amount: 2646, balance: 1446, overdue: false }],
      },
      { clientName: "Νίκος Ζαφείρης", total: 13490, invoices: [] },
      { status: "blocked", startDate: "2027-04-18", notes: "New rigging" },
    ]);
  });

  test("its old invoices take payments, count toward the cap and use no number", async () => {
    const { api, send, saved, book, maestral } = await fleet();
    await send(BOOKINGS);
    const [first, second] = await saved();
    const invoiceId = second.invoices[0].id;
    await api.call("recordPayment", {
      body: { invoiceId, amount: 1446, date: "2027-03-10", method: "cash" },
    });
    expect((await saved())[1].paymentStatus).toBe("paid");
    const refused = (name, request) => refusalOf(api.call(name, request));
    expect(
      await refused("createInvoice", {
        body: { bookingId: first.id, amount: 1470.01 },
      }),
    ).toMatchObject({ code: "invoice_cap" });
    expect(
      (await refused("getInvoicePdf", { params: { id: invoiceId } })).status,
    ).toBeLessThan(500);
    expect(
      await book(maestral, { startDate: "2027-08-07", endDate: "2027-08-14" }),
    ).toMatchObject({
      reference: "B-0005",
      invoices: [{ number: "ADR-2027-0001" }],
    });

    await api.call("editBooking", {
      params: { id: first.id },
      body: { version: 1, startDate: "2027-10-02", endDate: "2027-10-09" },
    });
    expect(await send(BOOKINGS)).toMatchObject({ created: 0, skipped: 4 });
  });

  test("agents, payouts, due dates and options come along", async () => {
    const { api, send, saved } = await fleet();
    const email = inventedEmail();
    const { id } = await api.call("inviteAgent", {
      body: { email, defaultCommissionPct: 15 },
    });
    const report =
      await send(`${HEADER},invoiced,due date,agent email,commission,commission paid,option expiry,confirmation date,Skipper's name
Maestral,2027-01-09,2027-01-16,confirmed,Past,2,1000,2027-02-01,${email.toUpperCase()},10,200,,,Ivo
Maestral,2027-07-03,2027-07-10,confirmed,Early,2,,,${email},,,,2026-11-20,
Maestral,2027-07-10,2027-07-17,option,Maybe,2,,,,,,2027-03-20 18:00,,
Maestral,2027-07-10,2027-07-17,cancelled,Gone,2,,,,,,,,`);
    expect(report).toMatchObject({
      created: 3,
      skipped: 1,
      unknownColumns: ["Skipper's name"],
      notes: [expect.stringContaining("list price is used for 3 bookings")],
    });
    expect(await saved()).toMatchObject([
      { confirmedOn: "2027-01-09", paymentStatus: "overdue", commission: 294 },
      { confirmedOn: "2026-11-20", commissionPct: 15 },
      {
        optionExpiresAt: "2027-03-20T17:00:00.000Z",
        invoices: [{ status: "draft", number: null }],
      },
    ]);
    expect(
      await api.call("getAgentPerformance", { params: { id } }),
    ).toMatchObject({ commission: 735, commissionOwed: 535 });
  });
});

describe("a file with faults", () => {
  test("has each named by row, and nothing is saved", async () => {
    const { send, saved, book, maestral } = await fleet();
    await book(maestral, { guests: 2 });
    const report = await send(`${HEADER},client email,invoiced,paid
Maestral,14.08.2027,21.08.2027,confirmed,Fine,2,,,
Maestral,24.06.2027,31.06.2027,confirmed,No such day,2,,,
Maestral,20.08.2027,27.08.2027,option,Clash in the file,2,,,
Maestral,05.06.2027,12.06.2027,confirmed,Clash with Novak,2,,,

Mistral,04.09.2027,11.09.2027,confirmed,No such yacht,2,,,
Maestral,04.09.2027,11.09.2027,confirmed,Crowded,9,,,
Maestral,11.09.2027,18.09.2027,confirmed,Bad address,2,nobody,,
Maestral,18.09.2027,25.09.2027,option,Paid option,2,,100,100
Maestral,02.10.2027,09.10.2027,confirmed,Over the cap,2,,3000,
Maestral,09.10.2027,16.10.2027,confirmed,Overpaid,2,,100,101
Maestral,16.10.2027,23.10.2027,confirmed,Smith, John,2,,100,100`);
    expect(report.created).toBe(0);
    expect(report.errors.map((e) => `${e.row} ${e.message}`)).toEqual(
      [
        /^3 The end date "31.06.2027" is not a day/,
        /^4 Clashes with row 2/,
        /^5 Clashes with Novak \(B-0001\)/,
        /^7 No yacht is named "Mistral"/,
        /^8 Guests must be between 1 and 8/,
        /^9 Check the client email/,
        /^10 An option cannot have money/,
        /^11 €3,000.00 is invoiced, more than the total/,
        /^12 €101.00 is paid, more than/,
        /^13 This row has more cells/,
      ].map((pattern) => expect.stringMatching(pattern)),
    );
    expect(await saved()).toHaveLength(1);
  });

  test("is asked about where it can be read two ways", async () => {
    const { send, saved } = await fleet();
    const file = `${HEADER},base price\nMaestral,03/07/2027,10/07/2027,confirmed,Novak,2,4.500`;
    const report = await send(file);
    expect(report.questions.map(({ option }) => option)).toEqual([
      "dateOrder",
      "amountMark",
    ]);
    expect(report.errors[0].message).toContain("3 Jul 2027 or 7 Mar 2027");
    expect(await saved()).toEqual([]);

    await send(file, { dateOrder: "day_first", amountMark: "thousands" });
    expect(await saved()).toMatchObject([
      { startDate: "2027-07-03", endDate: "2027-07-10", total: 4500 },
    ]);
  });

  test("is told how to be saved if it cannot be read", async () => {
    const { send } = await fleet();
    const row = "Maestral,2027-07-03,2027-07-10,confirmed";
    const latin1 = Buffer.from(`${HEADER}\n${row},Søren,2`, "latin1");
    const cases = [
      [{ ...csv(""), bytes: latin1 }, 1, /Save it as "CSV UTF-8"/],
      [{ ...csv(BOOKINGS), mediaType: XLSX_TYPE }, 1, /not an Excel workbook/],
      [`${HEADER}\n${row},"Novak,2\n${row},Horvat,2`, 2, /never closed/],
      ["", 1, /No header/],
      [YACHTS, 1, /no column for: yacht, start date|No header/],
    ] as const;
    for (const [file, row, message] of cases)
      expect((await send(file)).errors).toEqual([
        { row, message: expect.stringMatching(message) },
      ]);
  });

  test("is refused past each limit", async () => {
    const { send } = await fleet();
    const swollen = await workbook((book) => {
      book.addWorksheet("Season").addRow(["yacht"]);
    });
    // Its first part now claims to unpack to 200 MB.
    const zip = Buffer.from(swollen.bytes.buffer);
    zip.writeUInt32LE(200 * 2 ** 20, zip.indexOf("PK\x01\x02") + 24);
    const cases = [
      ["x".repeat(limits.uploadBytes + 1), /too large|10 MB/],
      [HEADER + "\nx,,,,,".repeat(50_001), /50,000 rows/],
      [swollen, /100 MB/],
    ] as const;
    for (const [file, message] of cases)
      expect(await refusalOf(send(file))).toMatchObject({
        status: 413,
        message: expect.stringMatching(message),
      });
  });
});

test("yachts keep their details, and a name counts once", async () => {
  const { api, yachts } = await fleet();
  expect(yachts).toMatchObject([
    { name: "Güneş", type: "gulet", changeoverDay: 0, weeklyPrice: 11800.5 },
    { name: "Maestral", base: "Zadar", berths: 8, cabins: 3, active: true },
    { name: "Θάλασσα", changeoverDay: 5 },
  ]);
  const twins = "Vila,motor,Pula,4,2,,900\nVILA,motor,Pula,4,2,,900";
  expect(
    await api.call("importYachts", { file: csv(YACHTS + twins) }),
  ).toMatchObject({ created: 0, skipped: 3, errors: [{ row: 6 }] });

  const template = await api.call("getYachtsTemplate");
  const filledIn = `${Buffer.from(template.bytes)}Vila,motor,Pula,4,2,,900`;
  expect(await api.call("importYachts", { file: csv(filledIn) })).toMatchObject(
    { created: 1, unknownColumns: [] },
  );
});

test("a change between the check and the write saves nothing", async () => {
  const { api, send, saved, book, maestral } = await fleet();
  const weeks = Array.from({ length: 600 }, (_, week) => {
    const start = addDays("2028-01-01", 7 * week);
    return `Maestral,${start},${addDays(start, 7)},confirmed,Client ${week},6`;
  });
  const file = [HEADER, ...weeks].join("\n");
  const checker = server.get(FileChecker);
  const check = checker.check.bind(checker);
  const changes = [
    () =>
      api.call("updateYacht", {
        params: { id: maestral.id },
        body: { berths: 7 },
      }),
    // In the second batch, so the first has to be rolled back.
    () => book(maestral, { startDate: "2039-01-01", endDate: "2039-01-08" }),
  ];
  for (const change of changes) {
    vi.spyOn(checker, "check").mockImplementationOnce(async (prepare) => {
      const checked = await check(prepare);
      await change();
      return checked;
    });
    expect(await refusalOf(send(file))).toMatchObject({
      code: "stale_version",
    });
  }
  expect(await saved()).toMatchObject([{ reference: "B-0001" }]);
});
