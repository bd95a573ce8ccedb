import {
  bookingColumns,
  countOf,
  foldText,
  hasMoney,
  importedLedger,
  invalidField,
  readTable,
  rowClashes,
  type AgentLink,
  type BookingRow,
  type ImportAnswers,
  type Ledger,
  type Occasion,
  type RowStay,
  type Sheet,
  type Stay,
  type Yacht,
} from "@yacht-charter/rules";
import * as field from "../fields.ts";
import { newBookingInput } from "../routes/bookings.ts";
import { checkRows, importReport, type ImportReport } from "./report.ts";

const rowInput = newBookingInput.extend({
  invoiceNumber: field.line.optional(),
  invoiced: field.amount.optional(),
  paid: field.amount.optional(),
  commissionPaid: field.amount.optional(),
  dueDate: field.date.optional(),
  confirmedOn: field.date.optional(),
});

export interface BookingImportStore {
  fleet: readonly Yacht[];
  agents: readonly AgentLink[];
  /** Every booking that is not cancelled. */
  stays: readonly Stay[];
  /** Whether an earlier import took this very row. Its booking may have been moved or cancelled since. */
  wasImported(rowKey: string): boolean;
  /** Takes each new booking, to be saved if the report has no error. */
  collect(ledger: Ledger, rowKey: string): void;
}

const twinKey = (
  stay: Pick<Stay, "yachtId" | "startDate" | "endDate" | "clientName">,
): string =>
  `${stay.yachtId} ${stay.startDate} ${stay.endDate} ${foldText(stay.clientName ?? "")}`;

/** The same for a row however the file was saved. */
const rowKeyOf = (values: BookingRow, yacht: Yacht): string =>
  JSON.stringify({ ...values, yacht: yacht.id }, Object.keys(bookingColumns));

function yachtFinder(fleet: readonly Yacht[]): (name: string) => Yacht {
  const byName = new Map<string, Yacht[]>();
  for (const yacht of fleet) {
    const name = foldText(yacht.name);
    byName.set(name, [...(byName.get(name) ?? []), yacht]);
  }
  return (name) => {
    const alike = byName.get(foldText(name)) ?? [];
    const [yacht, ...others] =
      alike.length > 1 ? alike.filter((one) => one.name === name) : alike;
    if (yacht && others.length === 0) return yacht;
    throw invalidField(
      "yacht",
      alike.length > 1
        ? `More than one yacht is named "${name}". Rename one of them first.`
        : `No yacht is named "${name.slice(0, 60)}". Add or import it first.`,
    );
  };
}

function agentFinder(
  agents: readonly AgentLink[],
): (values: BookingRow) => AgentLink | null {
  const byEmail = new Map(agents.map((agent) => [agent.email, agent]));
  return ({ agentEmail, commissionPct }) => {
    if (!agentEmail && !commissionPct) return null;
    const agent = byEmail.get(agentEmail?.toLowerCase() ?? "");
    if (agent) return agent;
    throw invalidField(
      "agentEmail",
      agentEmail
        ? `No agent has the address "${agentEmail.slice(0, 60)}". Invite them first.`
        : "A commission needs an agent email.",
    );
  };
}

/** Passes each row through the booking form's rules, and looks for clashes. */
export function checkBookingImport(
  sheets: readonly Sheet[],
  answers: ImportAnswers,
  store: BookingImportStore,
  occasion: Occasion,
): ImportReport {
  const table = readTable(sheets, bookingColumns, occasion.company, answers);
  const yachtNamed = yachtFinder(store.fleet);
  const agentOf = agentFinder(store.agents);
  const saved = new Map(store.stays.map((stay) => [twinKey(stay), stay]));
  const wanted: RowStay[] = [];
  const unpriced: number[] = [];

  const findings = checkRows(table, bookingColumns, (values, row) => {
    if (values.status === "cancelled") {
      if (!hasMoney(values)) return "Cancelled, and left out.";
      throw invalidField(
        "status",
        "A cancelled booking with money on it cannot be imported. Remove the row.",
      );
    }
    const yacht = yachtNamed(values.yacht ?? "");
    const input = rowInput.parse({ ...values, yachtId: yacht.id });
    if (input.status === "blocked") {
      // A sheet often says what a block is for in the client's place.
      input.notes ??= input.clientName;
      input.clientName = "";
    }
    const twin = saved.get(twinKey(input));
    if (twin) return `Already saved as ${twin.reference}, and left as it is.`;
    const rowKey = rowKeyOf(values, yacht);
    if (store.wasImported(rowKey))
      return "Imported before, and changed or cancelled since.";

    const { yachtId, startDate, endDate, status } = input;
    if (startDate < endDate)
      wanted.push({ row, yachtId, startDate, endDate, status });
    if (status !== "blocked" && input.basePrice === undefined)
      unpriced.push(row);
    const parties = { yacht, agent: agentOf(values) };
    store.collect(importedLedger(input, input, parties, occasion), rowKey);
    return undefined;
  });
  if (unpriced.length > 0)
    table.notes.unshift(
      `The list price is used for ${countOf(unpriced.length, "booking")} with no base price, starting with row ${unpriced[0]}.`,
    );
  return importReport(table, {
    ...findings,
    errors: [...findings.errors, ...rowClashes(wanted, store.stays)],
  });
}
