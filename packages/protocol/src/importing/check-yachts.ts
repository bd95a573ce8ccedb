import {
  foldText,
  invalidField,
  newYacht,
  readTable,
  yachtColumns,
  type ImportAnswers,
  type Occasion,
  type Sheet,
  type Yacht,
} from "@yacht-charter/rules";
import { limits } from "../limits.ts";
import { yachtInput } from "../routes/yachts.ts";
import { checkRows, importReport, type ImportReport } from "./report.ts";

/** Passes each row through the yacht form's rules. A name that the fleet has is skipped. */
export function checkYachtImport(
  sheets: readonly Sheet[],
  answers: ImportAnswers,
  fleet: readonly Yacht[],
  occasion: Occasion,
): { report: ImportReport; yachts: Yacht[] } {
  const table = readTable(sheets, yachtColumns, occasion.company, answers);
  const saved = new Set(fleet.map(({ name }) => foldText(name)));
  const rowByName = new Map<string, number>();
  const yachts: Yacht[] = [];
  const findings = checkRows(table, yachtColumns, (values, row) => {
    const input = yachtInput.parse(values);
    const name = foldText(input.name);
    if (saved.has(name)) return "Already in the fleet, and left as it is.";
    if (rowByName.has(name))
      throw invalidField(
        "name",
        `${input.name} is also in row ${rowByName.get(name)}. Bookings find their yacht by name, so give each its own.`,
      );
    rowByName.set(name, row);
    if (fleet.length + yachts.length >= limits.yachts)
      throw invalidField(
        "name",
        `A fleet can have ${limits.yachts} yachts at most.`,
      );
    yachts.push(newYacht(input, occasion));
    return undefined;
  });
  return { report: importReport(table, findings), yachts };
}
