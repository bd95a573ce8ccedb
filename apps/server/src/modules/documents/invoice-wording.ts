import type { Invoice } from "@yacht-charter/rules";

export const PRO_FORMA_MARK = "Pro forma, not a tax invoice";

export function titleOf({ kind, snapshot }: Invoice): string {
  if (kind === "quotation") return "Quotation";
  if (kind === "credit_note")
    return snapshot.proForma ? "Pro forma credit note" : "Credit note";
  return snapshot.proForma ? "Pro forma invoice" : "Invoice";
}

/** A quotation has no number, so it goes by its booking. */
export function identifierOf(
  invoice: Invoice,
  bookingReference: string,
): string {
  return invoice.number ?? bookingReference;
}

/** In groups of four, as on paper. */
export function spacedIban(iban: string): string {
  return iban.replace(/.{4}(?!$)/g, "$& ");
}

/** Plain ASCII, which every mail program and file system keeps as it is. */
export function fileNameOf(invoice: Invoice, bookingReference: string): string {
  const name = invoice.number ?? `Quotation-${bookingReference}`;
  const unmarked = name.normalize("NFD").replace(/\p{M}/gu, "");
  return `${unmarked.replace(/[^\w.]+/g, "-").replace(/^-/, "")}.pdf`;
}
