import type { BookingDetail, RouteRequest } from "@yacht-charter/protocol";
import type { Person } from "@yacht-charter/stand-in";
import { SAMPLE_YACHT } from "@yacht-charter/test-kit/samples";

type Changes<Name extends "createYacht" | "createBooking"> = Partial<
  RouteRequest<Name>["body"]
>;

export function addYacht(
  { api }: Person,
  changes: Changes<"createYacht"> = {},
) {
  return api.call("createYacht", {
    body: { ...SAMPLE_YACHT, ...changes },
  });
}

/** By default confirmed, for Novak, 5 to 12 June 2027. */
export function book(
  { api }: Person,
  yacht: { id: string },
  changes: Changes<"createBooking"> = {},
) {
  return api.call("createBooking", {
    body: {
      yachtId: yacht.id,
      startDate: "2027-06-05",
      endDate: "2027-06-12",
      status: "confirmed",
      clientName: "Novak",
      guests: 6,
      ...changes,
    },
  }) as Promise<BookingDetail>;
}
