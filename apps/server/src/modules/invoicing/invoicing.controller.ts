import { Controller } from "@nestjs/common";
import type { RouteReply } from "@yacht-charter/protocol";
import { Call, type CallTo } from "../../common/http/call.decorator.ts";
import { Route } from "../../common/http/route.decorator.ts";
import { InvoicingService } from "./invoicing.service.ts";

@Controller()
export class InvoicingController {
  constructor(private readonly invoicing: InvoicingService) {}

  @Route("getInvoice")
  get(
    @Call() { caller, params }: CallTo<"getInvoice">,
  ): Promise<RouteReply<"getInvoice">> {
    return this.invoicing.get(caller, params.id);
  }

  @Route("createInvoice")
  create(
    @Call() { caller, body }: CallTo<"createInvoice">,
  ): Promise<RouteReply<"createInvoice">> {
    return this.invoicing.add(caller, body);
  }

  @Route("voidInvoice")
  void(
    @Call() { caller, params, body }: CallTo<"voidInvoice">,
  ): Promise<RouteReply<"voidInvoice">> {
    return this.invoicing.void(caller, params.id, body.reason);
  }

  @Route("creditInvoice")
  credit(
    @Call() { caller, params, body }: CallTo<"creditInvoice">,
  ): Promise<RouteReply<"creditInvoice">> {
    return this.invoicing.credit(caller, params.id, body);
  }

  @Route("recordPayment")
  pay(
    @Call() { caller, body }: CallTo<"recordPayment">,
  ): Promise<RouteReply<"recordPayment">> {
    return this.invoicing.record(caller, "payment", body);
  }

  @Route("recordRefund")
  refund(
    @Call() { caller, body }: CallTo<"recordRefund">,
  ): Promise<RouteReply<"recordRefund">> {
    return this.invoicing.record(caller, "refund", body);
  }

  @Route("reversePayment")
  reverse(
    @Call() { caller, params, body }: CallTo<"reversePayment">,
  ): Promise<RouteReply<"reversePayment">> {
    return this.invoicing.reverse(caller, params.id, body.reason);
  }
}
