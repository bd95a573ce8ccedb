import { Module } from "@nestjs/common";
import { PdfModule } from "../../common/pdf/pdf-printer.ts";
import { LedgersModule } from "../ledgers/ledgers.module.ts";
import { DocumentsController } from "./documents.controller.ts";
import { DocumentsService } from "./documents.service.ts";

@Module({
  imports: [LedgersModule, PdfModule],
  controllers: [DocumentsController],
  providers: [DocumentsService],
})
export class DocumentsModule {}
