import { Injectable } from "@nestjs/common";
import type { InvoiceView, RouteBody } from "@yacht-charter/protocol";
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
  type NewCredit,
  type NewPayment,
  type Payment,
} from "@yacht-charter/rules";
import type { Caller } from "../../common/access/caller.ts";
import { CompanyWrites } from "../../common/writes/company-writes.ts";
import { LedgersService } from "../ledgers/ledgers.service.ts";

@Injectable()
export class InvoicingService {
  constructor(
    private readonly ledgers: LedgersService,
    private readonly writes: CompanyWrites,
  ) {}

  async get(caller: Caller, invoiceId: string): Promise<InvoiceView> {
    return invoiceOn(
      caller.today,
      invoiceIn(await this.ledgers.readByInvoice(caller, invoiceId), invoiceId),
    );
  }

  add(caller: Caller, input: RouteBody<"createInvoice">): Promise<InvoiceView> {
    return this.writes.run(caller, async (write) => {
      const { invoices } = await this.ledgers.change(
        write,
        input.bookingId,
        (ledger) => addInvoice(ledger, input, write.occasion),
      );
      return invoiceOn(caller.today, newest(invoices));
    });
  }

  void(
    caller: Caller,
    invoiceId: string,
    reason: string,
  ): Promise<InvoiceView> {
    return this.writes.run(caller, async (write) => {
      const voided = await this.ledgers.changeOwnerOf(
        write,
        "invoice",
        invoiceId,
        (ledger) => voidInvoice(ledger, invoiceId, reason, write.occasion),
      );
      return invoiceOn(caller.today, invoiceIn(voided, invoiceId));
    });
  }

  credit(
    caller: Caller,
    invoiceId: string,
    credit: NewCredit,
  ): Promise<InvoiceView> {
    return this.writes.run(caller, async (write) => {
      const { invoices } = await this.ledgers.changeOwnerOf(
        write,
        "invoice",
        invoiceId,
        (ledger) => creditInvoice(ledger, invoiceId, credit, write.occasion),
      );
      return invoiceOn(caller.today, newest(invoices));
    });
  }

  record(
    caller: Caller,
    kind: "payment" | "refund",
    input: NewPayment,
  ): Promise<Payment> {
    const action = kind === "payment" ? recordPayment : recordRefund;
    return this.writes.run(caller, async (write) => {
      const { payments } = await this.ledgers.changeOwnerOf(
        write,
        "invoice",
        input.invoiceId,
        (ledger) => action(ledger, input, write.occasion),
      );
      return newest(payments);
    });
  }

  reverse(caller: Caller, paymentId: string, reason: string): Promise<Payment> {
    return this.writes.run(caller, async (write) => {
      const { payments } = await this.ledgers.changeOwnerOf(
        write,
        "payment",
        paymentId,
        (ledger) => reversePayment(ledger, paymentId, reason, write.occasion),
      );
      return newest(payments);
    });
  }
}
