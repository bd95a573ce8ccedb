import type { AgentPerformance } from "@yacht-charter/protocol";
import { space, TOUCH_TARGET } from "@yacht-charter/theme";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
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
            <Tile {...{ label, value, suffix, color, plain }} />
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
      <Column gap="xs">
        <FigureRow {...props} plain names={["bookingsCount", "commission"]} />
        <FigureRow {...props} plain names={["paidOut", "commissionOwed"]} />
      </Column>
    </Card>
  );
}

/** How well the agent sells. */
export function QualityTiles(props: FigureProps): ReactElement {
  return (
    <Column gap="sm">
      <FigureRow
        {...props}
        names={["optionsWon", "averageBooking", "openOptions"]}
      />
      <FigureRow
        {...props}
        names={["cancellations", "yearOnYear", "fleetShare"]}
      />
      <Text variant="caption">{performanceText.tapHint}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: { paddingBottom: space.md },
  figure: { flexGrow: 1, minHeight: TOUCH_TARGET },
});
