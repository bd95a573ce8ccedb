import { Controller, Headers, type StreamableFile } from "@nestjs/common";
import { XLSX_TYPE, type ImportReport } from "@yacht-charter/protocol";
import { templateHeadings, type ImportKind } from "@yacht-charter/rules";
import { csvFile } from "../../common/csv/csv-file.ts";
import { csvStream, type CsvSeparator } from "../../common/csv/csv-stream.ts";
import { Call, type CallTo } from "../../common/http/call.decorator.ts";
import { Route } from "../../common/http/route.decorator.ts";
import { ImportsService, type Upload } from "./imports.service.ts";

/** A request without a body has no bytes at all. */
const uploadOf = (
  bytes: Uint8Array = new Uint8Array(),
  mediaType = "",
): Upload => ({
  bytes,
  isWorkbook: mediaType.startsWith(XLSX_TYPE),
});

function template(kind: ImportKind, separator: CsvSeparator): StreamableFile {
  const columns = Object.fromEntries(
    templateHeadings(kind).map((heading) => [heading, () => null]),
  );
  return csvFile(`${kind}-template.csv`, csvStream(columns, [], separator));
}

@Controller()
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @Route("importYachts")
  importYachts(
    @Call() { caller, body, query }: CallTo<"importYachts">,
    @Headers("content-type") type?: string,
  ): Promise<ImportReport> {
    return this.imports.import(caller, "yachts", uploadOf(body, type), query);
  }

  @Route("importBookings")
  importBookings(
    @Call() { caller, body, query }: CallTo<"importBookings">,
    @Headers("content-type") type?: string,
  ): Promise<ImportReport> {
    return this.imports.import(caller, "bookings", uploadOf(body, type), query);
  }

  @Route("getYachtsTemplate")
  yachtsTemplate(
    @Call() { query }: CallTo<"getYachtsTemplate">,
  ): StreamableFile {
    return template("yachts", query.separator);
  }

  @Route("getBookingsTemplate")
  bookingsTemplate(
    @Call() { query }: CallTo<"getBookingsTemplate">,
  ): StreamableFile {
    return template("bookings", query.separator);
  }
}
