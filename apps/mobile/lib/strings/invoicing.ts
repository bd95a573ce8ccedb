import { DUE_SOON_DAYS, STARTING_SOON_DAYS } from "@yacht-charter/protocol";
import { countOf, type Invoice, type Payment } from "@yacht-charter/rules";

/** `a, b and c` */
const listed = (words: readonly string[]): string =>
  words.join(", ").replace(/, ([^,]+)$/, " and $1");

export const invoiceKindLabels: Record<Invoice["kind"], string> = {
  quotation: "Quotation",
  deposit: "Deposit",
  balance: "Balance",
  other: "Invoice",
  credit_note: "Credit note",
  imported: "Imported",
};

export const paymentKindLabels: Record<Payment["kind"], string> = {
  payment: "Payment",
  refund: "Refund",
  reversal: "Reversal",
};

export const standing = {
  credited: "Credited",
  credit: "Credit",
  refundDue: "Owed back",
  draft: "Numbered when confirmed",
  paidOn: (date: string, method: string): string =>
    `Paid ${date}, ${method.toLowerCase()}`,
  issuedOn: (date: string): string => `Issued ${date}`,
  paid: (amount: string): string => `${amount} paid`,
  due: (date: string): string => `due ${date}`,
  dueToday: "due today",
  late: (days: number): string => `${countOf(days, "day")} overdue`,
  owedBack: (amount: string): string => `${amount} owed back`,
};

export const bookingMoney = {
  invoices: "Invoices",
  payments: "Payments",
  addInvoice: "Add invoice",
  notInvoiced: "Not yet invoiced",
  willIssue: (amount: string, date: string): string =>
    `Issues an invoice for ${amount}, due ${date}.`,
  invoiceBalance: "Invoice the balance",
  leaveExtras: "Leave extras for the base",
  leaveExtrasHint: (amount: string): string =>
    `${amount} is paid on the day of embarkation.`,
  issued: (number: string | null): string => `${number} issued`,
};

export const addInvoice = {
  title: "Add invoice",
  room: (amount: string): string => `${amount} is left to invoice`,
  allInvoiced: "The whole price is invoiced",
  allInvoicedHint: "To bill more, add it to the booking as an extra first.",
  editPrice: "Edit the booking",
  mode: "Invoice",
  modes: { amount: "By amount", lines: "By lines", extras: "For extras" },
  amount: "Amount",
  taxIncluded: "Tax included.",
  description: "Description",
  descriptionHint: "Optional. Printed on the invoice.",
  lineLabel: (index: number): string => `Line ${index + 1}`,
  lineAmount: (index: number): string => `Amount ${index + 1}`,
  removeLine: (index: number): string => `Remove line ${index + 1}`,
  addLine: "Add line",
  atBase: "paid at the base",
  alreadyOn: (number: string): string => `already on ${number}`,
  chooseExtra: "Choose at least one extra.",
  total: "Invoice total",
  dueDate: "Due date",
  save: "Issue invoice",
};

export const payment = {
  record: "Record payment",
  recordAgain: "Record the correct payment",
  save: "Save payment",
  recorded: (amount: string): string => `Payment of ${amount} recorded`,
  invoice: "Invoice",
  balance: (amount: string): string => `Balance ${amount}`,
  amount: "Amount",
  date: "Date",
  method: "Method",
  reference: "Reference",
  referenceHint: "Optional, such as the bank statement's number.",
  agentKept: "Agent kept their commission",
  agentKeptHint: (agent: string, amount: string): string =>
    `${agent} can keep up to ${amount}. It is recorded as a payout.`,
  amountReceived: "The money that reached you.",
  commissionKept: "Commission kept",
  paysInvoice: "Paid on the invoice",
  keptByAgent: (amount: string): string => `${amount} kept by the agent`,
  nothingOpen: "No invoice is open",
  nothingOpenHint:
    "A payment is recorded against an invoice. Add an invoice first if more is due.",
  confirmFirst: "A draft takes no payment. Confirm the option first.",
  recordedBy: "Recorded by",
  reason: "Reason",
  reversed: "Reversed",
  reverse: (kind: string): string => `Reverse ${kind.toLowerCase()}`,
  reverseHint:
    "For an entry that was made by mistake. Both entries stay in the books.",
  correct: "Correct",
  correctHint:
    "First the mistake is reversed, and both entries stay in the books. Then you record the payment as it was.",
  mistyped: "Mistyped",
  reversedDone: (kind: string): string => `${kind} reversed`,
};

export const refund = {
  owedBack: (amount: string): string => `${amount} is owed back to the client`,
  owedBackHint: (number: string): string =>
    `${number} was credited after it was paid.`,
  kept: (amount: string): string => `${amount} was paid and is kept`,
  keptHint: "To pay any of it back, credit that much. Then record the refund.",
  credit: (number: string): string => `Credit ${number}`,
  title: "Record refund",
  save: "Save refund",
  owed: (amount: string, number: string): string =>
    `${amount} is owed back on ${number}`,
  recorded: (amount: string): string => `Refund of ${amount} recorded`,
};

