import {
  amount,
  count,
  date,
  instant,
  keyword,
  percent,
  text,
  type ColumnKind,
} from "./column-kinds.ts";

export interface Column<Value = unknown> {
  kind: ColumnKind<Value>;
  /** The template's heading, then others that are understood. */
  headings: readonly [string, ...string[]];
  required: boolean;
}
export type Columns = Record<string, Column>;

/** A row's values. A blank cell has none. */
export type ValuesOf<Of extends Columns> = {
  [Field in keyof Of]?: Of[Field] extends Column<infer Value> ? Value : never;
};

const optional = <Value>(
  kind: ColumnKind<Value>,
  ...headings: [string, ...string[]]
): Column<Value> => ({ kind, headings, required: false });

const required: typeof optional = (...column) => ({
  ...optional(...column),
  required: true,
});

const yachtType = keyword([
  ["monohull", "monohull", "sailboat", "sailingyacht", "sailingboat"],
  ["catamaran", "catamaran", "cat"],
  ["motor", "motor", "motoryacht", "motorboat"],
  ["gulet", "gulet"],
]);

const weekday = keyword([
  [0, "Sunday", "sun", "0"],
  [1, "Monday", "mon", "1"],
  [2, "Tuesday", "tue", "tues", "2"],
  [3, "Wednesday", "wed", "3"],
  [4, "Thursday", "thu", "thur", "thurs", "4"],
  [5, "Friday", "fri", "5"],
  [6, "Saturday", "sat", "6"],
]);

const status = keyword([
  ["confirmed", "confirmed", "booked"],
  ["option", "option"],
  ["blocked", "blocked", "block"],
  ["cancelled", "cancelled", "canceled"],
]);

export const yachtColumns = {
  name: required(text, "name", "yacht name", "yacht", "boat"),
  type: required(yachtType, "type", "yacht type"),
  base: required(text, "base", "home port"),
  berths: required(count, "berths"),
  cabins: required(count, "cabins"),
  changeoverDay: optional(weekday, "changeover day", "changeover"),
  weeklyPrice: required(amount, "weekly price", "price per week", "price"),
} satisfies Columns;

export const bookingColumns = {
  yacht: required(text, "yacht", "yacht name", "boat"),
  startDate: required(date, "start date", "start", "from", "check-in"),
  endDate: required(date, "end date", "end", "to", "check-out"),
  status: required(status, "status"),
  clientName: optional(text, "client name", "client", "customer"),
  clientEmail: optional(text, "client email", "email"),
  clientPhone: optional(text, "client phone", "phone"),
  guests: optional(count, "guests", "pax"),
  basePrice: optional(amount, "base price", "price"),
  discountPct: optional(percent, "discount %", "discount pct"),
  invoiceNumber: optional(text, "invoice number", "invoice no"),
  invoiced: optional(amount, "invoiced", "invoiced amount"),
  paid: optional(amount, "paid", "paid amount"),
  notes: optional(text, "notes", "note"),
  nationality: optional(text, "nationality"),
  embarkPort: optional(text, "embark port"),
  disembarkPort: optional(text, "disembark port"),
  agentEmail: optional(text, "agent email"),
  commissionPct: optional(percent, "commission %", "commission pct"),
  commissionPaid: optional(amount, "commission paid"),
  dueDate: optional(date, "due date"),
  optionExpiresAt: optional(instant, "option expiry", "option expires at"),
  confirmedOn: optional(date, "confirmation date", "confirmed on"),
} satisfies Columns;
export type BookingRow = ValuesOf<typeof bookingColumns>;

export const importKinds = ["yachts", "bookings"] as const;
export type ImportKind = (typeof importKinds)[number];

export function templateHeadings(kind: ImportKind): string[] {
  const columns: Columns = kind === "yachts" ? yachtColumns : bookingColumns;
  return Object.values(columns).map(({ headings }) => headings[0]);
}
