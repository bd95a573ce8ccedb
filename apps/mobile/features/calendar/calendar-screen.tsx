import { holdsNight } from "@yacht-charter/rules";
import { useRef, type ReactElement } from "react";
import { QueryFallback, Screen } from "@/components/ui";
import { OperatorChips } from "@/features/agent-home/operator-chips";
import { useYachts } from "@/lib/api";
import { useMembership } from "@/lib/session";
import { calendarText } from "@/lib/strings/calendar";
import { useDateParam } from "@/lib/use-date-param";
import { useToday } from "@/lib/use-today";
import { FleetCalendar } from "./fleet-calendar";
import { NoYachts } from "./no-yachts";
import { timelineDates } from "./timeline";

export function CalendarScreen(): ReactElement {
  const { id, name, role } = useMembership();
  const agent = role === "agent";
  const yachts = useYachts();
  const today = useToday();
  const asked = useDateParam("date");
  const linked =
    asked && holdsNight(timelineDates(today), asked) ? asked : undefined;
  // Kept here, so that an agent who changes operator stays on the same dates.
  const focus = useRef(linked ?? today);

  if (yachts.data?.length)
    return (
      <FleetCalendar
        key={id}
        yachts={yachts.data}
        focus={focus}
        linked={linked}
      />
    );
  return (
    <Screen
      title={agent ? calendarText.agentTitle : calendarText.title}
      subtitle={name}
      back={false}
      toolbar={agent && <OperatorChips />}
    >
      {yachts.data ? <NoYachts /> : <QueryFallback query={yachts} />}
    </Screen>
  );
}
