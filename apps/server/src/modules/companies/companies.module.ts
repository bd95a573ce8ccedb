import { Module } from "@nestjs/common";
import { CompaniesController } from "./companies.controller.ts";
import { CompaniesRepository } from "./companies.repository.ts";
import { CompaniesService } from "./companies.service.ts";

@Module({
  controllers: [CompaniesController],
  providers: [CompaniesRepository, CompaniesService],
  exports: [CompaniesRepository, CompaniesService],
})
export class CompaniesModule {}
