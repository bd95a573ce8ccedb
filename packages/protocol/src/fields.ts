import { hasTwoDecimalsAtMost, MAX_AMOUNT } from "@yacht-charter/rules";
import * as z from "zod";
import { limits } from "./limits.ts";

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Cs}]/u;

export function text(maxLength: number): z.ZodString {
  return z
    .string("Enter text.")
    .trim()
    .max(maxLength, `Use ${maxLength} characters at most.`)
    .refine(
      (value) => !UNSTORABLE.test(value),
      "This has a character that cannot be saved.",
    );
}

export const line = text(limits.nameLength).overwrite((value) =>
  value.replace(/[\r\n\t]+/g, " "),
);
export const requiredLine = line.min(1, "Fill this in.");
export const address = text(limits.addressLength);
export const note = text(limits.noteLength);
export const reason = text(limits.addressLength).min(1, "Give a reason.");

const EMAIL_HINT = "Enter an email address, such as name@example.com.";
const isEmail = (value: string): boolean =>
  value.length <= 254 && z.regexes.email.test(value);
export const email = z
  .string(EMAIL_HINT)
  .trim()
  .toLowerCase()
  .refine(isEmail, EMAIL_HINT);
export const emailOrBlank = z
  .string(EMAIL_HINT)
  .trim()
  .refine((value) => value === "" || isEmail(value), EMAIL_HINT);

export const id = z.guid("Choose one from the list.").toLowerCase();
export const flag = z.boolean("Use true or false.");

const inLivingMemory = (value: string): boolean =>
  value >= "1970" && value < "2200";
const YEAR_HINT = "Choose a year from 1970 to 2199.";
export const date = z.iso
  .date({ error: "Choose a real date, as YYYY-MM-DD.", abort: true })
  .refine(inLivingMemory, YEAR_HINT);
export const instant = z.iso
  .datetime({
    offset: true,
    error: "Give a date and time with its zone, as in ISO 8601.",
    abort: true,
  })
  .refine(inLivingMemory, YEAR_HINT)
  .transform((value) => new Date(value).toISOString());
export const timeOfDay = z.iso.time({
  precision: -1,
  error: "Give a time, such as 17:00.",
});

export const signedAmount = z
  .number("Enter an amount.")
  .refine((value) => Math.abs(value) <= MAX_AMOUNT, {
    error: "This amount is too large.",
    abort: true,
  })
  .refine(hasTwoDecimalsAtMost, "Use 2 decimals at most.");
export const amount = signedAmount.min(0, "The amount cannot be negative.");
export const positiveAmount = signedAmount.positive(
  "The amount must be above zero.",
);

const PERCENT_HINT = "Enter a percentage from 0 to 100.";
export const percent = z
  .number(PERCENT_HINT)
  .min(0, PERCENT_HINT)
  .max(100, PERCENT_HINT)
  .refine(hasTwoDecimalsAtMost, "Use 2 decimals at most.");

export function wholeNumber(min: number, max: number): z.ZodInt {
  const hint = `Enter a whole number from ${min} to ${max}.`;
  return z.int(hint).min(min, hint).max(max, hint);
}

/** A whole number in a query string. */
export function queryNumber(
  min: number,
  max: number,
): z.ZodPipe<z.ZodCoercedNumber, z.ZodInt> {
  return z.coerce.number("Enter a whole number.").pipe(wholeNumber(min, max));
}

export function oneOf<const Value extends string>(
  values: readonly Value[],
): z.ZodEnum<{ [V in Value]: V }> {
  return z.enum(values, `Choose one of: ${values.join(", ")}.`);
}

export function listOf<Item extends z.ZodType>(
  item: Item,
  max: number,
): z.ZodPipe<z.ZodArray<z.ZodAny>, z.ZodArray<Item>> {
  // The length is checked first, so that a huge list is refused without reading it.
  return z
    .array(z.any(), "Give a list.")
    .max(max, `Use ${max} entries at most.`)
    .pipe(z.array(item));
}

export const pageQuery = {
  cursor: text(500).optional(),
  limit: queryNumber(1, limits.pageSize).default(50),
};

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A list that comes whole. */
export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
