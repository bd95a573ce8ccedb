export type RefusalCode =
  | "invalid_input"
  | "unauthorized"
  | "forbidden"
  | "not_found"
  | "booking_clash"
  | "stale_version"
  | "already_saved"
  | "yacht_has_bookings"
  | "yacht_inactive"
  | "wrong_status"
  | "invoice_cap"
  | "below_invoiced"
  | "overpayment"
  | "credit_cap"
  | "refund_cap"
  | "commission_cap"
  | "option_limit"
  | "last_owner"
  | "malformed"
  | "too_large"
  | "too_many"
  | "email_not_sent"
  | "unavailable"
  | "internal";

/** A "no" whose message is fit to show to the user. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
    this.name = "Refusal";
  }
}

/** A refusal that a form can show beside one field. */
export function invalidField(field: string, message: string): Refusal {
  return new Refusal("invalid_input", message, {
    fields: { [field]: message },
  });
}

export function found<T>(record: T | null | undefined, what: string): T {
  if (record === undefined || record === null)
    throw new Refusal("not_found", `This ${what} was not found.`);
  return record;
}
