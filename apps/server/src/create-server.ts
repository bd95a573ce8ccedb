import "reflect-metadata";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import type { RequestHandler } from "express";
import { AppModule } from "./app.module.ts";
import { Clock } from "./common/clock.ts";
import { openDatabase } from "./common/database/open-database.ts";
import { compressReplies } from "./common/http/compress-replies.ts";
import { drain, dropSlowClients } from "./common/http/connections.ts";
import { requestLog } from "./common/http/request-log.ts";
import { apiHeaders, webAppHeaders } from "./common/http/security-headers.ts";
import { webApp } from "./common/http/web-app.ts";
import { logger, nestLogger } from "./common/logger.ts";
import { localUrl, type Settings } from "./common/settings.ts";
import { StartupError } from "./common/startup-error.ts";

export interface RunningServer {
  url: string;
  app: NestExpressApplication;
  /** Finishes the requests in flight, then closes the database. */
  close(): Promise<void>;
}

const redirectHome: RequestHandler = (request, response, next) =>
  request.path === "/" ? response.redirect("/app/") : next();

function setUpHttp(app: NestExpressApplication, settings: Settings): void {
  app.disable("etag");
  app.disable("x-powered-by");
  app.set("trust proxy", settings.TRUST_PROXY);
  app.use(requestLog(settings.TRUST_PROXY !== 0));
  app.use("/app", webAppHeaders(settings), webApp());
  app.use(redirectHome, apiHeaders(settings), compressReplies());
  dropSlowClients(app.getHttpServer());
}

function explainListenError(error: unknown, { HOST, PORT }: Settings): unknown {
  const { syscall, code } = error as NodeJS.ErrnoException;
  if (code === "EADDRINUSE")
    return new StartupError(
      `PORT ${PORT} is already in use. Stop what is using it, or choose another PORT.`,
    );
  if (syscall === "listen" || syscall === "getaddrinfo")
    return new StartupError(
      `Cannot listen on HOST ${HOST}, PORT ${PORT} (${code}).`,
    );
  return error;
}

export async function startServer(
  given: Settings,
  clock = new Clock(),
): Promise<RunningServer> {
  const settings = { ...given };
  logger.level = settings.LOG_LEVEL;
  const database = await openDatabase(settings);
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.with({ settings, database, clock }),
    { bodyParser: false, logger: nestLogger, abortOnError: false },
  );
  const http = app.getHttpServer();
  const close = async (): Promise<void> => {
    await drain(http, () => app.close());
    await database.engine.close();
  };

  setUpHttp(app, settings);
  try {
    await app.init();
    // Many phones reconnect at once after a restart.
    http.listen({ port: settings.PORT, host: settings.HOST, backlog: 4096 });
    await once(http, "listening");
  } catch (error) {
    await close();
    throw explainListenError(error, settings);
  }
  // Port 0 means any free one, and links in mail need the real one.
  settings.PORT = (http.address() as AddressInfo).port;
  return { url: localUrl(settings), app, close };
}
