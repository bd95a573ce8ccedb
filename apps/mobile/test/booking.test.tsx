import { expect, jest, test } from "@jest/globals";
import { Linking } from "react-native";
import {
  fill,
  launchApp,
  pass,
  screen,
  setAirplaneMode,
  StandIn,
  tap,
} from "./support";

const WEEK = { startDate: "2099-07-11", endDate: "2099-07-18" };
const OFFLINE = "You are offline; changes cannot be saved.";

async function fleet() {
  const standIn = new StandIn();
  const owner = await standIn.operator();
  const { api } = owner;
  const addYacht = (name, weeklyPrice) =>
    api.call("createYacht", {
      body: {
        name,
        weeklyPrice,
        type: "catamaran",
        base: "Split",
        berths: 10,
        cabins: 4,
      },
    });
  const aurora = await addYacht("Aurora", 5600);
  await addYacht("Helios", 5400);
  return {
    standIn,
    owner,
    aurora,
    api,
    open: (path) => launchApp(standIn, { as: owner, path }),
    newBooking: `/bookings/new?yachtId=${aurora.id}&startDate=${WEEK.startDate}`,
    book: (changes) =>
      api.call("createBooking", {
        body: {
          ...WEEK,
          yachtId: aurora.id,
          clientName: "Novak",
          guests: 6,
          ...changes,
        },
      }),
    bookings: async () => (await api.call("listBookings", {})).items,
  };
}

test("a week that is taken while the form is open leads to another yacht, and the typed price stays", async () => {
  const { api, open, newBooking, book, bookings } = await fleet();
  await open(newBooking);
  await screen.findByLabelText("Total · 7 nights: €5,600.00");
  await tap("Next");
  await fill("Client name", "Rossi");
  await api.call("updateCompany", { body: { taxRatePct: 7 } });
  await pass();
  await tap("Back");
  await tap(/^Yacht:/);
  await screen.findByText(/Free 11 – 18 Jul 2099 · €5,400/);
  await tap("Close");
  await tap("Price", "tab");
  expect(screen.getByLabelText("Tax rate")).toHaveDisplayValue("7");
  await tap("Confirmed");
  await fill("Base price", "2.000,10");
  await fill("Discount", "5");
  expect(
    screen.getByLabelText("Total · 7 nights: €1,900.10"),
  ).toBeOnTheScreen();
  await screen.findByText(/deposit invoice for €950\.05/);

  await book({});
  await tap("Save");
  await screen.findByText(/Clashes with Novak \(B-0001\), option/);
  await tap(/Helios, same dates/);
  await screen.findByText(/The list price for this stay is €5,400/);
  await tap("Price", "tab");
  await tap("Save");

  await screen.findByText("Booked and confirmed");
  expect(await bookings()).toContainEqual(
    expect.objectContaining({
      ...WEEK,
      yachtName: "Helios",
      clientName: "Rossi",
      total: 1900.1,
    }),
  );
});

test("nothing is saved offline, and a retry after a lost reply books once", async () => {
  const { standIn, open, newBooking, bookings } = await fleet();
  await open(`${newBooking}&step=client`);
  await fill("Client name", "Rossi");

  await setAirplaneMode(standIn, true);
  expect(screen.getByRole("button", { name: "Hold option" })).toBeDisabled();
  for (const step of ["Charter", "Client", "Price"]) {
    await tap(step, "tab");
    expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
  }
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  await setAirplaneMode(standIn, false);
  await pass(5000);

  standIn.loseNextReply();
  await tap("Save");
  await screen.findByText(/It is safe to try again/);
  await pass(5000);
  expect(screen.queryByText(/Clashes with/)).toBeNull();

  await fill("Discount", "10");
  await tap("Save");
  await screen.findByText(/already saved as B-0001/);
  await fill("Discount", "");
  await tap("Save");
  await screen.findByText("Total, if confirmed");
  expect(await bookings()).toMatchObject([
    { clientName: "Rossi", total: 5600 },
  ]);
});

