import { Injectable } from "@nestjs/common";
import type { Me } from "@yacht-charter/protocol";
import type { SignedIn } from "../../common/access/caller.ts";
import { signInAgain } from "../../common/access/tokens.ts";
import { InvitationsService } from "../invitations/invitations.service.ts";
import { ProfileRepository } from "./profile.repository.ts";

@Injectable()
export class ProfileService {
  constructor(
    private readonly repository: ProfileRepository,
    private readonly invitations: InvitationsService,
  ) {}

  async describe(user: SignedIn): Promise<Me> {
    // An access token can outlive its account by some minutes.
    if (!(await this.repository.exists(user.userId))) throw signInAgain();
    await this.invitations.acceptPending(user);
    return {
      id: user.userId,
      email: user.email,
      companies: await this.repository.memberships(user.userId),
    };
  }
}
