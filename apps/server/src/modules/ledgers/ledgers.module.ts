import { Module } from "@nestjs/common";
import { CompaniesModule } from "../companies/companies.module.ts";
import { LedgersRepository } from "./ledgers.repository.ts";
import { LedgersService } from "./ledgers.service.ts";

@Module({
  imports: [CompaniesModule],
  providers: [LedgersRepository, LedgersService],
  exports: [LedgersRepository, LedgersService],
})
export class LedgersModule {}
