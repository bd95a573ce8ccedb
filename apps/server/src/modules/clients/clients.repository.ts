import { Injectable } from "@nestjs/common";
import {
  returningClientSchema,
  type ReturningClient,
} from "@yacht-charter/rules";
import { Conditions } from "../../common/database/conditions.ts";
import type { Sql } from "../../common/database/sql.ts";
import { bookingsTable } from "../../common/database/tables.ts";
import { bookingMatches } from "../bookings/booking-search.ts";

/** Enough for five different clients, however often each came back. */
const BOOKINGS_READ = 200;
/** Each count of words is a prepared statement of its own. The rules check the rest. */
const WORDS_IN_SQL = 3;

const COLUMNS = bookingsTable.columns(
  "b",
  returningClientSchema.keyof().options,
);

@Injectable()
export class ClientsRepository {
  /** The clients of the latest bookings whose search text holds the words. */
  latestMatching(
    sql: Sql,
    companyId: string,
    words: readonly string[],
  ): Promise<ReturningClient[]> {
    const where = new Conditions().add("b.company_id = ?", companyId);
    for (const word of words.slice(0, WORDS_IN_SQL))
      where.add(bookingMatches(word, where));
    return sql.rows(
      `SELECT ${COLUMNS} FROM bookings b WHERE ${where}
       ORDER BY b.start_date DESC, b.id DESC LIMIT ${BOOKINGS_READ}`,
      where.values,
    );
  }
}
