import { Injectable } from "@nestjs/common";
import type { Response } from "express";
import { LRUCache } from "lru-cache";
import { hash } from "node:crypto";
import type { Caller } from "../access/caller.ts";

export interface CachedReply {
  json: Buffer;
  etag: string;
}

/** What is kept of one company, all from the same revision. */
interface Shelf {
  revision: number;
  replies: Map<string, CachedReply>;
  bytes: number;
}

const CACHE_BYTES = 12 * 1024 * 1024;
const ENTRY_OVERHEAD = 500;

/**
 * Serialised replies, by company, viewer and day. One is used only at the revision that the
 * caller's own access check just read from the database, so no server needs telling when it is out of date.
 */
@Injectable()
export class ReplyCache {
  private readonly shelves = new LRUCache<string, Shelf>({
    maxSize: CACHE_BYTES,
    // A company that outgrows this starts again, and leaves room for the others.
    maxEntrySize: CACHE_BYTES / 2,
    sizeCalculation: ({ bytes }) => bytes,
  });

  /** `question` must name everything else that the reply depends on. Owners and staff share entries. */
  async reply(
    caller: Caller,
    question: string,
    answer: () => Promise<unknown>,
  ): Promise<CachedReply> {
    const key = `${caller.agentLinkId} ${caller.today} ${question}`;
    const cached = this.shelfFor(caller).replies.get(key);
    if (cached) return cached;

    const json = Buffer.from(JSON.stringify(await answer()));
    const reply = { json, etag: `"${hash("sha1", json, "base64url")}"` };
    const { revision, replies, bytes } = this.shelfFor(caller);
    if (!replies.has(key))
      this.shelves.set(caller.company.id, {
        revision,
        replies: replies.set(key, reply),
        bytes: bytes + json.length + key.length + ENTRY_OVERHEAD,
      });
    return reply;
  }

  /** Another revision's shelf is replaced, so that replies which are out of date hold no memory. */
  private shelfFor({ company, revision }: Caller): Shelf {
    const shelf = this.shelves.get(company.id);
    return shelf?.revision === revision
      ? shelf
      : { revision, replies: new Map(), bytes: 0 };
  }
}

/** Express's own check never matches `fetch`, which adds `no-cache` to a conditional request. */
export function sendCached(
  response: Response,
  { json, etag }: CachedReply,
): void {
  response.setHeader("ETag", etag);
  if (response.req.get("If-None-Match")?.includes(etag))
    response.status(304).end();
  else response.type("json").setHeader("Content-Length", json.length).end(json);
}
