import type {
  Announcement,
  Page,
  RouteInput,
  RouteName,
  RouteReply,
  Routes,
} from "@yacht-charter/protocol";
import type { Occasion, Viewer } from "@yacht-charter/rules";
import type { LiveHub } from "./live.ts";
import type { Seat, Store, User } from "./store.ts";

export interface OpenCall {
  store: Store;
  live: LiveHub;
}

export interface UserCall extends OpenCall {
  user: User;
}

export interface CompanyCall extends UserCall, Seat {
  viewer: Viewer;
  occasion: Occasion;
  announce: (...announcements: Announcement[]) => void;
}

export interface FileReply {
  fileName: string;
  content: string | Uint8Array<ArrayBuffer>;
}

type CallOf<Access> = Access extends "open"
  ? OpenCall
  : Access extends "user"
    ? UserCall
    : CompanyCall;

/** Each gets its checked input and its caller. There is no rollback: refuse first, then store. */
export type Handlers = {
  [Name in RouteName]?: (
    input: RouteInput<Name>,
    call: CallOf<Routes[Name]["access"]>,
  ) => Routes[Name] extends { download: string } ? FileReply : RouteReply<Name>;
};

/** Cursors are opaque to callers, so an offset will do. */
export function paged<Item>(
  items: Item[],
  { cursor, limit }: { cursor?: string; limit: number },
): Page<Item> {
  const start = Number(cursor ?? 0);
  const end = start + limit;
  return {
    items: items.slice(start, end),
    nextCursor: end < items.length ? String(end) : null,
  };
}
