import { inventedEmail } from "@yacht-charter/test-kit/people";
import { expect, test } from "vitest";
import { useServer } from "../support/test-server.ts";

const server = useServer();

const moves = {
  leaves: ({ api }) => api.call("leaveCompany"),
  "deletes their account": ({ api }) => api.call("deleteAccount"),
  "steps down": ({ api, id }) =>
    api.call("changeMemberRole", { params: { id }, body: { role: "staff" } }),
  "removes the other": ({ api }, { id }) =>
    api.call("removeMember", { params: { id } }),
};

test.each(Object.keys(moves))(
  "when each of two owners %s at once, one owner remains",
  async (move) => {
    for (let round = 0; round < 3; round++) {
      const founder = await server.operator();
      const invited = await founder.api.call("inviteMember", {
        body: { email: inventedEmail(), role: "owner" },
      });
      const { items } = await founder.api.call("listMembers");
      const first = {
        ...founder,
        id: items.find(({ id }) => id !== invited.id).id,
      };
      const second = {
        ...(await server.signIn(invited.email)),
        id: invited.id,
      };

      const outcomes = await Promise.allSettled([
        moves[move](first, second),
        moves[move](second, first),
      ]);
      expect(
        outcomes.filter(({ status }) => status === "rejected"),
      ).toMatchObject([
        { reason: { code: expect.stringMatching(/^(last_owner|forbidden)$/) } },
      ]);
      expect(
        await server.sql(
          "SELECT id FROM members WHERE company_id = $1 AND role = 'owner'",
          [founder.company.id],
        ),
      ).toHaveLength(1);
    }
  },
);

test(
  "bookings that race a company's deletion are refused cleanly, and leave nothing",
  { repeats: 3 },
  async () => {
    const owner = await server.operator();
    const yacht = await owner.addYacht();
    const book = (day) =>
      owner.book(yacht, {
        startDate: `2027-06-${10 + day}`,
        endDate: `2027-06-${11 + day}`,
      });
    const outcomes = await Promise.allSettled([
      ...[0, 1, 2, 3, 4].map(book),
      owner.api.call("deleteCompany", { query: { name: owner.company.name } }),
      ...[5, 6, 7, 8, 9].map(book),
    ]);
    expect(outcomes[5]).toEqual({ status: "fulfilled" });
    for (const outcome of outcomes)
      if (outcome.status === "rejected")
        expect([403, 404]).toContain(outcome.reason.status);
    expect(
      await server.sql("SELECT id FROM bookings WHERE company_id = $1", [
        owner.company.id,
      ]),
    ).toEqual([]);
  },
);
