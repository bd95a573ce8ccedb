import { Module } from "@nestjs/common";
import { MailClaims } from "../documents/mail-claims.ts";
import { InvitationsRepository } from "./invitations.repository.ts";
import { InvitationsService } from "./invitations.service.ts";

@Module({
  providers: [InvitationsRepository, InvitationsService, MailClaims],
  exports: [InvitationsService],
})
export class InvitationsModule {}
