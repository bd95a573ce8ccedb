import {
  checkBookingImport,
  checkYachtImport,
  exportFileName,
  forEveryone,
  wholeList,
  type ExportQuery,
  type Feed,
} from "@yacht-charter/protocol";
import {
  fleetSeenBy,
  found,
  templateHeadings,
  type ImportKind,
  type Ledger,
  type Sheet,
  type Stay,
} from "@yacht-charter/rules";
import Papa from "papaparse";
import type { FileReply, Handlers } from "../handler.ts";
import { saveLedger, staysOf } from "../records.ts";
import type { Tenant } from "../store.ts";
import { visibleYacht } from "./yachts.ts";

/** Only CSV: reading a workbook takes the real server. */
const sheetsOf = (bytes: Uint8Array): Sheet[] => [
  {
    name: "",
    rows: Papa.parse<string[]>(new TextDecoder().decode(bytes)).data,
  },
];

const template = (kind: ImportKind): FileReply => ({
  fileName: `${kind}-template.csv`,
  content: Papa.unparse([templateHeadings(kind)]),
});

/** The records of the period, with only a date, a name and an amount for each. */
function exported(
  records: string,
  query: ExportQuery,
  rows: [date: string, name: string, amount: number][],
): FileReply {
  const { from = "", to = "9999" } = query;
  return {
    fileName: exportFileName(records, query),
    content: Papa.unparse({
      fields: ["date", "name", "amount"],
      data: rows.filter(([date]) => from <= date && date <= to),
    }),
  };
}

const view = ({ yachtId, token, createdAt }: Tenant["feeds"][0]): Feed => ({
  yachtId,
  url: `https://charter.example.com/feeds/${token}.ics`,
  createdAt,
});

export const transferHandlers: Handlers = {
  importYachts({ body, query }, { tenant, occasion, announce }) {
    const fleet = fleetSeenBy("owner", tenant.yachts);
    const checked = checkYachtImport(sheetsOf(body), query, fleet, occasion);
    if (query.dryRun || checked.report.errorCount > 0) return checked.report;
    tenant.yachts = [...tenant.yachts, ...checked.yachts];
    announce(forEveryone({ type: "resync" }));
    return checked.report;
  },

  importBookings({ body, query }, call) {
    const { tenant } = call;
    const collected = new Map<string, Ledger>();
    const report = checkBookingImport(
      sheetsOf(body),
      query,
      {
        fleet: fleetSeenBy("owner", tenant.yachts),
        agents: tenant.agentLinks,
        stays: staysOf(tenant) as Stay[],
        wasImported: (rowKey) => tenant.importedRows.has(rowKey),
        collect: (ledger, rowKey) => collected.set(rowKey, ledger),
      },
      call.occasion,
    );
    if (query.dryRun || report.errorCount > 0) return report;
    for (const [rowKey, ledger] of collected) {
      saveLedger({ ...call, announce: () => {} }, ledger);
      tenant.importedRows.add(rowKey);
    }
    call.announce(forEveryone({ type: "resync" }));
    return report;
  },

  getYachtsTemplate: () => template("yachts"),

  getBookingsTemplate: () => template("bookings"),

  exportBookings: ({ query }, { tenant }) =>
    exported(
      "bookings",
      query,
      tenant.ledgers.map(({ booking }) => [
        booking.startDate,
        booking.reference,
        booking.total,
      ]),
    ),

  exportInvoices: ({ query }, { tenant }) =>
    exported(
      "invoices",
      query,
      tenant.ledgers
        .flatMap(({ invoices }) => invoices)
        .flatMap(({ kind, issueDate, number, amount }) =>
          issueDate && number && kind !== "imported"
            ? [[issueDate, number, amount]]
            : [],
        ),
    ),

  exportPayments: ({ query }, { tenant }) =>
    exported(
      "payments",
      query,
      tenant.ledgers
        .flatMap(({ payments }) => payments)
        .filter(({ imported }) => !imported)
        .map(({ date, reference, amount }) => [date, reference, amount]),
    ),

  listFeeds: (_, { tenant, user }) =>
    wholeList(
      tenant.feeds.filter(({ userId }) => userId === user.id).map(view),
    ),

  createFeed({ params }, call) {
    const { tenant, user, store } = call;
    const yachtId = visibleYacht(call, params.id).id;
    const existing = tenant.feeds.find(
      (feed) => feed.userId === user.id && feed.yachtId === yachtId,
    );
    if (existing) return view(existing);
    const token = store.newId();
    const feed = { userId: user.id, yachtId, token, createdAt: store.now() };
    tenant.feeds = [...tenant.feeds, feed];
    return view(feed);
  },

  revokeFeed({ params }, call) {
    const { id } = visibleYacht(call, params.id);
    call.tenant.feeds = call.tenant.feeds.filter(
      ({ userId, yachtId }) => userId !== call.user.id || yachtId !== id,
    );
  },

  /** An empty calendar, for as long as the address and its owner's access last. */
  getFeed({ params }, { store }) {
    const seats = store.users.flatMap((user) =>
      store
        .seatsOf(user)
        .filter(({ tenant }) =>
          tenant.feeds.some(
            ({ userId, token }) => userId === user.id && token === params.token,
          ),
        ),
    );
    found(seats[0], "calendar");
    return {
      fileName: "calendar.ics",
      content: "BEGIN:VCALENDAR\r\nVERSION:2.0\r\nEND:VCALENDAR",
    };
  },
};
