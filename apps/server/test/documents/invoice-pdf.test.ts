import { refusalOf } from "@yacht-charter/test-kit/people";
import { expect, test } from "vitest";
import { epcPayload } from "../../src/modules/documents/epc-payload.ts";
import { useServer } from "../support/test-server.ts";
import { pdfPages, pdfQrCode, pdfText } from "./read-pdf.ts";

const server = useServer();

const IBAN = "HR1210010051863000160";

async function office(company = {}) {
  const owner = await server.operator(company);
  const { api } = owner;
  const download = ({ id }) => api.call("getInvoicePdf", { params: { id } });
  return {
    ...owner,
    yacht: await owner.addYacht({ name: "Γαλήνη" }),
    download,
    text: async (invoice) => pdfText((await download(invoice)).bytes),
    qrCode: async (invoice) => pdfQrCode((await download(invoice)).bytes),
    settings: (body) => api.call("updateCompany", { body }),
    pay: ({ id }, amount) =>
      api.call("recordPayment", {
        body: { invoiceId: id, amount, date: "2027-03-10", method: "card" },
      }),
  };
}

test("a balance invoice prints every part and every letter, and its QR code asks for what is open", async () => {
  const { api, book, yacht, download, settings, pay } = await office({
    name: "Jedra Šolte",
  });
  await settings({
    address: "Obala 12\n21000 Split",
    taxId: "HR12345678901",
    iban: IBAN,
    bic: "ZABAHR2X",
    invoiceFooter: "Fair winds.",
  });
  const booking = await book(yacht, {
    clientName: "Đurđica Čačić",
    billToAddress: "Ilica 5, Zagreb",
    billToTaxId: "HR999",
    extras: [{ label: "Outboard", amount: 250, taxRatePct: 25 }],
    securityDeposit: 2000,
    notes: "Haggles a lot",
  });
  await pay(booking.invoices[0], 4625);
  const balance = await api.call("createInvoice", {
    body: { bookingId: booking.id, amount: 4625 },
  });
  await pay(balance, 1000.5);

  const { bytes, fileName } = await download(balance);
  expect(fileName).toBe("ADR-2027-0002.pdf");
  const pages = pdfPages(bytes);
  expect(pages).toHaveLength(1);
  for (const part of [
    "Issued 10 Mar 2027 · Due 4 May 2027 · Booking B-0001 ADR-2027-0002",
    "Jedra Šolte Đurđica Čačić Γαλήνη",
    "Obala 12 Ilica 5, Zagreb 1 – 8 Jun 2027",
    "Tax id HR999",
    "Tax id HR12345678901",
    "Balance 13% €4,500.00",
    "Balance 25% €125.00",
    "13% €3,982.30 €517.70",
    "25% €100.00 €25.00",
    "Total €4,625.00",
    "Amount paid €1,000.50",
    "Amount due €3,624.50",
    "IBAN HR12 1001 0051 8630 0016 0",
    "Charter, 7 nights 13% €10,000.00",
    "Discount 10% 13% -€1,000.00",
    "Booking total €9,250.00",
    "ADR-2027-0001 10 Mar 2027 €4,625.00 €4,625.00 €0.00",
    "security deposit of €2,000.00",
    "Fair winds.",
  ])
    expect(pages[0]).toContain(part);
  expect(pages[0]).not.toContain("Haggles");
  expect(pdfQrCode(bytes)).toBe(
    `BCD\n002\n1\nSCT\nZABAHR2X\nJedra Šolte\n${IBAN}\nEUR3624.50\n\n\nADR-2027-0002`,
  );
});

test("there is no QR code once it is paid, or in another currency", async () => {
  const euros = await office();
  const dollars = await office({ currency: "USD" });
  for (const { settings, book, yacht, pay, text, qrCode } of [euros, dollars]) {
    await settings({ iban: IBAN });
    const [deposit] = (await book(yacht)).invoices;
    if (deposit.snapshot.currency === "EUR") await pay(deposit, 4500);
    expect(await text(deposit)).toContain("HR12 1001");
    expect(await qrCode(deposit)).toBeUndefined();
  }
});

