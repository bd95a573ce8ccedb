import { OFFLINE_MESSAGE } from "@yacht-charter/client";
import { addDays, dateIn } from "@yacht-charter/rules";
import {
  button,
  cutOff,
  expect,
  expectAccessible,
  screenshots,
  sheet,
  shown,
  tab,
  test,
  textbox,
} from "./support/index.ts";

const stored = (page) =>
  page.evaluate(() => Object.values(localStorage).join());

test("check 11: offline, cached data is shown and saving is disabled", async ({
  operator,
  openApp,
}) => {
  const today = dateIn(operator.company.timeZone, new Date().toISOString());
  const yacht = await operator.addYacht();
  const booking = await operator.book(yacht, {
    startDate: today,
    endDate: addDays(today, 7),
  });
  const page = await openApp(operator);
  const bar = page.getByRole("button", { name: /^Novak, confirmed/ });
  await expect(bar).toBeVisible();
  await expect.poll(() => stored(page)).toContain(booking.invoices[0].number);

  await test.step("airplane mode", async () => {
    await page.context().setOffline(true);
    await expect(shown(page, OFFLINE_MESSAGE)).toBeVisible();
    await expect(bar).toBeVisible();
    await page.context().setOffline(false);
    await expect(shown(page, OFFLINE_MESSAGE)).toBeHidden();
  });

  const reconnect = await cutOff(page);
  await test.step("a cold start with a signal but no server", async () => {
    await page.reload();
    await expect(shown(page, OFFLINE_MESSAGE)).toBeVisible();
    await expect(shown(page, /^Last updated /)).toBeVisible();
    await expectAccessible(page);
    await screenshots(page, "offline-calendar");
    await bar.click();
    await expect(shown(page, booking.invoices[0].number).first()).toBeVisible();
    await screenshots(page, "offline-booking");

    await button(page, "Back").click();
    await button(page, "Search").click();
    await page.getByRole("searchbox").fill("nov");
    await expect(button(page, /^Novak B-0001/)).toBeVisible();
    await expectAccessible(page);

    await button(page, "Back").click();
    await button(page, "Day list").click();
    await button(page, "Balance due").click();
    await expect(button(page, /^Aurora · Novak/)).toBeVisible();
    await expectAccessible(page);
    await button(page, "Returns").click();
    await expect(shown(page, "Nothing matches")).toBeVisible();

    await page.goto(`/app/?date=${addDays(today, 300)}`);
    await expect(shown(page, /not loaded/i).first()).toBeVisible();
    await screenshots(page, "offline-never-loaded");
  });

  await page.goto(
    `/app/bookings/new?yachtId=${yacht.id}&startDate=${addDays(today, 7)}&endDate=${addDays(today, 14)}&step=client`,
  );
  await textbox(page, "Client name").fill("Weber");
  await button(page, "Next").click();
  await expect(button(page, "Save")).toBeDisabled();
  await expect(shown(page, OFFLINE_MESSAGE)).toBeVisible();
  await screenshots(page, "offline-form");

  reconnect();
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Weber" })).toBeVisible();

  await test.step("signing out offline clears the device", async () => {
    await button(page, "Back").click();
    await tab(page, "Settings").click();
    await cutOff(page);
    await page.getByRole("button", { name: "Sign out" }).click();
    await page
      .getByRole("alertdialog")
      .getByRole("button", { name: "Sign out" })
      .click();
    await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
    await expect.poll(() => stored(page)).toBe("");
    await page.reload();
    await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  });
});

test("a payment whose reply was lost counts once after a reload, and an equal one is still taken", async ({
  operator,
  openApp,
}) => {
  const { id } = await operator.book(await operator.addYacht());
  const paid = async () => {
    const booking = await operator.api.call("getBooking", { params: { id } });
    return booking.payments.map(({ amount }) => amount);
  };
  const page = await openApp(operator, `/bookings/${id}`);
  const question = page.getByRole("alertdialog");

  async function enterPayment(answer?: string) {
    await button(page, "Record payment").last().click();
    await textbox(sheet(page), "Amount").fill("500");
    await button(sheet(page), /^Save/).click();
    if (answer) await button(question, answer).click();
  }

  await test.step("a sheet over a sheet is accessible", async () => {
    await button(page, "Record payment").last().click();
    await button(sheet(page), /^Date/).click();
    await expect(sheet(page, "Date")).toBeVisible();
    await expectAccessible(page);
    await button(sheet(page, "Date"), "Close").click();
    await button(sheet(page), "Close").click();
  });

  await page.route(
    "**/payments",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await enterPayment();
  await expect(shown(page, /^No answer came/)).toBeVisible();

  const asked: string[] = [];
  page.on("dialog", (dialog) => {
    asked.push(dialog.type());
    void dialog.accept();
  });
  await page.reload();
  expect(asked).toEqual(["beforeunload"]);

  await enterPayment();
  await expect(question).toContainText("Your payment of €500.00");
  await expectAccessible(page);
  await screenshots(page, "same-payment");
  await button(question, "Another payment").click();
  await expect(sheet(page)).toBeHidden();
  expect(await paid()).toEqual([500, 500]);

  await enterPayment("Same payment");
  await expect(sheet(page)).toBeHidden();
  expect(await paid()).toEqual([500, 500]);

  // Nothing is in doubt any more, so nothing is asked.
  await enterPayment();
  await expect(sheet(page)).toBeHidden();
  expect(await paid()).toEqual([500, 500, 500]);
});
