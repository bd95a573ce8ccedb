import type { CalendarRow } from "@yacht-charter/protocol";
import {
  addMonths,
  monthOf,
  type PlainDate,
  type Yacht,
} from "@yacht-charter/rules";
import { router } from "expo-router";
import {
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type Ref,
  type RefObject,
} from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui";
import { useOnline } from "@/lib/api";
import { useScope } from "@/lib/session";
import { createStore } from "@/lib/store";
import { common } from "@/lib/strings/common";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";
import { GridContext } from "./grid-context";
import { GridFrame } from "./grid-frame";
import type { GridFrameHandle } from "./grid-frame-props";
import { MonthBackdrop, MonthDates } from "./month-days";
import { dateAt, ROW_HEIGHT, timelineFor, xOf } from "./timeline";
import { useBookingStarter } from "./use-booking-starter";
import { prefetchMonth, useCalendarMonths } from "./use-calendar-months";
import { useDrawnArea, type Position, type Size } from "./use-drawn-area";
import { YachtLane, type MonthContent } from "./yacht-lane";
import { YachtName } from "./yacht-name";

/** The date in focus is the second column, so that the day before shows what ends on it. */
const LEAD_DAYS = 1;
/** A longer way is jumped, since gliding would load every month between. */
const GLIDE_DAYS = 31;
/** A scroll that reports nothing for this long has come to rest. */
const REST_MS = 100;
const NO_STAYS: CalendarRow[] = [];

export interface FleetGridHandle {
  goTo: (date: PlainDate) => void;
}

export interface FleetGridProps {
  ref: Ref<FleetGridHandle>;
  yachts: readonly Yacht[];
  size: Size;
  /** It opens here, and must be given a new `key` when `wide` changes. */
  focus: RefObject<PlainDate>;
  wide: boolean;
  onFocusChange: (date: PlainDate) => void;
}

/** Draws only the rows and months that are in or near view. */
export const FleetGrid = memo(function FleetGrid({
  ref,
  yachts,
  size,
  focus,
  wide,
  onFocusChange,
}: FleetGridProps) {
  const today = useToday();
  const online = useOnline();
  const scope = useScope();
  const format = useFormat();
  const booking = useBookingStarter();
  const frame = useRef<GridFrameHandle>(null);
  const [timeline] = useState(() => timelineFor(today, wide));
  const lead = LEAD_DAYS * timeline.dayWidth;
  const [initialX] = useState(() => xOf(timeline, focus.current) - lead);
  const [restingX] = useState(() => createStore(initialX));
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [{ months, firstRow, endRow }, follow] = useDrawnArea(
    timeline,
    size,
    initialX,
  );
  const loads = useCalendarMonths(months);
  const grid = useMemo(
    () => ({ timeline, format, booking, restingX }),
    [timeline, format, booking, restingX],
  );

  useEffect(() => {
    prefetchMonth(scope, addMonths(months[0]!, -1));
    prefetchMonth(scope, addMonths(months.at(-1)!, 1));
  }, [scope, months]);

  function onScroll(moved: Partial<Position>): void {
    follow(moved);
    const { x } = moved;
    if (x === undefined) return;
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(() => restingX.set(x), REST_MS);
    onFocusChange(dateAt(timeline, x + lead + timeline.dayWidth / 2));
  }

  function goTo(date: PlainDate, mayGlide = true): void {
    const x = xOf(timeline, date) - lead;
    const glide =
      mayGlide && Math.abs(x - restingX.get()) < GLIDE_DAYS * timeline.dayWidth;
    frame.current?.scrollToX(x, glide);
    // The scroller reports a jump a frame late, and the title should arrive with the bars.
    if (!glide) onScroll({ x });
  }
  useImperativeHandle(ref, () => ({ goTo }));

  const step = (count: number) => () =>
    goTo(`${addMonths(monthOf(focus.current), count)}-01`, false);
  const openWeeks = useCallback(
    (yacht: Yacht) => router.push(`/yachts/${yacht.id}?from=${focus.current}`),
    [focus],
  );

  const contentsOf = ({ id }: Yacht): MonthContent[] =>
    loads.map(({ data, error }) => {
      if (data) return data[id] ?? NO_STAYS;
      return online && !error ? "loading" : "notLoaded";
    });
  const drawn = yachts.slice(firstRow, endRow);
  return (
    <GridContext value={grid}>
      <GridFrame
        ref={frame}
        width={xOf(timeline, timeline.endDate)}
        height={yachts.length * ROW_HEIGHT}
        nameWidth={timeline.nameWidth}
        initialX={initialX}
        onScroll={onScroll}
        corner={
          <View style={styles.corner}>
            <IconButton
              variant="link"
              icon="chevron-back"
              label={common.previousMonth}
              onPress={step(-1)}
            />
            <IconButton
              variant="link"
              icon="chevron-forward"
              label={common.nextMonth}
              onPress={step(1)}
            />
          </View>
        }
        dates={months.map((month) => (
          <MonthDates key={month} month={month} today={today} />
        ))}
        names={drawn.map((yacht, index) => (
          <YachtName
            key={yacht.id}
            yacht={yacht}
            row={firstRow + index}
            wide={wide}
            onPress={openWeeks}
          />
        ))}
      >
        {months.map((month) => (
          <MonthBackdrop key={month} month={month} today={today} />
        ))}
        {drawn.map((yacht, index) => (
          <YachtLane
            key={yacht.id}
            yacht={yacht}
            row={firstRow + index}
            months={months}
            contents={contentsOf(yacht)}
          />
        ))}
      </GridFrame>
    </GridContext>
  );
});

const styles = StyleSheet.create({
  corner: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
  },
});
