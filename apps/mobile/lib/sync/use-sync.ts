import { useEffect } from "react";
import { refreshMeQuietly } from "../api/client";
import { fillPacks, OfflinePack } from "../offline/offline-pack";
import { useSession } from "../session/hooks";
import { syncCompany } from "./company-sync";
import { paced } from "./paced";

/** Keeps the data of each of the user's companies, and its offline copy, in step with the server. */
export function useSync(): void {
  const { me } = useSession();
  useEffect(() => {
    if (!me) return;
    const stop = new AbortController();
    const { signal } = stop;
    const packs = me.companies.map((each) => new OfflinePack(me.id, each));
    const refillPacks = paced(() => fillPacks(packs, signal), {
      gatherMs: 1500,
      restMs: 20_000,
      signal,
    });
    // Every company's channel asks at once when the signal comes or goes.
    const checkMe = paced(refreshMeQuietly, { gatherMs: 50, signal });

    for (const pack of packs)
      syncCompany({
        userId: me.id,
        companyId: pack.company.id,
        signal,
        checkMe,
        onStale(changes) {
          pack.note(changes);
          refillPacks();
        },
      });
    refillPacks();
    return () => stop.abort();
  }, [me]);
}
