import {
  addDays,
  dateIn,
  firstCounters,
  newPayout,
  overlaps,
  scale,
  sum,
  weekStartOf,
  withNumbers,
  yearOf,
  type DateRange,
  type Ledger,
  type Occasion,
  type PlainDate,
  type Yacht,
} from "@yacht-charter/rules";
import { v7 as newId } from "uuid";
import { openDatabase } from "../../apps/server/src/common/database/open-database.ts";
import {
  agentLinksTable,
  payoutsTable,
  yachtsTable,
} from "../../apps/server/src/common/database/tables.ts";
import { readSettings } from "../../apps/server/src/common/settings.ts";
import type { Write } from "../../apps/server/src/common/writes/company-writes.ts";
import { SignInRepository } from "../../apps/server/src/modules/accounts/sign-in.repository.ts";
import { CompaniesRepository } from "../../apps/server/src/modules/companies/companies.repository.ts";
import { LedgersRepository } from "../../apps/server/src/modules/ledgers/ledgers.repository.ts";
import { Dice } from "./dice.ts";
import { sampleAgent, sampleCompany, sampleYacht } from "./fleet.ts";
import { storyOf, type Fate } from "./stories.ts";

export interface SamplePlan {
  ownerEmail: string;
  yachts: number;
  bases: number;
  agents: number;
  /** The weeks that bookings are spread over, counted from this one. */
  weeksBack: number;
  weeksAhead: number;
  /** The chance that a week is taken. */
  percentTaken(startDate: PlainDate): number;
  /** Stays that are not left to chance. `yacht` is its place in the fleet, and `inDays` counts from today. */
  staged?: { yacht: number; inDays: number; nights: number; fate: Fate }[];
}

const LEDGERS_PER_TRANSACTION = 2000;

function staysOf(
  yacht: Yacht,
  place: number,
  plan: SamplePlan,
  today: PlainDate,
  dice: Dice,
): (DateRange & { fate?: Fate })[] {
  const staged = (plan.staged ?? [])
    .filter((stay) => stay.yacht === place)
    .map(({ inDays, nights, fate }) => ({
      startDate: addDays(today, inDays),
      endDate: addDays(today, inDays + nights),
      fate,
    }));
  const thisWeek = weekStartOf(today, yacht.changeoverDay);
  const byChance = Array.from(
    { length: plan.weeksBack + plan.weeksAhead },
    (_, index) => addDays(thisWeek, 7 * (index - plan.weeksBack)),
  )
    .filter((startDate) => dice.percent(plan.percentTaken(startDate)))
    .map((startDate) => ({
      startDate: addDays(startDate, dice.percent(8) ? 3 : 0),
      endDate: addDays(startDate, 7),
    }))
    .filter((week) => !staged.some((stay) => overlaps(stay, week)));
  return [...staged, ...byChance];
}

/**
 * Writes an invented company into the database that the settings name, and returns its id.
 * Its history is played through the rules day by day, so numbers and balances are as in real use.
 */
export async function seedCompany(
  settings: Record<string, string | undefined>,
  plan: SamplePlan,
): Promise<string> {
  const dice = new Dice(plan.ownerEmail);
  const now = new Date().toISOString();
  const company = sampleCompany(plan.ownerEmail, now);
  const today = dateIn(company.timeZone, now);
  const occasion: Occasion = {
    company,
    by: plan.ownerEmail,
    now,
    today,
    newId,
  };
  const years = [yearOf(today) - 1, yearOf(today), yearOf(today) + 1];
  const yachts = Array.from({ length: plan.yachts }, (_, index) =>
    sampleYacht(index, plan.bases, years, dice, occasion),
  );
  const agents = Array.from({ length: plan.agents }, (_, index) => ({
    ...sampleAgent(index, occasion),
    status: "active" as const,
    createdAt: `${addDays(today, -7 * plan.weeksBack - 300)}T08:00:00.000Z`,
  }));

  const stories = yachts.flatMap((yacht, place) =>
    staysOf(yacht, place, plan, today, dice).map((stay) =>
      storyOf(stay, { company, yacht, agents, today, dice }),
    ),
  );
  const steps = stories
    .flatMap((story) => story.map((step) => ({ story, step })))
    .sort((a, b) => a.step.on.localeCompare(b.step.on));
  const ledgerOf = new Map<unknown, Ledger>();
  let counters = firstCounters;
  for (const { story, step } of steps) {
    const then =
      step.on === today
        ? occasion
        : { ...occasion, today: step.on, now: `${step.on}T10:00:00.000Z` };
    const numbered = withNumbers(
      step.apply(ledgerOf.get(story)!, then),
      company,
      counters,
    );
    ledgerOf.set(story, numbered.ledger);
    counters = numbered.counters;
  }
  const ledgers = [...ledgerOf.values()];
  const payouts = agents.flatMap(({ id }) => {
    const sailed = ledgers.filter(
      ({ booking }) =>
        booking.agentLinkId === id &&
        booking.status === "confirmed" &&
        booking.endDate < today,
    );
    const amount = scale(
      sum(sailed.map(({ booking }) => booking.commission)),
      9,
      10,
    );
    return amount > 0
      ? newPayout(
          {
            agentLinkId: id,
            amount,
            date: addDays(today, -10),
            reference: "Season so far",
          },
          occasion,
        )
      : [];
  });

  const database = await openDatabase(readSettings(settings));
  const inTransaction = (work: (write: Write) => unknown): Promise<unknown> =>
    database.transaction(async (sql) =>
      work({ sql, companyId: company.id, occasion } as Write),
    );
  const users = new SignInRepository(database);
  const owner = await users.findOrCreateUser(plan.ownerEmail, now);
  for (const agent of agents)
    agent.agentUserId = (await users.findOrCreateUser(agent.email, now)).userId;
  await inTransaction((write) => {
    const companies = new CompaniesRepository();
    companies.create(write, company, owner);
    companies.saveCounters(write, counters);
    yachtsTable.insert(write.sql, yachts);
    agentLinksTable.insert(write.sql, agents);
    payoutsTable.insert(write.sql, payouts);
  });
  while (ledgers.length > 0) {
    const changes = ledgers
      .splice(0, LEDGERS_PER_TRANSACTION)
      .map((after) => ({ before: null, after }));
    await inTransaction((write) =>
      new LedgersRepository().save(write, changes),
    );
  }
  await database.rows("VACUUM ANALYZE");
  await database.engine.close();
  return company.id;
}
