import { field } from "@yacht-charter/protocol";
import type { PlainDate } from "@yacht-charter/rules";
import { useLocalSearchParams } from "expo-router";

/** A date in the screen's address. One that is missing or no date is undefined. */
export function useDateParam(name: string): PlainDate | undefined {
  return field.date.safeParse(useLocalSearchParams()[name]).data;
}
