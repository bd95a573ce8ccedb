import type { Tokens } from "@yacht-charter/protocol";
import {
  dateIn,
  invalidField,
  Refusal,
  type Occasion,
} from "@yacht-charter/rules";
import type { Seat, Store, Tenant, User } from "./store.ts";

export function userByEmail(store: Store, email: string): User {
  const known = store.users.find((user) => user.email === email);
  if (known) return known;
  const user = { id: store.newId(), email };
  store.users.push(user);
  return user;
}

export function issueTokens(
  store: Store,
  user: User,
  refreshToken = `refresh-${store.newId()}`,
): Tokens {
  const accessToken = `access-${store.newId()}`;
  store.accessTokens.set(accessToken, user.id);
  store.refreshTokens.set(refreshToken, user.id);
  return { accessToken, refreshToken };
}

export function holderOf(
  store: Store,
  token: string,
  tokens = store.accessTokens,
): User {
  const user = store.users.find(({ id }) => id === tokens.get(token));
  if (!user) throw new Refusal("unauthorized", "Sign in again.");
  return user;
}

/** Someone with only one company need not name it. */
export function seatOf(store: Store, user: User, companyId?: string): Seat {
  const [seat, another] = store
    .seatsOf(user)
    .filter(({ tenant }) => !companyId || tenant.company.id === companyId);
  if (!seat)
    throw new Refusal("forbidden", "You have no access to this company.");
  if (another)
    throw invalidField(
      "X-Company-Id",
      "You belong to several companies. Name one in X-Company-Id.",
    );
  return seat;
}

export function occasionOf(
  store: Store,
  { company }: Tenant,
  by: string,
): Occasion {
  const now = store.now();
  const today = dateIn(company.timeZone, now);
  return { company, by, now, today, newId: store.newId };
}
