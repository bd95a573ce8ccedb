import { Inject, Injectable } from "@nestjs/common";
import { limits } from "@yacht-charter/protocol";
import type { Company } from "@yacht-charter/rules";
import { Readable } from "node:stream";
import nodemailer, { type Transporter } from "nodemailer";
import { logger } from "../logger.ts";
import { Quotas, type Quota } from "../quotas.ts";
import { SETTINGS, type Settings } from "../settings.ts";
import { notSent, unconfirmed } from "./mail-failures.ts";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
  /** Awaited just before the mail's end is written, after which the mail server may deliver it. */
  beforeHandOver?: () => Promise<void>;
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

/** A connection for one mail. */
function transportTo(url: string, beforeEnd: () => Promise<void>): Transporter {
  // It is not read until the mail server has accepted sender and recipient.
  async function* pausedBeforeEnd(message: Readable): AsyncGenerator<Buffer> {
    yield* message;
    await beforeEnd();
  }
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: SILENCE_MS,
    greetingTimeout: SILENCE_MS,
    socketTimeout: SILENCE_MS,
  });
  transport.use("stream", (mail, done) => {
    mail.message.processFunc((message) =>
      Readable.from(pausedBeforeEnd(message)),
    );
    done();
  });
  return transport;
}

/** Plain-text mail over SMTP. A failure throws `email_not_sent`. Never call it inside a transaction. */
@Injectable()
export class Mailer {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly quotas: Quotas,
  ) {}

  get isConfigured(): boolean {
    return Boolean(this.settings.SMTP_URL);
  }

  /** On a company's behalf: replies go to the company, and it counts toward the company's limit. */
  async sendFor(company: Company, mail: Mail): Promise<void> {
    await this.quotas.take(COMPANY_MAILS, company.id);
    await this.send(mail, { name: company.name, address: company.email });
  }

  async send(
    { beforeHandOver, ...mail }: Mail,
    replyTo?: { name: string; address: string },
  ): Promise<void> {
    const { SMTP_URL, MAIL_FROM } = this.settings;
    if (!SMTP_URL)
      throw notSent("This server has no mail server: SMTP_URL is not set.");
    let handedOver = false;
    const transport = transportTo(SMTP_URL, async () => {
      await beforeHandOver?.();
      handedOver = true;
    });
    try {
      await transport.sendMail({
        ...mail,
        from: MAIL_FROM,
        replyTo,
        // It closes the connection, so that a mail reported as unsent does not go later.
        signal: AbortSignal.timeout(DEADLINE_MS),
      });
    } catch (error) {
      // The message may quote the recipient, so only codes are logged.
      const { code, responseCode } = error as {
        code?: string;
        responseCode?: number;
      };
      logger.warn({ code, responseCode, handedOver }, "Mail was not sent");
      if (responseCode)
        throw notSent(`The mail server refused it (${responseCode}).`);
      throw handedOver
        ? unconfirmed()
        : notSent("The mail server did not answer.");
    }
  }
}
