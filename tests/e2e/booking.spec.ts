import {
  addDays,
  addMonths,
  dateIn,
  formatDate,
  formatRange,
  instantIn,
  monthOf,
  nextChangeover,
  weeksFrom,
} from "@yacht-charter/rules";
import {
  button,
  choose,
  expect,
  expectAccessible,
  inventedEmail,
  newOperator,
  screenshots,
  sheet,
  shown,
  tab,
  test,
  textbox,
} from "./support/index.ts";

const ZONE = "Europe/Zagreb";
// Next year, because only dates to come are offered as alternatives.
const YEAR = new Date().getFullYear() + 1;
const june = (day) => `${YEAR}-06-${String(day).padStart(2, "0")}`;
const WEEK = weeksFrom(nextChangeover(`${YEAR}-07-04`, 6));
const today = () => dateIn(ZONE, new Date().toISOString());

const EXTRAS = [
  { label: "Transit log", price: 250, preselected: true, payAtBase: true },
  { label: "Tourist tax", price: 1.33, unit: "person_night", taxRatePct: 0 },
  { label: "Skipper", price: 180, unit: "night", skipper: true },
];

const total = (page) => page.getByRole("status", { name: /^Total/ });
const day = (page, date) =>
  sheet(page).getByRole("button", {
    name: formatDate(date, "EEEE d MMMM yyyy"),
  });
const read = ({ api }, { id }) => api.call("getBooking", { params: { id } });

/** Taps the first night of the run of free nights that starts on this day. */
async function tapFreeDay(page, dayOfMonth) {
  await button(page, new RegExp(`^Aurora, free, ${dayOfMonth} Jun`)).click({
    position: { x: 4, y: 20 },
  });
}

/** Scrolls the date picker a month at a time, since it draws only what is near. */
async function scrollMonthsTo(page, date) {
  for (let at = monthOf(today()); at <= monthOf(date); at = addMonths(at, 1))
    await sheet(page)
      .getByRole("heading", { name: formatDate(`${at}-01`, "MMMM yyyy") })
      .evaluate((title) => title.scrollIntoView());
}

async function openedBooking(page, operator) {
  await page.waitForURL(/bookings\/[\da-f-]{36}$/);
  return read(operator, { id: page.url().slice(-36) });
}

// The job runs once a minute, so this option lapses while the other tests run.
let lapsing;
test.beforeAll(async ({ site }) => {
  const operator = await newOperator(site);
  const booking = await operator.book(await operator.addYacht(), {
    ...weeksFrom(june(1)),
    status: "option",
    optionExpiresAt: new Date(Date.now() + 3000).toISOString(),
  });
  lapsing = { operator, booking };
});

test("checks 2, 3 and 4: a booking gets its invoice, an overlap is refused, a changeover is not", async ({
  operator,
  openApp,
}) => {
  await operator.addYacht();
  const page = await openApp(operator, `/?date=${june(1)}`);

  await test.step("check 2", async () => {
    await tapFreeDay(page, 1);
    await expect(
      shown(page, "Aurora usually changes over on Saturday."),
    ).toHaveCount(formatDate(june(1), "EEE") === "Sat" ? 0 : 1);
    await button(page, "Next").click();
    await button(page, "Next").click();
    await expect(shown(page, "Enter the client's name.")).toBeVisible();
    await textbox(page, "Client name").fill("Novak");
    await expect(shown(page, "Enter the client's name.")).toBeHidden();
    await button(page, "Next").click();
    await button(page, "Confirmed").click();
    await textbox(page, "Base price").fill("10000");
    await textbox(page, "Discount").fill("10");
    await expect(total(page)).toContainText("€9,000.00");
    const dueDate = addDays(today(), 7);
    await expect(
      shown(
        page,
        `deposit invoice for €4,500.00, due ${formatDate(dueDate, "d MMM")}`,
      ),
    ).toBeVisible();
    await button(page, "Save").click();

    expect(await openedBooking(page, operator)).toMatchObject({
      startDate: june(1),
      endDate: june(8),
      total: 9000,
      invoices: [{ amount: 4500, dueDate, status: "issued" }],
    });
    await expect(button(page, /ADR-\d{4}-0001.*€4,500\.00/)).toBeVisible();
    await button(page, "Back").click();
    await expect(button(page, /^Novak, confirmed, Aurora/)).toHaveCSS(
      "background-color",
      "rgb(31, 93, 184)",
    );
  });

  await test.step("check 3", async () => {
    await tapFreeDay(page, 8);
    await button(page, /^Embark · 17:00/).click();
    await expect(day(page, june(5))).toHaveAccessibleName(/Booked/);
    await day(page, june(5)).click();
    await day(page, june(12)).click();
    await screenshots(page, "form-dates");
    await expectAccessible(page);
    await button(page, "Done").click();
    const clash = /Clashes with Novak \(B-0001\), confirmed, 1\W+8\sJun/;
    await expect(shown(page, clash)).toBeVisible();
    await expect(button(page, "Next")).toBeDisabled();

    await tab(page, "Client").click();
    await textbox(page, "Client name").fill("Rossi");
    await button(page, "Hold option").click();
    await expect(
      page.getByText("Not saved: the dates are taken"),
    ).toBeVisible();
    await expect(shown(page, clash)).toBeVisible();
  });

  await test.step("check 4", async () => {
    await button(page, /^Aurora, 8 – 15 Jun/).click();
    await button(page, "Next").click();
    await expect(textbox(page, "Client name")).toHaveValue("Rossi");
    await button(page, "Hold option").click();
    expect(await openedBooking(page, operator)).toMatchObject({
      reference: "B-0002",
      startDate: june(8),
      endDate: june(15),
    });
  });
});

