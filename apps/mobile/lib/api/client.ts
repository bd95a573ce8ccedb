import { onlineManager } from "@tanstack/react-query";
import {
  ApiClient,
  ApiError,
  OfflineError,
  type CallArguments,
  type CallRequest,
  type CallResult,
} from "@yacht-charter/client";
import type { RouteName } from "@yacht-charter/protocol";
import { reportFailedCall } from "../crash-reports";
import { session, setMe, tokenStore } from "../session/state";
import { serverAddress } from "./server-address";

export const api = new ApiClient({
  baseUrl: serverAddress(),
  tokens: tokenStore,
});

session.subscribe(() => api.knownReplies.clear());

/** Every call goes through here, so that each one tells the app about its connection and access. */
export async function callApi<Name extends RouteName>(
  name: Name,
  request: CallRequest<Name>,
): Promise<CallResult<Name>> {
  try {
    return await api.call(name, ...([request] as CallArguments<Name>));
  } catch (error) {
    if (error instanceof OfflineError) onlineManager.setOnline(false);
    if (error instanceof ApiError) reportFailedCall(error);
    // The role may have changed, or the access may be gone.
    if (error instanceof ApiError && error.status === 403 && name !== "getMe")
      refreshMeQuietly();
    throw error;
  }
}

/** Loads the user's companies and roles again. The server accepts pending invitations as it answers. */
export async function refreshMe(): Promise<void> {
  const asker = tokenStore.get()?.refreshToken;
  const me = await callApi("getMe", {});
  if (tokenStore.get()?.refreshToken === asker) setMe(me);
}

/** For where the last known answer will do until the next chance. */
export function refreshMeQuietly(): void {
  if (tokenStore.get()) refreshMe().catch(() => undefined);
}
