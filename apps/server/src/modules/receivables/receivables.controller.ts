import { Controller, Res } from "@nestjs/common";
import type { RouteReply } from "@yacht-charter/protocol";
import type { Response } from "express";
import { Database } from "../../common/database/database.ts";
import { Call, type CallTo } from "../../common/http/call.decorator.ts";
import { ReplyCache, sendCached } from "../../common/http/reply-cache.ts";
import { Route } from "../../common/http/route.decorator.ts";
import { InvoiceListRepository } from "./invoice-list.repository.ts";
import { ReceivablesRepository } from "./receivables.repository.ts";

@Controller()
export class ReceivablesController {
  constructor(
    private readonly invoices: InvoiceListRepository,
    private readonly receivables: ReceivablesRepository,
    private readonly cache: ReplyCache,
    private readonly database: Database,
  ) {}

  @Route("listInvoices")
  list(
    @Call() { caller, query }: CallTo<"listInvoices">,
  ): Promise<RouteReply<"listInvoices">> {
    return this.invoices.page(this.database, caller, query);
  }

  @Route("getReceivables")
  async sums(
    @Call() { caller, query: { q = "" } }: CallTo<"getReceivables">,
    @Res() response: Response,
  ): Promise<void> {
    sendCached(
      response,
      await this.cache.reply(caller, `receivables ${q}`, () =>
        this.receivables.sums(this.database, caller, q),
      ),
    );
  }

  @Route("listUninvoicedBookings")
  uninvoiced(
    @Call() { caller, query }: CallTo<"listUninvoicedBookings">,
  ): Promise<RouteReply<"listUninvoicedBookings">> {
    return this.receivables.uninvoiced(this.database, caller, query);
  }
}
