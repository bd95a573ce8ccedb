import { expect, test } from "vitest";
import { useServer } from "../support/test-server.ts";
import { accountStories } from "./account-stories.ts";
import { agentStories } from "./agent-stories.ts";
import { serverBackend, standInBackend } from "./backends.ts";
import { bookingStories } from "./booking-stories.ts";
import { moneyStories } from "./money-stories.ts";
import { transferStories } from "./transfer-stories.ts";
import { Visit } from "./visit.ts";

const server = useServer();
const stories = Object.entries({
  ...accountStories,
  ...bookingStories,
  ...moneyStories,
  ...agentStories,
  ...transferStories,
});

// Each story must hold on both backends, and they must also agree on all that it does not assert.
for (const [index, [title, story]] of stories.entries())
  test(title, async () => {
    const [real, fake] = [serverBackend(server), standInBackend()].map(
      (backend) => new Visit(backend, `story-${index}.example.com`),
    );
    await story(real);
    await story(fake);
    expect(fake.transcript()).toEqual(real.transcript());
  });

test("both refuse broken JSON and unknown routes in the API's error shape", async () => {
  for (const { fetch, url } of [serverBackend(server), standInBackend()]) {
    const broken = await fetch(`${url}/auth/email`, {
      method: "POST",
      body: "{",
    });
    const unknown = await fetch(`${url}/moorings`);
    expect([broken.status, unknown.status]).toEqual([400, 404]);
    expect(await broken.json()).toMatchObject({ error: { code: "malformed" } });
    expect(await unknown.json()).toMatchObject({
      error: { code: "not_found" },
    });
  }
});
