import { expect } from "vitest";
import { about, fleet, payment } from "./fleet.ts";

export const moneyStories = {
  async "checks 5, 6 and 7: the cap holds, a payment is heard, an overpayment is refused"(
    visit,
  ) {
    const { owner, company, book } = await fleet(visit);
    const {
      id: bookingId,
      invoices: [deposit],
    } = await book();
    const invoice = (amount) => ({ body: { bookingId, amount } });
    expect(await owner.refused("createInvoice", invoice(5000))).toBe(
      "422 invoice_cap",
    );
    const balance = await owner.call("createInvoice", invoice(4500));

    const live = await owner.listen(company.id);
    const paid = await owner.call("recordPayment", payment(deposit, 2000));
    expect(await live.eventsBefore("invoice.changed")).toEqual([
      { type: "booking.changed", bookingId, stays: [expect.anything()] },
    ]);
    expect(await owner.call("getInvoice", about(deposit))).toMatchObject({
      status: "partial",
      balance: 2500,
    });
    expect(
      await owner.refused("recordPayment", payment(deposit, 2500.01)),
    ).toBe("422 overpayment");

    const mistake = { body: { reason: "Mistyped" } };
    await owner.call("reversePayment", about(paid, mistake));
    expect(await owner.refused("reversePayment", about(paid, mistake))).toBe(
      "422 wrong_status",
    );
    expect(
      (await owner.call("voidInvoice", about(balance, mistake))).status,
    ).toBe("void");
    visit.backend.setNow("2027-03-18T09:00:00Z");
    expect(
      (await owner.call("getBooking", about({ id: bookingId }))).paymentStatus,
    ).toBe("overdue");
  },

  async "a repeated key saves once, and refuses another body"(visit) {
    const { owner, book } = await fleet(visit);
    const [deposit] = (await book()).invoices;
    const keyed = (amount) => ({
      ...payment(deposit, amount),
      idempotencyKey: "form-1",
    });
    expect(await owner.refused("recordPayment", keyed(9000))).toBe(
      "422 overpayment",
    );
    const first = await owner.call("recordPayment", keyed(2000));
    expect(await owner.call("recordPayment", keyed(2000))).toEqual(first);
    expect(await owner.refused("recordPayment", keyed(200))).toBe(
      "409 already_saved",
    );
    expect((await owner.call("getInvoice", about(deposit))).paidAmount).toBe(
      2000,
    );
  },

  async "a cancelled booking keeps its paid invoice, which is credited and refunded"(
    visit,
  ) {
    const { owner, book } = await fleet(visit);
    const booking = await book();
    const [deposit] = booking.invoices;
    await owner.call("recordPayment", payment(deposit, 4500));
    await owner.call("cancelBooking", about(booking, { body: {} }));
    const credit = { body: { amount: 3000, reason: "Goodwill" } };
    expect(
      (await owner.call("creditInvoice", about(deposit, credit))).amount,
    ).toBe(-3000);
    await owner.call("recordRefund", payment(deposit, 3000));
    expect(await owner.refused("recordRefund", payment(deposit, 1))).toBe(
      "422 refund_cap",
    );
    expect(await owner.call("getBooking", about(booking))).toMatchObject({
      paidAmount: 1500,
      balanceDue: 0,
    });
  },

  async "invoices are listed, printed and emailed, and outlast a failed mail"(
    visit,
  ) {
    const { owner, book } = await fleet(visit);
    const booking = await book(1, 8, { clientEmail: visit.emailOf("client") });
    const [deposit] = booking.invoices;
    visit.backend.setNow("2027-05-01T09:00:00Z");
    await book(8, 15, { clientName: "Rossi" });
    const list = async (query) =>
      (await owner.call("listInvoices", { query })).items;
    expect(await list({})).toHaveLength(2);
    expect(await list({ status: "overdue" })).toMatchObject([
      { id: deposit.id },
    ]);
    expect(await list({ q: "rossi" })).toMatchObject([
      { number: "ADR-2027-0002" },
    ]);
    expect((await owner.call("getReceivables")).open).toEqual({
      count: 2,
      sum: 9000,
    });
    expect((await owner.call("listUninvoicedBookings")).items).toHaveLength(2);

    const { bytes } = await owner.call("getInvoicePdf", about(deposit));
    expect(Buffer.from(bytes).toString("latin1")).toMatch(/^%PDF/);
    await owner.call("emailInvoice", about(deposit, { body: {} }));
    visit.backend.setMailFails(true);
    await expect(
      owner.call("emailInvoice", about(deposit, { body: {} })),
    ).rejects.toMatchObject({
      status: 502,
      message: "Email not sent, try again.",
    });
    expect(
      (await owner.call("getBooking", about(booking))).history.at(-1).type,
    ).toBe("invoice_emailed");
  },
};
