import {
  addDays,
  holdsNight,
  weekdayOf,
  type PlainDate,
  type Yacht,
} from "@yacht-charter/rules";
import { space } from "@yacht-charter/theme";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  Inline,
  MonthDays,
  Text,
  usePalette,
  type DayMark,
  type MonthDaysProps,
} from "@/components/ui";
import { stayPicker as text } from "@/lib/strings/stay-picker";
import { useYachtStays } from "./use-yacht-stays";

interface StayMonthProps extends Omit<MonthDaysProps, "markOf"> {
  yacht: Yacht | undefined;
  bookingId?: string;
  min?: PlainDate;
}

/** A month's days, marked with a yacht's taken nights and changeover days. */
export function StayMonth({
  yacht,
  bookingId,
  min,
  ...days
}: StayMonthProps): ReactElement {
  const { stays, state } = useYachtStays(yacht?.id, days.month, bookingId);

  function holderOf(night: PlainDate): DayMark["night"] {
    const status = stays.find((stay) => holdsNight(stay, night))?.status;
    return status === "booked" ? "confirmed" : status;
  }

  function markOf(date: PlainDate): DayMark {
    const night = holderOf(date);
    const emphasis = weekdayOf(date) === yacht?.changeoverDay;
    return {
      morning: holderOf(addDays(date, -1)),
      night,
      emphasis,
      disabled: min !== undefined && date < min,
      note: [night && text.taken[night], emphasis && text.changeover]
        .filter(Boolean)
        .join(", "),
    };
  }

  return (
    <View>
      {yacht && state !== "known" && (
        <Text
          variant="caption"
          maxFontSizeMultiplier={1.3}
          style={styles.state}
        >
          {text.month[state]}
        </Text>
      )}
      <MonthDays {...days} markOf={markOf} />
    </View>
  );
}

export function StayLegend(): ReactElement {
  const { bars } = usePalette();
  return (
    <Inline wrap gap="md">
      {(["confirmed", "option", "blocked"] as const).map((kind) => (
        <Inline key={kind} gap="xs">
          <View style={[styles.swatch, { backgroundColor: bars[kind].fill }]} />
          <Text variant="caption">{text.taken[kind]}</Text>
        </Inline>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // Beside the month's name, where it adds nothing to the month's height.
  state: {
    position: "absolute",
    right: space.xs,
    bottom: "100%",
    marginBottom: space.xs,
  },
  swatch: { width: space.md, height: space.xs },
});
