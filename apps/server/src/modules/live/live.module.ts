import { Module } from "@nestjs/common";
import { LiveGateway } from "./live.gateway.ts";
import { LiveRepository } from "./live.repository.ts";
import { RoomsService } from "./rooms.service.ts";

@Module({ providers: [LiveGateway, LiveRepository, RoomsService] })
export class LiveModule {}