test("five taps and a name hold an option, which is then extended, confirmed and cancelled", async ({
  operator,
  openApp,
}) => {
  await operator.addYacht();
  await operator.api.call("updateCompany", { body: { extras: EXTRAS } });
  const page = await openApp(operator, "/", {
    timezoneId: "America/Los_Angeles",
  });

  // As on a phone that is never idle.
  await page.addInitScript("requestIdleCallback = () => 1");
  await page.reload();
  await button(page, "Free between…").click();
  await scrollMonthsTo(page, june(1));
  await day(page, june(1)).click();
  await button(page, "8 guests").click();
  await button(page, /^Aurora/).click();
  await expect(textbox(page, "Client name")).toBeFocused();
  await page.keyboard.type("Đurđica Čačić");
  await button(page, "Hold option").click();
  const option = await openedBooking(page, operator);
  expect(option).toMatchObject({
    status: "option",
    clientName: "Đurđica Čačić",
    ...weeksFrom(june(1)),
    guests: 8,
    total: 5850,
    invoices: [{ status: "draft", amount: 5850 }],
  });
  await screenshots(page, "booking-option");

  await button(page, "Extend").click();
  await button(page, "+1 week").click();
  await screenshots(page, "booking-extend");
  await button(page, /^Time:/).click();
  await button(page, ":00").click();
  await button(page, "18:00").click();
  await button(page, "Done").click();
  await button(sheet(page), "Extend").click();
  await expect(shown(page, /^Expires .*, 18:00, Zagreb time$/)).toBeVisible();
  const { optionExpiresAt } = await read(operator, option);
  expect(optionExpiresAt).toBe(
    instantIn(ZONE, dateIn(ZONE, optionExpiresAt), "18:00"),
  );
  expect(optionExpiresAt > option.optionExpiresAt).toBe(true);

  await button(page, "Confirm option").click();
  await button(page.getByRole("alertdialog"), "Confirm").click();
  await expect(shown(page, "Option confirmed")).toBeVisible();
  const [deposit] = (await read(operator, option)).invoices;
  await operator.api.call("recordPayment", {
    body: {
      invoiceId: deposit.id,
      amount: 1000,
      date: today(),
      method: "cash",
    },
  });
  await expect(shown(page, "€1,000.00 paid of €5,850.00")).toBeVisible();
  await operator.api.call("createInvoice", {
    body: { bookingId: option.id, amount: 500, dueDate: addDays(today(), -2) },
  });
  await expect(shown(page, "€500.00 overdue")).toBeVisible();
  await screenshots(page, "booking-confirmed");
  await expectAccessible(page);

  await button(page, "More actions").click();
  await button(page, /Cancel booking/).click();
  await expect(page.getByText("€1,925.00 is credited")).toBeVisible();
  await page.getByRole("switch", { name: /cancellation fee/ }).click();
  await expect(page.getByText("€1,925.00 stays due")).toBeVisible();
  await button(page, "Client cancelled").click();
  await screenshots(page, "booking-cancel");
  await expectAccessible(page);
  await button(page, "Cancel booking").click();
  await expect(shown(page, "€1,000.00 paid of €2,925.00")).toBeVisible();
  expect(await read(operator, option)).toMatchObject({
    status: "cancelled",
    cancelReason: "Client cancelled",
    balanceDue: 1925,
  });
  await screenshots(page, "booking-cancelled");
});