test("an edit made on top of a colleague's keeps both, and confirms the option", async () => {
  const { api, open, book } = await fleet();
  const tax = {
    label: "Tourist tax",
    amount: 42,
    unit: "person_night",
    unitPrice: 1,
  };
  const { id, version } = await book({
    extras: [tax],
    clientPhone: "+44 (0)20 7946 0000",
  });
  await open(`/bookings/${id}`);
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await tap(/^Call/);
  expect(openURL).toHaveBeenCalledWith("tel:+442079460000");

  await tap("More actions");
  await tap(/Edit or move/);
  await tap("More guests");
  await tap("Price", "tab");
  await tap("Confirmed");
  await api.call("editBooking", {
    params: { id },
    body: { version, extras: [tax, { label: "Outboard", amount: 120 }] },
  });
  await tap("Keep my changes");
  await tap("Save");

  await screen.findByText("Option confirmed");
  expect(await api.call("getBooking", { params: { id } })).toMatchObject({
    status: "confirmed",
    guests: 7,
    total: 5769,
  });

  await tap("Record payment");
  await pass();
  await tap("Save payment");
  await tap("Invoice the rest");
  expect(await screen.findByLabelText("Amount")).toHaveDisplayValue("2884.50");
});

test("an edit whose reply was lost succeeds, and is not taken for a colleague's", async () => {
  const { standIn, api, open, book } = await fleet();
  const { id, version } = await book({});
  await open(`/bookings/${id}`);
  await tap("Extend");
  standIn.loseNextReply();
  await tap("Extend");
  await pass(5000);
  await tap("Extend");
  await screen.findByText("Option extended");

  await tap("Add phone or email");
  await screen.findByLabelText("Phone");
  await tap("Charter", "tab");
  await api.call("editBooking", {
    params: { id },
    body: { version: version + 1, guests: 2 },
  });
  await screen.findByText("2 of 10");

  await tap("More guests");
  standIn.loseNextReply();
  await tap("Save");
  await pass(5000);
  expect(screen.queryByText("Edit booking")).toBeNull();
  expect(screen.getByText("3 guests · bareboat")).toBeOnTheScreen();

  // Confirming is a second write, which waits for another tap.
  await tap("More actions");
  await tap(/Edit or move/);
  await tap("More guests");
  await tap("Price", "tab");
  await tap("Confirmed");
  standIn.loseNextReply();
  await tap("Save");
  await pass(5000);
  expect(screen.queryByText("Changed on another device")).toBeNull();
  await fill("Discount", "10");
  await tap("Save");
  await screen.findByText("Option confirmed");
  expect(await api.call("getBooking", { params: { id } })).toMatchObject({
    guests: 4,
    total: 5040,
  });
});

test("each step answers for its own fields, and the date picker marks the taken nights", async () => {
  const { open, book } = await fleet();
  await book({});
  await open("/bookings/new?startDate=2099-07-04&guests=11");
  await tap("Price", "tab");
  await tap("Save");
  await screen.findByText("Check the fields marked in red.");
  await tap(/^Yacht:/);
  await tap(/^Aurora/);
  await screen.findByText("Aurora has only 10 berths.");
  expect(screen.queryByText("Check the fields marked in red.")).toBeNull();
  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();

  await tap(/^Embark · 17:00/);
  await pass();
  await tap("Saturday 11 July 2099, Option, changeover day");
  await tap("Done");
  await tap("Open B-0001");
  await screen.findByText("Total, if confirmed");
});

test("an agent's request is declined with a reason", async () => {
  const { standIn, owner, aurora, open, bookings } = await fleet();
  const agent = await standIn.agent(owner);
  const { id } = await agent.api.call("createBooking", {
    body: { ...WEEK, yachtId: aurora.id, clientName: "Weber", guests: 4 },
  });
  await open(`/bookings/${id}`);
  await screen.findByText(/^Requested by/);
  await tap("Decline");
  await pass();
  await tap("Dates do not fit");
  await tap("Decline request");

  await screen.findByText("Nothing due");
  expect(screen.getAllByText("Dates do not fit")).toHaveLength(2);
  expect(await bookings()).toMatchObject([{ status: "cancelled" }]);
});
