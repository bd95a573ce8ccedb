import { listen } from "@yacht-charter/test-kit/live";
import { refusalOf } from "@yacht-charter/test-kit/people";
import { expect, test } from "vitest";
import { RoomsService } from "../src/modules/live/rooms.service.ts";
import { useServer } from "./support/test-server.ts";

const server = useServer();

async function listening() {
  const owner = await server.operator();
  const yacht = await owner.addYacht();
  return {
    ...owner,
    yacht,
    device: await listen(server.url, owner, owner.company.id),
  };
}

test("a company's devices hear its committed changes, and nobody else's", async () => {
  const [ours, theirs] = [await listening(), await listening()];
  await refusalOf(ours.book(ours.yacht, { guests: 99 }));
  const { id, invoices, yachtId, startDate, endDate } = await ours.book(
    ours.yacht,
  );
  await ours.device.heard("invoice.changed");
  expect(ours.device.events).toEqual([
    {
      type: "booking.changed",
      bookingId: id,
      stays: [{ yachtId, startDate, endDate }],
    },
    { type: "invoice.changed", invoiceId: invoices[0].id, bookingId: id },
  ]);
  await theirs.addYacht();
  await theirs.device.heard("yacht.changed");
  expect(theirs.device.events).toHaveLength(1);
});

test("a bad token, another's company and too large a message close the socket", async () => {
  const [ours, theirs] = [await listening(), await listening()];
  await expect(
    listen(server.url, { tokens: { accessToken: "x" } }, ours.company.id),
  ).rejects.toThrow("4401");
  await expect(listen(server.url, theirs, ours.company.id)).rejects.toThrow(
    "4403",
  );
  ours.device.socket.send("x".repeat(5000));
  expect(await ours.device.closeCode).toBe(1009);
});

test("devices are told to fetch again at the company's midnight", async () => {
  const { device } = await listening();
  server.clock.set("2027-03-10T23:00Z");
  await server.get(RoomsService).heartbeat();
  expect(await device.heard("resync")).toEqual({ type: "resync" });
});

test("a change whose announcement was lost is made up for", async () => {
  const { device, company, addYacht } = await listening();
  await server.sql(
    "UPDATE company_counters SET revision = revision + 1 WHERE company_id = $1",
    [company.id],
  );
  await addYacht();
  for (let beat = 0; beat < 2; beat++)
    await server.get(RoomsService).heartbeat();
  expect(await device.heard("resync")).toEqual({ type: "resync" });
});

test("an unchanged calendar costs a 304, and a cached one never reaches another company", async () => {
  const [ours, theirs] = [await listening(), await listening()];
  const june = ({ tokens }, etag = "") =>
    fetch(`${server.url}/bookings?from=2027-06-01&to=2027-06-30`, {
      headers: {
        Authorization: `Bearer ${tokens.accessToken}`,
        "If-None-Match": etag,
      },
    });
  const booking = await ours.book(ours.yacht);
  await theirs.addYacht();
  const etag = (await june(ours)).headers.get("ETag");
  expect((await (await june(theirs, etag)).json()).items).toEqual([]);
  await ours.book(ours.yacht, {
    startDate: "2027-09-04",
    endDate: "2027-09-11",
  });
  expect((await june(ours, etag)).status).toBe(304);
  await ours.api.call("cancelBooking", {
    params: { id: booking.id },
    body: {},
  });
  expect((await (await june(ours, etag)).json()).items).toEqual([]);
});
