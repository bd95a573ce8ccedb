import { beforeEach, expect, jest, test } from "@jest/globals";
import { act } from "@testing-library/react-native";
import { OFFLINE_MESSAGE } from "@yacht-charter/client";
import { addDays, addMonths } from "@yacht-charter/rules";
import { router } from "expo-router";
import { apiQuery, monthRequest, queryClient } from "@/lib/api";
import { shareFile } from "@/lib/files";
import { signOut } from "@/lib/session";
import { session } from "@/lib/session/state";
import { tokenVault } from "@/lib/session/token-vault";
import {
  addYacht,
  book,
  device,
  fill,
  launchApp,
  pass,
  screen,
  setAirplaneMode,
  StandIn,
  storedValues,
  tap,
  waitFor,
} from "./support";

const THURSDAY_17 = new Date(2027, 5, 3, 17);
const SATURDAY_8 = new Date(2027, 5, 5, 8);
const NOVAK_BAR = /^Novak, confirmed/;

let standIn, owner, yacht, booking;

beforeEach(async () => {
  jest.useFakeTimers({ now: THURSDAY_17 });
  standIn = new StandIn();
  owner = await standIn.operator({
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  yacht = await addYacht(owner);
  booking = await book(owner, yacht);
});

const stored = async () => (await storedValues()).join();

async function syncAs(person, path) {
  await launchApp(standIn, { as: person, path });
  await pass(4000);
}

async function open(path) {
  await act(async () => router.navigate(path));
  await pass();
}

test("check 11: on Saturday in airplane mode, Thursday's data opens and saving is disabled", async () => {
  await syncAs(owner, "/settings");
  await setAirplaneMode(standIn, true);
  jest.setSystemTime(SATURDAY_8);
  standIn.expireAccessTokens();
  await launchApp(standIn);

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(
    screen.getByText(/^Last updated Thu 3 Jun, 17:00 \(3[89] hours ago\)/),
  ).toBeOnTheScreen();
  await tap(NOVAK_BAR);
  expect(await screen.findByText(booking.invoices[0].number)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Record payment" })).toBeDisabled();
  for (const path of ["/day", `/yachts/${yacht.id}`]) {
    await open(path);
    expect(screen.getAllByText(/Novak/)).not.toEqual([]);
  }

  await open(
    `/bookings/new?yachtId=${yacht.id}&startDate=2027-06-19&endDate=2027-06-26&step=client`,
  );
  await fill("Client name", "Weber");
  await tap("Next");
  expect(await screen.findByRole("button", { name: "Save" })).toBeDisabled();
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

  await setAirplaneMode(standIn, false);
  await pass(5000);
  const webers = async () =>
    (
      await standIn
        .signIn(owner.email)
        .api.call("listBookings", { query: { q: "Weber" } })
    ).items;
  expect(await webers()).toEqual([]);

  // The reply is lost, the app recovers by itself, and a second try does not book twice.
  standIn.loseNextReply();
  await tap("Save");
  expect(await screen.findByText(/It is safe to try again/)).toBeOnTheScreen();
  await tap("Save");
  expect(
    await screen.findByRole("heading", { name: "Weber" }),
  ).toBeOnTheScreen();
  expect(await webers()).toHaveLength(1);
});

test("a copy older than 7 days is not shown", async () => {
  await syncAs(owner, "/settings");
  await setAirplaneMode(standIn, true);
  jest.setSystemTime(new Date(2027, 5, 11, 8));
  await launchApp(standIn);
  expect(screen.getByText("Not loaded yet")).toBeOnTheScreen();
});

test("signing out offline leaves no client name on the device", async () => {
  await syncAs(owner, "/settings");
  expect(await stored()).toContain("Novak");
  await shareFile({
    bytes: Uint8Array.of(1),
    fileName: "Novak.pdf",
    mediaType: "application/pdf",
  });
  expect(device.files.size).toBe(1);
  await setAirplaneMode(standIn, true);
  await act(signOut);
  await pass(2000);
  expect(await storedValues()).toEqual([]);
  expect(device.keychain.size).toBe(0);
  expect(device.files.size).toBe(0);

  await launchApp(standIn);
  expect(screen.getByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
});

test("a revocation removes that operator's data from the device, and keeps the other's", async () => {
  const other = await standIn.operator({
    email: "other@example.com",
    name: "Zadar Yachts",
  });
  await addYacht(other, { name: "Bonaca" });
  const { agentLinkId } = await standIn.agent(owner);
  await book(owner, yacht, {
    agentLinkId,
    clientName: "Rossi",
    startDate: "2027-06-12",
    endDate: "2027-06-19",
  });
  await syncAs(await standIn.agent(other), "/fleets");
  expect(await stored()).toContain("Rossi");
  expect(await stored()).not.toContain("Novak");

  await owner.api.call("revokeAgent", { params: { id: agentLinkId } });
  await pass(3000);
  expect(await stored()).not.toMatch(/Rossi|Aurora/);
  expect(await stored()).toContain("Bonaca");
});

test("after two years of 200 yachts were browsed, this month still opens and no value is above 1 MB", async () => {
  await syncAs(owner, "/settings");
  const scope = { userId: session.get().me.id, companyId: owner.companyId };
  for (let offset = 4; offset < 28; offset++) {
    const month = addMonths("2027-06", offset);
    const items = Array.from({ length: 200 * 5 }, (_, index) => {
      const startDate = addDays(`${month}-01`, (index % 5) * 7);
      return {
        id: booking.id,
        yachtId: yacht.id,
        startDate,
        endDate: addDays(startDate, 7),
        status: "confirmed",
        clientName: "Ελένη Παπαδοπούλου ⛵",
      };
    });
    queryClient.setQueryData(
      apiQuery(scope, "listBookings", monthRequest(month)).queryKey,
      { items, nextCursor: null },
    );
  }
  await pass(2000);
  const sizes = (await storedValues()).map((value) => Buffer.byteLength(value));
  const total = sizes.reduce((sum, size) => sum + size);
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  expect(total).toBeGreaterThan(1_000_000);
  expect(total).toBeLessThan(5_000_000);

  await setAirplaneMode(standIn, true);
  await launchApp(standIn);
  expect(screen.getByRole("button", { name: NOVAK_BAR })).toBeOnTheScreen();
});

test("a token refresh that times out shows the banner and keeps the sign-in; a server error is not offline", async () => {
  await syncAs(owner, "/settings");
  standIn.expireAccessTokens();
  const silence = ({ signal }) =>
    new Promise((_, reject) => signal.addEventListener("abort", reject));
  globalThis.fetch = (url, init) =>
    /refresh|health/.test(url) ? silence(init) : standIn.fetch(url, init);
  await tap("Invoices", "tab");
  await pass(13_000);
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

  globalThis.fetch = (url, init) =>
    /agents/.test(url)
      ? Promise.resolve(new Response("", { status: 500 }))
      : standIn.fetch(url, init);
  await waitFor(() => expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull());
  await tap("Agents", "tab");
  expect(await screen.findByText("This did not load")).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
});

test("an unanswered payment is known after signing in again, for as long as the server keeps its key", async () => {
  const path = `/bookings/${booking.id}`;
  async function payAfterSigningIn() {
    await act(signOut);
    owner = standIn.signIn(owner.email);
    await tokenVault.write(JSON.stringify(owner.tokens));
    await launchApp(standIn, { path });
    await pay();
  }
  async function pay({ answered = true } = {}) {
    await tap("Record payment");
    await fill("Amount", "500");
    if (!answered) standIn.loseNextReply();
    await tap(/^Save/);
    await pass();
  }
  const payments = async () =>
    (await owner.api.call("getBooking", { params: { id: booking.id } }))
      .payments;

  await syncAs(owner, path);
  await pay({ answered: false });
  await payAfterSigningIn();
  expect(screen.getByText("Is this the same payment?")).toBeOnTheScreen();
  await tap("Cancel");
  expect(await screen.findByText(/has not been sent/)).toBeOnTheScreen();
  expect(await payments()).toHaveLength(1);

  jest.setSystemTime(new Date(2027, 5, 10, 17));
  await payAfterSigningIn();
  expect(await payments()).toHaveLength(2);
  expect(await stored()).not.toContain("recordPayment");
});

test("a live change fetches only what it can touch, and reaches the offline copy", async () => {
  await syncAs(owner, "/settings");
  await pass(45_000);
  const fetched = [];
  globalThis.fetch = (url, init) => {
    fetched.push(url.replace(/^.*?\/\/[^/]+/, "").replace(booking.id, "id"));
    return standIn.fetch(url, init);
  };
  await owner.api.call("editBooking", {
    params: { id: booking.id },
    body: {
      version: booking.version,
      startDate: "2027-08-07",
      endDate: "2027-08-14",
    },
  });
  await pass(25_000);
  expect(fetched.sort()).toEqual([
    "/agent-requests?limit=1",
    "/bookings?from=2027-06-01&to=2027-07-01",
    "/bookings?from=2027-08-01&to=2027-09-01",
    "/company",
    "/handovers?date=2027-06-05",
  ]);

  await setAirplaneMode(standIn, true);
  await launchApp(standIn, { path: "/day?date=2027-06-05" });
  expect(screen.getByText("No departures or returns")).toBeOnTheScreen();
});

test("a payment shows at once, even while another request hangs", async () => {
  await syncAs(owner, `/bookings/${booking.id}`);
  globalThis.fetch = (url, init) =>
    /agent-requests/.test(url)
      ? new Promise(() => {})
      : standIn.fetch(url, init);
  await addYacht(owner, { name: "Bonaca" });
  await pass();
  await tap("Record payment");
  await fill("Amount", "500");
  await tap(/^Save/);
  await pass();
  expect(screen.getByText(/^€500.00 paid of/)).toBeOnTheScreen();
});

test("an agent hears all of their operators, and has each one's copy offline", async () => {
  const other = await standIn.operator({ email: "other@example.com" });
  const bonaca = await addYacht(other, { name: "Bonaca" });
  const first = await standIn.agent(owner);
  const second = await standIn.agent(other);
  await syncAs(second, "/settings");
  const week = { startDate: "2027-06-12", endDate: "2027-06-19" };
  await book(owner, yacht, {
    ...week,
    agentLinkId: first.agentLinkId,
    clientName: "Rossi",
  });
  await book(other, bonaca, {
    ...week,
    agentLinkId: second.agentLinkId,
    clientName: "Weber",
  });
  await pass(25_000);
  expect(await stored()).toContain("Rossi");
  expect(await stored()).toContain("Weber");
});
