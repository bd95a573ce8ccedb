import { countOf, type ImportKind } from "@yacht-charter/rules";

const records = (count: number, kind: ImportKind): string =>
  countOf(count, kind === "yachts" ? "yacht" : "booking");

export const importText = {
  title: "Import",
  kinds: { yachts: "Yachts", bookings: "Bookings" },
  about: {
    yachts: [
      "One row for each yacht, with its name, type, base, berths, cabins and weekly price.",
      "Import yachts before bookings, which find their yacht by name.",
    ],
    bookings: [
      "One row for each booking, with its yacht, dates, status, client name and guests.",
      "Nobody is billed or emailed. What was invoiced and paid is kept under its old number.",
    ],
  },
  previewFirst: "You see a preview before anything is saved.",
  template: "Get the template",
  templateHint: "An empty sheet with every column",
  chooseFile: "Choose a .xlsx or .csv file",
  chooseAnother: "Choose another file",
  change: "Change",
  rows: (count: number): string => countOf(count, "row"),
  tooLarge: "A file can have 10 MB at most. Split it, and import each part.",
  checking: "Checking the file",
  checkingHint: "Nothing is saved yet.",
  saving: (count: number, kind: ImportKind): string =>
    `Saving ${records(count, kind)}`,
  savingHint: "Either all of them are saved, or none.",
  elapsed: (seconds: number): string => `${countOf(seconds, "second")} so far`,
  question: (row: number, text: string): string =>
    `Row ${row} has ${text}. Which is meant?`,
  questionHint: "Your answer holds for the whole file.",
  ready: (count: number, kind: ImportKind): string =>
    count > 0
      ? `${records(count, kind)} ready to import`
      : "Nothing new to import",
  willSkip: (count: number): string =>
    `${countOf(count, "row")} will be skipped.`,
  errors: (count: number): string => `${countOf(count, "problem")} to fix`,
  errorsHint: "Nothing was saved. Correct the file, then choose it again.",
  firstErrors: (count: number): string => `The first ${count} are listed.`,
  remarks: "Before you import",
  unknownColumns: (names: string[]): string =>
    `Unknown ${names.length === 1 ? "column" : "columns"}, left out: ${names.join(", ")}.`,
  asRead: (shown: number, all: number): string =>
    shown < all ? `The first ${shown} of ${all} rows, as read` : "As read",
  row: (row: number): string => `Row ${row}`,
  column: (heading: string): string =>
    heading.charAt(0).toUpperCase() + heading.slice(1),
  outcomes: {
    new: { label: "New", tone: "success" },
    skipped: { label: "Skipped", tone: "neutral" },
    error: { label: "Problem", tone: "danger" },
  },
  save: (count: number, kind: ImportKind): string =>
    `Import ${records(count, kind)}`,
  imported: (count: number, kind: ImportKind): string =>
    count > 0 ? `${records(count, kind)} imported` : "Everything is saved",
  skipped: (count: number): string => `${countOf(count, "row")} skipped.`,
  nextBookings: "Import bookings next",
  openCalendar: "Open the calendar",
} as const;

export const exportText = {
  title: "Export",
  period: "Period",
  allTime: "All time",
  from: "From",
  to: "To",
  noLimit: "No limit",
  semicolons: "Semicolons and decimal commas",
  semicolonsHint: "Turn this on if your Excel writes 1.234,50.",
  files: "CSV files",
  preparing: "Preparing the file…",
  exportBookings: {
    title: "Bookings",
    about: "Those that start in the period, cancelled ones included",
  },
  exportInvoices: {
    title: "Invoices",
    about: "Net and tax at each rate, with voids and credit notes",
  },
  exportPayments: {
    title: "Payments",
    about: "With refunds and reversals",
  },
  importedLeftOut:
    "Imported invoices and their imported payments appear only in the bookings file, so that they are not reported twice.",
} as const;
