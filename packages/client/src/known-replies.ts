const MOST_REPLIES = 24;

export interface KnownReply {
  etag: string;
  text: string;
}

/** The latest replies that came with an ETag. The API forbids HTTP caches, so they are kept in memory. */
export class KnownReplies {
  private readonly replies = new Map<string, KnownReply>();

  get(key: string): KnownReply | undefined {
    return this.replies.get(key);
  }

  keep(key: string, reply: KnownReply): void {
    this.replies.delete(key);
    this.replies.set(key, reply);
    const [oldest] = this.replies.keys();
    if (oldest && this.replies.size > MOST_REPLIES) this.replies.delete(oldest);
  }

  clear(): void {
    this.replies.clear();
  }
}
