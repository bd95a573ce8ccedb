import { addDays, formatDate, weeksFrom } from "@yacht-charter/rules";
import { newAgent } from "@yacht-charter/test-kit/agents";
import { newOperator } from "@yacht-charter/test-kit/people";
import { readFile } from "node:fs/promises";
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

// An agent cannot request the past, so these dates move with the clock.
const NEXT_JUNE = `${new Date().getFullYear() + 1}-06-01`;
const week = (index: number) => weeksFrom(addDays(NEXT_JUNE, 7 * index));

test("check 8: an agent sees Booked, and no client's name", async ({
  operator,
  site,
  openApp,
}) => {
  const yacht = await operator.addYacht();
  await operator.book(yacht, { ...week(0), clientName: "Secret Client" });
  await operator.book(yacht, {
    ...week(1),
    status: "option",
    clientName: "Secret Option",
  });
  const agent = await newAgent(site, operator);

  const page = await openApp(agent, `/?date=${NEXT_JUNE}`);
  const bar = (name: RegExp) => page.getByRole("img", { name });
  await expect(bar(/^Booked, Aurora, 1 – 8 Jun/)).toHaveText("Booked");
  await expect(bar(/^Option, Aurora, 8 – 15 Jun/)).toHaveText("Option");
  await screenshots(page, "agent-availability");
  expect(await page.content()).not.toContain("Secret");

  await operator.api.call("revokeAgent", {
    params: { id: agent.agentLinkId },
  });
  await expect(page).toHaveURL(/create-company/);
  await expect(page.getByText("Aurora")).toHaveCount(0);
});

test("check 10: an invited agent's performance, from the invitation to the payout and the statement", async ({
  operator,
  site,
  openApp,
}) => {
  const yacht = await operator.addYacht();
  const email = inventedEmail();
  const page = await openApp(operator, "/agents");
  await screenshots(page, "agents-empty");
  await button(page, "Invite an agent").click();
  await textbox(page, "Email").fill(email);
  await textbox(page, "Name").fill("Blue Horizon");
  await textbox(page, "Default commission").fill("10");
  await screenshots(page, "agent-invite");
  await expectAccessible(page);
  await button(page, "Send invitation").click();
  await button(page, /^Blue Horizon.*Invited/).click();
  await expect(shown(page, "Nothing confirmed in these 12")).toBeVisible();
  await screenshots(page, "performance-empty");

  const agent = await signIn(site, email);
  const { agentLinkId } = (await agent.api.call("getMe")).companies[0];
  const sell = (index, clientName, basePrice, more = {}) =>
    operator.book(yacht, {
      ...week(index),
      ...{ clientName, basePrice, agentLinkId, discountPct: 0, ...more },
    });
  const { confirmedOn } = await sell(0, "Novak", 9000);
  await sell(1, "Weber", 6000);
  await sell(2, "Rossi", 5000, { status: "option" });
  await sell(3, "Direct", 5000, { agentLinkId: null });

  await expect(
    button(page, /^Booked value: €15,000\. Rank 1 of 1 · 75% of the fleet/),
  ).toBeVisible();
  await expect(button(page, "Bookings: 2")).toBeVisible();
  await expect(button(page, "Commission: €1,500")).toBeVisible();
  await expect(button(page, "Still owed: €1,500")).toBeVisible();
  const chart = await page.getByTestId("month-bars").boundingBox();
  expect(chart.width).toBeGreaterThan(280);
  expect(chart.height).toBeGreaterThan(150);

  const month = `${formatDate(confirmedOn, "MMMM yyyy")}: €15,000, 2 bookings`;
  await button(page, month).click();
  await expect(shown(page, month)).toBeVisible();
  await expect(
    button(page, /^Weber.*Confirmed .*€600.00 commission/),
  ).toHaveCount(2);
  await screenshots(page, "performance");
  await expectAccessible(page);

  await button(page, "Open options: 1").click();
  await expect(shown(page, "The options held right now")).toBeVisible();
  await expect(button(page, /^Rossi/)).toBeVisible();
  await screenshots(page, "figure");
  await expectAccessible(page);
  await button(page, "Back").click();

  await button(page, "Record payout").click();
  await textbox(page, "Amount").fill("1000,50");
  await screenshots(page, "payout");
  await button(page, "Save payout").click();
  await expect(button(page, "Still owed: €499.50")).toBeVisible();

  await button(page, "Statement").click();
  await screenshots(page, "statement");
  const download = page.waitForEvent("download");
  await button(page, "Share CSV").click();
  const csv = await readFile(await (await download).path(), "utf8");
  expect(csv).toMatch(/Novak.*,9000,10,900,.*Weber.*Payout.*1000\.5/s);
  await button(sheet(page), "Close").click();

  await button(page, "Back").click();
  await expect(
    button(
      page,
      /^1 Blue Horizon €15,000 2 bookings · 75% Active €499.50 owed/,
    ),
  ).toBeVisible();
  await expectAccessible(page);
});

