import { refusalOf } from "@yacht-charter/test-kit/people";
import { expect, test } from "vitest";
import { useServer } from "./support/test-server.ts";

const server = useServer();

const suggest = async ({ api }, q) =>
  (await api.call("suggestClients", { query: { q } })).items;

test("suggests each returning client once, latest first, whatever the case, accents and word order", async () => {
  const owner = await server.operator();
  const yacht = await owner.addYacht();
  const inMonth = (month, client) =>
    owner.book(yacht, {
      startDate: `2027-${month}-01`,
      endDate: `2027-${month}-08`,
      ...client,
    });
  const durdica = {
    clientName: "Đurđica Čačić",
    clientEmail: "durdica@example.com",
  };
  await inMonth("04", { ...durdica, clientPhone: "+385 91 555 0100" });
  await inMonth("05", { ...durdica, clientPhone: "+385 91 555 0199" });
  await inMonth("06", { clientName: "Ivo Čačić", notes: "Haggles" });
  await inMonth("07", {
    status: "blocked",
    notes: "Čačić services the engine",
  });

  expect(await suggest(owner, "CACIC")).toEqual([
    expect.objectContaining({ clientName: "Ivo Čačić" }),
    {
      ...durdica,
      clientPhone: "+385 91 555 0199",
      nationality: "",
      billToName: "",
      billToAddress: "",
      billToTaxId: "",
      startDate: "2027-05-01",
    },
  ]);
  expect(await suggest(owner, "cacic durd")).toMatchObject([durdica]);
  for (const noName of ["B-000", "%%", "__"])
    expect(await suggest(owner, noName)).toEqual([]);
  expect(await suggest(await server.operator(), "cacic")).toEqual([]);
  expect((await refusalOf(suggest(owner, "c"))).details.fields).toEqual({
    q: "Type 2 letters or more.",
  });
});
