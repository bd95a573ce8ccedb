import { countOf } from "@yacht-charter/rules";

const bookings = (count: number): string => countOf(count, "booking");

export const performanceText = {
  title: "Agent performance",
  more: "More actions",
  since: (month: string, pct: number): string =>
    `Agent since ${month} · ${pct}%`,
  rate: (pct: number): string => `${pct}% commission`,
  standing: (rank: number, agents: number, sharePct: number): string =>
    `Rank ${rank} of ${agents} · ${sharePct}% of the fleet's booked value`,
  tapHint: "Tap a figure to see how it is counted.",
  howCounted: "How it is counted",
  bookings: "Bookings",
  payouts: "Payouts",
  seeAll: "See all",
  seeAllBookings: (count: number): string => `See all ${bookings(count)}`,
  confirmedOn: (date: string): string => `Confirmed ${date}`,
  expires: (moment: string): string => `Expires ${moment}`,
  neverConfirmed: "Never confirmed",
  commissionOf: (amount: string): string => `${amount} commission`,
  noBookings: "No bookings count here",
  noBookingsInPeriod: "No booking was confirmed in this period.",
  noPayouts: "No payouts in this period",
  rightNow: "Right now",
  chart: {
    title: "Booked value by month",
    total: (value: string): string => `Last 12 months · ${value}`,
    month: (month: string, value: string, count: number): string =>
      `${month}: ${value}, ${bookings(count)}`,
    bookings,
    empty: "Nothing confirmed in these 12 months",
    cut: (month: string, value: string): string =>
      `${month} is cut short so that the others show. It reached ${value}.`,
    showTable: "Show as a table",
    showChart: "Show as a chart",
  },
};

export const figureText = {
  none: "–",
  bookedValue: {
    label: "Booked value",
    counted:
      "The totals of the confirmed bookings, with extras and tax, each on the day it was confirmed. Options and cancelled bookings are left out.",
    working: (count: number): string => `From ${bookings(count)}`,
  },
  bookingsCount: {
    label: "Bookings",
    counted:
      "The bookings that were confirmed in the period and still are. Options and cancelled bookings are left out.",
  },
  commission: {
    label: "Commission",
    counted:
      "Each confirmed booking's own rate on its own base, rounded to the cent and then added up. A cancelled booking earns none.",
    working: (value: string, pct: number, base: string): string =>
      `On ${value} of booked value. New bookings earn ${pct}% of the ${base.toLowerCase()}.`,
  },
  paidOut: {
    label: "Paid out",
    counted:
      "Payouts dated in the period, and commission that the agent kept out of a client's payment, less reversals.",
  },
  commissionOwed: {
    label: "Still owed",
    agentOwes: "Agent owes",
    youOwe: "You owe",
    allTime: (label: string): string => `${label} in all`,
    counted:
      "All commission less all payouts, whatever period is chosen. If a booking is cancelled after its commission was paid, the agent can owe money back.",
    working: (commission: string, paidOut: string): string =>
      `${commission} commission − ${paidOut} paid out`,
  },
  optionsWon: {
    label: "Options won",
    counted:
      "Options confirmed in the period, out of all that closed in it: confirmed, declined, withdrawn or expired. A booking that was never an option is left out.",
    working: (pct: number): string => `${pct}% of the options that closed`,
    won: "Won",
    lost: "Lost",
  },
  averageBooking: {
    label: "Average",
    counted: "The booked value divided by the number of confirmed bookings.",
    working: (value: string, count: number, average: string): string =>
      `${value} ÷ ${bookings(count)} = ${average}`,
  },
  openOptions: {
    label: "Open options",
    counted:
      "The options held right now, whatever period is chosen. They count in no other figure until they close.",
    working: (value: string, limit: number): string =>
      `Worth ${value} · up to ${limit} allowed`,
  },
  cancellations: {
    label: "Cancelled",
    counted:
      "Confirmed bookings that were cancelled in the period. An option that closed unconfirmed counts as lost instead.",
    working: (value: string): string => `Worth ${value}`,
  },
  yearOnYear: {
    label: "Year on year",
    counted:
      "The period's booked value up to today, against the same dates a year before. For all time, it takes the last 12 months.",
    working: (current: string, previous: string): string =>
      `${current} against ${previous} a year before`,
  },
  fleetShare: {
    label: "Fleet share",
    counted:
      "This agent's booked value out of the whole fleet's in the period, direct sales included. The agent never sees it.",
    working: (value: string, fleet: string): string => `${value} of ${fleet}`,
  },
};