test("an agent with two operators finds a week, requests it and checks their commission", async ({
  operator: adria,
  site,
  openApp,
}) => {
  const solent = await newOperator(site, {
    name: "Solent Yachts",
    currency: "GBP",
  });
  const { email, agentLinkId } = await newAgent(site, adria);
  await adria.book(await adria.addYacht(), { agentLinkId });
  await solent.addYacht({ name: "Bonaca", base: "Cowes", weeklyPrice: 4000 });
  const agent = await newAgent(site, solent, {
    email,
    defaultCommissionPct: 15,
  });
  const office = await openApp(solent, "/agents");

  const page = await openApp(agent, "/fleets");
  await expect(button(page, /^Aurora.*€5,600/)).toBeVisible();
  await screenshots(page, "fleets");
  await expectAccessible(page);
  await button(page, /^Aurora/).click();
  await expect(button(page, /Free.*Request.*€5,600$/).first()).toBeVisible();

  await tab(page, "Availability").click();
  await button(page, /^Free between/).click();
  await button(sheet(page), "Close").click();
  await button(page, "2 weeks").click();
  await expect(button(page, /^Aurora.*€11,200/)).toBeVisible();
  await button(page, "Solent Yachts").click();
  await expect(button(page, /^Bonaca.*£8,000/)).toBeVisible();
  await screenshots(page, "agent-free-between");
  await button(page, "Adria Sails").click();
  await button(page, "Back").click();

  await tab(page, "Fleets").click();
  await button(page, /^Bonaca.*£4,000/).click();
  await expect(page).toHaveURL(/\/yachts\/[\w-]+$/);
  await button(page, /Free.*Request.*£4,000$/)
    .nth(2)
    .click();
  await textbox(page, "Client name").fill("Rossi");
  await expect(shown(page, "£4,000.00")).toBeInViewport();
  await screenshots(page, "request");
  await expectAccessible(page);
  await button(page, "Send request").click();
  await expect(
    shown(page, /^Solent Yachts can confirm.*Europe.Zagreb/),
  ).toBeVisible();
  await screenshots(page, "agent-booking");
  await expectAccessible(page);

  await expect(tab(office, /^Agents.*1/)).toBeVisible();
  await screenshots(office, "agents");
  await button(office, /^Rossi/).click();
  await button(office, "Confirm option").click();
  await button(office.getByRole("alertdialog"), "Confirm").click();
  await expect(shown(page, /^Confirmed$/)).toBeVisible();

  await button(page, "Back").click();
  // Behind these weeks lies the list of fleets, not the other operator's yacht.
  await button(page, "Back").click();
  await expect(page.getByRole("heading", { name: "Fleets" })).toBeVisible();
  await tab(page, "My bookings").click();
  await expect(button(page, /^Rossi.*£600.00 commission/s)).toBeVisible();
  await expect(button(page, /^Solent Yachts.*£600.00/)).toBeVisible();
  await screenshots(page, "my-bookings");
  await expectAccessible(page);
  await button(page, /^Adria Sails.*€900.00/).click();
  await expect(button(page, "Booked value: €9,000")).toBeVisible();
  await expect(button(page, "Statement")).toBeVisible();
  await expect(button(page, /Record payout|Fleet share/)).toHaveCount(0);
  await screenshots(page, "own-performance");

  // The mail is from Solent Yachts, and the app was left at Adria Sails.
  const mail = await site.mailbox.take(email, /^Request confirmed: Bonaca/);
  await page.goto(/http\S+/.exec(mail.text)[0]);
  await expect(shown(page, "£600.00")).toBeVisible();
});
