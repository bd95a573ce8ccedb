import assert from "node:assert/strict";
import { mkdir } from "node:fs/promises";
import { dirname } from "node:path";
import { fileURLToPath } from "node:url";
import { newest } from "@yacht-charter/rules";
import { startMailbox } from "@yacht-charter/test-kit/mailbox";
import { newOperator, signIn, type Site } from "@yacht-charter/test-kit/people";
import {
  runCommand,
  startServerProcess,
} from "@yacht-charter/test-kit/server-process";
import manifest from "../../package.json" with { type: "json" };

// Makes this release's sample backup, which the tests of every later release must restore whole.
// Its company and people are invented, and it has rows in every table that keeps any.

const file = fileURLToPath(
  new URL(
    `../../apps/server/test/operations/released-backups/${manifest.version}.backup`,
    import.meta.url,
  ),
);
const date = new Date().toISOString().slice(0, 10);
const nextYear = Number(date.slice(0, 4)) + 1;
const week = (start: string, end: string) => ({
  startDate: `${nextYear}-${start}`,
  endDate: `${nextYear}-${end}`,
});

async function fill(site: Site) {
  const { api, addYacht, book } = await newOperator(site, {
    name: "Invented Sails",
  });
  await api.call("inviteMember", {
    body: { email: "staff@example.com", role: "staff" },
  });
  const agent = await api.call("inviteAgent", {
    body: { email: "agent@example.com", defaultCommissionPct: 15 },
  });
  await signIn(site, "agent@example.com");

  const yacht = await addYacht();
  const csv = `yacht,start date,end date,status,client name,guests,base price
Aurora,${nextYear}-07-03,${nextYear}-07-10,confirmed,Jörg Müller,6,3150`;
  await api.call("importBookings", {
    file: { bytes: Buffer.from(csv), mediaType: "text/csv" },
  });
  const params = { id: yacht.id };
  await api.call("createFeed", { params });
  await book(yacht, { ...week("05-01", "05-08"), status: "option" });
  const booking = await book(yacht, {
    ...week("06-01", "06-08"),
    clientName: "Đurđa Παπαδοπούλου",
    clientEmail: "client@example.com",
    agentLinkId: agent.id,
    extras: [{ label: "Čišćenje", amount: 150.5 }],
  });

  const invoiceId = newest(booking.invoices).id;
  const invoice = { id: invoiceId };
  await api.call("recordPayment", {
    body: { invoiceId, amount: 2000, date, method: "card" },
    idempotencyKey: "payment",
  });
  await api.call("creditInvoice", {
    params: invoice,
    body: { amount: 100, reason: "Goodwill" },
  });
  await api.call("emailInvoice", {
    params: invoice,
    body: {},
    idempotencyKey: "email",
  });
  await api.call("recordPayout", {
    params: { id: agent.id },
    body: { amount: 500, date },
  });
}

const mailbox = await startMailbox();
const server = await startServerProcess({ SMTP_URL: mailbox.url });
try {
  await fill({ url: server.url, mailbox });
  await mkdir(dirname(file), { recursive: true });
  const { exitCode, output } = await runCommand(["backup", file], {
    DATA_DIR: server.dataDir,
  });
  assert.equal(exitCode, 0, output);
  console.log(output.trim());
} finally {
  await Promise.all([server.stop(), mailbox.stop()]);
}
