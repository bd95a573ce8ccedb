import { Injectable } from "@nestjs/common";
import {
  limits,
  type RouteReply,
  type Tokens as TokenPair,
} from "@yacht-charter/protocol";
import { addHours, Refusal } from "@yacht-charter/rules";
import { randomBytes, randomInt } from "node:crypto";
import { signInAgain, Tokens } from "../../common/access/tokens.ts";
import { Clock } from "../../common/clock.ts";
import { Mailer } from "../../common/mail/mailer.ts";
import { Quotas, type Quota } from "../../common/quotas.ts";
import { InvitationsService } from "../invitations/invitations.service.ts";
import { SignInRepository } from "./sign-in.repository.ts";

const CODE_MINUTES = 10;
/** Counted from a refresh token's last use. */
const REFRESH_HOURS = 90 * 24;

const CODES: Quota = {
  name: "codes",
  limit: limits.codesPerEmailPerHour,
  hours: 1,
  message:
    "Too many codes were requested for this address. Try again in an hour.",
};

@Injectable()
export class SignInService {
  constructor(
    private readonly repository: SignInRepository,
    private readonly invitations: InvitationsService,
    private readonly tokens: Tokens,
    private readonly mailer: Mailer,
    private readonly quotas: Quotas,
    private readonly clock: Clock,
  ) {}

  async sendCode(email: string): Promise<RouteReply<"requestCode">> {
    await this.quotas.take(CODES, email);
    const code = String(randomInt(1_000_000)).padStart(6, "0");
    const expiresAt = addHours(this.clock.now(), CODE_MINUTES / 60);
    await this.repository.replaceCode(
      email,
      this.tokens.digest(email + code),
      expiresAt,
    );
    if (!this.mailer.isConfigured) {
      console.log(`Sign-in code for ${email}: ${code}`);
      return { delivery: "terminal" };
    }
    await this.mailer.send({
      to: email,
      subject: `${code} is your Yacht Charter sign-in code`,
      text: `Your sign-in code is ${code}. It works once, for ${CODE_MINUTES} minutes.\n\nIf you did not ask for it, you can ignore this email.`,
    });
    return { delivery: "email" };
  }

  async verifyCode(email: string, code: string): Promise<TokenPair> {
    const now = this.clock.now();
    if (
      !(await this.repository.tryCode(
        email,
        this.tokens.digest(email + code),
        limits.triesPerCode,
        now,
      ))
    )
      throw new Refusal(
        "unauthorized",
        "This code is wrong or has expired. Check it, or ask for a new one.",
      );

    const user = await this.repository.findOrCreateUser(email, now);
    await this.invitations.acceptPending(user);
    const refreshToken = randomBytes(32).toString("base64url");
    await this.repository.addRefreshToken(
      this.tokens.digest(refreshToken),
      user.userId,
      addHours(now, REFRESH_HOURS),
    );
    return { accessToken: this.tokens.issue(user), refreshToken };
  }

  /** The refresh token stays the same, so that a refresh whose reply was lost can be repeated. */
  async refresh(refreshToken: string): Promise<TokenPair> {
    const now = this.clock.now();
    const tokenHash = this.tokens.digest(refreshToken);
    const user = await this.repository.prolongRefreshToken(
      tokenHash,
      now,
      addHours(now, REFRESH_HOURS),
    );
    if (!user) throw signInAgain();
    return { accessToken: this.tokens.issue(user), refreshToken };
  }

  signOut(refreshToken: string): Promise<void> {
    return this.repository.removeRefreshToken(this.tokens.digest(refreshToken));
  }
}
