import { expect, test } from "@jest/globals";
import {
  addYacht,
  device,
  fill,
  launchApp,
  pass,
  screen,
  setAirplaneMode,
  StandIn,
  tap,
  waitFor,
} from "./support";

async function booked() {
  const standIn = new StandIn();
  const owner = await standIn.operator();
  const yacht = await addYacht(owner, { weeklyPrice: 9000 });
  const { id } = await owner.api.call("createBooking", {
    body: {
      yachtId: yacht.id,
      startDate: "2099-06-06",
      endDate: "2099-06-13",
      status: "confirmed",
      clientName: "Novak",
      clientEmail: "novak@example.com",
      guests: 4,
    },
  });
  const read = () => owner.api.call("getBooking", { params: { id } });
  return { standIn, owner, id, read };
}

test("an invoice by lines is issued, and a payment whose reply was lost is recorded once", async () => {
  const { standIn, owner, id, read } = await booked();
  await launchApp(standIn, { as: owner, path: `/bookings/${id}` });
  await tap("Add invoice");
  await pass();
  await tap("By lines");
  await fill("Line 1", "Second instalment");
  await fill("Amount 1", "1.250,50");
  await tap("Add line");
  await tap("Issue invoice");
  await screen.findByText("Fill this in.");
  await tap("Remove line 2");
  await tap("Issue invoice");
  await screen.findByText(/0002 issued/);

  await tap("Record payment");
  await pass();
  await fill("Amount", "2000");
  standIn.loseNextReply();
  await tap("Save payment");
  await screen.findByText(/It is safe to try again/);
  await pass(10_000);
  await tap("Save payment");
  await screen.findByText("Payment of €2,000.00 recorded");
  expect(await read()).toMatchObject({
    invoices: [
      { status: "partial" },
      { lines: [{ label: "Second instalment", amount: 1250.5 }] },
    ],
    payments: [{ amount: 2000 }],
  });
});

test("from the Invoices tab an invoice is shared, emailed and credited, and still reads offline", async () => {
  const { standIn, owner, read } = await booked();
  await launchApp(standIn, { as: owner, path: "/invoices" });
  await tap("Due soon · 1");
  await tap(/^Novak/);
  await tap("Share PDF");
  await waitFor(() =>
    expect(device.shared).toMatchObject([
      {
        uri: expect.stringMatching(/0001\.pdf$/),
        mimeType: "application/pdf",
      },
    ]),
  );

  standIn.setMailFails(true);
  await tap("Email to client");
  await pass();
  await tap("Send email");
  await screen.findByText("Email not sent, try again.");
  standIn.setMailFails(false);
  await tap("Send email");
  await screen.findByText("Sent to novak@example.com");

  await pass();
  await tap("More actions");
  await pass();
  await tap(/^Credit invoice/);
  await pass();
  await fill("Reason", "Wrong buyer");
  await tap("I will invoice it again", "switch");
  await tap("Issue credit note");
  await screen.findByText(/0002 issued/);
  expect(await read()).toMatchObject({ total: 9000, uninvoicedAmount: 9000 });

  await pass();
  await setAirplaneMode(standIn, true);
  await tap(/0002/);
  await screen.findByText("Wrong buyer");
  expect(screen.getByRole("button", { name: "Share PDF" })).toBeDisabled();
});
