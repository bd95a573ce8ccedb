import { countOf } from "@yacht-charter/rules";
import { weekdayName } from "./labels";

export const stayPicker = {
  title: "Charter dates",
  ends: { startDate: "Embark", endDate: "Disembark" },
  prompts: {
    startDate: "Tap the first day",
    endDate: "Tap the last day",
  },
  weeks: (count: number): string => countOf(count, "week"),
  nights: (count: number): string => countOf(count, "night"),
  otherDates: "Other dates",
  changeover: "changeover day",
  changeoverOn: (day: number): string => `Changeover: ${weekdayName(day)}`,
  taken: { confirmed: "Booked", option: "Option", blocked: "Blocked" },
  month: { loading: "Loading…", unknown: "Not loaded" },
  checking: "Looking up the taken nights…",
  unknown: "The taken nights did not load, so these dates may not be free.",
};
