import {
  bookingDetail,
  bookingSeenBy,
  calendarRow,
  parseWindow,
  wholeList,
  yachtStay,
  type BookingSummary,
  type RouteQuery,
} from "@yacht-charter/protocol";
import {
  book,
  bookingSearchText,
  cancelBooking,
  confirmOption,
  editBooking,
  fleetSeenBy,
  matchesSearch,
  requestOption,
  withdrawOption,
  type Booking,
  type DateRange,
} from "@yacht-charter/rules";
import { paged, type CompanyCall, type Handlers } from "../handler.ts";
import {
  agentById,
  byExpiry,
  ledgerOf,
  saveLedger,
  staysOf,
  summariesWhere,
  yachtById,
} from "../records.ts";
import { visibleYacht } from "./yachts.ts";

function staysTouching(call: CompanyCall, window: DateRange): Booking[] {
  const fleet = fleetSeenBy(call.role, call.tenant.yachts);
  return staysOf(call.tenant).filter(
    ({ yachtId, startDate, endDate }) =>
      (call.role !== "agent" || fleet.some(({ id }) => id === yachtId)) &&
      startDate <= window.endDate &&
      endDate >= window.startDate,
  );
}

function search(
  call: CompanyCall,
  { q = "", status, agentLinkId, order }: RouteQuery<"listBookings">,
): BookingSummary[] {
  return summariesWhere(
    call,
    (booking) =>
      matchesSearch(bookingSearchText(booking), q) &&
      (!status || booking.status === status) &&
      (order !== "expiry" || booking.status === "option") &&
      (!agentLinkId || booking.agentLinkId === agentLinkId),
  ).sort(
    order === "expiry"
      ? byExpiry
      : (a, b) => b.startDate.localeCompare(a.startDate),
  );
}

export const bookingHandlers: Handlers = {
  listBookings: ({ query }, call) =>
    (query.from ?? query.to)
      ? wholeList(
          staysTouching(call, parseWindow(query)).map((stay) =>
            calendarRow(call.viewer, stay),
          ),
        )
      : paged(search(call, query), query),

  listYachtStays({ params, query }, call) {
    const { id } = visibleYacht(call, params.id);
    return wholeList(
      staysTouching(call, parseWindow(query))
        .filter(({ yachtId }) => yachtId === id)
        .map((stay) => yachtStay(call.viewer, stay)),
    );
  },

  getBooking: ({ params }, call) =>
    bookingSeenBy(call.viewer, ledgerOf(call, "booking", params.id)),

  createBooking({ body }, call) {
    const { tenant, occasion } = call;
    const yacht = visibleYacht(call, body.yachtId);
    const linkId = call.agentLinkId ?? body.agentLinkId;
    const agent = linkId ? agentById(tenant, linkId) : null;
    const openOptions = staysOf(tenant).filter(
      (stay) => stay.status === "option" && stay.agentLinkId === linkId,
    ).length;
    const ledger =
      agent && call.role === "agent"
        ? requestOption(body, { yacht, agent, openOptions }, occasion)
        : book(body, { yacht, agent }, occasion);
    return bookingSeenBy(call.viewer, saveLedger(call, ledger));
  },

  editBooking({ params, body }, call) {
    const { tenant, occasion } = call;
    const ledger = ledgerOf(call, "booking", params.id);
    const { yachtId, agentLinkId } = { ...ledger.booking, ...body };
    const parties = {
      yacht: yachtById(tenant, yachtId),
      agent: agentLinkId ? agentById(tenant, agentLinkId) : null,
    };
    const edited = editBooking(ledger, body, parties, occasion);
    return bookingDetail(saveLedger(call, edited), occasion.today);
  },

  confirmBooking({ params }, call) {
    const ledger = ledgerOf(call, "booking", params.id);
    const confirmed = confirmOption(ledger, call.occasion);
    return bookingDetail(saveLedger(call, confirmed), call.viewer.today);
  },

  cancelBooking({ params, body }, call) {
    const ledger = ledgerOf(call, "booking", params.id);
    const cancelled =
      call.role === "agent"
        ? withdrawOption(ledger, call.occasion)
        : cancelBooking(ledger, body, call.occasion);
    return bookingSeenBy(call.viewer, saveLedger(call, cancelled));
  },
};
