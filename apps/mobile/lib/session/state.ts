import AsyncStorage from "@react-native-async-storage/async-storage";
import { replaceEqualDeep } from "@tanstack/react-query";
import type { TokenStore } from "@yacht-charter/client";
import type { Me, Membership, Tokens } from "@yacht-charter/protocol";
import { createStore } from "../store";
import { tokenVault } from "./token-vault";

const SESSION_KEY = "yacht-charter.session";

export interface Session {
  /** Null when signed out. */
  me: Me | null;
  /** The current company. Null when the user has none. */
  membership: Membership | null;
}

const SIGNED_OUT: Session = { me: null, membership: null };

export const session = createStore(SIGNED_OUT);
let tokens: Tokens | null = null;

export const tokenStore: TokenStore = {
  get: () => tokens,
  async set(next) {
    tokens = next;
    if (next) return tokenVault.write(JSON.stringify(next));
    session.set(SIGNED_OUT);
    await Promise.all([
      tokenVault.clear(),
      AsyncStorage.removeItem(SESSION_KEY),
    ]);
  },
};

/** Stays in the current company if the user still has it. */
export function setMe(me: Me, companyId = session.get().membership?.id): void {
  const membership =
    me.companies.find(({ id }) => id === companyId) ?? me.companies[0] ?? null;
  const next = replaceEqualDeep(session.get(), { me, membership });
  if (next === session.get()) return;
  session.set(next);
  void AsyncStorage.setItem(SESSION_KEY, JSON.stringify(next));
}

/** Reads the last sign-in from the device, with no call to the server. */
export async function restoreSession(): Promise<void> {
  const [savedTokens, saved] = await Promise.all([
    tokenVault.read(),
    AsyncStorage.getItem(SESSION_KEY),
  ]);
  tokens = savedTokens ? JSON.parse(savedTokens) : null;
  session.set(tokens && saved ? JSON.parse(saved) : SIGNED_OUT);
}