test("a long name is cut to what a payment code may hold", () => {
  const payloadTo = (name) =>
    epcPayload({ name, iban: IBAN, bic: "" } as never, 1, "ADR-2027-0001");
  expect(payloadTo("x".repeat(200)).split("\n")[5]).toHaveLength(70);
  expect(Buffer.byteLength(payloadTo("𠮷".repeat(99)))).toBeLessThanOrEqual(
    331,
  );
});

test("later changes leave an issued invoice as it was, but for details that were blank", async () => {
  const { api, book, yacht, text, settings } = await office();
  const { id, version, invoices } = await book(yacht);
  const asIssued = await text(invoices[0]);
  await settings({ name: "Renamed", taxRatePct: 25, proForma: true });
  await api.call("updateYacht", {
    params: { id: yacht.id },
    body: { name: "Bonaca" },
  });
  await api.call("editBooking", {
    params: { id },
    body: { version, clientName: "Weber", basePrice: 12_000 },
  });
  expect(await text(invoices[0])).toBe(asIssued);

  await settings({ iban: IBAN });
  expect(await text(invoices[0])).toContain("HR12 1001");
});

test("quotations, voids, credit notes and pro formas are marked, and imported records have no PDF", async () => {
  const { api, book, yacht, text, download, settings } = await office();
  const option = await book(yacht, { status: "option" });
  const [invoice] = option.invoices;
  expect((await download(invoice)).fileName).toBe("Quotation-B-0001.pdf");
  expect(await text(invoice)).toMatch(
    /Held until 13 Mar 2027, .*Zagreb.*quotation, not an invoice.*€9,000.00/s,
  );

  await api.call("confirmBooking", { params: { id: option.id } });
  const note = await api.call("creditInvoice", {
    params: { id: invoice.id },
    body: { amount: 500, reason: "Late handover" },
  });
  expect(await text(note)).toMatch(
    /Credit note.*Credit on invoice ADR-2027-0001: Late handover.*Total -€500.00/s,
  );
  expect(await text(invoice)).toMatch(/Credited -€500.00.*due €4,000.00/s);

  await settings({ proForma: true });
  const extra = await api.call("createInvoice", {
    body: { bookingId: option.id, amount: 100 },
  });
  expect(await text(extra)).toContain("Pro forma, not a tax invoice");
  await api.call("voidInvoice", {
    params: { id: extra.id },
    body: { reason: "My blunder" },
  });
  expect(await text(extra)).toContain("Void. This document was cancelled");
  expect(await text(extra)).not.toMatch(/blunder|Amount due/);

  await server.sql("UPDATE invoices SET kind = 'imported' WHERE id = $1", [
    invoice.id,
  ]);
  expect(await refusalOf(download(invoice))).toMatchObject({ status: 422 });
});

test("a long invoice breaks between rows, and repeats the table's head", async () => {
  const { book, yacht, download } = await office();
  const extras = Array.from({ length: 100 }, (_, index) => ({
    label: `Extra number ${index}. ${"Words. ".repeat(index % 25)}`,
    amount: 10,
  }));
  const { invoices } = await book(yacht, { extras });
  const pages = pdfPages((await download(invoices[0])).bytes);
  expect(pages.length).toBeGreaterThan(3);
  pages.forEach((page, index) => {
    expect(page).toContain("DESCRIPTION");
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
  });
  expect(pages.join().match(/Extra number \d+/g)).toHaveLength(100);
  expect(pages.at(-1)).toMatch(/Extra number 99.*Booking total €10,000.00/s);
});

test("a script that the font lacks is spelt in Latin letters, and the page says so", async () => {
  const { book, yacht, text } = await office({ invoicePrefix: "Č/1" });
  const { invoices } = await book(yacht, {
    clientName: "李明 (Ирина) <b>\\)",
  });
  const printed = await text(invoices[0]);
  expect(printed).toContain("«LiMing» (Ирина) <b>\\)");
  expect(printed).toContain("is spelt in Latin letters");
});

test("the longest unbroken texts that the API takes still print", async () => {
  const { book, yacht, text } = await office();
  const { invoices } = await book(yacht, {
    clientName: "⛵".repeat(200),
    billToAddress: "庄".repeat(500),
    extras: Array.from({ length: 20 }, (_, index) => ({
      label: String(index).padEnd(200, "W"),
      amount: 1,
      taxRatePct: index,
    })),
  });
  expect(await text(invoices[0])).toMatch(/«Zhuang.*….*total €9,020.00/s);
});
