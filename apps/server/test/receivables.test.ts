import { invoiceFilters } from "@yacht-charter/protocol";
import { addDays } from "@yacht-charter/rules";
import { refusalOf } from "@yacht-charter/test-kit/people";
import { expect, test } from "vitest";
import { useServer } from "./support/test-server.ts";

const server = useServer();

/** Deposits of 4,500 are issued on 10 March and due on the 17th. It ends on the 18th. */
async function season(invoicePrefix = "ADR") {
  const owner = await server.operator({ invoicePrefix });
  const { api } = owner;
  const book = async (clientName, startDate, status = "confirmed") =>
    owner.book(await owner.addYacht({ name: `Yacht of ${clientName}` }), {
      clientName,
      startDate,
      endDate: addDays(startDate, 7),
      status,
    });
  const pay = ({ id }, amount) =>
    api.call("recordPayment", {
      body: { invoiceId: id, amount, date: "2027-03-10", method: "cash" },
    });
  const invoice = ({ id }, amount, dueDate) =>
    api.call("createInvoice", { body: { bookingId: id, amount, dueDate } });

  const cacic = await book("Đurđica Čačić", "2027-05-02");
  await pay(cacic.invoices[0], 50);
  const weber = await book("Weber 100%", "2027-05-03");
  const rossi = await book("Rossi", "2027-03-01");
  await pay(rossi.invoices[0], 4500);
  await api.call("creditInvoice", {
    params: { id: rossi.invoices[0].id },
    body: { amount: 300, reason: "Broken fridge" },
  });
  await invoice(weber, 1000, "2027-03-18");
  await invoice(weber, 2000, "2027-04-01");
  await invoice(weber, 400, "2027-04-02");
  await api.call("voidInvoice", {
    params: { id: (await invoice(weber, 100, "2027-03-11")).id },
    body: { reason: "Mistake" },
  });
  await book("Holding", "2027-04-01", "option");
  const lost = await book("Lost", "2027-04-01", "option");
  await api.call("cancelBooking", { params: { id: lost.id }, body: {} });
  server.clock.set("2027-03-18T09:00Z");

  const list = (query) => api.call("listInvoices", { query });
  return {
    api,
    pay,
    weber,
    list,
    sums: (q?) => api.call("getReceivables", { query: { q } }),
    numbers: async (query) =>
      (await list(query)).items.map(({ number }) =>
        number ? Number(number.slice(-4)) : "draft",
      ),
  };
}

test("each view lists its invoices and sums them, as of the company's today", async () => {
  await season();
  server.clock.set("2027-03-10T09:00Z");
  const { api, list, numbers, sums, pay, weber } = await season();

  const views = {};
  for (const status of invoiceFilters)
    views[status] = await numbers({ status });
  expect(views).toEqual({
    open: [1, 2, 5, 6, 7],
    overdue: [1, 2],
    due_soon: [5, 6],
    issued: [5, 6, 7],
    partial: [1],
    paid: [4, 3],
    refund_due: [3],
    draft: ["draft"],
    void: [8],
  });
  expect(await numbers({})).toEqual(["draft", 8, 7, 6, 5, 4, 3, 2, 1]);
  expect((await list({ status: "overdue" })).items).toMatchObject([
    {
      status: "partial",
      overdue: true,
      balance: 4450,
      clientName: "Đurđica Čačić",
    },
    { status: "overdue", overdue: true, bookingReference: "B-0002" },
  ]);
  expect((await api.call("listUninvoicedBookings")).items).toMatchObject([
    { clientName: "Rossi", uninvoicedAmount: 4500, total: 8700 },
    { reference: "B-0001", yachtName: "Yacht of Đurđica Čačić" },
  ]);
  expect(await sums()).toEqual({
    open: { count: 5, sum: 12_350 },
    overdue: { count: 2, sum: 8950 },
    dueSoon: { count: 2, sum: 3000 },
    toInvoice: { count: 2, sum: 9000 },
    refundDue: { count: 1, sum: 300 },
    all: { count: 9, sum: 16_600 },
  });

  await pay(weber.invoices[0], 4500);
  expect((await sums()).overdue).toEqual({ count: 1, sum: 4450 });
  // Midnight in Zagreb, with no change in between.
  server.clock.set("2027-03-18T23:00Z");
  expect(await sums()).toMatchObject({
    overdue: { count: 2, sum: 5450 },
    toInvoice: { count: 3, sum: 10_100 },
  });
});

test("search takes a number, a client or a reference, ignoring case and accents", async () => {
  const { numbers, sums } = await season("ČAR");
  const found = (q, status?) => numbers({ q, status });
  expect(await found("DURDICA cacic")).toEqual([1]);
  expect(await found("car-2027-0004")).toEqual([4]);
  expect(await found("b-0003")).toEqual([4, 3]);
  // Invoice 2 matches by its number and by its booking.
  for (const q of ["0002", "2"])
    expect(await found(q)).toEqual([8, 7, 6, 5, 2]);
  expect(await found("%", "due_soon")).toEqual([5, 6]);
  expect(await found("holding")).toEqual(["draft"]);
  for (const q of ["Đu", "ča"]) expect(await found(q)).toEqual([1]);
  expect(await found("oss")).toEqual([4, 3]);
  for (const q of ["lost", "os", "20", "čar", "_", "' OR 1=1 --"])
    expect(await found(q)).toEqual([]);
  expect(await sums("0002")).toMatchObject({
    overdue: { count: 1, sum: 4500 },
    toInvoice: { count: 0, sum: 0 },
    all: { count: 5, sum: 7900 },
  });
});

test("pages of any list join up with nothing lost or repeated", async () => {
  const { api, weber } = await season();
  // As an import leaves them.
  await server.sql(
    "UPDATE invoices SET due_date = NULL WHERE booking_id = $1",
    [weber.id],
  );
  for (const [route, query] of [
    ["listInvoices", {}],
    ["listInvoices", { status: "open" }],
    ["listInvoices", { q: "0002" }],
    ["listUninvoicedBookings", {}],
  ] as const) {
    const items = [];
    let cursor;
    do {
      const page = await api.call(route, {
        query: { ...query, limit: 1, cursor },
      });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    expect(items).toEqual((await api.call(route, { query })).items);
    expect(
      await refusalOf(api.call(route, { query: { cursor: "nonsense" } })),
    ).toMatchObject({ status: 422 });
  }
});

test("a search with very many matches finds the same", async () => {
  const owner = await server.operator();
  const yacht = await owner.addYacht();
  for (const [index, clientName] of [
    "Weber",
    "Weber",
    "Weber",
    "Rossi",
  ].entries()) {
    const startDate = addDays("2027-06-05", 7 * index);
    const { invoices } = await owner.book(yacht, {
      clientName,
      startDate,
      endDate: addDays(startDate, 7),
    });
    await server.sql(
      `INSERT INTO invoices
       SELECT copy.* FROM invoices i, generate_series(1, 199) n, jsonb_populate_record(i,
         jsonb_build_object('id', gen_random_uuid(), 'position', n, 'number', i.number || '/' || n)) copy
       WHERE i.id = $1`,
      [invoices[0].id],
    );
  }
  const count = async (q) =>
    (await owner.api.call("getReceivables", { query: { q } })).all.count;
  expect([await count("weber"), await count("adr-2027")]).toEqual([600, 800]);
  const { items } = await owner.api.call("listInvoices", {
    query: { q: "weber", limit: 200 },
  });
  expect(items.map(({ clientName }) => clientName)).toEqual(
    Array(200).fill("Weber"),
  );
});
