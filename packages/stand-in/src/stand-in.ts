import {
  ApiClient,
  memoryTokens,
  type LiveSocket,
} from "@yacht-charter/client";
import type { RouteRequest, Tokens } from "@yacht-charter/protocol";
import { found, type AgentLink, type Instant } from "@yacht-charter/rules";
import { issueTokens, userByEmail } from "./access.ts";
import { runDailyJob } from "./daily-job.ts";
import { acceptInvitations } from "./invitations.ts";
import { LiveHub } from "./live.ts";
import { answer } from "./router.ts";
import { Store } from "./store.ts";

const BASE_URL = "http://stand-in.invalid";

/** Someone signed in on a device of their own, which `setOffline` does not cut off. */
export interface Person {
  email: string;
  tokens: Tokens;
  api: ApiClient;
}

export interface Colleague extends Person {
  companyId: string;
}

/** The fake API and live channel, with the controls that tests need. */
export class StandIn {
  readonly store = new Store();
  readonly live = new LiveHub(this.store);
  private offline = false;
  private losesNextReply = false;

  /** Takes any host, since only the path matters. */
  readonly fetch: typeof fetch = async (input, init) => {
    if (this.offline) throw new TypeError("Network request failed");
    const response = await this.serve(input, init);
    if (!this.losesNextReply || (init?.method ?? "GET") === "GET")
      return response;
    this.losesNextReply = false;
    throw new TypeError("Network request timed out");
  };

  readonly openSocket = (): LiveSocket => this.live.open(!this.offline);

  private readonly serve: typeof fetch = async (input, init = {}) =>
    answer(
      { store: this.store, live: this.live },
      new URL(String(input), BASE_URL),
      init,
    );

  setOffline(offline: boolean): void {
    this.offline = offline;
    if (offline) this.live.dropAll();
  }

  /** The next write is saved, but its caller never hears. */
  loseNextReply(): void {
    this.losesNextReply = true;
  }

  setMailFails(fails: boolean): void {
    this.store.mailFails = fails;
  }

  /** Stops the clock at this instant. Until then it follows the system's. */
  setNow(now: Instant): void {
    this.store.fixedNow = new Date(now).toISOString();
  }

  expireAccessTokens(): void {
    this.store.accessTokens.clear();
  }

  runDailyJob(): void {
    runDailyJob(this);
  }

  lastCode(email: string): string {
    return found(this.store.codes.get(email), "sign-in code").code;
  }

  /** Skips the code, and accepts pending invitations as a sign-in does. */
  signIn(email: string): Person {
    const user = userByEmail(this.store, email);
    acceptInvitations(this, user);
    const tokens = issueTokens(this.store, user);
    const api = new ApiClient({
      baseUrl: BASE_URL,
      fetch: this.serve,
      tokens: memoryTokens(tokens),
    });
    return { email, tokens, api };
  }

  /** The owner of a new, empty company. Its details are invented. */
  async operator({
    email = "owner@example.com",
    ...company
  }: Partial<
    RouteRequest<"createCompany">["body"] & { email: string }
  > = {}): Promise<Colleague> {
    const owner = this.signIn(email);
    const { id } = await owner.api.call("createCompany", {
      body: {
        name: "Adriatic Sails",
        currency: "EUR",
        invoicePrefix: "ADR",
        taxRatePct: 13,
        timeZone: "Europe/Zagreb",
        ...company,
      },
    });
    return { ...owner, companyId: id };
  }

  async staff(
    { api, companyId }: Colleague,
    email = "staff@example.com",
  ): Promise<Colleague> {
    await api.call("inviteMember", { companyId, body: { email } });
    return { ...this.signIn(email), companyId };
  }

  /** An active agent of the owner's company, at 10% unless `terms` say otherwise. */
  async agent(
    { companyId }: Colleague,
    terms: Partial<AgentLink> = {},
  ): Promise<Colleague & { agentLinkId: string }> {
    const { store } = this;
    const link: AgentLink = {
      id: store.newId(),
      companyId,
      agentUserId: null,
      email: "agent@example.com",
      name: "Blue Water Travel",
      defaultCommissionPct: 10,
      commissionBase: "total",
      maxOpenOptions: 10,
      status: "invited",
      invitedAt: store.now(),
      createdAt: store.now(),
      ...terms,
    };
    const tenant = store.tenants.find(
      ({ company }) => company.id === companyId,
    );
    found(tenant, "company").agentLinks.push(link);
    return { ...this.signIn(link.email), companyId, agentLinkId: link.id };
  }
}
