import { Injectable } from "@nestjs/common";
import {
  calendarFields,
  yachtStayFields,
  type CalendarSource,
  type YachtStaySource,
} from "@yacht-charter/protocol";
import { MAX_NIGHTS, type DateRange } from "@yacht-charter/rules";
import type { Sql } from "../../common/database/sql.ts";
import { bookingsTable } from "../../common/database/tables.ts";

const staysWith = (fields: readonly (keyof YachtStaySource)[]): string => `
  SELECT ${bookingsTable.columns("b", fields)}, CASE WHEN b.status = 'blocked' THEN b.notes END AS notes
  FROM bookings b WHERE b.company_id = $1 AND b.status <> 'cancelled'`;

// No stay is longer than MAX_NIGHTS, which bounds the index scan from above.
const FLEET_STAYS = `${staysWith(calendarFields)}
  AND end_date BETWEEN $2 AND $3::date + ${MAX_NIGHTS} AND start_date <= $3 ORDER BY end_date, start_date, yacht_id`;

const YACHT_STAYS = `
  SELECT stay.* FROM unnest($2::uuid[], $3::date[], $4::date[]) wanted (yacht_id, first_day, last_day),
  LATERAL (
    ${staysWith(yachtStayFields)} AND b.yacht_id = wanted.yacht_id
      AND end_date BETWEEN first_day AND last_day + ${MAX_NIGHTS} AND start_date <= last_day ORDER BY end_date
  ) stay`;

/** Options, confirmed bookings and blocks that touch a window, on its first and last day too. */
@Injectable()
export class StaysRepository {
  ofFleet(
    sql: Sql,
    companyId: string,
    window: DateRange,
  ): Promise<CalendarSource[]> {
    return sql.rows(FLEET_STAYS, [companyId, window.startDate, window.endDate]);
  }

  ofYacht(
    sql: Sql,
    companyId: string,
    yachtId: string,
    window: DateRange,
  ): Promise<YachtStaySource[]> {
    return this.ofYachts(sql, companyId, [{ ...window, yachtId }]);
  }

  /** Each yacht in a window of its own. */
  ofYachts(
    sql: Sql,
    companyId: string,
    windows: readonly (DateRange & { yachtId: string })[],
  ): Promise<YachtStaySource[]> {
    return sql.rows(YACHT_STAYS, [
      companyId,
      windows.map(({ yachtId }) => yachtId),
      windows.map(({ startDate }) => startDate),
      windows.map(({ endDate }) => endDate),
    ]);
  }
}
