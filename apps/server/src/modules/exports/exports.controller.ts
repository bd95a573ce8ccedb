import { Controller, type StreamableFile } from "@nestjs/common";
import { exportFileName } from "@yacht-charter/protocol";
import { csvFile } from "../../common/csv/csv-file.ts";
import { Call, type CallTo } from "../../common/http/call.decorator.ts";
import { Route } from "../../common/http/route.decorator.ts";
import { ExportsService } from "./exports.service.ts";

@Controller()
export class ExportsController {
  constructor(private readonly exports: ExportsService) {}

  @Route("exportBookings")
  bookings(
    @Call() { caller, query }: CallTo<"exportBookings">,
  ): StreamableFile {
    const csv = this.exports.bookings(caller, query);
    return csvFile(exportFileName("bookings", query), csv);
  }

  @Route("exportInvoices")
  async invoices(
    @Call() { caller, query }: CallTo<"exportInvoices">,
  ): Promise<StreamableFile> {
    const csv = await this.exports.invoices(caller, query);
    return csvFile(exportFileName("invoices", query), csv);
  }

  @Route("exportPayments")
  payments(
    @Call() { caller, query }: CallTo<"exportPayments">,
  ): StreamableFile {
    const csv = this.exports.payments(caller, query);
    return csvFile(exportFileName("payments", query), csv);
  }
}
