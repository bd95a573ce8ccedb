import { afterAll, expect, jest, test } from "@jest/globals";
import { once } from "node:events";
import { createServer, request } from "node:http";
import { text } from "node:stream/consumers";
import { callApi } from "@/lib/api";
import { startCrashReports } from "@/lib/crash-reports";
import {
  addYacht,
  book,
  complaints,
  launchApp,
  screen,
  StandIn,
  tap,
  waitFor,
} from "./support";

const CLIENT = {
  clientName: "Zrinka Horvat",
  clientEmail: "zrinka@example.com",
};

jest.mock("../app/(app)/(tabs)/invoices", () => ({
  __esModule: true,
  default() {
    throw new RangeError("Cannot draw the invoice of Zrinka Horvat");
  },
}));

const envelopes = [];
const sentryServer = createServer(async (incoming, reply) => {
  envelopes.push(await text(incoming));
  reply.end("{}");
});
afterAll(() => void sentryServer.close());

/** The presets have no `fetch` that reaches a socket. */
function postOverHttp(url, { body }) {
  return new Promise((resolve, reject) => {
    request(url, { method: "POST", agent: false }, (reply) =>
      resolve(new Response("{}", { status: reply.resume().statusCode })),
    )
      .on("error", reject)
      .end(body);
  });
}

const events = () =>
  envelopes
    .flatMap((envelope) => envelope.split("\n").map((line) => JSON.parse(line)))
    .filter((item) => item.level);

test("Sentry gets a crash and a refused call, and nothing about the client", async () => {
  await once(sentryServer.listen(0, "127.0.0.1"), "listening");
  const sentryHost = `127.0.0.1:${sentryServer.address().port}`;
  const standIn = new StandIn();
  const owner = await standIn.operator();
  const yacht = await addYacht(owner);
  const booking = await book(owner, yacht, CLIENT);
  await launchApp(standIn, { as: owner });
  globalThis.fetch = (url, init) =>
    String(url).includes(sentryHost)
      ? postOverHttp(url, init)
      : standIn.fetch(url, init);
  startCrashReports(`http://key@${sentryHost}/1`);

  await callApi("listBookings", { query: { q: "Zrinka" } });
  const { yachtId, startDate, endDate } = booking;
  await expect(
    callApi("createBooking", {
      body: { yachtId, startDate, endDate, guests: 2, ...CLIENT },
    }),
  ).rejects.toThrow(/Zrinka Horvat/);
  await expect(
    callApi("createYacht", { body: { name: "" } }),
  ).rejects.toThrow();
  await tap("Invoices", "tab");
  expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();

  await waitFor(() => expect(events()).toHaveLength(3), { timeout: 600_000 });
  expect(events()).toContainEqual(
    expect.objectContaining({
      tags: { route: "POST /bookings", status: "409", code: "booking_clash" },
    }),
  );
  const [crash] = events().flatMap((event) => event.exception?.values ?? []);
  expect(crash.type).toBe("RangeError");
  expect(crash.stacktrace.frames.length).toBeGreaterThan(0);
  for (const secret of [
    "zrinka",
    "horvat",
    owner.email,
    owner.tokens.accessToken,
    booking.id,
  ])
    expect(envelopes.join().toLowerCase()).not.toContain(secret.toLowerCase());

  await tap("Back to the start");
  expect(
    await screen.findByRole("tab", { name: "Calendar", selected: true }),
  ).toBeOnTheScreen();
  expect(complaints.splice(0).join()).toContain("RangeError");
});
