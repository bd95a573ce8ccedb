import {
  axisTicks,
  describePeriod,
  periodOfMonth,
  sum,
  type MonthlySales,
  type PlainMonth,
} from "@yacht-charter/rules";
import { space } from "@yacht-charter/theme";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card, Divider, IconButton, Inline, Row, Text } from "@/components/ui";
import { performanceText } from "@/lib/strings/performance";
import { useFormat } from "@/lib/use-format";
import { openFigure } from "./figures";
import { LatestBookings } from "./latest-bookings";
import { MonthBars } from "./month-bars";

const text = performanceText.chart;

const title = (
  <Text role="heading" aria-level={2} strong>
    {text.title}
  </Text>
);

const nameOf = ({ month }: MonthlySales): string =>
  describePeriod(periodOfMonth(month));

/** The last 12 months as bars or as a table. A tapped month shows its figure and its bookings. */
export function MonthlyChart({
  agentLinkId,
  months,
}: {
  agentLinkId: string;
  months: MonthlySales[];
}): ReactElement {
  const { price } = useFormat();
  const [selected, setSelected] = useState<PlainMonth | null>(null);
  const [asTable, setAsTable] = useState(false);
  const values = months.map(({ bookedValue }) => bookedValue);
  const ticks = axisTicks(values);
  const cut = months.find((sales) => sales.bookedValue > Math.max(...ticks));
  const chosen = asTable
    ? undefined
    : months.find(({ month }) => month === selected);
  const describe = (sales: MonthlySales): string =>
    text.month(nameOf(sales), price(sales.bookedValue), sales.bookingsCount);

  if (months.every(({ bookingsCount }) => bookingsCount === 0))
    return (
      <Card gap="xs">
        {title}
        <Text variant="caption">{text.empty}</Text>
      </Card>
    );
  return (
    <Card style={styles.card}>
      <Inline style={styles.head}>
        <View style={styles.titles}>
          {title}
          <Text
            variant="caption"
            tabular
            aria-live="polite"
            strong={Boolean(chosen)}
            color={chosen ? "accent" : "muted"}
          >
            {chosen ? describe(chosen) : text.total(price(sum(values)))}
          </Text>
        </View>
        <IconButton
          variant="link"
          icon={asTable ? "bar-chart-outline" : "list-outline"}
          label={asTable ? text.showChart : text.showTable}
          onPress={() => setAsTable(!asTable)}
        />
      </Inline>
      {asTable ? (
        <MonthTable agentLinkId={agentLinkId} months={months} />
      ) : (
        <MonthBars
          months={months}
          ticks={ticks}
          selected={selected}
          onSelect={(month) => setSelected(month === selected ? null : month)}
          describe={describe}
        />
      )}
      {cut && !asTable && (
        <Text variant="caption">
          {text.cut(nameOf(cut), price(cut.bookedValue))}
        </Text>
      )}
      {chosen && chosen.bookingsCount > 0 && (
        <View>
          <Divider />
          <LatestBookings
            agentLinkId={agentLinkId}
            period={periodOfMonth(chosen.month)}
            count={chosen.bookingsCount}
          />
        </View>
      )}
    </Card>
  );
}

function MonthTable({
  agentLinkId,
  months,
}: {
  agentLinkId: string;
  months: MonthlySales[];
}): ReactElement {
  const { price } = useFormat();
  return (
    <View>
      {[...months].reverse().map((sales) => (
        <View key={sales.month}>
          <Divider />
          <Row
            title={nameOf(sales)}
            subtitle={text.bookings(sales.bookingsCount)}
            value={price(sales.bookedValue)}
            onPress={() =>
              openFigure(agentLinkId, "bookedValue", periodOfMonth(sales.month))
            }
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  // The button keeps its full target while its icon lines up with the chart.
  head: { marginRight: -space.md },
  titles: { flex: 1 },
});
