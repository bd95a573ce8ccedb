import type { Instant } from "./dates.ts";
import type { Company, Counters, Role } from "./records/company.ts";
import { invalidField, Refusal } from "./refusal.ts";

type Founding = Pick<
  Company,
  "name" | "email" | "currency" | "invoicePrefix" | "taxRatePct" | "timeZone"
>;

export function newCompany(
  founding: Founding,
  id: string,
  createdAt: Instant,
): Company {
  return {
    id,
    ...founding,
    restartNumbersYearly: false,
    proForma: false,
    address: "",
    taxId: "",
    iban: "",
    bic: "",
    invoiceFooter: "",
    checkInTime: "17:00",
    checkOutTime: "09:00",
    extras: [],
    createdAt,
  };
}

export const isCurrencyLocked = (counters: Counters): boolean =>
  counters.nextBookingSeq > 1;

export function changeCompany(
  current: { company: Company; counters: Counters },
  changes: Partial<
    Omit<Company, "id" | "createdAt"> & Pick<Counters, "nextInvoiceSeq">
  >,
  role: Role,
): { company: Company; counters: Counters } {
  const { nextInvoiceSeq = current.counters.nextInvoiceSeq, ...settings } =
    changes;
  const company = { ...current.company, ...settings };
  const changed = (field: keyof Company): boolean =>
    company[field] !== current.company[field];

  if (role !== "owner" && (changed("iban") || changed("bic")))
    throw new Refusal(
      "forbidden",
      "Only an owner can change the bank details.",
    );
  if (changed("currency") && isCurrencyLocked(current.counters))
    throw invalidField(
      "currency",
      "The currency cannot change once a booking exists.",
    );
  if (nextInvoiceSeq < current.counters.nextInvoiceSeq)
    throw invalidField(
      "nextInvoiceSeq",
      `The next number can only be raised. It is now ${current.counters.nextInvoiceSeq}.`,
    );
  return { company, counters: { ...current.counters, nextInvoiceSeq } };
}
