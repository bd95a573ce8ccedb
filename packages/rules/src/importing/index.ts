export {
  dateOrders,
  markMeanings,
  type Cell,
  type ImportAnswers,
  type ImportQuestion,
  type RowError,
  type Sheet,
} from "./cell.ts";
export {
  bookingColumns,
  importKinds,
  templateHeadings,
  yachtColumns,
  type BookingRow,
  type Columns,
  type ImportKind,
} from "./columns.ts";
export * from "./imported-ledger.ts";
export * from "./read-table.ts";
export * from "./row-clashes.ts";
