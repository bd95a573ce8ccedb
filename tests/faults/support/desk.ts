import type { BookingDetail } from "@yacht-charter/protocol";
import { addDays } from "@yacht-charter/rules";
import type { Dice } from "../../sample/dice.ts";

const SEASON_DAYS = 150;

/** Sends until there is an answer. Resolves to the reply, or to nothing if it was refused. */
type Send = (name: string, request: object) => Promise<unknown>;

/** Chooses what each client does next, and writes down all that the servers acknowledged. */
export class Desk {
  readonly journal = {
    bookings: [] as string[],
    invoices: [] as string[],
    payments: [] as { id: string; amount: number }[],
    confirmed: new Set<string>(),
    cancelled: new Set<string>(),
    /** The latest acknowledged state of each booking. */
    latest: new Map<
      string,
      Pick<
        BookingDetail,
        "id" | "version" | "yachtId" | "startDate" | "endDate"
      >
    >(),
    /** Each booking and version that a move was told it had made. */
    moves: [] as string[],
  };
  private readonly open = new Map<string, BookingDetail>();
  private readonly today = new Date().toISOString().slice(0, 10);
  private serial = 0;

  constructor(
    private readonly yachts: { id: string }[],
    private readonly send: Send,
    private readonly dice: Dice,
  ) {}

  act() {
    const booking = this.dice.pick([...this.open.values()]);
    const roll = this.dice.below(100);
    if (!booking || roll < 35) return this.book();
    if (roll < 50) return this.move(booking);
    if (roll < 62) return this.cancel(booking);
    if (booking.status === "option") return this.confirm(booking);
    return roll < 75 ? this.invoice(booking) : this.pay(booking);
  }

  private async book() {
    const booking = await this.change("createBooking", {
      body: {
        ...this.stay(),
        status: this.dice.pick(["option", "confirmed"]),
        clientName: `Client ${++this.serial}`,
        guests: 4,
        basePrice: 4000.01 + this.dice.below(100),
      },
    });
    if (booking) this.journal.bookings.push(booking.id);
  }

  private async move({ id, version }: BookingDetail) {
    const moved = await this.change("editBooking", {
      params: { id },
      // The note makes it a change even if the dates come out the same.
      body: { ...this.stay(), version, notes: `Move ${++this.serial}` },
    });
    if (moved) this.journal.moves.push(`${id} ${moved.version}`);
  }

  private async confirm({ id }: BookingDetail) {
    if (await this.change("confirmBooking", { params: { id } }))
      this.journal.confirmed.add(id);
  }

  private async cancel({ id }: BookingDetail) {
    if (await this.change("cancelBooking", { params: { id }, body: {} }))
      this.journal.cancelled.add(id);
  }

  /** Two of these fit under the cap and a third does not. */
  private async invoice({ id }: BookingDetail) {
    const invoice = await this.send("createInvoice", {
      body: { bookingId: id, amount: 900 },
    });
    if (invoice) this.journal.invoices.push(invoice.id);
  }

  private async pay({ invoices }: BookingDetail) {
    const amount = this.dice.pick([333.33, 700, 1500.5]);
    const payment = await this.send("recordPayment", {
      body: {
        invoiceId: this.dice.pick(invoices).id,
        amount,
        date: addDays(this.today, -1),
        method: "card",
      },
    });
    if (payment) this.journal.payments.push({ id: payment.id, amount });
  }

  private async change(name: string, request: object) {
    const booking = (await this.send(name, request)) as
      BookingDetail | undefined;
    if (!booking) return undefined;
    const { id, version, yachtId, startDate, endDate, status } = booking;
    if (version < (this.journal.latest.get(id)?.version ?? 0)) return booking;
    this.journal.latest.set(id, { id, version, yachtId, startDate, endDate });
    if (status === "cancelled") this.open.delete(id);
    else this.open.set(id, booking);
    return booking;
  }

  private stay() {
    const startDate = addDays(this.today, 30 + this.dice.below(SEASON_DAYS));
    return {
      yachtId: this.dice.pick(this.yachts).id,
      startDate,
      endDate: addDays(startDate, 3 + this.dice.below(8)),
    };
  }
}
