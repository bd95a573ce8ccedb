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
import { View } from "react-native";
import { IconButton, themedStyles } from "@/components/ui";
import { useOnline } from "@/lib/api";
import { useScope } from "@/lib/session";
import { calendarText } from "@/lib/strings/calendar";
import { common } from "@/lib/strings/common";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";
import { GridContext } from "./grid-context";
import { GridFrame } from "./grid-frame";
import type { GridFrameHandle } from "./grid-frame-props";
import { MonthBackdrop, MonthDates } from "./month-days";
import { MonthLane, UnknownMonth } from "./month-lane";
import { dateAt, ROW_HEIGHT, timelineFor, xOf } from "./timeline";
import { useBookingStarter } from "./use-booking-starter";
import { prefetchMonth, useCalendarMonths } from "./use-calendar-months";
import { useDrawnArea, type Position, type Size } from "./use-drawn-area";
import { YachtName } from "./yacht-name";

/** The date in focus is the second column, so that the day before shows what ends on it. */
const LEAD_DAYS = 1;
/** A longer way is jumped, since gliding would load every month between. */
const GLIDE_DAYS = 31;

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
  const styles = useStyles();
  const today = useToday();
  const online = useOnline();
  const scope = useScope();
  const format = useFormat();
  const booking = useBookingStarter();
  const frame = useRef<GridFrameHandle>(null);
  const [timeline] = useState(() => timelineFor(today, wide));
  const lead = LEAD_DAYS * timeline.dayWidth;
  const [initialX] = useState(() => xOf(timeline, focus.current) - lead);
  const [{ months, firstRow, endRow }, follow] = useDrawnArea(
    timeline,
    size,
    initialX,
  );
  const loads = useCalendarMonths(months);
  const grid = useMemo(
    () => ({ timeline, format, booking }),
    [timeline, format, booking],
  );

  useEffect(() => {
    prefetchMonth(scope, addMonths(months[0]!, -1));
    prefetchMonth(scope, addMonths(months.at(-1)!, 1));
  }, [scope, months]);

  function goTo(date: PlainDate, mayGlide = true): void {
    const x = xOf(timeline, date);
    const distance = Math.abs(x - xOf(timeline, focus.current));
    frame.current?.scrollToX(
      x - lead,
      mayGlide && distance < GLIDE_DAYS * timeline.dayWidth,
    );
  }
  useImperativeHandle(ref, () => ({ goTo }));

  function onScroll(moved: Partial<Position>): void {
    follow(moved);
    if (moved.x !== undefined)
      onFocusChange(dateAt(timeline, moved.x + lead + timeline.dayWidth / 2));
  }

  const step = (count: number) => () =>
    goTo(`${addMonths(monthOf(focus.current), count)}-01`, false);
  const openWeeks = useCallback(
    (yacht: Yacht) => router.push(`/yachts/${yacht.id}?from=${focus.current}`),
    [focus],
  );

  const width = xOf(timeline, timeline.endDate);
  const drawn = yachts.slice(firstRow, endRow);
  return (
    <GridContext value={grid}>
      <GridFrame
        ref={frame}
        width={width}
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
          <View
            key={yacht.id}
            testID={`lane-${yacht.name}`}
            style={[
              styles.lane,
              { top: (firstRow + index) * ROW_HEIGHT, width },
              !yacht.active && styles.inactive,
            ]}
          >
            <View style={styles.rule} />
            {loads.map(({ data, error }, place) => {
              const month = months[place]!;
              return data ? (
                <MonthLane
                  key={month}
                  yacht={yacht}
                  month={month}
                  stays={data[yacht.id]}
                  first={!loads[place - 1]?.data}
                />
              ) : (
                <UnknownMonth
                  key={month}
                  month={month}
                  label={
                    online && !error
                      ? calendarText.loading
                      : calendarText.notLoaded
                  }
                />
              );
            })}
          </View>
        ))}
      </GridFrame>
    </GridContext>
  );
});

const useStyles = themedStyles((colors) => ({
  corner: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
  },
  lane: { position: "absolute", left: 0, height: ROW_HEIGHT },
  inactive: { backgroundColor: colors.sunken },
  rule: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.border,
  },
}));
