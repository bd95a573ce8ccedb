import {
  BLANK_ROWS,
  lane,
  rowsRedrawnBy,
  swipe,
  tapDay,
} from "./support/calendar.ts";
import {
  button,
  cutOff,
  expect,
  expectAccessible,
  screenshots,
  shown,
  tab,
  test,
  textbox,
} from "./support/index.ts";

const YEAR = new Date().getFullYear() + 1;
const july = (day) => `${YEAR}-07-${String(day).padStart(2, "0")}`;
const nights = (from, to) => ({ startDate: july(from), endDate: july(to) });
const title = (page, name) => page.getByRole("heading", { name });

test("check 1: an empty company is asked for its first yacht, which is kept while it has bookings", async ({
  operator,
  openApp,
}) => {
  const page = await openApp(operator);
  await button(page, "Add your first yacht").click();
  for (const [label, text] of Object.entries({
    Name: "Aurora",
    Base: "Split",
    Berths: "10",
    Cabins: "4",
  }))
    await textbox(page, label).fill(text);
  await textbox(page, /^Default weekly price/).fill("5600");
  await button(page, "Save").click();
  await page.getByTestId("name-Aurora").click();

  await operator.book(
    (await operator.api.call("listYachts", {})).items[0],
    nights(3, 10),
  );
  await button(page, "Edit yacht").click();
  await button(page, "Delete yacht").click();
  await button(page, "Delete").click();
  await button(page, "Deactivate").click();
  await expect(page.getByRole("switch", { name: "Active" })).not.toBeChecked();
});

test("a changeover day is half of each booking, and a tapped day is the same in any zone", async ({
  operator,
  openApp,
}) => {
  const aurora = await operator.addYacht();
  await operator.addYacht({ name: "Bonaca" });
  const confirmed = await operator.book(aurora, nights(3, 10));
  const option = await operator.book(aurora, {
    ...nights(10, 17),
    status: "option",
    clientName: "Rossi",
  });
  for (const timezoneId of ["America/Los_Angeles", "Pacific/Auckland"]) {
    const page = await openApp(operator, `/?date=${july(7)}`, { timezoneId });
    await expect(button(page, /^Novak/)).toHaveCSS(
      "background-color",
      "rgb(31, 93, 184)",
    );
    await expect(button(page, /^Rossi · 3 days left/)).toHaveCSS(
      "background-color",
      "rgb(251, 191, 36)",
    );
    for (const [half, { id }] of [
      ["morning", confirmed],
      ["afternoon", option],
    ] as const) {
      await tapDay(page, "Aurora", july(10), half);
      await expect(page).toHaveURL(new RegExp(id));
      await button(page, "Back").click();
    }
    await tapDay(page, "Bonaca", july(10));
    await expect(button(page, /^Embark.* 10 Jul/)).toBeVisible();
  }
});

test("both calendars follow a finger, and a month that never loaded does not look free", async ({
  operator,
  openApp,
}) => {
  const aurora = await operator.addYacht();
  await operator.book(aurora, { ...nights(24, 31), status: "option" });
  const page = await openApp(operator, `/?date=${july(27)}`);
  await button(page, /^Novak/).waitFor();
  await expectAccessible(page);
  await screenshots(page, "calendar");
  const name = page.getByTestId("name-Aurora");
  const pinned = (await name.boundingBox())!;
  await swipe(page, { x: 370, y: pinned.y + 20 }, { x: -240 });
  await expect(title(page, `August ${YEAR}`)).toBeVisible();
  expect(await name.boundingBox()).toEqual(pinned);

  await name.click();
  const week = button(page, /Free.*Book/).first();
  const resting = (await week.boundingBox())!;
  const dates = await button(page, /go to date/).innerText();
  await expectAccessible(page);
  await screenshots(page, "weeks");
  await swipe(page, { x: 330, y: resting.y + 40 }, { x: -220 }, () =>
    expect
      .poll(async () => (await week.boundingBox())!.x)
      .toBeLessThan(resting.x - 100),
  );
  await expect(button(page, /go to date/)).not.toHaveText(dates, {
    useInnerText: true,
  });
  await button(page, "Earlier weeks").click();
  await expect(button(page, /go to date/)).toHaveText(dates, {
    useInnerText: true,
  });

  // A mouse drag turns the page too, and does not open the week under it.
  await week.hover();
  await page.mouse.down();
  await page.mouse.move(20, resting.y + 40, { steps: 10 });
  await page.mouse.up();
  await expect(button(page, /go to date/)).not.toHaveText(dates, {
    useInnerText: true,
  });

  await tab(page, "Calendar").click();
  await cutOff(page);
  await title(page, String(YEAR)).last().click();
  await button(page, "Next year").click();
  await button(page, "Jun").click();
  await expect(shown(page, `June ${YEAR + 1} is not loaded`)).toBeVisible();
  await expect(lane(page, "Aurora").getByRole("button")).toHaveCount(0);
});

