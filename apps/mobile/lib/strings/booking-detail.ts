import { countOf } from "@yacht-charter/rules";

export const bookingDetail = {
  title: "Booking",
  block: "Blocked dates",
  more: "More actions",
  confirm: "Confirm option",
  confirmQuestion: (client: string): string =>
    `Confirm the booking for ${client}?`,
  confirmEffect: (deposit: string, due: string): string =>
    `This issues a deposit invoice for ${deposit}, due ${due}.`,
  confirmLabel: "Confirm",
  notYet: "Not yet",
  confirmed: "Booking confirmed",
  decline: "Decline",
  extend: "Extend",
  extendTitle: "Extend option",
  extended: "Option extended",
  edit: "Edit or move",
  editDetails: "Edit contact and billing",
  bookAgain: "Book again",
  sharePdf: "Share PDF",
  shareQuotation: "Share quotation",
  invoiceRest: "Invoice the rest",
  recordPayment: "Record payment",

  balance: "Balance",
  balanceDue: "Balance due",
  optionTotal: "Total, if confirmed",
  refundDue: "Owed to the client",
  nothingDue: "Nothing due",
  paidOf: (paid: string, total: string): string => `${paid} paid of ${total}`,
  kept: (paid: string): string => `${paid} received and kept`,
  unpaid: "Invoiced and unpaid",
  uninvoiced: "Not yet invoiced",
  due: (date: string): string => `Due ${date}`,
  wasDue: (date: string): string => `Was due ${date}`,
  nextDue: (date: string): string => `Next due ${date}`,
  overdue: (amount: string): string => `${amount} overdue`,
  expires: (moment: string, zone: string): string =>
    `Expires ${moment}, ${zone}`,
  requestedBy: (agent: string): string => `Requested by ${agent}`,
  requestHint: "Confirm it, or decline it to free the dates.",
  cancelledOn: (date: string): string => `Cancelled on ${date}`,
  liftedOn: (date: string): string => `Lifted on ${date}`,
  datesFreed: "This booking no longer holds its dates.",

  total: "Total",
  taxIncluded: (ratePct: number): string => `Includes ${ratePct}% tax`,
  atBase: (label: string): string => `${label} (at the base)`,
  securityDeposit: "Security deposit, refundable",
  yacht: "Yacht",
  embark: "Embark",
  disembark: "Disembark",
  port: "Port",
  oneWay: "One way",
  from: "From",
  until: "Until",
  length: "Length",
  reason: "Reason",
  party: "Party",
  partyOf: (guests: number, skipper: boolean): string =>
    `${countOf(guests, "guest")} · ${skipper ? "with skipper" : "bareboat"}`,
  agent: "Agent",
  commission: (ratePct: number): string => `Commission ${ratePct}%`,
  client: "Client",
  editClient: "Edit details",
  addContact: "Add phone or email",
  call: (phone: string): string => `Call ${phone}`,
  mail: (email: string): string => `Email ${email}`,
  cannotOpen: "This device has no app for that.",
  billTo: "Bill to",
  notes: "Notes",
  history: "History",
  showAll: (count: number): string => `Show all ${count}`,
  automatic: "automatic",
};

/** The four ways in which a booking ends, each with its own words. */
export const endings = {
  confirmed: {
    action: "Cancel booking",
    effect: "The dates become free at once. This cannot be undone.",
    done: "Booking cancelled",
    reasons: ["Client cancelled", "Not paid", "Yacht unavailable"],
  },
  option: {
    action: "Release option",
    effect: "The dates become free at once, and the draft invoice is voided.",
    done: "Option released",
    reasons: ["Client booked elsewhere", "No reply", "Plans changed"],
  },
  request: {
    action: "Decline request",
    effect:
      "The dates become free at once, and the agent sees it as cancelled.",
    done: "Request declined",
    reasons: ["Yacht unavailable", "Dates do not fit"],
  },
  blocked: {
    action: "Lift block",
    effect: "The dates become free at once.",
    done: "Block lifted",
    reasons: [],
  },
};

export const cancelling = {
  reason: "Reason",
  reasonHint: "Optional. It goes in the history.",
  invoices: "What happens to the invoices",
  keepAsFee: "Keep the unpaid rest as a cancellation fee",
  keepAsFeeHint: "Otherwise it is credited",
  voided: "Voided, as nothing is paid",
  kept: (amount: string): string => `${amount} paid is kept`,
  credited: (amount: string): string => `${amount} is credited`,
  stillDue: (amount: string): string => `${amount} stays due`,
  unchanged: "Stays as it is",
  refundHint:
    "To pay money back, credit the invoice afterwards and record a refund.",
};

export const historyText = {
  created: {
    option: "Option held",
    confirmed: "Booked and confirmed",
    blocked: "Dates blocked",
    cancelled: "Recorded as cancelled",
  },
  requested: "Option requested by the agent",
  confirmed: "Option confirmed",
  ended: {
    option: "Option released",
    confirmed: "Booking cancelled",
    blocked: "Block lifted",
    cancelled: "Booking cancelled",
  },
  edited: "Booking changed",
  expiryChanged: "Option expiry changed",
  moved: "Booking moved",
  draft: "Draft invoice",
  change: (field: string, from: string, to: string): string =>
    `${field}: ${from} → ${to}`,
  none: "none",
  fields: {
    yacht: "Yacht",
    agent: "Agent",
    startDate: "Start",
    endDate: "End",
    optionExpiresAt: "Expiry",
    clientName: "Client",
    guests: "Guests",
    basePrice: "Base price",
    discountPct: "Discount",
    taxRatePct: "Tax rate",
    total: "Total",
    commissionPct: "Commission",
  } as Record<string, string>,
  money: {
    invoice_issued: (invoice: string, amount: string): string =>
      `${invoice} issued for ${amount}`,
    invoice_voided: (invoice: string): string => `${invoice} voided`,
    invoice_emailed: (invoice: string): string => `${invoice} emailed`,
    reminder_emailed: (invoice: string): string =>
      `Reminder of ${invoice} emailed`,
    credit_note_issued: (invoice: string, amount: string): string =>
      `Credit note ${invoice} issued for ${amount}`,
    details_filled: (invoice: string): string =>
      `Blank details of ${invoice} filled in`,
    payment_recorded: (invoice: string, amount: string): string =>
      `Payment of ${amount} recorded on ${invoice}`,
    refund_recorded: (invoice: string, amount: string): string =>
      `Refund of ${amount} recorded on ${invoice}`,
    payment_reversed: (invoice: string, amount: string): string =>
      `Entry of ${amount} reversed on ${invoice}`,
  },
};
