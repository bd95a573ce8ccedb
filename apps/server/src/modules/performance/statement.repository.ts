import { Injectable } from "@nestjs/common";
import {
  found,
  statementFields,
  type AgentLink,
  type ReportPeriod,
  type StatementSource,
} from "@yacht-charter/rules";
import type { Sql } from "../../common/database/sql.ts";
import { bookingsTable, payoutsTable } from "../../common/database/tables.ts";
import { boundsOf, DATED_GROUPS, EACH_YEAR } from "./booking-groups.ts";

const OF_AGENT = "company_id = $1 AND agent_link_id = $2";
const SOLD = `${OF_AGENT} AND ${DATED_GROUPS.confirmed.holds}`;
const YEAR_START = "date_trunc('year', $3::date::timestamp)::date";

// One statement, so that the lines and the balance come from the same moment.
const STATEMENT = `
  SELECT (
    SELECT coalesce(json_agg(line), '[]') FROM (
      SELECT ${bookingsTable.columns("b", statementFields)},
        (SELECT name FROM yachts WHERE company_id = b.company_id AND id = b.yacht_id) AS "yachtName"
      FROM bookings b WHERE ${SOLD} AND confirmed_on BETWEEN $3 AND $4
      ORDER BY b.confirmed_on, b.id
    ) line
  ) AS bookings, (
    SELECT coalesce(json_agg(line), '[]') FROM (
      SELECT ${payoutsTable.columns()} FROM payouts WHERE ${OF_AGENT} AND date BETWEEN $3 AND $4
      ORDER BY date, id
    ) line
  ) AS payouts,
  (SELECT coalesce(sum(commission), 0) FROM ${EACH_YEAR} WHERE ${SOLD} AND confirmed_on < ${YEAR_START})
    + (SELECT coalesce(sum(commission), 0) FROM bookings WHERE ${SOLD} AND confirmed_on >= ${YEAR_START} AND confirmed_on < $3)
    - (SELECT coalesce(sum(amount), 0) FROM payouts WHERE ${OF_AGENT} AND date < $3) AS "owedBefore"`;

const LINE_COUNT = `
  SELECT (SELECT count(*) FROM bookings WHERE ${SOLD} AND confirmed_on BETWEEN $3 AND $4)
    + (SELECT count(*) FROM payouts WHERE ${OF_AGENT} AND date BETWEEN $3 AND $4) AS count`;

function valuesOf(link: AgentLink, period: ReportPeriod): string[] {
  const { from, to } = boundsOf(period);
  return [link.companyId, link.id, from, to];
}

@Injectable()
export class StatementRepository {
  async read(
    sql: Sql,
    link: AgentLink,
    period: ReportPeriod,
  ): Promise<StatementSource> {
    return found(
      await sql.row<StatementSource>(STATEMENT, valuesOf(link, period)),
      "agent",
    );
  }

  async countLines(
    sql: Sql,
    link: AgentLink,
    period: ReportPeriod,
  ): Promise<number> {
    const counted = await sql.row<{ count: number }>(
      LINE_COUNT,
      valuesOf(link, period),
    );
    return counted?.count ?? 0;
  }
}
