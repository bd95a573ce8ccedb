import { Controller, StreamableFile } from "@nestjs/common";
import type { RouteReply } from "@yacht-charter/protocol";
import { Call, type CallTo } from "../../common/http/call.decorator.ts";
import { Route } from "../../common/http/route.decorator.ts";
import { DocumentsService } from "./documents.service.ts";

@Controller()
export class DocumentsController {
  constructor(private readonly documents: DocumentsService) {}

  @Route("getInvoicePdf")
  async pdf(
    @Call() { caller, params }: CallTo<"getInvoicePdf">,
  ): Promise<StreamableFile> {
    const file = await this.documents.pdf(caller, params.id);
    return new StreamableFile(file.content, {
      type: file.contentType,
      disposition: `attachment; filename="${file.filename}"`,
    });
  }

  @Route("emailInvoice")
  email(
    @Call() { caller, params, body }: CallTo<"emailInvoice">,
  ): Promise<RouteReply<"emailInvoice">> {
    return this.documents.email(caller, params.id, body);
  }
}
