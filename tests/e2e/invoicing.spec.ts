import { lacksPoppler } from "@yacht-charter/test-kit/poppler";
import { addDays, dateIn } from "@yacht-charter/rules";
import { newAgent } from "@yacht-charter/test-kit/agents";
import { execFileSync } from "node:child_process";
import { readFile } from "node:fs/promises";
import {
  button,
  expect,
  expectAccessible,
  inventedEmail,
  screenshots,
  sheet,
  shown,
  tab,
  test,
  textbox,
} from "./support/index.ts";

const today = () => dateIn("Europe/Zagreb", new Date().toISOString());
const weekIn = (days) => ({
  startDate: addDays(today(), days),
  endDate: addDays(today(), days + 7),
});
/** An invoice's row, by the end of its number. */
const row = (page, seq) =>
  button(page, new RegExp(`ADR-\\d{4}-${seq}`)).first();

/** Fills the open sheet's fields by label, and presses its button. */
async function send(page, label, fields = {}) {
  for (const [name, value] of Object.entries<string>(fields))
    await textbox(sheet(page), name).fill(value);
  await button(sheet(page), label).click();
}

async function save(page, label, fields = {}) {
  await send(page, label, fields);
  await expect(sheet(page)).toHaveCount(0);
}

async function more(page, action) {
  await button(page, "More actions").click();
  await button(sheet(page), action).click();
}

test("check 5: invoice cap", async ({ operator, openApp }) => {
  const booking = await operator.book(await operator.addYacht());
  const page = await openApp(operator, `/bookings/${booking.id}`);
  await button(page, "Add invoice").click();
  await send(page, "Issue invoice", { Amount: "5000" });
  await expect(sheet(page).getByRole("alert")).toContainText(
    "€4,500.00 is left to invoice",
  );
  await expectAccessible(page);
  await screenshots(page, "add-invoice");

  await save(page, "Issue invoice", { Amount: "4500" });
  await expect(row(page, "0002")).toContainText("€4,500.00");
  await expect(button(page, "Invoice the balance")).toHaveCount(0);
});

test("checks 6 and 7: a partial payment shows on a second device, and an overpayment is refused", async ({
  operator,
  openApp,
}) => {
  const booking = await operator.book(await operator.addYacht());
  const page = await openApp(operator, `/bookings/${booking.id}`);
  const second = await openApp(operator, `/invoices/${booking.invoices[0].id}`);
  await button(second, "Record payment").click();
  await textbox(second, "Amount").fill("3000");

  await button(page, "Record payment").click();
  await expect(textbox(page, "Amount")).toHaveValue("4500");
  await save(page, "Save payment", { Amount: "2000" });
  await expect(row(page, "0001")).toContainText("Partial");

  // The open form learns the new balance, and keeps what was typed.
  await expect(shown(second, "Balance €2,500.00")).toBeVisible();
  await expect(textbox(second, "Amount")).toHaveValue("3000");
  await send(second, "Save payment");
  await expect(sheet(second).getByRole("alert")).toHaveText(
    "This is more than the invoice's balance of €2,500.00.",
  );
  await expectAccessible(second);
  await button(sheet(second), "Close").click();
  await button(second, "Discard").click();
  await expect(shown(second, /^Partial$/)).toBeVisible();
  await expect(shown(second, "€2,000.00 paid of €4,500.00")).toBeVisible();
});

