import type { BookingSummary, RouteRequest } from "@yacht-charter/protocol";
import {
  inventedEmail,
  signIn,
  type Operator,
  type Person,
  type Site,
} from "./people.ts";

export interface Agent extends Person {
  agentLinkId: string;
  /** By default for Rossi, 3 to 10 July 2027. */
  request(
    yacht: { id: string },
    changes?: Partial<RouteRequest<"createBooking">["body"]>,
  ): Promise<BookingSummary>;
}

/** An agent who has accepted the operator's invitation: Blue Horizon, at 10%. */
export async function newAgent(
  site: Site,
  operator: Operator,
  terms: Partial<RouteRequest<"inviteAgent">["body"]> = {},
): Promise<Agent> {
  const companyId = operator.company.id;
  const { id, email } = await operator.api.call("inviteAgent", {
    companyId,
    body: {
      email: inventedEmail(),
      name: "Blue Horizon",
      defaultCommissionPct: 10,
      ...terms,
    },
  });
  const person = await signIn(site, email);
  return {
    ...person,
    agentLinkId: id,
    request: (yacht, changes) =>
      person.api.call("createBooking", {
        companyId,
        body: {
          yachtId: yacht.id,
          startDate: "2027-07-03",
          endDate: "2027-07-10",
          clientName: "Rossi",
          guests: 4,
          ...changes,
        },
      }),
  };
}
