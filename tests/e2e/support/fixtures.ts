import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import { startMailbox } from "@yacht-charter/test-kit/mailbox";
import {
  newOperator,
  type Operator,
  type Person,
  type Site,
} from "@yacht-charter/test-kit/people";
import { startServerProcess } from "@yacht-charter/test-kit/server-process";

const TOKENS_KEY = "yacht-charter.tokens";

// The browser itself logs every refused or unanswered request.
const BROWSER_NOISE = /^(Failed to load resource|WebSocket connection to)/;

/** Opens the app on a device of its own, signed in unless `person` is null. */
export type OpenApp = (
  person: Person | null,
  path?: string,
  device?: BrowserContextOptions,
) => Promise<Page>;

export const test = base.extend<
  { operator: Operator; openApp: OpenApp },
  { site: Site }
>({
  /** The built server and its mailbox. Tests share them, each with a company of its own. */
  site: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const mailbox = await startMailbox();
      const server = await startServerProcess({ SMTP_URL: mailbox.url });
      await use({ url: server.url, mailbox });
      await server.stop();
      await mailbox.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  operator: async ({ site }, use) => use(await newOperator(site)),

  async openApp({ browser, site }, use) {
    const contexts: BrowserContext[] = [];
    const complaints: string[] = [];
    await use(async (person, path = "/", device = {}) => {
      const localStorage = person
        ? [{ name: TOKENS_KEY, value: JSON.stringify(person.tokens) }]
        : [];
      const context = await browser.newContext({
        baseURL: site.url,
        storageState: {
          cookies: [],
          origins: [{ origin: site.url, localStorage }],
        },
        ...device,
      });
      contexts.push(context);
      context.on("weberror", (failure) =>
        complaints.push(String(failure.error().stack)),
      );
      context.on("console", (message) => {
        if (
          ["warning", "error"].includes(message.type()) &&
          !BROWSER_NOISE.test(message.text())
        )
          complaints.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(`/app${path}`);
      await page.getByRole("heading").first().waitFor();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints, "console warnings and errors").toEqual([]);
  },
});