export const correction = {
  reason: "Reason",
  voidAbout: "Withdraws it. Its number stays",
  voidTitle: "Void invoice",
  voidHint:
    "This is final. The number stays in your lists, and the amount can be invoiced again.",
  voided: (number: string): string => `${number} voided`,
  creditAbout: "Lowers it with a credit note, also before a refund",
  cancelled: "Booking cancelled",
  creditTitle: "Credit invoice",
  creditRoom: (amount: string): string => `Up to ${amount}, tax included.`,
  creditReasonHint: "Printed on the credit note.",
  reinvoice: "I will invoice it again",
  reinvoiceHint: "The booking's price stays as it is.",
  newTotal: "Booking total afterwards",
  newBalance: "Invoice balance afterwards",
  owedBack: "Owed back to the client",
  creditSave: "Issue credit note",
};

export const sending = {
  share: "Share PDF",
  missingDetails: (details: readonly string[]): string =>
    `This invoice lacks your ${listed(details)}. What you add in Settings is filled in here too.`,
  addDetails: "Add company details",
  email: "Email to client",
  remind: "Send reminder",
  call: "Call client",
  lastSent: (when: string): string => `Last emailed ${when}`,
  unconfirmed:
    "The mail server took it and did not confirm. Ask the client before you send it again.",
  understood: "OK",
  to: "To",
  send: "Send email",
  attached: "The PDF is attached, and replies go to your company's address.",
  sent: (to: string): string => `Sent to ${to}`,
  emails: "Emails",
  emailed: "Emailed",
  reminded: "Reminder",
};

export const invoiceDetail = {
  title: "Invoice",
  balance: "Balance due",
  paidInFull: "Paid in full",
  creditedInFull: "Credited in full",
  more: "More actions",
  paidOf: (paid: string, amount: string): string => `${paid} paid of ${amount}`,
  afterCredits: " after credits",
  billedTo: "Billed to",
  issueDate: "Issue date",
  dueDate: "Due date",
  reason: "Reason",
  voidedBy: (person: string): string => `Voided by ${person}`,
  lines: "Lines",
  lineAt: (label: string, rate: number): string => `${label}, at ${rate}%`,
  netAt: (rate: number): string => `Net at ${rate}%`,
  taxAt: (rate: number): string => `Tax ${rate}%`,
  amount: "Amount",
  credited: "Credited",
  paid: "Paid",
  creditNotes: "Credit notes",
  creditedInvoice: "Credits this invoice",
  booking: (reference: string): string => `Booking ${reference}`,
  imported: "This invoice was issued elsewhere, so it has no PDF here.",
  notFound: "This invoice was not found.",
};

export const invoiceList = {
  title: "Invoices",
  outstanding: (amount: string): string => `${amount} invoiced and unpaid`,
  search: "Search number, client or reference",
  noMatches: "Nothing matches",
  noMatchesHint: "Try part of a number, a client's name or a reference.",
  export: "Export",
  reminded: (when: string): string => `Reminded ${when}`,
  of: (amount: string): string => `of ${amount}`,
  views: {
    all: {
      chip: "All",
      sum: "Invoiced, less credits",
      counted: (count: number): string =>
        `${countOf(count, "document")}; drafts and voids are not summed`,
      empty: "No invoices yet",
      emptyHint: "The first invoice is made for you when you book a yacht.",
    },
    overdue: {
      chip: "Overdue",
      sum: "Overdue",
      counted: (count: number): string =>
        `${countOf(count, "invoice")} past the due date`,
      empty: "Nothing is overdue",
      emptyHint: "An invoice appears here the day after its due date.",
    },
    dueSoon: {
      chip: "Due soon",
      sum: "Due soon",
      counted: (count: number): string =>
        `${countOf(count, "invoice")} due within ${DUE_SOON_DAYS} days`,
      empty: "Nothing is due soon",
      emptyHint: `Open invoices appear here ${DUE_SOON_DAYS} days before they are due.`,
    },
    toInvoice: {
      chip: "To invoice",
      sum: "Not yet invoiced",
      counted: (count: number): string =>
        `${countOf(count, "charter")} starting within ${STARTING_SOON_DAYS} days, or already started`,
      empty: "Nothing to invoice",
      emptyHint: `A booking that is not fully invoiced appears here ${STARTING_SOON_DAYS} days before it starts.`,
    },
    refundDue: {
      chip: "Owed back",
      sum: "Owed back to clients",
      counted: (count: number): string =>
        `${countOf(count, "invoice")} waiting for a refund`,
      empty: "Nothing is owed back",
      emptyHint: "A paid invoice appears here once you credit it.",
    },
  },
};
