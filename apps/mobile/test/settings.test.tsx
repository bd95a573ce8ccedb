import { expect, test } from "@jest/globals";
import {
  fill,
  launchApp,
  pass,
  screen,
  setAirplaneMode,
  StandIn,
  tap,
} from "./support";

test("staff edit company details but not the bank's, cannot save offline, and leave", async () => {
  const standIn = new StandIn();
  const owner = await standIn.operator();
  await launchApp(standIn, {
    as: await standIn.staff(owner),
    path: "/settings",
  });
  expect(screen.queryByText(/^(Members|Delete company)$/)).toBeNull();

  await tap(/Invoice numbering/);
  await fill("Invoice prefix", "SPL");
  await screen.findByText(/^SPL-\d{4}-0001$/);
  await tap("Save");
  await tap(/Company details/);
  expect(await screen.findByLabelText("IBAN")).toHaveProp("readOnly", true);
  await fill("Company name", "Split Sails");
  await setAirplaneMode(standIn, true);
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  await setAirplaneMode(standIn, false);
  await tap("Save");
  await pass();
  expect(await owner.api.call("getCompany")).toMatchObject({
    name: "Split Sails",
    invoicePrefix: "SPL",
  });

  await tap(/Leave company/);
  await screen.findByText("Leave Split Sails?");
  await tap("Leave");
  await screen.findByRole("button", { name: "Create company" });
});

test("an invitation outlasts a failed mail, and its owner hands the company over", async () => {
  const standIn = new StandIn();
  const owner = await standIn.operator();
  await launchApp(standIn, { as: owner, path: "/settings" });
  await tap(/Members/);
  standIn.setMailFails(true);
  await tap("Invite member");
  await fill("Email", "ana@example.com");
  await tap("Owner");
  await tap("Send invitation");
  await screen.findByText(/^Email not sent, try again/);

  standIn.setMailFails(false);
  await tap(/ana@example.com/);
  await tap(/Send invitation again/);
  await screen.findByText("Invitation sent to ana@example.com");
  await tap(/owner@example.com/);
  expect(
    await screen.findByRole("button", { name: /Make staff/ }),
  ).toBeDisabled();

  standIn.signIn("ana@example.com");
  await tap(/Make staff/);
  await tap("Make staff");
  await screen.findByText("Staff");
  expect(screen.queryByText("Members")).toBeNull();
});

test("someone else's invitation offers a change of account", async () => {
  const standIn = new StandIn();
  await launchApp(standIn, {
    as: await standIn.operator(),
    path: "/invitation?email=ana%40example.com",
  });
  await screen.findByText(/signed in as owner@example.com/);
  await tap("Sign out and continue");
  expect(await screen.findByLabelText("Email")).toHaveDisplayValue(
    "ana@example.com",
  );
});

test("an owner deletes their only company, and then their account", async () => {
  const standIn = new StandIn();
  await launchApp(standIn, { as: await standIn.operator(), path: "/settings" });
  await tap(/Delete company/);
  await fill("Company name", "Adriatic Sails");
  await tap("Delete for good");
  await screen.findByRole("button", { name: "Create company" });

  await tap("Delete my account");
  await screen.findByText(/signed out on every device/);
  await tap("Delete my account");
  await tap("Delete");
  await screen.findByRole("button", { name: "Send code" });
  expect(standIn.store).toMatchObject({ tenants: [], users: [] });
});
