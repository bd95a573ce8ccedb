import type { SamplePlan } from "../sample/seed.ts";

/** The share of weeks taken, from January to December. */
const PERCENT_TAKEN = [14, 14, 22, 45, 70, 88, 96, 96, 84, 52, 18, 16];

/** An Adriatic fleet with a busy summer. Whatever the season, the calendar opens on a bar of each kind. */
export const demoPlan: SamplePlan = {
  ownerEmail: "owner@example.com",
  yachts: 12,
  bases: 2,
  agents: 4,
  weeksBack: 56,
  weeksAhead: 44,
  percentTaken: (startDate) =>
    PERCENT_TAKEN[Number(startDate.slice(5, 7)) - 1]!,
  staged: [
    { yacht: 0, inDays: -4, nights: 7, fate: "paid" },
    { yacht: 0, inDays: 3, nights: 7, fate: "paid" },
    { yacht: 1, inDays: 2, nights: 7, fate: "option" },
    { yacht: 2, inDays: -6, nights: 10, fate: "block" },
    { yacht: 2, inDays: 4, nights: 7, fate: "paid" },
    { yacht: 3, inDays: 1, nights: 14, fate: "overdue" },
    { yacht: 4, inDays: 0, nights: 4, fate: "paid" },
    { yacht: 4, inDays: 5, nights: 5, fate: "request" },
    { yacht: 6, inDays: -7, nights: 7, fate: "paid" },
    { yacht: 6, inDays: 0, nights: 7, fate: "paid" },
    { yacht: 8, inDays: 3, nights: 7, fate: "block" },
    { yacht: 9, inDays: -2, nights: 7, fate: "paid" },
    { yacht: 10, inDays: 3, nights: 7, fate: "request" },
  ],
};
