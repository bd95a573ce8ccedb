import { countOf } from "@yacht-charter/rules";

export const agentHomeText = {
  booking: {
    commission: "Your commission",
    commissionIfConfirmed: "Your commission, once confirmed",
    rateOn: (pct: number, total: string): string =>
      `${pct}% · the client pays ${total}`,
    held: "The yacht is held for your client",
    heldUntil: (operator: string, until: string): string =>
      `${operator} can confirm this option until ${until}. After that the dates are free again.`,
    cancelled: "This booking is cancelled",
    cancelledHint: "It holds no dates and earns no commission.",
    charter: "Charter",
    operator: "Operator",
    yacht: "Yacht",
    dates: "Dates",
    length: "Length",
    nights: (nights: number): string => countOf(nights, "night"),
    total: "Total",
    payment: "Client's payment",
    client: "Client",
    name: "Name",
    guests: "Guests",
    email: "Email",
    phone: "Phone",
    withdraw: "Withdraw",
    askWithdraw: {
      title: "Withdraw this option?",
      message: "The dates become free for anyone to book.",
      confirmLabel: "Withdraw",
      cancelLabel: "Keep it",
      danger: true,
    },
    withdrawn: "Option withdrawn",
  },
};
