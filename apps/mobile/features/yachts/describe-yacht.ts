import type { Yacht } from "@yacht-charter/rules";
import { deskText } from "@/lib/strings/desk";
import { yachtTypeLabels } from "@/lib/strings/labels";

/** `Catamaran · Split · 10 berths` */
export function describeYacht({ type, base, berths }: Yacht): string {
  return `${yachtTypeLabels[type]} · ${base} · ${deskText.berths(berths)}`;
}
