import { DEFAULT_CHANGEOVER_DAY, field } from "@yacht-charter/protocol";
import {
  MAX_NIGHTS,
  nextChangeover,
  nightsOf,
  weeksFrom,
  type DateRange,
  type PlainDate,
  type Yacht,
} from "@yacht-charter/rules";
import * as z from "zod";
import { steps } from "./form-values";

const optional = <Schema extends z.ZodType>(schema: Schema) =>
  schema.optional().catch(undefined);

/** What a link to the booking or request form may ask for. Whatever it garbles is left out. */
export const bookingLinkSchema = z.object({
  yachtId: optional(field.id),
  startDate: optional(field.date),
  endDate: optional(field.date),
  guests: optional(field.queryNumber(1, 10_000)),
  status: optional(z.enum(["option", "confirmed", "blocked"])),
  step: optional(z.enum(steps)),
  copyOf: optional(field.id),
});
export type BookingLink = z.output<typeof bookingLinkSchema>;

/** The link's stay. It starts on the next changeover day and lasts a week, unless the link says otherwise. */
export function linkedDates(
  link: BookingLink,
  yacht: Yacht | undefined,
  today: PlainDate,
): DateRange {
  const week = weeksFrom(
    link.startDate ??
      nextChangeover(today, yacht?.changeoverDay ?? DEFAULT_CHANGEOVER_DAY),
  );
  const asked = { ...week, endDate: link.endDate ?? week.endDate };
  const nights = nightsOf(asked);
  return nights >= 1 && nights <= MAX_NIGHTS ? asked : week;
}
