import * as z from "zod";
import * as field from "../fields.ts";
import { OPERATORS, type RouteSpec } from "../route.ts";

export * from "../invoice-mail.ts";

export const documentRoutes = {
  getInvoicePdf: {
    method: "GET",
    path: "/invoices/:id/pdf",
    summary: "An invoice, credit note or quotation as a PDF",
    access: OPERATORS,
    download: "application/pdf",
  },
  emailInvoice: {
    method: "POST",
    path: "/invoices/:id/email",
    summary:
      "Email the PDF to the client or to another address. An overdue invoice can go as a reminder",
    access: OPERATORS,
    body: z.object({
      to: field.email.optional(),
      reminder: field.flag.optional(),
    }),
    reply: z.object({ to: z.string(), sentAt: z.iso.datetime() }),
  },
} as const satisfies Record<string, RouteSpec>;
