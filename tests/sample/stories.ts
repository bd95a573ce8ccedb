import {
  addDays,
  addInvoice,
  book,
  cancelBooking,
  confirmOption,
  daysBetween,
  earlier,
  extraFromCatalog,
  foldText,
  newest,
  proposeBalance,
  recordPayment,
  requestOption,
  scale,
  type AgentLink,
  type Company,
  type DateRange,
  type Ledger,
  type NewBooking,
  type Occasion,
  type PlainDate,
  type Yacht,
} from "@yacht-charter/rules";
import type { Dice } from "./dice.ts";
import { BLOCK_REASONS, CLIENTS_BY_COUNTRY } from "./names.ts";

/** One thing that happens to a booking. The first step of a story makes the ledger. */
export interface Step {
  on: PlainDate;
  apply(ledger: Ledger, occasion: Occasion): Ledger;
}

/** How a stay turns out. An agent makes a `request`, and the client of an `overdue` one paid only part of the balance. */
export type Fate =
  "block" | "option" | "request" | "released" | "paid" | "overdue" | "unpaid";

interface Setting {
  company: Company;
  yacht: Yacht;
  agents: AgentLink[];
  today: PlainDate;
  dice: Dice;
}

const AGENT_PERCENT = 45;

function charterTerms(
  stay: DateRange,
  { company, yacht, dice }: Setting,
): Omit<NewBooking, "status"> {
  const { country, first, last } = dice.pick(CLIENTS_BY_COUNTRY);
  const clientName = `${dice.pick(first)} ${dice.pick(last)}`;
  const guests = yacht.berths - 1 - dice.below(4);
  const extras = company.extras.filter(
    (extra) => extra.preselected || dice.percent(30),
  );
  return {
    ...stay,
    clientName,
    clientEmail: `${foldText(clientName).replace(/\W+/g, ".")}@example.com`,
    clientPhone: `+385 91 555 01${String(dice.below(100)).padStart(2, "0")}`,
    nationality: country,
    guests,
    skipper: extras.some((extra) => extra.skipper),
    discountPct: dice.pick([0, 0, 0, 5, 10]),
    securityDeposit: 2000,
    extras: extras.map((extra) => extraFromCatalog(extra, { ...stay, guests })),
  };
}

const payNewest =
  (percent: number): Step["apply"] =>
  (ledger, occasion) => {
    const { id, balance } = newest(ledger.invoices);
    const amount = scale(balance, percent, 100);
    return recordPayment(
      ledger,
      { invoiceId: id, amount, date: occasion.today, method: "bank_transfer" },
      occasion,
    );
  };

const release: Step["apply"] = (ledger, occasion) =>
  cancelBooking(ledger, { reason: "Chose another yacht" }, occasion);

const invoiceBalance: Step["apply"] = (ledger, occasion) =>
  addInvoice(
    ledger,
    { amount: proposeBalance(ledger, occasion.today).amount },
    occasion,
  );

function chanceFate(
  daysAhead: number,
  bookedDaysAgo: number,
  dice: Dice,
): Fate {
  if (dice.percent(4)) return "block";
  if (daysAhead > 3 && daysAhead < 200 && dice.percent(daysAhead < 40 ? 25 : 6))
    return dice.percent(AGENT_PERCENT) ? "request" : "option";
  if (dice.percent(4)) return "released";
  // Old debts were collected long ago; a few recent clients are late.
  if (bookedDaysAgo <= 30 && dice.percent(15)) return "unpaid";
  return daysAhead > 0 && dice.percent(15) ? "overdue" : "paid";
}

/** What has happened to one stay up to today, in order. Chance decides its fate unless that is given. */
export function storyOf(
  stay: DateRange & { fate?: Fate },
  setting: Setting,
): Step[] {
  const { yacht, agents, today, dice } = setting;
  const { startDate, endDate } = stay;
  const beforeStart = (days: number): PlainDate => addDays(startDate, -days);
  const bookedOn = earlier(
    beforeStart(60 + dice.below(200)),
    addDays(today, -3 - dice.below(90)),
  );
  const after = (days: number): PlainDate => addDays(bookedOn, days);
  const lately = addDays(today, -dice.below(2));
  const fate =
    stay.fate ??
    chanceFate(
      daysBetween(today, startDate),
      daysBetween(bookedOn, today),
      dice,
    );
  // The first agents sell the most.
  const seller =
    agents[Math.min(dice.below(agents.length), dice.below(agents.length))]!;
  const agent =
    fate !== "option" && dice.percent(AGENT_PERCENT) ? seller : null;
  const terms = charterTerms({ startDate, endDate }, setting);
  const option = { ...terms, status: "option" } as const;
  const open = (on: PlainDate, input: NewBooking): Step => ({
    on,
    apply: (_, occasion) => book(input, { yacht, agent }, occasion),
  });

  switch (fate) {
    case "block":
      return [
        open(bookedOn, {
          startDate,
          endDate,
          status: "blocked",
          notes: dice.pick(BLOCK_REASONS),
        }),
      ];
    case "option":
      return [open(lately, option)];
    case "request":
      return [
        {
          on: lately,
          apply: (_, occasion) =>
            requestOption(
              option,
              { yacht, agent: seller, openOptions: 0 },
              { ...occasion, by: seller.email },
            ),
        },
      ];
    case "released":
      return [open(bookedOn, option), { on: after(2), apply: release }];
  }

  const steps = dice.percent(60)
    ? [open(bookedOn, option), { on: after(1), apply: confirmOption }]
    : [open(bookedOn, { ...terms, status: "confirmed" })];
  if (fate !== "unpaid")
    steps.push(
      { on: after(3 + dice.below(5)), apply: payNewest(100) },
      { on: beforeStart(40), apply: invoiceBalance },
      {
        on: beforeStart(28 + dice.below(8)),
        apply: payNewest(fate === "overdue" ? 40 : 100),
      },
    );
  const stillToCome = steps.findIndex(({ on }) => on > today);
  return stillToCome === -1 ? steps : steps.slice(0, stillToCome);
}
