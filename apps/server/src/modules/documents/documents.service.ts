import { Injectable } from "@nestjs/common";
import {
  checkHasPdf,
  planMailing,
  withMailingLogged,
  type RouteBody,
  type RouteReply,
} from "@yacht-charter/protocol";
import { invoiceIn, type Ledger } from "@yacht-charter/rules";
import type { Caller } from "../../common/access/caller.ts";
import { MailClaims } from "../../common/mail/mail-claims.ts";
import { Mailer } from "../../common/mail/mailer.ts";
import { PdfPrinter } from "../../common/pdf/pdf-printer.ts";
import { CompanyWrites } from "../../common/writes/company-writes.ts";
import { LedgersService } from "../ledgers/ledgers.service.ts";
import { invoiceDocument } from "./invoice-document.ts";
import { invoiceLetter } from "./invoice-letter.ts";
import { fileNameOf } from "./invoice-wording.ts";

export interface PdfFile {
  filename: string;
  contentType: string;
  content: Buffer;
}

@Injectable()
export class DocumentsService {
  constructor(
    private readonly ledgers: LedgersService,
    private readonly printer: PdfPrinter,
    private readonly mailer: Mailer,
    private readonly claims: MailClaims,
    private readonly writes: CompanyWrites,
  ) {}

  async pdf(caller: Caller, invoiceId: string): Promise<PdfFile> {
    const ledger = await this.ledgers.readByInvoice(caller, invoiceId);
    return this.print(caller, ledger, invoiceId);
  }

  /** The mail goes first and is logged after, so the history never claims one that failed. */
  email(
    caller: Caller,
    invoiceId: string,
    request: RouteBody<"emailInvoice">,
  ): Promise<RouteReply<"emailInvoice">> {
    return this.claims.once(caller, async (beforeHandOver) => {
      const ledger = await this.ledgers.readByInvoice(caller, invoiceId);
      const mailing = planMailing(ledger, invoiceId, request, caller.today);
      await this.mailer.sendFor(caller.company, {
        to: mailing.to,
        ...invoiceLetter(ledger, mailing),
        attachments: [await this.print(caller, ledger, invoiceId)],
        beforeHandOver,
      });
      return this.writes.run(caller, async (write) => {
        await this.ledgers.change(write, ledger.booking.id, (current) =>
          withMailingLogged(current, mailing, write.occasion),
        );
        return { to: mailing.to, sentAt: write.occasion.now };
      });
    });
  }

  private async print(
    { company }: Caller,
    ledger: Ledger,
    invoiceId: string,
  ): Promise<PdfFile> {
    const invoice = invoiceIn(ledger, invoiceId);
    checkHasPdf(invoice);
    return {
      filename: fileNameOf(invoice, ledger.booking.reference),
      contentType: "application/pdf",
      content: await this.printer.print(
        invoiceDocument(ledger, invoiceId, company.timeZone),
      ),
    };
  }
}
