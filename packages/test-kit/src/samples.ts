// The invented company and yacht that tests start from, whichever backend they run against.

export const SAMPLE_COMPANY = {
  name: "Adria Sails",
  currency: "EUR",
  invoicePrefix: "ADR",
  taxRatePct: 13,
  timeZone: "Europe/Zagreb",
} as const;

export const SAMPLE_YACHT = {
  name: "Aurora",
  type: "catamaran",
  base: "Split",
  berths: 10,
  cabins: 4,
  weeklyPrice: 5600,
} as const;
