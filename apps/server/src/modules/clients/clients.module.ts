import { Module } from "@nestjs/common";
import { ClientsController } from "./clients.controller.ts";
import { ClientsRepository } from "./clients.repository.ts";

@Module({ controllers: [ClientsController], providers: [ClientsRepository] })
export class ClientsModule {}
