import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { fontAssets } from "@/components/ui";
import { refreshMe, refreshMeQuietly } from "@/lib/api/client";
import { watchConnection } from "@/lib/api/connection";
import { reportError } from "@/lib/crash-reports";
import { keepCacheSaved, restoreCache } from "@/lib/offline/saved-cache";
import { restoreSession, session, tokenStore } from "@/lib/session/state";

async function restore(): Promise<void> {
  await restoreSession();
  await restoreCache();
  // Someone who has used the app on this device never waits for the server.
  if (!session.get().me && tokenStore.get()) await refreshMe();
}

/** True once the first screen can be drawn. */
export function useStartup(): boolean {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const [restored, setRestored] = useState(false);
  useEffect(watchConnection, []);
  useEffect(() => {
    void restore()
      .catch(reportError)
      .finally(() => setRestored(true));
  }, []);
  useEffect(() => {
    if (!restored) return;
    refreshMeQuietly();
    return keepCacheSaved();
  }, [restored]);
  return restored && (fontsLoaded || fontError !== null);
}
