import type { AgentPerformance } from "@yacht-charter/protocol";
import {
  commissionBaseNames,
  describePeriod,
  formatCount,
  percentageOf,
  type BookingGroup,
  type Money,
  type ReportPeriod,
  type Role,
} from "@yacht-charter/rules";
import { router } from "expo-router";
import type { Ink } from "@/components/ui";
import { figureText as text, performanceText } from "@/lib/strings/performance";
import type { Format } from "@/lib/use-format";

/** A list of the records that make up a figure. */
export interface Evidence {
  label: string;
  source: BookingGroup | "payouts";
  period: ReportPeriod;
}

export interface Figure {
  label: string;
  value: string;
  suffix?: string;
  color?: Ink;
  /** The rule, in words. */
  counted: string;
  /** The rule, with this agent's numbers. */
  working?: string;
  /** The time it covers, where that is not the chosen period. */
  covers?: string;
  evidence: [Evidence, ...Evidence[]];
}

export type FigureName = Exclude<keyof typeof text, "none">;

/** An agent gets no fleet share. */
export type Figures = Record<Exclude<FigureName, "fleetShare">, Figure> & {
  fleetShare?: Figure;
};

function changeLook(pct: number | null): Pick<Figure, "value" | "color"> {
  if (pct === null) return { value: text.none };
  if (pct === 0) return { value: "0%" };
  const size = Math.abs(pct) < 100 ? Math.abs(pct) : Math.round(Math.abs(pct));
  return pct > 0
    ? { value: `+${size}%`, color: "success" }
    : { value: `−${size}%`, color: "danger" };
}

/** What is owed never follows the period, and beside figures that do, its label says so. */
function owedLook(
  owed: Money,
  { from, to }: ReportPeriod,
  role: Role,
): Pick<Figure, "label" | "color"> {
  const { label, agentOwes, youOwe, allTime } = text.commissionOwed;
  const name = owed >= 0 ? label : role === "agent" ? youOwe : agentOwes;
  return {
    label: from || to ? allTime(name) : name,
    ...(owed !== 0 && { color: owed < 0 ? "danger" : "warning" }),
  };
}

/** Each figure as it is shown, with how it is counted and what lies behind it. */
export function figuresOf(
  data: AgentPerformance,
  period: ReportPeriod,
  { price }: Format,
  role: Role,
): Figures {
  const list = (
    source: Evidence["source"],
    label = performanceText.bookings,
    within = period,
  ): Evidence => ({ label, source, period: within });
  const sold = list("confirmed");
  const soldIn = ({ from, to }: ReportPeriod): Evidence =>
    list("confirmed", describePeriod({ from, to }), { from, to });
  const {
    agent,
    standing,
    commissionOwed: owed,
    averageBooking: average,
  } = data;
  const { current, previous, changePct } = data.yearOnYear;
  const bookedValue = price(data.bookedValue);
  const wonPct = percentageOf(data.optionsWon, data.optionsClosed);

  return {
    bookedValue: {
      ...text.bookedValue,
      value: bookedValue,
      working: text.bookedValue.working(data.bookingsCount),
      evidence: [sold],
    },
    bookingsCount: {
      ...text.bookingsCount,
      value: formatCount(data.bookingsCount),
      evidence: [sold],
    },
    commission: {
      ...text.commission,
      value: price(data.commission),
      working: text.commission.working(
        bookedValue,
        agent.defaultCommissionPct,
        commissionBaseNames[agent.commissionBase],
      ),
      evidence: [sold],
    },
    paidOut: {
      ...text.paidOut,
      value: price(data.paidOut),
      evidence: [list("payouts", performanceText.payouts)],
    },
    commissionOwed: {
      ...text.commissionOwed,
      ...owedLook(owed, period, role),
      value: price(Math.abs(owed)),
      working: text.commissionOwed.working(
        price(data.allTimeCommission),
        price(data.allTimePaidOut),
      ),
      covers: describePeriod({}),
      evidence: [
        list("confirmed", performanceText.bookings, {}),
        list("payouts", performanceText.payouts, {}),
      ],
    },
    optionsWon: {
      ...text.optionsWon,
      value: formatCount(data.optionsWon),
      suffix: `/ ${formatCount(data.optionsClosed)}`,
      working: wonPct === null ? undefined : text.optionsWon.working(wonPct),
      evidence: [
        list("won", text.optionsWon.won),
        list("lost", text.optionsWon.lost),
      ],
    },
    averageBooking: {
      ...text.averageBooking,
      value: average === null ? text.none : price(Math.round(average)),
      working:
        average === null
          ? undefined
          : text.averageBooking.working(
              bookedValue,
              data.bookingsCount,
              price(average),
            ),
      evidence: [sold],
    },
    openOptions: {
      ...text.openOptions,
      value: formatCount(data.openOptions),
      working: text.openOptions.working(
        price(data.openOptionsValue),
        agent.maxOpenOptions,
      ),
      covers: performanceText.rightNow,
      evidence: [list("open")],
    },
    cancellations: {
      ...text.cancellations,
      value: formatCount(data.cancellations),
      working: text.cancellations.working(price(data.cancelledValue)),
      evidence: [list("cancelled")],
    },
    yearOnYear: {
      ...text.yearOnYear,
      ...changeLook(changePct),
      working: text.yearOnYear.working(
        price(current.bookedValue),
        price(previous.bookedValue),
      ),
      covers: describePeriod(current),
      evidence: [soldIn(current), soldIn(previous)],
    },
    fleetShare: standing && {
      ...text.fleetShare,
      value: standing.sharePct === null ? text.none : `${standing.sharePct}%`,
      working: text.fleetShare.working(
        bookedValue,
        price(standing.fleetBookedValue),
      ),
      evidence: [sold],
    },
  };
}

export function openFigure(
  agentLinkId: string,
  name: FigureName,
  period: ReportPeriod,
): void {
  router.push({
    pathname: "/agents/[id]/figure",
    params: { id: agentLinkId, name, ...period },
  });
}
