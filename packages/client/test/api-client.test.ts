import { describe, expect, test } from "vitest";
import {
  ApiClient,
  ApiError,
  memoryTokens,
  OfflineError,
} from "../src/index.ts";

const refusal = (status, code) =>
  Response.json({ error: { code, message: "No.", details: {} } }, { status });
const silence = ({ signal }) =>
  new Promise((_, reject) =>
    signal.addEventListener("abort", () => reject(signal.reason)),
  );

/** A client whose server is `answer(path, request)`. */
function clientOf(answer) {
  const tokens = memoryTokens({ accessToken: "old", refreshToken: "refresh" });
  const sent = [];
  const fetch = async (url, request) => {
    const path = url.replace("http://server", "");
    sent.push({ path, ...request });
    return answer(path, request);
  };
  return {
    api: new ApiClient({
      baseUrl: "http://server",
      fetch,
      tokens,
      timeoutMs: 20,
    }),
    tokens,
    sent,
  };
}

function clientWithExpiredToken(answerRefresh) {
  return clientOf((path, request) => {
    if (path === "/auth/refresh") return answerRefresh(request);
    return request.headers.Authorization === "Bearer new"
      ? Response.json({ items: [] })
      : refusal(401, "unauthorized");
  });
}

const renewed = () =>
  Response.json({ accessToken: "new", refreshToken: "refresh" });
const fiveCalls = (api) =>
  Promise.allSettled(Array.from({ length: 5 }, () => api.call("listYachts")));

describe("an expired access token", () => {
  test("five calls that get 401 together share one refresh, and all succeed", async () => {
    const { api, sent } = clientWithExpiredToken(renewed);
    expect((await fiveCalls(api)).map(({ status }) => status)).toEqual(
      Array(5).fill("fulfilled"),
    );
    expect(sent.filter(({ path }) => path === "/auth/refresh")).toHaveLength(1);
  });

  test("a refresh that times out is offline, keeps the sign-in, and can be repeated", async () => {
    let answerRefresh = silence;
    const { api, tokens } = clientWithExpiredToken((request) =>
      answerRefresh(request),
    );
    for (const { reason } of await fiveCalls(api))
      expect(reason).toBeInstanceOf(OfflineError);
    expect(tokens.get()).not.toBeNull();

    answerRefresh = renewed;
    await expect(api.call("listYachts")).resolves.toEqual({ items: [] });
  });

  test("a server error during the refresh keeps the sign-in", async () => {
    const { api, tokens } = clientWithExpiredToken(() =>
      refusal(500, "internal"),
    );
    await expect(api.call("listYachts")).rejects.toMatchObject({ status: 500 });
    expect(tokens.get()).not.toBeNull();
  });

  test.each([
    ["the refresh is refused", () => refusal(401, "unauthorized")],
    [
      "the new token is refused too",
      () => Response.json({ accessToken: "bad", refreshToken: "refresh" }),
    ],
  ])("signs out when %s", async (_, answerRefresh) => {
    const { api, tokens } = clientWithExpiredToken(answerRefresh);
    await expect(api.call("listYachts")).rejects.toMatchObject({ status: 401 });
    expect(tokens.get()).toBeNull();
  });

  test("a refresh that ends after a sign-out does not sign in again", async () => {
    const { api, tokens } = clientWithExpiredToken(() => {
      tokens.set(null);
      return renewed();
    });
    await expect(api.call("listYachts")).rejects.toBeInstanceOf(ApiError);
    expect(tokens.get()).toBeNull();
  });
});

describe("an exchange", () => {
  test("encodes the path and query, and names the company and idempotency key", async () => {
    const { api, sent } = clientOf(() => Response.json({}));
    await api.call("listBookings", {
      query: { q: "Müller & Co", status: undefined },
    });
    await api.call("confirmBooking", {
      params: { id: "a/b" },
      companyId: "company",
      idempotencyKey: "key",
    });
    expect(sent).toMatchObject([
      { method: "GET", path: "/bookings?q=M%C3%BCller+%26+Co" },
      {
        method: "POST",
        path: "/bookings/a%2Fb/confirm",
        headers: { "X-Company-Id": "company", "Idempotency-Key": "key" },
      },
    ]);
  });

  test("a proxy's error page is a server error, and a Wi-Fi login page is offline", async () => {
    const page = (status) =>
      clientOf(() => new Response("<html></html>", { status })).api.call(
        "listYachts",
      );
    await expect(page(502)).rejects.toMatchObject({
      name: "ApiError",
      code: "unavailable",
    });
    await expect(page(200)).rejects.toBeInstanceOf(OfflineError);
  });

  test("an unchanged reply is not sent again, and is never used for another company", async () => {
    const { api, sent } = clientOf((_, { headers }) =>
      headers["If-None-Match"] === '"1"'
        ? new Response(null, { status: 304 })
        : Response.json(
            { items: [headers["X-Company-Id"]] },
            { headers: { ETag: '"1"' } },
          ),
    );
    for (const companyId of ["a", "a", "b"])
      expect(await api.call("listBookings", { companyId })).toEqual({
        items: [companyId],
      });
    expect(sent.map(({ headers }) => headers["If-None-Match"])).toEqual([
      undefined,
      '"1"',
      undefined,
    ]);
  });
});
