import {
  formatDate,
  monthOf,
  monthRange,
  occupancyPct,
  type PlainDate,
  type Yacht,
} from "@yacht-charter/rules";
import { space } from "@yacht-charter/theme";
import { router } from "expo-router";
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  Button,
  EmptyState,
  IconButton,
  Notice,
  Screen,
} from "@/components/ui";
import { messageOf, useOnline } from "@/lib/api";
import { useMembership } from "@/lib/session";
import { calendarText } from "@/lib/strings/calendar";
import { common } from "@/lib/strings/common";
import { useToday } from "@/lib/use-today";
import { CalendarToolbar } from "./calendar-toolbar";
import { FleetGrid, type FleetGridHandle } from "./fleet-grid";
import { MonthSheet } from "./month-sheet";
import { timelineDates } from "./timeline";
import { useCalendarMonths } from "./use-calendar-months";
import type { Size } from "./use-drawn-area";
import { useFleetFilter } from "./use-fleet-filter";

const WIDE_FROM = 768;

export interface FleetCalendarProps {
  yachts: Yacht[];
  /** The date in focus changes with every scroll, so only its month is state. */
  focus: RefObject<PlainDate>;
  /** A date to go to, from the screen's address. */
  linked: PlainDate | undefined;
}

export function FleetCalendar({
  yachts,
  focus,
  linked,
}: FleetCalendarProps): ReactElement {
  const { name, role } = useMembership();
  const agent = role === "agent";
  const today = useToday();
  const online = useOnline();
  const window = useWindowDimensions();
  const wide = window.width >= WIDE_FROM;
  const { filter, setFilter, shown } = useFleetFilter(yachts);
  const [size, setSize] = useState<Size>(window);
  const [picking, setPicking] = useState(false);
  const grid = useRef<FleetGridHandle>(null);

  const [month, setMonth] = useState(() => monthOf(focus.current));
  const onFocusChange = useCallback(
    (date: PlainDate) => {
      focus.current = date;
      setMonth(monthOf(date));
    },
    [focus],
  );
  useEffect(() => {
    if (linked) grid.current?.goTo(linked);
  }, [linked]);

  const load = useCalendarMonths([month])[0]!;
  const stays = load.data;
  const occupancy = useMemo(
    () =>
      stays &&
      shown &&
      calendarText.booked(
        occupancyPct(shown, ({ id }) => stays[id] ?? [], monthRange(month)),
      ),
    [stays, shown, month],
  );
  const actions = useMemo(
    () => (
      <>
        <Button
          compact
          variant="secondary"
          label={calendarText.today}
          onPress={() => grid.current?.goTo(today)}
        />
        {!agent && (
          <IconButton
            variant="primary"
            icon="add"
            label={calendarText.newBooking}
            onPress={() => router.push("/bookings/new")}
          />
        )}
      </>
    ),
    [agent, today],
  );
  const title = formatDate(month, "MMMM yyyy");

  return (
    <Screen
      fullWidth
      scroll={false}
      back={false}
      title={title}
      subtitle={[
        calendarText.yachts((shown ?? yachts).length),
        agent ? name : occupancy,
      ]
        .filter(Boolean)
        .join(" · ")}
      onTitlePress={() => setPicking(true)}
      updatedAt={load.dataUpdatedAt}
      actions={actions}
      toolbar={
        <CalendarToolbar
          yachts={yachts}
          filter={filter}
          onChange={setFilter}
          focus={focus}
          wide={wide}
        />
      }
    >
      <View
        style={styles.fill}
        // A screen that another covers measures nothing.
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setSize(layout)
        }
      >
        {shown?.length === 0 ? (
          <EmptyState
            title={calendarText.noMatch}
            message={calendarText.noMatchHint}
            action={{
              label: calendarText.clearFilters,
              onPress: () => setFilter({}),
            }}
          />
        ) : (
          shown && (
            <FleetGrid
              key={`${wide} ${filter.type} ${filter.base}`}
              ref={grid}
              yachts={shown}
              size={size}
              focus={focus}
              wide={wide}
              onFocusChange={onFocusChange}
            />
          )
        )}
      </View>
      {!stays && (!online || load.isError) && (
        <View style={styles.floating}>
          <Notice
            tone="warning"
            title={calendarText.monthNotLoaded(title)}
            message={online ? messageOf(load.error) : common.neverLoadedHint}
            action={
              online
                ? { label: common.retry, onPress: () => void load.refetch() }
                : undefined
            }
          />
        </View>
      )}
      {picking && (
        <MonthSheet
          value={month}
          within={timelineDates(today)}
          onSelect={(picked) => grid.current?.goTo(`${picked}-01`)}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floating: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    bottom: space.lg,
  },
});
