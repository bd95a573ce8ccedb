import { expect, jest, test } from "@jest/globals";
import { act, fireEvent } from "@testing-library/react-native";
import {
  addYacht,
  book,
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
  await book(owner, yacht, { guests: 8 });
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

test("the rows in view are drawn after a scroll, and a live change redraws only its yacht's row", async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  const standIn = new StandIn();
  standIn.setNow(NOW);
  const owner = await standIn.operator();
  const aurora = await addYacht(owner);
  for (let number = 1; number < 40; number++)
    await addYacht(owner, { name: `Bonaca ${number}` });
  await launchApp(standIn, { as: owner });
  await screen.findByLabelText("Aurora, free, 1 Jun – 1 Jul");

  // React gives an element new props whenever it renders it again.
  const rows = () =>
    screen.getAllByTestId(/^(lane|name)-/).map((row) => ({
      id: row.props.testID,
      props: row.findAll(() => true).map(({ props }) => props),
    }));
  const before = new Set(rows().flatMap(({ props }) => props));
  await book(owner, aurora);
  await pass(1000);
  screen.getByText("Novak");
  const redrawn = rows().filter(({ props }) =>
    props.some((each) => !before.has(each)),
  );
  expect(redrawn.map(({ id }) => id)).toEqual(["lane-Aurora"]);

  await act(async () =>
    fireEvent.scroll(screen.getByTestId("calendar-rows"), {
      nativeEvent: { contentOffset: { x: 0, y: 1500 } },
    }),
  );
  screen.getByLabelText("Bonaca 39, free, 1 Jun – 1 Jul");
  expect(screen.queryByTestId("lane-Aurora")).toBeNull();
});
