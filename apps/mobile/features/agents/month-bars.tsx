import {
  axisLabel,
  formatDate,
  type MonthlySales,
  type PlainMonth,
} from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Line, Rect, Text as SvgText } from "react-native-svg";
import { fonts, selectedState, Tappable, usePalette } from "@/components/ui";

const HEIGHT = 184;
const AXIS_WIDTH = 36;
const BASELINE = HEIGHT - 34;
const PLOT_TOP = 10;
/** A cut bar rises past the axis, with its value over it. */
const CUT = { barTop: 16, plotTop: 48 };
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 28;
/** From this width a month has room for three letters. */
const WIDE_SLOT = 32;
/** Drawn until the first layout, and in tests, which have none. */
const ASSUMED_WIDTH = 320;

export interface MonthBarsProps {
  months: readonly MonthlySales[];
  ticks: readonly number[];
  selected: PlainMonth | null;
  onSelect: (month: PlainMonth) => void;
  /** What a screen reader says of a month. */
  describe: (sales: MonthlySales) => string;
}

/** The drawing is hidden from screen readers. A real button lies over each month. */
export function MonthBars({
  months,
  ticks,
  selected,
  onSelect,
  describe,
}: MonthBarsProps): ReactElement {
  const colors = usePalette();
  const [width, setWidth] = useState(ASSUMED_WIDTH);
  const axisEnd = Math.max(...ticks);
  const hasCut = months.some(({ bookedValue }) => bookedValue > axisEnd);
  const plotHeight = BASELINE - (hasCut ? CUT.plotTop : PLOT_TOP);
  const yOf = (value: number): number =>
    BASELINE - (value / axisEnd) * plotHeight;
  const slot = (width - AXIS_WIDTH) / months.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slot * 0.68);

  function label(
    content: string,
    x: number,
    y: number,
    { strong = false, anchor = "middle" as "start" | "middle" | "end" } = {},
  ): ReactElement {
    return (
      <SvgText
        x={x}
        y={y}
        textAnchor={anchor}
        fontSize={11}
        fontFamily={strong ? fonts.semibold : fonts.regular}
        fill={strong ? colors.text : colors.muted}
      >
        {content}
      </SvgText>
    );
  }

  function column(
    { month, bookedValue }: MonthlySales,
    index: number,
  ): ReactElement {
    const middle = AXIS_WIDTH + slot * (index + 0.5);
    const left = middle - barWidth / 2;
    const strong = month === selected;
    const cut = bookedValue > axisEnd;
    const top = cut
      ? CUT.barTop
      : Math.min(yOf(bookedValue), BASELINE - MIN_BAR_HEIGHT);
    const name = formatDate(month, slot >= WIDE_SLOT ? "MMM" : "MMMMM");
    const startsYear =
      month.endsWith("-01") ||
      (index === 0 && !months[1]?.month.endsWith("-01"));
    const wideLabelX = Math.min(middle, width - 17);
    return (
      <G key={month}>
        {strong && (
          <Rect
            x={middle - slot / 2}
            width={slot}
            height={BASELINE + 19}
            rx={6}
            fill={colors.accent}
            fillOpacity={0.1}
          />
        )}
        {bookedValue > 0 && (
          <Rect
            x={left}
            y={top}
            width={barWidth}
            height={BASELINE - top}
            rx={Math.min(4, (BASELINE - top) / 2)}
            fill={colors.accent}
            fillOpacity={selected === null || strong ? 1 : 0.45}
          />
        )}
        {cut && (
          <>
            <Line
              x1={left - 1}
              y1={CUT.plotTop - 11}
              x2={left + barWidth + 1}
              y2={CUT.plotTop - 19}
              stroke={colors.card}
              strokeWidth={4}
            />
            {label(axisLabel(bookedValue), wideLabelX, 11, { strong: true })}
          </>
        )}
        {label(name, middle, BASELINE + 15, { strong })}
        {startsYear && label(month.slice(0, 4), wideLabelX, BASELINE + 31)}
      </G>
    );
  }

  return (
    <View
      // A screen that is covered by another has no width on the web.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setWidth(layout.width)
      }
    >
      <View aria-hidden style={styles.drawing}>
        <Svg width={width} height={HEIGHT} testID="month-bars">
          {ticks.map((tick) => (
            <G key={tick}>
              <Line
                x1={AXIS_WIDTH}
                x2={width}
                y1={yOf(tick)}
                y2={yOf(tick)}
                stroke={tick === 0 ? colors.muted : colors.border}
                strokeOpacity={tick === 0 ? 0.5 : 1}
              />
              {label(axisLabel(tick), AXIS_WIDTH - 6, yOf(tick) + 4, {
                anchor: "end",
              })}
            </G>
          ))}
          {months.map(column)}
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.targets]}>
        {months.map((sales) => (
          <Tappable
            key={sales.month}
            aria-label={describe(sales)}
            {...selectedState(sales.month === selected)}
            onPress={() => onSelect(sales.month)}
            style={styles.target}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { height: HEIGHT, overflow: "hidden" },
  targets: { flexDirection: "row", paddingLeft: AXIS_WIDTH },
  target: { flex: 1 },
});
