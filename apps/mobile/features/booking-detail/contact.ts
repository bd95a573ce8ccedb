import { openURL } from "expo-linking";
import { toast } from "@/components/ui";
import { bookingDetail as text } from "@/lib/strings/booking-detail";

function open(url: string): void {
  openURL(url).catch(() => toast(text.cannotOpen, { failed: true }));
}

export function dial(phone: string): void {
  // The 0 in `+44 (0)20` is only for calls from inside the country.
  const international = phone.replace(/^(\+\d+\s*)\(0\)/, "$1");
  open(`tel:${international.replace(/[^\d+]/g, "")}`);
}

export function writeTo(email: string): void {
  open(`mailto:${email}`);
}
