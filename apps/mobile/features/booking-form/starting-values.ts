import type { BookingDetail } from "@yacht-charter/protocol";
import {
  clientDetailsSchema,
  extraFromCatalog,
  addDays,
  later,
  nightsOf,
  requoted,
  type Company,
  type DateRange,
  type PlainDate,
  type Yacht,
} from "@yacht-charter/rules";
import { linkedDates, type BookingLink } from "./booking-link";
import type { BookingValues } from "./form-values";

const GUESTS_BEFORE_A_YACHT = 2;

interface Surroundings {
  company: Company;
  /** The yachts that take bookings. */
  fleet: readonly Yacht[];
  today: PlainDate;
  /** The booking that is being made again. */
  original?: BookingDetail;
}

/** A lost booking is offered its own dates again. Any other gets the same week of the next year to come. */
function repeatedDates(original: BookingDetail, today: PlainDate): DateRange {
  const YEAR_OF_WEEKS = 364;
  const earliest =
    original.status === "cancelled" ? today : later(today, original.endDate);
  let { startDate } = original;
  while (startDate < earliest) startDate = addDays(startDate, YEAR_OF_WEEKS);
  return { startDate, endDate: addDays(startDate, nightsOf(original)) };
}

/** Booking again keeps the party and its wishes. Price, reductions and agent are agreed afresh. */
function repeatedTerms(original: BookingDetail): Partial<BookingValues> {
  return {
    ...clientDetailsSchema.parse(original),
    guests: original.guests,
    guestsFixed: true,
    skipper: original.skipper,
    securityDeposit: original.securityDeposit,
    extras: original.extras.filter((extra) => extra.amount >= 0),
  };
}

/** A new booking that needs only the client's name. */
export function startingValues(
  link: BookingLink,
  { company, fleet, today, original }: Surroundings,
): BookingValues {
  const yachtId = link.yachtId ?? original?.yachtId;
  const onlyYacht = fleet.length === 1 && !yachtId ? fleet[0] : undefined;
  const yacht = fleet.find(({ id }) => id === yachtId) ?? onlyYacht;
  const dates =
    original && !link.startDate
      ? repeatedDates(original, today)
      : linkedDates(link, yacht, today);
  const guests = link.guests ?? GUESTS_BEFORE_A_YACHT;

  const values: BookingValues = {
    status: link.status ?? "option",
    yachtId: "",
    ...dates,
    checkInTime: company.checkInTime,
    checkOutTime: company.checkOutTime,
    // The server counts the default expiry from the moment of saving.
    optionExpiresAt: null,
    clientName: "",
    clientEmail: "",
    clientPhone: "",
    nationality: "",
    guests,
    guestsFixed: link.guests !== undefined,
    embarkPort: "",
    disembarkPort: "",
    skipper: false,
    basePrice: 0,
    priceFixed: false,
    discountPct: 0,
    extras: company.extras
      .filter((extra) => extra.preselected)
      .map((extra) => extraFromCatalog(extra, { ...dates, guests })),
    taxRatePct: company.taxRatePct,
    securityDeposit: 0,
    billToName: "",
    billToAddress: "",
    billToTaxId: "",
    agentLinkId: null,
    commissionPct: 0,
    notes: "",
    ...(original && repeatedTerms(original)),
  };
  return { ...values, ...requoted(values, dates, { to: yacht }) };
}
