import { QueryClient } from "@tanstack/react-query";
import { ApiError } from "@yacht-charter/client";

export const CACHE_LIFE_MS = 7 * 24 * 3_600_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The live channel says when data changes, so age alone is a weak reason to fetch again.
      staleTime: 60_000,
      gcTime: CACHE_LIFE_MS,
      // With no answer the app goes offline, and the retry waits there until the server is back.
      retry: (failures, error) =>
        error instanceof ApiError
          ? error.status >= 500 && failures < 1
          : failures < 3,
    },
    // A write is sent at once or not at all.
    mutations: { networkMode: "always", retry: false, gcTime: 0 },
  },
});
