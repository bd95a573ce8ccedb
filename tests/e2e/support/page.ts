import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";
import { join } from "node:path";

type Scope = Page | Locator;
type Name = string | RegExp;

export const button = (scope: Scope, name: Name): Locator =>
  scope.getByRole("button", { name, exact: true });
export const textbox = (scope: Scope, name: Name): Locator =>
  scope.getByRole("textbox", { name, exact: true });
export const tab = (page: Page, name: Name): Locator =>
  page.getByRole("tab", { name });
export const sheet = (page: Page, name?: Name): Locator =>
  page.getByRole("dialog", { name });

/** Text on the current screen. Playwright alone also finds it on the tabs and screens behind. */
export function shown(page: Page, text: Name): Locator {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

/** Picks a choice in a select field. */
export async function choose(
  page: Page,
  label: string,
  choice: Name,
): Promise<void> {
  await page.getByRole("button", { name: `${label}:` }).click();
  await sheet(page, label).getByRole("button", { name: choice }).click();
}

/**
 * Takes the API away but not the app's files, as on a phone with no signal.
 * The page can still be reloaded. Resolves to a function that brings the signal back.
 */
export async function cutOff(page: Page): Promise<() => void> {
  let cut = true;
  await page.route(
    (url) => !url.pathname.startsWith("/app"),
    (route) => (cut ? route.abort() : route.continue()),
  );
  await page.routeWebSocket(/\/live$/, (socket) =>
    cut ? socket.close() : socket.connectToServer(),
  );
  return () => void (cut = false);
}

/** Fails on anything that axe calls serious or critical. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`),
    );
  expect.soft(serious).toEqual([]);
}

/** With `SCREENSHOT_DIR` set, saves the page as 390 wide and light, and as 360 wide and dark. */
export async function screenshots(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOT_DIR;
  if (!folder) return;
  const looks = [
    { colorScheme: "dark", width: 360, height: 740 },
    { colorScheme: "light", width: 390, height: 844 },
  ] as const;
  for (const { colorScheme, ...size } of looks) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(size);
    await page.waitForTimeout(400);
    await page.screenshot({ path: join(folder, `${name}-${colorScheme}.png`) });
  }
}
