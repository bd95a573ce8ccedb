import {
  daysBetween,
  invalidField,
  Refusal,
  type DateRange,
  type RefusalCode,
} from "@yacht-charter/rules";
import * as z from "zod";
import { limits } from "./limits.ts";

export const EMAIL_NOT_SENT = "Email not sent, try again.";

const STATUS_BY_CODE: Partial<Record<RefusalCode, number>> = {
  malformed: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  booking_clash: 409,
  stale_version: 409,
  already_saved: 409,
  yacht_has_bookings: 409,
  too_large: 413,
  too_many: 429,
  internal: 500,
  email_not_sent: 502,
  unavailable: 503,
};

/** Every other broken rule is a 422. */
export function statusOf(code: RefusalCode): number {
  return STATUS_BY_CODE[code] ?? 422;
}

export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.unknown()),
  }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

export function errorReply({ code, message, details }: Refusal): ErrorReply {
  return { error: { code, message, details } };
}

/** Checks input against its schema. `details.fields` maps each bad field's path to its message. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues)
    fields[issue.path.join(".") || "body"] ??= issue.message;
  const summary = Object.entries(fields)
    .slice(0, 3)
    .map(([field, message]) => `${field}: ${message}`);
  throw new Refusal("invalid_input", summary.join(" "), { fields });
}

/** The dates that a query's `from` and `to` ask for. */
export function parseWindow({
  from,
  to,
}: {
  from?: string;
  to?: string;
}): DateRange {
  if (!from || !to)
    throw invalidField(from ? "to" : "from", "Give both from and to.");
  if (to < from)
    throw invalidField("to", "The date to cannot be before the date from.");
  if (daysBetween(from, to) > limits.windowDays)
    throw invalidField(
      "to",
      `From and to can be ${limits.windowDays} days apart at most.`,
    );
  return { startDate: from, endDate: to };
}

const savedRecordSchema = z
  .object({
    reference: z.string(),
    status: z.string(),
    number: z.string(),
    name: z.string(),
    amount: z.number(),
  })
  .partial()
  .catch({});

/** An idempotency key came back with another body than the one it saved. */
export function alreadySaved(saved: unknown): Refusal {
  const { reference, status, number, name, amount } =
    savedRecordSchema.parse(saved);
  const what =
    number ??
    (status && reference) ??
    (amount === undefined ? name : `an entry of ${amount.toFixed(2)}`);
  return new Refusal(
    "already_saved",
    `This was already saved${what ? ` as ${what}` : ""}, before your last changes. Open it to change it.`,
    { saved },
  );
}
