import type { PlainDate } from "@yacht-charter/rules";
import { space } from "@yacht-charter/theme";
import { router } from "expo-router";
import { memo, type RefObject } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Chip, ChipRow, Inline } from "@/components/ui";
import { OperatorChips } from "@/features/agent-home/operator-chips";
import { useMembership } from "@/lib/session";
import { calendarText } from "@/lib/strings/calendar";
import { FilterChips, type FilterChipsProps } from "./filter-chips";

const DESK_LINKS = [
  { label: calendarText.search, icon: "search", path: "/bookings" },
  { label: calendarText.options, icon: "hourglass-outline", path: "/options" },
  { label: calendarText.dayList, icon: "swap-vertical", path: "/day" },
] as const;

export const CalendarToolbar = memo(function CalendarToolbar({
  focus,
  wide,
  ...filters
}: FilterChipsProps & {
  focus: RefObject<PlainDate>;
  wide: boolean;
}) {
  const agent = useMembership().role === "agent";
  return (
    <View style={!agent && (wide ? styles.oneLine : styles.twoLines)}>
      {agent && <OperatorChips />}
      <ChipRow>
        <Chip
          label={calendarText.freeBetween}
          onPress={() =>
            router.push({
              pathname: "/free",
              params: { near: focus.current, ...filters.filter },
            })
          }
        />
        <FilterChips {...filters} />
      </ChipRow>
      {!agent && (
        <Inline gap="xl" style={!wide && styles.links}>
          {DESK_LINKS.map(({ path, ...link }) => (
            <Button
              key={path}
              variant="link"
              {...link}
              onPress={() => router.push(path)}
            />
          ))}
        </Inline>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  oneLine: { flexDirection: "row", justifyContent: "space-between" },
  twoLines: { marginTop: -space.xs, marginBottom: -space.sm },
  links: { justifyContent: "space-around", marginTop: -space.xs },
});
