import {
  invitationCutoff,
  type AgentLink,
  type Company,
  type Counters,
  type Instant,
  type Ledger,
  type Member,
  type Payout,
  type Role,
  type Yacht,
} from "@yacht-charter/rules";

export interface User {
  id: string;
  email: string;
}

/** Everything that one company owns. Records are replaced, never changed in place. */
export interface Tenant {
  company: Company;
  counters: Counters;
  members: Member[];
  agentLinks: AgentLink[];
  yachts: Yacht[];
  ledgers: Ledger[];
  /** Those that belong to no booking. The others are in their ledgers. */
  payouts: Payout[];
  /** The keys of the spreadsheet rows that became bookings. */
  importedRows: Set<string>;
  feeds: {
    userId: string;
    yachtId: string;
    token: string;
    createdAt: Instant;
  }[];
}

export interface Seat {
  tenant: Tenant;
  role: Role;
  agentLinkId: string | null;
}

export interface SentMail {
  to: string;
  subject: string;
}

/** What the real server keeps in its database, with its clock and its mail. */
export class Store {
  users: User[] = [];
  tenants: Tenant[] = [];
  readonly codes = new Map<
    string,
    { code: string; expiresAt: Instant; tries: number }
  >();
  /** Each token's user id. */
  readonly accessTokens = new Map<string, string>();
  readonly refreshTokens = new Map<string, string>();
  /** The first reply to each idempotency key. */
  readonly replies = new Map<string, { fingerprint: string; reply: unknown }>();
  readonly outbox: SentMail[] = [];
  mailFails = false;
  /** Null follows the system's clock. */
  fixedNow: Instant | null = null;
  private serial = 0;

  now(): Instant {
    return this.fixedNow ?? new Date().toISOString();
  }

  /** Counted rather than random, so that a failing test fails the same way again. */
  readonly newId = (): string =>
    `00000000-0000-4000-8000-${String(++this.serial).padStart(12, "0")}`;

  /** Whether the mail went out. */
  sendMail(mail: SentMail): boolean {
    if (!this.mailFails) this.outbox.push(mail);
    return !this.mailFails;
  }

  /** Membership outranks an agent's link. */
  seatsOf(user: User): Seat[] {
    return this.tenants.flatMap((tenant): Seat[] => {
      const member = tenant.members.find(({ userId }) => userId === user.id);
      if (member) return [{ tenant, role: member.role, agentLinkId: null }];
      const link = tenant.agentLinks.find(
        (link) => link.agentUserId === user.id && link.status === "active",
      );
      return link ? [{ tenant, role: "agent", agentLinkId: link.id }] : [];
    });
  }

  hasLapsed({ status, invitedAt }: Member | AgentLink): boolean {
    return status === "invited" && invitedAt <= invitationCutoff(this.now());
  }
}
