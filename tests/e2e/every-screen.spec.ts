import { addDays, dateIn } from "@yacht-charter/rules";
import { readdirSync } from "node:fs";
import {
  button,
  expect,
  expectAccessible,
  screenshots,
  tab,
  test,
  textbox,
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

test("a link that is followed while signed out opens after signing in", async ({
  site,
  operator,
  openApp,
}) => {
  const { id } = await operator.book(await operator.addYacht());
  const page = await openApp(null, `/bookings/${id}`);
  await textbox(page, "Email").fill(operator.email);
  await button(page, "Send code").click();
  const mail = await site.mailbox.take(operator.email, /^\d{6} /);
  await textbox(page, "Code").fill(mail.subject.slice(0, 6));
  await expect(page.getByRole("heading", { name: "Novak" })).toBeVisible();
  await button(page, "Back").click();
  await expect(tab(page, "Calendar")).toBeVisible();
});
