import type { PlainDate, Yacht } from "@yacht-charter/rules";
import { space } from "@yacht-charter/theme";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { QueryState } from "@/components/ui";
import { useBookingStarter } from "@/features/calendar/use-booking-starter";
import { useMembership } from "@/lib/session";
import { weeksText } from "@/lib/strings/weeks";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";
import { useWeeks } from "./use-weeks";
import { WeekCard } from "./week-card";
import { partsOf } from "./week-parts";

interface WeeksPageProps {
  yacht: Yacht;
  from: PlainDate;
}

export const WeeksPage = memo(function WeeksPage({
  yacht,
  from,
}: WeeksPageProps) {
  const weeks = useWeeks(yacht, from);
  const format = useFormat();
  const today = useToday();
  const booking = useBookingStarter();
  const agent = useMembership().role === "agent";
  return (
    <View style={styles.page}>
      <QueryState query={weeks}>
        {(items) =>
          items.map((week) => (
            <WeekCard
              key={week.startDate}
              week={week}
              parts={partsOf(week, yacht, format, booking)}
              today={today}
              format={format}
              bookLabel={agent ? weeksText.request : weeksText.book}
            />
          ))
        }
      </QueryState>
    </View>
  );
});

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
});
