import { Injectable } from "@nestjs/common";
import type { ExportQuery } from "@yacht-charter/protocol";
import type { Readable } from "node:stream";
import type { Caller } from "../../common/access/caller.ts";
import { csvStream } from "../../common/csv/csv-stream.ts";
import {
  bookingExportColumns,
  invoiceExportColumns,
  paymentExportColumns,
} from "./export-columns.ts";
import { ExportsRepository, type Period } from "./exports.repository.ts";

const periodOf = (
  { company }: Caller,
  { from = "-infinity", to = "infinity" }: ExportQuery,
): Period => ({ companyId: company.id, from, to });

@Injectable()
export class ExportsService {
  constructor(private readonly records: ExportsRepository) {}

  bookings(caller: Caller, query: ExportQuery): Readable {
    const rows = this.records.bookings(periodOf(caller, query));
    return csvStream(bookingExportColumns(caller), rows, query.separator);
  }

  async invoices(caller: Caller, query: ExportQuery): Promise<Readable> {
    const period = periodOf(caller, query);
    return csvStream(
      invoiceExportColumns(caller, await this.records.taxRates(period)),
      this.records.invoices(period),
      query.separator,
    );
  }

  payments(caller: Caller, query: ExportQuery): Readable {
    const rows = this.records.payments(periodOf(caller, query));
    return csvStream(paymentExportColumns(caller), rows, query.separator);
  }
}
