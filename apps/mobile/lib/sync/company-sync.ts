import {
  focusManager,
  onlineManager,
  type QueryFilters,
} from "@tanstack/react-query";
import { LiveChannel } from "@yacht-charter/client";
import type { LiveEvent } from "@yacht-charter/protocol";
import { api } from "../api/client";
import { queryClient } from "../api/query-client";
import { changeOf, ownChanges, touches, type Change } from "./changes";
import { paced } from "./paced";

const CHANGES_ME: LiveEvent["type"][] = [
  "ready",
  "resync",
  "access.changed",
  "company.changed",
];

export interface CompanySync {
  userId: string;
  companyId: string;
  signal: AbortSignal;
  /** The user's companies and roles should be loaded again. */
  checkMe: () => void;
  /** What a change touched has been marked as stale. */
  onStale: (changes: Change[]) => void;
}

/** Until the signal aborts, marks what each change touches as stale, and fetches it again if a screen shows it. */
export function syncCompany({
  userId,
  companyId,
  signal,
  checkMe,
  onStale,
}: CompanySync): void {
  const heard: Change[] = [];

  async function refresh(): Promise<void> {
    const changes = heard.splice(0);
    if (changes.length === 0) return;
    const touched: QueryFilters = {
      queryKey: [userId, companyId],
      predicate: ({ queryKey }) =>
        changes.some((change) => touches(change, queryKey)),
    };
    // A reply that is still on its way may be older than the change, and would pass as fresh.
    await queryClient.cancelQueries(touched);
    const refetched = queryClient.invalidateQueries(touched);
    onStale(changes);
    await refetched;
  }

  // A write's reply and its events come together, and share one refresh.
  const pace = { gatherMs: 100, signal };
  // Others' changes take turns, or on a slow line no refresh would end. The user's own never wait.
  const refreshInTurn = paced(refresh, pace);
  const refreshAtOnce = paced(() => void refresh(), pace);

  const channel = new LiveChannel({
    api,
    companyId,
    onEvent(event) {
      if (CHANGES_ME.includes(event.type)) checkMe();
      const change = changeOf(event);
      if (!change) return;
      heard.push(change);
      refreshInTurn();
    },
    onAccessLost: checkMe,
    // A call tells a dropped socket from a server that is out of reach.
    onDisconnect: () => onlineManager.isOnline() && checkMe(),
  });
  const reopen = (active: boolean): void => void (active && channel.open());
  const subscriptions = [
    focusManager.subscribe(reopen),
    onlineManager.subscribe(reopen),
    ownChanges.subscribe(() => {
      const own = ownChanges.get();
      if (own?.companyId !== companyId) return;
      heard.push(own.change);
      refreshAtOnce();
    }),
  ];
  channel.open();
  signal.addEventListener("abort", () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    channel.close();
  });
}
