import {
  addInvoice,
  creditInvoice,
  invoiceIn,
  invoiceOn,
  newest,
  recordPayment,
  recordRefund,
  reversePayment,
  voidInvoice,
} from "@yacht-charter/rules";
import type { Handlers } from "../handler.ts";
import { ledgerOf, saveLedger } from "../records.ts";

export const invoicingHandlers: Handlers = {
  createInvoice({ body }, call) {
    const ledger = ledgerOf(call, "booking", body.bookingId);
    const saved = saveLedger(call, addInvoice(ledger, body, call.occasion));
    return invoiceOn(call.viewer.today, newest(saved.invoices));
  },

  getInvoice: ({ params: { id } }, call) =>
    invoiceOn(call.viewer.today, invoiceIn(ledgerOf(call, "invoice", id), id)),

  voidInvoice({ params: { id }, body }, call) {
    const ledger = ledgerOf(call, "invoice", id);
    const voided = voidInvoice(ledger, id, body.reason, call.occasion);
    return invoiceOn(
      call.viewer.today,
      invoiceIn(saveLedger(call, voided), id),
    );
  },

  creditInvoice({ params: { id }, body }, call) {
    const ledger = ledgerOf(call, "invoice", id);
    const saved = saveLedger(
      call,
      creditInvoice(ledger, id, body, call.occasion),
    );
    return invoiceOn(call.viewer.today, newest(saved.invoices));
  },

  recordPayment({ body }, call) {
    const ledger = ledgerOf(call, "invoice", body.invoiceId);
    const paid = recordPayment(ledger, body, call.occasion);
    return newest(saveLedger(call, paid).payments);
  },

  recordRefund({ body }, call) {
    const ledger = ledgerOf(call, "invoice", body.invoiceId);
    const refunded = recordRefund(ledger, body, call.occasion);
    return newest(saveLedger(call, refunded).payments);
  },

  reversePayment({ params: { id }, body }, call) {
    const ledger = ledgerOf(call, "payment", id);
    const reversed = reversePayment(ledger, id, body.reason, call.occasion);
    return newest(saveLedger(call, reversed).payments);
  },
};
