import { Inject, Injectable } from "@nestjs/common";
import { forOperators } from "@yacht-charter/protocol";
import {
  INVITATION_DAYS,
  invitationCutoff,
  Refusal,
  type Delivery,
  type Role,
} from "@yacht-charter/rules";
import type { Caller, SignedIn } from "../../common/access/caller.ts";
import { Clock } from "../../common/clock.ts";
import { Database } from "../../common/database/database.ts";
import { MailClaims } from "../../common/mail/mail-claims.ts";
import { Mailer } from "../../common/mail/mailer.ts";
import { publicUrl, SETTINGS, type Settings } from "../../common/settings.ts";
import {
  CompanyWrites,
  systemActor,
} from "../../common/writes/company-writes.ts";
import { InvitationsRepository } from "./invitations.repository.ts";

const INVITED_AS: Record<Role, string> = {
  owner: "an owner",
  staff: "a member of staff",
  agent: "an agent",
};

/** Invitations of staff and agents alike. They match the verified email, so the link itself grants nothing. */
@Injectable()
export class InvitationsService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly repository: InvitationsRepository,
    private readonly database: Database,
    private readonly writes: CompanyWrites,
    private readonly mailer: Mailer,
    private readonly claims: MailClaims,
    private readonly clock: Clock,
  ) {}

  /**
   * Saves an invitation, then sends its link. The request's key is stored only after that,
   * so that a repeat hears what became of the mail and sends no other.
   */
  invite<Invited extends { email: string }>(
    caller: Caller,
    role: Role,
    save: (caller: Caller) => Promise<Invited>,
  ): Promise<Invited & { delivery: Delivery }> {
    return this.claims.once(caller, async () => {
      const invited = await save({ ...caller, keyed: undefined });
      const delivery = await this.send(caller, invited.email, role);
      return this.writes.run(caller, async () => ({ ...invited, delivery }));
    });
  }

  async acceptPending(user: SignedIn): Promise<void> {
    const cutoff = invitationCutoff(this.clock.now());
    for (const company of await this.repository.companiesInviting(
      this.database,
      user.email,
      cutoff,
    ))
      await this.writes.run({ company, email: user.email }, async (write) => {
        this.repository.accept(write, user, cutoff);
        write.announce(forOperators({ type: "access.changed" }));
      });
  }

  async expireLapsed(): Promise<void> {
    const cutoff = invitationCutoff(this.clock.now());
    for (const company of await this.repository.companiesWithLapsed(
      this.database,
      cutoff,
    ))
      await this.writes.run(systemActor(company), async (write) => {
        this.repository.expire(write, cutoff);
        write.announce(forOperators({ type: "access.changed" }));
      });
  }

  private async send(
    { company }: Caller,
    email: string,
    role: Role,
  ): Promise<Delivery> {
    const path = `invitation?email=${encodeURIComponent(email)}`;
    const webLink = `${publicUrl(this.settings)}/app/${path}`;
    if (!this.mailer.isConfigured) {
      console.log(`Invitation link for ${email}: ${webLink}`);
      return "terminal";
    }
    try {
      await this.mailer.sendFor(company, {
        to: email,
        subject: `${company.name} invites you to Yacht Charter`,
        text: [
          `${company.name} has invited you as ${INVITED_AS[role]}. To accept, sign in with this email address within ${INVITATION_DAYS} days.`,
          `In a browser: ${webLink}`,
          `In the app: yachtcharter://${path}`,
        ].join("\n\n"),
      });
      return "email";
    } catch (error) {
      if (error instanceof Refusal) return "failed";
      throw error;
    }
  }
}
