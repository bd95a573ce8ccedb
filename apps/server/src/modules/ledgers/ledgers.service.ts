import { Injectable } from "@nestjs/common";
import { forEveryone, ledgerAnnouncements } from "@yacht-charter/protocol";
import {
  checkVisibleTo,
  isCurrencyLocked,
  needsNumbers,
  newest,
  Refusal,
  withNumbers,
  type Ledger,
  type Occasion,
} from "@yacht-charter/rules";
import { EventEmitter } from "node:events";
import type { Caller } from "../../common/access/caller.ts";
import { Database } from "../../common/database/database.ts";
import type { Write } from "../../common/writes/company-writes.ts";
import { CompaniesRepository } from "../companies/companies.repository.ts";
import { LedgersRepository, type LedgerChange } from "./ledgers.repository.ts";

/** Past this many bookings in one save, devices are told to fetch everything again. */
const MOST_ANNOUNCED_SINGLY = 100;

/** Reads ledgers, and stores what the rules make of them. Emits `saved` after each commit. */
@Injectable()
export class LedgersService extends EventEmitter<{
  saved: [LedgerChange, Occasion];
}> {
  constructor(
    private readonly ledgers: LedgersRepository,
    private readonly companies: CompaniesRepository,
    private readonly database: Database,
  ) {
    super();
  }

  async read(caller: Caller, bookingId: string): Promise<Ledger> {
    const ledger = await this.ledgers.get(
      this.database,
      caller.company.id,
      bookingId,
    );
    checkVisibleTo(caller, ledger.booking);
    return ledger;
  }

  async readByInvoice(caller: Caller, invoiceId: string): Promise<Ledger> {
    return this.read(
      caller,
      await this.ledgers.bookingIdOf(
        this.database,
        caller.company.id,
        "invoice",
        invoiceId,
      ),
    );
  }

  /** Locks a ledger, applies an action and stores the result. */
  async change(
    write: Write,
    bookingId: string,
    action: (ledger: Ledger) => Ledger | Promise<Ledger>,
  ): Promise<Ledger> {
    const before = await this.ledgers.lock(write, bookingId);
    const after = await action(before);
    return after === before ? before : this.save(write, { before, after });
  }

  /** The same, for the ledger that holds an invoice or a payment. */
  async changeOwnerOf(
    write: Write,
    record: "invoice" | "payment",
    id: string,
    action: (ledger: Ledger) => Ledger,
  ): Promise<Ledger> {
    return this.change(
      write,
      await this.ledgers.bookingIdOf(write.sql, write.companyId, record, id),
      action,
    );
  }

  async save(write: Write, change: LedgerChange): Promise<Ledger> {
    return newest(await this.saveAll(write, [change]));
  }

  /** Numbers what is new and writes it. This takes the company's last lock, so call it last. */
  async saveAll(
    write: Write,
    unnumbered: readonly LedgerChange[],
  ): Promise<Ledger[]> {
    const changes = await this.storeQuietly(write, unnumbered);
    if (changes.length > MOST_ANNOUNCED_SINGLY)
      write.announce(forEveryone({ type: "resync" }));
    else
      write.announce(
        ...changes.flatMap(({ before, after }) =>
          ledgerAnnouncements(before, after),
        ),
      );
    write.afterCommit(() =>
      changes.forEach((change) => this.emit("saved", change, write.occasion)),
    );
    return changes.map(({ after }) => after);
  }

  /** As `saveAll`, but nobody is told of the single bookings. */
  async storeQuietly(
    write: Write,
    unnumbered: readonly LedgerChange[],
  ): Promise<readonly LedgerChange[]> {
    const changes = await this.numbered(write, unnumbered);
    this.ledgers.save(write, changes);
    return changes;
  }

  private async numbered(
    write: Write,
    changes: readonly LedgerChange[],
  ): Promise<readonly LedgerChange[]> {
    if (!changes.some(({ after }) => needsNumbers(after))) return changes;
    let counters = await this.companies.lockCounters(write);
    if (!isCurrencyLocked(counters)) await this.checkCurrency(write);
    const numbered = changes.map(({ before, after }) => {
      const taken = withNumbers(after, write.occasion.company, counters);
      counters = taken.counters;
      return { before, after: taken.ledger };
    });
    this.companies.saveCounters(write, counters);
    return numbered;
  }

  /** Until the first booking is saved, the currency can change under a request that is on its way. */
  private async checkCurrency({
    sql,
    companyId,
    occasion,
  }: Write): Promise<void> {
    const company = await this.companies.find(sql, companyId);
    if (company?.currency !== occasion.company.currency)
      throw new Refusal(
        "invalid_input",
        "The company's currency was changed just now. Check the prices, and save again.",
      );
  }
}
