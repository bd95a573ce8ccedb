import { HEARTBEAT_MS } from "@yacht-charter/protocol";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { ApiClient, LiveChannel, memoryTokens } from "../src/index.ts";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function openChannel() {
  const sockets = [];
  const onEvent = vi.fn();
  const onAccessLost = vi.fn();
  const api = new ApiClient({
    baseUrl: "https://server",
    tokens: memoryTokens({ accessToken: "old", refreshToken: "refresh" }),
    fetch: async () =>
      Response.json({ accessToken: "new", refreshToken: "refresh" }),
  });
  function openSocket(url) {
    sockets.push({ url, openedAt: Date.now(), send: vi.fn(), close: vi.fn() });
    return sockets.at(-1);
  }
  const channel = new LiveChannel({
    api,
    companyId: "company",
    onEvent,
    onAccessLost,
    openSocket,
  });
  channel.open();
  return { channel, sockets, onEvent, onAccessLost };
}

const receive = (socket, event) =>
  socket.onmessage({ data: JSON.stringify(event) });

test("greets the server, passes on events, and skips those that it does not know", () => {
  const {
    sockets: [socket],
    onEvent,
  } = openChannel();
  socket.onopen();
  receive(socket, { type: "ready" });
  receive(socket, { type: "from.the.future" });
  expect(socket.url).toBe("wss://server/live");
  expect(socket.send).toHaveBeenCalledWith(
    '{"token":"old","companyId":"company"}',
  );
  expect(onEvent.mock.calls).toEqual([[{ type: "ready" }]]);
});

test("waits longer after each failure, up to 15 seconds, and starts over after a success", () => {
  const { sockets } = openChannel();
  function waitAfterDrop() {
    const droppedAt = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    vi.advanceTimersToNextTimer();
    return sockets.at(-1).openedAt - droppedAt;
  }
  const waits = Array.from({ length: 10 }, waitAfterDrop);
  expect(waits[0]).toBeLessThanOrEqual(500);
  expect(waits[9]).toBeGreaterThanOrEqual(7500);
  expect(Math.max(...waits)).toBeLessThanOrEqual(15_000);

  receive(sockets.at(-1), { type: "ready" });
  expect(waitAfterDrop()).toBeLessThanOrEqual(500);
});

test("replaces a socket that falls silent", () => {
  const { sockets } = openChannel();
  for (let beat = 0; beat < 5; beat++) {
    vi.advanceTimersByTime(HEARTBEAT_MS);
    receive(sockets[0], { type: "heartbeat" });
  }
  expect(sockets).toHaveLength(1);
  vi.advanceTimersByTime(3 * HEARTBEAT_MS);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test("comes back with a new token after the old one is refused", async () => {
  const { sockets } = openChannel();
  sockets[0].onclose({ code: 4401 });
  await vi.advanceTimersByTimeAsync(500);
  sockets[1].onopen();
  expect(sockets[1].send).toHaveBeenCalledWith(
    expect.stringContaining('"new"'),
  );
});

test("stays closed once access is lost", () => {
  const { sockets, onAccessLost } = openChannel();
  sockets[0].onclose({ code: 4403 });
  vi.advanceTimersByTime(60_000);
  expect(onAccessLost).toHaveBeenCalledOnce();
  expect(sockets).toHaveLength(1);
});
