import {
  companySchema,
  countersSchema,
  extraUnits,
  isCurrencyLocked,
  type Company,
  type Counters,
} from "@yacht-charter/rules";
import { isValidBIC, isValidIBAN } from "ibantools";
import * as z from "zod";
import * as field from "../fields.ts";
import { limits } from "../limits.ts";
import { OPERATORS, type RouteSpec } from "../route.ts";

export const companyViewSchema = companySchema.extend({
  ...countersSchema.shape,
  currencyLocked: z.boolean(),
});
export type CompanyView = z.infer<typeof companyViewSchema>;

export function companyView(company: Company, counters: Counters): CompanyView {
  return {
    ...company,
    ...counters,
    currencyLocked: isCurrencyLocked(counters),
  };
}

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

const timeZone = field.requiredLine.refine(
  isTimeZone,
  "Choose a time zone, such as Europe/Zagreb.",
);
const bankCode = field.line.overwrite((value) =>
  value.replace(/[\s-]/g, "").toUpperCase(),
);

export const catalogExtraInput = z.object({
  label: field.requiredLine,
  price: field.signedAmount,
  unit: field.oneOf(extraUnits).default("booking"),
  taxRatePct: field.percent.nullable().default(null),
  preselected: field.flag.default(false),
  payAtBase: field.flag.default(false),
  skipper: field.flag.default(false),
});

const basics = z.object({
  name: field.requiredLine,
  currency: field.line
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, "Use a 3-letter currency code, such as EUR."),
  invoicePrefix: field.line.regex(
    /^[\p{L}\p{N}][\p{L}\p{N}._/-]{0,11}$/u,
    "Use 1 to 12 letters or digits.",
  ),
  taxRatePct: field.percent,
});

export const companyRoutes = {
  createCompany: {
    method: "POST",
    path: "/companies",
    summary: "Create a company, with the caller as its owner",
    access: "user",
    creates: true,
    body: basics.extend({ timeZone: timeZone.default("UTC") }),
    reply: companyViewSchema,
  },
  getCompany: {
    method: "GET",
    path: "/company",
    summary: "The company's details and settings",
    access: OPERATORS,
    reply: companyViewSchema,
  },
  updateCompany: {
    method: "PATCH",
    path: "/company",
    summary: "Change details and settings. Only owners change bank details",
    access: OPERATORS,
    body: basics
      .extend({
        email: field.email,
        timeZone,
        nextInvoiceSeq: field.wholeNumber(1, 999_999_999),
        restartNumbersYearly: field.flag,
        proForma: field.flag,
        address: field.address,
        taxId: field.line,
        iban: bankCode.refine(
          (iban) => iban === "" || isValidIBAN(iban),
          "This is not a valid IBAN.",
        ),
        bic: bankCode.refine(
          (bic) => bic === "" || isValidBIC(bic),
          "This is not a valid BIC.",
        ),
        invoiceFooter: field.address,
        checkInTime: field.timeOfDay,
        checkOutTime: field.timeOfDay,
        extras: field.listOf(catalogExtraInput, limits.extras),
      })
      .partial(),
    reply: companyViewSchema,
  },
} as const satisfies Record<string, RouteSpec>;
