import { addDays, dateIn } from "@yacht-charter/rules";
import { readdirSync } from "node:fs";
import {
  expect,
  expectAccessible,
  screenshots,
  test,
} from "./support/index.ts";

/** The routes on which another spec already runs axe, by that spec. */
const INSPECTED_ELSEWHERE = Object.values({
  agents: [
    "/agents",
    "/agents/invite",
    "/agents/request",
    "/agents/[id]",
    "/agents/[id]/figure",
    "/fleets",
    "/my-bookings",
    "/request",
  ],
  booking: ["/bookings/new", "/bookings/[id]"],
  calendar: ["/", "/yachts/[id]"],
  "getting-in": ["/sign-in", "/create-company"],
  invoicing: ["/invoices", "/invoices/[id]"],
  offline: ["/bookings", "/day"],
  settings: [
    "/settings",
    "/settings/company",
    "/settings/numbering",
    "/settings/members",
    "/settings/delete-company",
    "/delete-account",
    "/invitation",
  ],
  transfer: ["/settings/import", "/settings/export", "/settings/feeds"],
}).flat();

const ROUTES = readdirSync(new URL("../../apps/mobile/app", import.meta.url), {
  recursive: true,
  encoding: "utf8",
})
  .filter((file) => file.endsWith(".tsx") && !file.includes("_layout"))
  .map(
    (file) =>
      `/${file}`
        .replaceAll("\\", "/")
        .replace(/\/\([^)]+\)|(\/index)?\.tsx$/g, "") || "/",
  );

test("axe finds nothing serious on any other route", async ({
  operator,
  openApp,
}) => {
  expect(ROUTES).toEqual(expect.arrayContaining(INSPECTED_ELSEWHERE));
  const today = dateIn(operator.company.timeZone, new Date().toISOString());
  const yacht = await operator.addYacht();
  const booking = await operator.book(yacht, {
    status: "option",
    startDate: addDays(today, 30),
    endDate: addDays(today, 37),
  });
  const page = await openApp(operator, "/settings");

  for (const route of ROUTES.filter(
    (each) => !INSPECTED_ELSEWHERE.includes(each),
  ))
    await test.step(route, async () => {
      const { id } = route.startsWith("/yachts") ? yacht : booking;
      await page.goto(`/app${route.replace("[id]", id)}`);
      await page.getByRole("heading").first().waitFor();
      await expect(
        page.getByRole("progressbar", { name: "Loading" }),
      ).toHaveCount(0);
      await expectAccessible(page);
      await screenshots(page, `route${route.replace(/\W+/g, "-")}`);
    });
});
