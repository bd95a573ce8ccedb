import { expect, test } from "vitest";
import { useServer } from "../support/test-server.ts";

const server = useServer();

test("callers who arrive together each get their own company, or their own refusal", async () => {
  const [first, second] = [await server.operator(), await server.operator()];
  const calls = [
    [first, undefined, first.company.id],
    [first, second.company.id, 403],
    [second, second.company.id, second.company.id],
    [await server.signIn(), undefined, 403],
    [second, undefined, second.company.id],
  ] as const;
  const burst = Array(25).fill(calls).flat();

  const answers = await Promise.all(
    burst.map(([{ api }, companyId]) =>
      api.call("getCompany", { companyId }).then(
        ({ id }) => id,
        ({ status }) => status,
      ),
    ),
  );
  expect(answers).toEqual(burst.map(([, , expected]) => expected));
});
