import { refusalOf } from "@yacht-charter/test-kit/people";
import { describe, expect, test } from "vitest";
import { useServer } from "./support/test-server.ts";

const server = useServer();
const IBAN = "HR1210010051863000160";

async function booked(terms = {}) {
  const owner = await server.operator();
  const { api } = owner;
  const booking = await owner.book(await owner.addYacht(), terms);
  const params = { id: booking.id };
  const [deposit] = booking.invoices;
  const movement = (amount) => ({
    invoiceId: deposit.id,
    amount,
    date: "2027-03-10",
    method: "bank_transfer",
  });
  return {
    ...owner,
    booking,
    deposit,
    read: () => api.call("getBooking", { params }),
    readDeposit: () => api.call("getInvoice", { params: { id: deposit.id } }),
    cancel: (body = {}) => api.call("cancelBooking", { params, body }),
    invoice: (body) =>
      api.call("createInvoice", { body: { bookingId: booking.id, ...body } }),
    pay: (amount, more = {}, idempotencyKey = undefined) =>
      api.call("recordPayment", {
        body: { ...movement(amount), ...more },
        idempotencyKey,
      }),
    refund: (amount) => api.call("recordRefund", { body: movement(amount) }),
    reverse: ({ id }) =>
      api.call("reversePayment", {
        params: { id },
        body: { reason: "Mistyped" },
      }),
    credit: (amount, more = {}) =>
      api.call("creditInvoice", {
        params: { id: deposit.id },
        body: { amount, reason: "Goodwill", ...more },
      }),
    voidDeposit: () =>
      api.call("voidInvoice", {
        params: { id: deposit.id },
        body: { reason: "Wrong buyer" },
      }),
  };
}

describe("amounts", () => {
  test("check 5: the cap refuses 5,000, states the room, and takes 4,500", async () => {
    const { invoice } = await booked();
    const refusal = await refusalOf(invoice({ amount: 5000 }));
    expect([refusal.status, refusal.code, refusal.message]).toEqual([
      422,
      "invoice_cap",
      expect.stringContaining("€4,500.00 is left"),
    ]);
    expect(await invoice({ amount: 4500 })).toMatchObject({
      number: "ADR-2027-0002",
      kind: "balance",
      dueDate: "2027-05-04",
    });
  });

  test("2,000.10 less 5% is 1,900.10, in two invoices of 950.05 and not a cent more", async () => {
    const { booking, deposit, invoice } = await booked({
      basePrice: 2000.1,
      discountPct: 5,
    });
    expect([
      booking.total,
      deposit.amount,
      (await invoice({ amount: 950.05 })).amount,
    ]).toEqual([1900.1, 950.05, 950.05]);
    expect((await refusalOf(invoice({ amount: 0.01 }))).code).toBe(
      "invoice_cap",
    );
  });

  test("the deposit takes the odd cent", async () => {
    const { booking, deposit } = await booked({
      basePrice: 9000.01,
      discountPct: 0,
    });
    expect([deposit.amount, booking.uninvoicedAmount]).toEqual([4500.01, 4500]);
  });

  test("a free charter's invoice is paid and never overdue", async () => {
    const { read } = await booked({ basePrice: 3200, discountPct: 100 });
    server.clock.set("2027-03-18T09:00Z");
    expect(await read()).toMatchObject({
      paymentStatus: "paid",
      invoices: [{ amount: 0, status: "paid", overdue: false }],
    });
  });

  test("invoices divide over tax rates, and draw on extras paid at the base last", async () => {
    const { deposit, invoice } = await booked({
      extras: [
        { label: "Skipper", amount: 1000, taxRatePct: 25 },
        { label: "Tourist tax", amount: 100, taxRatePct: 0, payAtBase: true },
      ],
    });
    const split = ({ lines }) =>
      lines.map(({ taxRatePct, amount }) => [taxRatePct, amount]);
    expect(split(deposit)).toEqual([
      [13, 4545],
      [25, 505],
    ]);
    expect(
      (
        await refusalOf(
          invoice({ lines: [{ label: "Skipper", amount: 1000 }] }),
        )
      ).message,
    ).toContain("€495.00 is left to invoice at 25%");
    expect(split(await invoice({ amount: 4950 }))).toEqual([
      [13, 4455],
      [25, 495],
    ]);
    expect(
      await invoice({ lines: [{ label: "tourist tax", amount: 100 }] }),
    ).toMatchObject({ taxAmount: 0, dueDate: "2027-06-01" });
  });

  test("an option has only its draft", async () => {
    const { invoice, voidDeposit, pay } = await booked({ status: "option" });
    for (const attempt of [
      () => invoice({ amount: 1 }),
      voidDeposit,
      () => pay(1),
    ])
      expect((await refusalOf(attempt())).message).toContain("Confirm");
  });
});