test("a clash is resolved through another yacht, and every field is saved", async ({
  operator,
  openApp,
}) => {
  const aurora = await operator.addYacht();
  const helios = await operator.addYacht({
    name: "Helios",
    berths: 8,
    weeklyPrice: 5400,
  });
  await operator.addYacht({ name: "Fjaka", berths: 6 });
  await operator.api.call("updateCompany", { body: { extras: EXTRAS } });
  const agent = await operator.api.call("inviteAgent", {
    body: {
      email: inventedEmail(),
      name: "Blue Horizon",
      defaultCommissionPct: 15,
    },
  });
  const client = {
    clientName: "Đurđica Čačić-Vukmanović von Hohenberg",
    clientEmail: "durdica@example.com",
    clientPhone: "+385 91 555 0100",
  };
  await operator.book(aurora, { ...WEEK, ...client });
  const page = await openApp(
    operator,
    `/bookings/new?yachtId=${aurora.id}&startDate=${WEEK.startDate}&guests=8`,
  );

  await expect(button(page, /^Helios, same dates.*€5,400/)).toBeVisible();
  await expect(button(page, /^Fjaka/)).toBeHidden();
  await expect(
    button(
      page,
      new RegExp(`^Aurora, ${formatRange(weeksFrom(WEEK.endDate))}`),
    ),
  ).toBeVisible();
  await screenshots(page, "form-clash");
  await expectAccessible(page);
  await button(page, /^Helios, same dates/).click();
  await textbox(page, "To port").fill("Dubrovnik");
  await page.getByRole("switch", { name: "Skipper" }).click();
  await expect(shown(page, "leaving none for the skipper")).toBeVisible();
  await screenshots(page, "form-charter");
  await button(page, "Add Skipper, €1,260").click();
  await button(page, "Next").click();

  await textbox(page, "Client name").fill("cacic");
  await expect(button(page, /Čačić/)).toBeVisible();
  await screenshots(page, "form-client");
  await expectAccessible(page);
  await button(page, /Čačić/).click();
  await button(page, /^Nationality:/).click();
  await sheet(page).getByLabel("Search", { exact: true }).fill("croa");
  await button(page, "Croatia").click();
  await textbox(page, "Notes").fill("Arrives late");
  await button(page, "Add billing details").click();
  await textbox(page, "Billing name").fill("Čačić d.o.o.");
  await button(page, "Next").click();

  await button(page, "Add Tourist tax, €74.48").click();
  await button(page, "Add extra").click();
  await textbox(sheet(page), "Name").fill("Loyalty");
  await textbox(sheet(page), "Price").fill("-100");
  await button(page, "Done").click();
  await textbox(page, "Security deposit").fill("2500");
  await choose(page, "Agent", "Blue Horizon");
  await expect(textbox(page, "Commission")).toHaveValue("15");
  await screenshots(page, "form-price-end");
  await tab(page, "Charter").click();
  await button(page, "Fewer guests").click();
  await tab(page, "Price").click();
  await expect(total(page)).toContainText("€6,875.17");
  await screenshots(page, "form-price");
  await expectAccessible(page);
  await button(page, "Save").click();

  expect(await openedBooking(page, operator)).toMatchObject({
    ...WEEK,
    ...client,
    yachtId: helios.id,
    embarkPort: "Split",
    disembarkPort: "Dubrovnik",
    guests: 7,
    skipper: true,
    nationality: "Croatia",
    notes: "Arrives late",
    billToName: "Čačić d.o.o.",
    securityDeposit: 2500,
    agentLinkId: agent.id,
    commission: 1031.28,
    total: 6875.17,
  });
  await screenshots(page, "booking-full");
  await shown(page, "History").scrollIntoViewIfNeeded();
  await screenshots(page, "booking-full-end");
});

