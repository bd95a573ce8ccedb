import {
  countOf,
  formatInstant,
  formatMoney,
  formatRange,
  type Company,
  type Ledger,
} from "@yacht-charter/rules";
import type { Mail } from "../../common/mail/mailer.ts";

export type RequestOutcome = "confirmed" | "declined" | "expired";

/** A request, and the address at which it opens in the web app. */
export interface RequestNews {
  ledger: Ledger;
  company: Company;
  link: string;
}

type Wording = Omit<Mail, "to">;

const stayOf = ({ yacht, booking }: Ledger): string =>
  `${yacht.name}, ${formatRange(booking)}`;

function particulars({ ledger, company }: RequestNews): string {
  const { reference, clientName, guests, total } = ledger.booking;
  return [
    `${reference}: ${stayOf(ledger)}`,
    `Client: ${clientName}, ${countOf(guests, "guest")}`,
    `Total: ${formatMoney(total, company.currency)}`,
  ].join("\n");
}

export function requestMail(news: RequestNews): Wording {
  const { ledger, company, link } = news;
  const expiry = ledger.booking.optionExpiresAt;
  const until = expiry
    ? ` until ${formatInstant(expiry, company.timeZone)} (${company.timeZone})`
    : "";
  return {
    subject: `Request from ${ledger.agentName}: ${stayOf(ledger)}`,
    text: [
      `${ledger.agentName} has requested an option, which holds the yacht${until}.`,
      particulars(news),
      `Review the price, then confirm or decline: ${link}`,
    ].join("\n\n"),
  };
}

/** It gives no reason for a decline, since that is the operator's own note. */
export function outcomeMail(
  outcome: RequestOutcome,
  news: RequestNews,
): Wording {
  const { ledger, company, link } = news;
  const commission = formatMoney(ledger.booking.commission, company.currency);
  const opening = {
    confirmed: `${company.name} has confirmed your request. Your commission is ${commission}.`,
    declined: `${company.name} has declined your request.`,
    expired: `Your option with ${company.name} has expired, and the yacht is no longer held.`,
  }[outcome];
  return {
    subject: `Request ${outcome}: ${stayOf(ledger)}`,
    text: [opening, particulars(news), `See the booking: ${link}`].join("\n\n"),
  };
}
