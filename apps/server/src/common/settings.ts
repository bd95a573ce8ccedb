import * as z from "zod";
import { StartupError } from "./startup-error.ts";

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const hint = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(hint).int(hint).min(min, hint).max(max, hint);
}

function url(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, hostname: /./, error: `must look like ${example}` });
}

const proxyAddress = z.union([
  z.enum(["loopback", "linklocal", "uniquelocal"]),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

/** As Express takes it. "true" means one proxy: trusting every hop would let a caller choose their address. */
const trustedProxies = z.union(
  [
    wholeNumber(0, 10),
    z.stringbool().transform(Number),
    z
      .string()
      .transform((list) => list.split(/\s*,\s*/))
      .pipe(z.array(proxyAddress)),
  ],
  "must be true, false, the number of proxies or a list of their addresses",
);

const LOG_LEVELS = ["info", "warn", "error", "silent"] as const;

const settingsSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("./data"),
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      "must look like postgres://user:password@host:5432/database",
    )
    .optional(),
  DATABASE_CONNECTIONS: wholeNumber(1, 1000).default(10),
  SMTP_URL: url(/^smtps?$/, "smtp://127.0.0.1:1025").optional(),
  MAIL_FROM: z
    .string()
    .includes("@", "must hold an email address")
    .default("Yacht Charter <no-reply@localhost>"),
  PUBLIC_URL: url(/^https?$/, "https://charter.example.com").optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(
    120_000,
  ),
  TRUST_PROXY: trustedProxies.default(0),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`)
    .default("warn"),
  SENTRY_DSN: url(/^https?$/, "https://key@sentry.example.com/1").optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
export const SETTINGS = Symbol("settings");

export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== "");
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new StartupError(`${String(issue?.path[0])} ${issue?.message}.`);
}

/** Where a browser on this machine finds the server. */
export function localUrl({ HOST, PORT }: Settings): string {
  const host = ["0.0.0.0", "::"].includes(HOST) ? "127.0.0.1" : HOST;
  return `http://${host.includes(":") ? `[${host}]` : host}:${PORT}`;
}

export function publicUrl(settings: Settings): string {
  return (settings.PUBLIC_URL ?? localUrl(settings)).replace(/\/$/, "");
}
