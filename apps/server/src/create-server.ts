import "reflect-metadata";
import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import { AppModule } from "./app.module.ts";
import { Clock } from "./common/clock.ts";
import { openDatabase } from "./common/database/open-database.ts";
import type { Settings } from "./common/settings.ts";

export interface RunningServer {
  url: string;
  app: NestExpressApplication;
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  clock = new Clock(),
): Promise<RunningServer> {
  const database = await openDatabase(settings);
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.with({ settings, database, clock }),
    {
      bodyParser: false,
      logger: ["error"],
      abortOnError: false,
    },
  );
  app.disable("etag");
  await app.listen(settings.PORT, settings.HOST);
  return {
    url: await app.getUrl(),
    app,
    async close() {
      await app.close();
      await database.engine.close();
    },
  };
}
