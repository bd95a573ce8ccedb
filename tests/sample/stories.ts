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

interface Setting {
  company: Company;
  yacht: Yacht;
  agents: AgentLink[];
  today: PlainDate;
  dice: Dice;
}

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

const invoiceBalance: Step["apply"] = (ledger, occasion) =>
  addInvoice(
    ledger,
    { amount: proposeBalance(ledger, occasion.today).amount },
    occasion,
  );

/** What has happened to one stay up to today, in order. */
export function storyOf(stay: DateRange, setting: Setting): Step[] {
  const { yacht, agents, today, dice } = setting;
  const beforeStart = (days: number): PlainDate =>
    addDays(stay.startDate, -days);
  const daysAhead = daysBetween(today, stay.startDate);
  const bookedOn = earlier(
    beforeStart(60 + dice.below(200)),
    addDays(today, -3 - dice.below(90)),
  );
  const after = (days: number): PlainDate => addDays(bookedOn, days);
  const agent = dice.percent(45)
    ? agents[Math.min(dice.below(agents.length), dice.below(agents.length))]!
    : null;
  const terms = charterTerms(stay, setting);
  const open = (on: PlainDate, input: NewBooking): Step => ({
    on,
    apply: (_, occasion) => book(input, { yacht, agent }, occasion),
  });
  const option = { ...terms, status: "option" } as const;

  if (dice.percent(4))
    return [
      open(bookedOn, {
        ...stay,
        status: "blocked",
        notes: dice.pick(BLOCK_REASONS),
      }),
    ];
  if (
    daysAhead > 3 &&
    daysAhead < 200 &&
    dice.percent(daysAhead < 40 ? 25 : 6)
  ) {
    const on = addDays(today, -dice.below(2));
    if (!agent) return [open(on, option)];
    return [
      {
        on,
        apply: (_, occasion) =>
          requestOption(
            option,
            { yacht, agent, openOptions: 0 },
            { ...occasion, by: agent.email },
          ),
      },
    ];
  }
  if (dice.percent(4))
    return [
      open(bookedOn, option),
      {
        on: after(2),
        apply: (ledger, occasion) =>
          cancelBooking(ledger, { reason: "Chose another yacht" }, occasion),
      },
    ];

  const steps = dice.percent(60)
    ? [open(bookedOn, option), { on: after(1), apply: confirmOption }]
    : [open(bookedOn, { ...terms, status: "confirmed" })];
  // Old debts were collected long ago; a few recent clients are late.
  const isLate = (): boolean => daysAhead > 0 && dice.percent(15);
  if (daysBetween(bookedOn, today) > 30 || !dice.percent(15)) {
    steps.push(
      { on: after(3 + dice.below(5)), apply: payNewest(100) },
      { on: beforeStart(40), apply: invoiceBalance },
    );
    steps.push({
      on: beforeStart(28 + dice.below(8)),
      apply: payNewest(isLate() ? 40 : 100),
    });
  }
  const stillToCome = steps.findIndex(({ on }) => on > today);
  return stillToCome === -1 ? steps : steps.slice(0, stillToCome);
}
