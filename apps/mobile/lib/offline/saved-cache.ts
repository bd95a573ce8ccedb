import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { focusManager } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
} from "@tanstack/react-query-persist-client";
import type { Me } from "@yacht-charter/protocol";
import Constants from "expo-constants";
import { CACHE_LIFE_MS, queryClient } from "../api/query-client";
import { reportError } from "../crash-reports";
import { removeCachedFiles } from "../files";
import { session } from "../session/state";
import { isWorthSaving, readSnapshot, writeSnapshot } from "./snapshot";
import { splitStorage } from "./split-storage";

/** Writing the copy takes a frame or two, so it waits for a pause in fetching, though not for ever. */
const QUIET_MS = 1500;
const LONGEST_WAIT_MS = 10_000;

/** A new one for each use: its throttle goes by the clock, and would stall if that were set back. */
const newPersister = (): Persister =>
  createAsyncStoragePersister({
    storage: splitStorage,
    key: "yacht-charter.cache",
    throttleTime: 0,
    serialize: writeSnapshot,
    deserialize: readSnapshot,
  });

/** Another user's cache is never read, nor that of a release whose replies had other shapes. */
const busterFor = (me: Me): string =>
  `${me.id} ${Constants.expoConfig?.version}`;

async function clearDevice(): Promise<void> {
  await newPersister().removeClient();
  removeCachedFiles();
}

let lastWrite: Promise<unknown> = Promise.resolve();

/** Writes take turns, so that one under way cannot outlive a sign-out. */
function save(): void {
  lastWrite = lastWrite
    .then(() => {
      const { me } = session.get();
      if (!me) return clearDevice();
      const dehydrateOptions = {
        shouldDehydrateQuery: isWorthSaving,
        shouldDehydrateMutation: () => false,
      };
      return persistQueryClientSave({
        queryClient,
        persister: newPersister(),
        buster: busterFor(me),
        dehydrateOptions,
      });
    })
    .catch(reportError);
}

/** Drops the data of every company that the user has lost, or now sees only as an agent. */
function dropLostCompanies(before: Me | null, me: Me | null): void {
  const seesClients = (user: Me | null, id: unknown): boolean | undefined => {
    const role = user?.companies.find((company) => company.id === id)?.role;
    return role && role !== "agent";
  };
  queryClient.removeQueries({
    predicate: ({ queryKey: [userId, companyId] }) =>
      userId !== me?.id ||
      seesClients(me, companyId) === undefined ||
      seesClients(me, companyId) !== seesClients(before, companyId),
  });
}

/** Fills the cache from the device. Call it once the session is restored. */
export async function restoreCache(): Promise<void> {
  const { me } = session.get();
  if (!me) return clearDevice();
  await persistQueryClientRestore({
    queryClient,
    persister: newPersister(),
    buster: busterFor(me),
    maxAge: CACHE_LIFE_MS,
  });
  dropLostCompanies(me, me);
}

/** Keeps the device's copy in step with the cache and the session, until the returned function is called. */
export function keepCacheSaved(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let deadline = 0;
  let { me } = session.get();

  function saveNow(): void {
    clearTimeout(timer);
    timer = undefined;
    save();
  }

  function saveSoon(): void {
    if (!timer) deadline = Date.now() + LONGEST_WAIT_MS;
    if (Date.now() >= deadline) return;
    clearTimeout(timer);
    timer = setTimeout(saveNow, QUIET_MS);
  }

  const subscriptions = [
    queryClient.getQueryCache().subscribe((event) => {
      const changed =
        event.type === "removed" ||
        (event.type === "updated" &&
          ["success", "error"].includes(event.action.type));
      if (changed) saveSoon();
    }),
    // An app in the background may be ended without warning.
    focusManager.subscribe((focused) => !focused && timer && saveNow()),
    session.subscribe(() => {
      dropLostCompanies(me, session.get().me);
      ({ me } = session.get());
      saveNow();
    }),
  ];
  return () => {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
