import { Module } from "@nestjs/common";
import { BookingsModule } from "../bookings/bookings.module.ts";
import { YachtsModule } from "../yachts/yachts.module.ts";
import { FeedsController } from "./feeds.controller.ts";
import { FeedsRepository } from "./feeds.repository.ts";
import { FeedsService } from "./feeds.service.ts";

@Module({
  imports: [BookingsModule, YachtsModule],
  controllers: [FeedsController],
  providers: [FeedsRepository, FeedsService],
})
export class FeedsModule {}
