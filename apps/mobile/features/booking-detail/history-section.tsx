import type { BookingDetail } from "@yacht-charter/protocol";
import { space } from "@yacht-charter/theme";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RowGroup, Section, Text } from "@/components/ui";
import { bookingDetail as text } from "@/lib/strings/booking-detail";
import { useFormat } from "@/lib/use-format";
import { describeEntry, SYSTEM } from "./history-text";

const SHOWN_AT_FIRST = 8;

/** Who did what, latest first. */
export function HistorySection({
  booking,
}: {
  booking: BookingDetail;
}): ReactElement {
  const format = useFormat();
  const [showAll, setShowAll] = useState(false);
  const entries = [...booking.history].reverse();
  const shown = showAll ? entries : entries.slice(0, SHOWN_AT_FIRST);
  return (
    <Section
      title={text.history}
      action={
        shown.length < entries.length
          ? {
              label: text.showAll(entries.length),
              onPress: () => setShowAll(true),
            }
          : undefined
      }
    >
      <RowGroup>
        {shown.map((entry) => {
          const { title, details } = describeEntry(entry, booking, format);
          const by = entry.by === SYSTEM ? text.automatic : entry.by;
          return (
            <View key={entry.id} accessible style={styles.entry}>
              <Text variant="small">{title}</Text>
              {details.map((detail) => (
                <Text key={detail} variant="caption" color="text">
                  {detail}
                </Text>
              ))}
              <Text variant="caption">
                {format.instant(entry.at, "d MMM yyyy, HH:mm")} · {by}
              </Text>
            </View>
          );
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: space.md, gap: 2 },
});
