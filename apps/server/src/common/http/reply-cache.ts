import { Injectable } from "@nestjs/common";
import type { Response } from "express";
import { LRUCache } from "lru-cache";
import { hash } from "node:crypto";
import type { Caller } from "../access/caller.ts";

export interface CachedReply {
  json: Buffer;
  etag: string;
}

const CACHE_BYTES = 16 * 1024 * 1024;

/**
 * Serialised replies, by company, viewer and day. An entry is used only at the
 * revision that the caller's own access check just read from the database, so
 * no server needs telling when it is out of date.
 */
@Injectable()
export class ReplyCache {
  private readonly entries = new LRUCache<
    string,
    CachedReply & { revision: number }
  >({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ json }, key) => json.length + key.length + 500,
  });

  /** `question` must name everything else that the reply depends on. Owners and staff share entries. */
  async reply(
    caller: Caller,
    question: string,
    answer: () => Promise<unknown>,
  ): Promise<CachedReply> {
    const { company, agentLinkId, today, revision } = caller;
    const key = `${company.id} ${agentLinkId} ${today} ${question}`;
    const cached = this.entries.get(key);
    if (cached?.revision === revision) return cached;

    const json = Buffer.from(JSON.stringify(await answer()));
    const entry = {
      json,
      etag: `"${hash("sha1", json, "base64url")}"`,
      revision,
    };
    this.entries.set(key, entry);
    return entry;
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
