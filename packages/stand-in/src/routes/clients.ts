import { wholeList } from "@yacht-charter/protocol";
import { returningClients } from "@yacht-charter/rules";
import type { Handlers } from "../handler.ts";
import { ledgersOf } from "../records.ts";

export const clientHandlers: Handlers = {
  suggestClients({ query }, call) {
    const latestFirst = ledgersOf(call)
      .map(({ booking }) => booking)
      .sort((a, b) => b.startDate.localeCompare(a.startDate));
    return wholeList(returningClients(latestFirst, query.q));
  },
};
