import type { CalendarRow } from "@yacht-charter/protocol";
import {
  byStartDate,
  charterAround,
  freeStretches,
  later,
  monthRange,
  type DateRange,
  type PlainMonth,
  type Yacht,
} from "@yacht-charter/rules";
import { memo, type ReactElement } from "react";
import { Pressable } from "react-native";
import { themedStyles } from "@/components/ui";
import { calendarText } from "@/lib/strings/calendar";
import { useGrid } from "./grid-context";
import { pressX } from "./grid-frame";
import { StayBar } from "./stay-bar";
import { dateAt, spanOf } from "./timeline";
import { belongsTo } from "./use-calendar-months";

const ACTIVATE = [{ name: "activate" }];
/** Long enough that the start of a scroll does not flash as a press. */
const PRESS_DELAY_MS = 80;

interface MonthLaneProps {
  yacht: Yacht;
  month: PlainMonth;
  stays: readonly CalendarRow[];
  /** The month before is not drawn, so stays that began earlier are drawn here. */
  first: boolean;
}

/** One yacht's loaded month: a bar for each stay, and one target for each run of free nights. */
export const MonthLane = memo(function MonthLane({
  yacht,
  month,
  stays,
  first,
}: MonthLaneProps) {
  const { startDate, endDate } = monthRange(month);
  const { earliest } = useGrid().booking;
  const bars = stays.filter((stay) => belongsTo(month, stay, first));
  const free = yacht.active
    ? freeStretches(stays, { startDate: later(startDate, earliest), endDate })
    : [];
  // In date order, as a screen reader and the Tab key go through them.
  return [...bars, ...free]
    .sort(byStartDate)
    .map((part) =>
      isStay(part) ? (
        <StayBar key={part.startDate} stay={part} yachtName={yacht.name} />
      ) : (
        <FreeNights
          key={part.startDate}
          yacht={yacht}
          nights={part}
          stays={stays}
        />
      ),
    );
});

const isStay = (part: DateRange): part is CalendarRow => "status" in part;

function FreeNights({
  yacht,
  nights,
  stays,
}: {
  yacht: Yacht;
  nights: DateRange;
  stays: readonly CalendarRow[];
}): ReactElement {
  const styles = useStyles();
  const { timeline, format, booking } = useGrid();
  const span = spanOf(timeline, nights);

  function bookAt(x: number): void {
    const dates =
      charterAround(stays, dateAt(timeline, span.left + x)) ?? nights;
    booking.start({
      yachtId: yacht.id,
      startDate: later(dates.startDate, booking.earliest),
      endDate: dates.endDate,
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={calendarText.free(yacht.name, format.range(nights))}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={() => bookAt(0)}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPress={(event) => bookAt(pressX(event))}
      style={({ pressed }) => [styles.free, span, pressed && styles.pressed]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  free: { position: "absolute", top: 0, bottom: 0 },
  pressed: { backgroundColor: colors.accent, opacity: 0.12 },
}));
