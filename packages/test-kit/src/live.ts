import { LIVE_PATH, type LiveEvent } from "@yacht-charter/protocol";
import { once } from "node:events";
import { WebSocket } from "ws";
import type { Person } from "./people.ts";

const PATIENCE_MS = 30_000;

export interface Listener {
  socket: WebSocket;
  /** All that arrived since `ready`, heartbeats aside. */
  events: LiveEvent[];
  /** Waits until an event of this type has arrived. */
  heard(type: LiveEvent["type"]): Promise<LiveEvent>;
  closeCode: Promise<number>;
}

/** Opens `/live` and waits for `ready`. */
export async function listen(
  url: string,
  { tokens }: Pick<Person, "tokens">,
  companyId: string,
): Promise<Listener> {
  const socket = new WebSocket(url.replace(/^http/, "ws") + LIVE_PATH);
  const events: LiveEvent[] = [];
  const closeCode = new Promise<number>((resolve) =>
    socket.once("close", resolve),
  );
  socket.on("message", (data) => {
    const event = JSON.parse(String(data)) as LiveEvent;
    if (event.type !== "heartbeat") events.push(event);
  });
  const heard = async (type: LiveEvent["type"]): Promise<LiveEvent> => {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const event = events.find((each) => each.type === type);
      if (event) return event;
      await once(socket, "message", { signal });
    }
  };

  await once(socket, "open");
  socket.send(JSON.stringify({ token: tokens.accessToken, companyId }));
  await Promise.race([
    heard("ready"),
    closeCode.then((code) => Promise.reject(new Error(`Closed with ${code}`))),
  ]);
  events.shift();
  return { socket, events, heard, closeCode };
}
