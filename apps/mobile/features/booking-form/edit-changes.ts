import type { BookingDetail } from "@yacht-charter/protocol";
import {
  bookingTermsSchema,
  extraSchema,
  FIELDS_AFTER_CANCELLING,
  repricedExtras,
  type BookingTerms,
} from "@yacht-charter/rules";
import { valuesOf, type BookingValues } from "./form-values";

const TERM_NAMES = bookingTermsSchema.keyof().options;
const EXTRA_KEYS = extraSchema.keyof().options;

/** An extra's keys come in any order. */
const written = (value: unknown): string =>
  JSON.stringify(value, Array.isArray(value) ? EXTRA_KEYS : null);

/** The terms that differ from the booking as it was read. */
export function changedTerms(
  booking: BookingDetail,
  values: Partial<BookingTerms>,
): Partial<BookingTerms> {
  const changed = TERM_NAMES.filter(
    (name) =>
      name in values && written(values[name]) !== written(booking[name]),
  );
  // Without its rate, a new agent would get their default one.
  if (changed.includes("agentLinkId")) changed.push("commissionPct");
  return Object.fromEntries(changed.map((name) => [name, values[name]]));
}

/** True if saving these would change nothing. */
export function holds(
  booking: BookingDetail,
  { status, ...terms }: Partial<BookingValues>,
): boolean {
  // Confirming takes the expiry away.
  if (booking.status !== "option") delete terms.optionExpiresAt;
  return (
    (status === undefined || status === valuesOf(booking).status) &&
    Object.keys(changedTerms(booking, terms)).length === 0
  );
}

/** What was changed in the form, as far as the booking's newer version can still take it. */
export function keptChanges(
  read: BookingDetail,
  latest: BookingDetail,
  values: BookingValues,
): Partial<BookingValues> {
  const mine: Partial<BookingValues> = changedTerms(read, values);
  if (latest.status === "cancelled")
    return Object.fromEntries(
      FIELDS_AFTER_CANCELLING.filter((name) => name in mine).map((name) => [
        name,
        mine[name],
      ]),
    );
  if (latest.status === "option") mine.status = values.status;
  // One person's start and another's end make a stay that nobody chose.
  if (mine.startDate || mine.endDate) {
    mine.startDate = values.startDate;
    mine.endDate = values.endDate;
  }
  // Extras that only followed my dates or guests give way to theirs.
  const followed = repricedExtras({ ...values, extras: read.extras });
  if (written(followed) === written(values.extras)) delete mine.extras;
  return { ...mine, extras: repricedExtras({ ...valuesOf(latest), ...mine }) };
}
