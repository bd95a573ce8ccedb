import {
  countOf,
  formatDate,
  formatInstant,
  formatMoney,
  formatRange,
  invoiceIn,
  isIssued,
  negate,
  nightsOf,
  totalsByRate,
  type Invoice,
  type InvoiceLine,
  type Ledger,
  type Money,
} from "@yacht-charter/rules";
import type {
  Block,
  Pair,
  PdfDocument,
  Table,
} from "../../common/pdf/document.ts";
import { epcPayload } from "./epc-payload.ts";
import {
  identifierOf,
  PRO_FORMA_MARK,
  spacedIban,
  titleOf,
} from "./invoice-wording.ts";

const FIGURE = { width: 100, align: "right" } as const;

/** An invoice, and the little that it prints from outside its snapshot. */
interface Subject {
  invoice: Invoice;
  reference: string;
  earlier: Invoice[];
  money: (amount: Money) => string;
}

export function invoiceDocument(
  ledger: Ledger,
  invoiceId: string,
  timeZone: string,
): PdfDocument {
  const invoice = invoiceIn(ledger, invoiceId);
  const { seller, currency } = invoice.snapshot;
  const subject: Subject = {
    invoice,
    reference: ledger.booking.reference,
    earlier: ledger.invoices
      .slice(0, ledger.invoices.indexOf(invoice))
      .filter(isIssued),
    money: (amount) => formatMoney(amount, currency),
  };
  const parts = [
    marks,
    parties,
    lines,
    amounts,
    howToPay,
    bookingPrice,
    earlierInvoices,
    smallPrint,
  ];
  return {
    title: titleOf(invoice),
    subtitle: identifierOf(invoice, subject.reference),
    issuer: seller.name,
    particulars:
      invoice.status === "draft"
        ? heldUntil(ledger, timeZone)
        : particulars(subject),
    watermark: invoice.status === "void" ? "VOID" : undefined,
    blocks: parts.flatMap((part) => part(subject)),
  };
}

/** Why an invoice was voided is the operator's business, so only a credit note gives its reason. */
function marks({ invoice, earlier }: Subject): Block[] {
  const credited = earlier.find(({ id }) => id === invoice.creditsInvoiceId);
  const notices = [
    invoice.status === "draft" &&
      "This is a quotation, not an invoice. Nothing is due until the booking is confirmed.",
    invoice.snapshot.proForma && invoice.kind !== "quotation" && PRO_FORMA_MARK,
    credited && `Credit on invoice ${credited.number}: ${invoice.reason}`,
  ].filter((text) => typeof text === "string");
  const banners = notices.map((text): Block => ({
    type: "banner",
    tone: "warning",
    text,
  }));
  if (invoice.status !== "void") return banners;
  const text = "Void. This document was cancelled, and nothing is due on it.";
  return [{ type: "banner", tone: "danger", text }, ...banners];
}

function parties({ invoice }: Subject): Block[] {
  const { seller, buyer, charter } = invoice.snapshot;
  const linesOf = ({ name, address, taxId }: typeof buyer): string[] => [
    name,
    address,
    taxId && `Tax id ${taxId}`,
  ];
  const ports = new Set([charter.embarkPort, charter.disembarkPort]);
  const columns = [
    { label: "From", lines: [...linesOf(seller), seller.email] },
    { label: "To", lines: linesOf(buyer) },
    {
      label: "Charter",
      lines: [
        charter.yachtName,
        formatRange(charter),
        [...ports].filter(Boolean).join(" to "),
        `${countOf(nightsOf(charter), "night")}, ${countOf(charter.guests, "guest")}`,
      ],
    },
  ];
  return [{ type: "columns", columns }];
}

function particulars({ invoice, reference }: Subject): string[] {
  const { issueDate, dueDate } = invoice;
  if (!issueDate) return [];
  return [
    `Issued ${formatDate(issueDate)}`,
    ...(dueDate ? [`Due ${formatDate(dueDate)}`] : []),
    `Booking ${reference}`,
  ];
}

function heldUntil({ booking }: Ledger, timeZone: string): string[] {
  const { optionExpiresAt: expiry } = booking;
  return expiry
    ? [
        `Held until ${formatInstant(expiry, timeZone, "d MMM yyyy, HH:mm")} (${timeZone})`,
      ]
    : [];
}

