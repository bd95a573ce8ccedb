import type { CalendarRow } from "@yacht-charter/protocol";
import type { Instant } from "@yacht-charter/rules";
import { radius } from "@yacht-charter/theme";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { Text, View } from "react-native";
import { fonts, Tappable, themedStyles } from "@/components/ui";
import { calendarText } from "@/lib/strings/calendar";
import { deskText } from "@/lib/strings/desk";
import { useNow } from "@/lib/use-today";
import { useGrid } from "./grid-context";
import { ScrolledOut } from "./scrolled-out";
import { stayName, useStayInks } from "./stay-looks";
import { MAX_TEXT_SCALE, ROW_HEIGHT, spanOf } from "./timeline";

const BAR_HEIGHT = 32;
const SLANT = 7;
const GAP = 2;
const MARGIN = (ROW_HEIGHT - BAR_HEIGHT) / 2;
const INSET = (SLANT + GAP) / 2;

interface StayBarProps {
  stay: CalendarRow;
  yachtName: string;
}

export const StayBar = memo(function StayBar(props: StayBarProps) {
  const expiry = props.stay.status === "option" && props.stay.optionExpiresAt;
  return expiry ? <ExpiringBar {...props} at={expiry} /> : <Bar {...props} />;
});

/** Only options follow the clock. */
function ExpiringBar({
  at,
  ...props
}: StayBarProps & { at: Instant }): ReactElement {
  return <Bar {...props} timeLeft={deskText.timeLeft(at, useNow())} />;
}

function Bar({
  stay,
  yachtName,
  timeLeft,
}: StayBarProps & { timeLeft?: string }): ReactElement {
  const styles = useStyles();
  const { timeline, format } = useGrid();
  const ink = useStayInks()[stay.status];
  const span = spanOf(timeline, stay);
  const body = { left: span.left + INSET, width: span.width - 2 * INSET };
  const label = stayName(stay) + (timeLeft ? ` · ${timeLeft}` : "");
  const spoken = [
    label,
    (stay.clientName || stay.reason) && stay.status,
    yachtName,
    format.range(stay),
    stay.overdue && calendarText.paymentOverdue,
  ]
    .filter(Boolean)
    .join(", ");
  const look = {
    "aria-label": spoken,
    style: [styles.bar, body, ink.fill],
  };
  const content = (
    <>
      <View style={[styles.bow, ink.slant]} />
      <View style={[styles.stern, ink.slant]} />
      <ScrolledOut {...body} />
      {stay.overdue && (
        <Text allowFontScaling={false} style={styles.overdue}>
          !
        </Text>
      )}
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={[styles.label, ink.text]}
      >
        {label}
      </Text>
    </>
  );
  return stay.id ? (
    <Tappable {...look} onPress={() => router.push(`/bookings/${stay.id}`)}>
      {content}
      <View style={styles.reach} />
    </Tappable>
  ) : (
    <View {...look} accessible role="img">
      {content}
    </View>
  );
}

// The slanted ends are border triangles, because Android does not draw a skew.
const useStyles = themedStyles((colors) => ({
  bar: {
    position: "absolute",
    top: MARGIN,
    height: BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 6,
  },
  // The target is the row's full height, and ends exactly at midday.
  reach: {
    position: "absolute",
    top: -MARGIN,
    bottom: -MARGIN,
    left: -INSET,
    right: -INSET,
  },
  bow: {
    pointerEvents: "none",
    position: "absolute",
    top: 0,
    left: -SLANT,
    borderLeftWidth: SLANT,
    borderLeftColor: "transparent",
    borderBottomWidth: BAR_HEIGHT,
  },
  stern: {
    pointerEvents: "none",
    position: "absolute",
    top: 0,
    right: -SLANT,
    borderRightWidth: SLANT,
    borderRightColor: "transparent",
    borderTopWidth: BAR_HEIGHT,
  },
  label: { flexShrink: 1, fontFamily: fonts.semibold, fontSize: 12.5 },
  overdue: {
    flexShrink: 0,
    width: 16,
    maxWidth: "100%",
    marginRight: 3,
    lineHeight: 16,
    overflow: "hidden",
    borderRadius: radius.pill,
    textAlign: "center",
    fontFamily: fonts.bold,
    fontSize: 12,
    color: colors.tones.danger.text,
    backgroundColor: colors.tones.danger.fill,
  },
}));
