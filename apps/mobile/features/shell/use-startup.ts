import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { fontAssets } from "@/components/ui";
import { refreshMe, refreshMeQuietly } from "@/lib/api/client";
import { watchConnection } from "@/lib/api/connection";
import { reportError } from "@/lib/crash-reports";
import { restoreSession, session, tokenStore } from "@/lib/session/state";

async function restore(): Promise<void> {
  await restoreSession();
  // Someone who has used the app here never waits for the server.
  if (session.get().me) refreshMeQuietly();
  else if (tokenStore.get()) await refreshMe();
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
  return restored && (fontsLoaded || fontError !== null);
}
