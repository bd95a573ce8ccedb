import type { BookingDetail } from "@yacht-charter/protocol";
import type { HistoryEntry } from "@yacht-charter/rules";
import { historyText as text } from "@/lib/strings/booking-detail";
import type { Format } from "@/lib/use-format";

/** The `by` of what the scheduler did. */
export const SYSTEM = "system";

type Change = HistoryEntry["changes"][number];

function writtenValue(
  field: string,
  value: Change["to"],
  format: Format,
): string {
  if (value === null) return text.none;
  if (field === "basePrice" || field === "total")
    return format.money(Number(value));
  if (field === "optionExpiresAt") return format.instant(String(value));
  if (field.endsWith("Date")) return format.date(String(value));
  return field.endsWith("Pct") ? `${value}%` : String(value);
}

function editTitle(changes: readonly Change[]): string {
  const fields = changes.map(({ field }) => field);
  if (fields.every((field) => field === "optionExpiresAt"))
    return text.expiryChanged;
  return fields.includes("yacht") || fields.includes("startDate")
    ? text.moved
    : text.edited;
}

function statusTitle(
  { from, to }: HistoryEntry,
  booking: BookingDetail,
): string {
  if (from) return to === "confirmed" ? text.confirmed : text.ended[from];
  return booking.requestedByAgent
    ? text.requested
    : text.created[to ?? booking.createdAs];
}

/** One entry of a booking's history in plain words. */
export function describeEntry(
  entry: HistoryEntry,
  booking: BookingDetail,
  format: Format,
): { title: string; details: string[] } {
  const note = entry.note ? [entry.note] : [];
  if (entry.type === "status")
    return entry.by === SYSTEM && entry.note
      ? { title: entry.note, details: [] }
      : { title: statusTitle(entry, booking), details: note };
  if (entry.type === "edited")
    return {
      title: editTitle(entry.changes),
      details: [
        ...entry.changes.map(({ field, from, to }) =>
          text.change(
            text.fields[field] ?? field,
            writtenValue(field, from, format),
            writtenValue(field, to, format),
          ),
        ),
        ...note,
      ],
    };
  const invoice = booking.invoices.find(({ id }) => id === entry.invoiceId);
  const amount = format.money(Math.abs(entry.amount ?? 0));
  return {
    title: text.money[entry.type](invoice?.number ?? text.draft, amount),
    details: note,
  };
}
