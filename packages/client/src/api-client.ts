import {
  routes,
  type RouteName,
  type RouteReply,
  type RouteRequest,
  type Routes,
  type Tokens,
} from "@yacht-charter/protocol";
import { ApiError } from "./errors.ts";
import { KnownReplies } from "./known-replies.ts";
import {
  exchange,
  type Download,
  type OutgoingRequest,
  type TransportOptions,
} from "./transport.ts";

export interface TokenStore {
  get(): Tokens | null;
  /** Null means that the server ended the sign-in. */
  set(tokens: Tokens | null): void | Promise<void>;
}

export interface CallOptions {
  companyId?: string;
  idempotencyKey?: string;
}

export type CallRequest<Name extends RouteName> = RouteRequest<Name> &
  CallOptions;
export type CallResult<Name extends RouteName> = Routes[Name] extends {
  download: string;
}
  ? Download
  : RouteReply<Name>;
export type CallArguments<Name extends RouteName> =
  object extends CallRequest<Name>
    ? [request?: CallRequest<Name>]
    : [request: CallRequest<Name>];

export interface ApiClientOptions extends TransportOptions {
  tokens: TokenStore;
}

const isUnauthorized = (error: unknown): boolean =>
  error instanceof ApiError && error.code === "unauthorized";

export class ApiClient {
  /** Clear these at sign-out: they may name clients. */
  readonly knownReplies = new KnownReplies();
  private refreshing: Promise<void> | null = null;

  constructor(readonly options: ApiClientOptions) {}

  /** Throws `ApiError` or `OfflineError`. On a 401 it refreshes once, then signs out. */
  async call<Name extends RouteName>(
    name: Name,
    ...[request]: CallArguments<Name>
  ): Promise<CallResult<Name>> {
    const { tokens } = this.options;
    const send = (accessToken?: string): Promise<CallResult<Name>> =>
      exchange(
        this.options,
        name,
        {
          ...(request as OutgoingRequest),
          accessToken,
        },
        this.knownReplies,
      ) as Promise<CallResult<Name>>;
    if (routes[name].access === "open") return send();

    const used = tokens.get();
    try {
      return await send(used?.accessToken);
    } catch (error) {
      if (!used || !isUnauthorized(error)) throw error;
      await this.refresh(used.accessToken);
      // Never repeat a call on behalf of someone who signed in since.
      const renewed = tokens.get();
      if (renewed?.refreshToken !== used.refreshToken) throw error;
      return this.signingOutIfRefused(used, send(renewed.accessToken));
    }
  }

  /** Replaces a refused access token. Callers that ask together share one request. */
  async refresh(refusedAccessToken: string): Promise<void> {
    const { tokens } = this.options;
    const current = tokens.get();
    if (current?.accessToken !== refusedAccessToken) return;
    this.refreshing ??= this.signingOutIfRefused(
      current,
      this.call("refreshTokens", {
        body: { refreshToken: current.refreshToken },
      }),
    )
      .then((renewed) =>
        tokens.get()?.refreshToken === current.refreshToken
          ? tokens.set(renewed)
          : undefined,
      )
      .finally(() => (this.refreshing = null));
    await this.refreshing;
  }

  /** Only the server's refusal signs out, never a timeout. */
  private async signingOutIfRefused<Result>(
    used: Tokens,
    attempt: Promise<Result>,
  ): Promise<Result> {
    const { tokens } = this.options;
    try {
      return await attempt;
    } catch (error) {
      if (
        isUnauthorized(error) &&
        tokens.get()?.refreshToken === used.refreshToken
      )
        await tokens.set(null);
      throw error;
    }
  }
}

export function memoryTokens(initial: Tokens | null = null): TokenStore {
  let tokens = initial;
  return { get: () => tokens, set: (next) => void (tokens = next) };
}
