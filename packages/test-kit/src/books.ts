import type { ApiClient } from "@yacht-charter/client";
import type {
  BookingDetail,
  BookingSummary,
  InvoiceView,
  Page,
} from "@yacht-charter/protocol";
import assert from "node:assert/strict";

// This is the independent check of the rules package, so it does its own arithmetic.
const cents = (amount: number): number => Math.round(amount * 100);
const total = (items: { amount: number }[]): number =>
  items.reduce((sum, { amount }) => sum + cents(amount), 0);

/** Every booking of the caller's company, cancelled ones included. */
export async function readBooks(api: ApiClient): Promise<BookingDetail[]> {
  const bookings: BookingDetail[] = [];
  let cursor: string | undefined;
  do {
    const page = (await api.call("listBookings", {
      query: { cursor },
    })) as Page<BookingSummary>;
    const details = await Promise.all(
      page.items.map(({ id }) => api.call("getBooking", { params: { id } })),
    );
    bookings.push(...(details as BookingDetail[]));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return bookings;
}

/** Throws unless all that must always hold of one company's bookings does. */
export function checkBooks(bookings: BookingDetail[], firstNumber = 1): void {
  bookings.forEach(checkBooking);

  const held = bookings
    .filter(({ status }) => status !== "cancelled")
    .sort((a, b) =>
      (a.yachtId + a.startDate).localeCompare(b.yachtId + b.startDate),
    );
  held.forEach((booking, index) => {
    const next = held[index + 1];
    if (next?.yachtId === booking.yachtId)
      assert(
        booking.endDate <= next.startDate,
        `${booking.reference} overlaps ${next.reference}`,
      );
  });

  const numbers = bookings
    .flatMap(({ invoices }) => invoices)
    .flatMap(({ number, kind }) =>
      number && kind !== "imported" ? Number(number.split("-").at(-1)) : [],
    )
    .sort((a, b) => a - b);
  numbers.forEach((number, index) =>
    assert.equal(number, firstNumber + index, "Invoice numbers skip or repeat"),
  );
}

function checkBooking(booking: BookingDetail): void {
  const { reference, invoices, status } = booking;
  const standing = invoices.filter((invoice) => invoice.status !== "void");
  const paid = total(booking.payments);
  const owed = status === "cancelled" ? total(standing) : cents(booking.total);

  assert(
    booking.history.length > 0 &&
      (invoices.length > 0 || booking.createdAs === "blocked"),
    `${reference} is half written`,
  );
  assert(
    total(standing) <= cents(booking.total),
    `${reference} is invoiced past its total`,
  );
  assert.equal(
    invoices.filter((invoice) => invoice.status === "draft").length,
    status === "option" ? 1 : 0,
  );
  assert.equal(
    cents(booking.paidAmount),
    paid,
    `${reference} has the wrong paid amount`,
  );
  assert.equal(
    cents(booking.balanceDue),
    owed - paid,
    `${reference} has the wrong balance`,
  );
  assert.equal(
    cents(booking.unpaidAmount) +
      cents(booking.uninvoicedAmount) -
      cents(booking.refundDue),
    owed - paid,
    `The parts of ${reference}'s balance do not add up`,
  );
  if (paid > 0 && booking.paymentStatus !== "overdue")
    assert.equal(booking.paymentStatus, paid >= owed ? "paid" : "partial");
  assert.equal(
    booking.paymentStatus === "overdue",
    invoices.some(({ overdue }) => overdue),
  );
  for (const invoice of invoices) checkInvoice(invoice, booking);
}

function checkInvoice(
  invoice: InvoiceView,
  { invoices, payments }: BookingDetail,
): void {
  const { id, number, status } = invoice;
  const paid = total(payments.filter(({ invoiceId }) => invoiceId === id));
  const credited = -total(
    invoices.filter(({ creditsInvoiceId }) => creditsInvoiceId === id),
  );
  assert.equal(
    total(invoice.lines),
    cents(invoice.amount),
    `The lines of ${number} do not add up`,
  );
  assert.equal(
    cents(invoice.paidAmount),
    paid,
    `${number} has the wrong paid amount`,
  );
  if (
    status === "void" ||
    status === "draft" ||
    invoice.kind === "credit_note"
  ) {
    assert(
      paid === 0 && credited === 0 && invoice.balance === 0,
      `${number} must have no money on it`,
    );
    return;
  }

  const open = cents(invoice.amount) - credited - paid;
  assert(number !== null, "An issued invoice has no number");
  assert(paid >= 0 && paid <= cents(invoice.amount), `${number} is overpaid`);
  assert(
    credited <= cents(invoice.amount),
    `${number} is credited past its amount`,
  );
  assert.equal(
    cents(invoice.balance),
    Math.max(0, open),
    `${number} has the wrong balance`,
  );
  assert.equal(
    status,
    open <= 0
      ? "paid"
      : paid > 0
        ? "partial"
        : invoice.overdue
          ? "overdue"
          : "issued",
  );
}
