import { Module } from "@nestjs/common";
import { InvoiceListRepository } from "./invoice-list.repository.ts";
import { ReceivablesController } from "./receivables.controller.ts";
import { ReceivablesRepository } from "./receivables.repository.ts";

@Module({
  controllers: [ReceivablesController],
  providers: [InvoiceListRepository, ReceivablesRepository],
})
export class ReceivablesModule {}
