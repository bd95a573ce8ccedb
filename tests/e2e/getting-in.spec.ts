import {
  button,
  choose,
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

async function requestCode(page, { mailbox }, email) {
  await textbox(page, "Email").fill(email);
  await button(page, "Send code").click();
  await expect(
    shown(page, `We sent a 6-digit code to ${email}.`),
  ).toBeVisible();
  return (await mailbox.take(email, /^\d{6} /)).subject.slice(0, 6);
}

/** The sixth digit signs in. */
const enterCode = (page, code) => textbox(page, "Code").fill(code);

test("a new operator signs in with an emailed code and creates a company", async ({
  site,
  openApp,
}) => {
  const email = inventedEmail();
  const page = await openApp(null, "/invoices");
  await expect(page).toHaveURL(/\/sign-in$/);
  await screenshots(page, "sign-in");
  await textbox(page, "Email").fill("not an address");
  await button(page, "Send code").click();
  await expect(page.getByRole("alert")).toHaveText(/Enter an email address/);
  await expectAccessible(page);

  const code = await requestCode(page, site, email);
  await enterCode(page, code === "000000" ? "000001" : "000000");
  await expect(page.getByRole("alert")).toBeVisible();
  await screenshots(page, "sign-in-code");
  await enterCode(page, code);

  await button(page, "Create company").click();
  await expect(shown(page, "Fill this in.")).toBeVisible();
  await textbox(page, "Company name").fill("Jadran Čarter");
  await textbox(page, "Invoice prefix").fill("JAD");
  await textbox(page, "Tax rate").fill("12.500");
  await expect(shown(page, "Which do you mean?")).toBeVisible();
  await screenshots(page, "create-company");
  await button(page, "12.5").click();
  await choose(page, "Currency", "GBP");
  await button(page, "Time zone: Europe/Zagreb").click();
  await sheet(page).getByRole("searchbox").fill("athens");
  await expectAccessible(page);
  await button(page, "Europe/Athens").click();
  await expectAccessible(page);
  await button(page, "Create company").click();

  await expect(tab(page, "Calendar")).toHaveAttribute("aria-selected", "true");
  expect(
    await (await signIn(site, email)).api.call("getCompany"),
  ).toMatchObject({
    name: "Jadran Čarter",
    invoicePrefix: "JAD",
    currency: "GBP",
    taxRatePct: 12.5,
    timeZone: "Europe/Athens",
  });

  await page.goto("/app/no/such/page");
  await button(page, "Go to the start").click();
  await expect(tab(page, "Calendar")).toBeVisible();
});

test("an invited agent starts at their fleets", async ({
  site,
  operator,
  openApp,
}) => {
  const email = inventedEmail();
  await operator.api.call("inviteAgent", {
    body: { email, defaultCommissionPct: 10 },
  });
  const page = await openApp(null);
  await enterCode(page, await requestCode(page, site, email));
  await expect(page).toHaveURL(/\/fleets$/);
  await expect(page.getByRole("tab")).toHaveText([
    /Fleets/,
    /Availability/,
    /My bookings/,
    /Settings/,
  ]);
});
