import type { CalendarRow, YachtWeek } from "@yacht-charter/protocol";
import { dark, light, type Palette } from "@yacht-charter/theme";
import { StyleSheet, type TextStyle, type ViewStyle } from "react-native";
import { usePalette } from "@/components/ui";
import { bookingStatusLooks } from "@/lib/strings/labels";

interface Inks {
  fill: ViewStyle;
  text: TextStyle;
  /** For a bar's ends, which are drawn as borders. */
  slant: ViewStyle;
}

type InksByStatus = Record<YachtWeek["nights"][number], Inks>;

const inks = ({ fill, text }: { fill: string; text: string }): Inks =>
  StyleSheet.create({
    fill: { backgroundColor: fill },
    text: { color: text },
    slant: { borderTopColor: fill, borderBottomColor: fill },
  });

const inksOf = ({ bars, sunken, muted }: Palette): InksByStatus => ({
  confirmed: inks(bars.confirmed),
  booked: inks(bars.confirmed),
  option: inks(bars.option),
  blocked: inks(bars.blocked),
  free: inks({ fill: sunken, text: muted }),
});

// Made once, since hundreds of bars share them.
const LIGHT = inksOf(light);
const DARK = inksOf(dark);

export function useStayInks(): InksByStatus {
  return usePalette() === dark ? DARK : LIGHT;
}

/** The client, a block's reason, or only the status where the viewer may know no more. */
export function stayName(stay: CalendarRow): string {
  return (
    stay.clientName || stay.reason || bookingStatusLooks[stay.status].label
  );
}
