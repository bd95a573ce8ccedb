import { refusalOf } from "@yacht-charter/test-kit/people";
import { describe, expect, test } from "vitest";
import { useServer } from "./support/test-server.ts";

const server = useServer();

async function fleet() {
  const owner = await server.operator();
  const yacht = await owner.addYacht();
  const read = ({ id }) => owner.api.call("getBooking", { params: { id } });
  const edit = ({ id, version }, changes) =>
    owner.api.call("editBooking", {
      params: { id },
      body: { version, ...changes },
    });
  const confirm = ({ id }) =>
    owner.api.call("confirmBooking", { params: { id } });
  const calendar = async () =>
    (
      await owner.api.call("listBookings", {
        query: { from: "2027-06-01", to: "2027-06-30" },
      })
    ).items;
  return { ...owner, yacht, read, edit, confirm, calendar };
}

describe("booking", () => {
  test("check 2: a confirmed booking gets its deposit invoice, and both outlast a restart", async () => {
    const { book, yacht, read } = await fleet();
    const booking = await book(yacht, { total: 1 });
    expect(booking).toMatchObject({
      reference: "B-0001",
      total: 9000,
      balanceDue: 9000,
      embarkPort: "Split",
    });
    expect(booking.invoices).toMatchObject([
      {
        number: "ADR-2027-0001",
        amount: 4500,
        taxAmount: 517.7,
        dueDate: "2027-03-17",
        status: "issued",
      },
    ]);
    await server.restart();
    expect(await read(booking)).toEqual(booking);
  });

  test("checks 3 and 4: an overlap is refused by name, and a changeover day is shared", async () => {
    const { book, yacht } = await fleet();
    const first = await book(yacht);
    const clash = await refusalOf(
      book(yacht, { startDate: "2027-06-05", endDate: "2027-06-12" }),
    );
    expect(clash).toMatchObject({
      status: 409,
      code: "booking_clash",
      details: { booking: { id: first.id } },
    });
    expect(clash.message).toContain("Novak (B-0001)");
    const next = await book(yacht, {
      startDate: "2027-06-08",
      endDate: "2027-06-15",
    });
    expect([next.reference, next.invoices[0].number]).toEqual([
      "B-0002",
      "ADR-2027-0002",
    ]);
  });

  test("the database itself refuses an overlap", async () => {
    const { book, yacht } = await fleet();
    await book(yacht);
    const { id } = await book(yacht, {
      startDate: "2027-06-08",
      endDate: "2027-06-15",
    });
    await expect(
      server.sql(
        "UPDATE bookings SET start_date = '2027-06-07' WHERE id = $1",
        [id],
      ),
    ).rejects.toMatchObject({ code: "23P01" });
  });

  test.each([
    ["endDate", { endDate: "2027-06-01" }],
    ["endDate", { endDate: "2027-05-01" }],
    ["startDate", { startDate: "2027-02-30" }],
    ["guests", { guests: 11 }],
    ["guests", { guests: 0 }],
    ["clientName", { clientName: "  " }],
    ["clientName", { clientName: "a\0b" }],
    ["basePrice", { basePrice: 10.001 }],
    ["discountPct", { discountPct: 101 }],
    ["extras", { extras: [{ label: "Goodwill", amount: -9000.01 }] }],
    [
      "optionExpiresAt",
      { status: "option", optionExpiresAt: "2027-03-10T08:59:00Z" },
    ],
  ])("a bad %s is named and saves nothing: %j", async (field, changes) => {
    const { book, yacht, calendar } = await fleet();
    const refusal = await refusalOf(book(yacht, changes));
    expect(refusal).toMatchObject({ status: 422, code: "invalid_input" });
    expect(Object.keys(refusal.details.fields)).toEqual([field]);
    expect(await calendar()).toEqual([]);
  });

  test("the base price defaults to the seasons' list price", async () => {
    const { api, book, yacht } = await fleet();
    const high = {
      name: "High",
      startDate: "2027-06-05",
      endDate: "2027-09-01",
      weeklyPrice: 7000,
    };
    const setSeasons = (items) =>
      api.call("setSeasons", { params: { id: yacht.id }, body: { items } });
    expect(
      (await refusalOf(setSeasons([high, { ...high, name: "Peak" }]))).message,
    ).toContain("overlaps");
    await setSeasons([high]);
    expect((await book(yacht, { basePrice: undefined })).basePrice).toBe(
      4 * 800 + 3 * 1000,
    );
  });

  test("a block holds its nights, with no client, price or invoice", async () => {
    const { book, yacht, calendar } = await fleet();
    const block = await book(yacht, {
      status: "blocked",
      notes: "Engine service",
    });
    expect(block).toMatchObject({
      clientName: "",
      guests: 0,
      total: 0,
      invoices: [],
    });
    expect(await calendar()).toMatchObject([
      { status: "blocked", reason: "Engine service" },
    ]);
    expect((await refusalOf(book(yacht))).message).toContain("Engine service");
  });

  test("a repeated key returns the first booking, and another body with it is refused", async () => {
    const { api, yacht, calendar } = await fleet();
    const body = {
      yachtId: yacht.id,
      startDate: "2027-06-01",
      endDate: "2027-06-08",
      clientName: "Berg",
      guests: 2,
    };
    const send = (changes = {}) =>
      api.call("createBooking", {
        body: { ...body, ...changes },
        idempotencyKey: "form-1",
      });
    await refusalOf(send({ guests: 99 }));
    const [first, ...repeats] = await Promise.all([send(), send(), send()]);
    expect(repeats).toEqual([first, first]);
    const changed = await refusalOf(send({ guests: 3 }));
    expect([changed.code, changed.message]).toEqual([
      "already_saved",
      expect.stringContaining("B-0001"),
    ]);
    expect(await calendar()).toHaveLength(1);
  });

  test("search ignores case and accents, takes % literally, and pages", async () => {
    const { api, book, addYacht } = await fleet();
    for (const clientName of ["Đurđica Čačić", "Ελένη Παππάς", "100% Sailing"])
      await book(await addYacht(), { clientName });
    const search = (query) => api.call("listBookings", { query });
    const names = async (q) =>
      (await search({ q })).items.map(({ clientName }) => clientName);
    expect(await names("DURDICA cacic")).toEqual(["Đurđica Čačić"]);
    expect(await names("ΠΑΠΠΑΣ")).toEqual(["Ελένη Παππάς"]);
    expect(await names("%")).toEqual(["100% Sailing"]);
    expect(await names("b-0002")).toEqual(["Ελένη Παππάς"]);
    const first = await search({ limit: 2 });
    expect(await search({ limit: 2, cursor: first.nextCursor })).toMatchObject({
      items: [{ reference: "B-0001" }],
      nextCursor: null,
    });
  });
});

