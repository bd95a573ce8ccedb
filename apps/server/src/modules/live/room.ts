import {
  closeCodeFor,
  mayHear,
  type Announcement,
  type LiveEvent,
} from "@yacht-charter/protocol";
import type { PlainDate } from "@yacht-charter/rules";
import type { WebSocket } from "ws";
import type { Caller } from "../../common/access/caller.ts";

/** A device that has this much unread is too slow to keep. It fetches everything again on its return. */
const MOST_UNREAD_BYTES = 256 * 1024;

export type Access = Pick<Caller, "userId" | "agentLinkId">;

/** One company's open sockets on this server, and how far their news is complete. */
export class Room {
  readonly listeners = new Map<WebSocket, Access & { ready: boolean }>();
  /** Every revision up to this one was delivered. */
  private complete: number;
  private readonly deliveredEarly = new Set<number>();
  private revisionAtLastCheck: number;
  private today: PlainDate;
  private turn: Promise<void> = Promise.resolve();

  constructor({ revision, today }: Caller) {
    this.complete = this.revisionAtLastCheck = revision;
    this.today = today;
  }

  /** Runs steps in order, so that no event overtakes the revocation before it. */
  inTurn(step: () => void | Promise<void>): Promise<void> {
    // Whoever could not be checked reconnects, and is checked then.
    this.turn = this.turn
      .then(step)
      .catch(() =>
        this.listeners.forEach((_, socket) => socket.close(closeCodeFor(503))),
      );
    return this.turn;
  }

  welcome(socket: WebSocket): void {
    const listener = this.listeners.get(socket);
    if (!listener) return;
    listener.ready = true;
    this.send({ type: "ready" }, (other) => other === listener);
  }

  deliver(revision: number, announcements: readonly Announcement[]): void {
    if (revision > this.complete) this.deliveredEarly.add(revision);
    this.advance();
    for (const announcement of announcements)
      this.send(announcement.event, ({ agentLinkId }) =>
        mayHear(announcement, agentLinkId),
      );
  }

  send(
    event: LiveEvent,
    isFor: (listener: Access) => boolean = () => true,
  ): void {
    const message = JSON.stringify(event);
    for (const [socket, listener] of this.listeners) {
      if (socket.bufferedAmount > MOST_UNREAD_BYTES) socket.terminate();
      else if (listener.ready && isFor(listener)) socket.send(message);
    }
  }

  keepOnly(allowed: readonly Access[]): void {
    const linkOf = new Map(
      allowed.map(({ userId, agentLinkId }) => [userId, agentLinkId]),
    );
    for (const [socket, { userId, agentLinkId }] of this.listeners) {
      if (linkOf.get(userId) === agentLinkId) continue;
      this.listeners.delete(socket);
      // Someone who changed sides, between agent and staff, may come back as what they now are.
      socket.close(closeCodeFor(linkOf.has(userId) ? 409 : 403));
    }
  }

  /** True if a change has gone unheard since the last check, or if the company's day has turned. */
  isStale(revision: number, today: PlainDate): boolean {
    const stale =
      this.complete < this.revisionAtLastCheck || today !== this.today;
    if (stale) {
      this.complete = Math.max(this.complete, revision);
      for (const early of this.deliveredEarly)
        if (early <= revision) this.deliveredEarly.delete(early);
      this.advance();
    }
    this.revisionAtLastCheck = revision;
    this.today = today;
    return stale;
  }

  private advance(): void {
    while (this.deliveredEarly.delete(this.complete + 1)) this.complete++;
  }
}
