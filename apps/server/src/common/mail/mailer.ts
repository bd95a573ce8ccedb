import { Inject, Injectable } from "@nestjs/common";
import { EMAIL_NOT_SENT, limits } from "@yacht-charter/protocol";
import { Refusal, type Company } from "@yacht-charter/rules";
import { withTimeout } from "es-toolkit";
import nodemailer from "nodemailer";
import { logger } from "../logger.ts";
import { Quotas, type Quota } from "../quotas.ts";
import { SETTINGS, type Settings } from "../settings.ts";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
}

// Both are shorter than the app's own timeout, so that it shows this failure and not "offline".
const SILENCE_MS = 5000;
const DEADLINE_MS = 9000;

const COMPANY_MAILS: Quota = {
  name: "mails",
  limit: limits.mailsPerCompanyPerDay,
  hours: 24,
  message: `A company can send ${limits.mailsPerCompanyPerDay} emails a day. Try again tomorrow.`,
};

const notSent = (reason: string): Refusal =>
  new Refusal("email_not_sent", EMAIL_NOT_SENT, { reason });

/** Plain-text mail over SMTP. A failure throws `email_not_sent`. Never call it inside a transaction. */
@Injectable()
export class Mailer {
  private readonly transport;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly quotas: Quotas,
  ) {
    this.transport = settings.SMTP_URL
      ? nodemailer.createTransport({
          url: settings.SMTP_URL,
          connectionTimeout: SILENCE_MS,
          greetingTimeout: SILENCE_MS,
          socketTimeout: SILENCE_MS,
        })
      : null;
  }

  get isConfigured(): boolean {
    return this.transport !== null;
  }

  /** On a company's behalf: replies go to the company, and it counts toward the company's limit. */
  async sendFor(company: Company, mail: Mail): Promise<void> {
    await this.quotas.take(COMPANY_MAILS, company.id);
    await this.send(mail, { name: company.name, address: company.email });
  }

  async send(
    mail: Mail,
    replyTo?: { name: string; address: string },
  ): Promise<void> {
    const { transport } = this;
    if (!transport)
      throw notSent("This server has no mail server: SMTP_URL is not set.");
    try {
      await withTimeout(
        () =>
          transport.sendMail({
            ...mail,
            from: this.settings.MAIL_FROM,
            replyTo,
          }),
        DEADLINE_MS,
      );
    } catch (error) {
      // The message may quote the recipient, so only codes are logged.
      const { code, responseCode } = error as {
        code?: string;
        responseCode?: number;
      };
      logger.warn({ code, responseCode }, "Mail was not sent");
      throw notSent(
        responseCode
          ? `The mail server refused it (${responseCode}).`
          : "The mail server did not answer.",
      );
    }
  }
}
