import { Module } from "@nestjs/common";
import { BookingsModule } from "../bookings/bookings.module.ts";
import { YachtsModule } from "../yachts/yachts.module.ts";
import { DeskController } from "./desk.controller.ts";
import { DeskRepository } from "./desk.repository.ts";
import { DeskService } from "./desk.service.ts";

/** What the charter desk asks all day: what is free, how a yacht sells, who leaves and returns. */
@Module({
  imports: [BookingsModule, YachtsModule],
  controllers: [DeskController],
  providers: [DeskRepository, DeskService],
})
export class DeskModule {}
