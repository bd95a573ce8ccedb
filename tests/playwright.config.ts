import { defineConfig } from "@playwright/test";
import which from "which";

const executablePath =
  process.env.CHROMIUM_PATH ??
  ["chromium", "chromium-browser", "google-chrome"]
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);

export default defineConfig({
  testDir: "e2e",
  // Each worker runs a server of its own.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/Zagreb",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath },
  },
});
