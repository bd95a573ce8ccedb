import {
  agentNameOf,
  commissionBaseNames,
  countOf,
  describePeriod,
  earlier,
  formatDate,
  formatMoney,
  formatRange,
  negate,
  type AgentLink,
  type CommissionStatement,
  type Company,
  type Money,
  type PlainDate,
  type ReportPeriod,
} from "@yacht-charter/rules";
import type {
  Block,
  Pair,
  PdfDocument,
  Table,
} from "../../common/pdf/document.ts";

export interface StatementSubject {
  statement: CommissionStatement;
  agent: AgentLink;
  company: Company;
  period: ReportPeriod;
  today: PlainDate;
}

type MoneyFormat = (amount: Money) => string;

const SMALL_PRINT =
  "A booking counts on the day it was confirmed, for as long as it stays confirmed. Commission is rounded to the cent on each booking. This statement is not an invoice.";

const POINTS_PER_DIGIT = 6.5;

/** As wide as its total, so that no amount breaks over two lines. */
const figureColumn = (total: string): { width: number; align: "right" } => ({
  width: Math.max(72, total.length * POINTS_PER_DIGIT),
  align: "right",
});

export function statementDocument(subject: StatementSubject): PdfDocument {
  const { statement, company, period, today } = subject;
  const money: MoneyFormat = (amount) => formatMoney(amount, company.currency);
  return {
    title: "Commission statement",
    subtitle: describePeriod(period),
    issuer: company.name,
    particulars: [
      `Made ${formatDate(today)}`,
      `Balance on ${formatDate(earlier(period.to ?? today, today))}`,
    ],
    blocks: [
      parties(subject),
      bookings(statement, money),
      ...(statement.payouts.length > 0 ? [payouts(statement, money)] : []),
      { type: "totals", rows: balance(subject, money) },
      { type: "paragraph", text: SMALL_PRINT },
    ],
  };
}

function parties({ company, agent }: StatementSubject): Block {
  const taxId = company.taxId && `Tax id ${company.taxId}`;
  return {
    type: "columns",
    columns: [
      {
        label: "Operator",
        lines: [company.name, company.address, taxId, company.email],
      },
      {
        label: "Agent",
        lines: [agentNameOf(agent), agent.name && agent.email],
      },
    ],
  };
}

function bookings(statement: CommissionStatement, money: MoneyFormat): Block {
  if (statement.bookings.length === 0)
    return {
      type: "banner",
      tone: "neutral",
      text: "No booking was confirmed in this period.",
    };
  return {
    type: "table",
    title: "Confirmed bookings",
    columns: [
      { label: "Booking", width: 68 },
      { label: "Client and charter" },
      { label: "Total", ...figureColumn(money(statement.bookedValue)) },
      { label: "Base", width: 106, align: "right" },
      { label: "Rate", width: 42, align: "right" },
      { label: "Commission", ...figureColumn(money(statement.commission)) },
    ],
    rows: statement.bookings.map((booking) => [
      `${booking.reference}\n${formatDate(booking.confirmedOn)}`,
      `${booking.clientName}\n${booking.yachtName}, ${formatRange(booking)}`,
      money(booking.total),
      `${money(booking.baseAmount)}\n${commissionBaseNames[booking.commissionBase]}`,
      `${booking.commissionPct}%`,
      money(booking.commission),
    ]),
    total: [
      "Total",
      countOf(statement.bookings.length, "booking"),
      money(statement.bookedValue),
      "",
      "",
      money(statement.commission),
    ],
  };
}

function payouts(statement: CommissionStatement, money: MoneyFormat): Table {
  return {
    type: "table",
    title: "Payouts",
    columns: [
      { label: "Date", width: 68 },
      { label: "Description" },
      { label: "Amount", width: 100, align: "right" },
    ],
    rows: statement.payouts.map(({ date, description, amount }) => [
      formatDate(date),
      description,
      money(amount),
    ]),
    total: ["Total", "", money(statement.paidOut)],
  };
}

function balance(
  { statement, period }: StatementSubject,
  money: MoneyFormat,
): Pair[] {
  const { owedBefore, commission, paidOut, owedAfter } = statement;
  const owed = owedAfter < 0 ? "Agent owes" : "Owed to agent";
  const broughtForward: Pair[] = period.from
    ? [["Brought forward", money(owedBefore)]]
    : [];
  return [
    ...broughtForward,
    ["Commission", money(commission)],
    ["Paid out", money(negate(paidOut))],
    [owed, money(Math.abs(owedAfter))],
  ];
}
