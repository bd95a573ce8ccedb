import config from "../playwright.config.ts";
import {
  button,
  expect,
  inventedEmail,
  test,
  textbox,
} from "./support/index.ts";

// A browser trusts plain HTTP only on loopback. Under another name, it treats this server as one on an office network.
const OFFICE = "charter.test";
test.use({
  launchOptions: {
    ...config.use.launchOptions,
    args: [
      `--host-resolver-rules=MAP ${OFFICE} 127.0.0.1`,
      "--no-proxy-server",
    ],
  },
});

test("the web app is served for every screen's address, and its files are cached for good", async ({
  site,
}) => {
  const home = await fetch(site.url, { redirect: "manual" });
  expect(home.headers.get("Location")).toBe("/app/");

  const screen = await fetch(`${site.url}/app/bookings/any.thing`);
  expect(screen.headers.get("Cache-Control")).toBe("no-cache");
  expect(screen.headers.get("Content-Security-Policy")).toContain(
    "default-src 'self'",
  );

  const [, script] = /<script src="([^"]+)"/.exec(await screen.text());
  const { headers } = await fetch(site.url + script, {
    method: "HEAD",
    headers: { "Accept-Encoding": "gzip" },
  });
  expect(Object.fromEntries(headers)).toMatchObject({
    "cache-control": "public, max-age=31536000, immutable",
    "content-encoding": "gzip",
  });
  expect((await fetch(`${site.url}/app/_expo/gone.js`)).status).toBe(404);
});

test("the app works over plain HTTP on a local network", async ({
  site,
  openApp,
}) => {
  const email = inventedEmail();
  const page = await openApp(null, "/", {
    baseURL: site.url.replace("127.0.0.1", OFFICE),
  });
  expect(await page.evaluate(() => globalThis.isSecureContext)).toBe(false);
  const ready = page
    .waitForEvent("websocket", { timeout: 60_000 })
    .then((socket) => socket.waitForEvent("framereceived"));

  await textbox(page, "Email").fill(email);
  await button(page, "Send code").click();
  await textbox(page, "Code").fill(
    (await site.mailbox.take(email)).subject.slice(0, 6),
  );
  await textbox(page, "Company name").fill("Office Sails");
  await textbox(page, "Invoice prefix").fill("OFF");
  await textbox(page, "Tax rate").fill("13");
  await button(page, "Create company").click();

  await expect(button(page, "Add your first yacht")).toBeVisible();
  expect((await ready).payload).toContain("ready");
});
