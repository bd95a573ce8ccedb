import {
  invitedLink,
  newCompany,
  newYacht,
  scale,
  type AgentLink,
  type Company,
  type Instant,
  type Occasion,
  type Yacht,
} from "@yacht-charter/rules";
import { randomUUID } from "node:crypto";
import type { Dice } from "./dice.ts";
import {
  AGENT_NAMES,
  BASES,
  BERTHS,
  WEEKLY_PRICES,
  YACHT_NAMES,
} from "./names.ts";

const TYPES = [
  "catamaran",
  "monohull",
  "catamaran",
  "gulet",
  "motor",
  "monohull",
  "monohull",
] as const;
const SEASONS = [
  { name: "Spring", from: "05-01", to: "06-19", percent: 115 },
  { name: "High season", from: "06-19", to: "09-04", percent: 140 },
  { name: "Autumn", from: "09-04", to: "10-16", percent: 115 },
];

export function sampleCompany(email: string, now: Instant): Company {
  const extra = {
    taxRatePct: null,
    preselected: false,
    payAtBase: false,
    skipper: false,
  };
  return {
    ...newCompany(
      {
        name: "Adria Sails (invented)",
        email,
        currency: "EUR",
        invoicePrefix: "ADR",
        taxRatePct: 13,
        timeZone: "Europe/Zagreb",
      },
      randomUUID(),
      now,
    ),
    address: "Invented Quay 1\n21000 Split, Croatia",
    taxId: "HR00000000001",
    iban: "HR1210010051863000160",
    invoiceFooter: "Sample data: this company and its clients are invented.",
    extras: [
      {
        ...extra,
        label: "Transit log",
        price: 250,
        unit: "booking",
        preselected: true,
      },
      {
        ...extra,
        label: "Skipper",
        price: 190,
        unit: "night",
        taxRatePct: 25,
        skipper: true,
      },
      {
        ...extra,
        label: "Outboard engine",
        price: 90,
        unit: "week",
        taxRatePct: 25,
      },
      {
        ...extra,
        label: "Tourist tax",
        price: 1.33,
        unit: "person_night",
        taxRatePct: 0,
        payAtBase: true,
      },
    ],
  };
}

export function sampleYacht(
  index: number,
  bases: number,
  pricedYears: number[],
  dice: Dice,
  occasion: Occasion,
): Yacht {
  const type = TYPES[index % TYPES.length]!;
  const round = Math.floor(index / YACHT_NAMES.length);
  const weeklyPrice = WEEKLY_PRICES[type] + 200 * dice.below(6);
  const name =
    YACHT_NAMES[index % YACHT_NAMES.length] +
    (round === 0 ? "" : ` ${round + 1}`);
  const berths = BERTHS[type];
  return {
    ...newYacht(
      {
        name,
        type,
        base: BASES[index % bases]!,
        berths,
        cabins: Math.floor(berths / 2),
        changeoverDay: type === "gulet" ? 0 : 6,
        weeklyPrice,
        active: true,
      },
      occasion,
    ),
    seasons: pricedYears.flatMap((year) =>
      SEASONS.map((season) => ({
        name: season.name,
        startDate: `${year}-${season.from}`,
        endDate: `${year}-${season.to}`,
        weeklyPrice: scale(weeklyPrice, season.percent, 100),
      })),
    ),
  };
}

export function sampleAgent(index: number, occasion: Occasion): AgentLink {
  const name = AGENT_NAMES[index] ?? `Agency ${index + 1}`;
  const email = `agent${index === 0 ? "" : index + 1}@example.com`;
  return invitedLink(
    {
      email,
      name,
      defaultCommissionPct: [15, 10, 20][index % 3]!,
      commissionBase: index % 2 ? "charter" : "total",
    },
    { link: undefined, isMember: false, agentCount: index },
    occasion,
  );
}