describe("options", () => {
  test("check 9: of three options two lapse and free their dates, and one number is used", async () => {
    const { book, addYacht, confirm, read, calendar } = await fleet();
    const options = [];
    for (let count = 0; count < 3; count++)
      options.push(await book(await addYacht(), { status: "option" }));
    expect(options[0]).toMatchObject({
      optionExpiresAt: "2027-03-13T09:00:00.000Z",
      invoices: [{ status: "draft", number: null, amount: 9000 }],
    });
    const confirmed = await confirm(options[1]);
    expect(confirmed.invoices).toMatchObject([
      { id: options[1].invoices[0].id, number: "ADR-2027-0001", amount: 4500 },
    ]);
    expect(await confirm(options[1])).toEqual(confirmed);

    server.clock.set("2027-03-14T09:00Z");
    await Promise.all([server.runExpiryJob(), server.runExpiryJob()]);
    expect(await read(options[0])).toMatchObject({
      status: "cancelled",
      invoices: [{ status: "void", number: null }],
      history: [
        { to: "option" },
        { from: "option", to: "cancelled", by: "system" },
      ],
    });
    expect(await calendar()).toMatchObject([{ id: confirmed.id }]);
    expect((await book({ id: options[0].yachtId })).invoices[0].number).toBe(
      "ADR-2027-0002",
    );
  });

  test("a server that starts ends the options that lapsed while it was down", async () => {
    const { book, yacht, read } = await fleet();
    const option = await book(yacht, { status: "option" });
    server.clock.set("2027-03-14T09:00Z");
    await server.restart();
    expect((await read(option)).status).toBe("cancelled");
  });
});

