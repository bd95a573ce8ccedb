import { companyView, forEveryone } from "@yacht-charter/protocol";
import {
  changeCompany,
  firstCounters,
  newCompany,
  withBlanksFilled,
} from "@yacht-charter/rules";
import type { Handlers } from "../handler.ts";
import { ledgersOf, saveLedger } from "../records.ts";

export const companyHandlers: Handlers = {
  createCompany({ body }, { store, user: { id: userId, email } }) {
    const company = newCompany({ ...body, email }, store.newId(), store.now());
    store.tenants.push({
      company,
      counters: firstCounters,
      members: [
        {
          id: store.newId(),
          companyId: company.id,
          userId,
          email,
          role: "owner",
          status: "active",
          invitedAt: company.createdAt,
        },
      ],
      agentLinks: [],
      yachts: [],
      ledgers: [],
      payouts: [],
      importedRows: new Set(),
      feeds: [],
    });
    return companyView(company, firstCounters);
  },

  getCompany: (_, { tenant }) => companyView(tenant.company, tenant.counters),

  updateCompany({ body }, call) {
    const { company, counters } = changeCompany(call.tenant, body, call.role);
    Object.assign(call.tenant, { company, counters });
    for (const ledger of ledgersOf(call))
      saveLedger(call, withBlanksFilled(ledger, { ...call.occasion, company }));
    call.announce(forEveryone({ type: "company.changed" }));
    return companyView(company, counters);
  },
};
