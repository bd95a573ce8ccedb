import {
  addDays,
  formatRange,
  holdsNight,
  weeksRange,
  yearOf,
  type PlainDate,
  type Yacht,
} from "@yacht-charter/rules";
import { space } from "@yacht-charter/theme";
import {
  memo,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
} from "react";
import { StyleSheet, View } from "react-native";
import {
  Button,
  DateSheet,
  IconButton,
  Inline,
  WeekdayNames,
} from "@/components/ui";
import { useOnline } from "@/lib/api";
import { calendarText } from "@/lib/strings/calendar";
import { weeksText } from "@/lib/strings/weeks";
import { useToday } from "@/lib/use-today";
import { SalesTiles } from "./sales-tiles";
import { SwipePager } from "./swipe-pager";
import { useWeeks, WEEKS_PER_PAGE } from "./use-weeks";
import { CARD_PADDING } from "./week-card";
import { WeeksPage } from "./weeks-page";

const PAGE_DAYS = 7 * WEEKS_PER_PAGE;

// These look the same on every page, so a turn does not redraw them.
const Arrow = memo(IconButton);
const Link = memo(Button);
const Weekdays = memo(WeekdayNames);

export interface WeekBrowserProps {
  yacht: Yacht;
  opensOn: PlainDate | undefined;
  withSales: boolean;
  /** Offline, it tells when the weeks in view were fetched. */
  onSavedCopy: (updatedAt: number) => void;
}

/** All of the weekly view that changes with the dates. */
export function WeekBrowser({
  yacht,
  opensOn,
  withSales,
  onSavedCopy,
}: WeekBrowserProps): ReactElement {
  const today = useToday();
  const online = useOnline();
  const [picking, setPicking] = useState(false);
  // Page 0 starts with the week that holds the anchor. Both stay when the yacht is switched.
  const [{ anchor, page }, setPlace] = useState({
    anchor: opensOn ?? today,
    page: 0,
  });
  const dateOf = (index: number): PlainDate =>
    addDays(anchor, PAGE_DAYS * index);
  const shown = weeksRange(yacht, dateOf(page), WEEKS_PER_PAGE);
  const dates = formatRange(shown);

  const turnBy = useCallback(
    (pages: number) =>
      setPlace((place) => ({ ...place, page: place.page + pages })),
    [],
  );
  const goTo = useCallback(
    (date: PlainDate) =>
      setPlace(({ page }) => ({
        anchor: addDays(date, -PAGE_DAYS * page),
        page,
      })),
    [],
  );
  const earlier = useCallback(() => turnBy(-1), [turnBy]);
  const later = useCallback(() => turnBy(1), [turnBy]);
  const goToToday = useCallback(() => goTo(today), [goTo, today]);

  return (
    <>
      {!online && (
        <SavedCopy yacht={yacht} from={dateOf(page)} onRead={onSavedCopy} />
      )}
      {withSales && (
        <SalesTiles
          yacht={yacht}
          year={yearOf(addDays(shown.startDate, PAGE_DAYS / 2))}
          onGoTo={goTo}
        />
      )}
      <Inline style={styles.stepper}>
        <Arrow
          variant="link"
          icon="chevron-back"
          label={weeksText.earlier}
          onPress={earlier}
        />
        <Button
          grow
          variant="link"
          icon="calendar-outline"
          label={dates}
          aria-label={weeksText.goToDateFrom(dates)}
          onPress={() => setPicking(true)}
        />
        {!holdsNight(shown, today) && (
          <Link variant="link" label={calendarText.today} onPress={goToToday} />
        )}
        <Arrow
          variant="link"
          icon="chevron-forward"
          label={weeksText.later}
          onPress={later}
        />
      </Inline>
      <View style={styles.weekdays}>
        <Weekdays firstDay={yacht.changeoverDay} />
      </View>
      <View style={styles.edgeToEdge}>
        <SwipePager
          page={page}
          onTurn={turnBy}
          renderPage={(index) => (
            <WeeksPage yacht={yacht} from={dateOf(index)} />
          )}
        />
      </View>
      {picking && (
        <DateSheet
          title={weeksText.goToDate}
          value={shown.startDate}
          onSelect={goTo}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function SavedCopy({
  yacht,
  from,
  onRead,
}: {
  yacht: Yacht;
  from: PlainDate;
  onRead: (updatedAt: number) => void;
}): null {
  const { dataUpdatedAt } = useWeeks(yacht, from);
  useEffect(() => onRead(dataUpdatedAt), [onRead, dataUpdatedAt]);
  return null;
}

const styles = StyleSheet.create({
  stepper: { marginVertical: -space.md + 2 },
  weekdays: { paddingHorizontal: CARD_PADDING, marginBottom: -space.xs },
  edgeToEdge: { flexGrow: 1, marginHorizontal: -space.lg },
});
