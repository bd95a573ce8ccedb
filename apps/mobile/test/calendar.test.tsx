import { expect, jest, test } from "@jest/globals";
import { act, fireEvent } from "@testing-library/react-native";
import {
  addYacht,
  launchApp,
  pass,
  screen,
  setAirplaneMode,
  StandIn,
  tap,
} from "./support";

const NOW = "2027-06-04T09:00:00.000Z";

test("the fleet calendar and the weekly view show a booking, book a free day, and work offline", async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  const standIn = new StandIn();
  standIn.setNow(NOW);
  const owner = await standIn.operator();
  const yacht = await addYacht(owner);
  await owner.api.call("createBooking", {
    body: {
      yachtId: yacht.id,
      startDate: "2027-06-05",
      endDate: "2027-06-12",
      status: "confirmed",
      clientName: "Novak",
      guests: 8,
    },
  });
  const app = await launchApp(standIn, { as: owner });
  await screen.findByText("1 yacht · 23% booked");
  await screen.findByRole("button", {
    name: "Novak, confirmed, Aurora, 5 – 12 Jun",
  });

  const free = screen.getByRole("button", {
    name: "Aurora, free, 12 Jun – 1 Jul",
  });
  await act(
    async () =>
      void fireEvent.press(free, { nativeEvent: { locationX: 7 * 26 } }),
  );
  expect(app.getPathname()).toBe("/bookings/new");
  expect(app.getSearchParams()).toMatchObject({
    yachtId: yacht.id,
    startDate: "2027-06-19",
  });
  await tap("Back");

  await setAirplaneMode(standIn, true);
  await tap("Aurora");
  await screen.findByText(/^Novak/);
  await setAirplaneMode(standIn, false);
  await pass(4000);
  await screen.findByText("Novak · 8 guests · unpaid");
  await tap("Later weeks");
  await tap("3 – 10 Jul");
  expect(app.getSearchParams()).toMatchObject({
    startDate: "2027-07-03",
    endDate: "2027-07-10",
  });
});
