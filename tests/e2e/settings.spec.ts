import type { Page } from "@playwright/test";
import { newOperator } from "@yacht-charter/test-kit/people";
import {
  button,
  expect,
  expectAccessible,
  inventedEmail,
  screenshots,
  sheet,
  shown,
  signIn,
  tab,
  test,
  textbox,
} from "./support/index.ts";

const agree = (page: Page, label: string) =>
  button(page.getByRole("alertdialog"), label).click();

async function inspect(page: Page, name: string) {
  await expectAccessible(page);
  await screenshots(page, name);
}

test("an owner fills in company details and numbering, and the next invoice carries them", async ({
  operator,
  openApp,
}) => {
  const yacht = await operator.addYacht();
  const page = await openApp(operator, "/settings");
  await expect(shown(page, /Next is ADR-\d{4}-0001/)).toBeVisible();
  await inspect(page, "settings");

  await button(page, /Company details/).click();
  await textbox(page, "Address").fill("Obala 1\n21000 Split");
  await textbox(page, "IBAN").fill("HR12 1001 0051 8630 0016 1");
  await button(page, "Save").click();
  await expect(shown(page, "This is not a valid IBAN.")).toBeVisible();
  await inspect(page, "company");

  // What a colleague does while the form is open must survive its save.
  await operator.book(yacht);
  await operator.api.call("updateCompany", { body: { taxId: "HR123" } });
  await expect(shown(page, /currency cannot change/)).toBeVisible();
  await textbox(page, "IBAN").fill("HR12 1001 0051 8630 0016 0");
  await button(page, "Save").click();

  await button(page, /Invoice numbering/).click();
  await textbox(page, "Next number").fill("1");
  await button(page, "Save").click();
  await expect(shown(page, /can only be raised. It is now 2/)).toBeVisible();
  await textbox(page, "Invoice prefix").fill("SPL");
  await textbox(page, "Next number").fill("41");
  await page.getByRole("switch", { name: "Restart each year" }).click();
  await expect(shown(page, /^SPL-\d{4}-0041$/)).toBeVisible();
  await expect(shown(page, /Then SPL-\d{4}-0001/)).toBeVisible();
  await inspect(page, "numbering");
  await button(page, "Save").click();
  await agree(page, "Raise number");
  await expect(shown(page, /Next is SPL-\d{4}-0041/)).toBeVisible();

  const { invoices } = await operator.book(yacht, {
    startDate: "2027-07-03",
    endDate: "2027-07-10",
  });
  expect(invoices[0]).toMatchObject({
    number: expect.stringMatching(/^SPL-\d{4}-0041$/),
    snapshot: { seller: { iban: "HR1210010051863000160", taxId: "HR123" } },
  });
});

test("a member joins by the mail's link, is promoted live, and is shut out when removed", async ({
  operator,
  site,
  openApp,
}) => {
  const email = `bookkeeping.and.reservations.${inventedEmail()}`;
  const owner = await openApp(operator, "/settings/members");
  await button(owner, "Invite member").click();
  await textbox(owner, "Email").fill(email);
  await inspect(owner, "invite");
  await button(owner, "Send invitation").click();
  const row = button(owner, new RegExp(email));
  await expect(row).toContainText("Invited");
  await inspect(owner, "members");

  const mail = await site.mailbox.take(email, /invites you/);
  const staff = await openApp(
    null,
    /\/invitation\S+/.exec(mail.text ?? "")?.[0],
  );
  await inspect(staff, "invitation");
  await button(staff, "Continue").click();
  await expect(textbox(staff, "Email")).toHaveValue(email);
  await button(staff, "Send code").click();
  const { subject = "" } = await site.mailbox.take(email, /^\d{6} /);
  await textbox(staff, "Code").fill(subject.slice(0, 6));
  await expect(row).toContainText("Active");

  await tab(staff, "Settings").click();
  await expect(button(staff, /Company details/)).toBeVisible();
  await expect(button(staff, /Members|Delete company/)).toHaveCount(0);
  await row.click();
  await screenshots(owner, "member-menu");
  await button(sheet(owner), /Make owner/).click();
  await agree(owner, "Make owner");
  await expect(button(staff, /Members/)).toBeVisible();

  await row.click();
  await button(sheet(owner), /Remove/).click();
  await agree(owner, "Remove");
  await expect(row).toHaveCount(0);
  await expect(button(staff, "Create company")).toBeVisible();
});

test("a last owner switches between roles, deletes the company, and then the account", async ({
  operator,
  site,
  openApp,
}) => {
  const principal = await newOperator(site, {
    name: "Aegean Blue Yachting and Crewed Charter Holidays",
  });
  const page = await openApp(operator, "/settings");
  await principal.api.call("inviteAgent", {
    body: { email: operator.email, defaultCommissionPct: 10 },
  });
  await page.goto(`/app/invitation?email=${operator.email}`);
  await expect(button(page, /Aegean Blue/)).toBeVisible();
  await inspect(page, "invitation-accepted");
  await button(page, /Aegean Blue/).click();
  await expect(tab(page, "Fleets")).toBeVisible();
  await tab(page, "Settings").click();
  await expect(button(page, /Company details/)).toHaveCount(0);
  await inspect(page, "settings-agent");

  await button(page, /Delete my account/).click();
  await button(page, "Delete my account").click();
  await agree(page, "Delete");
  await expect(
    shown(page, /You are the only owner of Adria Sails/),
  ).toBeVisible();
  await inspect(page, "delete-account");
  await button(page, "Back").click();

  await button(page, /Switch company/).click();
  await button(sheet(page), /Adria Sails/).click();
  await expect(tab(page, "Invoices")).toBeVisible();
  await tab(page, "Settings").click();
  await button(page, /Delete company/).click();
  await button(page, /Export your records first/).click();
  await expect(page).toHaveURL(/settings\/export/);
  await button(page, "Back").click();
  await textbox(page, "Company name").fill("Adria");
  await button(page, "Delete for good").click();
  await expect(textbox(page, "Company name")).toHaveAttribute(
    "aria-invalid",
    "true",
  );
  await inspect(page, "delete-company");
  await textbox(page, "Company name").fill("Adria Sails");
  await button(page, "Delete for good").click();

  await expect(tab(page, "Fleets")).toBeVisible();
  await tab(page, "Settings").click();
  await button(page, /Delete my account/).click();
  await button(page, "Delete my account").click();
  await agree(page, "Delete");
  await expect(button(page, "Send code")).toBeVisible();
  const returning = await signIn(site, operator.email);
  expect((await returning.api.call("getMe")).companies).toEqual([]);
});
