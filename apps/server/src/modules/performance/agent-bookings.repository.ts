import { Injectable } from "@nestjs/common";
import {
  field,
  type BookingSummary,
  type Page,
  type RouteQuery,
  type RouteReply,
} from "@yacht-charter/protocol";
import * as z from "zod";
import type { Caller } from "../../common/access/caller.ts";
import { Conditions } from "../../common/database/conditions.ts";
import { pageFrom, readCursor } from "../../common/database/paging.ts";
import type { Sql } from "../../common/database/sql.ts";
import {
  SUMMARY_COLUMNS,
  summaryOn,
  type SummaryRow,
} from "../bookings/bookings.repository.ts";
import { boundsOf, DATED_GROUPS } from "./booking-groups.ts";

interface Order {
  column: string;
  latestFirst: boolean;
  key: z.ZodType<string>;
}

const BY_EXPIRY: Order = {
  column: "option_expires_at",
  latestFirst: false,
  key: field.instant,
};

const OPEN_REQUEST =
  "company_id = ? AND status = 'option' AND requested_by_agent AND agent_link_id IS NOT NULL";

@Injectable()
export class AgentBookingsRepository {
  behindFigure(
    sql: Sql,
    caller: Caller,
    agentLinkId: string,
    query: RouteQuery<"listAgentBookings">,
  ): Promise<Page<BookingSummary>> {
    const where = new Conditions()
      .add("company_id = ?", caller.company.id)
      .add("agent_link_id = ?", agentLinkId);
    if (query.group === "open") {
      where.add("status = 'option'");
      return this.page(sql, caller, where, BY_EXPIRY, query);
    }
    const { holds, day } = DATED_GROUPS[query.group];
    const { from, to } = boundsOf(query);
    where.add(holds).add(`${day} BETWEEN ? AND ?`, from, to);
    const order = { column: day, latestFirst: true, key: field.date };
    return this.page(sql, caller, where, order, query);
  }

  async openRequests(
    sql: Sql,
    caller: Caller,
    query: RouteQuery<"listAgentRequests">,
  ): Promise<RouteReply<"listAgentRequests">> {
    const where = new Conditions().add(OPEN_REQUEST, caller.company.id);
    const counted = await sql.row<{ count: number }>(
      `SELECT count(*) FROM bookings WHERE ${where}`,
      where.values,
    );
    const page = await this.page(sql, caller, where, BY_EXPIRY, query);
    return { ...page, count: counted?.count ?? 0 };
  }

  private async page(
    sql: Sql,
    { today }: Caller,
    where: Conditions,
    { column, latestFirst, key }: Order,
    { cursor, limit }: { cursor?: string; limit: number },
  ): Promise<Page<BookingSummary>> {
    const [beyond, direction] = latestFirst ? ["<", "DESC"] : [">", "ASC"];
    where.add(
      `(${column}, id) ${beyond} (?, ?)`,
      ...(readCursor(cursor, z.tuple([key, field.id])) ?? [null]),
    );
    const rows = await sql.rows<SummaryRow & { sortKey: string }>(
      `SELECT ${SUMMARY_COLUMNS}, b.${column} AS "sortKey" FROM bookings b WHERE ${where}
       ORDER BY b.${column} ${direction}, b.id ${direction} LIMIT ${where.parameter(limit + 1)}`,
      where.values,
    );
    const page = pageFrom(rows, limit, ({ sortKey, id }) => [sortKey, id]);
    return {
      ...page,
      items: page.items.map(({ sortKey, ...row }) => summaryOn(today, row)),
    };
  }
}
