import type { Company, Role, Viewer } from "@yacht-charter/rules";

/** A request that carried an `Idempotency-Key`. */
export interface KeyedRequest {
  /** A hash of user, route and key. */
  scope: string;
  /** A hash of what was asked. */
  fingerprint: string;
}

export interface SignedIn {
  userId: string;
  email: string;
  keyed?: KeyedRequest;
}

/** Someone acting within one company, as the database has it for this very request. */
export interface Caller extends SignedIn, Viewer {
  company: Company;
  role: Role;
  /** The count of the company's committed changes. */
  revision: number;
}
