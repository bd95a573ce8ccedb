import {
  closeCodeFor,
  HEARTBEAT_MS,
  LIVE_PATH,
  liveEventSchema,
  type LiveEvent,
} from "@yacht-charter/protocol";
import type { ApiClient } from "./api-client.ts";

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;
const SILENCE_MS = 2.5 * HEARTBEAT_MS;

/** The part of a WebSocket that the channel uses, so that a stand-in can play it. */
export interface LiveSocket {
  onopen: ((event: never) => void) | null;
  onmessage: ((event: never) => void) | null;
  onclose: ((event: never) => void) | null;
  send(message: string): void;
  close(): void;
}

export interface LiveOptions {
  api: ApiClient;
  companyId: string;
  /** `ready` comes after every connection: fetch again then, since events may have been missed. */
  onEvent: (event: LiveEvent) => void;
  /** The user no longer has access to this company. The channel stays closed. */
  onAccessLost: () => void;
  onDisconnect?: () => void;
  openSocket?: (url: string) => LiveSocket;
}

/** Keeps one socket open, and reconnects with backoff when it drops or falls silent. */
export class LiveChannel {
  private socket: LiveSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;

  constructor(private readonly options: LiveOptions) {}

  /** Also reconnects at once, as when the app returns to the foreground. */
  open(): void {
    this.close();
    const {
      api,
      companyId,
      onEvent,
      openSocket = (url) => new WebSocket(url),
    } = this.options;
    const token = api.options.tokens.get()?.accessToken;
    if (!token) return;

    const socket = openSocket(
      api.options.baseUrl.replace(/^http/, "ws") + LIVE_PATH,
    );
    this.socket = socket;
    this.after(SILENCE_MS, () => this.retry());
    socket.onopen = () => socket.send(JSON.stringify({ token, companyId }));
    socket.onmessage = ({ data }: { data: string }) => {
      this.failures = 0;
      this.after(SILENCE_MS, () => this.retry());
      // A newer server may send events that this app does not know.
      const event = liveEventSchema.safeParse(JSON.parse(data)).data;
      if (event) onEvent(event);
    };
    socket.onclose = ({ code }: { code: number }) => {
      if (code === closeCodeFor(403)) {
        this.close();
        this.options.onAccessLost();
        return;
      }
      // If the refresh fails, the next attempt is refused in the same way and tries it again.
      if (code === closeCodeFor(401)) api.refresh(token).catch(() => undefined);
      this.retry();
    };
  }

  close(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private retry(): void {
    this.close();
    const longest = Math.min(
      LONGEST_RETRY_MS,
      FIRST_RETRY_MS * 2 ** this.failures++,
    );
    // The jitter keeps a fleet of phones from all returning in the same moment.
    this.after(longest * (0.5 + Math.random() / 2), () => this.open());
    this.options.onDisconnect?.();
  }

  private after(delayMs: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, delayMs);
  }
}
