import { dateOrders, markMeanings } from "@yacht-charter/rules";
import * as z from "zod";
import * as field from "../fields.ts";
import { importReportSchema } from "../importing/report.ts";
import { EVERY_ROLE, OPERATORS, type RouteSpec } from "../route.ts";

export * from "../importing/check-bookings.ts";
export * from "../importing/check-yachts.ts";
export * from "../importing/report.ts";

export const CSV_TYPE = "text/csv";
export const XLSX_TYPE =
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

const importQuery = z.object({
  dryRun: z.stringbool("Use true or false.").default(false),
  dateOrder: field.oneOf(dateOrders).optional(),
  amountMark: field.oneOf(markMeanings).optional(),
});
export type ImportQuery = z.output<typeof importQuery>;

/** With semicolons come decimal commas, as Excel expects in most of continental Europe. */
const separatorQuery = z.object({
  separator: field.oneOf(["comma", "semicolon"]).default("comma"),
});

/** Both dates are included. */
export const exportQuery = separatorQuery
  .extend({ from: field.date.optional(), to: field.date.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ["to"],
    error: "The period cannot end before it starts.",
  });
export type ExportQuery = z.output<typeof exportQuery>;

/** `invoices-from-2027-01-01-to-2027-12-31.csv` */
export function exportFileName(
  records: string,
  { from, to }: ExportQuery,
): string {
  return `${records}${from ? `-from-${from}` : ""}${to ? `-to-${to}` : ""}.csv`;
}

export const feedSchema = z.object({
  yachtId: z.uuid(),
  url: z.url(),
  createdAt: z.iso.datetime(),
});
export type Feed = z.infer<typeof feedSchema>;

const anImport = {
  method: "POST",
  access: OPERATORS,
  query: importQuery,
  upload: [CSV_TYPE, XLSX_TYPE],
  reply: importReportSchema,
} as const;

const aTemplate = {
  method: "GET",
  access: OPERATORS,
  query: separatorQuery,
  download: CSV_TYPE,
} as const;

const anExport = { ...aTemplate, query: exportQuery } as const;

export const transferRoutes = {
  importYachts: {
    ...anImport,
    path: "/imports/yachts",
    summary: "Import yachts, or preview that. With any error nothing is saved",
  },
  importBookings: {
    ...anImport,
    path: "/imports/bookings",
    summary:
      "Import bookings, or preview that. With any error nothing is saved",
  },
  getYachtsTemplate: {
    ...aTemplate,
    path: "/imports/yachts/template.csv",
    summary: "The columns of a yacht import",
  },
  getBookingsTemplate: {
    ...aTemplate,
    path: "/imports/bookings/template.csv",
    summary: "The columns of a booking import",
  },
  exportBookings: {
    ...anExport,
    path: "/exports/bookings.csv",
    summary: "Bookings and blocks that start in a period",
  },
  exportInvoices: {
    ...anExport,
    path: "/exports/invoices.csv",
    summary:
      "Invoices and credit notes issued in a period, with net and tax at each rate",
  },
  exportPayments: {
    ...anExport,
    path: "/exports/payments.csv",
    summary: "Payments, refunds and reversals dated in a period",
  },
  listFeeds: {
    method: "GET",
    path: "/feeds",
    summary: "The caller's own calendar addresses",
    access: EVERY_ROLE,
    reply: field.pageOf(feedSchema),
  },
  createFeed: {
    method: "PUT",
    path: "/yachts/:id/feed",
    summary: "The caller's calendar address for a yacht, made if there is none",
    access: EVERY_ROLE,
    reply: feedSchema,
  },
  revokeFeed: {
    method: "DELETE",
    path: "/yachts/:id/feed",
    summary: "Revoke the caller's calendar address for a yacht",
    access: EVERY_ROLE,
  },
  getFeed: {
    method: "GET",
    path: "/feeds/:token.ics",
    summary: "A yacht's taken dates as iCalendar. The address is the secret",
    access: "open",
    download: "text/calendar",
  },
} as const satisfies Record<string, RouteSpec>;
