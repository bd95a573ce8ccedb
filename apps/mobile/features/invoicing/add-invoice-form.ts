import { routes, type BookingDetail } from "@yacht-charter/protocol";
import {
  priceBreakdown,
  type InvoiceLine,
  type PlainDate,
} from "@yacht-charter/rules";
import * as z from "zod";
import { addInvoice as t } from "@/lib/strings/invoicing";

export interface AddInvoiceValues {
  bookingId: string;
  mode: keyof typeof t.modes;
  amount: number | null;
  label: string;
  lines: { label: string; amount: number | null }[];
  extras: (InvoiceLine & { chosen: boolean })[];
  dueDate: PlainDate;
}

export const blankLine = { label: "", amount: null };

/** A booking's extras at their tax rates. Reductions cannot be invoiced by themselves. */
export function invoiceableExtras(booking: BookingDetail): InvoiceLine[] {
  const lines = priceBreakdown(booking);
  return lines
    .slice(lines.length - booking.extras.length)
    .filter(({ amount }) => amount > 0);
}

export function linesOf(values: AddInvoiceValues): AddInvoiceValues["lines"] {
  return values.mode === "extras"
    ? values.extras.filter((extra) => extra.chosen)
    : values.lines;
}

/** The form keeps what was typed in every mode, and sends only the chosen one. */
export const addInvoiceSchema = z
  .custom<AddInvoiceValues>()
  .refine((values) => values.mode !== "extras" || linesOf(values).length > 0, {
    path: ["mode"],
    error: t.chooseExtra,
  })
  .transform((values): unknown => {
    const { bookingId, dueDate, amount, label } = values;
    return values.mode === "amount"
      ? { bookingId, dueDate, amount, label }
      : { bookingId, dueDate, lines: linesOf(values) };
  })
  .pipe(routes.createInvoice.body);
