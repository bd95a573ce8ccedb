import {
  forEveryone,
  parseEnquiry,
  wholeList,
  yachtStay,
  yachtsWithCopiedSeasons,
  type YachtStay,
} from "@yacht-charter/protocol";
import {
  fleetSeenBy,
  freeYachts,
  handoversOn,
  put,
  yachtSales,
  yachtWeeks,
  yearOf,
  type Yacht,
} from "@yacht-charter/rules";
import type { CompanyCall, Handlers } from "../handler.ts";
import { staysOf, yachtById } from "../records.ts";
import { visibleYacht } from "./yachts.ts";

function staysOn({ tenant, viewer }: CompanyCall, { id }: Yacht): YachtStay[] {
  return staysOf(tenant)
    .filter(({ yachtId }) => yachtId === id)
    .map((stay) => yachtStay(viewer, stay));
}

export const deskHandlers: Handlers = {
  getAvailability: ({ query }, { tenant, role }) =>
    wholeList(
      freeYachts(
        fleetSeenBy(role, tenant.yachts),
        staysOf(tenant),
        parseEnquiry(query),
      ),
    ),

  listYachtWeeks({ params, query }, call) {
    const yacht = visibleYacht(call, params.id);
    const { from = call.viewer.today, count } = query;
    return wholeList(yachtWeeks(yacht, staysOn(call, yacht), from, count));
  },

  getYachtSales({ params, query }, call) {
    const yacht = visibleYacht(call, params.id);
    const { today } = call.viewer;
    return yachtSales(
      yacht,
      staysOn(call, yacht),
      query.year ?? yearOf(today),
      today,
    );
  },

  listHandovers: ({ query }, call) =>
    wholeList(
      handoversOn(
        query.date ?? call.viewer.today,
        staysOf(call.tenant).map((booking) => {
          const { name, base } = yachtById(call.tenant, booking.yachtId);
          return { ...booking, yachtName: name, yachtBase: base };
        }),
      ),
    ),

  copySeasons({ params, body }, { tenant, role, announce }) {
    const changed = yachtsWithCopiedSeasons(
      fleetSeenBy(role, tenant.yachts),
      params.id,
      body,
    );
    for (const yacht of changed) {
      tenant.yachts = put(tenant.yachts, yacht);
      announce(forEveryone({ type: "yacht.changed", yachtId: yacht.id }));
    }
    return wholeList(changed);
  },
};
