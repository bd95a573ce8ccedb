import type { Tokens } from "@yacht-charter/protocol";
import { api, refreshMe } from "../api/client";
import { session, setMe, tokenStore } from "./state";

export async function signIn(tokens: Tokens): Promise<void> {
  await tokenStore.set(tokens);
  await refreshMe();
}

/** Clears the device first, so that it works offline too. */
export async function signOut(): Promise<void> {
  const refreshToken = tokenStore.get()?.refreshToken;
  await tokenStore.set(null);
  if (refreshToken)
    api.call("signOut", { body: { refreshToken } }).catch(() => undefined);
}

export function switchCompany(companyId: string): void {
  const { me } = session.get();
  if (me) setMe(me, companyId);
}

/** Where the current role starts. */
export function homePath(): "/" | "/fleets" | "/create-company" {
  const role = session.get().membership?.role;
  if (!role) return "/create-company";
  return role === "agent" ? "/fleets" : "/";
}
