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
import { router } from "expo-router";
import { useCallback, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  Button,
  DateSheet,
  IconButton,
  Inline,
  Notice,
  PickerSheet,
  Screen,
} from "@/components/ui";
import { describeYacht } from "@/features/yachts/describe-yacht";
import { WithYacht } from "@/features/yachts/with-yacht";
import { useMembership } from "@/lib/session";
import { calendarText } from "@/lib/strings/calendar";
import { yachtTypeLabels } from "@/lib/strings/labels";
import { weeksText } from "@/lib/strings/weeks";
import { useDateParam } from "@/lib/use-date-param";
import { useToday } from "@/lib/use-today";
import { SalesTiles } from "./sales-tiles";
import { SwipePager } from "./swipe-pager";
import { useWeeks, WEEKS_PER_PAGE } from "./use-weeks";
import { WeekdayHeads, WeeksPage } from "./weeks-page";

const PAGE_DAYS = 7 * WEEKS_PER_PAGE;

export function WeeksScreen(): ReactElement {
  const from = useDateParam("from");
  return (
    <WithYacht title={weeksText.title}>
      {(yacht, fleet) => (
        <YachtWeeks key={from} yacht={yacht} fleet={fleet} opensOn={from} />
      )}
    </WithYacht>
  );
}

function YachtWeeks({
  yacht,
  fleet,
  opensOn,
}: {
  yacht: Yacht;
  fleet: Yacht[];
  opensOn: PlainDate | undefined;
}): ReactElement {
  const operator = useMembership().role !== "agent";
  const today = useToday();
  const [sheet, setSheet] = useState<"yacht" | "date">();
  // Page 0 starts with the week that holds the anchor. Both stay when the yacht is switched.
  const [{ anchor, page }, setPlace] = useState({
    anchor: opensOn ?? today,
    page: 0,
  });
  const dateOf = (index: number): PlainDate =>
    addDays(anchor, PAGE_DAYS * index);
  const turnTo = (index: number): void => setPlace({ anchor, page: index });
  const goTo = useCallback(
    (date: PlainDate) =>
      setPlace(({ page }) => ({
        anchor: addDays(date, -PAGE_DAYS * page),
        page,
      })),
    [],
  );
  const shown = weeksRange(yacht, dateOf(page), WEEKS_PER_PAGE);
  const { dataUpdatedAt } = useWeeks(yacht, dateOf(page));

  return (
    <Screen
      title={yacht.name}
      subtitle={`${yachtTypeLabels[yacht.type]} · ${yacht.base}`}
      onTitlePress={fleet.length > 1 ? () => setSheet("yacht") : undefined}
      updatedAt={dataUpdatedAt}
      actions={
        operator && (
          <>
            <Button
              compact
              variant="secondary"
              label={weeksText.prices}
              onPress={() => router.push(`/yachts/${yacht.id}/prices`)}
            />
            <IconButton
              icon="create-outline"
              label={weeksText.edit}
              onPress={() => router.push(`/yachts/${yacht.id}/edit`)}
            />
          </>
        )
      }
    >
      {!yacht.active && <Notice message={weeksText.inactive} />}
      {operator && (
        <SalesTiles
          yacht={yacht}
          year={yearOf(addDays(shown.startDate, PAGE_DAYS / 2))}
          onGoTo={goTo}
        />
      )}
      <Inline style={styles.stepper}>
        <IconButton
          variant="link"
          icon="chevron-back"
          label={weeksText.earlier}
          onPress={() => turnTo(page - 1)}
        />
        <Button
          grow
          variant="link"
          icon="calendar-outline"
          label={formatRange(shown)}
          aria-label={weeksText.goToDateFrom(formatRange(shown))}
          onPress={() => setSheet("date")}
        />
        {!holdsNight(shown, today) && (
          <Button
            variant="link"
            label={calendarText.today}
            onPress={() => goTo(today)}
          />
        )}
        <IconButton
          variant="link"
          icon="chevron-forward"
          label={weeksText.later}
          onPress={() => turnTo(page + 1)}
        />
      </Inline>
      <View style={styles.edgeToEdge}>
        <WeekdayHeads firstDay={yacht.changeoverDay} />
        <SwipePager
          page={page}
          onPageChange={turnTo}
          renderPage={(index) => (
            <WeeksPage yacht={yacht} from={dateOf(index)} />
          )}
        />
      </View>
      {sheet === "yacht" && (
        <PickerSheet
          title={weeksText.switchYacht}
          choices={fleet.map((other) => ({
            value: other.id,
            label: other.name,
            detail: describeYacht(other),
          }))}
          value={yacht.id}
          onSelect={(id) => router.setParams({ id })}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === "date" && (
        <DateSheet
          title={weeksText.goToDate}
          value={shown.startDate}
          onSelect={goTo}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepper: { marginVertical: -space.md + 2 },
  edgeToEdge: { flexGrow: 1, gap: space.sm, marginHorizontal: -space.lg },
});
