import { inventedEmail, refusalOf } from "@yacht-charter/test-kit/people";
import { expect, test } from "vitest";
import { readSettings } from "../../src/common/settings.ts";
import { Mailer } from "../../src/common/mail/mailer.ts";
import { Quotas } from "../../src/common/quotas.ts";
import { useServer } from "../support/test-server.ts";
import { pdfText } from "./read-pdf.ts";

const server = useServer();

async function deposit(clientEmail = inventedEmail()) {
  const owner = await server.operator();
  const { api } = owner;
  const booking = await owner.book(await owner.addYacht(), {
    clientName: "Đurđica Čačić",
    clientEmail,
  });
  const { id } = booking.invoices[0];
  const read = () => api.call("getBooking", { params: { id: booking.id } });
  return {
    ...owner,
    clientEmail,
    read,
    send: (body = {}, idempotencyKey?) =>
      api.call("emailInvoice", { params: { id }, body, idempotencyKey }),
    logged: async () =>
      (await read()).history.filter(({ type }) => type.endsWith("_emailed")),
  };
}

test("the client gets the PDF, replies go to the company, and the history says who sent it where", async () => {
  const { api, company, email, clientEmail, send, logged } = await deposit();
  await api.call("updateCompany", { body: { iban: "HR1210010051863000160" } });
  expect(await send()).toMatchObject({ to: clientEmail });

  const mail = await server.mailbox.take(clientEmail);
  expect(mail.subject).toBe("Invoice ADR-2027-0001 from Adria Sails");
  expect(mail.replyTo.value).toEqual([
    { name: "Adria Sails", address: company.email },
  ]);
  expect(mail.text).toMatch(
    /Dear Đurđica Čačić.*€4,500.00 is due by 17 Mar 2027.*HR12 1001/s,
  );
  expect(mail.attachments).toMatchObject([
    { filename: "ADR-2027-0001.pdf", contentType: "application/pdf" },
  ]);
  expect(pdfText(mail.attachments[0].content)).toContain("due €4,500.00");
  expect(await logged()).toMatchObject([
    { type: "invoice_emailed", by: email, note: clientEmail },
  ]);
});

test("it needs one valid recipient", async () => {
  const { send } = await deposit("");
  for (const to of [undefined, "a@example.com, b@example.com"])
    expect(await refusalOf(send({ to }))).toMatchObject({
      status: 422,
      details: { fields: { to: expect.any(String) } },
    });
  const to = inventedEmail();
  await send({ to });
  expect(server.mailbox.unread(to)).toHaveLength(1);
});

test("only an overdue invoice goes as a reminder", async () => {
  const { api, clientEmail, send, logged } = await deposit();
  expect(await refusalOf(send({ reminder: true }))).toMatchObject({
    code: "wrong_status",
  });
  server.clock.set("2027-03-18T09:00Z");
  await send({ reminder: true });
  const mail = await server.mailbox.take(clientEmail, /^Reminder: Invoice/);
  expect(mail.text).toContain(
    "due on 17 Mar 2027, and €4,500.00 is still open",
  );
  expect(await logged()).toMatchObject([{ type: "reminder_emailed" }]);
  const { items } = await api.call("listInvoices", { query: {} });
  expect(items).toMatchObject([{ remindedAt: "2027-03-18T09:00:00.000Z" }]);
});

test("repeats with one key send one mail, even while the first is on its way", async () => {
  const { clientEmail, send, logged } = await deposit();
  const replies = await Promise.all([1, 2, 3].map(() => send({}, "one")));
  expect(replies).toEqual(Array(3).fill(await send({}, "one")));
  expect(await refusalOf(send({ to: inventedEmail() }, "one"))).toMatchObject({
    code: "already_saved",
  });
  expect(server.mailbox.unread(clientEmail)).toHaveLength(1);
  expect(await logged()).toHaveLength(1);
});

test.each([
  ["refuse", /refused/],
  ["hang", /did not answer/],
] as const)(
  "when the mail server does %s, the invoice stays, other work goes on, and a retry sends it",
  async (behaviour, reason) => {
    const { api, clientEmail, send, read, logged } = await deposit();
    const [invoice] = (await read()).invoices;
    server.mailbox.behaviour = behaviour;
    const failure = refusalOf(send({}, "retried"));
    await api.call("recordPayment", {
      body: {
        invoiceId: invoice.id,
        amount: 500,
        date: "2027-03-10",
        method: "cash",
      },
    });
    expect(await failure).toMatchObject({
      status: 502,
      message: "Email not sent, try again.",
      details: { reason: expect.stringMatching(reason) },
    });
    expect(await logged()).toEqual([]);

    server.mailbox.behaviour = "accept";
    await send({}, "retried");
    expect((await server.mailbox.take(clientEmail)).text).toContain(
      "€4,000.00",
    );
  },
);

test("a mail that was handed over but never confirmed is not sent again under its key", async () => {
  const { clientEmail, send } = await deposit();
  server.mailbox.behaviour = "drop";
  const unconfirmed = { status: 502, details: { unconfirmed: true } };
  expect(await refusalOf(send({}, "dropped"))).toMatchObject(unconfirmed);
  server.mailbox.behaviour = "accept";
  expect(await refusalOf(send({}, "dropped"))).toMatchObject(unconfirmed);
  expect(server.mailbox.unread(clientEmail)).toHaveLength(1);

  await send({}, "on purpose");
  expect(server.mailbox.unread(clientEmail)).toHaveLength(2);
});

test("without a mail server the reason names the setting", async () => {
  const mailer = new Mailer(readSettings({}), server.get(Quotas));
  await expect(
    mailer.send({ to: inventedEmail(), subject: "Invoice", text: "" }),
  ).rejects.toMatchObject({
    message: "Email not sent, try again.",
    details: { reason: expect.stringContaining("SMTP_URL") },
  });
});
