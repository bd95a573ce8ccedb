import { Injectable } from "@nestjs/common";
import { found, type Instant, type Role } from "@yacht-charter/rules";
import type { Caller } from "../../common/access/caller.ts";
import { Database } from "../../common/database/database.ts";

export interface StoredFeed {
  yachtId: string;
  token: string;
  createdAt: Instant;
}

export interface FeedAccess {
  companyId: string;
  yachtId: string;
  role: Role;
}

const FEED = `yacht_id AS "yachtId", token, created_at AS "createdAt"`;

/** A feed is one person's, so writing it changes nothing that other devices show. */
@Injectable()
export class FeedsRepository {
  constructor(private readonly database: Database) {}

  ownedBy({ company, userId }: Caller): Promise<StoredFeed[]> {
    return this.database.rows(
      `SELECT ${FEED} FROM feeds WHERE company_id = $1 AND user_id = $2 ORDER BY created_at`,
      [company.id, userId],
    );
  }

  /** Keeps and returns the one that is already there. */
  async add(
    { company, userId }: Caller,
    { yachtId, token, createdAt }: StoredFeed,
  ): Promise<StoredFeed> {
    const feed = await this.database.row<StoredFeed>(
      `INSERT INTO feeds VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (company_id, user_id, yacht_id) DO UPDATE SET token = feeds.token RETURNING ${FEED}`,
      [company.id, userId, yachtId, token, createdAt],
    );
    return found(feed, "calendar");
  }

  async remove({ company, userId }: Caller, yachtId: string): Promise<void> {
    await this.database.rows(
      "DELETE FROM feeds WHERE company_id = $1 AND user_id = $2 AND yacht_id = $3",
      [company.id, userId, yachtId],
    );
  }

  /** With the role that its owner has at this moment. */
  accessBy(token: string): Promise<FeedAccess | undefined> {
    return this.database.row(
      `SELECT company_id AS "companyId", yacht_id AS "yachtId", role
       FROM feeds JOIN company_access USING (company_id, user_id) WHERE token = $1`,
      [token],
    );
  }
}
