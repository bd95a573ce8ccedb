import { expect, test } from "@jest/globals";
import {
  device,
  fill,
  launchApp,
  pass,
  screen,
  StandIn,
  storedValues,
  tap,
} from "./support";

async function signInWithCode(standIn, email) {
  await fill("Email", email);
  await tap("Send code");
  await screen.findByText(/code .*to |code for/);
  await fill("Code", standIn.lastCode(email));
}

test("a new operator signs in, creates a company, and is still signed in after a restart", async () => {
  const standIn = new StandIn();
  await launchApp(standIn, { path: "/invoices" });
  await signInWithCode(standIn, "ana@example.com");

  await fill("Company name", "Adriatic Sails");
  await fill("Tax rate", "12,5");
  await tap(/^Currency/);
  await fill("Search", "turkish");
  await tap(/TRY/);
  await tap("Create company");
  await screen.findByRole("tab", { name: "Calendar" });
  expect(
    await standIn.signIn("ana@example.com").api.call("getCompany"),
  ).toMatchObject({ currency: "TRY", taxRatePct: 12.5 });

  await pass(2000);
  const { refreshToken } = JSON.parse([...device.keychain.values()][0]);
  expect((await storedValues()).join()).not.toContain(refreshToken);

  standIn.expireAccessTokens();
  await launchApp(standIn, { path: "/invoices" });
  expect(
    screen.getByRole("tab", { name: "Invoices", selected: true }),
  ).toBeOnTheScreen();
});

test("an invited agent starts at their fleets", async () => {
  const standIn = new StandIn();
  const { email } = await standIn.agent(await standIn.operator());
  await launchApp(standIn, { path: "/invoices" });
  await signInWithCode(standIn, email);
  expect(
    await screen.findByRole("tab", { name: "Fleets", selected: true }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("tab", { name: "Invoices" })).toBeNull();
});
