import { Injectable } from "@nestjs/common";
import { field, type Page, type RouteQuery } from "@yacht-charter/protocol";
import { found, type AgentLink, type Payout } from "@yacht-charter/rules";
import * as z from "zod";
import { Conditions } from "../../common/database/conditions.ts";
import { pageFrom, readCursor } from "../../common/database/paging.ts";
import type { Sql } from "../../common/database/sql.ts";
import { payoutsTable } from "../../common/database/tables.ts";
import type { Write } from "../../common/writes/company-writes.ts";

const PAYOUTS = `SELECT ${payoutsTable.columns()} FROM payouts`;
const CURSOR = z.tuple([field.date, field.id]);

@Injectable()
export class PayoutsRepository {
  async page(
    sql: Sql,
    link: AgentLink,
    { from, to, cursor, limit }: RouteQuery<"listPayouts">,
  ): Promise<Page<Payout>> {
    const where = new Conditions()
      .add("company_id = ? AND agent_link_id = ?", link.companyId, link.id)
      .add("date >= ?", from)
      .add("date <= ?", to)
      .add("(date, id) < (?, ?)", ...(readCursor(cursor, CURSOR) ?? [null]));
    const rows = await sql.rows<Payout>(
      `${PAYOUTS} WHERE ${where} ORDER BY date DESC, id DESC LIMIT ${where.parameter(limit + 1)}`,
      where.values,
    );
    return pageFrom(rows, limit, ({ date, id }) => [date, id]);
  }

  async get({ sql, companyId }: Write, payoutId: string): Promise<Payout> {
    return found(
      await sql.row<Payout>(`${PAYOUTS} WHERE company_id = $1 AND id = $2`, [
        companyId,
        payoutId,
      ]),
      "payout",
    );
  }

  save({ sql }: Write, payouts: readonly Payout[]): void {
    payoutsTable.save(sql, payouts);
  }
}
