import { expect, test } from "@jest/globals";
import { act } from "@testing-library/react-native";
import { router } from "expo-router";
import { readdirSync } from "node:fs";
import { common } from "@/lib/strings/common";
import { shellText } from "@/lib/strings/shell";
import {
  addYacht,
  book,
  fill,
  launchApp,
  pass,
  screen,
  StandIn,
  tap,
} from "./support";

/** The path of every route file, so that a new screen is covered without being listed. */
const PATHS = readdirSync("app", { recursive: true })
  .filter((file) => file.endsWith(".tsx") && !/_layout|\+not-found/.test(file))
  .map(
    (file) =>
      `/${file}`
        .replaceAll("\\", "/")
        .replace(/\/\([^)]+\)|(\/index)?\.tsx$/g, "") || "/",
  );

const AGENTS_ONLY = ["/fleets", "/my-bookings", "/request"];
const SHARED = ["/", "/free", "/settings", "/bookings/[id]", "/yachts/[id]"];
/** The link in a request's mail only leads on. */
const LEADS_TO = { "/agents/request": "/" };
const FAILURES = [
  shellText.crash.title,
  shellText.notFound.heading,
  common.loadFailed,
  common.notAvailable,
];

test.each([
  [
    "owner",
    PATHS.filter((path) => ![...AGENTS_ONLY, "/sign-in"].includes(path)),
  ],
  ["agent", [...AGENTS_ONLY, ...SHARED]],
])("every screen of an %s loads", async (role, paths) => {
  const standIn = new StandIn();
  const owner = await standIn.operator();
  const agent = await standIn.agent(owner);
  const yacht = await addYacht(owner);
  const booking = await book(owner, yacht, { agentLinkId: agent.agentLinkId });
  const ids = {
    yachts: yacht.id,
    bookings: booking.id,
    invoices: booking.invoices[0].id,
    agents: agent.agentLinkId,
  };
  const app = await launchApp(standIn, {
    as: { owner, agent }[role],
    path: "/settings",
  });

  for (const pattern of paths) {
    const path = pattern.replace("[id]", ids[pattern.split("/")[1]]);
    await act(async () => router.navigate(path));
    await pass();
    expect({
      path: app.getPathname(),
      titled: screen.queryAllByRole("heading").length > 0,
      loading: screen.queryAllByLabelText(common.loading).length > 0,
      failures: FAILURES.filter(
        (text) => screen.queryAllByText(text).length > 0,
      ),
    }).toEqual({
      path: LEADS_TO[path] ?? path,
      titled: true,
      loading: false,
      failures: [],
    });
    if (router.canDismiss()) await act(async () => router.dismissAll());
  }
});

test("an agent who follows a link into the office lands on their fleets", async () => {
  const standIn = new StandIn();
  const agent = await standIn.agent(await standIn.operator());
  const app = await launchApp(standIn, { as: agent, path: "/invoices" });
  expect(app.getPathname()).toBe("/fleets");
  await act(async () => router.push("/day"));
  await pass();
  expect(app.getPathname()).toBe("/fleets");
});

test("going back from a changed form asks first, and keeps what was typed", async () => {
  const standIn = new StandIn();
  const app = await launchApp(standIn, {
    as: await standIn.operator(),
    path: "/yachts",
  });
  await act(async () => router.push("/yachts/new"));
  await fill("Name", "Bonaca");

  await act(async () => router.back());
  await tap("Keep editing");
  expect(screen.getByDisplayValue("Bonaca")).toBeOnTheScreen();

  await tap("Back");
  await tap("Discard");
  await pass();
  expect(app.getPathname()).toBe("/yachts");
});
