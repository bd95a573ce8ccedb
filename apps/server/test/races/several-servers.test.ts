import { listen } from "@yacht-charter/test-kit/live";
import { expect, test } from "vitest";
import { useServer } from "../support/test-server.ts";

const server = useServer();

test("a change on one server is heard on another, whose cached calendar is never stale", async () => {
  const other = await server.another();
  const owner = await server.operator();
  const yacht = await owner.addYacht();
  const headers = { Authorization: `Bearer ${owner.tokens.accessToken}` };
  const barsOnOther = async () =>
    (
      await (
        await fetch(`${other.url}/bookings?from=2027-07-01&to=2027-07-31`, {
          headers,
        })
      ).json()
    ).items;
  const device = await listen(other.url, owner, owner.company.id);

  for (let day = 10; day < 20; day++) {
    expect(await barsOnOther()).toHaveLength(day - 10);
    await owner.book(yacht, {
      startDate: `2027-07-${day}`,
      endDate: `2027-07-${day + 1}`,
    });
  }
  await expect
    .poll(
      () =>
        device.events.filter(({ type }) => type === "booking.changed").length,
      { timeout: 20_000 },
    )
    .toBe(10);
});
