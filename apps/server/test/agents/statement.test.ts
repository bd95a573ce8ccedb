import { sum } from "@yacht-charter/rules";
import { refusalOf } from "@yacht-charter/test-kit/people";
import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";
import { MAX_PDF_LINES } from "../../src/modules/performance/statement.service.ts";
import { pdfText } from "../documents/read-pdf.ts";
import { useServer } from "../support/test-server.ts";
import { agency } from "./agency.ts";

const server = useServer();
const MARCH = { from: "2027-03-01", to: "2027-03-31" };

const rowsOf = ({ bytes }) =>
  parse(Buffer.from(bytes), { bom: true, columns: true });
const columnSum = (rows, name) => sum(rows.map((row) => Number(row[name])));

test("a statement gives base, rate and amount for each booking, and adds up to the cent", async () => {
  const { owner, agent, params, sell, cancel, pay, reverse, figures } =
    await agency(server, { name: "Plavi Obzor Čačić" });
  server.clock.set("2026-12-31T09:00:00Z");
  await sell(3000);
  server.clock.set("2027-02-15T09:00:00Z");
  await sell(6000, { clientName: "February" });
  await pay(400, "2027-02-15");

  server.clock.set("2027-03-10T09:00:00Z");
  // Each rounds up, so the sum is a cent more than 10% of both.
  await sell(1000.05, { clientName: "Đurđica Čačić", notes: "Office note" });
  await sell(1000.05, { clientName: "=1+1" });
  await owner.api.call("updateAgent", {
    params,
    body: { commissionBase: "charter_net", defaultCommissionPct: 12.5 },
  });
  await sell(12_000, {
    discountPct: 10,
    extras: [{ label: "Outboard", amount: 150 }],
  });
  await sell(5000, { status: "option", clientName: "Only an option" });
  await cancel(await sell(4000, { clientName: "Called off" }));
  await reverse(await pay(7000), "Office note");
  await pay(700, "2027-03-10", "SEPA 42");

  const request = { params, query: MARCH };
  const pdf = await agent.api.call("getStatementPdf", request);
  expect(pdf.fileName).toBe("commission-plavi-obzor-cacic-march-2027.pdf");
  const text = pdfText(pdf.bytes);
  for (const line of [
    "Commission statement",
    "Plavi Obzor Čačić",
    "B-0003 Đurđica Čačić €1,000.05 €1,000.05 10% €100.01",
    "B-0005 Novak €10,950.00 €9,557.52 12.5% €1,194.69",
    "Charter price less tax",
    "Total 3 bookings €12,950.10 €1,394.71",
    "Payout, SEPA 42 €700.00",
    "Reversal -€7,000.00",
    "Brought forward €500.00",
    "Paid out -€700.00",
    "Owed to agent €1,194.71",
  ])
    expect(text).toContain(line);
  expect(text).not.toMatch(/February|Only an option|Called off|Office note/);

  const rows = rowsOf(await agent.api.call("getStatementCsv", request));
  expect(rows[2]).toMatchObject({
    Date: "2027-03-10",
    Reference: "B-0005",
    "Commission on": "Charter price less tax",
    Base: "9557.52",
    "Rate %": "12.5",
    Commission: "1194.69",
    Currency: "EUR",
  });
  expect(rows[1].Client).toBe("'=1+1");
  expect(await figures(MARCH)).toMatchObject({
    bookedValue: columnSum(rows, "Total"),
    commission: columnSum(rows, "Commission"),
    paidOut: columnSum(rows, "Paid out"),
    commissionOwed: 1194.71,
  });
});

test("an empty statement says so, and one too long for a PDF still comes as CSV", async () => {
  const { owner, params, pay } = await agency(server);
  const { api } = owner;
  const empty = await api.call("getStatementPdf", { params });
  expect(pdfText(empty.bytes)).toMatch(/No booking.*Owed to agent €0.00/s);

  const { id } = await pay(0.1);
  await server.sql(
    `INSERT INTO payouts
     SELECT (jsonb_populate_record(p, jsonb_build_object('id', gen_random_uuid()))).*
     FROM payouts p, generate_series(1, $2) WHERE id = $1`,
    [id, MAX_PDF_LINES],
  );
  const refusal = await refusalOf(api.call("getStatementPdf", { params }));
  expect(refusal.message).toContain("take the CSV");
  const rows = rowsOf(await api.call("getStatementCsv", { params }));
  expect(columnSum(rows, "Paid out")).toBe(200.1);
});
