import { Module } from "@nestjs/common";
import { YachtsController } from "./yachts.controller.ts";
import { YachtsRepository } from "./yachts.repository.ts";
import { YachtsService } from "./yachts.service.ts";

@Module({
  controllers: [YachtsController],
  providers: [YachtsRepository, YachtsService],
  exports: [YachtsRepository, YachtsService],
})
export class YachtsModule {}
