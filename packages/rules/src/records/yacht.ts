import * as z from "zod";

export const yachtTypes = ["monohull", "catamaran", "motor", "gulet"] as const;
export type YachtType = (typeof yachtTypes)[number];

export const seasonSchema = z.object({
  name: z.string(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  weeklyPrice: z.number(),
});
export type Season = z.infer<typeof seasonSchema>;

export const yachtSchema = z.object({
  id: z.uuid(),
  companyId: z.uuid(),
  name: z.string(),
  type: z.enum(yachtTypes),
  base: z.string(),
  berths: z.int(),
  cabins: z.int(),
  /** 0 is Sunday. */
  changeoverDay: z.int(),
  weeklyPrice: z.number(),
  seasons: z.array(seasonSchema),
  active: z.boolean(),
  /** Hidden from the fleet, and kept only for its history. */
  deleted: z.boolean(),
});
export type Yacht = z.infer<typeof yachtSchema>;
