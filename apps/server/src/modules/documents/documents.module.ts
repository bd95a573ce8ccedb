import { Module } from "@nestjs/common";
import { PdfModule } from "../../common/pdf/pdf-printer.ts";
import { LedgersModule } from "../ledgers/ledgers.module.ts";
import { DocumentsController } from "./documents.controller.ts";
import { DocumentsService } from "./documents.service.ts";
import { MailClaims } from "./mail-claims.ts";

@Module({
  imports: [LedgersModule, PdfModule],
  controllers: [DocumentsController],
  providers: [DocumentsService, MailClaims],
})
export class DocumentsModule {}
