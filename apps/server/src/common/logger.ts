import type { LoggerService } from "@nestjs/common";
import { pino } from "pino";

/** Only what cannot hold client data: a database error quotes rows in its other fields, and values in its message. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: string; constraint?: string };
  return {
    type: error.constructor.name,
    code,
    constraint,
    message: error.message.replace(/".*"/s, '"…"'),
    stack: error.stack?.match(/(?<=^ {4}at ).*/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/**
 * Lines of JSON on standard error, apart from the sign-in codes on standard output.
 * Never give it tokens, bodies or client data. Pass an error as `err`.
 */
export const logger = pino(
  {
    base: null,
    level: "warn",
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
    serializers: { err: describeError },
  },
  process.stderr,
);

/** Takes Nest's own warnings and errors, such as a failed job, and drops its start-up chatter. */
export const nestLogger: LoggerService = {
  log: () => undefined,
  warn: (message: unknown) => logger.warn(String(message)),
  error: (error: unknown) =>
    error instanceof Error
      ? logger.error({ err: error }, "Unhandled error")
      : logger.error(String(error)),
};
