import { readFile } from "node:fs/promises";
import {
  button,
  expect,
  expectAccessible,
  screenshots,
  sheet,
  shown,
  test,
} from "./support/index.ts";

const YEAR = new Date().getFullYear() + 1;

// Invented data.
const YACHTS = `Name,Type,Base,Berths,Cabins,Weekly price
Maestral,monohull,Zadar,8,3,2940
Θάλασσα,catamaran,Corfu,10,4,7100`;
const bookings = (guests: number) => `Season ${YEAR}
Yacht;Start date;End date;Status;Client name;Guests;Base price;Invoiced;Paid;Skipper
Maestral;05.06.${YEAR};12.06.${YEAR};Confirmed;Željka Đurić-Oberhausen von Lindenberg;${guests};12.940,00 €;1.470,00 €;1.470,00 €;Ivo
Θάλασσα;05.06.${YEAR};07.06.${YEAR};Blocked;;;;;;`;

async function chooseFile(page, text: string) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, /^Choose a/).click();
  await (
    await chooser
  ).setFiles({
    name: "season.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(text),
  });
}

async function look(page, name: string) {
  await expectAccessible(page);
  await screenshots(page, name);
}

test("a fleet is imported, shows on the calendar, and goes out again as a file and a feed", async ({
  operator,
  openApp,
}) => {
  const page = await openApp(operator);
  await button(page, /import/i).click();
  await expect(shown(page, "Get the template")).toBeVisible();
  await look(page, "import");
  await chooseFile(page, YACHTS);
  await button(page, "Import 2 yachts").click();
  await expect(shown(page, "2 yachts imported")).toBeVisible();
  await screenshots(page, "import-done");
  await button(page, "Import bookings next").click();

  await chooseFile(page, bookings(9));
  await expect(shown(page, "Which is meant?")).toBeVisible();
  await screenshots(page, "import-question");
  await button(page, `5 Jun ${YEAR}`).click();
  await expect(shown(page, "Guests must be between 1 and 8")).toBeVisible();
  await look(page, "import-errors");

  await chooseFile(page, bookings(8));
  await button(page, `5 Jun ${YEAR}`).click();
  await expect(shown(page, "€12,940.00")).toBeVisible();
  await expect(shown(page, "Unknown column, left out: Skipper.")).toBeVisible();
  await screenshots(page, "import-preview");
  await button(page, "Import 2 bookings").click();
  await button(page, "Open the calendar").click();
  await expect(shown(page, "Θάλασσα")).toBeVisible();
  await page.goto(`/app/?date=${YEAR}-06-05`);
  await expect(
    button(page, /^Željka Đurić.*confirmed, Maestral/),
  ).toBeVisible();

  await page.goto("/app/settings/export");
  const download = page.waitForEvent("download");
  await button(page, /^Bookings/).click();
  expect(await readFile(await (await download).path(), "utf8")).toContain(
    `B-0001,Maestral,${YEAR}-06-05,${YEAR}-06-12,confirmed,Željka Đurić`,
  );
  await look(page, "export");

  await page.goto("/app/settings/feeds");
  await button(page, /^Maestral/).click();
  await button(page, "Create address").click();
  const address = await sheet(page)
    .getByText(/\.ics$/)
    .innerText();
  await look(page, "feed");
  const feed = await page.request.get(address);
  expect(await feed.text()).toContain(`DTSTART;VALUE=DATE:${YEAR}0605`);
});
