import { hashKey, type Query, type QueryKey } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { isGone } from "../api/error-message";
import { CACHE_LIFE_MS } from "../api/query-client";

type SavedQuery = PersistedClient["clientState"]["queries"][number];

/** In characters. Android gives AsyncStorage 6 MB in all, and Safari gives a page 5 MB. */
const BUDGET = 2_000_000;

let essentials = (): QueryKey[] => [];

/** Where not everything fits, these queries are kept first, in this order. */
export function setEssentials(list: () => QueryKey[]): void {
  essentials = list;
}

const isRecent = ({ state }: Pick<SavedQuery, "state">): boolean =>
  Date.now() - state.dataUpdatedAt < CACHE_LIFE_MS;

/** Data counts even if its last refresh failed. What someone searched for is not kept. */
export function isWorthSaving(query: Query): boolean {
  const request = query.queryKey[3] as { query?: { q?: string } } | undefined;
  return (
    query.state.data !== undefined &&
    !isGone(query.state.error) &&
    !request?.query?.q &&
    isRecent(query)
  );
}

// Unchanged data keeps its identity, so each reply is turned into text only once.
const texts = new WeakMap<object, string>();

function textOf({ queryKey, queryHash, state }: SavedQuery): string {
  const data = state.data as object;
  const text = texts.get(data) ?? JSON.stringify(data);
  texts.set(data, text);
  return `[${JSON.stringify(queryKey)},${JSON.stringify(queryHash)},${state.dataUpdatedAt},${text}]`;
}

/** The essentials, then the most recent, as far as the budget goes. */
export function writeSnapshot({
  buster,
  timestamp,
  clientState,
}: PersistedClient): string {
  const ranks = new Map(essentials().map((key, rank) => [hashKey(key), rank]));
  const rankOf = ({ queryHash }: SavedQuery): number =>
    ranks.get(queryHash) ?? ranks.size;
  const ranked = [...clientState.queries].sort(
    (a, b) =>
      rankOf(a) - rankOf(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const kept: string[] = [];
  let room = BUDGET;
  for (const text of ranked.map(textOf)) {
    if (text.length > room) continue;
    room -= text.length;
    kept.push(text);
  }
  return `[${JSON.stringify(buster)},${timestamp},[${kept.join()}]]`;
}

export function readSnapshot(text: string): PersistedClient {
  const [buster, timestamp, saved]: [
    string,
    number,
    [QueryKey, string, number, unknown][],
  ] = JSON.parse(text);
  const queries = saved.map(
    ([queryKey, queryHash, dataUpdatedAt, data]): SavedQuery => ({
      queryKey,
      queryHash,
      dehydratedAt: timestamp,
      state: {
        data,
        dataUpdatedAt,
        dataUpdateCount: 1,
        status: "success",
        // Anything may have changed while the app was closed.
        isInvalidated: true,
        error: null,
        errorUpdatedAt: 0,
        errorUpdateCount: 0,
        fetchStatus: "idle",
        fetchFailureCount: 0,
        fetchFailureReason: null,
        fetchMeta: null,
      },
    }),
  );
  return {
    buster,
    timestamp,
    clientState: { mutations: [], queries: queries.filter(isRecent) },
  };
}
