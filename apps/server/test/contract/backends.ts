import { StandIn } from "@yacht-charter/stand-in";
import { WebSocket } from "ws";
import { START_OF_TESTS } from "../support/test-server.ts";

export function standInBackend() {
  const standIn = new StandIn();
  standIn.setNow(START_OF_TESTS);
  return {
    url: "http://stand-in.invalid",
    fetch: standIn.fetch,
    openSocket: standIn.openSocket,
    codeFor: async (email) => standIn.lastCode(email),
    setNow: (instant) => standIn.setNow(instant),
    setMailFails: (fails) => standIn.setMailFails(fails),
    runDailyJob: async () => standIn.runDailyJob(),
  };
}

export function serverBackend(server) {
  return {
    url: server.url,
    fetch,
    openSocket: (url) => new WebSocket(url),
    codeFor: async (email) =>
      (await server.mailbox.take(email, /^\d{6} /)).subject.slice(0, 6),
    setNow: (instant) => server.clock.set(instant),
    setMailFails(fails) {
      server.mailbox.behaviour = fails ? "refuse" : "accept";
    },
    runDailyJob: () => server.runExpiryJob(),
  };
}