function linesTable(items: InvoiceLine[], { money }: Subject): Table {
  return {
    type: "table",
    columns: [
      { label: "Description" },
      { label: "Tax rate", ...FIGURE },
      { label: "With tax", ...FIGURE },
    ],
    rows: items.map(({ label, amount, taxRatePct, payAtBase }) => [
      payAtBase && !label.includes("paid at the base")
        ? `${label} (paid at the base)`
        : label,
      `${taxRatePct}%`,
      money(amount),
    ]),
  };
}

function lines(subject: Subject): Block[] {
  return [linesTable(subject.invoice.lines, subject)];
}

function amounts({ invoice, money }: Subject): Block[] {
  const { amount, creditedAmount, paidAmount, balance, refundDue } = invoice;
  const taxes: Table = {
    type: "table",
    columns: [
      { label: "Tax rate" },
      { label: "Net", ...FIGURE },
      { label: "Tax", ...FIGURE, width: 90 },
    ],
    rows: totalsByRate(invoice.lines).map(({ taxRatePct, net, tax }) => [
      `${taxRatePct}%`,
      money(net),
      money(tax),
    ]),
  };
  const rows: Pair[] = [["Total", money(amount)]];
  if (isIssued(invoice) && invoice.kind !== "credit_note") {
    if (creditedAmount > 0)
      rows.push(["Credited", money(negate(creditedAmount))]);
    rows.push(
      ["Amount paid", money(paidAmount)],
      refundDue > 0
        ? ["Refund due", money(refundDue)]
        : ["Amount due", money(balance)],
    );
  }
  return [{ type: "totals", rows, beside: taxes }];
}

function howToPay({ invoice, reference, money }: Subject): Block[] {
  const { seller, currency } = invoice.snapshot;
  const takesMoney =
    invoice.status !== "void" && invoice.kind !== "credit_note";
  if (seller.iban === "" || !takesMoney) return [];
  const remittance = identifierOf(invoice, reference);
  const open = invoice.balance > 0;
  const rows: Pair[] = [
    ["Account", seller.name],
    ["IBAN", spacedIban(seller.iban)],
    ["BIC", seller.bic],
    ["Reference", open ? remittance : ""],
  ];
  return [
    {
      type: "panel",
      title: open
        ? `Pay ${money(invoice.balance)} by bank transfer`
        : "Bank details",
      rows: rows.filter(([, value]) => value !== ""),
      qrCode:
        open && currency === "EUR"
          ? {
              payload: epcPayload(seller, invoice.balance, remittance),
              caption: "Scan the code with your banking app to fill these in.",
            }
          : undefined,
    },
  ];
}

function bookingPrice(subject: Subject): Block[] {
  const { kind, snapshot } = subject.invoice;
  // A quotation's own lines are the whole price.
  if (kind === "quotation") return [];
  return [
    {
      ...linesTable(snapshot.breakdown, subject),
      title:
        kind === "credit_note"
          ? "Price of the booking before this credit"
          : "Price of the booking",
      total: ["Booking total", "", subject.money(snapshot.total)],
    },
  ];
}

function earlierInvoices({ earlier, money }: Subject): Block[] {
  if (earlier.length === 0) return [];
  return [
    {
      type: "table",
      title: "Earlier invoices for this booking",
      columns: [
        { label: "Number" },
        { label: "Date", width: 72 },
        { label: "Amount", ...FIGURE },
        { label: "Paid", ...FIGURE },
        { label: "Still due", ...FIGURE },
      ],
      rows: earlier.map((other) => [
        other.number ?? "Issued elsewhere",
        other.issueDate ? formatDate(other.issueDate) : "",
        money(other.amount),
        ...(other.kind === "credit_note"
          ? ["Credit note"]
          : [money(other.paidAmount), money(other.balance)]),
      ]),
    },
  ];
}

function smallPrint({ invoice, money }: Subject): Block[] {
  const { charter, seller } = invoice.snapshot;
  return [
    charter.securityDeposit > 0
      ? `A refundable security deposit of ${money(charter.securityDeposit)} applies. It is not part of the total.`
      : "",
    seller.footer,
  ]
    .filter(Boolean)
    .map((text) => ({ type: "paragraph", text }));
}
