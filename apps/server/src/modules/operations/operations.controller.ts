import { Controller, Inject } from "@nestjs/common";
import { SkipThrottle } from "@nestjs/throttler";
import type { RouteReply } from "@yacht-charter/protocol";
import { Refusal } from "@yacht-charter/rules";
import { once, withTimeout } from "es-toolkit";
import { Database } from "../../common/database/database.ts";
import { Route } from "../../common/http/route.decorator.ts";
import { SETTINGS, type Settings } from "../../common/settings.ts";
import { VERSION } from "../../version.ts";
import { openApiDocument } from "./openapi.ts";

const HEALTH_TIMEOUT_MS = 4000;

@Controller()
export class OperationsController {
  private readonly document = once(openApiDocument);

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
  ) {}

  @Route("getHealth")
  @SkipThrottle()
  async health(): Promise<RouteReply<"getHealth">> {
    const ping = (): Promise<unknown> => this.database.rows("SELECT");
    await withTimeout(ping, HEALTH_TIMEOUT_MS).catch((cause: unknown) => {
      const refusal = new Refusal(
        "unavailable",
        "The database does not answer.",
      );
      throw Object.assign(refusal, { cause });
    });
    const database = this.settings.DATABASE_URL ? "postgresql" : "embedded";
    return { status: "ok", version: VERSION, database };
  }

  @Route("getOpenApi")
  openApi(): object {
    return this.document();
  }
}
