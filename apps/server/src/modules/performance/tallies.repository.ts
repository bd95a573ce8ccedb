import { Injectable } from "@nestjs/common";
import {
  chartPeriod,
  comparedPeriods,
  found,
  type AgentLink,
  type AgentTally,
  type PlainDate,
  type ReportPeriod,
  type SellerTally,
} from "@yacht-charter/rules";
import type { Sql } from "../../common/database/sql.ts";
import { boundsOf, DATED_GROUPS } from "./booking-groups.ts";

const { confirmed, won, lost, cancelled } = DATED_GROUPS;

const total = (column: string, where = "true"): string =>
  `coalesce(sum(${column}) FILTER (WHERE ${where}), 0)`;

const OF_AGENT = "company_id = $1 AND agent_link_id = $2";
const IN_PERIOD = "day BETWEEN $3 AND $4";

// Bookings are read once, into a row for each day. One statement, so that all figures come from the same moment.
const AGENT_TALLY = `
  WITH days AS (
    SELECT confirmed_on AS day,
      count(*) FILTER (WHERE ${confirmed.holds}) AS bookings,
      ${total("total", confirmed.holds)} AS value,
      ${total("commission", confirmed.holds)} AS commission,
      count(*) FILTER (WHERE ${won.holds}) AS won
    FROM bookings WHERE ${OF_AGENT} AND confirmed_on IS NOT NULL GROUP BY 1
  )
  SELECT * FROM (
    SELECT ${total("bookings", IN_PERIOD)} AS "bookingsCount",
      ${total("value", IN_PERIOD)} AS "bookedValue",
      ${total("commission", IN_PERIOD)} AS commission,
      ${total("won", IN_PERIOD)} AS "optionsWon",
      ${total("commission")} AS "allTimeCommission",
      ${total("value", "day BETWEEN $5 AND $6")} AS "currentValue",
      ${total("value", "day BETWEEN $7 AND $8")} AS "previousValue"
    FROM days
  ) sold, (
    SELECT coalesce(json_agg(monthly), '[]') AS months FROM (
      SELECT to_char(day::timestamp, 'YYYY-MM') AS month, sum(bookings) AS "bookingsCount", sum(value) AS "bookedValue"
      FROM days WHERE day >= $9 GROUP BY 1
    ) monthly
  ) chart, (
    SELECT count(*) FILTER (WHERE ${lost.holds}) AS "optionsLost",
      count(*) FILTER (WHERE ${cancelled.holds}) AS cancellations,
      ${total("total", cancelled.holds)} AS "cancelledValue"
    FROM bookings WHERE ${OF_AGENT} AND cancelled_on BETWEEN $3 AND $4
  ) ended, (
    SELECT count(*) AS "openOptions", ${total("total")} AS "openOptionsValue"
    FROM bookings WHERE ${OF_AGENT} AND status = 'option'
  ) held, (
    SELECT ${total("amount", "date BETWEEN $3 AND $4")} AS "paidOut", ${total("amount")} AS "allTimePaidOut"
    FROM payouts WHERE ${OF_AGENT}
  ) paid`;

const SELLER_TALLIES = `
  SELECT agent_link_id AS "agentLinkId",
    ${total("bookings")} AS "bookingsCount", ${total("value")} AS "bookedValue",
    ${total("commission")} AS "allTimeCommission", ${total("paid")} AS "allTimePaidOut"
  FROM (
    SELECT agent_link_id,
      count(*) FILTER (WHERE confirmed_on BETWEEN $2 AND $3) AS bookings,
      ${total("total", "confirmed_on BETWEEN $2 AND $3")} AS value,
      sum(commission) AS commission, 0 AS paid
    FROM bookings WHERE company_id = $1 AND confirmed_on IS NOT NULL AND ${confirmed.holds} GROUP BY 1
    UNION ALL
    SELECT agent_link_id, 0, 0, 0, sum(amount) FROM payouts WHERE company_id = $1 GROUP BY 1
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
    const tally = await sql.row<AgentTally>(AGENT_TALLY, [
      link.companyId,
      link.id,
      ...[boundsOf(period), current, previous].flatMap(({ from, to }) => [
        from,
        to,
      ]),
      chartPeriod(today).from,
    ]);
    return found(tally, "agent");
  }

  ofSellers(
    sql: Sql,
    companyId: string,
    period: ReportPeriod,
  ): Promise<SellerTally[]> {
    const { from, to } = boundsOf(period);
    return sql.rows(SELLER_TALLIES, [companyId, from, to]);
  }
}
