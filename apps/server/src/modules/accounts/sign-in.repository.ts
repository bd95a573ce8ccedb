import { Injectable } from "@nestjs/common";
import { found, type Instant } from "@yacht-charter/rules";
import { v7 as newId } from "uuid";
import type { SignedIn } from "../../common/access/caller.ts";
import { Database } from "../../common/database/database.ts";

@Injectable()
export class SignInRepository {
  constructor(private readonly database: Database) {}

  async replaceCode(
    email: string,
    codeHash: string,
    expiresAt: Instant,
  ): Promise<void> {
    await this.database.rows(
      `INSERT INTO sign_in_codes VALUES ($1, $2, $3, 0)
       ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, tries = 0`,
      [email, codeHash, expiresAt],
    );
  }

  /** Counts the try and uses up a matching code in one statement, so parallel guesses gain nothing. */
  async tryCode(
    email: string,
    codeHash: string,
    maxTries: number,
    now: Instant,
  ): Promise<boolean> {
    const attempt = await this.database.row<{ matched: boolean }>(
      `UPDATE sign_in_codes SET tries = tries + 1, code_hash = nullif(code_hash, $2)
       WHERE email = $1 AND code_hash IS NOT NULL AND tries < $3 AND expires_at > $4
       RETURNING code_hash IS NULL AS matched`,
      [email, codeHash, maxTries, now],
    );
    return attempt?.matched ?? false;
  }

  async findOrCreateUser(email: string, now: Instant): Promise<SignedIn> {
    const user = await this.database.row<SignedIn>(
      `INSERT INTO users VALUES ($1, $2, $3)
       ON CONFLICT (email) DO UPDATE SET email = $2 RETURNING id AS "userId", email`,
      [newId(), email, now],
    );
    return found(user, "user");
  }

  async addRefreshToken(
    tokenHash: string,
    userId: string,
    expiresAt: Instant,
  ): Promise<void> {
    await this.database.rows("INSERT INTO refresh_tokens VALUES ($1, $2, $3)", [
      tokenHash,
      userId,
      expiresAt,
    ]);
  }

  prolongRefreshToken(
    tokenHash: string,
    now: Instant,
    expiresAt: Instant,
  ): Promise<SignedIn | undefined> {
    return this.database.row(
      `UPDATE refresh_tokens SET expires_at = $3 FROM users
       WHERE token_hash = $1 AND expires_at > $2 AND users.id = user_id
       RETURNING user_id AS "userId", email`,
      [tokenHash, now, expiresAt],
    );
  }

  async removeRefreshToken(tokenHash: string): Promise<void> {
    await this.database.rows(
      "DELETE FROM refresh_tokens WHERE token_hash = $1",
      [tokenHash],
    );
  }
}
