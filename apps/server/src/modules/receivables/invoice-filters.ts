import { DUE_SOON_DAYS, type InvoiceFilter } from "@yacht-charter/protocol";
import type { Conditions } from "../../common/database/conditions.ts";

/** The draft of an option that lapsed was never a document. */
export const LISTED = "(i.kind <> 'quotation' OR i.status = 'draft')";

/** An imported invoice may be open without a due date. It sorts last, and is never due. */
export const NEVER_DUE = "2199-12-31";
export const DUE = `coalesce(i.due_date, '${NEVER_DUE}')`;

/**
 * Each filter as a condition on `invoices i`, where `?` is today. They are spelt
 * out because a partial index serves only a condition that the planner can read.
 */
const FILTERS: Record<InvoiceFilter, string> = {
  open: "i.balance > 0",
  overdue: `i.balance > 0 AND ${DUE} < ?`,
  due_soon: `i.balance > 0 AND ${DUE} BETWEEN ? AND ?::date + ${DUE_SOON_DAYS}`,
  issued: `i.balance > 0 AND ${DUE} >= ? AND i.status = 'issued'`,
  partial: "i.balance > 0 AND i.status = 'partial'",
  refund_due: "i.refund_due > 0",
  draft: `${LISTED} AND i.status = 'draft'`,
  paid: `${LISTED} AND i.status = 'paid'`,
  void: `${LISTED} AND i.status = 'void'`,
};

export function filterOn(
  today: string,
  filter: InvoiceFilter,
  where: Conditions,
): string {
  return FILTERS[filter].replace(/\?/g, () => where.parameter(today));
}
