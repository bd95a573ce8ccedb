import type { YachtStay, YachtWeek } from "@yacht-charter/protocol";
import {
  byStartDate,
  freeStretches,
  later,
  nightsOf,
  type DateRange,
  type Yacht,
} from "@yacht-charter/rules";
import { router } from "expo-router";
import { stayName } from "@/features/calendar/stay-looks";
import type { BookingStarter } from "@/features/calendar/use-booking-starter";
import { deskText } from "@/lib/strings/desk";
import { bookingStatusLooks, type StatusLook } from "@/lib/strings/labels";
import { weeksText } from "@/lib/strings/weeks";
import type { Format } from "@/lib/use-format";

/** A stay in a week, or a run of its free nights. */
export interface WeekPart extends DateRange {
  text: string;
  free: boolean;
  overdue?: boolean;
  /** Missing where the viewer may neither open nor book it. */
  open?: () => void;
}

export function weekLook({ status, nights }: YachtWeek): StatusLook {
  if (status === "free") return { label: weeksText.free, tone: "success" };
  if (status !== "partial") return bookingStatusLooks[status];
  const free = nights.filter((night) => night === "free").length;
  return { label: weeksText.nightsFree(free), tone: "neutral" };
}

function stayText(stay: YachtStay, format: Format): string {
  if (stay.reason) return weeksText.blocked(stay.reason);
  const payment = stay.overdue ? "overdue" : stay.paymentStatus;
  return [
    stayName(stay),
    stay.status === "confirmed" && stay.guests && deskText.guests(stay.guests),
    stay.status === "confirmed" && payment && weeksText.payment[payment],
    stay.status === "option" &&
      stay.optionExpiresAt &&
      weeksText.expires(format.instant(stay.optionExpiresAt)),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** In date order. A week that is all free, or all one stay, has a single part. */
export function partsOf(
  week: YachtWeek,
  yacht: Yacht,
  format: Format,
  booking: BookingStarter,
): WeekPart[] {
  const taken = week.stays.map((stay): WeekPart => ({
    startDate: stay.startDate,
    endDate: stay.endDate,
    text: stayText(stay, format),
    free: false,
    overdue: stay.overdue,
    open: stay.id ? () => router.push(`/bookings/${stay.id}`) : undefined,
  }));
  const free = freeStretches(week.stays, week).map((nights): WeekPart => {
    const wish = {
      yachtId: yacht.id,
      startDate: later(nights.startDate, booking.earliest),
      endDate: nights.endDate,
    };
    return {
      ...nights,
      text:
        week.status === "free"
          ? (week.season ?? weeksText.defaultPrice)
          : weeksText.nightsFree(nightsOf(nights)),
      free: true,
      open:
        yacht.active && nightsOf(wish) > 0
          ? () => booking.start(wish)
          : undefined,
    };
  });
  return [...taken, ...free].sort(byStartDate);
}
