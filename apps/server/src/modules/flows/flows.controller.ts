import { Controller } from "@nestjs/common";
import type { RouteReply } from "@yacht-charter/protocol";
import { Call, type CallTo } from "../../common/http/call.decorator.ts";
import { Route } from "../../common/http/route.decorator.ts";
import { BookFlow } from "./book.flow.ts";
import { ChangeBookingFlow } from "./change-booking.flow.ts";
import { CompanyDetailsFlow } from "./company-details.flow.ts";

@Controller()
export class FlowsController {
  constructor(
    private readonly booking: BookFlow,
    private readonly changes: ChangeBookingFlow,
    private readonly companyDetails: CompanyDetailsFlow,
  ) {}

  @Route("createBooking")
  book(
    @Call() { caller, body }: CallTo<"createBooking">,
  ): Promise<RouteReply<"createBooking">> {
    return this.booking.book(caller, body);
  }

  @Route("editBooking")
  edit(
    @Call() { caller, params, body }: CallTo<"editBooking">,
  ): Promise<RouteReply<"editBooking">> {
    return this.changes.edit(caller, params.id, body);
  }

  @Route("confirmBooking")
  confirm(
    @Call() { caller, params }: CallTo<"confirmBooking">,
  ): Promise<RouteReply<"confirmBooking">> {
    return this.changes.confirm(caller, params.id);
  }

  @Route("cancelBooking")
  cancel(
    @Call() { caller, params, body }: CallTo<"cancelBooking">,
  ): Promise<RouteReply<"cancelBooking">> {
    return this.changes.cancel(caller, params.id, body);
  }

  @Route("updateCompany")
  updateCompany(
    @Call() { caller, body }: CallTo<"updateCompany">,
  ): Promise<RouteReply<"updateCompany">> {
    return this.companyDetails.update(caller, body);
  }
}
