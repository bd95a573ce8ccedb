import {
  found,
  handoverSchema,
  invalidField,
  stayStatuses,
  withSeasonsOf,
  yachtSchema,
  yachtTypes,
  type Enquiry,
  type SeasonCopy,
  type Yacht,
} from "@yacht-charter/rules";
import * as z from "zod";
import { parseWindow } from "../errors.ts";
import * as field from "../fields.ts";
import { limits } from "../limits.ts";
import { EVERY_ROLE, OPERATORS, type RouteSpec } from "../route.ts";
import { yachtStaySchema } from "../stay-views.ts";
import { seasonInput } from "./yachts.ts";

const FIRST_YEAR = 1970;
const LAST_YEAR = 2199;

const availabilityQuery = z.object({
  from: field.date,
  to: field.date,
  guests: field.queryNumber(1, 10_000).optional(),
  type: field.oneOf(yachtTypes).optional(),
  base: field.line.optional(),
});

/** What a query of `getAvailability` asks for. It needs at least one night. */
export function parseEnquiry({
  from,
  to,
  ...wishes
}: z.output<typeof availabilityQuery>): Enquiry {
  if (to === from)
    throw invalidField("to", "The date to must be after the date from.");
  return { ...parseWindow({ from, to }), ...wishes };
}

const storableSeasons = field.listOf(seasonInput, limits.seasons);

/** The chosen yachts with the source's seasons, held to the limits of seasons that are typed in. */
export function yachtsWithCopiedSeasons(
  fleet: readonly Yacht[],
  sourceId: string,
  { yachtIds, ...copy }: SeasonCopy & { yachtIds: string[] },
): Yacht[] {
  const byId = new Map(fleet.map((yacht) => [yacht.id, yacht]));
  const source = found(byId.get(sourceId), "yacht");
  return [...new Set(yachtIds)].map((id) => {
    const target = found(byId.get(id), "yacht");
    const seasons = withSeasonsOf(source, target, copy);
    const [problem] = storableSeasons.safeParse(seasons).error?.issues ?? [];
    if (problem)
      throw invalidField(
        "yachtIds",
        `${target.name} cannot take these seasons. ${problem.message}`,
      );
    return { ...target, seasons };
  });
}

export const yachtWeekSchema = z.object({
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  status: z.enum([...stayStatuses, "free", "partial"]),
  price: z.number(),
  season: z.string().nullable(),
  nights: z.array(z.enum([...stayStatuses, "free"])),
  stays: z.array(yachtStaySchema),
});
export type YachtWeek = z.infer<typeof yachtWeekSchema>;

export const deskRoutes = {
  getAvailability: {
    method: "GET",
    path: "/availability",
    summary:
      "The active yachts that are free from one date to another, with list prices, cheapest first",
    access: EVERY_ROLE,
    query: availabilityQuery,
    reply: field.pageOf(z.object({ yachtId: z.uuid(), price: z.number() })),
  },
  listYachtWeeks: {
    method: "GET",
    path: "/yachts/:id/weeks",
    summary:
      "A yacht's charter weeks with status and price, from the week that holds from (today by default)",
    access: EVERY_ROLE,
    query: z.object({
      from: field.date.optional(),
      count: field.queryNumber(1, 106).default(12),
    }),
    reply: field.pageOf(yachtWeekSchema),
  },
  getYachtSales: {
    method: "GET",
    path: "/yachts/:id/sales",
    summary:
      "A yacht's weeks sold and booked value in a year (this one by default), and its next free week",
    access: OPERATORS,
    query: z.object({
      year: field.queryNumber(FIRST_YEAR, LAST_YEAR).optional(),
    }),
    reply: z.object({
      weeksSold: z.number(),
      weeksOffered: z.int(),
      bookedValue: z.number(),
      nextFreeWeek: z.iso.date().nullable(),
    }),
  },
  listHandovers: {
    method: "GET",
    path: "/handovers",
    summary: "The departures and returns of a day (today by default), by port",
    access: OPERATORS,
    query: z.object({ date: field.date.optional() }),
    reply: field.pageOf(handoverSchema),
  },
  copySeasons: {
    method: "POST",
    path: "/yachts/:id/seasons/copy",
    summary:
      "Give other yachts this yacht's seasons, in place of theirs on those dates. All change or none",
    access: OPERATORS,
    body: z.object({
      yachtIds: field
        .listOf(field.id, limits.yachts)
        .refine((ids) => ids.length > 0, "Choose at least one yacht."),
      year: field.wholeNumber(FIRST_YEAR, LAST_YEAR).optional(),
      proportional: field.flag.default(false),
    }),
    reply: field.pageOf(yachtSchema),
  },
} as const satisfies Record<string, RouteSpec>;
