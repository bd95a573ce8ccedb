import { Injectable } from "@nestjs/common";
import { found, type FutureStay, type Yacht } from "@yacht-charter/rules";
import type { Sql } from "../../common/database/sql.ts";
import { bookingsTable, yachtsTable } from "../../common/database/tables.ts";
import type { Write } from "../../common/writes/company-writes.ts";

const YACHTS = `SELECT ${yachtsTable.columns()} FROM yachts WHERE company_id = $1`;
const FUTURE_STAYS = `
  SELECT ${bookingsTable.columns("b", ["id", "reference", "yachtId", "startDate", "endDate", "status", "clientName", "guests"])}
  FROM bookings b WHERE company_id = $1 AND yacht_id = $2 AND end_date >= $3 AND status <> 'cancelled'
  ORDER BY end_date`;

@Injectable()
export class YachtsRepository {
  /** In no order, and without deleted yachts. */
  fleet(sql: Sql, companyId: string): Promise<Yacht[]> {
    return sql.rows(`${YACHTS} AND NOT deleted`, [companyId]);
  }

  async fleetSize(sql: Sql, companyId: string): Promise<number> {
    const counted = await sql.row<{ count: number }>(
      "SELECT count(*) FROM yachts WHERE company_id = $1 AND NOT deleted",
      [companyId],
    );
    return counted?.count ?? 0;
  }

  /** Deleted yachts too, since their bookings remain. */
  async get(sql: Sql, companyId: string, yachtId: string): Promise<Yacht> {
    return found(
      await sql.row<Yacht>(`${YACHTS} AND id = $2`, [companyId, yachtId]),
      "yacht",
    );
  }

  /**
   * Whoever takes nights on a yacht locks it first, and so sees every rival's
   * committed booking. The exclusion constraint alone would deadlock in tight races.
   */
  lockAll(
    { sql, companyId }: Write,
    yachtIds: readonly string[],
  ): Promise<Yacht[]> {
    return sql.rows(
      `${YACHTS} AND id = ANY($2) AND NOT deleted ORDER BY id FOR NO KEY UPDATE`,
      [companyId, yachtIds],
    );
  }

  async lock(write: Write, yachtId: string): Promise<Yacht> {
    return found((await this.lockAll(write, [yachtId]))[0], "yacht");
  }

  futureStays(
    { sql, companyId, occasion }: Write,
    yachtId: string,
  ): Promise<FutureStay[]> {
    return sql.rows(FUTURE_STAYS, [companyId, yachtId, occasion.today]);
  }

  save({ sql }: Write, yachts: readonly Yacht[]): void {
    yachtsTable.save(sql, yachts);
  }
}
