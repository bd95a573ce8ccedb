import { Injectable } from "@nestjs/common";
import { Interval } from "@nestjs/schedule";
import { HEARTBEAT_MS } from "@yacht-charter/protocol";
import type { WebSocket } from "ws";
import type { Caller } from "../../common/access/caller.ts";
import { Clock } from "../../common/clock.ts";
import { ChangeFeed, type Change } from "../../common/writes/change-feed.ts";
import { LiveRepository } from "./live.repository.ts";
import { Room } from "./room.ts";

/** Passes each committed change to the sockets that may hear it, and makes up for any that got lost. */
@Injectable()
export class RoomsService {
  private readonly rooms = new Map<string, Room>();

  constructor(
    private readonly repository: LiveRepository,
    private readonly clock: Clock,
    feed: ChangeFeed,
  ) {
    feed.on("change", (change) => this.deliver(change));
    feed.on("reconnected", () =>
      this.rooms.forEach(
        (room, companyId) => void this.resync(companyId, room),
      ),
    );
  }

  join(socket: WebSocket, caller: Caller): Promise<void> {
    const { company, userId, agentLinkId } = caller;
    const room = this.rooms.get(company.id) ?? new Room(caller);
    this.rooms.set(company.id, room);
    socket.once("close", () => room.listeners.delete(socket));
    room.listeners.set(socket, { userId, agentLinkId, ready: false });
    return room.inTurn(async () => {
      // A revocation may have passed this room since the caller was checked.
      room.keepOnly(await this.repository.accessTo(company.id));
      room.welcome(socket);
    });
  }

  @Interval(HEARTBEAT_MS)
  async heartbeat(): Promise<void> {
    for (const [companyId, room] of this.rooms) {
      room.send({ type: "heartbeat" });
      if (room.listeners.size === 0) this.rooms.delete(companyId);
    }
    const rooms = [...this.rooms];
    if (rooms.length === 0) return;
    // While the database is away nothing changes, and its return brings a resync.
    const states = await this.repository
      .statesOf(rooms.map(([companyId]) => companyId))
      .catch(() => null);
    if (!states) return;
    for (const [companyId, room] of rooms) {
      const state = states.get(companyId);
      if (
        !state ||
        room.isStale(state.revision, this.clock.todayIn(state.timeZone))
      )
        await this.resync(companyId, room);
    }
  }

  private deliver({ companyId, revision, announcements }: Change): void {
    const room = this.rooms.get(companyId);
    void room?.inTurn(async () => {
      if (
        announcements.some(
          ({ event }) =>
            event.type === "access.changed" || event.type === "resync",
        )
      )
        room.keepOnly(await this.repository.accessTo(companyId));
      room.deliver(revision, announcements);
    });
  }

  private resync(companyId: string, room: Room): Promise<void> {
    return room.inTurn(async () => {
      room.keepOnly(await this.repository.accessTo(companyId));
      room.send({ type: "resync" });
    });
  }
}
