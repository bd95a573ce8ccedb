import { weekdayOf, type DateRange, type PlainDate } from "../dates.ts";
import { foldText } from "../format.ts";
import type { BookingTerms } from "../records/booking.ts";
import type { Yacht } from "../records/yacht.ts";

/** Worth a second look, and never a reason to refuse. */
export type CharterHint =
  | { kind: "start_passed" }
  | { kind: "off_changeover" }
  | { kind: "other_port"; port: string; since: PlainDate }
  | { kind: "no_skipper_berth" };

/** A block among them leaves the yacht where it was. */
type EarlierStay = DateRange & { status: string; disembarkPort?: string };

/** `stays` are the yacht's other bookings. */
export function charterHints(
  charter: Pick<
    BookingTerms,
    "startDate" | "embarkPort" | "guests" | "skipper"
  >,
  yacht: Pick<Yacht, "base" | "berths" | "changeoverDay">,
  stays: readonly EarlierStay[],
  today: PlainDate,
): CharterHint[] {
  const hints: CharterHint[] = [];
  if (charter.startDate < today) hints.push({ kind: "start_passed" });
  if (weekdayOf(charter.startDate) !== yacht.changeoverDay)
    hints.push({ kind: "off_changeover" });

  const [previous] = stays
    .filter(
      ({ status, endDate }) =>
        status !== "blocked" && endDate <= charter.startDate,
    )
    .sort((a, b) => b.endDate.localeCompare(a.endDate));
  const port = previous?.disembarkPort;
  if (port && foldText(port) !== foldText(charter.embarkPort || yacht.base))
    hints.push({ kind: "other_port", port, since: previous.endDate });

  if (charter.skipper && charter.guests >= yacht.berths)
    hints.push({ kind: "no_skipper_berth" });
  return hints;
}
