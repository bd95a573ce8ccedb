import * as z from "zod";

export const roles = ["owner", "staff", "agent"] as const;
export type Role = (typeof roles)[number];

export const extraUnits = [
  "booking",
  "night",
  "week",
  "person",
  "person_night",
] as const;
export type ExtraUnit = (typeof extraUnits)[number];

export const catalogExtraSchema = z.object({
  label: z.string(),
  price: z.number(),
  unit: z.enum(extraUnits),
  taxRatePct: z.number().nullable(),
  preselected: z.boolean(),
  payAtBase: z.boolean(),
  /** Offered when a booking asks for a skipper. */
  skipper: z.boolean(),
});
export type CatalogExtra = z.infer<typeof catalogExtraSchema>;

export const companySchema = z.object({
  id: z.uuid(),
  name: z.string(),
  /** Where clients' replies go. */
  email: z.string(),
  currency: z.string(),
  taxRatePct: z.number(),
  timeZone: z.string(),
  invoicePrefix: z.string(),
  restartNumbersYearly: z.boolean(),
  proForma: z.boolean(),
  address: z.string(),
  taxId: z.string(),
  iban: z.string(),
  bic: z.string(),
  invoiceFooter: z.string(),
  checkInTime: z.string(),
  checkOutTime: z.string(),
  extras: z.array(catalogExtraSchema),
  createdAt: z.iso.datetime(),
});
export type Company = z.infer<typeof companySchema>;

/** The part of a company that moves with every booking and invoice. */
export const countersSchema = z.object({
  nextBookingSeq: z.int(),
  nextInvoiceSeq: z.int(),
  lastInvoiceYear: z.int().nullable(),
});
export type Counters = z.infer<typeof countersSchema>;
