import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { CallRequest, CallResult } from "@yacht-charter/client";
import type { Page, RouteName, RouteRequest } from "@yacht-charter/protocol";
import { useMemo } from "react";
import { useScope, type Scope } from "../session/hooks";
import { callApi } from "./client";
import { useOnline } from "./connection";
import { queryClient } from "./query-client";

/** `companyId` reads from another of the user's companies than the current one. */
export type ApiRequest<Name extends RouteName> = RouteRequest<Name> & {
  companyId?: string;
};

export interface QueryOptions {
  enabled?: boolean;
  /** Keeps the last result on screen while a changed request loads. Never use it for availability. */
  keepPrevious?: boolean;
  staleTime?: number;
}

type Arguments<Name extends RouteName, Options> =
  object extends ApiRequest<Name>
    ? [request?: ApiRequest<Name>, options?: Options]
    : [request: ApiRequest<Name>, options?: Options];

/** The key and fetcher of a route, for `useQueries` and `queryClient`. Keys start with user and company. */
export function apiQuery<Name extends RouteName>(
  scope: Scope,
  name: Name,
  request?: ApiRequest<Name>,
): { queryKey: QueryKey; queryFn: () => Promise<CallResult<Name>> } {
  const { companyId = scope.companyId, ...rest } = request ?? {};
  return {
    queryKey: [scope.userId, companyId, name, rest],
    queryFn: () => callApi(name, { ...rest, companyId } as CallRequest<Name>),
  };
}

/** One company's data never stands in for another's. */
function previousOf(queryKey: QueryKey) {
  return <Data>(data: Data | undefined, from?: { queryKey: QueryKey }) =>
    from?.queryKey[1] === queryKey[1] ? data : undefined;
}

export function useApiQuery<Name extends RouteName>(
  name: Name,
  ...[request, options]: Arguments<Name, QueryOptions>
): UseQueryResult<CallResult<Name>> {
  const { keepPrevious, ...passed } = options ?? {};
  const query = apiQuery(useScope(), name, request);
  const online = useOnline();
  return useQuery<unknown>({
    ...query,
    ...passed,
    placeholderData:
      keepPrevious && online ? previousOf(query.queryKey) : undefined,
  }) as UseQueryResult<CallResult<Name>>;
}

export interface PagedQuery<Item, FirstPage = unknown> {
  /** The items of every page so far. */
  data: Item[] | undefined;
  /** For the sums that come with a list. */
  firstPage: FirstPage | undefined;
  error: unknown;
  dataUpdatedAt: number;
  /** `data` answers the request before this one. */
  isPrevious: boolean;
  hasMore: boolean;
  loadMore: () => void;
  refetch: () => unknown;
}

type ItemOf<Reply> = Reply extends Page<infer Item> ? Item : never;

/** A list that continues by cursor. Give `Item` where the route's reply is a union. */
export function useApiPages<
  Name extends RouteName,
  Item = ItemOf<CallResult<Name>>,
>(
  name: Name,
  ...[request, options]: Arguments<Name, QueryOptions>
): PagedQuery<Item, CallResult<Name>> {
  const { keepPrevious, ...passed } = options ?? {};
  const scope = useScope();
  const online = useOnline();
  const queryKey = [...apiQuery(scope, name, request).queryKey, "pages"];
  const pages = useInfiniteQuery({
    ...passed,
    queryKey,
    queryFn: ({ pageParam: cursor }) => {
      const query = {
        ...(request as { query?: object } | undefined)?.query,
        cursor: cursor || undefined,
      };
      return apiQuery(scope, name, {
        ...request,
        query,
      } as unknown as ApiRequest<Name>).queryFn() as Promise<Page<Item>>;
    },
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPrevious && online ? previousOf(queryKey) : undefined,
  });
  const data = useMemo(
    () => pages.data?.pages.flatMap((page) => page.items),
    [pages.data],
  );
  return {
    data,
    firstPage: pages.data?.pages[0] as CallResult<Name> | undefined,
    error: pages.error,
    dataUpdatedAt: pages.dataUpdatedAt,
    isPrevious: pages.isPlaceholderData,
    hasMore: pages.hasNextPage && online,
    loadMore: () =>
      void (pages.hasNextPage && pages.fetchNextPage({ cancelRefetch: false })),
    refetch: pages.refetch,
  };
}

/** Loads a route into the cache, unless it is fresh there. It never throws. */
export function prefetchApi<Name extends RouteName>(
  scope: Scope,
  name: Name,
  request?: ApiRequest<Name>,
): Promise<void> {
  return queryClient.prefetchQuery(apiQuery(scope, name, request));
}
