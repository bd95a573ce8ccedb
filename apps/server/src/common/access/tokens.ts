import { Injectable, type OnModuleInit } from "@nestjs/common";
import { Refusal } from "@yacht-charter/rules";
import jwt from "jsonwebtoken";
import { LRUCache } from "lru-cache";
import {
  createHmac,
  createSecretKey,
  randomBytes,
  type KeyObject,
} from "node:crypto";
import { Database } from "../database/database.ts";
import type { SignedIn } from "./caller.ts";

const ACCESS_TOKEN_SECONDS = 15 * 60;

type Bearer = SignedIn & { expiresAtMs: number };

export const signInAgain = (): Refusal =>
  new Refusal("unauthorized", "Please sign in again.");

/** Signs with a secret that is made on first start and shared by all servers through the database. */
@Injectable()
export class Tokens implements OnModuleInit {
  // jsonwebtoken would parse a string secret again on every call.
  private key!: KeyObject;
  private readonly verified = new LRUCache<string, Bearer>({ max: 5000 });

  constructor(private readonly database: Database) {}

  async onModuleInit(): Promise<void> {
    const fresh = randomBytes(32).toString("hex");
    const stored = await this.database.row<{ value: string }>(
      `INSERT INTO secrets VALUES ('tokens', $1)
       ON CONFLICT (name) DO UPDATE SET value = secrets.value RETURNING value`,
      [fresh],
    );
    this.key = createSecretKey(stored?.value ?? fresh, "hex");
  }

  issue({ userId, email }: SignedIn): string {
    return jwt.sign({ email }, this.key, {
      subject: userId,
      expiresIn: ACCESS_TOKEN_SECONDS,
    });
  }

  verify(token: string): Bearer {
    const bearer = this.verified.get(token) ?? this.decode(token);
    if (bearer.expiresAtMs <= Date.now()) throw signInAgain();
    return bearer;
  }

  /** The form in which codes and refresh tokens are stored. */
  digest(secret: string): string {
    return createHmac("sha256", this.key)
      .update(`stored:${secret}`)
      .digest("base64url");
  }

  private decode(token: string): Bearer {
    try {
      const claims = jwt.verify(token, this.key, { algorithms: ["HS256"] });
      const { sub, email, exp } = claims as {
        sub: string;
        email: string;
        exp: number;
      };
      const bearer = { userId: sub, email, expiresAtMs: exp * 1000 };
      this.verified.set(token, bearer);
      return bearer;
    } catch {
      throw signInAgain();
    }
  }
}