test("a bookkeeper reverses a mistyped payment, credits, refunds and voids", async ({
  operator,
  site,
  openApp,
}) => {
  const { agentLinkId } = await newAgent(site, operator, {
    name: "Blue Horizon",
    defaultCommissionPct: 10,
  });
  const booking = await operator.book(await operator.addYacht(), {
    ...weekIn(90),
    agentLinkId,
    basePrice: 8760,
    discountPct: 0,
    extras: [{ label: "Transit log", amount: 240, payAtBase: true }],
  });
  const page = await openApp(operator, `/bookings/${booking.id}`);
  await page.getByRole("switch", { name: "Leave extras for the base" }).click();
  await screenshots(page, "balance-offer");
  await button(page, "Invoice the balance").click();
  await expect(row(page, "0002")).toContainText("€4,260.00");
  await button(page, "Add invoice").click();
  await button(page, "For extras").click();
  await page.getByRole("switch", { name: "Transit log" }).click();
  await screenshots(page, "extras");
  await save(page, "Issue invoice");
  await expect(row(page, "0003")).toContainText("€240.00");

  await row(page, "0001").click();
  await button(page, "Record payment").click();
  await save(page, "Save payment", { Amount: "450", Reference: "Stmt 12" });
  await button(page, /^Payment, /).click();
  await screenshots(page, "entry");
  await send(page, "Correct");
  await send(page, "Reverse payment");
  await expect(textbox(page, "Reference")).toHaveValue("Stmt 12");
  await screenshots(page, "correction");
  await save(page, "Save payment", { Amount: "540" });
  await expect(shown(page, "€540.00 paid of €4,500.00")).toBeVisible();
  await button(page, /^Payment, /)
    .last()
    .click();
  await send(page, "Reverse payment");
  await save(page, "Reverse payment", { Reason: "Another client's" });
  await expect(shown(page, "€0.00 paid of €4,500.00")).toBeVisible();

  await button(page, "Record payment").click();
  await page.getByRole("switch", { name: /Agent kept/ }).click();
  await expect(textbox(page, "Amount")).toHaveValue("3600");
  await screenshots(page, "payment");
  await save(page, "Save payment");
  await expect(shown(page, "€900.00 kept by the agent")).toBeVisible();

  await more(page, /^Credit invoice/);
  await textbox(page, "Amount").fill("300");
  await expect(sheet(page)).toContainText("Owed back to the client€300.00");
  await screenshots(page, "credit");
  await save(page, "Issue credit note", { Reason: "Broken fridge" });
  await expect(shown(page, "Owed back to the client")).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, "owed-back");
  await button(page, "Record refund").click();
  await save(page, "Save refund");
  await expect(shown(page, "Paid in full")).toBeVisible();
  await button(page, /^Booking B-0001/).scrollIntoViewIfNeeded();
  await screenshots(page, "trail");

  await button(page, /^Booking B-0001/).click();
  await row(page, "0003").click();
  await more(page, /^Void invoice/);
  await save(page, "Void invoice", { Reason: "Paid in cash at the base" });
  await expect(shown(page, `Voided by ${operator.email}`)).toBeVisible();
  await screenshots(page, "void");
  await button(page, "Back").click();
  await button(page, "Invoice the balance").scrollIntoViewIfNeeded();
  await screenshots(page, "booking");
  expect(
    await operator.api.call("getBooking", { params: { id: booking.id } }),
  ).toMatchObject({
    total: 8700,
    paidAmount: 4200,
    uninvoicedAmount: 240,
    payouts: [{ amount: 900 }],
  });

  await operator.api.call("cancelBooking", {
    params: { id: booking.id },
    body: {},
  });
  await button(page, /^Credit ADR-\d{4}-0001$/).scrollIntoViewIfNeeded();
  await screenshots(page, "cancelled");
  await button(page, /^Credit ADR-\d{4}-0001$/).click();
  await save(page, "Issue credit note", { Amount: "3200" });
  await button(page, "Record refund").click();
  await save(page, "Save refund");
  await expect(shown(page, "€1,000.00 was paid and is kept")).toBeVisible();

  await page.goto("/app/invoices");
  await button(page, "Export").click();
  await button(page, /^Q\d \d{4}$/)
    .last()
    .click();
  const download = page.waitForEvent("download");
  await button(page, /^Payments/).click();
  const [headings, ...rows] = (
    await readFile(await (await download).path(), "utf8")
  )
    .trim()
    .split("\r\n")
    .map((line) => line.split(","));
  // The mistakes and their reversals, the payment less commission, and the refunds.
  expect(
    rows.map((cells) => Number(cells[headings.indexOf("received")])),
  ).toEqual([0, 0, 0, 0, 3600, -300, -3200]);
});

test("the Invoices tab leads from what is overdue to its PDF and a reminder", async ({
  operator,
  site,
  openApp,
}) => {
  const yacht = await operator.addYacht();
  const clientEmail = inventedEmail();
  const late = await operator.book(yacht, {
    ...weekIn(100),
    clientName: "Đurđica Čačić",
    clientEmail,
    clientPhone: "+385 98 555 0110",
  });
  await operator.api.call("createInvoice", {
    body: { bookingId: late.id, amount: 1250.5, dueDate: addDays(today(), -3) },
  });
  await operator.book(yacht, {
    ...weekIn(20),
    clientName: "Maximiliane von Hohenberg-Lindqvist and family",
    basePrice: 2_750_000,
  });
  const page = await openApp(operator);
  await tab(page, "Invoices").click();
  await expect(shown(page, "1 invoice past the due date")).toBeVisible();
  await expect(row(page, "0002")).toContainText("3 days overdue");
  await expectAccessible(page);
  await screenshots(page, "overdue");
  await button(page, "To invoice · 1").click();
  await expect(button(page, /^Maximiliane/)).toContainText("of €2,475,000.00");
  await screenshots(page, "to-invoice");
  await button(page, "All").click();
  await screenshots(page, "all");
  await page.getByLabel("Search number").fill("durdica");
  await expect(shown(page, "€5,750.50").last()).toBeVisible();
  await expect(button(page, /^Maximiliane/)).toHaveCount(0);

  await row(page, "0002").click();
  const downloading = page.waitForEvent("download");
  await screenshots(page, "invoice");
  await button(page, "Share PDF").click();
  const pdf = await downloading;
  expect(pdf.suggestedFilename()).toMatch(/^ADR-\d{4}-0002\.pdf$/);
  test.skip(lacksPoppler, "poppler is not installed");
  expect(String(execFileSync("pdftotext", [await pdf.path(), "-"]))).toMatch(
    /Đurđica Čačić.*€1,250\.50/s,
  );

  await button(page, "Send reminder").click();
  await expect(textbox(page, "To")).toHaveValue(clientEmail);
  site.mailbox.behaviour = "refuse";
  await send(page, "Send email");
  await expect(shown(page, "Email not sent, try again."))
    .toBeVisible()
    .finally(() => (site.mailbox.behaviour = "accept"));
  await screenshots(page, "email");
  await save(page, "Send email");
  const mail = await site.mailbox.take(clientEmail, /^Reminder/);
  expect(mail.attachments).toHaveLength(1);
  await expect(shown(page, `${clientEmail} ·`)).toBeVisible();
  await screenshots(page, "chased");
  await button(page, "Back").click();
  await expect(row(page, "0002")).toContainText("Reminded");
});
