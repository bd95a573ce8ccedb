import { paymentMethods, paymentSchema } from "@yacht-charter/rules";
import * as z from "zod";
import { invoiceViewSchema } from "../booking-views.ts";
import * as field from "../fields.ts";
import { limits } from "../limits.ts";
import { OPERATORS, type RouteSpec } from "../route.ts";

const invoiceLineInput = z.object({
  label: field.requiredLine,
  amount: field.signedAmount,
  taxRatePct: field.percent.optional(),
});

const moneyMovement = z.object({
  invoiceId: field.id,
  amount: field.positiveAmount,
  date: field.date,
  method: field.oneOf(paymentMethods),
  reference: field.line.optional(),
});

export const invoicingRoutes = {
  createInvoice: {
    method: "POST",
    path: "/invoices",
    summary: "Add an invoice to a booking, by amount or by lines",
    access: OPERATORS,
    creates: true,
    body: z.object({
      bookingId: field.id,
      amount: field.positiveAmount.optional(),
      label: field.line.optional(),
      lines: field.listOf(invoiceLineInput, limits.invoiceLines).optional(),
      dueDate: field.date.optional(),
    }),
    reply: invoiceViewSchema,
  },
  getInvoice: {
    method: "GET",
    path: "/invoices/:id",
    summary: "One invoice or credit note",
    access: OPERATORS,
    reply: invoiceViewSchema,
  },
  voidInvoice: {
    method: "POST",
    path: "/invoices/:id/void",
    summary: "Void an invoice that has nothing paid. Its number stays",
    access: OPERATORS,
    body: z.object({ reason: field.reason }),
    reply: invoiceViewSchema,
  },
  creditInvoice: {
    method: "POST",
    path: "/invoices/:id/credit",
    summary: "Issue a credit note against an invoice, and answer with the note",
    access: OPERATORS,
    creates: true,
    body: z.object({
      amount: field.positiveAmount,
      reason: field.reason,
      reinvoice: field.flag.optional(),
    }),
    reply: invoiceViewSchema,
  },
  recordPayment: {
    method: "POST",
    path: "/payments",
    summary:
      "Record a payment, with any commission that the agent kept on top of it",
    access: OPERATORS,
    creates: true,
    body: moneyMovement.extend({
      amount: field.amount,
      commissionKept: field.amount.optional(),
    }),
    reply: paymentSchema,
  },
  recordRefund: {
    method: "POST",
    path: "/refunds",
    summary: "Record money paid back to the client after a credit",
    access: OPERATORS,
    creates: true,
    body: moneyMovement,
    reply: paymentSchema,
  },
  reversePayment: {
    method: "POST",
    path: "/payments/:id/reverse",
    summary:
      "Reverse a mistyped payment or refund, and answer with the reversal",
    access: OPERATORS,
    creates: true,
    body: z.object({ reason: field.reason }),
    reply: paymentSchema,
  },
} as const satisfies Record<string, RouteSpec>;
