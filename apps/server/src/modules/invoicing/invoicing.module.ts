import { Module } from "@nestjs/common";
import { LedgersModule } from "../ledgers/ledgers.module.ts";
import { InvoicingController } from "./invoicing.controller.ts";
import { InvoicingService } from "./invoicing.service.ts";

@Module({
  imports: [LedgersModule],
  controllers: [InvoicingController],
  providers: [InvoicingService],
  exports: [InvoicingService],
})
export class InvoicingModule {}
