import { Global, Module, type DynamicModule } from "@nestjs/common";
import { CompanyAccess } from "./access/company-access.ts";
import { Tokens } from "./access/tokens.ts";
import { Clock } from "./clock.ts";
import { Database } from "./database/database.ts";
import { ReplyCache } from "./http/reply-cache.ts";
import { MailClaims } from "./mail/mail-claims.ts";
import { Mailer } from "./mail/mailer.ts";
import { Quotas } from "./quotas.ts";
import { SETTINGS, type Settings } from "./settings.ts";
import { ChangeFeed } from "./writes/change-feed.ts";
import { CompanyWrites } from "./writes/company-writes.ts";

export interface Surroundings {
  settings: Settings;
  database: Database;
  clock: Clock;
}

@Global()
@Module({})
export class CommonModule {
  static with({ settings, database, clock }: Surroundings): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      { provide: Database, useValue: database },
      { provide: Clock, useValue: clock },
      ChangeFeed,
      CompanyAccess,
      CompanyWrites,
      MailClaims,
      Mailer,
      Quotas,
      ReplyCache,
      Tokens,
    ];
    return { module: CommonModule, providers, exports: providers };
  }
}
