import { forEveryone, wholeList } from "@yacht-charter/protocol";
import {
  checkBerths,
  checkYachtCanBeDeleted,
  fleetSeenBy,
  found,
  newYacht,
  orderedSeasons,
  put,
  type FutureStay,
  type Yacht,
} from "@yacht-charter/rules";
import type { CompanyCall, Handlers } from "../handler.ts";
import { staysOf, yachtById } from "../records.ts";

/** Not found if it is deleted, or inactive and the caller is an agent. */
export function visibleYacht({ tenant, role }: CompanyCall, id: string): Yacht {
  return found(fleetSeenBy(role, [yachtById(tenant, id)])[0], "yacht");
}

function futureStays(
  { tenant, viewer }: CompanyCall,
  id: string,
): FutureStay[] {
  return staysOf(tenant).filter(
    ({ yachtId, endDate }) => yachtId === id && endDate >= viewer.today,
  ) as FutureStay[];
}

function save({ tenant, announce }: CompanyCall, yacht: Yacht): Yacht {
  tenant.yachts = put(tenant.yachts, yacht);
  announce(forEveryone({ type: "yacht.changed", yachtId: yacht.id }));
  return yacht;
}

export const yachtHandlers: Handlers = {
  listYachts: (_, { tenant, role }) =>
    wholeList(fleetSeenBy(role, tenant.yachts)),

  getYacht: ({ params }, call) => visibleYacht(call, params.id),

  createYacht: ({ body }, call) => save(call, newYacht(body, call.occasion)),

  updateYacht({ params, body }, call) {
    const yacht = { ...visibleYacht(call, params.id), ...body };
    checkBerths(yacht.berths, futureStays(call, yacht.id));
    return save(call, yacht);
  },

  deleteYacht({ params }, call) {
    const yacht = visibleYacht(call, params.id);
    checkYachtCanBeDeleted(yacht, futureStays(call, yacht.id));
    save(call, { ...yacht, active: false, deleted: true });
  },

  setSeasons({ params, body }, call) {
    const yacht = visibleYacht(call, params.id);
    const seasons = orderedSeasons(body.items);
    save(call, { ...yacht, seasons });
    return wholeList(seasons);
  },
};
