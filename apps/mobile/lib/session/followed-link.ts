import { useLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { useEffect } from "react";
import { homePath } from "./actions";
import { session } from "./state";

/** What comes before the route: the web build's address, Expo Go's, or the app's own scheme. */
const ORIGIN =
  /^(https?:\/\/[^/]+(\/app)?|exps?:\/\/[^/]+(\/--)?|[\w+.-]+:\/\/)\/*/;
/** These lead to the start by themselves. */
const WAY_IN = /^(sign-in|invitation|expo-development-client)?\/?(\?|$)/;

let followed: string | undefined;

/** Notes a link that is followed while signed out. Call it once the session is restored. */
export function useFollowedLink(): void {
  const url = useLinkingURL();
  useEffect(() => {
    const route = url?.replace(ORIGIN, "") ?? "";
    if (!session.get().me && !WAY_IN.test(route)) followed = `/${route}`;
  }, [url]);
}

/** Goes from signing in to the start, and on to any link that had to wait. */
export function enterApp(): void {
  router.replace(homePath());
  if (followed && session.get().membership) router.navigate(followed);
  followed = undefined;
}