test("an edit keeps its dates and typed amounts, and a stale one keeps the typing", async ({
  operator,
  openApp,
}) => {
  const booking = await operator.book(await operator.addYacht(), {
    ...WEEK,
    status: "option",
    basePrice: 7000,
    discountPct: 0,
  });
  const page = await openApp(operator, `/bookings/${booking.id}`, {
    timezoneId: "Pacific/Auckland",
  });
  async function edit(step) {
    await button(page, "More actions").click();
    await button(page, /Edit or move/).click();
    await tab(page, step).click();
  }
  async function save() {
    await button(page, "Save").click();
    return openedBooking(page, operator);
  }
  const price = textbox(page, "Base price");

  await test.step("moving keeps the agreed price", async () => {
    await edit("Charter");
    await button(page, /^Embark/).click();
    await day(page, WEEK.endDate).click();
    await button(sheet(page), "2 weeks").click();
    await button(page, "Done").click();
    await expect(
      shown(page, "The list price for this stay is €11,200"),
    ).toBeVisible();
    await screenshots(page, "form-edit");
    expect(await save()).toMatchObject({
      ...weeksFrom(WEEK.endDate, 2),
      total: 7000,
    });
    await expect(
      shown(
        page,
        `Start: ${formatDate(WEEK.startDate)} → ${formatDate(WEEK.endDate)}`,
      ),
    ).toBeVisible();
  });

  await test.step("typed amounts", async () => {
    await edit("Price");
    await price.fill("4.500");
    await button(page, "Save").click();
    await expect(shown(page, "Which do you mean?")).toBeVisible();
    await expect(total(page)).not.toContainText("€");
    for (const typed of ["1250,50", "1.250,50", "1,250.50"]) {
      await price.fill("1");
      await price.fill(typed);
      await expect(total(page)).toContainText("€1,250.50");
    }
    const saved = await save();
    expect(saved.basePrice).toBe(1250.5);
    await edit("Price");
    await expect(price).toHaveValue("1250.50");
    expect(await save()).toEqual(saved);
    await operator.api.call("editBooking", {
      params: { id: booking.id },
      body: { version: saved.version, basePrice: 7000 },
    });
    await expect(
      shown(page, "Base price: €1,250.50 → €7,000.00"),
    ).toBeVisible();
  });

  await test.step("another device confirms it meanwhile", async () => {
    await edit("Price");
    await price.fill("2000");
    await operator.api.call("confirmBooking", { params: { id: booking.id } });
    await expect(
      shown(page, `Option confirmed (${operator.email})`),
    ).toBeVisible();
    await button(page, "Save").click();
    await expect(
      shown(page, "This booking was changed on another device"),
    ).toBeVisible();
    await expect(price).toHaveValue("2000");
    expect(await read(operator, booking)).toMatchObject({
      status: "confirmed",
      total: 7000,
    });
    await screenshots(page, "form-stale");

    await button(page, "Keep my changes").click();
    await button(page, "Save").click();
    await expect(
      shown(page, "€3,500.00 is already invoiced. First void"),
    ).toBeVisible();
    await price.fill("6000");
    expect(await save()).toMatchObject({ status: "confirmed", total: 6000 });
  });
});

test("charter defaults reach the next booking, and a block is made and lifted", async ({
  operator,
  openApp,
}) => {
  await operator.addYacht();
  const page = await openApp(operator, "/settings/charter");
  await button(page, /^Check-in:/).click();
  await button(page, "15:00").click();
  await button(page, "Done").click();
  await button(page, "Add extra").click();
  await textbox(page, "Name").fill("Outboard");
  await textbox(page, "Price").fill("120");
  await button(page, "Per week").click();
  await page.getByRole("switch", { name: "Pre-selected" }).click();
  await screenshots(page, "settings-extra");
  await expectAccessible(page);
  await button(page, "Done").click();
  await screenshots(page, "settings-charter");
  await button(page, "Save").click();

  await button(page, "New booking").click();
  await expect(button(page, "Check-in: 15:00")).toBeVisible();
  await button(page, "2 weeks").click();
  await expect(total(page)).toContainText("€11,440.00");
  await button(page, "Block dates").click();
  await textbox(page, "Reason").fill("Engine service");
  await screenshots(page, "form-block");
  await button(page, "Save").click();

  await button(page, /^Engine service, blocked/).click();
  await screenshots(page, "booking-block");
  await button(page, "Lift block").click();
  await button(sheet(page), "Lift block").click();
  await expect(shown(page, /^Lifted on/)).toBeVisible();
});

test("check 9: an option that lapsed is cancelled, and its dates are free", async ({
  openApp,
}) => {
  const { operator, booking } = lapsing;
  const page = await openApp(operator, `/bookings/${booking.id}`);
  await expect(shown(page, /^Cancelled on/)).toBeVisible({ timeout: 70_000 });
  await expect(shown(page, "Option expired").first()).toBeVisible();
  await expect(shown(page, "Nothing due")).toBeVisible();

  await button(page, "Book again").click();
  await tab(page, "Client").click();
  await button(page, "Hold option").click();
  await expect(shown(page, /^B-0002/)).toBeVisible();
  expect(await openedBooking(page, operator)).toMatchObject({
    ...weeksFrom(june(1)),
    clientName: "Novak",
    status: "option",
  });
});
