import { expect, jest, test } from "@jest/globals";
import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";
import { device, launchApp, screen, StandIn, tap, waitFor } from "./support";

jest.mock("expo-clipboard", () => ({
  setStringAsync: jest.fn(async () => true),
}));

function pick(name, text) {
  const bytes = new TextEncoder().encode(text);
  device.pickedFile = { name, mimeType: "application/octet-stream", bytes };
}

const YACHTS =
  "name,type,base,berths,cabins,weekly price\nGüneş,gulet,Bodrum,12,6,11800";
const bookings = (guests) =>
  `yacht;start date;end date;status;client name;guests;skipper\nGüneş;03.07.2027;10.07.2027;confirmed;Đurić;${guests};Ivo`;

test("a fleet and its bookings are imported, and exported again", async () => {
  const standIn = new StandIn();
  const owner = await standIn.operator();
  await launchApp(standIn, { as: owner, path: "/settings/import" });
  await tap(/Get the template/);
  await waitFor(() => expect(device.shared).toHaveLength(1));

  pick("fleet.csv", YACHTS);
  await tap(/^Choose a/);
  await screen.findByText("€11,800.00");
  await tap("Import 1 yacht");
  await tap("Import bookings next");

  pick("season.csv", bookings(13));
  await tap(/^Choose a/);
  await tap("3 Jul 2027");
  await screen.findByText(/Guests must be between 1 and 12/);
  expect(screen.getByText(/Unknown column, left out: skipper/)).toBeTruthy();

  pick("season.csv", bookings(12));
  await tap("Choose another file");
  await tap("3 Jul 2027");
  await tap("Import 1 booking");
  await screen.findByText("1 booking imported");
  expect((await owner.api.call("listBookings")).items).toMatchObject([
    { clientName: "Đurić", startDate: "2027-07-03" },
  ]);

  await launchApp(standIn, { path: "/settings/export" });
  await tap(/^Bookings/);
  await waitFor(() => expect(device.shared).toHaveLength(2));
  expect(device.shared[1].uri).toMatch(/bookings\.csv$/);
  expect(new TextDecoder().decode(device.shared[1].bytes)).toContain("B-0001");
});

test("an agent makes, copies, shares and revokes a calendar address", async () => {
  const share = jest
    .spyOn(Share, "share")
    .mockResolvedValue({ action: "sharedAction" });
  const standIn = new StandIn();
  const owner = await standIn.operator();
  await owner.api.call("importYachts", {
    file: { bytes: new TextEncoder().encode(YACHTS), mediaType: "text/csv" },
  });
  const agent = await standIn.agent(owner);
  await launchApp(standIn, { as: agent, path: "/settings/feeds" });
  await tap(/Güneş/);
  await tap("Create address");
  await tap("Copy");
  await tap("Share");
  const [{ url }] = (await agent.api.call("listFeeds")).items;
  expect(setStringAsync).toHaveBeenCalledWith(url);
  expect(share).toHaveBeenCalledWith({ message: url });

  await tap("Revoke");
  await screen.findByText("Revoke this address?");
  await tap("Revoke");
  await waitFor(() => expect(screen.queryByText(url)).toBeNull());
  expect((await agent.api.call("listFeeds")).items).toEqual([]);
});
