import { Module } from "@nestjs/common";
import { CompaniesModule } from "../companies/companies.module.ts";
import { LedgersModule } from "../ledgers/ledgers.module.ts";
import { YachtsModule } from "../yachts/yachts.module.ts";
import { FileChecker } from "./file-checker.ts";
import { ImportsController } from "./imports.controller.ts";
import { ImportsRepository } from "./imports.repository.ts";
import { ImportsService } from "./imports.service.ts";

@Module({
  imports: [CompaniesModule, LedgersModule, YachtsModule],
  controllers: [ImportsController],
  providers: [FileChecker, ImportsRepository, ImportsService],
})
export class ImportsModule {}
