import type { LiveSocket } from "@yacht-charter/client";
import {
  closeCodeFor,
  liveHelloSchema,
  mayHear,
  parseInput,
  statusOf,
  type Announcement,
  type LiveEvent,
} from "@yacht-charter/protocol";
import { Refusal } from "@yacht-charter/rules";
import { holderOf, seatOf } from "./access.ts";
import type { Store, Tenant, User } from "./store.ts";

const CONNECTION_LOST = 1006;

/** A real socket never calls back from inside `send`. */
const later = (action: () => void): void => void Promise.resolve().then(action);

class FakeSocket implements LiveSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  listener: { user: User; companyId: string } | null = null;

  constructor(private readonly hub: LiveHub) {}

  send(message: string): void {
    this.hub.greet(this, message);
  }

  close(code = 1000): void {
    if (this.hub.sockets.delete(this)) later(() => this.onclose?.({ code }));
  }

  emit(event: LiveEvent): void {
    later(() => this.onmessage?.({ data: JSON.stringify(event) }));
  }
}

/** The fake live channel. It sends no heartbeats, so that it leaves no timer running. */
export class LiveHub {
  readonly sockets = new Set<FakeSocket>();

  constructor(private readonly store: Store) {}

  open(reachable: boolean): LiveSocket {
    const socket = new FakeSocket(this);
    this.sockets.add(socket);
    if (reachable) later(() => socket.onopen?.());
    else socket.close(CONNECTION_LOST);
    return socket;
  }

  dropAll(): void {
    for (const socket of this.sockets) socket.close(CONNECTION_LOST);
  }

  greet(socket: FakeSocket, message: string): void {
    closingIfRefused(socket, () => {
      const hello = parseInput(liveHelloSchema, JSON.parse(message));
      const user = holderOf(this.store, hello.token);
      const { tenant } = seatOf(this.store, user, hello.companyId);
      socket.listener = { user, companyId: tenant.company.id };
      socket.emit({ type: "ready" });
    });
  }

  /** Also closes the sockets of those who have lost their access. */
  announce({ company }: Tenant, announcements: Announcement[]): void {
    for (const socket of this.sockets) {
      const { listener } = socket;
      if (listener?.companyId !== company.id) continue;
      closingIfRefused(socket, () => {
        const { agentLinkId } = seatOf(this.store, listener.user, company.id);
        for (const announcement of announcements)
          if (mayHear(announcement, agentLinkId))
            socket.emit(announcement.event);
      });
    }
  }
}

function closingIfRefused(socket: FakeSocket, action: () => void): void {
  try {
    action();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    socket.close(closeCodeFor(statusOf(error.code)));
  }
}
