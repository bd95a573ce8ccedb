import { ApiClient, ApiError, memoryTokens } from "@yacht-charter/client";
import type {
  BookingDetail,
  CompanyView,
  RouteRequest,
  Tokens,
} from "@yacht-charter/protocol";
import type { Yacht } from "@yacht-charter/rules";
import { randomUUID } from "node:crypto";
import type { Mailbox } from "./mailbox.ts";
import { SAMPLE_COMPANY, SAMPLE_YACHT } from "./samples.ts";

type Body<Name extends "createCompany" | "createYacht" | "createBooking"> =
  Partial<RouteRequest<Name>["body"]>;

/** A running server, and the mailbox that its `SMTP_URL` points to. */
export interface Site {
  url: string;
  mailbox: Mailbox;
}

export interface Person {
  email: string;
  tokens: Tokens;
  api: ApiClient;
}

export interface Operator extends Person {
  company: CompanyView;
  addYacht(changes?: Body<"createYacht">): Promise<Yacht>;
  /** By default confirmed, for Novak, 1 to 8 June 2027, at 10,000 less 10%. */
  book(
    yacht: { id: string },
    changes?: Body<"createBooking">,
  ): Promise<BookingDetail>;
}

export const inventedEmail = (): string =>
  `${randomUUID().slice(0, 8)}@example.com`;

export async function signIn(
  { url, mailbox }: Site,
  email = inventedEmail(),
): Promise<Person> {
  const api = new ApiClient({
    baseUrl: url,
    tokens: memoryTokens(),
    timeoutMs: 60_000,
  });
  await api.call("requestCode", { body: { email } });
  const code =
    (await mailbox.take(email, /^\d{6} /)).subject?.slice(0, 6) ?? "";
  const tokens = await api.call("verifyCode", { body: { email, code } });
  await api.options.tokens.set(tokens);
  return { email, tokens, api };
}

/** The owner of a new company: euros, 13% tax, Europe/Zagreb, prefix ADR. */
export async function newOperator(
  site: Site,
  changes: Body<"createCompany"> = {},
): Promise<Operator> {
  const person = await signIn(site);
  const { api } = person;
  const company = await api.call("createCompany", {
    body: { ...SAMPLE_COMPANY, ...changes },
  });
  const companyId = company.id;
  return {
    ...person,
    company,
    addYacht: (yacht) =>
      api.call("createYacht", {
        companyId,
        body: { ...SAMPLE_YACHT, ...yacht },
      }),
    book: (yacht, booking) =>
      api.call("createBooking", {
        companyId,
        body: {
          yachtId: yacht.id,
          startDate: "2027-06-01",
          endDate: "2027-06-08",
          status: "confirmed",
          clientName: "Novak",
          guests: 6,
          basePrice: 10_000,
          discountPct: 10,
          ...booking,
        },
      }) as Promise<BookingDetail>,
  };
}

/** The API's refusal of a call that must not succeed. */
export async function refusalOf(call: Promise<unknown>): Promise<ApiError> {
  const outcome = await call.then(
    () => new Error("The call was not refused."),
    (error: unknown) => error,
  );
  if (outcome instanceof ApiError) return outcome;
  throw outcome;
}
