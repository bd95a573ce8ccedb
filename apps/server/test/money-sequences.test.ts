import { checkBooks, readBooks } from "@yacht-charter/test-kit/books";
import fc from "fast-check";
import { expect, test } from "vitest";
import { act, moneyAction } from "./support/money-actions.ts";
import { useServer } from "./support/test-server.ts";

const server = useServer();

test("the books hold after every step of any sequence of actions, and a refusal changes nothing", async () => {
  const succeeded = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(moneyAction, { minLength: 30, maxLength: 40 }),
      async (actions) => {
        const owner = await server.operator();
        const yacht = await owner.addYacht();
        await owner.book(yacht);
        let books = await readBooks(owner.api);
        for (const action of actions) {
          const before = books;
          const done = await act(
            owner,
            yacht,
            books[(action.pick >> 3) % books.length],
            action,
          );
          books = await readBooks(owner.api);
          checkBooks(books);
          if (done) succeeded.add(action.kind);
          else expect(books).toEqual(before);
        }
      },
    ),
    { seed: 2027, numRuns: 15, endOnFailure: true },
  );
  expect(succeeded.size).toBe(11);
});
