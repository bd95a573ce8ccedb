import type { AgentPerformance } from "@yacht-charter/protocol";
import { space, TOUCH_TARGET } from "@yacht-charter/theme";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import {
  Card,
  Column,
  Divider,
  Icon,
  Inline,
  Split,
  Tappable,
  Text,
  Tile,
} from "@/components/ui";
import { performanceText } from "@/lib/strings/performance";
import type { FigureName, Figures } from "./figures";

const ROWS_OF_THREE: FigureName[][] = [
  ["optionsWon", "averageBooking", "openOptions"],
  ["cancellations", "yearOnYear", "fleetShare"],
];
const ROWS_OF_TWO: FigureName[][] = [
  ["optionsWon", "openOptions"],
  ["averageBooking", "cancellations"],
  ["yearOnYear", "fleetShare"],
];
/** Below this width, three labels do not fit side by side. */
const NARROW = 385;

interface FigureProps {
  figures: Figures;
  onOpen: (name: FigureName) => void;
}

function FigureRow({
  figures,
  onOpen,
  names,
  plain,
}: FigureProps & { names: FigureName[]; plain?: boolean }): ReactElement {
  return (
    <Split>
      {names.map((name) => {
        const figure = figures[name];
        if (!figure) return null;
        const { label, value, suffix, color } = figure;
        return (
          <Tappable
            key={name}
            aria-label={`${label}: ${[value, suffix].join(" ").trim()}`}
            onPress={() => onOpen(name)}
            style={styles.figure}
          >
            {plain ? (
              <>
                <Text variant="label">{label}</Text>
                <Text variant="heading" tabular color={color}>
                  {value}
                </Text>
              </>
            ) : (
              <Tile {...{ label, value, suffix, color }} />
            )}
          </Tappable>
        );
      })}
    </Split>
  );
}

/** What the agent sold and what they are owed. */
export function HeadlineCard({
  standing,
  ...props
}: FigureProps & Pick<AgentPerformance, "standing">): ReactElement {
  const { label, value } = props.figures.bookedValue;
  const place =
    standing?.rank &&
    performanceText.standing(
      standing.rank,
      standing.agentCount,
      standing.sharePct ?? 0,
    );
  return (
    <Card style={styles.headline}>
      <Tappable
        aria-label={[`${label}: ${value}`, place].filter(Boolean).join(". ")}
        onPress={() => props.onOpen("bookedValue")}
      >
        <Inline spread>
          <Text variant="label">{label}</Text>
          <Icon name="chevron-forward" size={16} color="muted" />
        </Inline>
        <Text variant="display">{value}</Text>
        {Boolean(place) && <Text variant="caption">{place}</Text>}
      </Tappable>
      <Divider />
      <Column gap="xs" style={styles.money}>
        <FigureRow {...props} plain names={["bookingsCount", "commission"]} />
        <FigureRow {...props} plain names={["paidOut", "commissionOwed"]} />
      </Column>
    </Card>
  );
}

/** How well the agent sells. */
export function QualityTiles(props: FigureProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const rows = width / fontScale < NARROW ? ROWS_OF_TWO : ROWS_OF_THREE;
  return (
    <Column gap="sm">
      {rows.map((names) => (
        <FigureRow key={names[0]} {...props} names={names} />
      ))}
      <Text variant="caption">{performanceText.tapHint}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: { paddingBottom: space.sm },
  money: { paddingTop: space.xs },
  figure: { flexGrow: 1, minHeight: TOUCH_TARGET },
});
