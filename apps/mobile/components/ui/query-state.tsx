import { ApiError } from "@yacht-charter/client";
import type { ReactElement, ReactNode } from "react";
import { useOnline } from "@/lib/api/connection";
import { isGone, messageOf } from "@/lib/api/error-message";
import { common } from "@/lib/strings/common";
import { EmptyState, Loading } from "./empty-state";

export interface QueryLike<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** What to show in place of data that has not come: a spinner, the error, or that it never loaded. */
export function QueryFallback({
  query,
}: {
  query: Omit<QueryLike<unknown>, "data">;
}): ReactElement {
  const online = useOnline();
  if (query.error instanceof ApiError && query.error.status < 429)
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={common.notAvailable}
        message={query.error.message}
      />
    );
  if (!online)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={common.neverLoaded}
        message={common.neverLoadedHint}
      />
    );
  if (!query.error) return <Loading />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={common.loadFailed}
      message={messageOf(query.error)}
      action={{
        label: common.retry,
        variant: "secondary",
        onPress: () => void query.refetch(),
      }}
    />
  );
}

/** Data that was loaded once stays on screen when a later fetch fails. */
export function QueryState<Data>({
  query,
  children,
}: {
  query: QueryLike<Data>;
  children: (data: Data) => ReactNode;
}): ReactElement {
  return query.data === undefined || isGone(query.error) ? (
    <QueryFallback query={query} />
  ) : (
    <>{children(query.data)}</>
  );
}
