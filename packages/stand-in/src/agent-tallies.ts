import {
  chartMonths,
  comparedPeriods,
  inPeriod,
  isInGroup,
  periodOfMonth,
  rankAgents,
  sum,
  sumAmounts,
  type AgentTally,
  type Booking,
  type BookingGroup,
  type Money,
  type Payout,
  type PlainDate,
  type Ranking,
  type ReportPeriod,
  type Sales,
  type SellerTally,
} from "@yacht-charter/rules";
import type { Tenant } from "./store.ts";

const ALL_TIME: ReportPeriod = {};

export function payoutsOf(tenant: Tenant): Payout[] {
  return [...tenant.payouts, ...tenant.ledgers.flatMap((l) => l.payouts)];
}

const valueOf = (bookings: Booking[]): Money =>
  sum(bookings.map(({ total }) => total));

/** The sums of one agent, or with a null link of direct sales. */
class Seller {
  constructor(
    private readonly tenant: Tenant,
    private readonly agentLinkId: string | null,
  ) {}

  bookings(group: BookingGroup, period: ReportPeriod): Booking[] {
    return this.tenant.ledgers
      .map(({ booking }) => booking)
      .filter(({ agentLinkId }) => agentLinkId === this.agentLinkId)
      .filter((booking) => isInGroup(group, period, booking));
  }

  sales(period: ReportPeriod): Sales {
    const sold = this.bookings("confirmed", period);
    return { bookingsCount: sold.length, bookedValue: valueOf(sold) };
  }

  commission(period: ReportPeriod): Money {
    return sum(this.bookings("confirmed", period).map((b) => b.commission));
  }

  paidOut(period: ReportPeriod): Money {
    return sumAmounts(
      payoutsOf(this.tenant).filter(
        ({ agentLinkId, date }) =>
          agentLinkId === this.agentLinkId && inPeriod(period, date),
      ),
    );
  }

  tally(period: ReportPeriod): Omit<SellerTally, "agentLinkId"> {
    return {
      ...this.sales(period),
      allTimeCommission: this.commission(ALL_TIME),
      allTimePaidOut: this.paidOut(ALL_TIME),
    };
  }
}

export function rankingOf(tenant: Tenant, period: ReportPeriod): Ranking {
  const sellers = [null, ...tenant.agentLinks.map(({ id }) => id)];
  return rankAgents(
    tenant.agentLinks,
    sellers.map((agentLinkId) => ({
      agentLinkId,
      ...new Seller(tenant, agentLinkId).tally(period),
    })),
  );
}

export function agentTally(
  tenant: Tenant,
  agentLinkId: string,
  period: ReportPeriod,
  today: PlainDate,
): AgentTally {
  const seller = new Seller(tenant, agentLinkId);
  const { current, previous } = comparedPeriods(period, today);
  const cancelled = seller.bookings("cancelled", period);
  const open = seller.bookings("open", period);
  return {
    ...seller.tally(period),
    commission: seller.commission(period),
    paidOut: seller.paidOut(period),
    optionsWon: seller.bookings("won", period).length,
    optionsLost: seller.bookings("lost", period).length,
    cancellations: cancelled.length,
    cancelledValue: valueOf(cancelled),
    openOptions: open.length,
    openOptionsValue: valueOf(open),
    currentValue: seller.sales(current).bookedValue,
    previousValue: seller.sales(previous).bookedValue,
    months: chartMonths(today).map((month) => ({
      month,
      ...seller.sales(periodOfMonth(month)),
    })),
  };
}
