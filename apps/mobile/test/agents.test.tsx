import { expect, jest, test } from "@jest/globals";
import {
  addYacht,
  device,
  fill,
  launchApp,
  pass,
  screen,
  setAirplaneMode,
  StandIn,
  tap,
} from "./support";

const NOW = "2027-03-10T09:00:00.000Z";

async function agency() {
  jest.useFakeTimers({ now: new Date(NOW) });
  const standIn = new StandIn();
  const owner = await standIn.operator();
  const yacht = await addYacht(owner);
  const agent = await standIn.agent(owner, { defaultCommissionPct: 10 });
  const book = (day, clientName, basePrice, agentLinkId = agent.agentLinkId) =>
    owner.api.call("createBooking", {
      body: {
        ...{ yachtId: yacht.id, status: "confirmed", guests: 4 },
        ...{ startDate: `2027-06-${day}`, endDate: `2027-06-${day + 7}` },
        ...{ clientName, basePrice, agentLinkId },
      },
    });
  return { standIn, owner, yacht, agent, book };
}

const button = (name) => screen.findByRole("button", { name });

test("check 10: an operator reads an agent's figures, pays out, reverses it and shares the statement", async () => {
  const { standIn, owner, book } = await agency();
  standIn.setNow("2026-12-05T09:00:00.000Z");
  await book(10, "Novak", 9000);
  standIn.setNow(NOW);
  await book(17, "Weber", 6000);

  await launchApp(standIn, { as: owner, path: "/agents" });
  await tap("Blue Water Travel");
  await button(/^Booked value: €15,000/);
  await button("Commission: €1,500");
  await tap("2027");
  await button("Commission: €600");
  await button("Still owed in all: €1,500");
  expect(screen.queryByText("Novak")).toBeNull();
  await tap("December 2026: €9,000, 1 booking");
  await screen.findByText("Novak");

  await tap("Record payout");
  await fill("Amount", "2000");
  await screen.findByText(/The agent will owe you €500.00/);
  await tap("Save payout");
  await tap("Agent owes in all: €500");
  await screen.findByText("€1,500 commission − €2,000 paid out");
  await tap("Payouts");
  await tap("€2,000.00");
  await tap("Reverse payout");
  await fill("Reason", "Mistyped");
  await tap("Reverse payout");
  await screen.findByText("Reversal");
  await tap("Back");

  await tap("Statement");
  await tap("Share PDF");
  await pass();
  expect(device.shared).toMatchObject([{ mimeType: "application/pdf" }]);
  await tap("Close");

  await setAirplaneMode(standIn, true);
  await button("Still owed in all: €1,500");
  expect(await button("Record payout")).toBeDisabled();
});

test("an invitation whose mail failed stays, is sent again, and is edited and withdrawn", async () => {
  const { standIn, owner } = await agency();
  standIn.setMailFails(true);
  await launchApp(standIn, { as: owner, path: "/agents/invite" });
  await fill("Email", owner.email);
  await fill("Default commission", "12,5");
  await tap("Send invitation");
  await screen.findByText(/belongs to a member/);
  await fill("Email", "new@example.com");
  await tap("Send invitation");
  await screen.findByText("Email not sent, try again.");

  standIn.setMailFails(false);
  await tap("Send invitation again");
  await screen.findByText("Not accepted yet");
  expect(standIn.store.outbox.at(-1).to).toBe("new@example.com");

  await tap("More actions");
  await tap(/^Edit agent/);
  await fill("Name", "Blue Horizon");
  await tap("Save");
  await screen.findByRole("heading", { name: "Blue Horizon" });
  await tap("More actions");
  await tap(/Withdraw invitation/);
  await tap("Withdraw");
  await button("Invite again");
  const { items } = await owner.api.call("listAgents");
  expect(items).toContainEqual(
    expect.objectContaining({ status: "revoked", defaultCommissionPct: 12.5 }),
  );
});

test("an agent is told that dates are taken but not by whom, requests others, and withdraws", async () => {
  const { standIn, owner, yacht, agent, book } = await agency();
  await book(19, "Secret Client", 9000, null);
  await launchApp(standIn, {
    as: agent,
    path: `/request?yachtId=${yacht.id}&startDate=2027-06-12&endDate=2027-06-26`,
  });
  await screen.findByText(/Clashes with a booking/);
  expect(screen.queryByText(/Secret/)).toBeNull();

  await tap("1 week");
  await fill("Client name", "Rossi");
  await tap("Send request");
  await screen.findByText("€560.00");
  expect((await owner.api.call("listAgentRequests")).count).toBe(1);

  await tap("Withdraw");
  await screen.findByText("Withdraw this option?");
  await tap("Withdraw");
  await screen.findByText("This booking is cancelled");
  expect((await owner.api.call("listAgentRequests")).count).toBe(0);

  await tap("Request again");
  await tap("Send request");
  await screen.findByText("The yacht is held for your client");
  expect((await owner.api.call("listAgentRequests")).items).toMatchObject([
    { clientName: "Rossi", startDate: "2027-06-12", endDate: "2027-06-19" },
  ]);
});

test("an agent opens a yacht's weeks from Fleets, and their commission from My bookings", async () => {
  const { standIn, owner, yacht, agent, book } = await agency();
  await book(10, "Novak", 9000);
  await owner.api.call("recordPayout", {
    params: { id: agent.agentLinkId },
    body: { amount: 1000, date: "2027-03-10" },
  });
  const app = await launchApp(standIn, { as: agent, path: "/fleets" });
  await tap("Aurora");
  await screen.findByRole("heading", { name: "Aurora" });
  expect(app.getPathname()).toBe(`/yachts/${yacht.id}`);

  await tap("My bookings", "tab");
  await screen.findByText(/€900.00 commission/);
  await tap("Options only");
  await screen.findByText("No open options");
  await tap("€900.00 earned");
  await button("You owe: €100");
  await button("Booked value: €9,000");
  expect(screen.queryByText(/Fleet share|Record payout|Rank/)).toBeNull();
});
