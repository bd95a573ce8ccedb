import { Module } from "@nestjs/common";
import { InvitationsModule } from "../invitations/invitations.module.ts";
import { AccountsController } from "./accounts.controller.ts";
import { ProfileRepository } from "./profile.repository.ts";
import { ProfileService } from "./profile.service.ts";
import { SignInRepository } from "./sign-in.repository.ts";
import { SignInService } from "./sign-in.service.ts";

@Module({
  imports: [InvitationsModule],
  controllers: [AccountsController],
  providers: [
    ProfileRepository,
    ProfileService,
    SignInRepository,
    SignInService,
  ],
})
export class AccountsModule {}