describe("payments", () => {
  test("checks 6 and 7: part payments add up exactly, and an overpayment is told the balance", async () => {
    const { pay, read, readDeposit } = await booked();
    await pay(4100.1);
    expect(await readDeposit()).toMatchObject({
      status: "partial",
      balance: 399.9,
    });
    const refusal = await refusalOf(pay(399.91));
    expect([refusal.code, refusal.message]).toEqual([
      "overpayment",
      expect.stringContaining("€399.90"),
    ]);
    await pay(399.9);
    expect(await read()).toMatchObject({
      paymentStatus: "partial",
      invoices: [{ status: "paid", taxAmount: 517.7 }],
    });
  });

  test.each([
    [0, {}],
    [1, { date: "2027-03-11" }],
    [1.005, {}],
  ])("a payment of %d %j is refused", async (amount, more) => {
    expect((await refusalOf((await booked()).pay(amount, more))).code).toBe(
      "invalid_input",
    );
  });

  test("a mistyped payment is reversed once, and all entries stay", async () => {
    const { pay, reverse, read, readDeposit } = await booked();
    const mistyped = await pay(4500);
    const reversal = await reverse(mistyped);
    expect((await readDeposit()).status).toBe("issued");
    for (const entry of [mistyped, reversal])
      expect((await refusalOf(reverse(entry))).status).toBe(422);
    await pay(450);
    const { invoices, history } = await read();
    expect(invoices).toMatchObject([{ status: "partial", balance: 4050 }]);
    expect(history.slice(2).map(({ type }) => type)).toEqual([
      "payment_recorded",
      "payment_reversed",
      "payment_recorded",
    ]);
  });

  test("an invoice turns overdue at the company's midnight after its due date", async () => {
    const { api, pay, read } = await booked();
    const bars = async () =>
      (
        await api.call("listBookings", {
          query: { from: "2027-06-01", to: "2027-06-30" },
        })
      ).items;
    await pay(50);
    server.clock.set("2027-03-17T22:59Z");
    expect(await read()).toMatchObject({
      paymentStatus: "partial",
      invoices: [{ overdue: false }],
    });
    expect((await bars())[0].overdue).toBeUndefined();
    server.clock.set("2027-03-17T23:00Z");
    expect(await read()).toMatchObject({
      paymentStatus: "overdue",
      invoices: [{ status: "partial", overdue: true }],
    });
    expect((await bars())[0].overdue).toBe(true);
  });

  test("a payment sent again with its key is recorded once", async () => {
    const { pay, read } = await booked();
    expect(await pay(2000, {}, "sheet-1")).toEqual(
      await pay(2000, {}, "sheet-1"),
    );
    expect((await read()).payments).toHaveLength(1);
  });
});

