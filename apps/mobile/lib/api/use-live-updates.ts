import { focusManager, onlineManager } from "@tanstack/react-query";
import { LiveChannel } from "@yacht-charter/client";
import type { LiveEvent } from "@yacht-charter/protocol";
import { useEffect } from "react";
import { useScope } from "../session/hooks";
import { api, refreshMeQuietly } from "./client";
import { refreshCompanyData } from "./queries";

/** One save sends several events; they share one refresh. */
const GATHER_MS = 150;

const CHANGES_ME: LiveEvent["type"][] = [
  "ready",
  "resync",
  "access.changed",
  "company.changed",
];

/**
 * Keeps the current company's data in step with the server. Any event refreshes all that is on
 * screen, so no screen can be forgotten; structural sharing redraws only what changed.
 */
export function useLiveUpdates(): void {
  const scope = useScope();
  useEffect(() => {
    if (!scope.companyId) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let refreshing = false;
    let behind = false;

    // A refresh cancels the one before it, so on a slow line they wait their turn.
    function refreshSoon(): void {
      behind = true;
      if (refreshing) return;
      refreshing = true;
      timer = setTimeout(async () => {
        behind = false;
        await refreshCompanyData(scope);
        refreshing = false;
        if (behind) refreshSoon();
      }, GATHER_MS);
    }

    const channel = new LiveChannel({
      api,
      companyId: scope.companyId,
      onEvent({ type }) {
        if (CHANGES_ME.includes(type)) refreshMeQuietly();
        if (type !== "heartbeat") refreshSoon();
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
    return () => {
      behind = false;
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      channel.close();
    };
  }, [scope]);
}
