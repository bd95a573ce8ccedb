import { yachtSchema, yachtTypes } from "@yacht-charter/rules";
import * as z from "zod";
import * as field from "../fields.ts";
import { limits } from "../limits.ts";
import { EVERY_ROLE, OPERATORS, type RouteSpec } from "../route.ts";

/** Saturday. */
export const DEFAULT_CHANGEOVER_DAY = 6;

const yachtFields = z.object({
  name: field.requiredLine,
  type: field.oneOf(yachtTypes),
  base: field.requiredLine,
  berths: field.wholeNumber(1, limits.berths),
  cabins: field.wholeNumber(0, limits.berths),
  changeoverDay: field.wholeNumber(0, 6),
  weeklyPrice: field.amount,
  active: field.flag,
});

export const yachtInput = yachtFields.extend({
  changeoverDay: yachtFields.shape.changeoverDay.default(
    DEFAULT_CHANGEOVER_DAY,
  ),
  active: field.flag.default(true),
});

export const seasonInput = z
  .object({
    name: field.requiredLine,
    startDate: field.date,
    endDate: field.date,
    weeklyPrice: field.amount,
  })
  .refine((season) => season.endDate > season.startDate, {
    path: ["endDate"],
    error: "The end date must be after the start date.",
  });

const seasonList = field.pageOf(yachtSchema.shape.seasons.element);

export const yachtRoutes = {
  listYachts: {
    method: "GET",
    path: "/yachts",
    summary: "The fleet, by name. Agents get only active yachts",
    access: EVERY_ROLE,
    reply: field.pageOf(yachtSchema),
  },
  getYacht: {
    method: "GET",
    path: "/yachts/:id",
    summary: "One yacht",
    access: EVERY_ROLE,
    reply: yachtSchema,
  },
  createYacht: {
    method: "POST",
    path: "/yachts",
    summary: "Add a yacht",
    access: OPERATORS,
    creates: true,
    body: yachtInput,
    reply: yachtSchema,
  },
  updateYacht: {
    method: "PATCH",
    path: "/yachts/:id",
    summary: "Change or deactivate a yacht",
    access: OPERATORS,
    body: yachtFields.partial(),
    reply: yachtSchema,
  },
  deleteYacht: {
    method: "DELETE",
    path: "/yachts/:id",
    summary: "Delete a yacht that has no future bookings. Its history remains",
    access: OPERATORS,
  },
  setSeasons: {
    method: "PUT",
    path: "/yachts/:id/seasons",
    summary: "Replace a yacht's season prices. End dates are exclusive",
    access: OPERATORS,
    body: z.object({ items: field.listOf(seasonInput, limits.seasons) }),
    reply: seasonList,
  },
} as const satisfies Record<string, RouteSpec>;
