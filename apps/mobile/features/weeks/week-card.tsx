import type { YachtWeek } from "@yacht-charter/protocol";
import { addDays, type PlainDate } from "@yacht-charter/rules";
import { radius, space, TOUCH_TARGET } from "@yacht-charter/theme";
import { use, type ReactElement, type ReactNode } from "react";
import {
  Text as NativeText,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import {
  fonts,
  Inline,
  Pill,
  Tappable,
  Text,
  themedStyles,
} from "@/components/ui";
import { useStayInks } from "@/features/calendar/stay-looks";
import type { Format } from "@/lib/use-format";
import { Dragging } from "./swipe-pager";
import { weekLook, type WeekPart } from "./week-parts";

export interface WeekCardProps {
  week: YachtWeek;
  parts: WeekPart[];
  today: PlainDate;
  format: Format;
  /** "Book", or "Request" for an agent. */
  bookLabel: string;
}

/** A week of one part is one target. A divided week has a line to tap for each part. */
export function WeekCard({
  week,
  parts,
  today,
  format,
  bookLabel,
}: WeekCardProps): ReactElement {
  const styles = useStyles();
  const look = weekLook(week);
  const dates = format.range(week);
  const price = format.price(week.price);
  const whole = parts.length === 1 ? parts[0] : undefined;
  const line = (part: WeekPart, text: string): ReactElement => (
    <>
      <Text
        variant="caption"
        color={part.overdue ? "danger" : "muted"}
        numberOfLines={2}
        style={styles.fill}
      >
        {text}
      </Text>
      {part.free && part.open && (
        <Text variant="small" strong color="accent">
          {bookLabel}
        </Text>
      )}
    </>
  );
  const priceText = (
    <Text variant="small" tabular>
      {price}
    </Text>
  );

  return (
    <Target
      onPress={whole?.open}
      style={[styles.card, !whole && styles.divided]}
    >
      <Inline wrap>
        <Text strong style={styles.dates}>
          {dates}
        </Text>
        {!whole && priceText}
        <Pill {...look} />
      </Inline>
      <Nights week={week} today={today} />
      {whole ? (
        <Inline gap="md">
          {line(whole, whole.text)}
          {priceText}
        </Inline>
      ) : (
        <View>
          {parts.map((part, index) => {
            const text = `${format.range(part)} · ${part.text}`;
            return (
              <Target
                key={part.startDate}
                onPress={part.open}
                style={[styles.part, index > 0 && styles.laterPart]}
              >
                {line(part, text)}
              </Target>
            );
          })}
        </View>
      )}
    </Target>
  );
}

function Target({
  onPress,
  ...props
}: {
  onPress: (() => void) | undefined;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const dragging = use(Dragging);
  return onPress ? (
    <Tappable {...props} onPress={() => !dragging.get() && onPress()} />
  ) : (
    <View {...props} />
  );
}

/** The seven nights, each by the date that it starts on. The text around them says the same. */
function Nights({
  week,
  today,
}: Pick<WeekCardProps, "week" | "today">): ReactElement {
  const styles = useStyles();
  const inks = useStayInks();
  return (
    <View aria-hidden style={styles.nights}>
      {week.nights.map((status, index) => {
        const date = addDays(week.startDate, index);
        const { fill, text } = inks[status];
        return (
          <NativeText
            key={date}
            maxFontSizeMultiplier={1.4}
            style={[styles.night, fill, text, date === today && styles.today]}
          >
            {Number(date.slice(8))}
          </NativeText>
        );
      })}
    </View>
  );
}

export const CARD_PADDING = 14;

const useStyles = themedStyles((colors) => ({
  card: {
    paddingHorizontal: CARD_PADDING,
    paddingVertical: space.md,
    gap: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  divided: { paddingBottom: 0 },
  fill: { flex: 1 },
  dates: { flexGrow: 1 },
  nights: { flexDirection: "row", gap: 3 },
  night: {
    flex: 1,
    paddingVertical: space.xs,
    overflow: "hidden",
    textAlign: "center",
    fontFamily: fonts.semibold,
    fontSize: 13,
    lineHeight: 18,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: "transparent",
  },
  today: { borderColor: colors.text },
  part: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
  },
  laterPart: { borderTopWidth: 1, borderColor: colors.border },
}));
