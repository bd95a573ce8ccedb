import { EMAIL_NOT_SENT } from "@yacht-charter/protocol";
import { Refusal } from "@yacht-charter/rules";

export const notSent = (reason: string): Refusal =>
  new Refusal("email_not_sent", EMAIL_NOT_SENT, { reason });

/** The mail server got all of the mail, and its answer never came. SMTP has no way to ask. */
export const unconfirmed = (): Refusal =>
  new Refusal("email_not_sent", "This email may have been sent.", {
    reason: "The mail server did not confirm it.",
    unconfirmed: true,
  });

export const isSurelyUnsent = (error: unknown): boolean =>
  error instanceof Refusal &&
  error.code === "email_not_sent" &&
  !error.details.unconfirmed;
