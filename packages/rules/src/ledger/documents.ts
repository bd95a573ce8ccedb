import { addDays } from "../dates.ts";
import { sumAmounts } from "../money.ts";
import { bookingTotal, depositOf, priceBreakdown } from "../pricing.ts";
import type {
  Invoice,
  InvoiceLine,
  InvoiceSnapshot,
} from "../records/invoice.ts";
import { drawBaseLast, portionsLeft, taxOf, type Portion } from "../tax.ts";
import { logged, put, type Ledger, type Occasion } from "./ledger.ts";

export const DEPOSIT_DUE_DAYS = 7;

type Particulars = Pick<Invoice, "kind" | "lines"> & Partial<Invoice>;

export function snapshotOf(
  { booking, yacht }: Ledger,
  { company }: Occasion,
): InvoiceSnapshot {
  const { name, email, address, taxId, iban, bic } = company;
  const {
    startDate,
    endDate,
    embarkPort,
    disembarkPort,
    guests,
    securityDeposit,
  } = booking;
  return {
    currency: company.currency,
    proForma: company.proForma,
    seller: {
      name,
      email,
      address,
      taxId,
      iban,
      bic,
      footer: company.invoiceFooter,
    },
    buyer: {
      name: booking.billToName || booking.clientName,
      address: booking.billToAddress,
      taxId: booking.billToTaxId,
    },
    charter: {
      yachtName: yacht.name,
      startDate,
      endDate,
      embarkPort,
      disembarkPort,
      guests,
      securityDeposit,
    },
    breakdown: priceBreakdown(booking),
    total: bookingTotal(booking),
  };
}

/** An invoice dated today. Its number comes from `withNumbers`, its balance from `settled`. */
export function newInvoice(
  ledger: Ledger,
  particulars: Particulars,
  occasion: Occasion,
): Invoice {
  return {
    id: occasion.newId(),
    companyId: ledger.booking.companyId,
    bookingId: ledger.booking.id,
    status: "issued",
    number: null,
    issueDate: occasion.today,
    dueDate: null,
    amount: sumAmounts(particulars.lines),
    taxAmount: taxOf(particulars.lines),
    paidAmount: 0,
    creditedAmount: 0,
    balance: 0,
    refundDue: 0,
    creditsInvoiceId: null,
    reason: "",
    voidedBy: null,
    snapshot: snapshotOf(ledger, occasion),
    createdAt: occasion.now,
    ...particulars,
  };
}

export function issued(
  ledger: Ledger,
  particulars: Particulars,
  occasion: Occasion,
): Ledger {
  const invoice = newInvoice(ledger, particulars, occasion);
  return logged(
    { ...ledger, invoices: put(ledger.invoices, invoice) },
    {
      type:
        invoice.kind === "credit_note"
          ? "credit_note_issued"
          : "invoice_issued",
      invoiceId: invoice.id,
      amount: invoice.amount,
      note: invoice.reason,
    },
    occasion,
  );
}

export function labelled(
  label: string,
  portions: readonly Portion[],
): InvoiceLine[] {
  return portions.map((portion) => ({
    ...portion,
    label: portion.payAtBase ? `${label} (extras paid at the base)` : label,
  }));
}

/** An option keeps one invoice record from quotation to deposit. */
function draftIdentity({ invoices }: Ledger): Partial<Invoice> {
  const draft = invoices.find((invoice) => invoice.status === "draft");
  return draft ? { id: draft.id } : {};
}

/** Gives an option its draft for the full total, or brings the draft up to date. */
export function withDraft(ledger: Ledger, occasion: Occasion): Ledger {
  const draft = newInvoice(
    ledger,
    {
      ...draftIdentity(ledger),
      kind: "quotation",
      status: "draft",
      issueDate: null,
      lines: priceBreakdown(ledger.booking),
    },
    occasion,
  );
  return { ...ledger, invoices: put(ledger.invoices, draft) };
}

export function withDeposit(ledger: Ledger, occasion: Occasion): Ledger {
  const { booking } = ledger;
  const drawn = drawBaseLast(
    depositOf(bookingTotal(booking)),
    portionsLeft(priceBreakdown(booking), []),
  );
  const free: Portion = {
    amount: 0,
    taxRatePct: booking.taxRatePct,
    payAtBase: false,
  };
  return issued(
    ledger,
    {
      ...draftIdentity(ledger),
      kind: "deposit",
      dueDate: addDays(occasion.today, DEPOSIT_DUE_DAYS),
      lines: labelled(
        "Deposit, 50% of the total",
        drawn.length > 0 ? drawn : [free],
      ),
    },
    occasion,
  );
}

/** The printed details that may be filled in once after issue, and their names in the history. */
export const fillableDetails = {
  seller: { address: "address", taxId: "tax id", iban: "IBAN", bic: "BIC" },
  buyer: { address: "address", taxId: "tax id" },
} as const;

const BANK_DETAILS: readonly (keyof InvoiceSnapshot["seller"])[] = [
  "iban",
  "bic",
];

/** The one change an issued invoice takes: a detail that was blank at issue is filled in. */
export function withBlanksFilled(ledger: Ledger, occasion: Occasion): Ledger {
  const current = snapshotOf(ledger, occasion);
  return ledger.invoices
    .filter(({ status, kind }) => status !== "void" && kind !== "imported")
    .reduce((next, invoice) => {
      const { seller, buyer } = invoice.snapshot;
      // An IBAN and a BIC are one account: half of a new one must not join half of the old.
      const sameBank = BANK_DETAILS.every(
        (field) =>
          seller[field] === "" || seller[field] === current.seller[field],
      );
      const ofSeller = blanksIn(
        seller,
        current.seller,
        fillableDetails.seller,
      ).filter((field) => sameBank || !BANK_DETAILS.includes(field));
      // Another buyer's address does not belong on this invoice.
      const ofBuyer =
        buyer.name === current.buyer.name
          ? blanksIn(buyer, current.buyer, fillableDetails.buyer)
          : [];
      if (ofSeller.length + ofBuyer.length === 0) return next;

      const snapshot = {
        ...invoice.snapshot,
        seller: { ...seller },
        buyer: { ...buyer },
      };
      for (const field of ofSeller)
        snapshot.seller[field] = current.seller[field];
      for (const field of ofBuyer) snapshot.buyer[field] = current.buyer[field];
      const note = [
        ...ofSeller.map((field) => `seller's ${fillableDetails.seller[field]}`),
        ...ofBuyer.map((field) => `buyer's ${fillableDetails.buyer[field]}`),
      ].join(", ");
      return logged(
        { ...next, invoices: put(next.invoices, { ...invoice, snapshot }) },
        { type: "details_filled", invoiceId: invoice.id, note },
        occasion,
      );
    }, ledger);
}

function blanksIn<Field extends string>(
  frozen: Record<NoInfer<Field>, string>,
  current: Record<NoInfer<Field>, string>,
  names: Record<Field, string>,
): Field[] {
  return (Object.keys(names) as Field[]).filter(
    (field) => frozen[field] === "" && current[field] !== "",
  );
}
