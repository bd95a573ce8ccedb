import { checkBooks, readBooks } from "@yacht-charter/test-kit/books";
import { times } from "es-toolkit/compat";
import fc from "fast-check";
import { expect, test } from "vitest";
import { act, moneyAction } from "../support/money-actions.ts";
import { useServer } from "../support/test-server.ts";

const server = useServer();
const outcomesOf = (calls) =>
  Promise.all(
    calls.map((call) =>
      call.then(
        () => "saved",
        (error) => error.code,
      ),
    ),
  );

test("50 requests at once for one week give one booking and 49 clashes, 20 times over", async () => {
  const owner = await server.operator();
  for (let round = 0; round < 20; round++) {
    const yacht = await owner.addYacht();
    const outcomes = await outcomesOf(times(50, () => owner.book(yacht)));
    expect(outcomes.sort()).toEqual([
      ...times(49, () => "booking_clash"),
      "saved",
    ]);
  }
  const books = await readBooks(owner.api);
  expect(books.map(({ invoices }) => invoices.length)).toEqual(
    times(20, () => 1),
  );
  checkBooks(books);
});

test("20 options confirmed at once, twice each, take the numbers 41 to 60", async () => {
  const owner = await server.operator();
  await owner.api.call("updateCompany", { body: { nextInvoiceSeq: 41 } });
  const options = await Promise.all(
    times(20, async () =>
      owner.book(await owner.addYacht(), { status: "option" }),
    ),
  );
  await Promise.all(
    [...options, ...options].map(({ id }) =>
      owner.api.call("confirmBooking", { params: { id } }),
    ),
  );
  checkBooks(await readBooks(owner.api), 41);
  expect((await owner.api.call("getCompany")).nextInvoiceSeq).toBe(61);
});

test("bookings that move onto one week, while new ones ask for it, leave one winner", async () => {
  const owner = await server.operator();
  const target = await owner.addYacht();
  const movers = await Promise.all(
    times(10, async () => owner.book(await owner.addYacht())),
  );
  const outcomes = await outcomesOf(
    movers.flatMap(({ id }) => [
      owner.api.call("editBooking", {
        params: { id },
        body: { version: 1, yachtId: target.id },
      }),
      owner.book(target),
    ]),
  );
  expect(outcomes.sort()).toEqual([
    ...times(19, () => "booking_clash"),
    "saved",
  ]);
});

test("an option that is confirmed as it lapses is either confirmed or cancelled, never both", async () => {
  const owner = await server.operator();
  const options = await Promise.all(
    times(20, async () =>
      owner.book(await owner.addYacht(), { status: "option" }),
    ),
  );
  server.clock.set("2027-03-14T09:00Z");
  const [outcomes] = await Promise.all([
    outcomesOf(
      options.map(({ id }) =>
        owner.api.call("confirmBooking", { params: { id } }),
      ),
    ),
    server.runExpiryJob(),
  ]);
  const books = await readBooks(owner.api);
  expect(
    options.map(({ id }) => books.find((booking) => booking.id === id).status),
  ).toEqual(
    outcomes.map((outcome) =>
      outcome === "saved" ? "confirmed" : "cancelled",
    ),
  );
  checkBooks(books);
});

test("ten payments of the whole balance at once record one", async () => {
  const owner = await server.operator();
  const { invoices } = await owner.book(await owner.addYacht());
  const body = {
    invoiceId: invoices[0].id,
    amount: 4500,
    date: "2027-03-10",
    method: "card",
  };
  const outcomes = await outcomesOf(
    times(10, () => owner.api.call("recordPayment", { body })),
  );
  expect(outcomes.sort()).toEqual([...times(9, () => "overpayment"), "saved"]);
});

test("payments, invoices, credits, voids and cancellations at once on one booking keep the books", async () => {
  const owner = await server.operator();
  for (const rounds of fc.sample(
    fc.array(fc.array(moneyAction, { minLength: 12 }), {
      minLength: 2,
      maxLength: 3,
    }),
    { seed: 8, numRuns: 10 },
  )) {
    const yacht = await owner.addYacht();
    const { id } = await owner.book(yacht);
    for (const actions of rounds) {
      const booking = await owner.api.call("getBooking", { params: { id } });
      await Promise.all(
        actions.map((action) => act(owner, yacht, booking, action)),
      );
    }
  }
  const books = await readBooks(owner.api);
  expect(books.flatMap(({ payments }) => payments).length).toBeGreaterThan(5);
  checkBooks(books);
});

test(
  "a first booking that races a change of currency never keeps the old one",
  { repeats: 3 },
  async () => {
    const owner = await server.operator();
    const yacht = await owner.addYacht();
    const [change, booking] = await Promise.allSettled([
      owner.api.call("updateCompany", { body: { currency: "USD" } }),
      owner.book(yacht),
    ]);
    expect([change.status, booking.status]).toContain("fulfilled");
    const { currency } = await owner.api.call("getCompany");
    if (booking.status === "fulfilled")
      expect(booking.value.invoices[0].snapshot.currency).toBe(currency);
    else expect(booking.reason.message).toMatch(/currency was changed/);
  },
);