describe("editing", () => {
  test("an edit from before a confirmation is stale", async () => {
    const { book, yacht, confirm, edit, read } = await fleet();
    const option = await book(yacht, {
      status: "option",
      basePrice: 7000,
      discountPct: 0,
    });
    await confirm(option);
    expect(await refusalOf(edit(option, { basePrice: 2000 }))).toMatchObject({
      status: 409,
      code: "stale_version",
    });
    expect(await read(option)).toMatchObject({
      status: "confirmed",
      total: 7000,
    });
  });

  test("a draft follows its option, whose status an edit never changes", async () => {
    const { book, yacht, edit } = await fleet();
    const edited = await edit(await book(yacht, { status: "option" }), {
      discountPct: 0,
      status: "confirmed",
    });
    expect(edited).toMatchObject({
      status: "option",
      version: 2,
      invoices: [{ status: "draft", amount: 10_000 }],
    });
  });

  test("a move obeys the clash rule, is logged, and leaves the issued invoice alone", async () => {
    const { book, yacht, addYacht, edit } = await fleet();
    const bura = await addYacht({ name: "Bura" });
    await book(bura, {
      clientName: "Berg",
      startDate: "2027-05-28",
      endDate: "2027-06-03",
    });
    const booking = await book(yacht);
    expect(
      (await refusalOf(edit(booking, { yachtId: bura.id }))).message,
    ).toContain("Berg");
    const moved = await edit(booking, {
      yachtId: bura.id,
      startDate: "2027-06-03",
    });
    expect(moved.history.at(-1).changes).toEqual([
      { field: "yacht", from: "Aurora", to: "Bura" },
      { field: "startDate", from: "2027-06-01", to: "2027-06-03" },
    ]);
    expect(moved.invoices).toEqual(booking.invoices);
    expect((await edit(moved, { endDate: "2027-06-10" })).endDate).toBe(
      "2027-06-10",
    );
  });

  test("the price cannot fall below what is invoiced, in total or at a rate", async () => {
    const { api, book, yacht, edit, read } = await fleet();
    const booking = await book(yacht);
    expect(
      (await refusalOf(edit(booking, { basePrice: 4000 }))).message,
    ).toContain("void or credit €900.00 of ADR-2027-0001");
    expect(
      (await refusalOf(edit(booking, { taxRatePct: 25 }))).message,
    ).toContain("13% tax");

    await api.call("creditInvoice", {
      params: booking.invoices[0],
      body: { amount: 4500, reason: "Goodwill" },
    });
    expect(
      (await refusalOf(edit(await read(booking), { taxRatePct: 25 }))).message,
    ).toContain("reductions at 13% tax");
  });
});

describe("yachts", () => {
  test("a future booking holds its yacht and its berths, and a past one outlives it", async () => {
    const { api, book, yacht, read } = await fleet();
    const params = { id: yacht.id };
    const booking = await book(yacht);
    expect(await refusalOf(api.call("deleteYacht", { params }))).toMatchObject({
      status: 409,
      code: "yacht_has_bookings",
    });
    expect(
      (
        await refusalOf(
          api.call("updateYacht", { params, body: { berths: 5 } }),
        )
      ).message,
    ).toContain("B-0001");
    expect(
      await api.call("updateYacht", { params, body: { active: false } }),
    ).toEqual({ ...yacht, active: false });
    expect(
      (
        await refusalOf(
          book(yacht, { startDate: "2027-07-03", endDate: "2027-07-10" }),
        )
      ).code,
    ).toBe("yacht_inactive");

    server.clock.set("2027-06-09T09:00Z");
    await api.call("deleteYacht", { params });
    expect((await api.call("listYachts")).items).toEqual([]);
    expect((await read(booking)).yachtName).toBe("Aurora");
  });
});
