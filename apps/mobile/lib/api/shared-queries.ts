import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { CompanyView, Page, RouteReply } from "@yacht-charter/protocol";
import { monthRange, type PlainMonth, type Yacht } from "@yacht-charter/rules";
import { useMembership, useScope, type Scope } from "../session/hooks";
import { apiQuery, useApiQuery, type ApiRequest } from "./queries";
import { queryClient } from "./query-client";

const itemsOf = (page: Page<Yacht>): Yacht[] => page.items;

/** The current company's fleet, by name. */
export function useYachts(): UseQueryResult<Yacht[]> {
  return useQuery({ ...apiQuery(useScope(), "listYachts"), select: itemsOf });
}

/** The company's details and settings. An agent gets none. */
export function useCompany(): UseQueryResult<CompanyView> {
  return useApiQuery(
    "getCompany",
    {},
    { enabled: useMembership().role !== "agent" },
  );
}

/** The bookings whose details the device has. */
export function cachedBookings({
  userId,
  companyId,
}: Scope): RouteReply<"getBooking">[] {
  return queryClient
    .getQueriesData<RouteReply<"getBooking">>({
      queryKey: [userId, companyId, "getBooking"],
    })
    .flatMap(([, booking]) => booking ?? []);
}

/** A month of the calendar. Screens and the offline copy must ask alike to share it. */
export function monthRequest(month: PlainMonth): ApiRequest<"listBookings"> {
  const { startDate, endDate } = monthRange(month);
  return { query: { from: startDate, to: endDate } };
}