describe("corrections", () => {
  test("a paid deposit is cancelled, credited and refunded, and the rest is kept", async () => {
    const { pay, cancel, credit, refund, reverse, read } = await booked();
    const payment = await pay(4500);
    await cancel();
    expect(await credit(3000)).toMatchObject({
      number: "ADR-2027-0002",
      amount: -3000,
      taxAmount: -345.13,
    });
    expect(await read()).toMatchObject({ refundDue: 3000, balanceDue: -3000 });
    await refund(3000);
    expect(await read()).toMatchObject({
      paidAmount: 1500,
      balanceDue: 0,
      refundDue: 0,
      invoices: [{ status: "paid" }, {}],
    });
    expect((await refusalOf(refund(0.01))).code).toBe("refund_cap");
    expect((await refusalOf(credit(1500.01))).code).toBe("credit_cap");
    expect((await refusalOf(reverse(payment))).message).toContain(
      "Reverse the refund first",
    );
  });

  test("cancelling voids what is unpaid and credits the rest of what is part paid", async () => {
    const { pay, invoice, cancel } = await booked();
    await pay(2000);
    await invoice({ amount: 4500 });
    expect(await cancel({ reason: "Illness" })).toMatchObject({
      balanceDue: 0,
      invoices: [
        { status: "paid" },
        { status: "void", number: "ADR-2027-0002" },
        { amount: -2500 },
      ],
    });
  });

  test("the unpaid rest can stay due as a fee, and a further fee fits within the cap", async () => {
    const { pay, invoice, cancel } = await booked();
    await pay(2000);
    expect(await cancel({ keepUnpaidAsFee: true })).toMatchObject({
      balanceDue: 2500,
      paymentStatus: "partial",
    });
    expect((await invoice({ amount: 4500 })).lines[0].label).toBe(
      "Cancellation fee",
    );
    expect((await refusalOf(invoice({ amount: 0.01 }))).code).toBe(
      "invoice_cap",
    );
  });

  test("a credit lowers a live booking's price, unless it is to be invoiced again", async () => {
    const { credit, read, voidDeposit } = await booked();
    await credit(500);
    expect(await read()).toMatchObject({
      total: 8500,
      uninvoicedAmount: 4500,
      extras: [{ amount: -500 }],
    });
    await credit(500, { reinvoice: true });
    expect(await read()).toMatchObject({ total: 8500, uninvoicedAmount: 5000 });
    expect((await refusalOf(voidDeposit())).message).toContain(
      "Credit the rest",
    );
  });

  test("a void invoice keeps its number and frees its room", async () => {
    const { voidDeposit, invoice, email } = await booked();
    expect(await voidDeposit()).toMatchObject({
      status: "void",
      number: "ADR-2027-0001",
      voidedBy: email,
      balance: 0,
    });
    expect((await invoice({ amount: 9000 })).number).toBe("ADR-2027-0002");
  });
});

describe("the company's settings", () => {
  test("the number's year is the company's, and the sequence restarts only when asked to", async () => {
    const { api, invoice } = await booked();
    server.clock.set("2027-12-31T23:30Z");
    expect(await invoice({ amount: 1 })).toMatchObject({
      issueDate: "2028-01-01",
      number: "ADR-2028-0002",
    });
    await api.call("updateCompany", {
      body: { restartNumbersYearly: true, invoicePrefix: "AS" },
    });
    expect((await invoice({ amount: 1 })).number).toBe("AS-2028-0003");
    server.clock.set("2029-01-02T09:00Z");
    expect((await invoice({ amount: 1 })).number).toBe("AS-2029-0001");
  });

  test.each([
    [{ nextInvoiceSeq: 1 }],
    [{ currency: "USD" }],
    [{ iban: "HR1210010051863000161" }],
    [{ timeZone: "Mars/Base" }],
  ])("%j is refused", async (body) => {
    const refusal = await refusalOf(
      (await booked()).api.call("updateCompany", { body }),
    );
    expect(Object.keys(refusal.details.fields)).toEqual(Object.keys(body));
  });

  test("an issued invoice is frozen, except that a blank detail is filled in once", async () => {
    const { api, booking, read } = await booked();
    await api.call("updateCompany", {
      body: {
        name: "Renamed",
        address: "Obala 1",
        iban: "hr12 1001 0051 8630 0016 0",
      },
    });
    await api.call("updateCompany", { body: { address: "Riva 2" } });
    await api.call("editBooking", {
      params: { id: booking.id },
      body: { version: 1, billToAddress: "Ilica 5" },
    });
    const { invoices, history } = await read();
    expect(invoices[0].snapshot).toMatchObject({
      seller: { name: "Adria Sails", address: "Obala 1", iban: IBAN },
      buyer: { name: "Novak", address: "Ilica 5" },
    });
    expect(history.slice(2).map(({ note }) => note)).toEqual([
      "seller's address, seller's IBAN",
      "buyer's address",
    ]);
  });
});
