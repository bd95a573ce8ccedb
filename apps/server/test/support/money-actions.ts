import { ApiError } from "@yacht-charter/client";
import fc from "fast-check";

const KINDS = [
  "book",
  "confirm",
  "edit",
  "invoice",
  "invoice",
  "lines",
  "pay",
  "pay",
  "pay",
  "reverse",
  "credit",
  "credit",
  "refund",
  "refund",
  "void",
  "cancel",
];

/** `pick` chooses among the records at hand; `share` is the part of what is allowed, in thousandths. */
export const moneyAction = fc.record({
  kind: fc.constantFrom(...KINDS),
  pick: fc.nat(1000),
  share: fc.oneof(fc.constant(1000), fc.integer({ min: 1, max: 1100 })),
  flag: fc.boolean(),
});

/** Carries out one action on a booking as last read. False means that the API refused it, as it may. */
export async function act(owner, yacht, booking, { kind, pick, share, flag }) {
  const { api } = owner;
  const part = (amount) => Math.max(1, Math.round((amount * share) / 10)) / 100;
  const params = { id: booking.id };
  // Left to chance, a refund would hardly ever meet an invoice that was paid and then credited.
  const ripe = {
    credit: ({ paidAmount }) => paidAmount > 0,
    refund: ({ refundDue }) => refundDue > 0,
  }[kind];
  const invoice =
    (ripe && booking.invoices.find(ripe)) ??
    booking.invoices[pick % booking.invoices.length];
  const payment = booking.payments[pick % booking.payments.length] ?? invoice;
  const onInvoice = { params: { id: invoice.id } };
  const movement = (amount) => ({
    body: {
      invoiceId: invoice.id,
      amount: part(amount),
      date: "2027-03-01",
      method: "cash",
    },
  });
  const room = booking.total - booking.invoicedAmount;
  const extras = [
    { label: "Skipper", amount: part(1234.56), taxRatePct: 25 },
    {
      label: "Cleaning",
      amount: flag ? 150.01 : -20.5,
      taxRatePct: pick % 2 ? 5 : null,
      payAtBase: flag,
    },
  ];
  const day = 10 + (pick % 18);

  const actions = {
    book: () =>
      owner.book(yacht, {
        status: flag ? "option" : "confirmed",
        startDate: `2027-07-${day}`,
        endDate: `2027-07-${day + 3}`,
        extras,
      }),
    confirm: () => api.call("confirmBooking", { params }),
    edit: () =>
      api.call("editBooking", {
        params,
        body: {
          version: booking.version,
          ...(flag ? { extras } : { basePrice: part(12_000) }),
        },
      }),
    invoice: () =>
      api.call("createInvoice", {
        body: { bookingId: booking.id, amount: part(room) },
      }),
    lines: () => {
      const lines = [
        { label: flag ? "Skipper" : "Part", amount: part(100) },
        { label: "Rest", amount: part(room / 2) },
      ];
      return api.call("createInvoice", {
        body: { bookingId: booking.id, lines },
      });
    },
    pay: () => api.call("recordPayment", movement(invoice.balance)),
    refund: () => api.call("recordRefund", movement(invoice.refundDue)),
    reverse: () =>
      api.call("reversePayment", {
        params: { id: payment.id },
        body: { reason: "Mistyped" },
      }),
    credit: () =>
      api.call("creditInvoice", {
        ...onInvoice,
        body: {
          amount: part(invoice.amount - invoice.creditedAmount),
          reason: "Agreed",
          reinvoice: flag,
        },
      }),
    void: () =>
      api.call("voidInvoice", { ...onInvoice, body: { reason: "Wrong" } }),
    cancel: () =>
      api.call("cancelBooking", { params, body: { keepUnpaidAsFee: flag } }),
  };
  try {
    await actions[kind]();
    return true;
  } catch (error) {
    if (error instanceof ApiError && [404, 409, 422].includes(error.status))
      return false;
    throw error;
  }
}
