import { expect } from "vitest";
import { about, fleet, JUNE } from "./fleet.ts";

const csv = (...lines) => ({
  file: { bytes: Buffer.from(lines.join("\n")), mediaType: "text/csv" },
});
const HEADER = "yacht,start date,end date,status,client name,guests";
const BERG = "Bura,2027-06-05,2027-06-12,confirmed,Berg,2";

export const transferStories = {
  async "an import saves all of its rows or none, and exports and feeds carry them"(
    visit,
  ) {
    const { owner, yacht } = await fleet(visit);
    await owner.call("getYachtsTemplate");
    await owner.call("getBookingsTemplate");
    await owner.call(
      "importYachts",
      csv(
        "name,type,base,berths,cabins,weekly price",
        "Bura,motor,Split,4,2,3000",
      ),
    );
    const faulty = await owner.call(
      "importBookings",
      csv(HEADER, BERG, "Bura,2027-06-31,2027-07-03,confirmed,Kaya,2"),
    );
    expect(faulty.errors).toMatchObject([{ row: 3 }]);
    expect((await owner.call("listBookings", { query: JUNE })).items).toEqual(
      [],
    );
    expect(
      (await owner.call("importBookings", csv(HEADER, BERG))).created,
    ).toBe(1);

    // The stand-in exports only a date, a reference and an amount.
    const { bytes } = await owner.call("exportBookings", { query: JUNE });
    expect(Buffer.from(bytes).toString()).toContain("B-0001");
    await owner.call("exportInvoices");
    await owner.call("exportPayments");

    const { url } = await owner.call("createFeed", about(yacht));
    const feed = { params: { token: /([^/]+)\.ics$/.exec(url)[1] } };
    await visit.device().call("getFeed", feed);
    expect((await owner.call("listFeeds")).items).toHaveLength(1);
    await owner.call("revokeFeed", about(yacht));
    expect(await visit.device().refused("getFeed", feed)).toBe("404 not_found");
  },
};
