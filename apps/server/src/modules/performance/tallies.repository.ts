import { Injectable } from "@nestjs/common";
import {
  chartPeriod,
  comparedPeriods,
  found,
  type AgentLink,
  type AgentTally,
  type ComparedPeriods,
  type PlainDate,
  type ReportPeriod,
  type SellerTally,
} from "@yacht-charter/rules";
import type { Sql } from "../../common/database/sql.ts";
import {
  boundsOf,
  DATED_GROUPS,
  EACH_YEAR,
  sourceFor,
} from "./booking-groups.ts";

const { confirmed, won, lost, cancelled } = DATED_GROUPS;

const total = (column: string, where?: string): string =>
  `coalesce(sum(${column})${where ? ` FILTER (WHERE ${where})` : ""}, 0)`;

const OF_AGENT = "company_id = $1 AND agent_link_id = $2";
const SOLD = `${OF_AGENT} AND ${confirmed.holds}`;

// One statement, so that all figures come from the same moment.
const agentTally = (
  period: ReportPeriod,
  { current, previous }: ComparedPeriods,
): string => `
  SELECT * FROM (
    SELECT ${total("bookings", confirmed.holds)} AS "bookingsCount",
      ${total("total", confirmed.holds)} AS "bookedValue",
      ${total("commission", confirmed.holds)} AS commission,
      ${total("bookings", won.holds)} AS "optionsWon"
    FROM ${sourceFor(period)} WHERE ${OF_AGENT} AND confirmed_on BETWEEN $3 AND $4
  ) sold, (
    SELECT ${total("bookings", lost.holds)} AS "optionsLost",
      ${total("bookings", cancelled.holds)} AS cancellations,
      ${total("total", cancelled.holds)} AS "cancelledValue"
    FROM ${sourceFor(period)} WHERE ${OF_AGENT} AND cancelled_on BETWEEN $3 AND $4
  ) ended, (
    SELECT ${total("commission")} AS "allTimeCommission" FROM ${EACH_YEAR} WHERE ${SOLD}
  ) earned, (
    SELECT ${total("total")} AS "currentValue"
    FROM ${sourceFor(current)} WHERE ${SOLD} AND confirmed_on BETWEEN $5 AND $6
  ) latest, (
    SELECT ${total("total")} AS "previousValue"
    FROM ${sourceFor(previous)} WHERE ${SOLD} AND confirmed_on BETWEEN $7 AND $8
  ) year_before, (
    SELECT coalesce(json_agg(monthly), '[]') AS months FROM (
      SELECT to_char(confirmed_on::timestamp, 'YYYY-MM') AS month, sum(count) AS "bookingsCount", sum(sum) AS "bookedValue"
      FROM (SELECT confirmed_on, count(*), sum(total) FROM bookings WHERE ${SOLD} AND confirmed_on >= $9 GROUP BY 1) daily
      GROUP BY 1
    ) monthly
  ) chart, (
    SELECT count(*) AS "openOptions", ${total("total")} AS "openOptionsValue"
    FROM bookings WHERE ${OF_AGENT} AND status = 'option'
  ) held, (
    SELECT ${total("amount", "date BETWEEN $3 AND $4")} AS "paidOut", ${total("amount")} AS "allTimePaidOut"
    FROM payouts WHERE ${OF_AGENT}
  ) paid`;

const SOLD_IN_PERIOD = `company_id = $1 AND ${confirmed.holds} AND confirmed_on BETWEEN $2 AND $3`;

// Naming the links lets the index, which leads with the agent, go straight to the period.
const sellerTallies = (period: ReportPeriod): string => `
  SELECT agent_link_id AS "agentLinkId",
    ${total("bookings")} AS "bookingsCount", ${total("value")} AS "bookedValue",
    ${total("commission")} AS "allTimeCommission", ${total("paid")} AS "allTimePaidOut"
  FROM (
    SELECT agent_link_id, sum(bookings) AS bookings, sum(total) AS value, 0 AS commission, 0 AS paid
    FROM ${sourceFor(period)}
    WHERE ${SOLD_IN_PERIOD} AND agent_link_id = ANY(ARRAY(SELECT id FROM agent_links WHERE company_id = $1))
    GROUP BY 1
    UNION ALL
    SELECT NULL, count(*), sum(total), 0, 0 FROM bookings WHERE ${SOLD_IN_PERIOD} AND agent_link_id IS NULL
    UNION ALL
    SELECT agent_link_id, 0, 0, sum(commission), 0
    FROM ${EACH_YEAR} WHERE company_id = $1 AND ${confirmed.holds} GROUP BY 1
    UNION ALL
    SELECT id, 0, 0, 0, (SELECT sum(amount) FROM payouts WHERE company_id = $1 AND agent_link_id = link.id)
    FROM agent_links link WHERE company_id = $1
  ) sums GROUP BY 1`;

/** The sums behind the figures. They add up what the rules stored on each booking. */
@Injectable()
export class TalliesRepository {
  async ofAgent(
    sql: Sql,
    link: AgentLink,
    period: ReportPeriod,
    today: PlainDate,
  ): Promise<AgentTally> {
    const { current, previous } = comparedPeriods(period, today);
    const tally = await sql.row<AgentTally>(
      agentTally(period, { current, previous }),
      [
        link.companyId,
        link.id,
        ...[boundsOf(period), current, previous].flatMap(({ from, to }) => [
          from,
          to,
        ]),
        chartPeriod(today).from,
      ],
    );
    return found(tally, "agent");
  }

  ofSellers(
    sql: Sql,
    companyId: string,
    period: ReportPeriod,
  ): Promise<SellerTally[]> {
    const { from, to } = boundsOf(period);
    return sql.rows(sellerTallies(period), [companyId, from, to]);
  }
}