test("a long fleet has no blank rows at rest, and a live change redraws only its yacht's row", async ({
  operator,
  openApp,
}) => {
  const [aurora, ...others] = await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      operator.addYacht({ name: index ? `Bonaca ${index}` : "Aurora" }),
    ),
  );
  for (const yacht of others.slice(0, 3))
    await operator.book(yacht, { ...nights(3, 17), clientName: "Weber" });
  const page = await openApp(operator, `/?date=${july(12)}`);
  const expectFullRows = () =>
    expect.poll(() => page.evaluate(BLANK_ROWS)).toBe(0);
  const weber = lane(page, "Bonaca 1").getByText("Weber");
  const nameColumn = (await page.getByTestId("name-Aurora").boundingBox())!;
  const expectLabelAtEdge = () =>
    expect
      .poll(async () => (await weber.boundingBox())!.x - nameColumn.width)
      .toBeCloseTo(7, -1);
  await expectLabelAtEdge();
  // June and August are drawn after July, and each is one run of free nights.
  await expect(lane(page, "Aurora").getByRole("button")).toHaveCount(3);

  const redrawn = await rowsRedrawnBy(page, async () => {
    await operator.book(aurora, nights(10, 17));
    await button(page, /^Novak/).waitFor();
    await page.waitForTimeout(300);
  });
  expect(redrawn).toEqual(["Aurora"]);

  await page.mouse.move(250, 500);
  await page.mouse.wheel(-100, 0);
  await expect(page.getByTestId(`day-${july(8)}`)).toBeInViewport();
  await expectLabelAtEdge();
  await page.mouse.wheel(5000, 5000);
  await expect(page.getByTestId("name-Bonaca 39")).toBeInViewport();
  await expectFullRows();
  await expect(lane(page, "Aurora")).toHaveCount(0);
  await page.setViewportSize({ width: 390, height: 1400 });
  await expectFullRows();

  // Opened by a link, a form has the calendar hidden behind it.
  await page.goto("/app/bookings/new");
  await button(page, "Back").click();
  await page.getByTestId("name-Aurora").waitFor();
  await expectFullRows();
});

test("an owner lists an extra, and enters seasons once for next year and another yacht", async ({
  operator,
  openApp,
}) => {
  await operator.addYacht();
  const bonaca = await operator.addYacht({ name: "Bonaca", weeklyPrice: 2800 });
  const page = await openApp(operator, "/settings");
  await button(page, /^Charter defaults/).click();
  await button(page, "Add extra").click();
  await textbox(page, "Name").fill("Final cleaning");
  await textbox(page, /^Price/).fill("180");
  await button(page, "Done").click();
  await button(page, "Save").click();
  await tab(page, "Yachts").click();
  expect(await operator.api.call("getCompany", {})).toMatchObject({
    extras: [{ label: "Final cleaning", price: 180 }],
  });

  await button(page, /^Aurora/).click();
  await button(page, "Prices").click();
  await button(page, "Add season").click();
  await textbox(page, "Name").fill("High");
  await textbox(page, /^Weekly price/).fill("7000");
  await button(page, /^From/).click();
  await button(page, "Next year").click();
  await button(page, /day 15 /).click();
  // The end moves along, or it would lie before the start.
  await expect(
    button(page, new RegExp(`^Until: .* (${YEAR}|${YEAR + 1})$`)),
  ).toBeVisible();
  await button(page, "Save").click();
  await button(page, /^Copy to \d{4}$/).click();
  await button(page, "Copy").click();
  await expect(button(page, /^High/)).toHaveCount(2);
  await expect(button(page, /^Copy to \d{4}$/)).toHaveCount(1);
  await button(page, "Copy to other yachts").first().click();
  await button(page, "Select all").click();
  await expectAccessible(page);
  await button(page, "Copy to 1 yacht").click();
  await expect(shown(page, "Seasons copied to 1 yacht")).toBeVisible();
  const { seasons } = await operator.api.call("getYacht", {
    params: { id: bonaca.id },
  });
  expect(seasons).toMatchObject([{ name: "High", weeklyPrice: 3500 }]);
});

test("five taps and a name lead from the calendar to a saved option", async ({
  operator,
  openApp,
}) => {
  await operator.addYacht();
  await operator.addYacht({ name: "Bonaca", berths: 6 });
  await operator.book(
    await operator.addYacht({ name: "Calypso" }),
    nights(8, 15),
  );
  const page = await openApp(operator, `/?date=${july(1)}`);
  await button(page, "Free between…").tap();
  await button(page, new RegExp(`day 10 July ${YEAR}`)).tap();
  await button(page, "8 guests").tap();
  await expect(shown(page, "1 yacht free")).toBeVisible();
  await button(page, /^Aurora.*€5,600/).tap();
  await textbox(page, "Client name").fill("Weber");
  await button(page, "Hold option").tap();
  await expect(title(page, "Weber")).toBeVisible();
  const { items } = await operator.api.call("listBookings", {
    query: { q: "Weber" },
  });
  expect(items).toMatchObject([
    { ...nights(10, 17), yachtName: "Aurora", status: "option", guests: 8 },
  ]);
});
