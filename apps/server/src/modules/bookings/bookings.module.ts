import { Module } from "@nestjs/common";
import { LedgersModule } from "../ledgers/ledgers.module.ts";
import { YachtsModule } from "../yachts/yachts.module.ts";
import { BookingsController } from "./bookings.controller.ts";
import { BookingsRepository } from "./bookings.repository.ts";
import { CalendarService } from "./calendar.service.ts";
import { StaysRepository } from "./stays.repository.ts";

@Module({
  imports: [LedgersModule, YachtsModule],
  controllers: [BookingsController],
  providers: [BookingsRepository, CalendarService, StaysRepository],
  exports: [BookingsRepository, CalendarService, StaysRepository],
})
export class BookingsModule {}
