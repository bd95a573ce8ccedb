import * as z from "zod";
import { StartUpError } from "./start-up-error.ts";

const wholeNumber = (min: number, max: number): z.ZodCoercedNumber => {
  const hint = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(hint).int(hint).min(min, hint).max(max, hint);
};
const url = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must look like ${example}` });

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
  SMTP_URL: url(/^smtps?$/, "smtp://127.0.0.1:1025").optional(),
  MAIL_FROM: z
    .string()
    .includes("@", "must hold an email address")
    .default("Yacht Charter <no-reply@localhost>"),
  PUBLIC_URL: url(/^https?$/, "https://charter.example.com").optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(
    120_000,
  ),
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
  throw new StartUpError(`${issue?.path.join("")} ${issue?.message}.`);
}

export function publicUrl({ PUBLIC_URL, HOST, PORT }: Settings): string {
  return (PUBLIC_URL ?? `http://${HOST}:${PORT}`).replace(/\/$/, "");
}
