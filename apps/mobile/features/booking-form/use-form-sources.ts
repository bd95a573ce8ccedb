import {
  isBookingDetail,
  type BookingDetail,
  type CompanyView,
} from "@yacht-charter/protocol";
import type { Yacht } from "@yacht-charter/rules";
import type { QueryLike } from "@/components/ui";
import { useApiQuery, useCompany, useYachts } from "@/lib/api";

export interface FormSources {
  company: CompanyView;
  yachts: Yacht[];
  /** The one that was asked for. It follows live updates. */
  booking: BookingDetail | undefined;
}

/** Everything that must be loaded before the form can have its defaults. */
export function useFormSources(bookingId?: string): QueryLike<FormSources> {
  const company = useCompany();
  const yachts = useYachts();
  const asked = useApiQuery(
    "getBooking",
    { params: { id: bookingId ?? "" } },
    { enabled: Boolean(bookingId) },
  );
  const booking =
    asked.data && isBookingDetail(asked.data) ? asked.data : undefined;
  const queries = [company, yachts, ...(bookingId ? [asked] : [])];
  return {
    data:
      company.data && yachts.data && (booking || !bookingId)
        ? { company: company.data, yachts: yachts.data, booking }
        : undefined,
    error: queries.find((query) => !query.data && query.error)?.error,
    refetch: () => queries.forEach((query) => void query.refetch()),
  };
}
