import { focusManager, onlineManager } from "@tanstack/react-query";
import { LiveChannel } from "@yacht-charter/client";
import type { LiveEvent } from "@yacht-charter/protocol";
import { useEffect } from "react";
import { refreshCompanyData } from "@/lib/api";
import { api, refreshMeQuietly } from "@/lib/api/client";
import { OfflinePack } from "@/lib/offline/offline-pack";
import { paced } from "@/lib/paced";
import { useScope, useSession } from "@/lib/session";
import { useToday } from "@/lib/use-today";

const CHANGES_ME: LiveEvent["type"][] = [
  "ready",
  "resync",
  "access.changed",
  "company.changed",
];

/**
 * Keeps the current company's data, and its offline copy, in step with the server. Any event refreshes
 * all that is on screen, so no screen can be forgotten; structural sharing redraws only what changed.
 */
export function useSync(): void {
  const scope = useScope();
  const today = useToday();
  const operator = useSession().membership?.role !== "agent";
  useEffect(() => {
    if (!scope.companyId) return;
    const stop = new AbortController();
    const { signal } = stop;
    const pack = new OfflinePack(scope, today, operator);
    // One save sends several events. A refresh cancels the one before it, so on a slow line they must take turns.
    const refreshScreens = paced(() => refreshCompanyData(scope), {
      gatherMs: 150,
      signal,
    });
    const refreshPack = paced(() => pack.fill(signal), {
      gatherMs: 1500,
      restMs: 20_000,
      signal,
    });

    const channel = new LiveChannel({
      api,
      companyId: scope.companyId,
      onEvent(event) {
        if (event.type === "heartbeat") return;
        if (CHANGES_ME.includes(event.type)) refreshMeQuietly();
        pack.note(event);
        refreshScreens();
        refreshPack();
      },
      onAccessLost: refreshMeQuietly,
      // A call tells a dropped socket from a server that is out of reach.
      onDisconnect: () => onlineManager.isOnline() && refreshMeQuietly(),
    });
    const reopen = (active: boolean): void => void (active && channel.open());
    const subscriptions = [
      focusManager.subscribe(reopen),
      onlineManager.subscribe(reopen),
    ];
    channel.open();
    refreshPack();
    return () => {
      stop.abort();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      channel.close();
    };
  }, [scope, today, operator]);
}
