import { Module } from "@nestjs/common";
import { CompaniesModule } from "../companies/companies.module.ts";
import { InvitationsModule } from "../invitations/invitations.module.ts";
import { DeletionRepository } from "./deletion.repository.ts";
import { DeletionService } from "./deletion.service.ts";
import { MembersController } from "./members.controller.ts";
import { MembersRepository } from "./members.repository.ts";
import { MembersService } from "./members.service.ts";

@Module({
  imports: [CompaniesModule, InvitationsModule],
  controllers: [MembersController],
  providers: [
    MembersRepository,
    MembersService,
    DeletionRepository,
    DeletionService,
  ],
})
export class MembersModule {}
