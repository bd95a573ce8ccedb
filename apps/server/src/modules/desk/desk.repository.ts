import { Injectable } from "@nestjs/common";
import {
  handoverSourceSchema,
  MAX_NIGHTS,
  type DateRange,
  type HandoverSource,
  type PlainDate,
} from "@yacht-charter/rules";
import type { Sql } from "../../common/database/sql.ts";
import { bookingsTable } from "../../common/database/tables.ts";

// No stay is longer than MAX_NIGHTS, which bounds the index scan from above.
const FIRST_STAY_OF_EACH_YACHT = `
  SELECT DISTINCT ON (yacht_id) ${bookingsTable.columns("b", ["yachtId", "startDate", "endDate"])}
  FROM bookings b WHERE company_id = $1 AND status <> 'cancelled'
    AND end_date > $2 AND end_date <= $3::date + ${MAX_NIGHTS} AND start_date < $3`;

const CHARTERS = `
  SELECT ${bookingsTable.columns("b", handoverSourceSchema.keyof().options)},
    y.name AS "yachtName", y.base AS "yachtBase"
  FROM bookings b JOIN yachts y ON (y.company_id, y.id) = (b.company_id, b.yacht_id)
  WHERE b.company_id = $1 AND b.status <> 'cancelled'`;

@Injectable()
export class DeskRepository {
  /** One stay of each yacht that is held on any of these nights. */
  staysInTheWay(
    sql: Sql,
    companyId: string,
    nights: DateRange,
  ): Promise<(DateRange & { yachtId: string })[]> {
    return sql.rows(FIRST_STAY_OF_EACH_YACHT, [
      companyId,
      nights.startDate,
      nights.endDate,
    ]);
  }

  startingOrEndingOn(
    sql: Sql,
    companyId: string,
    date: PlainDate,
  ): Promise<HandoverSource[]> {
    return sql.rows(
      `${CHARTERS} AND b.start_date = $2 UNION ALL ${CHARTERS} AND b.end_date = $2`,
      [companyId, date],
    );
  }
}
